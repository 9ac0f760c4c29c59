import { attempts, sittings, syllabusNodes } from '@study/db';
import { passagesOf, placeQuestions, scorePaper } from '@study/engine';
import {
  GRADING,
  MINUTE_MS,
  type claimScript,
  type Instant,
  type ResponseOf,
  type ScriptSummary,
} from '@study/shared';
import { and, eq, gt, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import { anyOf } from '#lib/any-of';
import type { User } from '#lib/authorise';
import { ApiError, notFound } from '#lib/errors';
import type { Runtime } from '#lib/runtime';
import { questionsOfPaper } from '#services/mocks/read';
import {
  findSitting,
  ofItsAttempt,
  readAnswers,
  wasAttempted,
  type AnswerRow,
  type SittingRow,
} from '#services/mocks/sitting-rows';
import { photoLinker } from '#services/uploads/photos';

const QUEUE_LENGTH = 50;

export function claimFrom(
  now: Instant,
  teacher: User,
): Pick<SittingRow, 'claimedBy' | 'claimedUntil'> {
  return { claimedBy: teacher.id, claimedUntil: now + GRADING.claimMinutes * MINUTE_MS };
}

function isFreeFor(teacher: User, now: Instant): SQL | undefined {
  const { claimedBy, claimedUntil } = sittings;
  return or(isNull(claimedBy), eq(claimedBy, teacher.id), lte(claimedUntil, now));
}

function scriptsFor(
  { db }: Runtime,
  teacher: User,
  which: SQL | undefined,
): Promise<ScriptSummary[]> {
  const { attemptId, title, waiting } = sittings;
  const { title: subject, subjectKey, board, classLevel } = syllabusNodes;
  const submittedAt = sql`${attempts.submittedAt}`.mapWith(attempts.submittedAt);
  const isTaught =
    teacher.subjectKeys.length > 0 ? anyOf(subjectKey, teacher.subjectKeys) : undefined;
  return db
    .select({ attemptId, title, subject, board, classLevel, submittedAt, waiting })
    .from(sittings)
    .innerJoin(attempts, ofItsAttempt)
    .innerJoin(syllabusNodes, eq(syllabusNodes.id, sittings.subjectId))
    .where(and(gt(waiting, 0), isTaught, which))
    .orderBy(attempts.submittedAt)
    .limit(QUEUE_LENGTH);
}

export function readQueue(runtime: Runtime, teacher: User): Promise<ScriptSummary[]> {
  return scriptsFor(runtime, teacher, isFreeFor(teacher, runtime.clock.now()));
}

export function waitingAnswers({ paper }: SittingRow, answers: AnswerRow[]): AnswerRow[] {
  const { waiting } = scorePaper(
    paper,
    answers.map((one) => ({ ...one, attempted: wasAttempted(one), awarded: one.marksAwarded })),
  );
  return answers.filter(({ questionId }) => waiting.includes(questionId));
}

export async function takeScript(
  runtime: Runtime,
  teacher: User,
  attemptId: string,
): Promise<ResponseOf<typeof claimScript>> {
  const { db, clock } = runtime;
  const isThisOne = eq(sittings.attemptId, attemptId);
  const [summary] = await scriptsFor(runtime, teacher, isThisOne);
  if (!summary) throw notFound('script');
  const claimed = await db
    .update(sittings)
    .set(claimFrom(clock.now(), teacher))
    .where(and(isThisOne, isFreeFor(teacher, clock.now())))
    .returning({ attemptId: sittings.attemptId });
  if (claimed.length === 0)
    throw new ApiError('CONFLICT', 'Another teacher is marking this script.');

  const sitting = await findSitting(db, attemptId);
  const waiting = waitingAnswers(sitting, await readAnswers(db, attemptId));
  const photosOf = await photoLinker(runtime, sitting.profileId, waiting);
  const questions = await questionsOfPaper(runtime, sitting.paper);
  const answers = placeQuestions(sitting.paper).flatMap((placed, index) => {
    const answer = waiting.find(({ questionId }) => questionId === placed.questionId);
    const question = questions[index];
    if (!answer || !question) return [];
    return {
      label: placed.label,
      passages: passagesOf(placed),
      question,
      response: answer.response ?? '',
      photos: photosOf(answer),
      blank: !wasAttempted(answer),
    };
  });
  return { ...summary, answers };
}

export async function putBackScript(
  { db }: Runtime,
  teacher: User,
  attemptId: string,
): Promise<void> {
  await db
    .update(sittings)
    .set({ claimedBy: null })
    .where(and(eq(sittings.attemptId, attemptId), eq(sittings.claimedBy, teacher.id)));
}
