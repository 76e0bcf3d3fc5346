import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteAllSheet } from '../../../components/settings/DeleteAllSheet';
import { RowGroup } from '../../../components/ui/Card';
import { DownloadIcon, TrashIcon, UploadIcon } from '../../../components/ui/icons';
import { ListRow } from '../../../components/ui/ListRow';
import { ProgressStatus } from '../../../components/ui/ProgressStatus';
import { Section } from '../../../components/ui/Section';
import { useOverview, useRuntime } from '../../../hooks/runtime-context';
import { useOverlay } from '../../../hooks/use-overlay';
import { useToast } from '../../../hooks/use-toast';
import { deleteAllData } from '../../../lib/actions/delete-all-data';
import { getLocalDay } from '../../../lib/domain/time-zone';
import { useBackupTask } from '../../flows/use-backup-task';

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const { settings, today, timeZone } = useOverview();
  const showOverlay = useOverlay();
  const showToast = useToast();
  const backupTask = useBackupTask();

  function describeLastBackup(): string {
    if (settings.lastBackupAt === null) return t('backup.never');
    const count = today - getLocalDay(settings.lastBackupAt, timeZone);
    return count > 0 ? t('backup.last', { count }) : t('backup.lastToday');
  }

  async function confirmDeleteAll(): Promise<void> {
    if (!(await showOverlay<true>((resolve) => <DeleteAllSheet onClose={resolve} />))) return;
    const { ok } = await deleteAllData(runtime);
    showToast(
      ok
        ? { tone: 'success', text: t('settings.deleteAllDone') }
        : { tone: 'error', text: t('errors.storage') },
    );
    if (ok) navigation.goBack();
  }

  return (
    <Section title={t('settings.data')}>
      <RowGroup>
        <ListRow
          icon={DownloadIcon}
          title={t('backup.backUp')}
          subtitle={describeLastBackup()}
          onPress={backupTask.start}
        />
        <ListRow
          icon={UploadIcon}
          title={t('importing.title')}
          onPress={() => navigation.navigate('OpenFile')}
        />
        <ListRow
          icon={TrashIcon}
          title={t('settings.deleteAll')}
          isDestructive
          onPress={confirmDeleteAll}
        />
      </RowGroup>
      {backupTask.progress !== null && (
        <ProgressStatus label={t('backup.preparing')} fraction={backupTask.progress} />
      )}
    </Section>
  );
}
