import { listJobs } from '../db/jobs';
import { findActiveShift, listCompletedShifts } from '../db/shifts';
import type { Job } from '../domain/job';
import { getShiftInterval, type Shift } from '../domain/shift';
import type { ShiftProblem } from '../domain/shift-validation';
import { Refusal, type ActionScope } from './action';

export async function requireJob({ orm }: ActionScope, jobId: string): Promise<Job> {
  const job = (await listJobs(orm)).find(({ id }) => id === jobId);
  if (!job) throw new Refusal({ code: 'jobNotFound' });
  return job;
}

/** Refuses if `shiftId` is no longer the active shift, so a stale button changes nothing. */
export async function requireActiveShift({ orm }: ActionScope, shiftId: string): Promise<Shift> {
  const shift = await findActiveShift(orm);
  if (shift?.id !== shiftId) throw new Refusal({ code: 'shiftChanged' });
  return shift;
}

export function requireNoProblems(problems: ShiftProblem[]): void {
  if (problems.length > 0) throw new Refusal({ code: 'invalidShift', problems });
}

/** Shifts of one job may touch but not overlap. */
export async function requireNoOverlap({ orm, now }: ActionScope, shift: Shift): Promise<void> {
  const interval = getShiftInterval(shift, now);
  const otherShifts = await listCompletedShifts(orm, interval, [shift.jobId]);
  const activeShift = await findActiveShift(orm);
  if (activeShift?.jobId === shift.jobId && activeShift.startUtc < interval.endUtc) {
    otherShifts.push(activeShift);
  }
  const overlappingShift = otherShifts.find(({ id }) => id !== shift.id);
  if (overlappingShift) throw new Refusal({ code: 'overlap', shift: overlappingShift });
}
