import { listJobs } from '../db/jobs';
import { findActiveShift, listCompletedShifts, replaceShifts } from '../db/shifts';
import { applyAutoBreak } from '../domain/auto-break';
import type { LocalDay } from '../domain/calendar';
import { buildDaySegments, sumSegments } from '../domain/day-segments';
import { getJobById } from '../domain/job';
import { addToTotals, type Money } from '../domain/money';
import { getPaySnapshot, hasCurrentPayTerms, type Shift } from '../domain/shift';
import { getRangeInterval } from '../domain/time-zone';
import { requireWriteAccess, type ActionScope } from './action';
import { addOvertimeContext, ALL_DAYS, type QueryScope } from './queries';

export interface RepriceRequest {
  jobId: string;
  /** Shifts that start on or after this day take the job's current rate and rules. */
  startDay: LocalDay;
}

export interface RepricePlan {
  changedShifts: Shift[];
  /** New pay minus old pay of the completed shifts, per currency. */
  differences: Money[];
}

export async function planReprice(
  scope: QueryScope,
  { jobId, startDay }: RepriceRequest,
): Promise<RepricePlan> {
  const { orm, timeZone } = scope;
  const job = getJobById(await listJobs(orm), jobId);
  const range = { startDay, endDay: ALL_DAYS.endDay };
  const interval = getRangeInterval(range, timeZone);
  const oldShifts = await listCompletedShifts(orm, interval, [jobId]);
  const activeShift = await findActiveShift(orm);
  if (activeShift?.jobId === jobId) oldShifts.push(activeShift);

  const newShifts = oldShifts.map((shift) =>
    shift.startUtc < interval.startUtc || hasCurrentPayTerms(shift, job)
      ? shift
      : applyAutoBreak({ ...shift, ...getPaySnapshot(job) }, scope.createId),
  );

  async function sumEarnings(shifts: Shift[]): Promise<Money[]> {
    const shiftsWithContext = await addOvertimeContext(orm, shifts, interval.startUtc);
    return sumSegments(buildDaySegments(shiftsWithContext, range, scope)).earnings;
  }
  const differences = await sumEarnings(newShifts);
  for (const { currency, amountMinor } of await sumEarnings(oldShifts)) {
    addToTotals(differences, currency, -amountMinor);
  }
  return {
    changedShifts: newShifts.filter((shift, index) => shift !== oldShifts[index]),
    differences,
  };
}

/** Returns the number of shifts changed. */
export async function repriceShifts(scope: ActionScope, request: RepriceRequest): Promise<number> {
  requireWriteAccess(scope);
  const { changedShifts } = await planReprice(scope, request);
  await replaceShifts(scope.orm, changedShifts);
  return changedShifts.length;
}
