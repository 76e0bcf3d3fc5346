import { updateJob } from '../db/jobs';
import { deleteShiftRows, replaceShifts } from '../db/shifts';
import type { Job } from '../domain/job';
import type { Shift } from '../domain/shift';
import { Refusal, type ActionScope } from './action';

export interface UndoToken {
  /** The revision that the undoable action committed. */
  revision: number;
  /** The shift as it was before that action. */
  shift: Shift;
  /** Present after a job switch: the shift that it started, and that job as it was before. */
  started?: { shiftId: string; job: Job };
}

/** Restores the exact prior rows. Refuses if any action has been committed since. */
export async function undoAction({ orm, settings }: ActionScope, token: UndoToken): Promise<void> {
  if (settings.revision !== token.revision + 1) throw new Refusal({ code: 'undoExpired' });
  if (token.started) {
    const { shiftId, job } = token.started;
    await deleteShiftRows(orm, [shiftId]);
    await updateJob(orm, job.id, { lastUsedAt: job.lastUsedAt });
  }
  await replaceShifts(orm, [token.shift]);
}
