import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { ExtractTablesWithRelations } from 'drizzle-orm';
import type { PgDatabase, PgQueryResultHKT, PgTransaction } from 'drizzle-orm/pg-core';
import * as schema from './schema';

type Schema = typeof schema;

interface Rows<Row> {
  rows: Row[];
}

/** What both drivers give for a raw statement. */
interface RowsResult extends PgQueryResultHKT {
  type: Rows<this['row']>;
}

export type Db = PgDatabase<RowsResult, Schema>;
export type Transaction = PgTransaction<RowsResult, Schema, ExtractTablesWithRelations<Schema>>;

export interface Database {
  db: Db;
  /** Raw SQL in the shape that pg-boss asks for. Without values it may hold several statements. */
  executeSql: (text: string, values?: unknown[]) => Promise<{ rows: unknown[] }>;
  close: () => Promise<void>;
}

export const drizzleOptions = { schema, casing: 'snake_case' } as const;

export const migrationOptions = {
  migrationsFolder: join(dirname(fileURLToPath(import.meta.url)), '../migrations'),
};
