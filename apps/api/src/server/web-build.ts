import { extname } from 'node:path';
import { ApiError, refusalOf } from '#lib/errors';
import { sendFile, type RawCall, type RawRoute } from '#server/raw-route';

export const WEB_PREFIX = '/app/';

// The app talks to this server alone. react-native-web writes its styles inline.
const CONTENT_POLICY = [
  "default-src 'self' blob: data:",
  "script-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "object-src 'none'",
  "base-uri 'self'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** False if there is no such file. */
async function trySend(call: RawCall, path: string): Promise<boolean> {
  const root = call.runtime.config.WEB_DIR;
  try {
    await sendFile(
      call,
      path,
      HASHED_NAME.test(path) ? { root, maxAge: '1y', immutable: true } : { root },
    );
    return true;
  } catch (error) {
    if (refusalOf(error)?.code === 'NOT_FOUND') return false;
    throw error;
  }
}

export const webBuildRoute: RawRoute = {
  prefix: WEB_PREFIX,
  async handle(call) {
    call.response.setHeader('content-security-policy', CONTENT_POLICY);
    if (await trySend(call, call.rest)) return;
    // Any other path is one of the app's screens. A missing script or picture must not get a page.
    if (extname(call.rest)) throw new ApiError('NOT_FOUND', 'The app has no such file.');
    if (await trySend(call, 'index.html')) return;
    throw new ApiError('UNAVAILABLE', 'The web app is not built yet. Run `npm start`.');
  },
};
