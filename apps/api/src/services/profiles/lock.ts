import { studentProfiles, type Transaction } from '@study/db';
import { eq } from 'drizzle-orm';
import { notFound } from '#lib/errors';

/** Makes the profile's other writers wait until this transaction ends, on any server. */
export async function lockProfile(tx: Transaction, profileId: string): Promise<void> {
  const locked = await tx
    .select({ id: studentProfiles.id })
    .from(studentProfiles)
    .where(eq(studentProfiles.id, profileId))
    .for('no key update');
  if (locked.length === 0) throw notFound('profile');
}
