import { progressSchema, syncItemSchema, type Progress, type SyncItem } from '@study/shared';
import { z } from 'zod';
import { profileStorage } from '@/lib/storage';

// Each unsent item has a key of its own, so that saving one never rewrites, or risks, another.
const ITEM_PREFIX = 'outbox/';
const CONFIRMED_NAME = 'progress';

const confirmedSchema = z.object({
  progress: progressSchema,
  /** Items that this copy already counts. A kill may have left their keys behind. */
  settled: z.array(z.uuid()),
});

export interface SavedState {
  /** All that the server is known to have. Null until it has been asked once. */
  confirmed: Progress | null;
  unsent: SyncItem[];
}

export async function loadState(profileId: string): Promise<SavedState> {
  const storage = profileStorage(profileId);
  const saved = await storage.read(CONFIRMED_NAME, confirmedSchema);
  await removeItems(profileId, saved?.settled ?? []);
  const names = await storage.names(ITEM_PREFIX);
  const items = await Promise.all(names.map((name) => storage.read(name, syncItemSchema)));
  return {
    confirmed: saved?.progress ?? null,
    unsent: items.filter((item) => item !== undefined).sort((a, b) => a.updatedAt - b.updatedAt),
  };
}

export function saveItem(profileId: string, item: SyncItem): Promise<void> {
  return profileStorage(profileId).write(ITEM_PREFIX + item.id, item);
}

export function removeItems(profileId: string, ids: string[]): Promise<void> {
  return profileStorage(profileId).remove(...ids.map((id) => ITEM_PREFIX + id));
}

/** Writes the copy before dropping the items that it counts, so that a kill between loses nothing. */
export async function saveConfirmed(
  profileId: string,
  progress: Progress | null,
  settled: string[],
): Promise<void> {
  try {
    if (progress) await profileStorage(profileId).write(CONFIRMED_NAME, { progress, settled });
  } finally {
    await removeItems(profileId, settled);
  }
}
