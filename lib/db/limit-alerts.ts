import { inArray } from 'drizzle-orm/sql';
import { limitAlerts } from '../../drizzle/schema';
import type { LimitAlert } from '../domain/alerts';
import type { Orm } from './database';
import { insertRows } from './insert-rows';

export function listLimitAlerts(orm: Orm): Promise<LimitAlert[]> {
  return orm.select().from(limitAlerts);
}

export async function deleteLimitAlerts(orm: Orm, alerts: readonly LimitAlert[]): Promise<void> {
  const notificationIds = alerts.map(({ notificationId }) => notificationId);
  await orm.delete(limitAlerts).where(inArray(limitAlerts.notificationId, notificationIds));
}

/** Inserts the alerts, replacing the stored ones that have the same notification ids. */
export async function replaceLimitAlerts(orm: Orm, alerts: readonly LimitAlert[]): Promise<void> {
  await deleteLimitAlerts(orm, alerts);
  await insertRows(orm, limitAlerts, alerts);
}
