import { createHmac, timingSafeEqual } from 'node:crypto';
import { HOUR_MS } from '@study/shared';
import type { Runtime } from '#lib/runtime';

const TOKEN_LIFETIME_MS = HOUR_MS;

/** The purpose is signed too, so that a signature made for one use is no good for another. */
export function sign(secret: string, purpose: string, text: string): string {
  return createHmac('sha256', secret).update(`${purpose}:${text}`).digest('base64url');
}

export function isSigned(
  secret: string,
  purpose: string,
  text: string,
  signature: string,
): boolean {
  const expected = Buffer.from(sign(secret, purpose, text));
  const given = Buffer.from(signature);
  return given.length === expected.length && timingSafeEqual(given, expected);
}

/** A bearer token names a session. It carries no rights: those are read afresh on every call. */
export function issueToken({ secret, clock }: Runtime, sessionId: string): string {
  const claim = `${sessionId}.${clock.now() + TOKEN_LIFETIME_MS}`;
  return `${claim}.${sign(secret, 'token', claim)}`;
}

export function sessionIdOf({ secret, clock }: Runtime, token: string): string | undefined {
  const [sessionId, expiresAt, signature = ''] = token.split('.');
  const genuine = isSigned(secret, 'token', `${sessionId}.${expiresAt}`, signature);
  return genuine && Number(expiresAt) > clock.now() ? sessionId : undefined;
}
