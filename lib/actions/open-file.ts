import { isJsonText, readBackup } from '../backup/read-backup';
import type { Backup } from '../backup/schema';
import type { ProgressListener } from '../domain/batches';
import { findDateOrder, type DateOrderFinding } from '../import/date-order';
import { readFileText } from '../import/file-text';
import { readTable, type Table } from '../import/table';
import type { PickedFile } from '../services/files';

export type OpenedFile =
  | { kind: 'backup'; name: string; backup: Backup }
  | { kind: 'table'; name: string; table: Table; dateOrder: DateOrderFinding };

/** Reads a backup or a CSV file, whichever its content is. Throws a `FileProblem` for neither. */
export async function openFile(
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<OpenedFile> {
  const text = await readFileText(file);
  if (isJsonText(text))
    return { kind: 'backup', name: file.name, backup: await readBackup(text, onProgress) };
  const table = readTable(text);
  return { kind: 'table', name: file.name, table, dateOrder: findDateOrder(table) };
}
