import type { VideoQuality } from '@study/shared';
import type { Runtime } from '#lib/runtime';
import { signedLink } from '#lib/signed-links';

export const VIDEOS_PREFIX = '/videos/';
export const POSTERS_PREFIX = '/posters/';

export function videoLink(runtime: Runtime, id: string, quality: VideoQuality): string {
  return VIDEOS_PREFIX + signedLink(runtime, 'video', `${id}/${quality}.mp4`);
}
