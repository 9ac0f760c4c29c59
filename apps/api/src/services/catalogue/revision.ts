import { catalogueRevision, type Db } from '@study/db';
import { sql } from 'drizzle-orm';
import { perRuntime, type Runtime } from '#lib/runtime';

/** Call it in any transaction that changes what a syllabus shows, such as a lesson's duration. */
export async function markCatalogueChanged(db: Db): Promise<void> {
  await db
    .insert(catalogueRevision)
    .values({})
    .onConflictDoUpdate({ target: catalogueRevision.id, set: { stamp: sql`excluded.stamp` } });
}

const stampQuery = perRuntime('catalogue stamp', ({ db }) =>
  db.select({ stamp: catalogueRevision.stamp }).from(catalogueRevision).prepare('catalogue_stamp'),
);

/** Keeps what `build` makes for each key until the catalogue changes. A hit costs one statement. */
export function untilCatalogueChanges<Key extends string[], T>(
  name: string,
  build: (runtime: Runtime, ...key: Key) => Promise<T>,
): (runtime: Runtime, ...key: Key) => Promise<T> {
  const cacheOf = perRuntime(name, () => new Map<string, { stamp?: string; value: Promise<T> }>());

  return async (runtime, ...key) => {
    const [revision] = await stampQuery(runtime).execute();
    const cache = cacheOf(runtime);
    const cacheKey = key.join('/');
    const cached = cache.get(cacheKey);
    if (cached && cached.stamp === revision?.stamp) return cached.value;

    const value = build(runtime, ...key);
    cache.set(cacheKey, { stamp: revision?.stamp, value });
    value.catch(() => cache.delete(cacheKey));
    return value;
  };
}
