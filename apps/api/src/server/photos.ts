import { notFound } from '#lib/errors';
import { isLiveLink } from '#lib/signed-links';
import { sendFile, type RawRoute } from '#server/raw-route';
import { photosFolder } from '#services/uploads/files';
import { PHOTOS_PREFIX } from '#services/uploads/photos';

export const photosRoute: RawRoute = {
  prefix: PHOTOS_PREFIX,
  async handle(call) {
    const { runtime, response, rest, query } = call;
    if (!isLiveLink(runtime, 'photo', rest, query)) throw notFound('photo');
    response.setHeader('cache-control', 'private, max-age=3600');
    await sendFile(call, rest, { root: photosFolder(runtime) });
  },
};
