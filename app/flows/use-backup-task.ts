import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../hooks/runtime-context';
import { useProgressTask, type ProgressTask } from '../../hooks/use-progress-task';
import { useToast } from '../../hooks/use-toast';
import { shareBackup } from '../../lib/actions/backup';

export function useBackupTask(): ProgressTask<void> {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showToast = useToast();
  return useProgressTask((onProgress) =>
    shareBackup(runtime, onProgress).catch(() =>
      showToast({ tone: 'error', text: t('exporting.failed') }),
    ),
  );
}
