import { getPeriodRange, type DayRange, type LocalDay } from './calendar';
import { buildDaySegments, splitShift, sumSegments, type DaySegment } from './day-segments';
import type { Job } from './job';
import {
  appliesToJob,
  findTightestLimit,
  getLimitStatus,
  isLimitReached,
  listLimits,
  type LimitStatus,
} from './limits';
import { getOvertimeThresholds } from './overtime';
import type { Settings } from './settings';
import { getWorkedMs, type Shift } from './shift';
import { roundToMinutes } from './time';
import { getDayStartUtc, getLocalDay, type TimeContext } from './time-zone';

interface OverviewRecords {
  settings: Settings;
  jobs: Job[];
  /** Sorted by start. Covers `getOverviewRange` and includes the active shift. */
  shifts: Shift[];
}

/** Everything that Today, Jobs, the alerts and the widgets show, as of `computedAt`. */
export interface Overview {
  settings: Settings;
  jobs: Job[];
  computedAt: number;
  timeZone: string;
  today: LocalDay;
  week: DayRange;
  activeShift: Shift | null;
  activeOvertimeAfterMin: number | undefined;
  /** Segments of this week's completed shifts. */
  weekSegments: DaySegment[];
  limitStatuses: LimitStatus[];
}

/** Returns the days that any current limit period covers. */
export function getOverviewRange(day: LocalDay, settings: Settings): DayRange {
  const week = getPeriodRange('week', day, settings.weekStart);
  const month = getPeriodRange('month', day, settings.weekStart);
  return {
    startDay: Math.min(week.startDay, month.startDay),
    endDay: Math.max(week.endDay, month.endDay),
  };
}

export function buildOverview(
  { settings, jobs, shifts }: OverviewRecords,
  time: TimeContext,
): Overview {
  const today = getLocalDay(time.now, time.timeZone);
  const week = getPeriodRange('week', today, settings.weekStart);
  const activeShift = shifts.find(({ endUtc }) => endUtc === null) ?? null;
  const limitContext = { ...time, weekStart: settings.weekStart };
  return {
    computedAt: time.now,
    timeZone: time.timeZone,
    today,
    week,
    settings,
    jobs,
    activeShift,
    activeOvertimeAfterMin: activeShift?.payRulesSnapshot?.overtime
      ? getOvertimeThresholds(shifts, time.now).get(activeShift.id)
      : undefined,
    weekSegments: buildDaySegments(shifts, week, time),
    limitStatuses: listLimits(jobs, settings).map((limit) =>
      getLimitStatus(limit, shifts, limitContext),
    ),
  };
}

export function getActiveSegments(overview: Overview, now: number): DaySegment[] {
  const { activeShift, timeZone, activeOvertimeAfterMin } = overview;
  return activeShift ? splitShift(activeShift, { now, timeZone }, activeOvertimeAfterMin) : [];
}

/** Advances the statuses to `now`, without a query. Valid until the day changes. */
export function getLiveLimitStatuses(overview: Overview, now: number): LimitStatus[] {
  const { activeShift, computedAt, limitStatuses } = overview;
  if (!activeShift) return limitStatuses;
  const workedSinceMs = getWorkedMs(activeShift, now) - getWorkedMs(activeShift, computedAt);
  return limitStatuses.map((status) =>
    appliesToJob(status, activeShift.jobId)
      ? { ...status, remainingMs: status.remainingMs - workedSinceMs }
      : status,
  );
}

export function getCompletedTodayMin({ weekSegments, today }: Overview): number {
  return sumSegments(weekSegments.filter(({ day }) => day === today)).workedMin;
}

/** Adds the minutes of the active shift's segment for today, without splitting its other days. */
export function getTodayMin(overview: Overview): number {
  const { activeShift, computedAt, today, timeZone } = overview;
  const getActiveMin = (untilUtc: number): number =>
    activeShift ? roundToMinutes(getWorkedMs(activeShift, untilUtc)) : 0;
  return (
    getCompletedTodayMin(overview) +
    getActiveMin(computedAt) -
    getActiveMin(getDayStartUtc(today, timeZone))
  );
}

/** Returns the limit with the least time remaining among those that the active shift counts toward. */
export function findActiveLimit(overview: Overview, now: number): LimitStatus | undefined {
  const { activeShift } = overview;
  if (!activeShift) return undefined;
  const statuses = getLiveLimitStatuses(overview, now);
  return findTightestLimit(statuses.filter((status) => appliesToJob(status, activeShift.jobId)));
}

/** Returns the limit to warn about when work starts or resumes. */
export function findReachedLimit(overview: Overview): LimitStatus | undefined {
  const status = findActiveLimit(overview, overview.computedAt);
  return status && isLimitReached(status) ? status : undefined;
}

/** Returns the overview as it will be at `now` if nothing is written, except for `weekSegments`. */
export function advanceOverview(overview: Overview, now: number): Overview {
  const { activeShift, settings, timeZone } = overview;
  const context = { now, timeZone, weekStart: settings.weekStart };
  const limitStatuses = getLiveLimitStatuses(overview, now).map((status) =>
    now < status.periodEndUtc
      ? status
      : getLimitStatus(status, activeShift ? [activeShift] : [], context),
  );
  return { ...overview, computedAt: now, today: getLocalDay(now, timeZone), limitStatuses };
}
