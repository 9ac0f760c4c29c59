import { attempts } from '@study/db';
import type { SyncItemOf } from '@study/shared';
import { and, eq, isNull } from 'drizzle-orm';
import { notFound } from '#lib/errors';
import {
  answerableQuestions,
  logAnswers,
  markedRow,
  type AnswerRow,
} from '#services/practice/marking';
import type { SyncContext, SyncHandler } from '#services/sync/types';

type Submission = SyncItemOf<'testSubmission'>;

/** Creates the attempt too, if the phone drew the test offline. False if it was not open. */
async function handIn(
  context: SyncContext,
  item: Submission,
  score: number,
  maxScore: number,
): Promise<boolean> {
  const { tx, profile, refuse } = context;
  const { attemptId: id, attemptKind: kind, refId, updatedAt: submittedAt } = item;
  const result = { submittedAt, status: 'graded', score, maxScore } as const;
  const isOwn = and(eq(attempts.profileId, profile.id), eq(attempts.kind, kind));
  const startedAt = Math.min(item.startedAt, submittedAt);
  const handedIn = await tx
    .insert(attempts)
    .values({ ...result, id, profileId: profile.id, kind, refId, startedAt })
    .onConflictDoUpdate({
      target: attempts.id,
      set: result,
      setWhere: and(isOwn, isNull(attempts.submittedAt)),
    })
    .returning({ id: attempts.id });
  if (handedIn.length > 0) return true;

  const isRepeat = (await tx.$count(attempts, and(eq(attempts.id, id), isOwn))) > 0;
  if (!isRepeat) refuse(item, notFound('test'));
  return false;
}

export const storeTestSubmissions: SyncHandler<'testSubmission'> = async (context, items) => {
  const answerable = await answerableQuestions(
    context,
    items.flatMap(({ answers }) => answers.map(({ questionId }) => questionId)),
  );
  const logged: AnswerRow[] = [];
  for (const item of items) {
    const { attemptId, answers, updatedAt } = item;
    const marked = answers.flatMap((answer, index) => {
      const question = answerable.get(answer.questionId);
      // A millisecond apart, so that the log folds them in the test's order, as the phone did.
      const answeredAt = updatedAt - (answers.length - 1 - index);
      if (!question) return [];
      return {
        marks: question.marks,
        row: markedRow(context.profile.id, question, { ...answer, attemptId, answeredAt }),
      };
    });
    if (marked.length === 0 || marked.length < answers.length) {
      context.refuse(item, notFound('question'));
      continue;
    }
    const score = marked.reduce((sum, { row }) => sum + row.marksAwarded, 0);
    const maxScore = marked.reduce((sum, { marks }) => sum + marks, 0);
    if (await handIn(context, item, score, maxScore)) logged.push(...marked.map(({ row }) => row));
  }
  await logAnswers(context, logged);
};
