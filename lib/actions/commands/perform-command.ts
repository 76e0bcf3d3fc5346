import { listJobs } from '../../db/jobs';
import { findActiveShift } from '../../db/shifts';
import type { Command } from '../../domain/command';

import { findActiveJob, getJobById, listRecentJobs, type Job } from '../../domain/job';
import { findReachedLimit, getTodayMin } from '../../domain/overview';
import type { Shift } from '../../domain/shift';
import { formatDurationInWords } from '../../format/duration';
import { describeLimitExceeded } from '../../format/limit-text';
import { describeAutoBreakAdded, joinSentences } from '../../format/stop-text';
import { t } from '../../i18n';
import { Refusal, requireWriteAccess, type ActionScope } from '../action';
import { resumeShift, startBreak } from '../break-shift';
import { loadOverview } from '../queries';
import { startShift } from '../start-shift';
import { stopShift } from '../stop-shift';

export interface CommandOutcome {
  text: string;
  /** The shift that the command changed, if any. */
  changedShift?: Shift;
  /** Present if work began while a limit was already reached. */
  limitWarning?: string;
}

function resolveJob(jobs: readonly Job[], { job: reference, source }: Command): Job {
  const [lastUsedJob, otherJob] = listRecentJobs(jobs);
  if (!lastUsedJob) throw new Refusal({ code: 'noJobs' });
  const isDefaultKnown = lastUsedJob.lastUsedAt !== null || !otherJob;
  const job = reference === null ? isDefaultKnown && lastUsedJob : findActiveJob(jobs, reference);
  if (!job) throw new Refusal({ code: source === 'widget' ? 'jobNotFound' : 'jobRequired' });
  return job;
}

async function resolveShiftId({ orm }: ActionScope, command: Command): Promise<string> {
  const shiftId = command.shiftId ?? (await findActiveShift(orm))?.id;
  if (!shiftId) throw new Refusal({ code: 'noActiveShift' });
  return shiftId;
}

async function getLimitWarning(scope: ActionScope): Promise<string | undefined> {
  const overview = await loadOverview(scope);
  const status = findReachedLimit(overview);
  return status && describeLimitExceeded(status, overview.jobs);
}

async function performStart(scope: ActionScope, command: Command): Promise<CommandOutcome> {
  // Checked first, so that the user is not asked "Which job?" and then refused.
  requireWriteAccess(scope);
  const jobs = await listJobs(scope.orm);
  const job = resolveJob(jobs, command);
  const stop = command.shiftId === null ? undefined : { shiftId: command.shiftId };
  const { shift, isUnchanged, stopped } = await startShift(scope, { jobId: job.id, stop });
  if (isUnchanged) {
    const key = shift.state === 'onBreak' ? 'commands.alreadyOnBreak' : 'commands.alreadyRunning';
    return { text: t(key, { job: job.name }) };
  }
  const text = stopped
    ? t('commands.switched', {
        job: job.name,
        previousJob: getJobById(jobs, stopped.shift.jobId).name,
      })
    : t('commands.started', { job: job.name });
  return { text, changedShift: shift, limitWarning: await getLimitWarning(scope) };
}

async function getJobName({ orm }: ActionScope, shift: Shift): Promise<string> {
  return getJobById(await listJobs(orm), shift.jobId).name;
}

async function performBreak(scope: ActionScope, command: Command): Promise<CommandOutcome> {
  const { shift, isUnchanged } = await startBreak(scope, await resolveShiftId(scope, command));
  const job = await getJobName(scope, shift);
  if (isUnchanged) return { text: t('commands.alreadyOnBreak', { job }) };
  return { text: t('commands.breakStarted', { job }), changedShift: shift };
}

async function performResume(scope: ActionScope, command: Command): Promise<CommandOutcome> {
  const { shift, isUnchanged } = await resumeShift(scope, await resolveShiftId(scope, command));
  const job = await getJobName(scope, shift);
  if (isUnchanged) return { text: t('commands.alreadyRunning', { job }) };
  const limitWarning = await getLimitWarning(scope);
  return { text: t('commands.resumed', { job }), changedShift: shift, limitWarning };
}

async function performStop(scope: ActionScope, command: Command): Promise<CommandOutcome> {
  const shiftId = await resolveShiftId(scope, command);
  const { shift, pay, isDiscarded } = await stopShift(scope, { shiftId });
  const job = await getJobName(scope, shift);
  const summary = t('commands.stopped', { job, duration: formatDurationInWords(pay.workedMin) });
  return {
    text: joinSentences(summary, describeAutoBreakAdded(shift)),
    changedShift: isDiscarded ? undefined : shift,
  };
}

async function performReport(scope: ActionScope): Promise<CommandOutcome> {
  const overview = await loadOverview(scope);
  const { activeShift, jobs } = overview;
  const workedMin = getTodayMin(overview);
  const duration = formatDurationInWords(workedMin);
  if (!activeShift) {
    return {
      text: workedMin === 0 ? t('commands.reportEmpty') : t('commands.report', { duration }),
    };
  }
  const key = activeShift.state === 'onBreak' ? 'commands.reportOnBreak' : 'commands.reportRunning';
  return { text: t(key, { duration, job: getJobById(jobs, activeShift.jobId).name }) };
}

/** Runs the same action as the corresponding button in the app. */
export function performCommand(scope: ActionScope, command: Command): Promise<CommandOutcome> {
  const performers = {
    start: performStart,
    break: performBreak,
    resume: performResume,
    stop: performStop,
    report: performReport,
  };
  return performers[command.verb](scope, command);
}
