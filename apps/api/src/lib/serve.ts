import { createHash } from 'node:crypto';
import type { BodyOf, Endpoint, ParamsOf, ResponseOf } from '@study/shared';
import { SERVER_TIME_HEADER } from '@study/shared';
import { z } from 'zod';
import { authorise, type CallerOf } from '#lib/authorise';
import { explain, notFound } from '#lib/errors';
import { readBody } from '#lib/request-body';
import { requestScope, type RequestScope } from '#lib/runtime';

/** A response made once and sent many times. A caller that already has it gets a 304. */
export interface Prepared<T> {
  preparedJson: string;
  etag: string;
  /** Never set: it ties the text to the endpoint's response type. */
  of?: T;
}

export function prepare<T>(value: T): Prepared<T> {
  const preparedJson = JSON.stringify(value);
  return { preparedJson, etag: `W/"${createHash('sha1').update(preparedJson).digest('hex')}"` };
}

export type Call<E extends Endpoint> = RequestScope &
  CallerOf<E['access']> & { params: ParamsOf<E>; body: BodyOf<E>; request: Request };

type Reply<E extends Endpoint> = ResponseOf<E> | Prepared<ResponseOf<E>>;

export type RouteHandler = (
  request: Request,
  context: { params: Promise<Record<string, string> | undefined> },
) => Promise<Response>;

const idSchema = z.uuid();

function json(text: string, status: number, headers?: Record<string, string>): Response {
  const length = String(Buffer.byteLength(text));
  return new Response(text, {
    status,
    headers: {
      'content-type': 'application/json',
      'content-length': length,
      'cache-control': 'no-store',
      ...headers,
    },
  });
}

function respond(request: Request, reply: unknown): Response {
  const { preparedJson, etag } = (reply ?? {}) as Partial<Prepared<unknown>>;
  if (!preparedJson || !etag) return json(JSON.stringify(reply), 200);
  const headers = { etag, 'cache-control': 'private, no-cache' };
  return request.headers.get('if-none-match') === etag
    ? new Response(null, { status: 304, headers })
    : json(preparedJson, 200, headers);
}

/** Gives a handler the runtime, the one error shape and the server-time header. */
export function handle(
  act: (scope: RequestScope, ...call: Parameters<RouteHandler>) => Promise<Response>,
): RouteHandler {
  return async (request, context) => {
    const scope = requestScope.getStore();
    if (!scope) throw new Error('Routes run only under `pnpm study serve`.');
    const response = await act(scope, request, context).catch((error: unknown) => {
      const { body, status } = explain(error, scope.runtime.logger);
      return json(JSON.stringify(body), status);
    });
    response.headers.set(SERVER_TIME_HEADER, String(scope.runtime.clock.now()));
    return response;
  };
}

/** Serves an endpoint: authenticate, check the role and ownership, parse, act, return. */
export function serve<E extends Endpoint>(
  endpoint: E,
  act: (call: Call<E>) => Reply<E> | Promise<Reply<E>>,
): RouteHandler {
  const { access } = endpoint;

  return handle(async (scope, request, context) => {
    const params = (await context.params) ?? {};
    if (!Object.values(params).every((id) => idSchema.safeParse(id).success)) {
      throw notFound('address');
    }
    const authorization = request.headers.get('authorization');
    const caller =
      access !== 'public' &&
      (await authorise(scope.runtime, access, authorization, params.profileId));
    const body = endpoint.body && (await readBody(request, endpoint.body));
    return respond(request, await act({ ...scope, ...caller, params, body, request } as Call<E>));
  });
}
