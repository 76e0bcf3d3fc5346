import { tzOffset } from '@date-fns/tz/tzOffset';
import type { DayRange, LocalDay } from './calendar';
import { DAY_MS, MINUTE_MS, type Interval } from './time';

// Hermes keeps the old zone in `Date` after the device's zone changes, so every function here takes
// an IANA zone name. A "wall clock" value is a local date and time encoded as if it were UTC.

const WEEK_MS = 7 * DAY_MS;

interface WeekOffsets {
  beforeMs: number;
  afterMs: number;
  /** The first instant at `afterMs`. */
  changeUtc: number;
}

const weekOffsetsByZone = new Map<string, Map<number, WeekOffsets>>();

function readOffsetMs(instant: number, timeZone: string): number {
  const offsetMin = tzOffset(timeZone, new Date(instant));
  if (Number.isNaN(offsetMin)) {
    throw new RangeError(`No UTC offset for timeZone "${timeZone}" at instant ${instant}.`);
  }
  return Math.round(offsetMin * MINUTE_MS);
}

/** A zone changes its offset at most once in a week, so a binary search finds the change. */
function readWeekOffsets(weekStartUtc: number, timeZone: string): WeekOffsets {
  let beforeUtc = weekStartUtc;
  let changeUtc = weekStartUtc + WEEK_MS;
  const beforeMs = readOffsetMs(beforeUtc, timeZone);
  const afterMs = readOffsetMs(changeUtc, timeZone);
  while (beforeMs !== afterMs && changeUtc - beforeUtc > 1) {
    const middleUtc = Math.floor((beforeUtc + changeUtc) / 2);
    if (readOffsetMs(middleUtc, timeZone) === beforeMs) beforeUtc = middleUtc;
    else changeUtc = middleUtc;
  }
  return { beforeMs, afterMs, changeUtc };
}

/** Cached by week, because `Intl` lookups are slow on Hermes. */
function getOffsetMs(instant: number, timeZone: string): number {
  let offsetsByWeek = weekOffsetsByZone.get(timeZone);
  if (!offsetsByWeek) {
    offsetsByWeek = new Map();
    weekOffsetsByZone.set(timeZone, offsetsByWeek);
  }
  const weekIndex = Math.floor(instant / WEEK_MS);
  let offsets = offsetsByWeek.get(weekIndex);
  if (!offsets) {
    offsets = readWeekOffsets(weekIndex * WEEK_MS, timeZone);
    offsetsByWeek.set(weekIndex, offsets);
  }
  return instant < offsets.changeUtc ? offsets.beforeMs : offsets.afterMs;
}

/** Returns minutes east of UTC. */
export function getOffsetMin(instant: number, timeZone: string): number {
  return Math.round(getOffsetMs(instant, timeZone) / MINUTE_MS);
}

export function isValidTimeZone(timeZone: string): boolean {
  return !Number.isNaN(tzOffset(timeZone, new Date(0)));
}

export function toWallClock(instant: number, timeZone: string): number {
  return instant + getOffsetMs(instant, timeZone);
}

export function getLocalDay(instant: number, timeZone: string): LocalDay {
  return Math.floor(toWallClock(instant, timeZone) / DAY_MS);
}

export function getMinuteOfDay(instant: number, timeZone: string): number {
  const dayStartWallClock = getLocalDay(instant, timeZone) * DAY_MS;
  return Math.floor((toWallClock(instant, timeZone) - dayStartWallClock) / MINUTE_MS);
}

/**
 * A repeated time resolves to its first occurrence after `afterUtc`. A skipped time moves forward
 * by the length of the gap.
 */
export function resolveWallClock(
  wallClock: number,
  timeZone: string,
  afterUtc = -Infinity,
): number {
  const atEarlierOffset = wallClock - getOffsetMs(wallClock - DAY_MS, timeZone);
  const atLaterOffset = wallClock - getOffsetMs(wallClock + DAY_MS, timeZone);
  if (atEarlierOffset === atLaterOffset) return atEarlierOffset;

  const occurrences = [atEarlierOffset, atLaterOffset].filter(
    (instant) => toWallClock(instant, timeZone) === wallClock,
  );
  return occurrences.find((instant) => instant > afterUtc) ?? occurrences[0] ?? atEarlierOffset;
}

export function resolveLocalTime(
  day: LocalDay,
  minuteOfDay: number,
  timeZone: string,
  afterUtc?: number,
): number {
  return resolveWallClock(day * DAY_MS + minuteOfDay * MINUTE_MS, timeZone, afterUtc);
}

export function getDayStartUtc(day: LocalDay, timeZone: string): number {
  return resolveWallClock(day * DAY_MS, timeZone);
}

export function getRangeInterval(range: DayRange, timeZone: string): Interval {
  return {
    startUtc: getDayStartUtc(range.startDay, timeZone),
    endUtc: getDayStartUtc(range.endDay, timeZone),
  };
}

/** The current instant and the device's current zone. */
export interface TimeContext {
  now: number;
  timeZone: string;
}
