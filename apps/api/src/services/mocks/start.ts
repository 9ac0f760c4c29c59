import { randomUUID } from 'node:crypto';
import { attemptAnswers, attempts, sittings, type Transaction } from '@study/db';
import { totalMarks } from '@study/engine';
import {
  HOUR_MS,
  MINUTE_MS,
  type BodyOf,
  type Instant,
  type Profile,
  type Sitting,
  type SittingSummary,
  type startSitting,
} from '@study/shared';
import { and, eq, gt, isNull, or } from 'drizzle-orm';
import { rateLimit } from '#lib/rate-limit';
import type { Runtime } from '#lib/runtime';
import { chapterTestPaper } from '#services/mocks/chapter-test';
import { mockPaper, type SetPaper } from '#services/mocks/mock-paper';
import { promptOf, readSitting } from '#services/mocks/read';
import { findSitting, ofItsAttempt, summaryOf } from '#services/mocks/sitting-rows';
import { submitIfOverdue } from '#services/mocks/submit';
import { lockProfile } from '#services/profiles/lock';

type Wanted = BodyOf<typeof startSitting>;

const limitStarts = rateLimit({ name: 'sittings', calls: 60, perMs: HOUR_MS, store: 'memory' });

/** The sitting that this request already made, or the same mock still under way. */
async function sittingToResume(
  tx: Transaction,
  profileId: string,
  wanted: Wanted,
  now: Instant,
): Promise<string | undefined> {
  const underWay =
    wanted.kind === 'mock'
      ? and(
          eq(attempts.refId, wanted.mockId),
          isNull(attempts.submittedAt),
          gt(sittings.deadline, now),
        )
      : undefined;
  const [found] = await tx
    .select({ id: attempts.id })
    .from(sittings)
    .innerJoin(attempts, ofItsAttempt)
    .where(
      and(
        eq(attempts.profileId, profileId),
        eq(attempts.kind, wanted.kind),
        or(eq(attempts.id, wanted.attemptId), underWay),
      ),
    );
  return found?.id;
}

async function insertSitting(
  tx: Transaction,
  profileId: string,
  wanted: Wanted,
  { title, subjectId, durationMin, paper, questions }: SetPaper,
  startedAt: Instant,
): Promise<Sitting> {
  const { attemptId, kind } = wanted;
  const mockId = wanted.kind === 'mock' ? wanted.mockId : null;
  const writingStartsAt = startedAt + paper.readingMin * MINUTE_MS;
  const deadline = writingStartsAt + durationMin * MINUTE_MS;
  const attempt = { kind, startedAt, submittedAt: null, status: 'inProgress' as const };
  const sitting = { attemptId, subjectId, title, paper, writingStartsAt, deadline };

  await tx.insert(attempts).values({
    ...attempt,
    id: attemptId,
    profileId,
    refId: mockId ?? subjectId,
    maxScore: totalMarks(paper),
  });
  await tx.insert(sittings).values(sitting);
  await tx.insert(attemptAnswers).values(
    questions.map(({ id: questionId, topicId, familyId }) => ({
      id: randomUUID(),
      attemptId,
      profileId,
      questionId,
      topicId,
      familyId,
      timeSpentSec: 0,
      answeredAt: startedAt,
    })),
  );
  const prompts = questions.map(promptOf);
  return { ...attempt, ...sitting, mockId, marks: null, questions: prompts, answers: [] };
}

export async function beginSitting(
  runtime: Runtime,
  profile: Profile,
  wanted: Wanted,
): Promise<Sitting> {
  await limitStarts(runtime, profile.id);
  // The clock starts only once the paper is ready.
  const setPaper =
    wanted.kind === 'mock'
      ? await mockPaper(runtime, profile, wanted.mockId)
      : await chapterTestPaper(runtime, profile, wanted);

  const begun = await runtime.db.transaction(async (tx) => {
    await lockProfile(tx, profile.id);
    const now = runtime.clock.now();
    const resumedId = await sittingToResume(tx, profile.id, wanted, now);
    return resumedId ?? insertSitting(tx, profile.id, wanted, setPaper, now);
  });
  return typeof begun === 'string' ? readSitting(runtime, profile.id, begun) : begun;
}

export async function endReadingTime(
  runtime: Runtime,
  profileId: string,
  attemptId: string,
): Promise<SittingSummary> {
  const { db, clock } = runtime;
  const row = await submitIfOverdue(runtime, await findSitting(db, attemptId, profileId));
  const now = clock.now();
  if (row.submittedAt !== null || row.writingStartsAt <= now) return summaryOf(row);
  const time = { writingStartsAt: now, deadline: now + row.deadline - row.writingStartsAt };
  await db.update(sittings).set(time).where(eq(sittings.attemptId, attemptId));
  return summaryOf({ ...row, ...time });
}
