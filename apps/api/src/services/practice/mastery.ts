import { attemptAnswers, mastery, questions, type Transaction } from '@study/db';
import { recordAnswer, startingProgress } from '@study/engine';
import type { Instant, TopicProgress } from '@study/shared';
import { and, eq, gt, inArray, isNotNull, or, sql } from 'drizzle-orm';

type MasteryRow = typeof mastery.$inferSelect;

/** An answer that was just logged, marked or marked again. */
export interface ChangedAnswer {
  topicId: string;
  /** If its time changed too, the earlier of the two. */
  answeredAt: Instant;
}

/** One statement creates the missing rows, locks them all, and reads them as they now stand. */
function lockRows(tx: Transaction, profileId: string, topicIds: string[]): Promise<MasteryRow[]> {
  return tx
    .insert(mastery)
    .values(topicIds.map((nodeId) => ({ profileId, nodeId, value: 0, updatedAt: 0 })))
    .onConflictDoUpdate({ target: [mastery.profileId, mastery.nodeId], set: { profileId } })
    .returning();
}

/** The stored fold carries on, unless an answer changed in the part of the log that it covers. */
function foldStart(row: MasteryRow, changed: readonly ChangedAnswer[]): TopicProgress {
  const { nodeId, value, attempts, credit, missesRunning, reviews, updatedAt } = row;
  const late = changed.some(
    (answer) => answer.topicId === nodeId && answer.answeredAt <= updatedAt,
  );
  if (late) return startingProgress(row.initialValue);
  return { mastery: value, answers: attempts, credit, missesRunning, reviews, updatedAt };
}

async function foldLog(
  tx: Transaction,
  profileId: string,
  folds: Map<string, TopicProgress>,
): Promise<void> {
  const { topicId, familyId, questionId, credit, hinted, answeredAt } = attemptAnswers;
  const unfolded = [...folds].map(([id, fold]) =>
    and(eq(topicId, id), gt(answeredAt, fold.updatedAt)),
  );
  const log = await tx
    .select({ topicId, familyId, questionId, credit, hinted, answeredAt, type: questions.type })
    .from(attemptAnswers)
    .innerJoin(questions, eq(questions.id, questionId))
    .where(and(eq(attemptAnswers.profileId, profileId), isNotNull(credit), or(...unfolded)))
    .orderBy(answeredAt, attemptAnswers.id);
  for (const answer of log) {
    const marked = {
      ...answer,
      credit: answer.credit ?? 0,
      subjective: answer.type === 'subjective',
    };
    folds.set(answer.topicId, recordAnswer(folds.get(answer.topicId), marked));
  }
}

/**
 * Brings mastery and the notebook up to date with the answer log, in three statements. Call it in
 * the transaction that wrote the answers, after writing them.
 */
export async function updateMastery(
  tx: Transaction,
  profileId: string,
  changed: readonly ChangedAnswer[],
): Promise<void> {
  // Locking in one order keeps two phones' syncs from deadlocking.
  const topicIds = [...new Set(changed.map(({ topicId }) => topicId))].sort();
  if (topicIds.length === 0) return;
  const rows = await lockRows(tx, profileId, topicIds);
  const folds = new Map(rows.map((row) => [row.nodeId, foldStart(row, changed)]));
  await foldLog(tx, profileId, folds);

  await tx
    .insert(mastery)
    .values(
      [...folds].map(([nodeId, { mastery: value, answers: attempts, ...rest }]) => ({
        profileId,
        nodeId,
        value,
        attempts,
        ...rest,
      })),
    )
    .onConflictDoUpdate({
      target: [mastery.profileId, mastery.nodeId],
      set: {
        value: sql`excluded.value`,
        attempts: sql`excluded.attempts`,
        credit: sql`excluded.credit`,
        missesRunning: sql`excluded.misses_running`,
        reviews: sql`excluded.reviews`,
        updatedAt: sql`excluded.updated_at`,
      },
    });

  // A topic whose answers were all blank or unmarked has not been studied.
  const untouched = rows
    .filter((row) => row.initialValue === 0 && folds.get(row.nodeId)?.answers === 0)
    .map(({ nodeId }) => nodeId);
  if (untouched.length === 0) return;
  await tx
    .delete(mastery)
    .where(and(eq(mastery.profileId, profileId), inArray(mastery.nodeId, untouched)));
}
