import { dequal } from 'dequal';
import { findShift, listCompletedShifts, listShiftsWithActive, replaceShifts } from '../db/shifts';
import { applyAutoBreak } from '../domain/auto-break';
import type { Job } from '../domain/job';
import { findTightestLimit, getLimitStatus, listLimits, type LimitStatus } from '../domain/limits';
import { getShiftInterval, type Shift } from '../domain/shift';
import { completeShift } from '../domain/shift-transitions';
import { validateEditedShift } from '../domain/shift-validation';
import { DAY_MS } from '../domain/time';
import { Refusal, requireWriteAccess, type ActionScope } from './action';
import { requireJob, requireNoOverlap, requireNoProblems } from './guards';

/** No limit period is longer than this. */
const MAX_PERIOD_MS = 32 * DAY_MS;

export interface SaveShiftRequest {
  shift: Shift;
  /** The stored shift that the edit began from, or null for a manual shift. */
  original: Shift | null;
  /** The user's answer after a "reachesPreviousShift" refusal. */
  previousShift?: 'shorten' | 'keep';
}

export interface SaveShiftOutcome {
  shift: Shift;
  exceededLimit: LimitStatus | undefined;
}

/** Handles an active shift whose start has been moved into the shift before it. */
async function resolvePreviousShift(
  scope: ActionScope,
  { shift, previousShift: choice }: SaveShiftRequest,
): Promise<void> {
  const instant = { startUtc: shift.startUtc, endUtc: shift.startUtc };
  const previousShift = (await listCompletedShifts(scope.orm, instant)).at(-1);
  if (!previousShift || choice === 'keep') return;
  if (!choice) throw new Refusal({ code: 'reachesPreviousShift', shift: previousShift });

  const shortened = completeShift(previousShift, shift.startUtc, previousShift.timeZoneSnapshot);
  await replaceShifts(scope.orm, [applyAutoBreak(shortened, scope.createId)]);
}

async function findExceededLimit(
  scope: ActionScope,
  shift: Shift,
  job: Job,
): Promise<LimitStatus | undefined> {
  const limits = listLimits([job], scope.settings);
  if (limits.length === 0) return undefined;

  const { startUtc, endUtc } = getShiftInterval(shift, scope.now);
  const interval = { startUtc: startUtc - MAX_PERIOD_MS, endUtc: endUtc + MAX_PERIOD_MS };
  const shifts = await listShiftsWithActive(scope.orm, interval);
  const context = { ...scope, weekStart: scope.settings.weekStart };
  const statuses = limits.flatMap((limit) =>
    [startUtc, endUtc - 1].map((atUtc) => getLimitStatus(limit, shifts, context, atUtc)),
  );
  return findTightestLimit(statuses.filter(({ remainingMs }) => remainingMs < 0));
}

/** Creates a manual shift, or updates an active or completed one. */
export async function saveShift(
  scope: ActionScope,
  request: SaveShiftRequest,
): Promise<SaveShiftOutcome> {
  requireWriteAccess(scope);
  const { original } = request;
  const stored = await findShift(scope.orm, request.shift.id);
  // A widget or voice command can change the shift while its editor is open.
  if (!dequal(stored, original)) {
    throw new Refusal({ code: 'shiftChanged' });
  }
  const job = await requireJob(scope, request.shift.jobId);
  requireNoProblems(validateEditedShift(request.shift, original, scope.now));

  const note = request.shift.note?.trim() || null;
  const shift = applyAutoBreak({ ...request.shift, note }, scope.createId);
  if (original?.endUtc === null && shift.startUtc < original.startUtc) {
    await resolvePreviousShift(scope, request);
  }
  await requireNoOverlap(scope, shift);
  await replaceShifts(scope.orm, [shift]);
  return { shift, exceededLimit: await findExceededLimit(scope, shift, job) };
}
