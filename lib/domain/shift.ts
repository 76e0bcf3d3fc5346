import { dequal } from 'dequal';
import type { Job } from './job';
import type { PayRules } from './pay-rules';
import { DAY_MS, sumOverlapMs, type Interval } from './time';

export const MAX_SHIFT_MS = 7 * DAY_MS;
export const MAX_BREAK_COUNT = 100;
export const MAX_NOTE_LENGTH = 2000;

export const SHIFT_STATES = ['running', 'onBreak', 'completed'] as const;
export type ShiftState = (typeof SHIFT_STATES)[number];

export interface Break {
  id: string;
  startUtc: number;
  endUtc: number | null;
  /** True if the job's automatic break rule added it. */
  isAutomatic: boolean;
}

/** The job's pay terms at the time of the shift. Later edits of the job do not change them. */
export interface PaySnapshot {
  rateMinorSnapshot: number;
  currencySnapshot: string;
  payRulesSnapshot: PayRules | null;
}

export interface Shift extends PaySnapshot {
  id: string;
  jobId: string;
  startUtc: number;
  endUtc: number | null;
  startTzOffsetMin: number;
  endTzOffsetMin: number | null;
  /** The zone in which pay rules are evaluated, so that travel does not change past pay. */
  timeZoneSnapshot: string;
  state: ShiftState;
  note: string | null;
  /** True after the user edits or removes the automatic break, which stops its recalculation. */
  isAutoBreakOverridden: boolean;
  /** Sorted by start. */
  breaks: Break[];
}

export function getPaySnapshot(job: Job): PaySnapshot {
  return {
    rateMinorSnapshot: job.hourlyRateMinor,
    currencySnapshot: job.currency,
    payRulesSnapshot: job.payRules,
  };
}

export function hasCurrentPayTerms(shift: PaySnapshot, job: Job): boolean {
  return (
    shift.rateMinorSnapshot === job.hourlyRateMinor &&
    shift.currencySnapshot === job.currency &&
    dequal(shift.payRulesSnapshot, job.payRules)
  );
}

/** An active shift lasts until `now`, and has no length while the clock is before its start. */
export function getShiftInterval(shift: Shift, now: number): Interval {
  return { startUtc: shift.startUtc, endUtc: shift.endUtc ?? Math.max(now, shift.startUtc) };
}

/** Returns the non-empty parts of the shift that lie outside its breaks, in order. */
export function getWorkIntervals(shift: Shift, now: number): Interval[] {
  const shiftEndUtc = shift.endUtc ?? now;
  const intervals: Interval[] = [];
  let startUtc = shift.startUtc;
  for (const shiftBreak of shift.breaks) {
    const endUtc = Math.min(shiftBreak.startUtc, shiftEndUtc);
    if (endUtc > startUtc) intervals.push({ startUtc, endUtc });
    startUtc = Math.max(startUtc, shiftBreak.endUtc ?? shiftEndUtc);
  }
  if (shiftEndUtc > startUtc) intervals.push({ startUtc, endUtc: shiftEndUtc });
  return intervals;
}

export function getWorkedMs(shift: Shift, now: number): number {
  return sumOverlapMs(getWorkIntervals(shift, now), getShiftInterval(shift, now));
}

export function getBreakMs(shift: Shift, now: number): number {
  return getShiftInterval(shift, now).endUtc - shift.startUtc - getWorkedMs(shift, now);
}

export function findOpenBreak(shift: Shift): Break | undefined {
  return shift.breaks.find(({ endUtc }) => endUtc === null);
}
