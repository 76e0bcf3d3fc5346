import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../hooks/runtime-context';
import { useConfirm } from './use-confirm';

/** Asks for notifications if the user has never been asked, and then for exact alarms on Android. */
export function useAlertPermissionRequest(): () => Promise<void> {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const confirm = useConfirm();
  const { notifier, exactAlarms } = runtime.services;

  async function requestPermissions(): Promise<void> {
    const currentStatus = await notifier.permissionStatus();
    const status =
      currentStatus === 'undetermined' ? await notifier.requestPermission() : currentStatus;
    // Alerts that were scheduled without permission are scheduled again.
    void runtime.synchronize();
    if (status !== 'granted' || exactAlarms.getStatus() !== 'denied') return;
    const isConfirmed = await confirm({
      title: t('settings.exactAlarmsAskTitle'),
      body: t('settings.exactAlarmsOffBody'),
      confirmLabel: t('settings.exactAlarmsAllow'),
      cancelLabel: t('settings.notNow'),
    });
    if (isConfirmed) exactAlarms.openSettings();
  }

  // The limit is already saved, and Settings shows the permission's state.
  return () =>
    requestPermissions().catch((error: unknown) =>
      console.warn('The permission request failed.', error),
    );
}
