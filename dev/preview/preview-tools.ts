import { randomUUID } from 'expo-crypto';
import { systemClock } from '../../lib/platform/clock';
import { getDeviceLocale } from '../../lib/platform/locale';
import { openSqliteConnection } from '../../lib/platform/sqlite-connection';
import { deviceSystem } from '../../lib/platform/system';
import { FakeNotifier } from '../../test/notifier.fake';
import { startDevTools, type DevTools } from '../dev-tools';
import {
  createAdjustableClock,
  NO_ADJUSTMENT,
  type ClockAdjustment,
} from '../stand-ins/adjustable-clock';
import { MemoryCommandInbox } from '../stand-ins/memory-command-inbox';
import { browserFiles } from './browser-files';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';

export type PreviewTools = DevTools & { notifier: FakeNotifier };

declare global {
  interface Window {
    /** How the dev panel and the browser tests reach the running app. */
    hourwick?: PreviewTools;
  }
}

const CLOCK_STORAGE_KEY = 'hourwick-clock';

/** The browser has real SQLite. Everything else that needs a phone is a stand-in. */
export function startPreviewTools(): PreviewTools {
  const savedAdjustment = JSON.parse(
    localStorage.getItem(CLOCK_STORAGE_KEY) ?? 'null',
  ) as ClockAdjustment | null;
  const clock = createAdjustableClock(systemClock, savedAdjustment ?? NO_ADJUSTMENT);
  const notifier = new FakeNotifier(clock);
  const commandInbox = new MemoryCommandInbox();
  // A browser does not report the currency that a phone's region setting does.
  const locale = {
    ...getDeviceLocale(),
    currencyCode: navigator.language === 'en-US' ? 'USD' : 'EUR',
  };

  const tools = startDevTools({
    services: {
      openConnection: openSqliteConnection,
      createId: randomUUID,
      getLocale: () => locale,
      clock,
      system: {
        ...deviceSystem,
        getLaunchLink: async () => null,
        playHaptic: () => undefined,
        openAppSettings: async () => tools.logEvent('Opened the system settings.'),
        openStoreSubscriptions: async () => tools.logEvent('Opened the store’s subscriptions.'),
      },
      notifier,
      exactAlarms: { getStatus: () => 'notRequired', openSettings: () => undefined },
      files: browserFiles,
      widgets: { publishTimeline: async () => undefined, publishJobs: async () => undefined },
      commandInbox,
      DateTimePicker: BrowserDateTimePicker,
    },
    deliverCommand: async (command) => void (await commandInbox.send(command)),
    onClockAdjusted: (adjustment) =>
      localStorage.setItem(CLOCK_STORAGE_KEY, JSON.stringify(adjustment)),
  });
  // The address `/?storage=failingReads` shows the start-up error screen.
  if (new URLSearchParams(location.search).get('storage') === 'failingReads')
    tools.setStorageMode('failingReads');
  notifier.onFire = ({ title, body }) => tools.logEvent(`Notification: ${title} – ${body}`);
  return { ...tools, notifier };
}
