import type { DaySegment } from '../domain/day-segments';
import { DAY_MS, SECOND_MS } from '../domain/time';
import { getDayStartUtc, toWallClock } from '../domain/time-zone';

export const SECONDS_PER_DAY = DAY_MS / SECOND_MS;

/** Returns the local clock readings in seconds after midnight. An end at midnight reads 24:00. */
export function getClockSeconds(
  { day, startUtc, endUtc }: DaySegment,
  timeZone: string,
): { start: number; end: number } {
  const toSeconds = (instant: number): number =>
    Math.floor((toWallClock(instant, timeZone) - day * DAY_MS) / SECOND_MS);
  const endsAtMidnight = endUtc === getDayStartUtc(day + 1, timeZone);
  return { start: toSeconds(startUtc), end: endsAtMidnight ? SECONDS_PER_DAY : toSeconds(endUtc) };
}
