import { splitByDay } from '@study/engine';
import { instantSchema, MINUTE_MS, type Profile } from '@study/shared';
import { z } from 'zod';
import { create } from 'zustand';
import { enqueue } from '@/features/sync';
import { serverNow } from '@/lib/clock';
import { newId } from '@/lib/ids';
import { onProfileWiped, profileStorage } from '@/lib/storage';

const STORED_AS = 'reading-timer';

const sittingSchema = z.object({
  startedAt: instantSchema,
  /** The timer stops itself here, so that a forgotten one does not invent hours. */
  endsAt: instantSchema,
  /** For the day it starts on, and for the next in case it crosses midnight. */
  sessionIds: z.tuple([z.uuid(), z.uuid()]),
});
export type Sitting = z.infer<typeof sittingSchema>;

/** Each profile's running timer. It is a stored start time, so it runs while the app is closed. */
export const useSittings = create<Record<string, Sitting | undefined>>(() => ({}));

onProfileWiped((profileId) => useSittings.setState({ [profileId]: undefined }));

// Each report is the sitting's running total, so making one twice counts nothing twice.
async function report(profileId: string, sitting: Sitting): Promise<void> {
  const { startedAt, endsAt, sessionIds } = sitting;
  const parts = splitByDay(startedAt, Math.min(serverNow(), endsAt));
  await Promise.all(
    parts.map(({ day, seconds }, part) => {
      const sessionId = sessionIds[part === 0 ? 0 : 1];
      return enqueue(profileId, { kind: 'studyTime', block: 'read', sessionId, day, seconds });
    }),
  );
}

export async function startReading({ id, planReadMin }: Profile): Promise<void> {
  const startedAt = serverNow();
  const endsAt = startedAt + planReadMin * MINUTE_MS;
  const sitting: Sitting = { startedAt, endsAt, sessionIds: [newId(), newId()] };
  useSittings.setState({ [id]: sitting });
  // On a full phone the timer still runs, for as long as the app is open.
  await profileStorage(id)
    .write(STORED_AS, sitting)
    .catch(() => undefined);
}

export async function stopReading(profileId: string): Promise<void> {
  const sitting = useSittings.getState()[profileId];
  if (!sitting) return;
  useSittings.setState({ [profileId]: undefined });
  await Promise.all([report(profileId, sitting), profileStorage(profileId).remove(STORED_AS)]);
}

/** Counts what has been read so far, and stops a timer whose time is up. */
export async function countReading(profileId: string): Promise<void> {
  const sitting = useSittings.getState()[profileId];
  if (!sitting) return;
  await (serverNow() >= sitting.endsAt ? stopReading(profileId) : report(profileId, sitting));
}

/** Picks up a timer that was running when the app closed. */
export async function restoreReading(profileId: string): Promise<void> {
  const stored = await profileStorage(profileId).read(STORED_AS, sittingSchema);
  useSittings.setState((sittings) => ({ [profileId]: sittings[profileId] ?? stored }));
  await countReading(profileId);
}
