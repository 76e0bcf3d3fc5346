import type { Period } from './calendar';
import { appliesToJob, isLimitReached, listCrossings, type LimitCrossing } from './limits';
import type { Overview } from './overview';
import { getTransitionUtc } from './shift-transitions';
import { MINUTE_MS } from './time';

export const REMINDER_NOTIFICATION_ID = 'still-working';

export interface LimitAlert {
  id: string;
  jobId: string | null;
  period: Period;
  periodKey: string;
  notificationId: string;
  scheduledAt: number;
  firedAt: number | null;
}

export function getNotificationId(
  alert: Pick<LimitAlert, 'jobId' | 'period' | 'periodKey'>,
): string {
  return `limit:${alert.jobId ?? 'all-jobs'}:${alert.period}:${alert.periodKey}`;
}

/** Returns the alerts that must be scheduled: none unless a shift is running. */
export function listUpcomingCrossings(overview: Overview): LimitCrossing[] {
  const { activeShift, computedAt: now, timeZone, settings } = overview;
  if (activeShift?.state !== 'running') return [];
  const workStartUtc = getTransitionUtc(activeShift, now);
  const context = { now, timeZone, weekStart: settings.weekStart };
  return overview.limitStatuses
    .filter((status) => appliesToJob(status, activeShift.jobId))
    .flatMap((status) => listCrossings(status, workStartUtc, context));
}

/** An alert stays fired only while its limit is still reached. Otherwise it is re-armed. */
export function isAlertFired(alert: LimitAlert, overview: Overview): boolean {
  return (
    alert.scheduledAt <= overview.computedAt &&
    overview.limitStatuses.some(
      (status) => getNotificationId(status) === alert.notificationId && isLimitReached(status),
    )
  );
}

/** Returns when the "Still working?" reminder is due, or null if there is none. */
export function getReminderUtc({ activeShift, settings }: Overview): number | null {
  if (!activeShift || settings.reminderAfterMin === null) return null;
  return activeShift.startUtc + settings.reminderAfterMin * MINUTE_MS;
}
