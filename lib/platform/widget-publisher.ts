import { AndroidImportance, setNotificationChannelAsync } from 'expo-notifications';
import { formatCommandTarget } from '../domain/command';
import { t } from '../i18n';
import type { WidgetPublisher } from '../services/widgets';
import { getAndroidModule } from './android-module';

/** Android has no timeline: it draws the current snapshot and runs JavaScript again at the next. */
export const deviceWidgetPublisher: WidgetPublisher = {
  async publishTimeline([currentSnapshot, nextSnapshot]) {
    await setNotificationChannelAsync('running-shift', {
      name: t('widget.channel'),
      importance: AndroidImportance.DEFAULT,
      sound: null,
      enableVibrate: false,
      showBadge: false,
    });
    getAndroidModule().renderSnapshot(JSON.stringify(currentSnapshot));
    if (nextSnapshot) getAndroidModule().scheduleRefresh(nextSnapshot.snapshotAtUtc);
  },
  publishJobs: (jobs) =>
    getAndroidModule().publishJobShortcuts(
      jobs.map(({ id, name }) => ({
        id,
        label: t('widget.startJob', { job: name }),
        target: formatCommandTarget('start', '', id),
      })),
    ),
};
