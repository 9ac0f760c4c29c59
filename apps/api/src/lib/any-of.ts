import { sql, type Column, type SQL } from 'drizzle-orm';

/** Like `inArray`, but with one parameter however long the list is. */
export function anyOf(column: Column, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}
