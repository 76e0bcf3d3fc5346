import type { Database } from '../db/database';
import { listJobs } from '../db/jobs';
import { deleteLimitAlerts, listLimitAlerts, replaceLimitAlerts } from '../db/limit-alerts';
import {
  getNotificationId,
  getReminderUtc,
  isAlertFired,
  listUpcomingCrossings,
  REMINDER_NOTIFICATION_ID,
  type LimitAlert,
} from '../domain/alerts';
import { getJobById } from '../domain/job';
import type { LimitCrossing } from '../domain/limits';
import type { Overview } from '../domain/overview';
import { roundToMinutes } from '../domain/time';
import { formatDurationInWords } from '../format/duration';
import { describeLimitReached } from '../format/limit-text';
import { t } from '../i18n';
import type { Services } from '../services/services';

function toAlert({ jobId, period, periodKey, atUtc }: LimitCrossing, id: string): LimitAlert {
  const notificationId = getNotificationId({ jobId, period, periodKey });
  return { id, jobId, period, periodKey, notificationId, scheduledAt: atUtc, firedAt: null };
}

/**
 * Makes the scheduled limit alerts match `overview`. A row is written before its notification is
 * scheduled and deleted after it is cancelled, so an interruption leaves nothing untracked.
 */
export async function syncLimitAlerts(
  database: Database,
  { notifier, createId }: Services,
  overview: Overview,
): Promise<void> {
  const crossings = listUpcomingCrossings(overview);
  const upcomingAlerts = crossings.map((crossing) => toAlert(crossing, createId()));
  const storedAlerts = await database.runQuery(listLimitAlerts);
  const firedAlerts = storedAlerts.filter((alert) => isAlertFired(alert, overview));
  const keptIds = [...upcomingAlerts, ...firedAlerts].map(({ notificationId }) => notificationId);
  const obsoleteAlerts = storedAlerts.filter((alert) => !keptIds.includes(alert.notificationId));
  const newlyFiredAlerts = firedAlerts
    .filter(({ firedAt }) => firedAt === null)
    .map((alert) => ({ ...alert, firedAt: alert.scheduledAt }));
  if (upcomingAlerts.length + obsoleteAlerts.length + newlyFiredAlerts.length === 0) return;

  await Promise.all(obsoleteAlerts.map(({ notificationId }) => notifier.cancel(notificationId)));
  await database.runTransaction(async (orm) => {
    await deleteLimitAlerts(orm, obsoleteAlerts);
    // A job can be deleted after `overview` was loaded. The synchronization that follows cleans up.
    const jobIds = new Set((await listJobs(orm)).map(({ id }) => id));
    const alerts = [...upcomingAlerts, ...newlyFiredAlerts].map((alert) =>
      alert.jobId === null || jobIds.has(alert.jobId) ? alert : { ...alert, jobId: null },
    );
    await replaceLimitAlerts(orm, alerts);
  });
  // Unchanged alerts are scheduled again, because a force stop or a new permission resets them.
  await Promise.all(
    crossings.map((crossing) =>
      notifier.schedule(getNotificationId(crossing), crossing.atUtc, {
        title: t('notifications.limitTitle'),
        body: describeLimitReached(crossing, overview.jobs),
      }),
    ),
  );
}

export async function syncReminder({ notifier }: Services, overview: Overview): Promise<void> {
  const { activeShift, jobs, computedAt } = overview;
  const reminderUtc = getReminderUtc(overview);
  if (!activeShift || reminderUtc === null || reminderUtc <= computedAt) {
    return notifier.cancel(REMINDER_NOTIFICATION_ID);
  }
  return notifier.schedule(REMINDER_NOTIFICATION_ID, reminderUtc, {
    title: t('notifications.reminderTitle'),
    body: t('notifications.reminderBody', {
      job: getJobById(jobs, activeShift.jobId).name,
      duration: formatDurationInWords(roundToMinutes(reminderUtc - activeShift.startUtc)),
    }),
  });
}
