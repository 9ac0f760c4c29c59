import { HOUR_MS } from '@study/shared';
import type { Runtime } from '#lib/runtime';
import { isSigned, sign } from '#lib/tokens';

type Purpose = 'video' | 'photo';

/**
 * A player or an image sends no bearer header, so its path is its own permission. It lasts one to
 * two hours, and stays the same within an hour so that a second look comes from the phone's cache.
 */
export function signedLink({ secret, clock }: Runtime, purpose: Purpose, file: string): string {
  const expires = (Math.floor(clock.now() / HOUR_MS) + 2) * HOUR_MS;
  return `${file}?expires=${expires}&signature=${sign(secret, purpose, `${file} ${expires}`)}`;
}

export function isLiveLink(
  { secret, clock }: Runtime,
  purpose: Purpose,
  file: string,
  query: URLSearchParams,
): boolean {
  const expires = query.get('expires');
  const isGenuine = isSigned(secret, purpose, `${file} ${expires}`, query.get('signature') ?? '');
  return isGenuine && Number(expires) > clock.now();
}
