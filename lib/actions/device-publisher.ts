import type { Database } from '../db/database';
import { createTaskQueue } from '../db/task-queue';
import { listRecentJobs } from '../domain/job';
import type { Overview } from '../domain/overview';
import { getFormatter } from '../format/formatter';
import type { Services } from '../services/services';
import { buildWidgetTimeline } from '../widget/timeline';
import { syncLimitAlerts, syncReminder } from './sync-alerts';

type Publish = (database: Database, overview: Overview) => Promise<void>;

/** Gives `publish` its own queue, so that its failure or delay affects no other target. */
function isolateTarget(name: string, publish: Publish): Publish {
  const enqueueTask = createTaskQueue();
  return (database, overview) =>
    enqueueTask(() => publish(database, overview)).catch((error: unknown) =>
      console.warn(`Publishing target "${name}" failed.`, error),
    );
}

/** Returns a function that updates everything outside the app from an overview. It never rejects. */
export function createDevicePublisher(services: Services): Publish {
  const { widgets } = services;
  const targets = [
    isolateTarget('alerts', (database, overview) => syncLimitAlerts(database, services, overview)),
    isolateTarget('reminder', (_, overview) => syncReminder(services, overview)),
    isolateTarget('widgets', (_, overview) =>
      widgets.publishTimeline(buildWidgetTimeline(overview, getFormatter(services.getLocale()))),
    ),
    isolateTarget('jobs', (_, { jobs }) =>
      widgets.publishJobs(listRecentJobs(jobs).map(({ id, name }) => ({ id, name }))),
    ),
  ];
  return async (database, overview) => {
    await Promise.all(targets.map((publish) => publish(database, overview)));
  };
}
