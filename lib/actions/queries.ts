import { findLatestNotice } from '../db/commands';
import type { Orm } from '../db/database';
import { listJobs } from '../db/jobs';
import { getSettings } from '../db/settings';
import {
  countShifts,
  findEarlierStartUtc,
  findShift,
  listCompletedShifts,
  listShiftsWithActive,
} from '../db/shifts';
import type { DayRange, LocalDay } from '../domain/calendar';
import type { CommandNotice } from '../domain/command';
import { buildDaySegments, sumSegments, type DaySegment } from '../domain/day-segments';
import { getOvertimeThresholds, OVERTIME_LOOKBACK_MS } from '../domain/overtime';
import { buildOverview, getOverviewRange, type Overview } from '../domain/overview';
import { calculatePay, type Pay } from '../domain/pay';
import { getShiftInterval, type Shift } from '../domain/shift';
import { compareByStart } from '../domain/time';
import {
  getDayStartUtc,
  getLocalDay,
  getRangeInterval,
  type TimeContext,
} from '../domain/time-zone';

const HISTORY_PAGE_SHIFT_COUNT = 40;

/** Covers every day on which a shift can lie: from the year 1900 to beyond the year 4000. */
export const ALL_DAYS: DayRange = { startDay: -25_567, endDay: 1_000_000 };

export interface QueryScope extends TimeContext {
  orm: Orm;
  createId(): string;
}

export interface SegmentFilter {
  range: DayRange;
  /** Null selects every job. */
  jobIds: readonly string[] | null;
}

/**
 * Adds the earlier shifts that overtime depends on. `shifts` are sorted by start, and already hold
 * every completed shift of their jobs that ends after `loadedFromUtc`.
 */
export async function addOvertimeContext(
  orm: Orm,
  shifts: Shift[],
  loadedFromUtc: number,
): Promise<Shift[]> {
  const overtimeShifts = shifts.filter((shift) => shift.payRulesSnapshot?.overtime);
  const startUtc = (overtimeShifts[0]?.startUtc ?? Infinity) - OVERTIME_LOOKBACK_MS;
  if (startUtc >= loadedFromUtc) return shifts;

  const jobIds = [...new Set(overtimeShifts.map(({ jobId }) => jobId))];
  const earlierShifts = await listCompletedShifts(orm, { startUtc, endUtc: loadedFromUtc }, jobIds);
  const loadedIds = new Set(
    shifts.filter((shift) => shift.startUtc <= loadedFromUtc).map(({ id }) => id),
  );
  return [...earlierShifts.filter(({ id }) => !loadedIds.has(id)), ...shifts].sort(compareByStart);
}

/** Returns the segments of completed shifts, oldest first. */
export async function loadSegments(
  scope: QueryScope,
  { range, jobIds }: SegmentFilter,
): Promise<DaySegment[]> {
  const interval = getRangeInterval(range, scope.timeZone);
  const shifts = await listCompletedShifts(scope.orm, interval, jobIds);
  const shiftsWithContext = await addOvertimeContext(scope.orm, shifts, interval.startUtc);
  return buildDaySegments(shiftsWithContext, range, scope);
}

export interface HistoryPage {
  segments: DaySegment[];
  /** The `endDay` of the next, older page. Null on the last page. */
  nextEndDay: LocalDay | null;
}

/** Returns whole days before `endDay`, so that no day's total spans two pages. */
export async function loadHistoryPage(
  scope: QueryScope,
  { endDay, jobIds }: { endDay: LocalDay; jobIds: readonly string[] | null },
): Promise<HistoryPage> {
  const { orm, timeZone } = scope;
  const endUtc = getDayStartUtc(endDay, timeZone);
  const oldestStartUtc = await findEarlierStartUtc(orm, endUtc, HISTORY_PAGE_SHIFT_COUNT, jobIds);
  const nextEndDay = oldestStartUtc === null ? null : getLocalDay(oldestStartUtc, timeZone);
  const range = { startDay: nextEndDay ?? ALL_DAYS.startDay, endDay };
  return { segments: await loadSegments(scope, { range, jobIds }), nextEndDay };
}

export async function loadOverview(scope: QueryScope): Promise<Overview> {
  const { orm, now, timeZone } = scope;
  const settings = await getSettings(orm);
  const jobs = await listJobs(orm);
  const range = getOverviewRange(getLocalDay(now, timeZone), settings);
  const interval = getRangeInterval(range, timeZone);
  const shifts = await listShiftsWithActive(orm, interval);
  const shiftsWithContext = await addOvertimeContext(orm, shifts, interval.startUtc);
  return buildOverview({ settings, jobs, shifts: shiftsWithContext }, scope);
}

/** `shift` may be an unsaved draft. Returns null if it has no overtime rule. */
export async function loadOvertimeThreshold(
  { orm, now }: QueryScope,
  shift: Shift,
): Promise<number | null> {
  const shifts = await addOvertimeContext(orm, [shift], shift.startUtc);
  return getOvertimeThresholds(shifts, now).get(shift.id) ?? null;
}

export async function loadShiftPay(scope: QueryScope, shift: Shift): Promise<Pay> {
  const overtimeAfterMin = (await loadOvertimeThreshold(scope, shift)) ?? undefined;
  return calculatePay(shift, getShiftInterval(shift, scope.now).endUtc, overtimeAfterMin);
}

export function loadShift({ orm }: QueryScope, shiftId: string): Promise<Shift | null> {
  return findShift(orm, shiftId);
}

export function loadCommandNotice({ orm }: QueryScope): Promise<CommandNotice | null> {
  return findLatestNotice(orm);
}

export async function loadAllTimeTotals(
  scope: QueryScope,
): Promise<{ workedMin: number; shiftCount: number }> {
  const { workedMin } = sumSegments(await loadSegments(scope, { range: ALL_DAYS, jobIds: null }));
  return { workedMin, shiftCount: await countShifts(scope.orm, null) };
}
