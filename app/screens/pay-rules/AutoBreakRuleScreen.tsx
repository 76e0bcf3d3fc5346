import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/ui/Card';
import { NumberRow } from '../../../components/ui/TextField';
import { useFormatter } from '../../../hooks/runtime-context';
import { usePayDraft } from '../../../hooks/use-pay-draft';
import { toHoursText } from '../../../lib/domain/number-input';
import { getAutoBreakExample } from '../../../lib/format/pay-examples';
import { describeAutoBreak } from '../../../lib/format/pay-text';
import { parseAutoBreakForm } from '../../../lib/forms/pay-rule-forms';
import type { ScreenProps } from '../../navigation/routes';
import { RulePage } from './RulePage';

const DEFAULT_RULE = { afterMin: 6 * 60, breakMin: 30 };

export function AutoBreakRuleScreen({ route }: ScreenProps<'AutoBreakRule'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { rules, changeRules } = usePayDraft();
  const initialRule = rules.autoBreak ?? DEFAULT_RULE;
  const [afterText, setAfterText] = useState(
    toHoursText(initialRule.afterMin, formatter.locale.decimalSeparator),
  );
  const [lengthText, setLengthText] = useState(String(initialRule.breakMin));
  const { rule, errors } = parseAutoBreakForm(afterText, lengthText);
  return (
    <RulePage
      title={t('pay.autoBreak.title')}
      note={t('pay.autoBreak.note')}
      rule={rule}
      describe={(autoBreak) => ({
        sentence: describeAutoBreak(autoBreak),
        example: getAutoBreakExample(autoBreak, { ...route.params, formatter }),
      })}
      removeLabel={rules.autoBreak ? t('pay.turnOff') : undefined}
      onChange={(autoBreak) => changeRules({ autoBreak })}
    >
      <RowGroup>
        <NumberRow
          label={t('pay.autoBreak.after')}
          suffix={t('common.hourUnit')}
          value={afterText}
          error={errors.after}
          onChangeText={setAfterText}
        />
        <NumberRow
          label={t('pay.autoBreak.length')}
          inputMode="numeric"
          suffix={t('common.minuteUnit')}
          value={lengthText}
          error={errors.length}
          onChangeText={setLengthText}
        />
      </RowGroup>
    </RulePage>
  );
}
