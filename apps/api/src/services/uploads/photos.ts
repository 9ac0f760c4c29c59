import { uploads } from '@study/db';
import type { Photo } from '@study/shared';
import { and, eq } from 'drizzle-orm';
import { anyOf } from '#lib/any-of';
import type { Runtime } from '#lib/runtime';
import { signedLink } from '#lib/signed-links';
import { photoFile } from '#services/uploads/files';

export const PHOTOS_PREFIX = '/uploads/';

export function photoUrl(runtime: Runtime, profileId: string, id: string): string {
  return PHOTOS_PREFIX + signedLink(runtime, 'photo', photoFile(profileId, id));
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
