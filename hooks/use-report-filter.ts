import { useMemo } from 'react';
import type { DayRange } from '../lib/domain/calendar';
import type { Job } from '../lib/domain/job';
import { REPORT_PRESETS, resolveRange, type RangeSelection } from '../lib/domain/report-range';
import { useOverview } from './runtime-context';
import { useUiState } from './ui-store';

export interface ReportFilter {
  selection: RangeSelection;
  range: DayRange;
  /** Both are null when every job is selected. */
  jobIds: string[] | null;
  selectedJobs: Job[] | null;
  hasPayPeriod: boolean;
}

/** Resolves the stored filter against today and the jobs that still exist. */
export function useReportFilter(): ReportFilter {
  const { jobs, today, settings } = useOverview();
  const storedSelection = useUiState((state) => state.reportRange);
  const storedJobIds = useUiState((state) => state.reportJobIds);
  return useMemo(() => {
    const matchingJobs = jobs.filter(({ id }) => storedJobIds?.includes(id));
    const selectedJobs = matchingJobs.length > 0 ? matchingJobs : null;
    const [firstJob, secondJob] = selectedJobs ?? jobs;
    const payPeriod = secondJob ? null : (firstJob?.payPeriod ?? null);
    const selection =
      storedSelection.kind === 'payPeriod' && !payPeriod
        ? REPORT_PRESETS.thisMonth
        : storedSelection;
    return {
      selection,
      range: resolveRange(selection, { today, weekStart: settings.weekStart, payPeriod }),
      jobIds: selectedJobs?.map(({ id }) => id) ?? null,
      selectedJobs,
      hasPayPeriod: payPeriod !== null,
    };
  }, [jobs, today, settings.weekStart, storedSelection, storedJobIds]);
}
