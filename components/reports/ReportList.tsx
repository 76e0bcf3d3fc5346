import { FlashList } from '@shopify/flash-list';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter, useOverview } from '../../hooks/runtime-context';
import type { DayRange, LocalDay } from '../../lib/domain/calendar';
import { buildChart } from '../../lib/domain/chart';
import type { DaySegment } from '../../lib/domain/day-segments';
import { getJobById } from '../../lib/domain/job';
import { buildReport } from '../../lib/domain/report';
import { space } from '../../lib/theme/tokens';
import { RowGroup, RowGroupItem } from '../ui/Card';
import { Column } from '../ui/Layout';
import { Section, SectionLabel } from '../ui/Section';
import { BarChart } from './BarChart';
import { TotalsCard } from './TotalsCard';
import { DayTotalsRow, JobTotalsRow } from './TotalsRows';

interface ReportListProps {
  segments: DaySegment[];
  range: DayRange;
  onOpenDay(day: LocalDay): void;
}

const CONTENT_STYLE = { paddingHorizontal: space.lg, paddingBottom: space.xxl };

/** Memoized, because the screen renders again on each change of focus. */
export const ReportList = memo(function ReportList({
  segments,
  range: { startDay, endDay },
  onOpenDay,
}: ReportListProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const {
    jobs,
    today,
    settings: { weekStart },
  } = useOverview();
  const report = useMemo(() => buildReport(segments), [segments]);
  const chart = useMemo(
    () => buildChart(report, { startDay, endDay }, weekStart),
    [report, startDay, endDay, weekStart],
  );

  const header = (
    <Column gap="md" style={{ marginBottom: space.sm }}>
      <TotalsCard totals={report}>{chart.bars.length > 1 && <BarChart chart={chart} />}</TotalsCard>
      <Section title={t('reports.byJob')}>
        <RowGroup>
          {report.byJob.map((totals) => (
            <JobTotalsRow
              key={totals.jobId}
              job={getJobById(jobs, totals.jobId)}
              totals={totals}
              reportMin={report.workedMin}
            />
          ))}
        </RowGroup>
      </Section>
      <Column style={{ marginTop: space.sm }}>
        <SectionLabel title={t('reports.byDay')} />
      </Column>
    </Column>
  );
  return (
    <FlashList
      key={`${startDay}:${endDay}`}
      data={report.byDay}
      keyExtractor={({ day }) => String(day)}
      ListHeaderComponent={header}
      contentContainerStyle={CONTENT_STYLE}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === report.byDay.length - 1}>
          <DayTotalsRow
            title={formatter.formatShortDay(item.day, today)}
            totals={item}
            onPress={() => onOpenDay(item.day)}
          />
        </RowGroupItem>
      )}
    />
  );
});
