import type { Backup } from '../backup/schema';
import { writeBackup } from '../backup/write-backup';
import { listJobs } from '../db/jobs';
import { getSettings } from '../db/settings';
import { findFirstStartUtc, listAllShifts } from '../db/shifts';
import type { ProgressListener } from '../domain/batches';
import { toIsoDate } from '../domain/calendar';
import { DAY_MS } from '../domain/time';
import { getLocalDay } from '../domain/time-zone';
import type { QueryScope } from './queries';
import type { Runtime } from './runtime';
import { saveSettings } from './settings';

const BACKUP_PROMPT_AFTER_MS = 30 * DAY_MS;

export async function loadBackup({ orm, now }: QueryScope): Promise<Backup> {
  const { weekStart, allJobsWeeklyLimitMin, reminderAfterMin, exportSenderName } =
    await getSettings(orm);
  return {
    createdAt: now,
    preferences: { weekStart, allJobsWeeklyLimitMin, reminderAfterMin, exportSenderName },
    jobs: await listJobs(orm),
    shifts: await listAllShifts(orm),
  };
}

/** Works in read-only mode. The share sheet does not report a cancellation, so any close counts. */
export async function shareBackup(runtime: Runtime, onProgress?: ProgressListener): Promise<void> {
  const { clock, files } = runtime.services;
  const backup = await runtime.query(loadBackup);
  const fileName = `Hourwick-backup-${toIsoDate(getLocalDay(backup.createdAt, clock.getTimeZone()))}.json`;
  await files.shareText({ fileName, text: await writeBackup(backup, onProgress), format: 'json' });
  await runtime.execute(saveSettings, { lastBackupAt: backup.createdAt });
}

/** True once a shift recorded since the last backup, or the last dismissal, is 30 days old. */
export async function isBackupDue({ orm, now }: QueryScope): Promise<boolean> {
  const { firstLaunchUtc, lastBackupAt, backupPromptDismissedAt } = await getSettings(orm);
  const sinceUtc = Math.max(firstLaunchUtc, lastBackupAt ?? 0, backupPromptDismissedAt ?? 0);
  const firstStartUtc = await findFirstStartUtc(orm, sinceUtc);
  return firstStartUtc !== null && now - firstStartUtc >= BACKUP_PROMPT_AFTER_MS;
}
