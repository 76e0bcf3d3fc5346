import { mapBatches, type ProgressListener } from '../domain/batches';
import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from './schema';

function toCompactJson(value: unknown): string {
  return JSON.stringify(value, (_key, item: unknown) =>
    item === null || item === false ? undefined : item,
  );
}

/** Returns JSON with one shift per line. */
export async function writeBackup(
  { shifts, ...rest }: Backup,
  onProgress?: ProgressListener,
): Promise<string> {
  const headerJson = toCompactJson({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...rest });
  const batches = await mapBatches(
    shifts,
    (batch) => batch.map(toCompactJson).join(',\n'),
    onProgress,
  );
  return `${headerJson.slice(0, -1)},"shifts":[\n${batches.join(',\n')}\n]}\n`;
}
