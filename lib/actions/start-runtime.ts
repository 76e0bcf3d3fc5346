import { getSettings } from '../db/settings';
import { getAccess, getTrialEndUtc } from '../domain/access';
import type { Overview } from '../domain/overview';
import { floorToMinute } from '../domain/time';
import { getLocalDay } from '../domain/time-zone';
import type { Unsubscribe } from '../services/clock';
import { getNotificationRequest, parseLink } from './app-request';
import { refreshEntitlement } from './purchases';
import type { Runtime } from './runtime';

/** Native code waits 8 seconds for a command, so the store gets only part of that. */
const STORE_TIMEOUT_MS = 2500;

function refreshEntitlementWithTimeout(runtime: Runtime): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, STORE_TIMEOUT_MS);
    void refreshEntitlement(runtime).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

async function hasCommandAwaitingConfirmation(runtime: Runtime): Promise<boolean> {
  if (runtime.services.commandInbox.listFiles().length === 0) return false;
  const access = await runtime.query(async ({ orm, now }) =>
    getAccess(await getSettings(orm), now),
  );
  return access.kind === 'unconfirmed';
}

/** Runs at launch, on foreground, on a new day, and after each widget or voice command. */
async function handleWakeUp(runtime: Runtime): Promise<void> {
  // A buyer who has not opened the app for a week must not have the first press refused.
  // `synchronize` reports a storage failure, so it needs no handling here.
  if (await hasCommandAwaitingConfirmation(runtime).catch(() => false)) {
    await refreshEntitlementWithTimeout(runtime);
  }
  await runtime.synchronize();
  await refreshEntitlementWithTimeout(runtime);
}

function isOverviewOutdated(overview: Overview, now: number, timeZone: string): boolean {
  const { settings } = overview;
  return (
    timeZone !== overview.timeZone ||
    getLocalDay(now, timeZone) !== overview.today ||
    now < overview.computedAt ||
    (!settings.hasTrialEnded && now >= getTrialEndUtc(settings))
  );
}

function handleClockTick(runtime: Runtime): void {
  const { clock } = runtime.services;
  const { overview, now: previousNow } = runtime.store.getState();
  const now = clock.getNow();
  runtime.store.setState({ now });
  // Reading the zone is slow on Hermes, and a day begins only on a whole minute.
  if (!overview || floorToMinute(now) === floorToMinute(previousNow)) return;
  if (isOverviewOutdated(overview, now, clock.getTimeZone())) void handleWakeUp(runtime);
}

/**
 * Connects `runtime` to the device's events. Call it at module scope of the entry point, because a
 * background launch for a widget or voice command mounts no component.
 */
export function startRuntime(runtime: Runtime): Unsubscribe {
  const { billing, clock, commandInbox, notifier, system } = runtime.services;
  const { setState } = runtime.store;
  commandInbox.setHandler(() => handleWakeUp(runtime));
  const subscriptions = [
    clock.subscribe(() => handleClockTick(runtime)),
    system.subscribeToForeground(() => void handleWakeUp(runtime)),
    system.subscribeToLinks((url) => setState({ request: parseLink(url) })),
    notifier.subscribeToTaps((id) => setState({ request: getNotificationRequest(id) })),
    billing.subscribeToChanges(() => void refreshEntitlement(runtime)),
  ];
  void handleWakeUp(runtime);
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
