import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WeekdayChips } from '../../../components/pay-rules/WeekdayChips';
import { RowGroup } from '../../../components/ui/Card';
import { DateButton } from '../../../components/ui/DateTimeButtons';
import { ControlRow } from '../../../components/ui/ListRow';
import { OptionRow } from '../../../components/ui/OptionRow';
import { Section } from '../../../components/ui/Section';
import { NumberRow } from '../../../components/ui/TextField';
import { useFormatter, useOverview } from '../../../hooks/runtime-context';
import { usePayDraft } from '../../../hooks/use-pay-draft';
import { getPayPeriodExample } from '../../../lib/format/pay-examples';
import { describePayPeriod } from '../../../lib/format/pay-text';
import { parsePayPeriodForm, type PayPeriodForm } from '../../../lib/forms/pay-rule-forms';
import { RulePage } from './RulePage';

const KINDS = ['weekly', 'biweekly', 'semimonthly', 'monthly'] as const;

export function PayPeriodScreen(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { today, week, settings } = useOverview();
  const { payPeriod, setPayPeriod } = usePayDraft();
  const [form, setForm] = useState<PayPeriodForm>({
    kind: 'monthly',
    firstWeekday: settings.weekStart,
    anchorDay: week.startDay,
    dayOfMonthText: String(payPeriod?.kind === 'monthly' ? payPeriod.firstDayOfMonth : 1),
    ...payPeriod,
  });
  const { rule, errors } = parsePayPeriodForm(form);
  return (
    <RulePage
      title={t('pay.period.title')}
      note={t('pay.period.note')}
      rule={rule}
      describe={(period) => ({
        sentence: describePayPeriod(period, formatter),
        example: getPayPeriodExample(period, today, formatter),
      })}
      removeLabel={payPeriod ? t('pay.turnOff') : undefined}
      onChange={setPayPeriod}
    >
      <RowGroup>
        {KINDS.map((kind) => (
          <OptionRow
            key={kind}
            label={t(`pay.period.kinds.${kind}`)}
            isSelected={form.kind === kind}
            onPress={() => setForm({ ...form, kind })}
          />
        ))}
      </RowGroup>
      {form.kind === 'weekly' && (
        <Section title={t('pay.period.startsOn')}>
          <WeekdayChips
            role="radio"
            selectedWeekdays={[form.firstWeekday]}
            onPress={(firstWeekday) => setForm({ ...form, firstWeekday })}
          />
        </Section>
      )}
      {form.kind === 'biweekly' && (
        <RowGroup>
          <ControlRow label={t('pay.period.anchor')}>
            <DateButton
              label={t('pay.period.anchor')}
              value={form.anchorDay}
              onChange={(anchorDay) => setForm({ ...form, anchorDay })}
            />
          </ControlRow>
        </RowGroup>
      )}
      {form.kind === 'monthly' && (
        <RowGroup>
          <NumberRow
            label={t('pay.period.dayOfMonth')}
            inputMode="numeric"
            value={form.dayOfMonthText}
            error={errors.dayOfMonth}
            onChangeText={(dayOfMonthText) => setForm({ ...form, dayOfMonthText })}
          />
        </RowGroup>
      )}
    </RulePage>
  );
}
