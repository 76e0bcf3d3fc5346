import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WeekdayChips } from '../../../components/pay-rules/WeekdayChips';
import { RowGroup } from '../../../components/ui/Card';
import { Section } from '../../../components/ui/Section';
import { NumberRow } from '../../../components/ui/TextField';
import { useFormatter, useOverview } from '../../../hooks/runtime-context';
import { usePayDraft } from '../../../hooks/use-pay-draft';
import { toScaledDecimalText } from '../../../lib/domain/number-input';
import { getOvertimeExample } from '../../../lib/format/pay-examples';
import { describeOvertime } from '../../../lib/format/pay-text';
import { toOptionalHoursText } from '../../../lib/forms/job-form';
import { parseOvertimeForm, type OvertimeForm } from '../../../lib/forms/pay-rule-forms';
import type { ScreenProps } from '../../navigation/routes';
import { RulePage } from './RulePage';

const DEFAULT_RULE = { multiplierPercent: 150, dailyAfterMin: null, weeklyAfterMin: 40 * 60 };

export function OvertimeRuleScreen({ route }: ScreenProps<'OvertimeRule'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { rules, changeRules } = usePayDraft();
  const { weekStart } = useOverview().settings;
  const initialRule = rules.overtime ?? { ...DEFAULT_RULE, workweekStart: weekStart };
  const [form, setForm] = useState<OvertimeForm>({
    multiplierText: toScaledDecimalText(
      initialRule.multiplierPercent,
      2,
      formatter.locale.decimalSeparator,
    ),
    dailyText: toOptionalHoursText(initialRule.dailyAfterMin, formatter.locale),
    weeklyText: toOptionalHoursText(initialRule.weeklyAfterMin, formatter.locale),
    workweekStart: initialRule.workweekStart,
  });
  const { rule, errors } = parseOvertimeForm(form);
  const hourProps = { placeholder: t('common.off'), suffix: t('common.hourUnit') };
  return (
    <RulePage
      title={t('pay.overtime.title')}
      note={t('pay.overtime.note')}
      rule={rule}
      describe={(overtime) => ({
        sentence: describeOvertime(overtime, formatter),
        example: getOvertimeExample(overtime, { ...route.params, formatter }),
      })}
      removeLabel={rules.overtime ? t('pay.turnOff') : undefined}
      onChange={(overtime) => changeRules({ overtime })}
    >
      <RowGroup>
        <NumberRow
          label={t('pay.overtime.multiplier')}
          suffix="×"
          value={form.multiplierText}
          error={errors.multiplier}
          onChangeText={(multiplierText) => setForm({ ...form, multiplierText })}
        />
      </RowGroup>
      <Section title={t('pay.overtime.after')}>
        <RowGroup>
          <NumberRow
            {...hourProps}
            label={t('pay.overtime.daily')}
            value={form.dailyText}
            error={errors.daily}
            onChangeText={(dailyText) => setForm({ ...form, dailyText })}
          />
          <NumberRow
            {...hourProps}
            label={t('pay.overtime.weekly')}
            value={form.weeklyText}
            error={errors.weekly}
            onChangeText={(weeklyText) => setForm({ ...form, weeklyText })}
          />
        </RowGroup>
      </Section>
      {form.weeklyText !== '' && (
        <Section title={t('pay.overtime.workweekStart')}>
          <WeekdayChips
            role="radio"
            selectedWeekdays={[form.workweekStart]}
            onPress={(workweekStart) => setForm({ ...form, workweekStart })}
          />
        </Section>
      )}
    </RulePage>
  );
}
