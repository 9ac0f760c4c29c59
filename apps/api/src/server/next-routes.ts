import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { PROJECT_ROOT } from '#lib/config';
import type { Routes } from '#server/listen';

const API_ROOT = join(PROJECT_ROOT, 'apps/api');

/** The route handlers under `app/`, as `next build` left them. */
export async function nextRoutes(): Promise<Routes> {
  if (!existsSync(join(API_ROOT, '.next/BUILD_ID'))) {
    throw new Error('The server is not built yet. Run `npm start`.');
  }
  process.env.NEXT_TELEMETRY_DISABLED = '1';
  const { default: next } = await import('next');
  const app = next({ dev: false, dir: API_ROOT });
  await app.prepare();
  return app.getRequestHandler();
}
