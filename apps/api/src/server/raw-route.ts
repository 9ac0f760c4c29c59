import type { IncomingMessage, ServerResponse } from 'node:http';
import send from 'send';
import { ApiError, notFound } from '#lib/errors';
import type { Runtime } from '#lib/runtime';

export interface RawCall {
  runtime: Runtime;
  request: IncomingMessage;
  response: ServerResponse;
  /** The path after the route's prefix, not decoded. */
  rest: string;
  query: URLSearchParams;
}

/**
 * Serves GET and HEAD under a prefix straight from Node, without Next: for files and streams.
 * It may throw an `ApiError`. List it in `server/raw-routes.ts`.
 */
export interface RawRoute {
  /** With a slash at each end, such as `/images/`. */
  prefix: string;
  handle: (call: RawCall) => Promise<void>;
}

/** Sends a file under `options.root`, with ranges and validators. */
export function sendFile(
  { request, response }: RawCall,
  path: string,
  options: send.SendOptions & { root: string },
): Promise<void> {
  return new Promise((resolve, reject) => {
    response.once('close', resolve);
    send(request, path, { index: false, ...options })
      .on('directory', () => reject(notFound('file')))
      .on('error', (error: Error & { status: number; headers?: Record<string, string> }) => {
        if (error.status >= 500) return reject(error);
        if (error.status === 400)
          return reject(new ApiError('BAD_REQUEST', 'That path is broken.'));
        if (error.status <= 404) return reject(notFound('file'));
        // A range or a precondition that cannot be met: a player reads the status and no body.
        response.writeHead(error.status, error.headers).end();
      })
      .pipe(response);
  });
}
