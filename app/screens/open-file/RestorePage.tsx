import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EndTimeSheet } from '../../../components/shifts/EndTimeSheet';
import { BackupContents, RestoreEffects } from '../../../components/transfer/RestoreSummary';
import { Button } from '../../../components/ui/Button';
import { ErrorState } from '../../../components/ui/EmptyState';
import { ProgressStatus } from '../../../components/ui/ProgressStatus';
import { Page } from '../../../components/ui/Screen';
import { Footnote } from '../../../components/ui/Section';
import { Skeleton } from '../../../components/ui/Skeleton';
import { useOverview, useRuntime } from '../../../hooks/runtime-context';
import { useDatabaseQuery } from '../../../hooks/use-database-query';
import { useOverlay } from '../../../hooks/use-overlay';
import { useProgressTask } from '../../../hooks/use-progress-task';
import { useToast } from '../../../hooks/use-toast';
import {
  findOpenShift,
  loadRestorePreview,
  restoreBackup,
} from '../../../lib/actions/restore-backup';
import type { Backup } from '../../../lib/backup/schema';
import { getJobById } from '../../../lib/domain/job';
import { useActionRunner } from '../../flows/use-action-runner';
import { useConfirm } from '../../flows/use-confirm';
import { useStopFlow } from '../../flows/use-stop-flow';

interface RestorePageProps {
  name: string;
  backup: Backup;
  onExit(): void;
  onDone(): void;
}

export function RestorePage({ name, backup, onExit, onDone }: RestorePageProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { activeShift, jobs, timeZone } = useOverview();
  const runAction = useActionRunner();
  const confirm = useConfirm();
  const showOverlay = useOverlay();
  const showToast = useToast();
  const { stop } = useStopFlow();
  const [shouldKeepMissing, setShouldKeepMissing] = useState(true);
  const preview = useDatabaseQuery(['restore', name, backup.createdAt], (scope) =>
    loadRestorePreview(scope, backup),
  );

  /** Resolves to undefined if the backup has no active shift, and to null if the user cancels. */
  async function askForOpenShiftEnd(): Promise<number | null | undefined> {
    const openShift = await runtime.query((scope) => findOpenShift(scope, backup));
    if (!openShift) return undefined;
    const jobName = getJobById(backup.jobs, openShift.shift.jobId).name;
    const now = runtime.services.clock.getNow();
    return showOverlay((resolve) => (
      <EndTimeSheet
        {...openShift}
        jobName={jobName}
        now={now}
        timeZone={timeZone}
        onClose={resolve}
      />
    ));
  }

  const task = useProgressTask(async (onProgress) => {
    const confirmation = {
      title: t('backup.confirmTitle'),
      body: t('backup.confirmBody'),
      confirmLabel: t('backup.confirm'),
      isDestructive: true,
    };
    if (jobs.length > 0 && !(await confirm(confirmation))) return;
    if (activeShift && !(await stop({ shiftId: activeShift.id }))) return;
    const openShiftEndUtc = await askForOpenShiftEnd();
    if (openShiftEndUtc === null) return;
    if (
      !(await runAction(restoreBackup, { backup, shouldKeepMissing, openShiftEndUtc, onProgress }))
        .ok
    )
      return;
    showToast({ tone: 'success', text: t('backup.restored') });
    onDone();
  });

  const footer =
    task.progress === null ? (
      <Button label={t('backup.restore')} isDisabled={!preview.isSuccess} onPress={task.start} />
    ) : (
      <ProgressStatus label={t('backup.restoring')} fraction={task.progress} />
    );
  return (
    <Page title={t('backup.restoreTitle')} exit="back" onExit={onExit} footer={footer}>
      <Footnote>{name}</Footnote>
      <BackupContents backup={backup} timeZone={timeZone} />
      {preview.isPending && <Skeleton rowCount={1} />}
      {(preview.isError || task.error) && (
        <ErrorState onRetry={preview.isError ? preview.refetch : task.start} />
      )}
      {preview.data && (
        <RestoreEffects
          preview={preview.data}
          hasActiveShift={activeShift !== null}
          shouldKeepMissing={shouldKeepMissing}
          onChangeKeepMissing={setShouldKeepMissing}
        />
      )}
    </Page>
  );
}
