import { AppState } from 'react-native';
import { sendPhotos } from '@/features/photos';
import { useConnection } from '@/lib/connection';
import { useSession } from '@/stores/session';
import { outboxOf } from './outboxes';

/** Sends every child's unsent work, and resolves to how many items could not be sent. */
export async function sendEverything(): Promise<number> {
  const profiles = useSession.getState().account?.profiles ?? [];
  const left = await Promise.all(
    profiles.map(async ({ id }) => {
      const outbox = outboxOf(id);
      await outbox.loaded;
      if (outbox.store.getState().unsent.length > 0) await outbox.flush().catch(() => undefined);
      return outbox.store.getState().unsent.length + (await sendPhotos(id));
    }),
  );
  return left.reduce((sum, count) => sum + count, 0);
}

function catchUp(): void {
  const { profileId } = useSession.getState();
  if (profileId)
    outboxOf(profileId)
      .refresh()
      .catch(() => undefined);
  void sendEverything();
}

/** Syncs at each moment when it is likely to work or to matter. Returns how to stop. */
export function keepInSync(): () => void {
  catchUp();
  const stopSession = useSession.subscribe((now, before) => {
    if (now.profileId !== before.profileId || now.account?.id !== before.account?.id) catchUp();
  });
  const stopConnection = useConnection.subscribe((now, before) => {
    if (now === 'online' && before !== 'online') catchUp();
  });
  const visibility = AppState.addEventListener('change', (state) => {
    if (state === 'active') catchUp();
    else void sendEverything();
  });
  return () => {
    stopSession();
    stopConnection();
    visibility.remove();
  };
}
