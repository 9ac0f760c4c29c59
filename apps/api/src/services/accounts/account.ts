import { studentProfiles, users } from '@study/db';
import type { Account, Role } from '@study/shared';
import { and, eq, isNull } from 'drizzle-orm';
import { ApiError } from '#lib/errors';
import type { Runtime } from '#lib/runtime';
import { profileColumns } from '#services/profiles/columns';
import { removePhotos } from '#services/uploads/files';

export async function readAccount({ db }: Runtime, userId: string): Promise<Account> {
  const rows = await db
    .select({ email: users.email, role: users.role, profile: profileColumns })
    .from(users)
    .leftJoin(studentProfiles, eq(studentProfiles.ownerUserId, users.id))
    .where(eq(users.id, userId))
    .orderBy(studentProfiles.createdAt, studentProfiles.id);
  const [user] = rows;
  if (!user) throw new ApiError('SIGNED_OUT', 'This account has been deleted.');
  const profiles = rows.flatMap(({ profile }) => profile ?? []);
  return { id: userId, email: user.email, role: user.role, profiles };
}

/** The choice is made once. Sending the same one again is a retry, and succeeds. */
export async function chooseOwnRole(
  runtime: Runtime,
  userId: string,
  role: 'student' | 'parent',
): Promise<Account> {
  await runtime.db
    .update(users)
    .set({ role })
    .where(and(eq(users.id, userId), isNull(users.role)));
  const account = await readAccount(runtime, userId);
  if (account.role !== role) {
    throw new ApiError('CONFLICT', `This account's role is already ${account.role}.`);
  }
  return account;
}

/** Makes the account if that address has not signed in yet. Only its owner can sign in to it. */
export async function grantRole(
  { db }: Runtime,
  email: string,
  role: Role,
  subjectKeys: string[] = [],
): Promise<void> {
  await db
    .insert(users)
    .values({ email, emailVerified: true, role, subjectKeys })
    .onConflictDoUpdate({ target: users.email, set: { role, subjectKeys } });
}

/** Its sessions and profiles go with it, and all that they own. */
export async function removeAccount(runtime: Runtime, userId: string): Promise<void> {
  const { profiles } = await readAccount(runtime, userId);
  await runtime.db.delete(users).where(eq(users.id, userId));
  await removePhotos(
    runtime,
    profiles.map(({ id }) => id),
  );
}
