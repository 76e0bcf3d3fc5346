import { sql } from 'drizzle-orm/sql';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { getTableColumns } from 'drizzle-orm/utils';
import type { Orm } from './database';

/**
 * Inserts `rows` with one statement and one JSON parameter. Drizzle's `values` builds SQL for each
 * value, which takes seconds for years of shifts on Hermes.
 */
export async function insertRows<Table extends SQLiteTable>(
  orm: Orm,
  table: Table,
  rows: readonly Table['$inferSelect'][],
): Promise<void> {
  if (rows.length === 0) return;
  const keys = Object.keys(getTableColumns(table)) as (keyof Table['$inferSelect'])[];
  const rowsJson = JSON.stringify(rows.map((row) => keys.map((key) => row[key])));
  const columns = sql.raw(keys.map((_, index) => `value ->> ${index}`).join(', '));
  await orm.insert(table).select(sql`select ${columns} from json_each(${rowsJson})`);
}
