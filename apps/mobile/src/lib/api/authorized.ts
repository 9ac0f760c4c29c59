import { refreshSession, type Tokens } from '@study/shared';
import type { AxiosRequestConfig } from 'axios';
import { ApiError } from '../errors';
import { saveTokens, tokenStore } from './tokens';
import { exchange } from './transport';

function isSignedOut(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'SIGNED_OUT';
}

/** Replaces `expected` only, since the user may have signed out or in while a request was away. */
async function replaceTokens(expected: Tokens, next: Tokens | null): Promise<void> {
  if (tokenStore.getState() === expected) await saveTokens(next);
}

async function renew(stale: Tokens): Promise<void> {
  const { refreshToken } = stale;
  const { method, path, response } = refreshSession;
  try {
    const answer = await exchange({ method, url: path, data: { refreshToken } });
    await replaceTokens(stale, response.parse(answer));
  } catch (error) {
    if (isSignedOut(error)) await replaceTokens(stale, null);
    throw error;
  }
}

let renewal: Promise<void> | undefined;

/** Sends with the bearer token. Refused requests share one refresh, and each is tried once more. */
export async function exchangeAuthorized(config: AxiosRequestConfig): Promise<unknown> {
  const first = tokenStore.getState();
  try {
    return await exchange(config, first?.token);
  } catch (error) {
    if (!first || !isSignedOut(error)) throw error;
  }

  if (tokenStore.getState() === first) {
    await (renewal ??= renew(first).finally(() => (renewal = undefined)));
  }
  const second = tokenStore.getState();
  return exchange(config, second?.token).catch(async (error: unknown) => {
    if (second && isSignedOut(error)) await replaceTokens(second, null);
    throw error;
  });
}
