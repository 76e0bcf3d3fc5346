import { useTranslation } from 'react-i18next';
import { useFormatter, useGetOverview, useServices } from '../../hooks/runtime-context';
import { useToast } from '../../hooks/use-toast';
import { resumeShift } from '../../lib/actions/break-shift';
import { startShift, type StartOutcome } from '../../lib/actions/start-shift';
import type { StopOutcome } from '../../lib/actions/stop-shift';
import { findActiveJob, getJobById, listRecentJobs, type Job } from '../../lib/domain/job';
import { findReachedLimit } from '../../lib/domain/overview';
import type { Shift } from '../../lib/domain/shift';
import { describeLimitExceeded } from '../../lib/format/limit-text';
import { describeStop, joinSentences } from '../../lib/format/stop-text';
import { useActionRunner } from './use-action-runner';
import { toJobOptions, useChooseOption } from './use-choose-option';
import { useConfirm } from './use-confirm';
import { useEditors } from './use-editors';
import { useStopFlow } from './use-stop-flow';
import { useUndoButton } from './use-undo-button';

export interface StartFlow {
  start(job: Job): Promise<void>;
  resume(shiftId: string): Promise<void>;
  /** Starts only after the user confirms or chooses a job. `reference` is a job's id or name. */
  askToStart(reference: string | null): Promise<void>;
}

export function useStartFlow(): StartFlow {
  const { t } = useTranslation();
  const { system } = useServices();
  const formatter = useFormatter();
  const getOverview = useGetOverview();
  const runAction = useActionRunner();
  const confirm = useConfirm();
  const chooseOption = useChooseOption();
  const showToast = useToast();
  const createUndoButton = useUndoButton();
  const { runWithStop } = useStopFlow();
  const { openNewJob } = useEditors();

  /** The running card shows that work began, so a toast is needed only for a stop or a limit. */
  function announceWorkStarted(stopped: StopOutcome | null): void {
    const overview = getOverview();
    const reachedLimit = findReachedLimit(overview);
    if (!stopped && !reachedLimit) return system.playHaptic('impact');
    showToast({
      tone: reachedLimit ? 'warning' : 'success',
      text: joinSentences(
        stopped && describeStop(stopped, { ...overview, formatter }),
        reachedLimit && describeLimitExceeded(reachedLimit, overview.jobs),
      ),
      action: stopped ? createUndoButton(stopped.undo) : undefined,
    });
  }

  async function switchJob(activeShift: Shift, job: Job): Promise<StartOutcome | undefined> {
    const activeJob = getJobById(getOverview().jobs, activeShift.jobId).name;
    const body = t('shift.switchBody', { activeJob, job: job.name });
    if (
      !(await confirm({
        title: t('shift.switchTitle'),
        body,
        confirmLabel: t('shift.switchConfirm'),
      }))
    )
      return undefined;
    const result = await runWithStop((scope, stop) => startShift(scope, { jobId: job.id, stop }), {
      shiftId: activeShift.id,
    });
    return result?.value;
  }

  async function start(job: Job): Promise<void> {
    const result = await runAction(startShift, { jobId: job.id }, ['shiftActive']);
    const activeShift =
      !result.ok && result.error.code === 'shiftActive' ? result.error.shift : null;
    const outcome = result.ok ? result.value : activeShift && (await switchJob(activeShift, job));
    if (outcome && !outcome.isUnchanged) announceWorkStarted(outcome.stopped);
  }

  async function resume(shiftId: string): Promise<void> {
    if ((await runAction(resumeShift, shiftId)).ok) announceWorkStarted(null);
  }

  async function askToStart(reference: string | null): Promise<void> {
    const { jobs, activeShift } = getOverview();
    const recentJobs = listRecentJobs(jobs);
    if (recentJobs.length === 0) return openNewJob();

    const namedJob = reference === null ? undefined : findActiveJob(jobs, reference);
    if (!namedJob) {
      const option = await chooseOption({
        title: t('errors.jobRequired'),
        options: toJobOptions(recentJobs),
      });
      return option ? start(getJobById(jobs, option.value)) : undefined;
    }
    if (activeShift?.jobId === namedJob.id) {
      return showToast({
        tone: 'success',
        text: t('commands.alreadyRunning', { job: namedJob.name }),
      });
    }
    const confirmation = {
      title: t('shift.startTitle', { job: namedJob.name }),
      confirmLabel: t('shift.startConfirm'),
    };
    if (!activeShift) return (await confirm(confirmation)) ? start(namedJob) : undefined;
    const outcome = await switchJob(activeShift, namedJob);
    if (outcome) announceWorkStarted(outcome.stopped);
  }

  return { start, resume, askToStart };
}
