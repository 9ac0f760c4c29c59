import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { drizzleOptions, migrationOptions, type Database } from './database';

const CONNECT_TIMEOUT_MS = 10_000;

/** Servers that start together take turns, since Drizzle's migrator does not lock. */
async function migrateAlone(url: string): Promise<void> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('study migrations'))`);
    await migrate(drizzle(client), migrationOptions);
  } finally {
    await client.end();
  }
}

export async function openPostgres(url: string): Promise<Database> {
  await migrateAlone(url);
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // A dropped connection fails its own query and leaves the pool. Unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return {
    db: drizzle(pool, drizzleOptions),
    executeSql: async (text, values) =>
      [await pool.query(text, values)].flat().at(-1) ?? { rows: [] },
    close: () => pool.end(),
  };
}
