import { deleteShiftRows, findShift } from '../db/shifts';
import { Refusal, requireWriteAccess, type ActionScope } from './action';
import type { UndoToken } from './undo';

export async function deleteShift(scope: ActionScope, shiftId: string): Promise<UndoToken> {
  requireWriteAccess(scope);
  const shift = await findShift(scope.orm, shiftId);
  if (!shift) throw new Refusal({ code: 'shiftChanged' });
  await deleteShiftRows(scope.orm, [shiftId]);
  return { revision: scope.settings.revision, shift };
}
