import { MAX_SHIFT_MS, type Shift } from '../domain/shift';
import { completeShift } from '../domain/shift-transitions';
import { validateEndTime, type ShiftProblem } from '../domain/shift-validation';
import { floorToMinute, HOUR_MS } from '../domain/time';
import type { TimeContext } from '../domain/time-zone';
import { findNextOccurrence, resolvePickedTime, type PickedTime } from './shift-draft';

const TYPICAL_SHIFT_MS = 8 * HOUR_MS;

/** The state of the "When did you finish?" sheet. */
export interface EndTimeDraft {
  endUtc: number;
  /** Until a date is picked, a time means its first occurrence after the start. */
  isDatePicked: boolean;
}

/** Proposes the start of an open break, or else a typical shift's end. The user confirms it. */
export function proposeEndUtc(shift: Shift, now: number): number {
  const lastBreak = shift.breaks.at(-1);
  const typicalEndUtc = floorToMinute(shift.startUtc + TYPICAL_SHIFT_MS);
  const proposedUtc =
    lastBreak?.endUtc === null
      ? lastBreak.startUtc
      : Math.max(typicalEndUtc, lastBreak?.endUtc ?? 0);
  const latestUtc = now < shift.startUtc ? Infinity : now;
  return Math.min(proposedUtc, latestUtc, shift.startUtc + MAX_SHIFT_MS);
}

export function pickEndTime(
  draft: EndTimeDraft,
  picked: PickedTime,
  shift: Shift,
  timeZone: string,
): EndTimeDraft {
  const isDatePicked = draft.isDatePicked || picked.day !== undefined;
  const endUtc =
    !isDatePicked && picked.minuteOfDay !== undefined
      ? findNextOccurrence(picked.minuteOfDay, shift.startUtc, timeZone)
      : resolvePickedTime(draft.endUtc, picked, timeZone, shift.startUtc);
  return { endUtc, isDatePicked };
}

export function previewEndTime(
  shift: Shift,
  endUtc: number,
  { now, timeZone }: TimeContext,
): { completed: Shift; problem: ShiftProblem | undefined } {
  const completed = completeShift(shift, endUtc, timeZone);
  return { completed, problem: validateEndTime(completed, shift, now)[0] };
}
