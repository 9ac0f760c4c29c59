import type { BodyInputOf, Endpoint, ErrorCode, ParamsOf, ResponseOf } from '@study/shared';
import { errorBodySchema, pathOf } from '@study/shared';

/** The path's parameters by name, and the body. `profileId` may be left to the client. */
export type Input<E extends Endpoint> = Omit<ParamsOf<E>, 'profileId'> & {
  profileId?: string;
  body?: BodyInputOf<E>;
};

export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export interface Client {
  /** Parses the reply by the endpoint's contract. Rejects with a `Refusal`. */
  call<E extends Endpoint>(endpoint: E, input?: Input<E>): Promise<ResponseOf<E>>;
  /** The same request, with the reply as it came. */
  send<E extends Endpoint>(endpoint: E, input?: Input<E>): Promise<Response>;
  fetch(path: string, init?: RequestInit): Promise<Response>;
}

export function createClient(url: string, token?: () => string, profileId?: string): Client {
  const client: Client = {
    fetch: (path, init) =>
      fetch(url + path, {
        ...init,
        headers: { ...(token && { authorization: `Bearer ${token()}` }), ...init?.headers },
      }),

    send: (endpoint, input) =>
      client.fetch(pathOf(endpoint, { profileId, ...input } as ParamsOf<typeof endpoint>), {
        method: endpoint.method,
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(input?.body),
      }),

    async call(endpoint, input) {
      const response = await client.send(endpoint, input);
      const body = await response.json();
      if (response.ok) return endpoint.response.parse(body) as ResponseOf<typeof endpoint>;
      const { code, message } = errorBodySchema.parse(body).error;
      throw new Refusal(response.status, code, message);
    },
  };
  return client;
}
