import { MINUTE_MS } from '@study/shared';
import { QueryClient } from '@tanstack/react-query';
import { ApiError } from '../errors';

function isPassing(error: Error): boolean {
  return error instanceof ApiError && (error.code === 'INTERNAL' || error.code === 'UNAVAILABLE');
}

const clients = new Map<string | null, QueryClient>();

/** Each profile has a cache of its own. `null` names the account's, used outside any profile. */
export function queryClientOf(profileId: string | null): QueryClient {
  const client =
    clients.get(profileId) ??
    new QueryClient({
      // Requests are always tried, never paused: only trying tells whether the server is there.
      defaultOptions: {
        queries: {
          networkMode: 'always',
          refetchOnReconnect: true,
          staleTime: MINUTE_MS,
          retry: (failures, error) => failures < 1 && isPassing(error),
        },
        mutations: { networkMode: 'always' },
      },
    });
  clients.set(profileId, client);
  return client;
}

export function dropQueryClients(): void {
  clients.forEach((client) => client.clear());
  clients.clear();
}
