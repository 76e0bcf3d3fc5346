import { deleteJobRow, insertJobs, listJobs, updateJob } from '../db/jobs';
import { countShifts, findActiveShift } from '../db/shifts';
import { validateJob, type Job, type JobDetails } from '../domain/job';
import { Refusal, requireWriteAccess, type ActionScope } from './action';
import { requireJob } from './guards';
import { stopShift, type StopOutcome, type StopRequest } from './stop-shift';

async function requireValidJob({ orm }: ActionScope, job: Job): Promise<void> {
  const otherJobs = job.archived ? [] : (await listJobs(orm)).filter(({ id }) => id !== job.id);
  const problem = validateJob(job, otherJobs);
  if (problem) throw new Refusal({ code: 'invalidJob', problem });
}

/** Creates a job if `jobId` is null. Past shifts keep their rate and rules. */
export async function saveJob(
  scope: ActionScope,
  { jobId, details }: { jobId: string | null; details: JobDetails },
): Promise<Job> {
  requireWriteAccess(scope);
  const base =
    jobId === null
      ? { id: scope.createId(), archived: false, createdAt: scope.now, lastUsedAt: null }
      : await requireJob(scope, jobId);
  const job: Job = { ...base, ...details, name: details.name.trim() };
  await requireValidJob(scope, job);
  await (jobId === null ? insertJobs(scope.orm, [job]) : updateJob(scope.orm, jobId, job));
  return job;
}

export async function archiveJob(
  scope: ActionScope,
  { jobId, stop }: { jobId: string; stop?: StopRequest },
): Promise<StopOutcome | null> {
  requireWriteAccess(scope);
  await requireJob(scope, jobId);
  const activeShift = await findActiveShift(scope.orm);
  await updateJob(scope.orm, jobId, { archived: true });
  if (activeShift?.jobId !== jobId) return null;
  if (!stop) throw new Refusal({ code: 'shiftActive', shift: activeShift, jobId });
  return stopShift(scope, stop);
}

export async function unarchiveJob(scope: ActionScope, jobId: string): Promise<void> {
  requireWriteAccess(scope);
  await requireValidJob(scope, { ...(await requireJob(scope, jobId)), archived: false });
  await updateJob(scope.orm, jobId, { archived: false });
}

/** The first step of a deletion. It is gated too, so that the user is not asked and then refused. */
export function countShiftsToDelete(scope: ActionScope, jobId: string): Promise<number> {
  requireWriteAccess(scope);
  return countShifts(scope.orm, [jobId]);
}

/** Also deletes the job's shifts. */
export async function deleteJob(scope: ActionScope, jobId: string): Promise<void> {
  requireWriteAccess(scope);
  await deleteJobRow(scope.orm, jobId);
}
