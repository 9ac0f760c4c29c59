import { MINUTE_MS, SECOND_MS, uploadPhoto } from '@study/shared';
import { create } from 'zustand';
import { ApiError, call } from '@/lib/api';
import { newId } from '@/lib/ids';
import { serverUrl } from '@/lib/server-url';
import { onProfileWiped } from '@/lib/storage';
import { dropPhoto, keepPhoto, keptPhotoIds, readPhoto } from './photo-files';

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;
const RETRY_MS = 10 * SECOND_MS;

export interface Upload {
  state: 'unsent' | 'sent' | 'refused';
  uri: string | null;
}

/** By photo id, for the photos that this run of the app has handled. */
export const useUploads = create<Record<string, Upload>>(() => ({}));

const turns = new Map<string, Promise<number>>();
const retries = new Map<string, ReturnType<typeof setTimeout>>();

function isFinal(error: unknown): boolean {
  return error instanceof ApiError && ['INVALID', 'TOO_LARGE', 'CONFLICT'].includes(error.code);
}

async function send(profileId: string, id: string): Promise<void> {
  const photo = await readPhoto(profileId, id);
  if (!photo) return;
  const body = new FormData();
  body.append('id', id);
  body.append('profileId', profileId);
  body.append('photo', photo.part);
  try {
    const { url } = await call(uploadPhoto, { body, timeout: UPLOAD_TIMEOUT_MS });
    useUploads.setState({ [id]: { state: 'sent', uri: url && serverUrl(url) } });
  } catch (error) {
    if (!isFinal(error)) throw error;
    useUploads.setState({ [id]: { state: 'refused', uri: null } });
  }
  await dropPhoto(profileId, id);
}

async function noteUnsent(profileId: string, id: string): Promise<void> {
  if (useUploads.getState()[id]) return;
  const uri = (await readPhoto(profileId, id))?.uri ?? null;
  useUploads.setState({ [id]: { state: 'unsent', uri } });
}

async function sendAll(profileId: string): Promise<number> {
  clearTimeout(retries.get(profileId));
  const ids = await keptPhotoIds(profileId);
  for (const id of ids) await noteUnsent(profileId, id);
  for (const [index, id] of ids.entries()) {
    try {
      await send(profileId, id);
    } catch (error) {
      // Signing in again sends them.
      const isSignedOut = error instanceof ApiError && error.code === 'SIGNED_OUT';
      if (!isSignedOut)
        retries.set(
          profileId,
          setTimeout(() => void sendPhotos(profileId), RETRY_MS),
        );
      return ids.length - index;
    }
  }
  return 0;
}

/** Resolves to how many of the profile's photos are still unsent. Those are tried again later. */
export function sendPhotos(profileId: string): Promise<number> {
  const earlier = turns.get(profileId) ?? Promise.resolve(0);
  // A browser that allows no storage holds no photos either.
  const turn = earlier.then(() => sendAll(profileId)).catch(() => 0);
  turns.set(profileId, turn);
  return turn;
}

/** Resolves to the photo's id once it is safe on the phone. It is sent in the background. */
export async function queuePhoto(profileId: string, uri: string): Promise<string> {
  const id = newId();
  await keepPhoto(profileId, id, uri);
  await noteUnsent(profileId, id);
  void sendPhotos(profileId);
  return id;
}

onProfileWiped(async (profileId) => {
  clearTimeout(retries.get(profileId));
  for (const id of await keptPhotoIds(profileId)) await dropPhoto(profileId, id);
});
