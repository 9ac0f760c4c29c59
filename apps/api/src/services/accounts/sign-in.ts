import { MINUTE_MS, type Account, type Tokens } from '@study/shared';
import { ApiError } from '#lib/errors';
import { rateLimit } from '#lib/rate-limit';
import type { RequestScope, Runtime } from '#lib/runtime';
import { readAccount } from '#services/accounts/account';
import { beginSession } from '#services/accounts/sessions';

export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const CODE_TRIES = 5;

// A client's limits let a classroom of 60 behind one address each ask five times and slip twice.
const WINDOW = { perMs: 15 * MINUTE_MS, store: 'database' } as const;
const limitCodesToAddress = rateLimit({ name: 'codes-to-address', calls: 5, ...WINDOW });
const limitCodesFromClient = rateLimit({ name: 'codes-from-client', calls: 300, ...WINDOW });
const limitSignInsFromClient = rateLimit({ name: 'sign-ins-from-client', calls: 900, ...WINDOW });

type SignedIn = Tokens & { account: Account };

async function signedIn(runtime: Runtime, refreshToken: string): Promise<SignedIn> {
  const { userId, tokens } = await beginSession(runtime, refreshToken);
  return { ...tokens, account: await readAccount(runtime, userId) };
}

export async function sendCode(
  { runtime, clientAddress }: RequestScope,
  email: string,
): Promise<void> {
  await limitCodesFromClient(runtime, clientAddress);
  await limitCodesToAddress(runtime, email);
  const code = await (await runtime.load.auth()).createCode(email);
  try {
    await runtime.mailer.send({
      to: email,
      subject: `Your sign-in code is ${code}`,
      text:
        `Type ${code} in the app to sign in. It works for ${CODE_LIFETIME_MS / MINUTE_MS} minutes.\n\n` +
        'If you did not ask for it, you can ignore this message.',
    });
  } catch (err) {
    runtime.logger.error({ err }, 'A sign-in code could not be sent');
    throw new ApiError('UNAVAILABLE', 'The code could not be sent. Try again shortly.');
  }
}

export async function signInByCode(
  { runtime, clientAddress }: RequestScope,
  email: string,
  code: string,
): Promise<SignedIn> {
  await limitSignInsFromClient(runtime, clientAddress);
  const auth = await runtime.load.auth();
  return signedIn(runtime, await auth.signInWithCode(email, code));
}

export async function signInByGoogle(
  { runtime, clientAddress }: RequestScope,
  idToken: string,
): Promise<SignedIn> {
  if (!runtime.config.GOOGLE_WEB_CLIENT_ID) {
    throw new ApiError('NOT_FOUND', 'Google sign-in is not set up on this server.');
  }
  await limitSignInsFromClient(runtime, clientAddress);
  const auth = await runtime.load.auth();
  return signedIn(runtime, await auth.signInWithGoogle(idToken));
}
