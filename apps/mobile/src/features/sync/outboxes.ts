import { useStore } from 'zustand';
import { onProfileWiped } from '@/lib/storage';
import { useProfile, useSession } from '@/stores/session';
import { Outbox, type OutboxState, type SyncDraft } from './outbox';

const outboxes = new Map<string, Outbox>();

export function outboxOf(profileId: string): Outbox {
  const outbox = outboxes.get(profileId) ?? new Outbox(profileId);
  outboxes.set(profileId, outbox);
  return outbox;
}

function closeOutbox(profileId: string): void {
  outboxes.get(profileId)?.close();
  outboxes.delete(profileId);
}

export function closeOutboxes(): void {
  [...outboxes.keys()].forEach(closeOutbox);
}

onProfileWiped(closeOutbox);
useSession.subscribe(({ account }) => {
  if (!account) closeOutboxes();
});

/**
 * Queues a child's work. It takes the profile's id, since a screen may still be saving as the next
 * child takes over. What arrives after a profile has left this phone is dropped.
 */
export async function enqueue(
  profileId: string,
  draft: SyncDraft,
  sendWithinMs?: number,
): Promise<void> {
  const isHere = useSession.getState().account?.profiles.some(({ id }) => id === profileId);
  if (isHere) await outboxOf(profileId).enqueue(draft, sendWithinMs);
}

/** Resolves once the server has all of the profile's work, and rejects if it cannot be reached. */
export function flushOutbox(profileId: string): Promise<void> {
  return outboxOf(profileId).flush();
}

/** Flushes, then fetches the progress anew, as after a mock is submitted or marked. */
export function refreshProgress(profileId: string): Promise<void> {
  return outboxOf(profileId).refresh();
}

/** Follows part of the active profile's outbox, such as its `unsent` items. */
export function useOutbox<T>(select: (state: OutboxState) => T): T {
  return useStore(outboxOf(useProfile().id).store, select);
}
