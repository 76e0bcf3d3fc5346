export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;

/** A half-open range of instants, in milliseconds since the Unix epoch. */
export interface Interval {
  startUtc: number;
  endUtc: number;
}

/** Rounds half-up. */
export function roundToMinutes(durationMs: number): number {
  return Math.round(durationMs / MINUTE_MS);
}

export function floorToMinute(instant: number): number {
  return Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

export function getDurationMs(interval: Interval): number {
  return interval.endUtc - interval.startUtc;
}

export function sumOverlapMs(intervals: readonly Interval[], bounds: Interval): number {
  let totalMs = 0;
  for (const { startUtc, endUtc } of intervals) {
    const overlapMs = Math.min(endUtc, bounds.endUtc) - Math.max(startUtc, bounds.startUtc);
    if (overlapMs > 0) totalMs += overlapMs;
  }
  return totalMs;
}

export function compareByStart(first: { startUtc: number }, second: { startUtc: number }): number {
  return first.startUtc - second.startUtc;
}

/** Returns the union of `intervals` as sorted, disjoint intervals. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const { startUtc, endUtc } of [...intervals].sort(compareByStart)) {
    const previous = merged.at(-1);
    if (previous && startUtc <= previous.endUtc) {
      previous.endUtc = Math.max(previous.endUtc, endUtc);
    } else {
      merged.push({ startUtc, endUtc });
    }
  }
  return merged;
}
