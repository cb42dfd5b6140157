import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

// SQLite limits a statement's variables, so a list of any length travels as one JSON value.

/** A table with each entry in its `value` column. */
export const eachOf = (list: unknown[]): SQL =>
  sql`json_each(${JSON.stringify(list)})`;

export const among = (column: SQLiteColumn, values: string[]): SQL =>
  sql`${column} in (select value from ${eachOf(values)})`;

/** The rows, for `insert(table).select()`. A field that is left out becomes null. */
export function rowsFor<Table extends SQLiteTable>(
  table: Table,
  rows: Table['$inferInsert'][],
): SQL {
  const fields = Object.keys(getTableColumns(table)).map(
    name => sql`value ->> ${name}`,
  );
  // Without a `where`, SQLite would read an upsert's `on` as part of a join.
  return sql`select ${sql.join(fields, sql`, `)} from ${eachOf(
    rows,
  )} where true`;
}
