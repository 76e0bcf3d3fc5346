import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../../components/ui/Chip';
import { Section } from '../../../components/ui/Section';
import { useFormatter } from '../../../hooks/runtime-context';
import { usePayDraft } from '../../../hooks/use-pay-draft';
import {
  ROUNDING_MODES,
  ROUNDING_STEPS_MIN,
  type RoundingRule,
} from '../../../lib/domain/pay-rules';
import { getRoundingExample } from '../../../lib/format/pay-examples';
import { describeRounding } from '../../../lib/format/pay-text';
import type { ScreenProps } from '../../navigation/routes';
import { RulePage } from './RulePage';

const DEFAULT_RULE: RoundingRule = { mode: 'nearest', stepMin: 15 };

export function RoundingRuleScreen({ route }: ScreenProps<'RoundingRule'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { rules, changeRules } = usePayDraft();
  const [rule, setRule] = useState(rules.rounding ?? DEFAULT_RULE);
  return (
    <RulePage
      title={t('pay.rounding.title')}
      note={t('pay.rounding.note')}
      rule={rule}
      describe={(rounding) => ({
        sentence: describeRounding(rounding),
        example: getRoundingExample(rounding, { ...route.params, formatter }),
      })}
      removeLabel={rules.rounding ? t('pay.turnOff') : undefined}
      onChange={(rounding) => changeRules({ rounding })}
    >
      <Section title={t('pay.rounding.direction')}>
        <ChipGroup>
          {ROUNDING_MODES.map((mode) => (
            <Chip
              key={mode}
              label={t(`pay.rounding.modes.${mode}`)}
              isSelected={rule.mode === mode}
              onPress={() => setRule({ ...rule, mode })}
            />
          ))}
        </ChipGroup>
      </Section>
      <Section title={t('pay.rounding.step')}>
        <ChipGroup>
          {ROUNDING_STEPS_MIN.map((stepMin) => (
            <Chip
              key={stepMin}
              label={`${stepMin} ${t('common.minuteUnit')}`}
              isSelected={rule.stepMin === stepMin}
              onPress={() => setRule({ ...rule, stepMin })}
            />
          ))}
        </ChipGroup>
      </Section>
    </RulePage>
  );
}
