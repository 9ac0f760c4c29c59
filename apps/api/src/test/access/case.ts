import type { Endpoint } from '@study/shared';
import type { Client, Input } from '#test/client';
import type { StandIn } from '#test/stand-in';

interface Arranged<E extends Endpoint> {
  /** Somebody who may make the call. A child brings its own `profileId`. */
  owner: Client & { profile?: { id: string } };
  input?: Input<E>;
  /** Makes the call as anyone, where it is not JSON. */
  send?: (caller: Client) => Promise<Response>;
}

export interface AccessCase {
  endpoint: Endpoint;
  arrange: (server: StandIn) => Promise<Arranged<Endpoint>>;
}

/** Sets up one call that succeeds. The access test then tries it as everyone else. */
export function accessCase<E extends Endpoint>(
  endpoint: E,
  arrange: (server: StandIn) => Promise<Arranged<E>>,
) {
  return { endpoint, arrange } as AccessCase;
}

export const asChild = async ({ make }: StandIn) => ({ owner: await make.family() });
