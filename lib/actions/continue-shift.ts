import { listJobs } from '../db/jobs';
import { findActiveShift, findLatestShift, replaceShifts } from '../db/shifts';
import { getJobById } from '../domain/job';
import { MAX_SHIFT_MS, type Shift } from '../domain/shift';
import { FORGOTTEN_SHIFT_MS, reopenShift } from '../domain/shift-transitions';
import { Refusal, requireWriteAccess, type ActionScope } from './action';
import type { QueryScope } from './queries';

/** Returns the latest shift if it ended recently enough to have been stopped by mistake. */
export async function findContinuableShift({ orm, now }: QueryScope): Promise<Shift | null> {
  const shift = await findLatestShift(orm);
  if (!shift?.endUtc || (await findActiveShift(orm))) return null;
  const isRecent = now >= shift.endUtc && now - shift.endUtc < FORGOTTEN_SHIFT_MS;
  const isArchived = getJobById(await listJobs(orm), shift.jobId).archived;
  return isRecent && now - shift.startUtc < MAX_SHIFT_MS && !isArchived ? shift : null;
}

/** Reverses a stop: the time since then counts as work. */
export async function continueShift(scope: ActionScope, shiftId: string): Promise<void> {
  requireWriteAccess(scope);
  const shift = await findContinuableShift(scope);
  if (shift?.id !== shiftId) throw new Refusal({ code: 'shiftChanged' });
  await replaceShifts(scope.orm, [reopenShift(shift)]);
}
