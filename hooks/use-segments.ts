import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  ALL_DAYS,
  loadHistoryPage,
  loadSegments,
  type SegmentFilter,
} from '../lib/actions/queries';
import { filterSegments, type DaySegment } from '../lib/domain/day-segments';
import { getActiveSegments } from '../lib/domain/overview';
import { getBreakMs, getWorkedMs } from '../lib/domain/shift';
import { roundToMinutes } from '../lib/domain/time';
import { useClockValue, useOverview, useRuntime } from './runtime-context';
import { useDatabaseQuery } from './use-database-query';

export type SegmentsResult =
  | { status: 'loading' }
  | { status: 'error'; retry(): void }
  | { status: 'ready'; segments: DaySegment[] };

/** Returns the active shift's segments. Changes when its rounded minutes do, without a query. */
export function useActiveSegments(): DaySegment[] {
  const { store } = useRuntime();
  const overview = useOverview();
  const { activeShift } = overview;
  const minuteKey = useClockValue(
    (now) =>
      activeShift &&
      [getWorkedMs(activeShift, now), getBreakMs(activeShift, now)].map(roundToMinutes).join(),
  );
  return useMemo(
    () => (minuteKey === null ? [] : getActiveSegments(overview, store.getState().now)),
    [minuteKey, overview, store],
  );
}

export function useWeekSegments(): DaySegment[] {
  const { weekSegments, week } = useOverview();
  return filterSegments([...weekSegments, ...useActiveSegments()], week);
}

function useSegmentsResult(
  query: { isError: boolean; refetch(): unknown },
  completedSegments: DaySegment[] | undefined,
  { range: { startDay, endDay }, jobIds }: SegmentFilter,
): SegmentsResult {
  const activeSegments = useActiveSegments();
  const activeShiftId = activeSegments[0]?.shift.id;
  const { jobs } = useOverview();
  const segments = useMemo(() => {
    // Until it is refetched, the cached result can hold a deleted job or a shift that is active again.
    const storedJobIds = new Set(jobs.map(({ id }) => id));
    return completedSegments
      ?.filter(({ shift }) => shift.id !== activeShiftId && storedJobIds.has(shift.jobId))
      .concat(filterSegments(activeSegments, { startDay, endDay }, jobIds));
  }, [completedSegments, activeSegments, activeShiftId, jobs, startDay, endDay, jobIds]);
  if (query.isError) return { status: 'error', retry: () => void query.refetch() };
  return segments ? { status: 'ready', segments } : { status: 'loading' };
}

/** Includes the active shift so far. A screen that is out of view does not query. */
export function useSegments(filter: SegmentFilter): SegmentsResult {
  const query = useDatabaseQuery(['segments', filter], (scope) => loadSegments(scope, filter), {
    enabled: useIsFocused(),
  });
  return useSegmentsResult(query, query.data, filter);
}

export function useHistorySegments(jobIds: string[] | null): SegmentsResult & { loadMore(): void } {
  const runtime = useRuntime();
  const query = useInfiniteQuery({
    queryKey: ['history', jobIds],
    queryFn: ({ pageParam }) =>
      runtime.query((scope) => loadHistoryPage(scope, { endDay: pageParam, jobIds })),
    initialPageParam: ALL_DAYS.endDay,
    getNextPageParam: (page) => page.nextEndDay,
    enabled: useIsFocused(),
  });
  const completedSegments = useMemo(
    () => query.data?.pages.flatMap((page) => page.segments),
    [query.data],
  );
  return {
    ...useSegmentsResult(query, completedSegments, { range: ALL_DAYS, jobIds }),
    loadMore: () => void (query.hasNextPage && !query.isFetching && query.fetchNextPage()),
  };
}
