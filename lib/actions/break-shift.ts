import { replaceShifts } from '../db/shifts';
import { MAX_BREAK_COUNT, type Shift } from '../domain/shift';
import { closeBreak, openBreak } from '../domain/shift-transitions';
import { Refusal, requireWriteAccess, type ActionScope } from './action';
import { requireActiveShift } from './guards';

export interface BreakOutcome {
  shift: Shift;
  /** True if the shift was already in the requested state. */
  isUnchanged: boolean;
}

export async function startBreak(scope: ActionScope, shiftId: string): Promise<BreakOutcome> {
  requireWriteAccess(scope);
  const activeShift = await requireActiveShift(scope, shiftId);
  if (activeShift.state === 'onBreak') return { shift: activeShift, isUnchanged: true };
  if (activeShift.breaks.length >= MAX_BREAK_COUNT) throw new Refusal({ code: 'tooManyBreaks' });

  const shift = openBreak(activeShift, scope.createId(), scope.now);
  await replaceShifts(scope.orm, [shift]);
  return { shift, isUnchanged: false };
}

/** Works in read-only mode, so that work after a break is still counted. */
export async function resumeShift(scope: ActionScope, shiftId: string): Promise<BreakOutcome> {
  const activeShift = await requireActiveShift(scope, shiftId);
  if (activeShift.state === 'running') return { shift: activeShift, isUnchanged: true };

  const shift = closeBreak(activeShift, scope.now);
  await replaceShifts(scope.orm, [shift]);
  return { shift, isUnchanged: false };
}
