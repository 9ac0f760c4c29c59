import { studySessions } from '@study/db';
import { dayOf, type SyncItemOf } from '@study/shared';
import { sql } from 'drizzle-orm';
import type { SyncHandler } from '#services/sync/types';

/** Each item carries its sitting's running total, so the largest is the latest. */
export const storeStudyTime: SyncHandler<'studyTime'> = async ({ tx, profile, now }, items) => {
  const longest = new Map<string, SyncItemOf<'studyTime'>>();
  for (const item of items.toSorted((a, b) => a.seconds - b.seconds)) {
    longest.set(item.sessionId, item);
  }

  const today = dayOf(now);
  await tx
    .insert(studySessions)
    .values(
      [...longest.values()].map(({ sessionId, day, block, seconds }) => ({
        profileId: profile.id,
        id: sessionId,
        date: day > today ? today : day,
        block,
        seconds,
      })),
    )
    .onConflictDoUpdate({
      target: [studySessions.profileId, studySessions.id],
      set: { seconds: sql`greatest(${studySessions.seconds}, excluded.seconds)` },
    });
};
