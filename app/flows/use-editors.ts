import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useGetOverview, useServices } from '../../hooks/runtime-context';
import { isReadOnly } from '../../lib/domain/access';
import type { LocalDay } from '../../lib/domain/calendar';
import { listRecentJobs } from '../../lib/domain/job';

export interface Editors {
  openNewJob(): void;
  openManualShift(day: LocalDay, preferredJobId: string | null): void;
  openShift(shiftId: string): void;
}

/** In read-only mode the Paywall opens at once, before the user fills in a form that cannot be saved. */
export function useEditors(): Editors {
  const navigation = useNavigation();
  const getOverview = useGetOverview();
  const { clock } = useServices();

  const openShift = useCallback(
    (shiftId: string) => navigation.navigate('ShiftEditor', { shiftId }),
    [navigation],
  );

  function openIfWritable(open: () => void): void {
    if (isReadOnly(getOverview().settings, clock.getNow())) navigation.navigate('Paywall');
    else open();
  }

  function openNewJob(): void {
    // A link can arrive while a job is being edited. A second editor would replace its pay draft.
    openIfWritable(() => navigation.navigate('JobEditor', {}, { pop: true }));
  }

  return {
    openNewJob,
    openShift,
    openManualShift(day, preferredJobId) {
      const { jobs, today } = getOverview();
      const jobId = preferredJobId ?? (listRecentJobs(jobs)[0] ?? jobs[0])?.id;
      if (jobId === undefined) openNewJob();
      else
        openIfWritable(() =>
          navigation.navigate('ShiftEditor', { jobId, day: Math.min(day, today) }),
        );
    },
  };
}
