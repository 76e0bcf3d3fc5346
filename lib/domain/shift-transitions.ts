import type { Job } from './job';
import { getPaySnapshot, MAX_SHIFT_MS, type Break, type Shift } from './shift';
import { HOUR_MS } from './time';
import { getOffsetMin } from './time-zone';

/** In the app, Stop asks for the end time after a shift has been open this long. */
export const FORGOTTEN_SHIFT_MS = 14 * HOUR_MS;

export type EndTimeRequiredReason = 'tooLong' | 'clockBeforeStart' | 'possiblyForgotten';

export function createRunningShift(
  id: string,
  job: Job,
  startUtc: number,
  timeZone: string,
): Shift {
  return {
    id,
    jobId: job.id,
    startUtc,
    endUtc: null,
    startTzOffsetMin: getOffsetMin(startUtc, timeZone),
    endTzOffsetMin: null,
    timeZoneSnapshot: timeZone,
    state: 'running',
    note: null,
    isAutoBreakOverridden: false,
    breaks: [],
    ...getPaySnapshot(job),
  };
}

/** Returns `now`, or the previous transition if the clock has moved back past it. */
export function getTransitionUtc(shift: Shift, now: number): number {
  const lastBreak = shift.breaks.at(-1);
  return Math.max(now, lastBreak?.endUtc ?? lastBreak?.startUtc ?? shift.startUtc);
}

/** Clips breaks to the bounds and discards those left without length. A null end is unbounded. */
export function trimBreaks(
  breaks: readonly Break[],
  startUtc: number,
  endUtc: number | null,
): Break[] {
  return breaks
    .map((shiftBreak) => ({
      ...shiftBreak,
      startUtc: Math.max(shiftBreak.startUtc, startUtc),
      endUtc: endUtc === null ? shiftBreak.endUtc : Math.min(shiftBreak.endUtc ?? endUtc, endUtc),
    }))
    .filter((shiftBreak) => shiftBreak.endUtc === null || shiftBreak.endUtc > shiftBreak.startUtc);
}

export function openBreak(shift: Shift, breakId: string, now: number): Shift {
  const startUtc = getTransitionUtc(shift, now);
  const newBreak: Break = { id: breakId, startUtc, endUtc: null, isAutomatic: false };
  return { ...shift, state: 'onBreak', breaks: [...shift.breaks, newBreak] };
}

export function closeBreak(shift: Shift, now: number): Shift {
  const breaks = trimBreaks(shift.breaks, shift.startUtc, getTransitionUtc(shift, now));
  return { ...shift, state: 'running', breaks };
}

export function completeShift(shift: Shift, endUtc: number, timeZone: string): Shift {
  return {
    ...shift,
    state: 'completed',
    endUtc,
    endTzOffsetMin: getOffsetMin(endUtc, timeZone),
    breaks: trimBreaks(shift.breaks, shift.startUtc, endUtc),
  };
}

export function reopenShift(shift: Shift): Shift {
  const breaks = shift.breaks.filter(({ isAutomatic }) => !isAutomatic);
  return { ...shift, state: 'running', endUtc: null, endTzOffsetMin: null, breaks };
}

/** Returns why `now` cannot be trusted as the end of the active `shift`, or null if it can. */
export function getEndTimeRequiredReason(shift: Shift, now: number): EndTimeRequiredReason | null {
  if (now < shift.startUtc) return 'clockBeforeStart';
  const lengthMs = getTransitionUtc(shift, now) - shift.startUtc;
  if (lengthMs > MAX_SHIFT_MS) return 'tooLong';
  return lengthMs >= FORGOTTEN_SHIFT_MS ? 'possiblyForgotten' : null;
}
