import { sql, type SQL } from 'drizzle-orm/sql';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { getTableColumns } from 'drizzle-orm/utils';
import type { Orm } from './database';

// Drizzle maps each value in JavaScript, which takes seconds for years of shifts on Hermes. These
// functions move whole rows as JSON, which SQLite and the JavaScript engine both convert natively.

function toJsonValue(column: SQLiteColumn): string {
  if (column.dataType === 'boolean') return `json(iif(${column.name}, 'true', 'false'))`;
  return column.dataType === 'json' ? `json(${column.name})` : column.name;
}

/** Returns the arguments of a `json_object` call that has one property per column. */
export function listJsonProperties(columns: Record<string, SQLiteColumn>): SQL {
  const properties = Object.entries(columns).map(
    ([key, column]) => `'${key}', ${toJsonValue(column)}`,
  );
  return sql.raw(properties.join(', '));
}

/** Inserts `rows` with one statement. Properties that are not columns are ignored. */
export async function insertRows<Table extends SQLiteTable>(
  orm: Orm,
  table: Table,
  rows: readonly Table['$inferSelect'][],
): Promise<void> {
  if (rows.length === 0) return;
  const values = Object.keys(getTableColumns(table)).map((key) => `value ->> '$.${key}'`);
  await orm
    .insert(table)
    .select(sql`select ${sql.raw(values.join(', '))} from json_each(${JSON.stringify(rows)})`);
}
