import { del, get, keys, set } from 'idb-keyval';
import type { KeptPhoto } from './photo-files';

// In IndexedDB, since a few photos would fill the storage that the outbox needs.

const keyOf = (profileId: string, id: string): string => `photos/${profileId}/${id}`;

export async function keepPhoto(profileId: string, id: string, uri: string): Promise<void> {
  await set(keyOf(profileId, id), await (await fetch(uri)).blob());
}

export async function keptPhotoIds(profileId: string): Promise<string[]> {
  const prefix = keyOf(profileId, '');
  const all = await keys<string>();
  return all.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

export async function readPhoto(profileId: string, id: string): Promise<KeptPhoto | undefined> {
  const part = await get<Blob>(keyOf(profileId, id));
  return part && { uri: URL.createObjectURL(part), part };
}

export function dropPhoto(profileId: string, id: string): Promise<void> {
  return del(keyOf(profileId, id));
}
