// The drivers are at `@study/db/open`, so that route handlers can use the tables without them.
export type { Database, Db, Transaction } from './database';
export * from './schema';
