import { sessions, studentProfiles, users } from '@study/db';
import { MINUTE_MS, type Access, type Profile, type Role } from '@study/shared';
import { and, eq, sql } from 'drizzle-orm';
import { ApiError, notFound } from '#lib/errors';
import { rateLimit } from '#lib/rate-limit';
import { perRuntime, type Runtime } from '#lib/runtime';
import { sessionIdOf } from '#lib/tokens';
import { profileColumns } from '#services/profiles/columns';

export interface User {
  id: string;
  email: string;
  role: Role | null;
  /** A teacher's subjects. Empty means all. */
  subjectKeys: string[];
}

type SignedInAccess = Exclude<Access, 'public'>;

/** What a handler knows of its caller, at each level of access. */
export type CallerOf<A extends Access> = A extends 'public'
  ? object
  : A extends 'profile'
    ? { user: User; profile: Profile }
    : { user: User };

const ROLES_WITH: Record<SignedInAccess, readonly (Role | null)[]> = {
  account: [null, 'student', 'parent', 'teacher', 'editor'],
  family: ['student', 'parent'],
  profile: ['student', 'parent'],
  teacher: ['teacher'],
  editor: ['editor'],
};

const limitAccount = rateLimit({ name: 'account', calls: 6000, perMs: MINUTE_MS, store: 'memory' });

const callerQuery = perRuntime('caller query', ({ db }) =>
  db
    .select({
      user: { id: users.id, email: users.email, role: users.role, subjectKeys: users.subjectKeys },
      profile: profileColumns,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(
      studentProfiles,
      and(
        eq(studentProfiles.id, sql.placeholder('profileId')),
        eq(studentProfiles.ownerUserId, users.id),
      ),
    )
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('caller'),
);

/**
 * Checks the session, the user's present role and the profile's owner in one statement, so a
 * sign-out or a change of role takes effect at once.
 */
export async function authorise<A extends SignedInAccess>(
  runtime: Runtime,
  access: A,
  authorization: string | null | undefined,
  profileId: string | null = null,
): Promise<CallerOf<A>> {
  const sessionId = sessionIdOf(runtime, authorization?.replace(/^Bearer /i, '') ?? '');
  const [caller] = sessionId ? await callerQuery(runtime).execute({ sessionId, profileId }) : [];
  if (!caller) throw new ApiError('SIGNED_OUT', 'Sign in to continue.');

  await limitAccount(runtime, caller.user.id);
  if (!ROLES_WITH[access].includes(caller.user.role)) {
    throw new ApiError('WRONG_ROLE', 'This kind of account cannot do that.');
  }
  if (access === 'profile' && !caller.profile) throw notFound('profile');
  return caller as CallerOf<A>;
}
