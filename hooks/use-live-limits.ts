import { useMemo } from 'react';
import type { LimitStatus } from '../lib/domain/limits';
import { getLiveLimitStatuses } from '../lib/domain/overview';
import { MINUTE_MS } from '../lib/domain/time';
import { useClockValue, useOverview, useRuntime } from './runtime-context';

/** Returns every limit's status. Changes when a countdown passes a whole minute. */
export function useLiveLimits(): LimitStatus[] {
  const { store } = useRuntime();
  const overview = useOverview();
  const minuteKey = useClockValue((now) =>
    getLiveLimitStatuses(overview, now)
      .map(({ remainingMs }) => Math.ceil(remainingMs / MINUTE_MS))
      .join(),
  );
  return useMemo(
    () => (minuteKey === '' ? [] : getLiveLimitStatuses(overview, store.getState().now)),
    [minuteKey, overview, store],
  );
}
