import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/runtime-context';
import { getJobById } from '../../lib/domain/job';
import { describeSkipReason } from '../../lib/format/import-text';
import type { ImportPreview } from '../../lib/import/preview';
import type { SkippedRow } from '../../lib/import/skipped-row';
import { TotalsCard } from '../reports/TotalsCard';
import { JobTotalsRow } from '../reports/TotalsRows';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const SKIPPED_PAGE_SIZE = 50;

export function ImportSummary({ preview }: { preview: ImportPreview }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { report, range, jobs, newJobIds, statedMin, statedEarnings, unpaidShiftCount } = preview;
  if (!range)
    return <Banner title={t('importing.nothingTitle')} body={t('importing.nothingBody')} />;
  return (
    <>
      <TotalsCard totals={report}>
        <Text
          variant="detail"
          color="textSecondary"
        >{`${t('common.shiftCount', { count: preview.shiftCount })} · ${formatter.formatDayRange(range)}`}</Text>
      </TotalsCard>
      {statedMin !== null && (
        <Banner
          title={t('importing.statedHours', { duration: formatter.formatHours(statedMin) })}
        />
      )}
      {statedEarnings && (
        <Banner
          title={t('importing.statedEarnings', {
            amounts: formatter.formatTotals(statedEarnings).join(', '),
          })}
        />
      )}
      {unpaidShiftCount > 0 && (
        <Banner title={t('importing.unpaid', { count: unpaidShiftCount })} />
      )}
      <Section title={t('importing.jobs')}>
        <RowGroup>
          {report.byJob.map((totals) => {
            const { id, name, colorHex } = getJobById(jobs, totals.jobId);
            const job = {
              colorHex,
              name: newJobIds.includes(id) ? t('importing.newJob', { job: name }) : name,
            };
            return <JobTotalsRow key={id} job={job} totals={totals} reportMin={report.workedMin} />;
          })}
        </RowGroup>
      </Section>
    </>
  );
}

export function SkippedRowList({ rows }: { rows: SkippedRow[] }): ReactElement | null {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(SKIPPED_PAGE_SIZE);
  if (rows.length === 0) return null;
  return (
    <Section title={t('importing.skipped', { count: rows.length })}>
      <RowGroup>
        {rows.slice(0, shownCount).map((row) => (
          <ListRow
            key={row.line}
            title={t('importing.line', { line: row.line })}
            subtitle={describeSkipReason(row)}
          />
        ))}
      </RowGroup>
      {shownCount < rows.length && (
        <Button
          variant="link"
          label={t('importing.showMore')}
          onPress={() => setShownCount(shownCount + SKIPPED_PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
