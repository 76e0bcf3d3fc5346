import { getPeriodKey, getPeriodRange, type Period, type WeekStart } from './calendar';
import type { Job } from './job';
import type { Preferences } from './settings';
import { getWorkIntervals, MAX_SHIFT_MS, type Shift } from './shift';
import { mergeIntervals, MINUTE_MS, sumOverlapMs } from './time';
import { getLocalDay, getRangeInterval, type TimeContext } from './time-zone';

export interface Limit {
  /** Null for the limit across all jobs. */
  jobId: string | null;
  period: Period;
  limitMin: number;
}

export interface LimitStatus extends Limit {
  periodKey: string;
  periodEndUtc: number;
  /** Zero or negative once the limit is reached. */
  remainingMs: number;
}

export interface LimitCrossing extends Limit {
  periodKey: string;
  atUtc: number;
}

export interface LimitContext extends TimeContext {
  weekStart: WeekStart;
}

export function listLimits(jobs: readonly Job[], preferences: Preferences): Limit[] {
  const limits: Limit[] = [];
  function addLimit(jobId: string | null, period: Period, limitMin: number | null): void {
    if (limitMin !== null) limits.push({ jobId, period, limitMin });
  }
  for (const job of jobs) {
    addLimit(job.id, 'day', job.limitDailyMin);
    addLimit(job.id, 'week', job.limitWeeklyMin);
    addLimit(job.id, 'month', job.limitMonthlyMin);
  }
  addLimit(null, 'week', preferences.allJobsWeeklyLimitMin);
  return limits;
}

export function appliesToJob(limit: Limit, jobId: string): boolean {
  return limit.jobId === null || limit.jobId === jobId;
}

/** Returns the status in the period containing `atUtc`. Time that two jobs share counts once. */
export function getLimitStatus(
  limit: Limit,
  shifts: readonly Shift[],
  { now, timeZone, weekStart }: LimitContext,
  atUtc = now,
): LimitStatus {
  const day = getLocalDay(atUtc, timeZone);
  const period = getRangeInterval(getPeriodRange(limit.period, day, weekStart), timeZone);
  const work = shifts
    .filter((shift) => appliesToJob(limit, shift.jobId) && (shift.endUtc ?? now) > period.startUtc)
    .flatMap((shift) => getWorkIntervals(shift, now));
  return {
    jobId: limit.jobId,
    period: limit.period,
    limitMin: limit.limitMin,
    periodKey: getPeriodKey(limit.period, day, weekStart),
    periodEndUtc: period.endUtc,
    remainingMs: limit.limitMin * MINUTE_MS - sumOverlapMs(mergeIntervals(work), period),
  };
}

export function findTightestLimit(statuses: readonly LimitStatus[]): LimitStatus | undefined {
  return [...statuses].sort((first, second) => first.remainingMs - second.remainingMs)[0];
}

export function isLimitReached(status: LimitStatus): boolean {
  return status.remainingMs <= 0;
}

/**
 * Returns each instant at which continuous work from `workStartUtc` would reach the limit. Later
 * periods are included, up to the longest valid shift, because the app may not run again first.
 */
export function listCrossings(
  currentStatus: LimitStatus,
  workStartUtc: number,
  context: LimitContext,
): LimitCrossing[] {
  const horizonUtc = workStartUtc + MAX_SHIFT_MS;
  const crossings: LimitCrossing[] = [];
  let status = currentStatus;
  let fromUtc = workStartUtc;
  while (fromUtc < horizonUtc) {
    const { jobId, period, limitMin, periodKey, periodEndUtc, remainingMs } = status;
    const atUtc = fromUtc + remainingMs;
    if (remainingMs > 0 && atUtc < Math.min(periodEndUtc, horizonUtc)) {
      crossings.push({ jobId, period, limitMin, periodKey, atUtc });
    }
    fromUtc = Math.max(fromUtc, periodEndUtc);
    status = getLimitStatus(status, [], context, periodEndUtc);
  }
  return crossings;
}
