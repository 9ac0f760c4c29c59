import { studentProfiles, users } from '@study/db';
import { LIMITS, type BodyOf, type Profile, type createProfile } from '@study/shared';
import { eq } from 'drizzle-orm';
import { ApiError, notFound } from '#lib/errors';
import type { Runtime } from '#lib/runtime';
import { profileColumns } from '#services/profiles/columns';
import { removePhotos } from '#services/uploads/files';

export function addProfile(
  { db, clock }: Runtime,
  ownerUserId: string,
  draft: BodyOf<typeof createProfile>,
): Promise<Profile> {
  return db.transaction(async (tx) => {
    // Locking the owner makes two racing requests count one after the other.
    const [owner] = await tx
      .select({ role: users.role })
      .from(users)
      .where(eq(users.id, ownerUserId))
      .for('no key update');
    const owned = await tx
      .select(profileColumns)
      .from(studentProfiles)
      .where(eq(studentProfiles.ownerUserId, ownerUserId));

    const retried = owned.find(({ id }) => id === draft.id);
    if (retried) return retried;
    if (owner?.role === 'parent' && owned.length >= LIMITS.profilesPerParent) {
      throw new ApiError(
        'CONFLICT',
        `A parent can have up to ${LIMITS.profilesPerParent} profiles.`,
      );
    }
    if (owner?.role !== 'parent' && owned.length >= LIMITS.profilesPerStudent) {
      throw new ApiError('CONFLICT', 'A student account has one profile.');
    }

    const [added] = await tx
      .insert(studentProfiles)
      .values({ ...draft, ownerUserId, createdAt: clock.now() })
      .onConflictDoNothing()
      .returning(profileColumns);
    if (!added) throw new ApiError('CONFLICT', 'That profile id is taken.');
    return added;
  });
}

/** A change of board or class keeps the history. */
export async function changeProfile(
  { db }: Runtime,
  profile: Profile,
  changes: Partial<Omit<Profile, 'id'>>,
): Promise<Profile> {
  if (Object.keys(changes).length === 0) return profile;
  const [changed] = await db
    .update(studentProfiles)
    .set(changes)
    .where(eq(studentProfiles.id, profile.id))
    .returning(profileColumns);
  if (!changed) throw notFound('profile');
  return changed;
}

/** Its attempts, progress, doubts, messages and photos go with it. */
export async function removeProfile(runtime: Runtime, profileId: string): Promise<void> {
  await runtime.db.delete(studentProfiles).where(eq(studentProfiles.id, profileId));
  await removePhotos(runtime, [profileId]);
}
