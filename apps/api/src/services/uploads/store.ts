import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { uploads } from '@study/db';
import { DAY_MS, PHOTO_LIMITS, type Photo } from '@study/shared';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import type { User } from '#lib/authorise';
import { ApiError, notFound } from '#lib/errors';
import { rateLimit } from '#lib/rate-limit';
import type { Runtime } from '#lib/runtime';
import { readAccount } from '#services/accounts/account';
import { lockProfile } from '#services/profiles/lock';
import { photoFile, photosFolder } from '#services/uploads/files';
import { photoUrl } from '#services/uploads/photos';
import { receiveUpload } from '#services/uploads/receive';

const MOST_PIXELS = 64_000_000;

const limitUploads = rateLimit({ name: 'uploads', calls: 600, perMs: DAY_MS, store: 'database' });

// Only the decoders for camera formats ever see a user's bytes.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp'].map((kind) => `VipsForeignLoad${kind}Buffer`) });

/** Upright, small, and with none of the original's metadata, such as where it was taken. */
async function cleanCopy(file: Buffer): Promise<Buffer> {
  const { side } = PHOTO_LIMITS;
  try {
    return await sharp(file, { limitInputPixels: MOST_PIXELS })
      .autoOrient()
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 75 })
      .toBuffer();
  } catch {
    throw new ApiError('INVALID', 'That is not a JPEG, PNG or WebP photo of up to 64 megapixels.');
  }
}

/** Sending an id again keeps the first photo, so an answer cannot be swapped afterwards. */
export async function storePhoto(runtime: Runtime, user: User, request: Request): Promise<Photo> {
  await limitUploads(runtime, user.id);
  const { id, profileId, file } = await receiveUpload(request);
  const { profiles } = await readAccount(runtime, user.id);
  if (!profiles.some((profile) => profile.id === profileId)) throw notFound('profile');
  const photo = await cleanCopy(file);

  await runtime.db.transaction(async (tx) => {
    // Deleting the profile waits for this, and then removes the file too.
    await lockProfile(tx, profileId);
    const [kept] = await tx.select().from(uploads).where(eq(uploads.id, id));
    if (kept?.profileId === profileId) return;
    await tx
      .insert(uploads)
      .values({ id, profileId, bytes: photo.length, createdAt: runtime.clock.now() });
    const path = join(photosFolder(runtime), photoFile(profileId, id));
    await mkdir(dirname(path), { recursive: true, mode: 0o700 });
    await writeFile(path, photo, { flush: true });
  });
  return { id, url: photoUrl(runtime, profileId, id) };
}
