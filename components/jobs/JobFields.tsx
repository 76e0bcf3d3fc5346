import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/runtime-context';
import { PERIODS } from '../../lib/domain/calendar';
import { toDecimalText } from '../../lib/domain/money';
import type { JobForm, JobFormProblem, JobFormProblems } from '../../lib/forms/job-form';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { NumberRow, SelectField, TextField } from '../ui/TextField';
import { ColorPicker } from './ColorPicker';

interface JobFieldsProps {
  form: JobForm;
  problems: JobFormProblems;
  isNew: boolean;
  onChange(changes: Partial<JobForm>): void;
  onChooseCurrency(): void;
}

export function JobFields({
  form,
  problems,
  isNew,
  onChange,
  onChooseCurrency,
}: JobFieldsProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const formatRate = (rateMinor: number): string =>
    toDecimalText(rateMinor, form.currency, formatter.locale.decimalSeparator);
  const describeProblem = (problem: JobFormProblem | null | undefined): string | null =>
    problem ? t(`job.problems.${problem}`, { example: formatRate(1250) }) : null;
  return (
    <>
      <TextField
        label={t('job.name')}
        placeholder={t('job.namePlaceholder')}
        autoCapitalize="words"
        autoFocus={isNew}
        value={form.name}
        error={describeProblem(problems.name)}
        onChangeText={(name) => onChange({ name })}
      />
      <Row gap="md" style={{ alignItems: 'flex-start', flexWrap: 'wrap' }}>
        <TextField
          label={t('job.rate')}
          inputMode="decimal"
          placeholder={formatRate(0)}
          prefix={
            <Text aria-hidden color="textSecondary" style={{ flexShrink: 0 }}>
              {formatter.getCurrencySymbol(form.currency)}
            </Text>
          }
          value={form.rateText}
          error={describeProblem(problems.rate)}
          onChangeText={(rateText) => onChange({ rateText })}
          style={{ flexGrow: 3, flexBasis: 160 }}
        />
        <SelectField
          label={t('job.currency')}
          value={form.currency}
          onPress={onChooseCurrency}
          style={{ flexGrow: 1 }}
        />
      </Row>
      <Section title={t('job.colour')}>
        <ColorPicker value={form.colorHex} onChange={(colorHex) => onChange({ colorHex })} />
      </Section>
      <Section title={t('job.limits')}>
        <RowGroup>
          {PERIODS.map((period) => (
            <NumberRow
              key={period}
              title={t(`job.limitPeriods.${period}`)}
              label={t(`limits.name.${period}`)}
              placeholder={t('common.none')}
              suffix={t('common.hourUnit')}
              value={form.limitTexts[period]}
              error={describeProblem(problems[period])}
              onChangeText={(text) =>
                onChange({ limitTexts: { ...form.limitTexts, [period]: text } })
              }
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
