import type { ExactAlarms } from '../services/notifier';
import { getAndroidModule } from './android-module';

/** Without this permission, expo-notifications schedules an inexact alarm and does not report it. */
export const deviceExactAlarms: ExactAlarms = {
  getStatus: () => (getAndroidModule().canScheduleExactAlarms() ? 'granted' : 'denied'),
  openSettings: () => getAndroidModule().openExactAlarmSettings(),
};
