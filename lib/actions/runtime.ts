import { openDatabase, type Database } from '../db/database';
import { NewerSchemaError } from '../db/migrate';
import { initializeSettings, recordTrialEnd, updateSettings } from '../db/settings';
import { createTaskQueue } from '../db/task-queue';
import type { TimeContext } from '../domain/time-zone';
import { getFormatter } from '../format/formatter';
import type { EntitlementCheck } from '../services/billing';
import type { Services } from '../services/services';
import { runAction, toActionError, type Action, type ActionResult } from './action';
import { createCommandProcessor } from './commands/command-processor';
import { createDevicePublisher } from './device-publisher';
import { loadOverview, type QueryScope } from './queries';
import { createRuntimeStore, type RuntimeStore } from './runtime-state';

/** The app without its UI. One instance serves the screens, the widgets and the voice actions. */
export interface Runtime {
  services: Services;
  store: RuntimeStore;
  /** Resolves once the store shows the result. Alerts and widgets follow without delaying it. */
  execute<Input, Output>(
    action: Action<Input, Output>,
    input: Input,
  ): Promise<ActionResult<Output>>;
  query<T>(read: (scope: QueryScope) => Promise<T>): Promise<T>;
  /** Applies pending commands, then updates the store, the alerts and the widgets. Never rejects. */
  synchronize(): Promise<void>;
  /** Unlike an action, this does not withdraw Undo. */
  saveEntitlement(check: EntitlementCheck): Promise<void>;
}

export function createRuntime(services: Services): Runtime {
  const { clock, createId } = services;
  const store = createRuntimeStore(clock.getNow(), getFormatter(services.getLocale()));
  const commands = createCommandProcessor(services, store);
  const publishToDevice = createDevicePublisher(services);
  const enqueueWrite = createTaskQueue();
  let databasePromise: Promise<Database> | undefined;
  let latestPublication = Promise.resolve();

  function getTime(): TimeContext {
    return { now: clock.getNow(), timeZone: clock.getTimeZone() };
  }

  async function initializeDatabase(): Promise<Database> {
    const database = await openDatabase(await services.openConnection());
    const firstLaunch = {
      firstLaunchUtc: clock.getNow(),
      weekStart: services.getLocale().weekStart,
    };
    await database.runTransaction((orm) => initializeSettings(orm, firstLaunch));
    return database;
  }

  function getDatabase(): Promise<Database> {
    databasePromise ??= initializeDatabase().catch((error: unknown) => {
      databasePromise = undefined;
      throw error;
    });
    return databasePromise;
  }

  async function query<T>(read: (scope: QueryScope) => Promise<T>): Promise<T> {
    return (await getDatabase()).runQuery((orm) => read({ orm, createId, ...getTime() }));
  }

  /** The step after every commit. A failure here is shown, and never undoes the commit. */
  async function publishState(): Promise<void> {
    try {
      const overview = await query(loadOverview);
      const formatter = getFormatter(services.getLocale());
      store.setState({ overview, formatter, now: overview.computedAt, loadError: null });
      const publication = publishToDevice(await getDatabase(), overview);
      latestPublication = commands.sendResponses(publication);
    } catch (error) {
      console.warn('Loading the overview failed.', error);
      store.setState({ loadError: error instanceof NewerSchemaError ? 'newerVersion' : 'storage' });
    }
  }

  /** Commands come first, because each is judged by the entitlement at the time of its press. */
  async function catchUp(): Promise<Database> {
    const database = await getDatabase();
    await commands.applyPendingCommands(database);
    await database.runQuery((orm) => recordTrialEnd(orm, clock.getNow()));
    return database;
  }

  return {
    services,
    store,
    query,
    execute(action, input) {
      return enqueueWrite(async () => {
        const result = await catchUp().then(
          (database) =>
            runAction(database, { ...getTime(), isInteractive: true, createId }, (scope) =>
              action(scope, input),
            ),
          (error: unknown) => ({ ok: false as const, error: toActionError(error) }),
        );
        await publishState();
        return result;
      });
    },
    async synchronize() {
      await enqueueWrite(async () => {
        await catchUp().catch((error: unknown) => console.warn('Applying commands failed.', error));
        await publishState();
      });
      await latestPublication;
    },
    async saveEntitlement({ entitlement, checkedAt }) {
      const changes = { entitlement, entitlementCheckedAt: checkedAt };
      await (await getDatabase()).runTransaction((orm) => updateSettings(orm, changes));
      await enqueueWrite(publishState);
    },
  };
}
