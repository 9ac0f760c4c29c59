import { HOUR_MS, type VideoQuality } from '@study/shared';
import type { Runtime } from '#lib/runtime';
import { isSigned, sign } from '#lib/tokens';

export const VIDEOS_PREFIX = '/videos/';
export const POSTERS_PREFIX = '/posters/';

const PURPOSE = 'video';

/**
 * A player sends no bearer header, so the path is its own permission. It lasts one to two hours,
 * and stays the same within an hour so that a lesson watched again comes from the phone's cache.
 */
export function videoLink({ secret, clock }: Runtime, id: string, quality: VideoQuality): string {
  const expires = (Math.floor(clock.now() / HOUR_MS) + 2) * HOUR_MS;
  const file = `${id}/${quality}.mp4`;
  const signature = sign(secret, PURPOSE, `${file} ${expires}`);
  return `${VIDEOS_PREFIX}${file}?expires=${expires}&signature=${signature}`;
}

export function isLiveLink(
  { secret, clock }: Runtime,
  file: string,
  query: URLSearchParams,
): boolean {
  const expires = query.get('expires');
  const isGenuine = isSigned(secret, PURPOSE, `${file} ${expires}`, query.get('signature') ?? '');
  return isGenuine && Number(expires) > clock.now();
}
