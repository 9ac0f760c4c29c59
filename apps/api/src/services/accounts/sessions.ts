import { sessions, signInCodes } from '@study/db';
import { DAY_MS, HOUR_MS, type Tokens } from '@study/shared';
import { and, eq, gt, lt, type SQL } from 'drizzle-orm';
import type { Sweep } from '#jobs/types';
import { ApiError } from '#lib/errors';
import type { Runtime } from '#lib/runtime';
import { issueToken } from '#lib/tokens';

/** A device that is not used for this long must sign in again. It outlasts the summer holidays. */
const SESSION_LIFETIME_MS = 90 * DAY_MS;

async function extend(
  runtime: Runtime,
  refreshToken: string,
  condition?: SQL,
): Promise<{ userId: string; tokens: Tokens }> {
  const [session] = await runtime.db
    .update(sessions)
    .set({ expiresAt: new Date(runtime.clock.now() + SESSION_LIFETIME_MS) })
    .where(and(eq(sessions.token, refreshToken), condition))
    .returning({ id: sessions.id, userId: sessions.userId });
  if (!session) throw new ApiError('SIGNED_OUT', 'Sign in again to continue.');
  return {
    userId: session.userId,
    tokens: { token: issueToken(runtime, session.id), refreshToken },
  };
}

/** Takes over a session that better-auth has just made. */
export function beginSession(
  runtime: Runtime,
  refreshToken: string,
): Promise<{ userId: string; tokens: Tokens }> {
  return extend(runtime, refreshToken);
}

/** The refresh token stays the same, so that a reply lost on a weak signal signs nobody out. */
export async function renewSession(runtime: Runtime, refreshToken: string): Promise<Tokens> {
  const unexpired = gt(sessions.expiresAt, new Date(runtime.clock.now()));
  return (await extend(runtime, refreshToken, unexpired)).tokens;
}

export async function endSession({ db }: Runtime, refreshToken: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.token, refreshToken));
}

export const forgetExpiredSignIns: Sweep = {
  name: 'forget expired sign-ins',
  everyMs: HOUR_MS,
  async run({ db, clock }) {
    const now = new Date(clock.now());
    await db.delete(sessions).where(lt(sessions.expiresAt, now));
    await db.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
  },
};
