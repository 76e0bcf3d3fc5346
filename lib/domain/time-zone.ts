import { tzOffset } from '@date-fns/tz/tzOffset';
import type { DayRange, LocalDay } from './calendar';
import { DAY_MS, MINUTE_MS, type Interval } from './time';

// Hermes keeps the old zone in `Date` after the device's zone changes, so every function here takes
// an IANA zone name. A "wall clock" value is a local date and time encoded as if it were UTC.

const WEEK_MS = 7 * DAY_MS;
/** A week's offset, or null for a week in which it changes. */
const weeklyOffsetsByZone = new Map<string, Map<number, number | null>>();

function readOffsetMs(instant: number, timeZone: string): number {
  const offsetMin = tzOffset(timeZone, new Date(instant));
  if (Number.isNaN(offsetMin)) {
    throw new RangeError(`No UTC offset for timeZone "${timeZone}" at instant ${instant}.`);
  }
  return Math.round(offsetMin * MINUTE_MS);
}

/**
 * `Intl` lookups are slow on Hermes. A zone does not change its offset and change it back within a
 * week, so only a week whose bounds differ needs a lookup per instant.
 */
function getOffsetMs(instant: number, timeZone: string): number {
  let weeklyOffsets = weeklyOffsetsByZone.get(timeZone);
  if (!weeklyOffsets) {
    weeklyOffsets = new Map();
    weeklyOffsetsByZone.set(timeZone, weeklyOffsets);
  }
  const weekIndex = Math.floor(instant / WEEK_MS);
  let offsetMs = weeklyOffsets.get(weekIndex);
  if (offsetMs === undefined) {
    const startOffsetMs = readOffsetMs(weekIndex * WEEK_MS, timeZone);
    offsetMs =
      startOffsetMs === readOffsetMs((weekIndex + 1) * WEEK_MS, timeZone) ? startOffsetMs : null;
    weeklyOffsets.set(weekIndex, offsetMs);
  }
  return offsetMs ?? readOffsetMs(instant, timeZone);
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
