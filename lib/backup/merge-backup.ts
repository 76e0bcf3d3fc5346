import { findJobByName, type Job } from '../domain/job';
import { partitionByOverlap } from '../domain/overlaps';
import type { Shift } from '../domain/shift';
import type { Backup } from './schema';

export interface MissingRecords {
  /** The device's shifts that the backup lacks, assigned to the backup's jobs where those match. */
  shifts: Shift[];
  /** The device's jobs that those shifts need and the backup lacks. */
  jobs: Job[];
  /** Shifts that the backup lacks but that overlap one of its shifts, so they cannot be kept. */
  conflictCount: number;
}

export function findMissingRecords(
  backup: Backup,
  device: { jobs: readonly Job[]; shifts: readonly Shift[] },
): MissingRecords {
  // A job that was created again on a new phone has another id and the same name.
  const matchedJobIds = new Map<string, string>();
  for (const job of device.jobs) {
    const match =
      backup.jobs.find(({ id }) => id === job.id) ?? findJobByName(backup.jobs, job.name);
    if (match) matchedJobIds.set(job.id, match.id);
  }

  const backupShiftIds = new Set(backup.shifts.map(({ id }) => id));
  const candidates = device.shifts
    .filter(({ id }) => !backupShiftIds.has(id))
    .map((shift) => ({
      shift: { ...shift, jobId: matchedJobIds.get(shift.jobId) ?? shift.jobId },
    }));
  const { accepted, overlaps } = partitionByOverlap(
    candidates,
    backup.shifts.filter(({ endUtc }) => endUtc !== null),
  );

  const shifts = accepted.map(({ shift }) => shift);
  const neededJobIds = new Set(shifts.map(({ jobId }) => jobId));
  const jobs = device.jobs.filter(({ id }) => neededJobIds.has(id) && !matchedJobIds.has(id));
  return { shifts, jobs, conflictCount: overlaps.length };
}
