import { evictCached, saveCached, saveForGood } from './eviction';
import { createStore, type Store } from './store';

export type { Store };

/** What belongs to the phone and to no child. */
export const deviceStorage = createStore('device/', saveForGood);

/** What a profile must not lose, such as its outbox. Keep each value well under 2 MB. */
export function profileStorage(profileId: string): Store {
  return createStore(`profile/${profileId}/`, saveForGood);
}

/** Copies of what the server has. The oldest go when room runs short. */
export function profileCache(profileId: string): Store {
  return createStore(`cache/${profileId}/`, saveCached);
}

type Cleanup = (profileId: string) => void | Promise<void>;
const cleanups: Cleanup[] = [];

/** For what a feature keeps of a profile outside these stores, in files or in memory. */
export function onProfileWiped(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

export async function wipeProfile(profileId: string): Promise<void> {
  await Promise.allSettled(cleanups.map(async (cleanup) => cleanup(profileId)));
  await evictCached((key) => key.startsWith(`cache/${profileId}/`));
  const storage = profileStorage(profileId);
  await storage.remove(...(await storage.names()));
}
