import { and, eq, lte } from 'drizzle-orm/sql';
import { settings } from '../../drizzle/schema';
import { TRIAL_MS } from '../domain/access';
import { DEFAULT_PREFERENCES, INITIAL_PROMPT_STATE, type Settings } from '../domain/settings';
import type { Orm } from './database';

/** Creates the single row at the first launch. Has no effect afterwards. */
export async function initializeSettings(
  orm: Orm,
  firstLaunch: Pick<Settings, 'firstLaunchUtc' | 'weekStart'>,
): Promise<void> {
  await orm
    .insert(settings)
    .values({
      id: 1,
      ...DEFAULT_PREFERENCES,
      ...INITIAL_PROMPT_STATE,
      ...firstLaunch,
      hasTrialEnded: false,
      entitlement: 'trial',
      entitlementCheckedAt: firstLaunch.firstLaunchUtc,
      revision: 0,
    })
    .onConflictDoNothing();
}

export async function getSettings(orm: Orm): Promise<Settings> {
  const [row] = await orm.select().from(settings);
  if (!row) throw new Error('The settings row is missing: initializeSettings has not run.');
  return row;
}

export async function updateSettings(orm: Orm, changes: Partial<Settings>): Promise<void> {
  await orm.update(settings).set(changes);
}

/** Sets `hasTrialEnded` if the trial is over at `now`. Writes nothing otherwise. */
export async function recordTrialEnd(orm: Orm, now: number): Promise<void> {
  await orm
    .update(settings)
    .set({ hasTrialEnded: true })
    .where(and(eq(settings.hasTrialEnded, false), lte(settings.firstLaunchUtc, now - TRIAL_MS)));
}
