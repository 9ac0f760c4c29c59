import { sittings } from '@study/db';
import { placeQuestions } from '@study/engine';
import type { Paper, Question, QuestionPrompt, Sitting, SittingResults } from '@study/shared';
import { eq } from 'drizzle-orm';
import { ApiError } from '#lib/errors';
import type { Runtime } from '#lib/runtime';
import { findSitting, readAnswers, summaryOf, wasAttempted } from '#services/mocks/sitting-rows';
import { submitIfOverdue } from '#services/mocks/submit';
import { readFinished } from '#services/practice/finished';
import { lockProfile } from '#services/profiles/lock';
import { photoLinker } from '#services/uploads/photos';

/** In the order printed, each worth what this paper gives it. */
export async function questionsOfPaper(runtime: Runtime, paper: Paper): Promise<Question[]> {
  const placed = placeQuestions(paper);
  const finished = await readFinished(
    runtime,
    placed.map(({ questionId }) => questionId),
  );
  return placed.map(({ questionId, marks }) => {
    const question = finished.find(({ id }) => id === questionId);
    if (!question) throw new Error(`The paper's question ${questionId} does not exist`);
    return { ...question, marks };
  });
}

/** Names what may be sent, so that a field added to questions later stays on the server. */
export function promptOf(question: Question): QuestionPrompt {
  const { id, topicId, type, marks, stem, options, form, spoken, sourceYear } = question;
  return { id, topicId, type, marks, stem, options, form, spoken, sourceYear };
}

export async function readSitting(
  runtime: Runtime,
  profileId: string,
  attemptId: string,
): Promise<Sitting> {
  const row = await submitIfOverdue(runtime, await findSitting(runtime.db, attemptId, profileId));
  const answers = await readAnswers(runtime.db, attemptId);
  const photosOf = await photoLinker(runtime, profileId, answers);
  return {
    ...summaryOf(row),
    paper: row.paper,
    questions: (await questionsOfPaper(runtime, row.paper)).map(promptOf),
    answers: answers.flatMap((answer) => {
      const { questionId, response, flagged, timeSpentSec, savedAt: updatedAt } = answer;
      if (updatedAt === null) return [];
      const photos = photosOf(answer);
      return { questionId, response: response ?? '', photos, flagged, timeSpentSec, updatedAt };
    }),
  };
}

export async function revealResults(
  runtime: Runtime,
  profileId: string,
  attemptId: string,
): Promise<SittingResults> {
  const { db, clock } = runtime;
  let row = await submitIfOverdue(runtime, await findSitting(db, attemptId, profileId));
  if (row.submittedAt === null)
    throw new ApiError('CONFLICT', 'Submit the paper to see its results.');
  if (row.resultsOpenedAt === null) {
    row = await db.transaction(async (tx) => {
      // A held-back answer lands wholly before this, or is refused.
      await lockProfile(tx, profileId);
      const opened = { resultsOpenedAt: clock.now() };
      await tx.update(sittings).set(opened).where(eq(sittings.attemptId, attemptId));
      return findSitting(tx, attemptId);
    });
  }

  const answers = await readAnswers(db, attemptId);
  const photosOf = await photoLinker(runtime, profileId, answers);
  return {
    ...summaryOf(row),
    paper: row.paper,
    questions: await questionsOfPaper(runtime, row.paper),
    answers: answers.map((answer) => ({
      questionId: answer.questionId,
      topicId: answer.topicId,
      response: answer.response ?? '',
      photos: photosOf(answer),
      timeSpentSec: answer.timeSpentSec,
      attempted: wasAttempted(answer),
      awarded: answer.marksAwarded,
      comment: answer.comment,
    })),
  };
}
