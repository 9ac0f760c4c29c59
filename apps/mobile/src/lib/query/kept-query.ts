import type { QueryFunction } from '@tanstack/react-query';
import type { z } from 'zod';
import type { Store } from '../storage';

interface KeptQuery<T> {
  queryKey: readonly string[];
  /** `profileCache(id)`, or `profileStorage(id)` for what must outlast any eviction. */
  store: Store;
  schema: z.ZodType<T>;
  fetch: () => Promise<T>;
}

/**
 * Options for a query whose last result stays on the phone. That copy shows at once while the
 * fetch runs, and stays in `data` if the fetch fails.
 */
export function keptQuery<T>({ queryKey, store, schema, fetch }: KeptQuery<T>): {
  queryKey: readonly string[];
  queryFn: QueryFunction<T, readonly string[]>;
} {
  const name = `query/${queryKey.join('/')}`;
  return {
    queryKey,
    queryFn: async ({ client }) => {
      if (client.getQueryData(queryKey) === undefined) {
        const kept = await store.read(name, schema);
        client.setQueryData<T>(queryKey, (current) => current ?? kept, { updatedAt: 0 });
      }
      const query = client.getQueryCache().find({ queryKey });
      const fresh = await fetch();
      // Signing out empties the cache, and a late reply must not put a child's data back.
      if (query && client.getQueryCache().find({ queryKey }) === query) {
        await store.write(name, fresh).catch(() => undefined);
      }
      return fresh;
    },
  };
}
