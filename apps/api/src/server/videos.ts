import { existsSync } from 'node:fs';
import { relative } from 'node:path';
import { VIDEO_QUALITIES } from '@study/shared';
import { ApiError, notFound } from '#lib/errors';
import { perRuntime, type Runtime } from '#lib/runtime';
import { isLiveLink } from '#lib/signed-links';
import { sendFile, type RawCall, type RawRoute } from '#server/raw-route';
import { scriptOf } from '#services/lessons/scripts';
import { POSTERS_PREFIX, VIDEOS_PREFIX } from '#services/lessons/video-links';

function sendStored(call: RawCall, path: string, cacheControl: string): Promise<void> {
  const { root } = call.runtime.videos;
  call.response.setHeader('cache-control', cacheControl);
  return sendFile(call, relative(root, path), { root });
}

export const videosRoute: RawRoute = {
  prefix: VIDEOS_PREFIX,
  async handle(call) {
    const { runtime, rest, query } = call;
    const [id = '', name] = rest.split('/');
    const quality = VIDEO_QUALITIES.find((height) => name === `${height}.mp4`);
    if (!quality || !isLiveLink(runtime, 'video', rest, query)) {
      throw new ApiError('NOT_FOUND', 'That link is not valid any more. Open the lesson again.');
    }
    await sendStored(call, runtime.videos.videoPath(id, quality), 'private, max-age=3600');
  },
};

const drawing = perRuntime('posters being drawn', () => new Map<string, Promise<void>>());

async function drawPoster(runtime: Runtime, id: string): Promise<void> {
  const script = await scriptOf(runtime, id);
  if (!script) throw notFound('poster');
  const { renderPoster } = await import('@study/video/pictures');
  await renderPoster(runtime.videos, id, script);
}

/** Open to all, like the other pictures: it shows no child's data, and its name is a hash. */
export const postersRoute: RawRoute = {
  prefix: POSTERS_PREFIX,
  async handle(call) {
    const { runtime, rest: id } = call;
    if (!/^[\da-f]{16,64}$/.test(id)) throw notFound('poster');
    const path = runtime.videos.posterPath(id);
    if (!existsSync(path)) {
      const inHand = drawing(runtime);
      if (!inHand.has(id))
        inHand.set(
          id,
          drawPoster(runtime, id).finally(() => inHand.delete(id)),
        );
      await inHand.get(id);
    }
    await sendStored(call, path, 'public, max-age=2592000');
  },
};
