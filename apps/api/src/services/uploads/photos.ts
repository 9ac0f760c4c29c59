import { uploads } from '@study/db';
import { HOUR_MS, type Photo } from '@study/shared';
import { and, eq } from 'drizzle-orm';
import { anyOf } from '#lib/any-of';
import type { Runtime } from '#lib/runtime';
import { isSigned, sign } from '#lib/tokens';
import { photoFile } from '#services/uploads/files';

export const PHOTOS_PREFIX = '/uploads/';

/** Good for one to two hours. It stays the same within an hour, so a phone fetches it once. */
export function photoUrl({ secret, clock }: Runtime, profileId: string, id: string): string {
  const file = photoFile(profileId, id);
  const until = (Math.floor(clock.now() / HOUR_MS) + 2) * HOUR_MS;
  const signature = sign(secret, 'photo', `${file}.${until}`);
  return `${PHOTOS_PREFIX}${file}?until=${until}&signature=${signature}`;
}

export function isLivePhotoLink(runtime: Runtime, file: string, query: URLSearchParams): boolean {
  const until = Number(query.get('until'));
  const signature = query.get('signature') ?? '';
  return (
    until > runtime.clock.now() && isSigned(runtime.secret, 'photo', `${file}.${until}`, signature)
  );
}

interface WithPhotos {
  photoIds: string[];
}

/** Links the photos of those answers. Only one that this profile uploaded gets a URL. */
export async function photoLinker(
  runtime: Runtime,
  profileId: string,
  answers: WithPhotos[],
): Promise<(answer: WithPhotos) => Photo[]> {
  const named = answers.flatMap(({ photoIds }) => photoIds);
  const stored =
    named.length === 0
      ? []
      : await runtime.db
          .select({ id: uploads.id })
          .from(uploads)
          .where(and(eq(uploads.profileId, profileId), anyOf(uploads.id, named)));
  const arrived = new Set(stored.map(({ id }) => id));
  return ({ photoIds }) =>
    photoIds.map((id) => ({ id, url: arrived.has(id) ? photoUrl(runtime, profileId, id) : null }));
}
