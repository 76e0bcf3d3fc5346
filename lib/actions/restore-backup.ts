import { findMissingRecords } from '../backup/merge-backup';
import type { Backup } from '../backup/schema';
import { deleteAllJobRows, insertJobs, listJobs } from '../db/jobs';
import { updateSettings } from '../db/settings';
import { findActiveShift, findShift, insertShifts, listAllShifts } from '../db/shifts';
import { applyAutoBreak } from '../domain/auto-break';
import { mapBatches, type ProgressListener } from '../domain/batches';
import type { Shift } from '../domain/shift';
import { completeShift, reopenShift } from '../domain/shift-transitions';
import { validateShift } from '../domain/shift-validation';
import { Refusal, type ActionScope } from './action';
import { requireNoOverlap, requireNoProblems } from './guards';
import type { QueryScope } from './queries';

export interface RestorePreview {
  deviceJobCount: number;
  deviceShiftCount: number;
  missingShiftCount: number;
  conflictCount: number;
}

export interface RestoreRequest {
  backup: Backup;
  /** Keeps the device's shifts that the backup lacks. */
  shouldKeepMissing: boolean;
  /** Required if the backup holds an active shift. */
  openShiftEndUtc?: number;
  onProgress?: ProgressListener;
}

export async function loadRestorePreview(
  { orm }: QueryScope,
  backup: Backup,
): Promise<RestorePreview> {
  const device = { jobs: await listJobs(orm), shifts: await listAllShifts(orm) };
  const { shifts, conflictCount } = findMissingRecords(backup, device);
  return {
    deviceJobCount: device.jobs.length,
    deviceShiftCount: device.shifts.length,
    missingShiftCount: shifts.length,
    conflictCount,
  };
}

/**
 * Returns the shift that was active in the backup. If the device has since completed it, its later
 * breaks are included and its end is proposed.
 */
export async function findOpenShift(
  { orm }: QueryScope,
  backup: Backup,
): Promise<{ shift: Shift; proposedEndUtc?: number } | null> {
  const shift = backup.shifts.find(({ endUtc }) => endUtc === null);
  if (!shift) return null;
  const deviceCopy = await findShift(orm, shift.id);
  if (!deviceCopy?.endUtc) return { shift };
  return {
    shift: { ...reopenShift(deviceCopy), jobId: shift.jobId },
    proposedEndUtc: deviceCopy.endUtc,
  };
}

async function completeOpenShift(
  scope: ActionScope,
  { backup, openShiftEndUtc }: RestoreRequest,
): Promise<Shift | null> {
  const shift = (await findOpenShift(scope, backup))?.shift;
  if (!shift) return null;
  if (openShiftEndUtc === undefined)
    throw new Error('openShiftEndUtc is required, because backup has an active shift.');
  const completed = completeShift(shift, openShiftEndUtc, shift.timeZoneSnapshot);
  requireNoProblems(validateShift(completed));
  return applyAutoBreak(completed, scope.createId);
}

/** Replaces all jobs, shifts and preferences. Works in read-only mode, and keeps the licence. */
export async function restoreBackup(scope: ActionScope, request: RestoreRequest): Promise<void> {
  const { orm, settings } = scope;
  const { backup, shouldKeepMissing, onProgress } = request;
  const activeShift = await findActiveShift(orm);
  if (activeShift)
    throw new Refusal({ code: 'shiftActive', shift: activeShift, jobId: activeShift.jobId });

  const openShift = await completeOpenShift(scope, request);
  const kept = shouldKeepMissing
    ? findMissingRecords(backup, { jobs: await listJobs(orm), shifts: await listAllShifts(orm) })
    : { jobs: [], shifts: [] };
  const shifts = [...backup.shifts.filter(({ endUtc }) => endUtc !== null), ...kept.shifts];

  await deleteAllJobRows(orm);
  await insertJobs(orm, [...backup.jobs, ...kept.jobs]);
  await mapBatches(shifts, (batch) => insertShifts(orm, batch), onProgress);
  if (openShift) {
    await requireNoOverlap(scope, openShift);
    await insertShifts(orm, [openShift]);
  }
  const lastBackupAt = Math.max(settings.lastBackupAt ?? 0, backup.createdAt);
  await updateSettings(orm, { ...backup.preferences, lastBackupAt });
}
