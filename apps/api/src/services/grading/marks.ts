import { attemptAnswers, sittings } from '@study/db';
import { placeQuestions } from '@study/engine';
import { marksSchemaUpTo, type Grade } from '@study/shared';
import { and, eq } from 'drizzle-orm';
import { anyOf } from '#lib/any-of';
import type { User } from '#lib/authorise';
import { ApiError, notFound } from '#lib/errors';
import type { Runtime } from '#lib/runtime';
import { claimFrom, waitingAnswers } from '#services/grading/scripts';
import { rescore } from '#services/mocks/rescore';
import {
  findSitting,
  readAnswers,
  wasAttempted,
  type AnswerRow,
  type SittingRow,
} from '#services/mocks/sitting-rows';
import { lockProfile } from '#services/profiles/lock';

interface Waiting {
  waiting: number;
}

/** Gives one grade to the answers that `pick` chooses, if the teacher still holds the script. */
function award(
  { db, clock }: Runtime,
  teacher: User,
  attemptId: string,
  { marks, comment }: Grade,
  pick: (sitting: SittingRow, answers: AnswerRow[]) => AnswerRow[],
): Promise<Waiting> {
  return db.transaction(async (tx) => {
    const sitting = await findSitting(tx, attemptId);
    await lockProfile(tx, sitting.profileId);
    const held = await tx
      .update(sittings)
      .set(claimFrom(clock.now(), teacher))
      .where(and(eq(sittings.attemptId, attemptId), eq(sittings.claimedBy, teacher.id)))
      .returning({ attemptId: sittings.attemptId });
    if (held.length === 0 || sitting.submittedAt === null) {
      throw new ApiError(
        'CONFLICT',
        'This script has changed, or another teacher has it. Open it again.',
      );
    }

    const ids = pick(sitting, await readAnswers(tx, attemptId)).map(({ id }) => id);
    await tx
      .update(attemptAnswers)
      .set({ marksAwarded: marks, comment: comment || null, graderId: teacher.id })
      .where(anyOf(attemptAnswers.id, ids));
    const { waiting } = await rescore(tx, sitting, sitting.submittedAt);
    return { waiting };
  });
}

/** A teacher may correct their own marks, and nobody else's. */
export function markAnswer(
  runtime: Runtime,
  teacher: User,
  { attemptId, questionId }: { attemptId: string; questionId: string },
  grade: Grade,
): Promise<Waiting> {
  return award(runtime, teacher, attemptId, grade, (sitting, answers) => {
    const placed = placeQuestions(sitting.paper).find((one) => one.questionId === questionId);
    const answer = answers.find((one) => one.questionId === questionId);
    if (!placed || !answer) throw notFound('answer');
    if (answer.graderId !== teacher.id && !waitingAnswers(sitting, answers).includes(answer)) {
      throw new ApiError('CONFLICT', 'That answer is not waiting for marks.');
    }
    if (!marksSchemaUpTo(placed.marks).safeParse(grade.marks).success) {
      throw new ApiError('INVALID', `Give at most ${placed.marks} for this question.`);
    }
    return [answer];
  });
}

export function zeroBlanks(runtime: Runtime, teacher: User, attemptId: string): Promise<Waiting> {
  return award(runtime, teacher, attemptId, { marks: 0, comment: '' }, (sitting, answers) =>
    waitingAnswers(sitting, answers).filter((answer) => !wasAttempted(answer)),
  );
}
