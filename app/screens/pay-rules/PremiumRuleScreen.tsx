import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WeekdayChips } from '../../../components/pay-rules/WeekdayChips';
import { RowGroup } from '../../../components/ui/Card';
import { Chip, ChipGroup } from '../../../components/ui/Chip';
import { TimeButton } from '../../../components/ui/DateTimeButtons';
import { FieldError } from '../../../components/ui/FieldError';
import { ControlRow, SwitchRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { NumberRow } from '../../../components/ui/TextField';
import { useFormatter } from '../../../hooks/runtime-context';
import { usePayDraft } from '../../../hooks/use-pay-draft';
import { WEEKDAYS } from '../../../lib/domain/calendar';
import { toScaledDecimalText } from '../../../lib/domain/number-input';
import type { PremiumRule } from '../../../lib/domain/pay-rules';
import { getPremiumExample } from '../../../lib/format/pay-examples';
import { describePremium } from '../../../lib/format/pay-text';
import {
  getPremiumFractionDigits,
  parsePremiumForm,
  type PremiumForm,
} from '../../../lib/forms/pay-rule-forms';
import { toggleItem } from '../../../lib/forms/toggle-item';
import type { ScreenProps } from '../../navigation/routes';
import { RulePage } from './RulePage';

const NIGHT_WINDOW = { startMin: 22 * 60, endMin: 6 * 60 };
const ALL_DAY_WINDOW = { startMin: 0, endMin: 0 };
const DEFAULT_PREMIUM: PremiumRule = {
  kind: 'percent',
  amount: 2500,
  weekdays: [...WEEKDAYS],
  ...NIGHT_WINDOW,
};

/** `index` is past the end of the list for a new premium. */
export function PremiumRuleScreen({ route }: ScreenProps<'PremiumRule'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { index, currency } = route.params;
  const { rules, changeRules } = usePayDraft();
  const { amount, ...initialFields } = rules.premiums[index] ?? DEFAULT_PREMIUM;
  const [form, setForm] = useState<PremiumForm>({
    ...initialFields,
    amountText: toScaledDecimalText(
      amount,
      getPremiumFractionDigits(initialFields.kind, currency),
      formatter.locale.decimalSeparator,
    ),
  });
  const { rule, errors } = parsePremiumForm(form, currency);
  const isAllDay = form.startMin === 0 && form.endMin === 0;

  function replacePremium(premium: PremiumRule | null): void {
    changeRules({
      premiums: [
        ...rules.premiums.slice(0, index),
        ...(premium ? [premium] : []),
        ...rules.premiums.slice(index + 1),
      ],
    });
  }

  return (
    <RulePage
      title={t('pay.premium.title')}
      note={t('pay.premium.note')}
      rule={rule}
      describe={(premium) => ({
        sentence: describePremium(premium, currency, formatter),
        example: getPremiumExample(premium, { ...route.params, formatter }),
      })}
      removeLabel={index < rules.premiums.length ? t('pay.premium.remove') : undefined}
      onChange={replacePremium}
    >
      <ChipGroup>
        {(['percent', 'flat'] as const).map((kind) => (
          <Chip
            key={kind}
            label={t(`pay.premium.kinds.${kind}`)}
            isSelected={form.kind === kind}
            onPress={() => setForm({ ...form, kind })}
          />
        ))}
      </ChipGroup>
      <RowGroup>
        <NumberRow
          label={t('pay.premium.amount')}
          suffix={form.kind === 'percent' ? '%' : formatter.getCurrencySymbol(currency)}
          value={form.amountText}
          error={errors.amount}
          onChangeText={(amountText) => setForm({ ...form, amountText })}
        />
        <SwitchRow
          title={t('pay.premium.allDay')}
          isOn={isAllDay}
          onChange={(isOn) => setForm({ ...form, ...(isOn ? ALL_DAY_WINDOW : NIGHT_WINDOW) })}
        />
        {!isAllDay && (
          <ControlRow label={t('pay.premium.from')}>
            <TimeButton
              label={t('pay.premium.from')}
              value={form.startMin}
              onChange={(startMin) => setForm({ ...form, startMin })}
            />
          </ControlRow>
        )}
        {!isAllDay && (
          <ControlRow label={t('pay.premium.until')}>
            <TimeButton
              label={t('pay.premium.until')}
              value={form.endMin}
              onChange={(endMin) => setForm({ ...form, endMin })}
            />
          </ControlRow>
        )}
      </RowGroup>
      <Section title={t('pay.premium.days')}>
        <WeekdayChips
          role="checkbox"
          selectedWeekdays={form.weekdays}
          onPress={(weekday) => setForm({ ...form, weekdays: toggleItem(form.weekdays, weekday) })}
        />
        <FieldError message={errors.weekdays} />
      </Section>
    </RulePage>
  );
}
