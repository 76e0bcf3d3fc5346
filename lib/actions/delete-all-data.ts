import type { ActionResult } from './action';
import type { Runtime } from './runtime';
import { deleteAllRecords } from './settings';

/** Wipes the tables, then the exported files and the notifications. */
export async function deleteAllData(runtime: Runtime): Promise<ActionResult<void>> {
  const { files, notifier } = runtime.services;
  const result = await runtime.execute(deleteAllRecords, runtime.services.getLocale().weekStart);
  if (result.ok) {
    await Promise.all([files.clearTemporaryFiles(), notifier.clearAll()]).catch((error: unknown) =>
      console.warn('Clearing files or notifications failed.', error),
    );
  }
  return result;
}
