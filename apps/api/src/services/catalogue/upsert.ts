import type { Transaction } from '@study/db';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

export type CatalogueTable = PgTable & { id: PgColumn };
export type RowOf<T extends CatalogueTable> = T['$inferInsert'] & { id: string };

const BATCH_ROWS = 1000;

function list(names: string[], table?: string): SQL {
  const prefix = sql.raw(table ? `${table}.` : '');
  return sql.join(
    names.map((name) => sql`${prefix}${sql.identifier(toSnakeCase(name))}`),
    sql`, `,
  );
}

/**
 * Inserts rows, or updates the columns that `updates` names (by default all) where they differ.
 * Returns the ids of the rows that it wrote.
 *
 * A batch travels as one JSON value, which is many times quicker than a parameter for each cell.
 */
export async function upsert<T extends CatalogueTable>(
  tx: Transaction,
  table: T,
  rows: RowOf<T>[],
  updates?: (keyof RowOf<T> & string)[],
): Promise<string[]> {
  const columns = Object.entries<PgColumn>(getTableColumns(table));
  const names = columns.map(([name]) => name);
  const updated = updates ?? names;
  const cells = columns.map(([name, column]) => ({ name, key: toSnakeCase(name), column }));
  const toRecord = (row: Record<string, unknown>): object =>
    Object.fromEntries(cells.map(({ name, key, column }) => [key, row[name] ?? column.default]));

  const written: string[] = [];
  for (let from = 0; from < rows.length; from += BATCH_ROWS) {
    const batch = JSON.stringify(rows.slice(from, from + BATCH_ROWS).map(toRecord));
    const result = await tx.execute<{ id: string }>(sql`
      insert into ${table} as kept (${list(names)})
      select ${list(names)} from json_populate_recordset(null::${table}, ${batch}::text::json)
      on conflict (id) do update set (${list(updated)}) = row(${list(updated, 'excluded')})
      where row(${list(updated, 'kept')}) is distinct from row(${list(updated, 'excluded')})
      returning id`);
    written.push(...result.rows.map(({ id }) => id));
  }
  return written;
}
