import { attempts, sittings, type Db } from '@study/db';
import type { MockOutcome } from '@study/shared';
import { and, desc, eq, isNotNull, lte, sql } from 'drizzle-orm';
import { ofItsAttempt } from '#services/mocks/sitting-rows';

const MOCKS_COUNTED = 3;

/** The last few submitted mocks of each subject, newest first. A chapter test is not a mock. */
export async function readMockOutcomes(db: Db, profileId: string): Promise<MockOutcome[]> {
  const { attemptId, subjectId, outOf, lost, waiting } = sittings;
  const { submittedAt, score } = attempts;
  const recency = sql`row_number() over (partition by ${subjectId} order by ${submittedAt} desc)`;
  const submitted = db
    .select({
      attemptId,
      subjectId,
      submittedAt,
      score,
      outOf,
      lost,
      waiting,
      recency: recency.as('recency'),
    })
    .from(sittings)
    .innerJoin(attempts, ofItsAttempt)
    .where(
      and(eq(attempts.profileId, profileId), eq(attempts.kind, 'mock'), isNotNull(submittedAt)),
    )
    .as('submitted');
  const rows = await db
    .select()
    .from(submitted)
    .where(lte(submitted.recency, MOCKS_COUNTED))
    .orderBy(desc(submitted.submittedAt));

  return rows.map((row) => ({
    attemptId: row.attemptId,
    subjectId: row.subjectId,
    submittedAt: row.submittedAt ?? 0,
    score: row.score ?? 0,
    outOf: row.outOf ?? 0,
    provisional: row.waiting > 0,
    lost: row.lost,
  }));
}
