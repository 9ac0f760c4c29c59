import { attemptAnswers, attempts, questions } from '@study/db';
import type { SyncItemOf } from '@study/shared';
import { and, eq, sql } from 'drizzle-orm';
import { anyOf } from '#lib/any-of';
import { notFound } from '#lib/errors';
import { answerableQuestions, logAnswers, markedRow } from '#services/practice/marking';
import type { SyncContext, SyncHandler } from '#services/sync/types';

/** Creates the runs that are new. Returns the ids that name this profile's own practice runs. */
async function claimRuns(
  { tx, profile }: SyncContext,
  items: SyncItemOf<'answer'>[],
): Promise<string[]> {
  const startOf = new Map(
    items.toReversed().map(({ attemptId, updatedAt }) => [attemptId, updatedAt]),
  );
  const run = {
    profileId: profile.id,
    kind: 'practice',
    status: 'inProgress',
    maxScore: 0,
  } as const;
  const claimed = await tx
    .insert(attempts)
    .values([...startOf].map(([id, startedAt]) => ({ ...run, id, startedAt })))
    .onConflictDoUpdate({
      target: attempts.id,
      set: { startedAt: sql`least(${attempts.startedAt}, excluded.started_at)` },
      setWhere: and(eq(attempts.profileId, profile.id), eq(attempts.kind, 'practice')),
    })
    .returning({ id: attempts.id });
  return claimed.map(({ id }) => id);
}

export const storeAnswers: SyncHandler<'answer'> = async (context, items) => {
  const { tx, profile, refuse } = context;
  const answerable = await answerableQuestions(
    context,
    items.map(({ questionId }) => questionId),
  );
  const known = items.filter(({ questionId }) => answerable.has(questionId));
  const runIds = known.length > 0 ? await claimRuns(context, known) : [];

  const rows = items.flatMap((item) => {
    const question = answerable.get(item.questionId);
    if (question && runIds.includes(item.attemptId)) {
      return markedRow(profile.id, question, { ...item, answeredAt: item.updatedAt });
    }
    refuse(item, notFound(question ? 'practice run' : 'question'));
    return [];
  });
  if (rows.length === 0) return;
  await logAnswers(context, rows);

  await tx.execute(sql`
    update ${attempts} set (score, max_score) = (
      select coalesce(sum(given.marks_awarded), 0), coalesce(sum(asked.marks), 0)
      from ${attemptAnswers} as given join ${questions} as asked on asked.id = given.question_id
      where given.attempt_id = ${attempts.id} and given.credit is not null)
    where ${anyOf(attempts.id, runIds)}`);
};
