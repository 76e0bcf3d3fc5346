import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../hooks/runtime-context';
import { useOverlay } from '../../hooks/use-overlay';
import { useToast } from '../../hooks/use-toast';
import {
  archiveJob,
  countShiftsToDelete,
  deleteJob,
  saveJob,
  unarchiveJob,
} from '../../lib/actions/jobs';
import type { Job, JobDetails } from '../../lib/domain/job';
import { getPaySnapshot, hasCurrentPayTerms } from '../../lib/domain/shift';
import { RepriceSheet } from '../sheets/RepriceSheet';
import { useActionRunner } from './use-action-runner';
import { useAlertPermissionRequest } from './use-alert-permission-request';
import { useConfirm } from './use-confirm';
import { useStopFlow } from './use-stop-flow';

/** Each function resolves to true if its change was made, so that the editor can close. */
export interface JobActions {
  save(original: Job | undefined, details: JobDetails): Promise<boolean>;
  archive(job: Job): Promise<boolean>;
  unarchive(job: Job): Promise<boolean>;
  remove(job: Job): Promise<boolean>;
}

function hasLimit(job: JobDetails | undefined): boolean {
  return Boolean(job?.limitDailyMin ?? job?.limitWeeklyMin ?? job?.limitMonthlyMin);
}

export function useJobActions(): JobActions {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const runAction = useActionRunner();
  const confirm = useConfirm();
  const showOverlay = useOverlay();
  const showToast = useToast();
  const requestAlertPermission = useAlertPermissionRequest();
  const { runWithStop } = useStopFlow();

  function reportIfDone(isDone: boolean, text: string): boolean {
    if (isDone) showToast({ tone: 'success', text });
    return isDone;
  }

  function offerReprice(job: Job): void {
    const openSheet = (): void =>
      void showOverlay((resolve) => <RepriceSheet job={job} onClose={resolve} />);
    showToast({
      tone: 'success',
      text: t('job.termsChangedToast'),
      action: { label: t('pay.reprice.action'), onPress: openSheet },
    });
  }

  async function save(original: Job | undefined, details: JobDetails): Promise<boolean> {
    const result = await runAction(saveJob, { jobId: original?.id ?? null, details });
    if (!result.ok) return false;
    if (original && !hasCurrentPayTerms(getPaySnapshot(original), result.value))
      offerReprice(result.value);
    else runtime.services.system.playHaptic('success');
    if (hasLimit(details) && !hasLimit(original)) void requestAlertPermission();
    return true;
  }

  async function stopAndArchive(job: Job, shiftId: string): Promise<boolean> {
    const isConfirmed = await confirm({
      title: t('job.archiveRunningTitle', { job: job.name }),
      body: t('job.archiveRunningBody'),
      confirmLabel: t('job.archiveRunningConfirm'),
    });
    return (
      isConfirmed &&
      (await runWithStop((scope, stop) => archiveJob(scope, { jobId: job.id, stop }), {
        shiftId,
      })) !== null
    );
  }

  async function archive(job: Job): Promise<boolean> {
    const result = await runAction(archiveJob, { jobId: job.id }, ['shiftActive']);
    const isDone =
      result.ok ||
      (result.error.code === 'shiftActive' && (await stopAndArchive(job, result.error.shift.id)));
    return reportIfDone(isDone, t('job.archivedToast', { job: job.name }));
  }

  async function unarchive(job: Job): Promise<boolean> {
    return reportIfDone(
      (await runAction(unarchiveJob, job.id)).ok,
      t('job.unarchivedToast', { job: job.name }),
    );
  }

  async function remove(job: Job): Promise<boolean> {
    const shiftCount = await runAction(countShiftsToDelete, job.id);
    if (!shiftCount.ok) return false;
    const isConfirmed = await confirm({
      title: t('job.deleteTitle', { job: job.name }),
      body: t('job.deleteBody', { count: shiftCount.value }),
      confirmLabel: t('job.deleteConfirm'),
      isDestructive: true,
    });
    return reportIfDone(
      isConfirmed && (await runAction(deleteJob, job.id)).ok,
      t('job.deletedToast', { job: job.name }),
    );
  }

  return { save, archive, unarchive, remove };
}
