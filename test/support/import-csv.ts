import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createPickedFile } from '../../dev/stand-ins/headless-services';
import { openFile } from '../../lib/actions/open-file';
import { parseEntries, type ImportOptions } from '../../lib/import/entries';
import { BERLIN } from './builders';

export function readFixture(name: string) {
  return readFileSync(join(__dirname, '../fixtures', name));
}

export function openContent(content: string | Uint8Array) {
  return openFile(createPickedFile('file', Buffer.from(content)));
}

export async function parseCsv(content: string | Uint8Array, options: Partial<ImportOptions> = {}) {
  const { table, dateOrder } = await openContent(content);
  return parseEntries(table, {
    timeZone: BERLIN,
    currency: 'EUR',
    dateOrder: dateOrder.order,
    ...options,
  });
}
