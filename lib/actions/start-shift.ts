import { updateJob } from '../db/jobs';
import { findActiveShift, insertShifts, listCompletedShifts } from '../db/shifts';
import type { Shift } from '../domain/shift';
import { createRunningShift } from '../domain/shift-transitions';
import { DAY_MS } from '../domain/time';
import { Refusal, requireWriteAccess, type ActionScope } from './action';
import { requireJob } from './guards';
import { stopShift, type StopOutcome, type StopRequest } from './stop-shift';

export interface StartRequest {
  jobId: string;
  /** Confirms that the active shift of another job ends first. */
  stop?: StopRequest;
}

export interface StartOutcome {
  shift: Shift;
  /** True if the job's shift was already active, as on a double tap. */
  isUnchanged: boolean;
  stopped: StopOutcome | null;
}

/**
 * Returns `now`, or the previous shift's end if the clock has moved back past it. Shifts more than
 * a day ahead were recorded with a wrong date, and must not delay every later start.
 */
async function getStartUtc({ orm, now }: ActionScope): Promise<number> {
  const laterShifts = await listCompletedShifts(orm, { startUtc: now, endUtc: now + DAY_MS });
  return Math.max(now, ...laterShifts.map(({ endUtc }) => endUtc ?? now));
}

export async function startShift(
  scope: ActionScope,
  { jobId, stop }: StartRequest,
): Promise<StartOutcome> {
  requireWriteAccess(scope);
  const { orm } = scope;
  const job = await requireJob(scope, jobId);
  if (job.archived) throw new Refusal({ code: 'jobNotFound' });

  const activeShift = await findActiveShift(orm);
  if (activeShift?.jobId === jobId) return { shift: activeShift, isUnchanged: true, stopped: null };
  if (activeShift && activeShift.id !== stop?.shiftId) {
    throw new Refusal({ code: 'shiftActive', shift: activeShift, jobId });
  }
  const stopped = activeShift && stop ? await stopShift(scope, stop) : null;

  const shift = createRunningShift(scope.createId(), job, await getStartUtc(scope), scope.timeZone);
  await insertShifts(orm, [shift]);
  await updateJob(orm, jobId, { lastUsedAt: shift.startUtc });

  const started = { shiftId: shift.id, job };
  return {
    shift,
    isUnchanged: false,
    stopped: stopped && { ...stopped, undo: { ...stopped.undo, started } },
  };
}
