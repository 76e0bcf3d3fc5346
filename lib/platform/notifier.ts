import { File, Paths } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import { SECOND_MS } from '../domain/time';
import { t } from '../i18n';
import type { Notifier, PermissionStatus } from '../services/notifier';

const CHANNEL_ID = 'alerts';

/**
 * Android 13 reports "denied" both before and after the first request, so this file records that
 * one was made. It is in the cache, which does not move to a new phone.
 */
function getRequestMarker(): File {
  return new File(Paths.cache, 'notification-permission-requested');
}

function toPermissionStatus({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain && !getRequestMarker().exists ? 'undetermined' : 'denied';
}

/** Android needs the channel before its permission dialog and its first alert. iOS ignores it. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('notifications.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** iOS truncates the date to whole seconds, and throws unless the result is in the future. */
function createTrigger(atMs: number): Notifications.NotificationTriggerInput {
  if (atMs <= Date.now()) return { channelId: CHANNEL_ID };
  const date = Math.ceil(Math.max(atMs, Date.now() + SECOND_MS) / SECOND_MS) * SECOND_MS;
  return { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID };
}

export function createDeviceNotifier(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async requestPermission() {
      await createChannel();
      const response = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      getRequestMarker().create({ overwrite: true });
      return toPermissionStatus(response);
    },
    permissionStatus: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
    async schedule(id, atMs, { title, body }) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: createTrigger(atMs),
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async clearAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    subscribeToTaps(listener) {
      function reportTap(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      }
      reportTap(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      return () => subscription.remove();
    },
  };
}
