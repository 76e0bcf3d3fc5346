import { deleteShiftRows, replaceShifts } from '../db/shifts';
import { applyAutoBreak } from '../domain/auto-break';
import type { Pay } from '../domain/pay';
import type { Shift } from '../domain/shift';
import {
  completeShift,
  getEndTimeRequiredReason,
  getTransitionUtc,
} from '../domain/shift-transitions';
import { validateEndTime } from '../domain/shift-validation';
import { Refusal, type ActionScope } from './action';
import { requireActiveShift, requireNoOverlap, requireNoProblems } from './guards';
import { loadShiftPay } from './queries';
import type { UndoToken } from './undo';

export interface StopRequest {
  shiftId: string;
  /** The answer to "When did you finish?". Without it the shift ends now. */
  endUtc?: number;
}

export interface StopOutcome {
  shift: Shift;
  /** True if the shift had no length and was not kept. */
  isDiscarded: boolean;
  pay: Pay;
  undo: UndoToken;
}

function completeNow({ now, timeZone, isInteractive }: ActionScope, shift: Shift): Shift {
  const reason = getEndTimeRequiredReason(shift, now);
  if (reason !== null && (isInteractive || reason !== 'possiblyForgotten')) {
    throw new Refusal({ code: 'endTimeRequired', shift, reason });
  }
  return completeShift(shift, getTransitionUtc(shift, now), timeZone);
}

function completeAt({ now, timeZone }: ActionScope, shift: Shift, endUtc: number): Shift {
  const completed = completeShift(shift, endUtc, timeZone);
  requireNoProblems(validateEndTime(completed, shift, now));
  return completed;
}

/** Works in read-only mode, so that an active shift is never trapped. */
export async function stopShift(
  scope: ActionScope,
  { shiftId, endUtc }: StopRequest,
): Promise<StopOutcome> {
  const activeShift = await requireActiveShift(scope, shiftId);
  const completed =
    endUtc === undefined ? completeNow(scope, activeShift) : completeAt(scope, activeShift, endUtc);
  const shift = applyAutoBreak(completed, scope.createId);
  const isDiscarded = shift.endUtc === shift.startUtc;
  if (isDiscarded) {
    await deleteShiftRows(scope.orm, [shift.id]);
  } else {
    await requireNoOverlap(scope, shift);
    await replaceShifts(scope.orm, [shift]);
  }
  const undo = { revision: scope.settings.revision, shift: activeShift };
  return { shift, isDiscarded, pay: await loadShiftPay(scope, shift), undo };
}
