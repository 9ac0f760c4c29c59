import { attemptAnswers, attempts, questions, sittings, type Transaction } from '@study/db';
import { markResponse, marksLost, placeQuestions, scorePaper, type Markable } from '@study/engine';
import type { Instant } from '@study/shared';
import { eq, sql } from 'drizzle-orm';
import { wasAttempted, type AnswerRow, type SittingRow } from '#services/mocks/sitting-rows';
import { updateMastery } from '#services/practice/mastery';

type Marks = Pick<AnswerRow, 'correct' | 'marksAwarded' | 'credit'>;

/** A blank or unreadable answer earns nothing, and has no credit, so it leaves mastery alone. */
function marksFor(answer: AnswerRow, question: Markable, most: number): Marks {
  if (question.type === 'subjective') {
    const { marksAwarded } = answer;
    const counts = marksAwarded !== null && (marksAwarded > 0 || wasAttempted(answer));
    const credit = counts ? marksAwarded / most : null;
    return { marksAwarded, credit, correct: credit === null ? null : credit === 1 };
  }
  const verdict = markResponse(question, answer.response ?? '');
  if (verdict === 'unreadable') return { correct: null, marksAwarded: 0, credit: null };
  const correct = verdict === 'correct';
  return { correct, marksAwarded: correct ? most : 0, credit: Number(correct) };
}

async function storeMarks(tx: Transaction, answers: AnswerRow[]): Promise<void> {
  if (answers.length === 0) return;
  const marks = answers.map(({ id, correct, marksAwarded, credit, answeredAt }) => ({
    id,
    correct,
    awarded: marksAwarded,
    credit,
    answered: new Date(answeredAt),
  }));
  await tx.execute(sql`
    update ${attemptAnswers} as answer
    set correct = marked.correct, marks_awarded = marked.awarded, credit = marked.credit,
      answered_at = marked.answered
    from json_to_recordset(${JSON.stringify(marks)}::text::json)
      as marked(id uuid, correct boolean, awarded float8, credit float8, answered timestamptz)
    where answer.id = marked.id`);
}

/**
 * Marks a submitted paper as it now stands, and brings its score, status and the child's mastery
 * into line. Call it with the profile locked, after any change to its answers or their marks.
 */
export async function rescore(
  tx: Transaction,
  sitting: SittingRow,
  submittedAt: Instant,
): Promise<SittingRow> {
  const { attemptId, profileId, paper } = sitting;
  const { type, answerKey, options, form } = questions;
  const rows = await tx
    .select({ before: attemptAnswers, question: { type, answerKey, options, form } })
    .from(attemptAnswers)
    .innerJoin(questions, eq(questions.id, attemptAnswers.questionId))
    .where(eq(attemptAnswers.attemptId, attemptId));

  const worth = new Map(placeQuestions(paper).map(({ questionId, marks }) => [questionId, marks]));
  const marked = rows.map(({ before, question }) => {
    const marks = marksFor(before, question, worth.get(before.questionId) ?? 0);
    const answeredAt = Math.min(before.savedAt ?? submittedAt, submittedAt);
    return { before, after: { ...before, ...marks, answeredAt } };
  });
  const changed = marked.filter(
    ({ before, after }) =>
      before.credit !== after.credit || before.marksAwarded !== after.marksAwarded,
  );
  await storeMarks(
    tx,
    changed.map(({ after }) => after),
  );
  await updateMastery(
    tx,
    profileId,
    changed
      .filter(({ before, after }) => before.credit !== after.credit)
      .map(({ before, after }) => (before.credit === null ? after : before)),
  );

  const answers = marked.map(({ after }) => ({
    ...after,
    attempted: wasAttempted(after),
    awarded: after.marksAwarded,
  }));
  const { score, outOf, counted, waiting } = scorePaper(paper, answers);
  const status: SittingRow['status'] = waiting.length > 0 ? 'grading' : 'graded';
  const outcome = { outOf, lost: marksLost(counted, answers), waiting: waiting.length };
  await tx.update(attempts).set({ submittedAt, status, score }).where(eq(attempts.id, attemptId));
  await tx.update(sittings).set(outcome).where(eq(sittings.attemptId, attemptId));
  return { ...sitting, ...outcome, submittedAt, status, score };
}
