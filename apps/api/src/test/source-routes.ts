import { readdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { toNodeHandler } from 'better-auth/node';
import { PROJECT_ROOT } from '#lib/config';
import type { RouteHandler } from '#lib/serve';
import type { Routes } from '#server/listen';

const APP = join(PROJECT_ROOT, 'apps/api/src/app');
const CATCH_ALL = '/[...unknown]';

/** Every `route.ts`, with its path written as in an `Endpoint`. Fixed segments come first. */
export function routeFiles() {
  return readdirSync(APP, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('route.ts'))
    .map((file) => ({
      path: `/${dirname(file)}`.replace(/\[(\w+)\]/g, ':$1'),
      load: (): Promise<Record<string, RouteHandler>> => import(/* @vite-ignore */ join(APP, file)),
    }))
    .filter(({ path }) => path !== CATCH_ALL)
    .sort((a, b) => a.path.split(':').length - b.path.split(':').length);
}

/**
 * Finds handlers by folder as Next does, but in the source, so that the API's tests need no build.
 * The browser tests go through Next's build.
 */
export function sourceRoutes(): Routes {
  const routes = routeFiles().map(({ path, load }) => ({
    pattern: new RegExp(`^${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
    load,
  }));

  return toNodeHandler(async (request) => {
    const { pathname } = new URL(request.url);
    const route = routes.find(({ pattern }) => pattern.test(pathname));
    const handlers: Record<string, RouteHandler> = await (route?.load() ??
      import(/* @vite-ignore */ join(APP, CATCH_ALL, 'route.ts')));
    const params = Promise.resolve({ ...route?.pattern.exec(pathname)?.groups });
    return handlers[request.method]?.(request, { params }) ?? new Response(null, { status: 405 });
  });
}
