import type { PickedFile } from '../services/files';

const MAX_FILE_BYTE_COUNT = 50 * 1024 * 1024;
export const MAX_ROW_COUNT = 200_000;

export type FileProblemCode =
  | 'tooLarge'
  | 'tooManyRows'
  | 'notUtf8'
  | 'empty'
  | 'noTimeColumns'
  | 'duplicateColumn'
  | 'unclosedQuote'
  | 'mixedDateOrder'
  | 'backupCutOff'
  | 'notBackup'
  | 'newerBackup'
  | 'damagedBackup';

/** The whole file is refused. `values` fill in the user's message. */
export class FileProblem extends Error {
  constructor(
    readonly code: FileProblemCode,
    readonly values: Record<string, string | number> = {},
  ) {
    super(`File refused with code "${code}" and values ${JSON.stringify(values)}.`);
  }
}

/** Decodes the file as UTF-8, without its byte order mark. */
export async function readFileText(file: PickedFile): Promise<string> {
  if (file.byteCount > MAX_FILE_BYTE_COUNT) throw new FileProblem('tooLarge');
  const bytes = await file.readBytes();
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new FileProblem('notUtf8');
  }
}
