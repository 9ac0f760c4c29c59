import { resolve } from 'node:path';
import type { Database } from './database';

export { DatabaseInUseError } from './folder-lock';

export type DatabaseLocation = { url: string } | { folder: string } | 'memory';

/** Opens the database and brings its schema up to date. Only the driver in use is loaded. */
export async function openDatabase(location: DatabaseLocation): Promise<Database> {
  if (location === 'memory') return (await import('./embedded')).openInMemory();
  if ('url' in location) return (await import('./postgres')).openPostgres(location.url);
  return (await import('./embedded')).openFolder(resolve(location.folder));
}
