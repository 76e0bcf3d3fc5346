import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui/Banner';
import { BellIcon, ShieldCheckIcon } from '../../../components/ui/icons';
import { useOverview, useServices } from '../../../hooks/runtime-context';
import { useDatabaseQuery } from '../../../hooks/use-database-query';
import { usePermissions } from '../../../hooks/use-permissions';
import { isBackupDue } from '../../../lib/actions/backup';
import { saveSettings } from '../../../lib/actions/settings';
import { useActionRunner } from '../../flows/use-action-runner';
import { useAlertPermissionRequest } from '../../flows/use-alert-permission-request';
import { useBackupTask } from '../../flows/use-backup-task';

/** Dismissible suggestions. They sit below the tiles, so that they never move a control. */
export function TodayPrompts(): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { settings } = useOverview();
  const runAction = useActionRunner();
  const permissions = usePermissions();
  const requestAlertPermission = useAlertPermissionRequest();
  const backupTask = useBackupTask();
  const { data: shouldSuggestBackup } = useDatabaseQuery(['backup-due'], isBackupDue);
  return (
    <>
      {permissions?.notifications === 'undetermined' && !settings.isNotificationPromptDismissed && (
        <Banner
          icon={BellIcon}
          title={t('today.notificationPromptTitle')}
          body={t('today.notificationPromptBody')}
          action={{ label: t('today.notificationPromptAction'), onPress: requestAlertPermission }}
          onDismiss={() => runAction(saveSettings, { isNotificationPromptDismissed: true })}
        />
      )}
      {shouldSuggestBackup && (
        <Banner
          icon={ShieldCheckIcon}
          title={t('today.backupPromptTitle')}
          body={t('today.backupPromptBody')}
          action={{
            label: t(
              backupTask.progress === null ? 'today.backupPromptAction' : 'backup.preparing',
            ),
            onPress: backupTask.start,
          }}
          onDismiss={() => runAction(saveSettings, { backupPromptDismissedAt: clock.getNow() })}
        />
      )}
    </>
  );
}
