import { getBreakMs, getWorkedMs, getWorkIntervals, MAX_BREAK_COUNT, type Shift } from './shift';
import {
  compareByStart,
  floorToMinute,
  getDurationMs,
  MINUTE_MS,
  roundToMinutes,
  type Interval,
} from './time';

/** Centres `durationMs` in the longest of the non-empty `intervals`, on a whole minute if possible. */
export function centerInLongestInterval(
  intervals: readonly Interval[],
  durationMs: number,
): Interval {
  const longest = intervals.reduce((best, interval) =>
    getDurationMs(interval) > getDurationMs(best) ? interval : best,
  );
  const marginMs = (getDurationMs(longest) - durationMs) / 2;
  const startUtc = Math.max(longest.startUtc, floorToMinute(longest.startUtc + marginMs));
  return { startUtc, endUtc: Math.min(longest.endUtc, startUtc + durationMs) };
}

/** Replaces the automatic break with the one that the shift's rule requires, if any. Idempotent. */
export function applyAutoBreak(shift: Shift, createId: () => string): Shift {
  if (shift.isAutoBreakOverridden) return shift;

  const breaks = shift.breaks.filter(({ isAutomatic }) => !isAutomatic);
  const baseShift = { ...shift, breaks };
  const rule = shift.payRulesSnapshot?.autoBreak;
  if (!rule || shift.endUtc === null || breaks.length >= MAX_BREAK_COUNT) return baseShift;

  const workedMin = roundToMinutes(getWorkedMs(baseShift, shift.endUtc));
  const shortfallMin = rule.breakMin - roundToMinutes(getBreakMs(baseShift, shift.endUtc));
  if (workedMin <= rule.afterMin || shortfallMin <= 0) return baseShift;

  const autoBreak = {
    id: shift.breaks.find(({ isAutomatic }) => isAutomatic)?.id ?? createId(),
    ...centerInLongestInterval(getWorkIntervals(baseShift, shift.endUtc), shortfallMin * MINUTE_MS),
    isAutomatic: true,
  };
  return { ...shift, breaks: [...breaks, autoBreak].sort(compareByStart) };
}

export function getAutoBreakMin(shift: Shift): number {
  const autoBreak = shift.breaks.find(({ isAutomatic }) => isAutomatic);
  return autoBreak?.endUtc ? roundToMinutes(autoBreak.endUtc - autoBreak.startUtc) : 0;
}
