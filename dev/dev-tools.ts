import { createStore, type StoreApi } from 'zustand/vanilla';
import { createRuntime, type Runtime } from '../lib/actions/runtime';
import { startRuntime } from '../lib/actions/start-runtime';
import { updateSettings } from '../lib/db/settings';
import type { CommandSource } from '../lib/domain/command';
import { DAY_MS } from '../lib/domain/time';
import type { Services } from '../lib/services/services';
import type { WidgetSnapshot } from '../lib/services/widgets';
import { FakeBilling } from './billing.fake';
import { loadSampleData } from './sample-data/load-sample-data';
import { SCENARIOS, type ScenarioName } from './sample-data/scenarios';
import type { AdjustableClock, ClockAdjustment } from './stand-ins/adjustable-clock';
import { createFaultyConnection, type StatementHook } from './stand-ins/faulty-connection';
import type { CommandFile } from './stand-ins/memory-command-inbox';

export type StorageMode = 'working' | 'failingWrites' | 'failingReads' | 'slow';

export interface DevState {
  snapshot: WidgetSnapshot | null;
  /** Fired notifications and spoken answers, newest first. */
  events: string[];
  storageMode: StorageMode;
  isGalleryShown: boolean;
}

export interface DevTools {
  runtime: Runtime;
  billing: FakeBilling;
  store: StoreApi<DevState>;
  logEvent(text: string): void;
  loadScenario(name: ScenarioName): Promise<void>;
  adjustClock(changes: Partial<ClockAdjustment>): Promise<void>;
  moveClock(durationMs: number): Promise<void>;
  setTrialAge(dayCount: number): Promise<void>;
  setStorageMode(mode: StorageMode): void;
  /** `ageMs` backdates the press, which makes the command late. */
  sendCommand(source: CommandSource, target: string, ageMs?: number): Promise<void>;
}

interface DevOptions {
  services: Omit<Services, 'billing'> & { clock: AdjustableClock };
  /** Writes the command where native code would, and resolves once it has been handled. */
  deliverCommand(command: CommandFile): Promise<void>;
  onClockAdjusted?(adjustment: ClockAdjustment): void;
}

const STATEMENT_HOOKS: Record<StorageMode, StatementHook | null> = {
  working: null,
  failingWrites(sql) {
    if (sql.startsWith('BEGIN')) throw new Error('database is locked');
  },
  failingReads(sql) {
    if (/^\s*select/i.test(sql)) throw new Error('disk I/O error');
  },
  slow: () => new Promise((resolve) => setTimeout(resolve, 5000)),
};

/** Starts a runtime on `services` with the fake store, and returns the controls of the dev panel. */
export function startDevTools({ services, deliverCommand, onClockAdjusted }: DevOptions): DevTools {
  const { clock, commandInbox, widgets } = services;
  const store = createStore<DevState>(() => ({
    snapshot: null,
    events: [],
    storageMode: 'working',
    isGalleryShown: false,
  }));
  const billing = new FakeBilling(clock);
  const connection = createFaultyConnection(services.openConnection);
  const logEvent = (text: string): void =>
    store.setState(({ events }) => ({ events: [text, ...events].slice(0, 8) }));

  const runtime = createRuntime({
    ...services,
    billing,
    openConnection: async () => connection,
    widgets: {
      publishJobs: (jobs) => widgets.publishJobs(jobs),
      publishTimeline(timeline) {
        store.setState({ snapshot: timeline[0] });
        return widgets.publishTimeline(timeline);
      },
    },
    commandInbox: {
      listFiles: () => commandInbox.listFiles(),
      deleteFile: (name) => commandInbox.deleteFile(name),
      setHandler: (handler) => commandInbox.setHandler(handler),
      reply(commandId, reply) {
        logEvent(`Answer: ${reply.text}`);
        return commandInbox.reply(commandId, reply);
      },
    },
  });
  startRuntime(runtime);

  function adjustClock(changes: Partial<ClockAdjustment>): Promise<void> {
    clock.adjustment = { ...clock.adjustment, ...changes };
    onClockAdjusted?.(clock.adjustment);
    // Lets one clock tick pass first, so that due notifications fire before they are reconciled.
    return new Promise<void>((resolve) => {
      const unsubscribe = clock.subscribe(() => {
        unsubscribe();
        resolve();
      });
    }).then(runtime.synchronize);
  }

  return {
    runtime,
    billing,
    store,
    logEvent,
    adjustClock,
    moveClock: (durationMs) => adjustClock({ offsetMs: clock.adjustment.offsetMs + durationMs }),
    loadScenario: async (name) => void (await runtime.execute(loadSampleData, SCENARIOS[name])),
    async setTrialAge(dayCount) {
      const changes = { firstLaunchUtc: clock.getNow() - dayCount * DAY_MS, hasTrialEnded: false };
      await runtime.execute(({ orm }) => updateSettings(orm, changes), null);
    },
    setStorageMode(storageMode) {
      connection.beforeStatement = STATEMENT_HOOKS[storageMode];
      store.setState({ storageMode });
    },
    sendCommand: (source, target, ageMs = 0) =>
      deliverCommand({
        id: services.createId(),
        source,
        target,
        issuedAtMs: clock.getNow() - ageMs,
      }),
  };
}
