import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { SECOND_MS, SERVER_TIME_HEADER } from '@study/shared';
import compression from 'compression';
import { explain } from '#lib/errors';
import { requestScope, type Runtime } from '#lib/runtime';
import { RAW_ROUTES } from '#server/raw-routes';
import { WEB_PREFIX } from '#server/web-build';

export type Routes = (request: IncomingMessage, response: ServerResponse) => Promise<void>;

export interface Listening {
  port: number;
  /** Lets the requests in hand finish, for a few seconds. */
  close: () => Promise<void>;
}

// Longer than the 10 s between a player's saves, and than a proxy's usual 60 s.
const KEEP_ALIVE_MS = 65 * SECOND_MS;
const CLOSING_MS = 3 * SECOND_MS;

// Its types ask for Express's objects, though it uses only Node's.
const compress = compression() as (...call: [...Parameters<Routes>, next: () => void]) => void;

/** Each trusted proxy adds the address that it heard from. Any before those could be made up. */
function clientAddressOf({ headers, socket }: IncomingMessage, trustedProxies: number): string {
  const direct = socket.remoteAddress ?? '';
  if (trustedProxies === 0) return direct;
  return (
    String(headers['x-forwarded-for'] ?? '')
      .split(',')
      .at(-trustedProxies)
      ?.trim() || direct
  );
}

function router(runtime: Runtime, routes: Routes): Routes {
  return async (request, response) => {
    const [path = '', search] = (request.url ?? '').split('?');
    if (request.method === 'GET' || request.method === 'HEAD') {
      if (path === '/' || `${path}/` === WEB_PREFIX) {
        response.writeHead(302, { location: WEB_PREFIX }).end();
        return;
      }
      const raw = RAW_ROUTES.find(({ prefix }) => path.startsWith(prefix));
      if (raw) {
        const rest = path.slice(raw.prefix.length);
        return raw.handle({ runtime, request, response, rest, query: new URLSearchParams(search) });
      }
    }
    const clientAddress = clientAddressOf(request, runtime.config.TRUSTED_PROXIES);
    return requestScope.run({ runtime, clientAddress }, routes, request, response);
  };
}

function sendError({ logger, clock }: Runtime, response: ServerResponse, error: unknown): void {
  const { status, body } = explain(error, logger);
  if (response.headersSent) return void response.destroy();
  response
    .writeHead(status, {
      'content-type': 'application/json',
      'cache-control': 'no-store',
      [SERVER_TIME_HEADER]: clock.now(),
    })
    .end(JSON.stringify(body));
}

/** A refusal can leave a body half read, which would block the connection's next request. */
function discardRest(request: IncomingMessage): void {
  if (!request.complete)
    request.unpipe().removeAllListeners('data').removeAllListeners('readable').resume();
}

export async function listen(runtime: Runtime, routes: Routes): Promise<Listening> {
  const route = router(runtime, routes);
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, (request, response) => {
    response.setHeader('x-content-type-options', 'nosniff');
    response.setHeader('referrer-policy', 'no-referrer');
    response.once('finish', () => discardRest(request));
    compress(request, response, () => {
      route(request, response).catch((error: unknown) => sendError(runtime, response, error));
    });
  });
  await once(server.listen(runtime.config.PORT, runtime.config.HOST), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    close: async () => {
      const closeIdle = setInterval(() => server.closeIdleConnections(), 50);
      const closeAll = setTimeout(() => server.closeAllConnections(), CLOSING_MS);
      await once(server.close(), 'close');
      clearInterval(closeIdle);
      clearTimeout(closeAll);
    },
  };
}
