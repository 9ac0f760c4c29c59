import { sendFile, type RawRoute } from '#server/raw-route';
import { ensureImage, imageFolder } from '#services/catalogue/images';

/** Open to all, since an image element sends no token. A name is a hash and cannot be guessed. */
export const imageRoute: RawRoute = {
  prefix: '/images/',
  async handle(call) {
    await ensureImage(call.runtime, call.rest);
    await sendFile(call, call.rest, {
      root: imageFolder(call.runtime),
      maxAge: '1y',
      immutable: true,
    });
  },
};
