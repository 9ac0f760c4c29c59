import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

/** `offline`: the phone has no network. `unreachable`: it has one, but the server is silent. */
export type Connection = 'online' | 'offline' | 'unreachable';

/** Outside React, use `useConnection.getState()` and `useConnection.subscribe()`. */
export const useConnection = create<Connection>(() => 'online');

// React Query hears of the connection from here alone, and not from the browser as well.
onlineManager.setEventListener((setOnline) =>
  useConnection.subscribe((connection) => setOnline(connection === 'online')),
);

/** The system can go on saying "offline" after it froze the app, so an answer is the truth. */
export function noteServerAnswered(): void {
  useConnection.setState('online');
}

export function noteServerSilent(): void {
  if (useConnection.getState() === 'online') useConnection.setState('unreachable');
}

export function noteNetworkLost(): void {
  useConnection.setState('offline');
}
