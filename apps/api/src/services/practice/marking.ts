import { attemptAnswers, mastery, questions, syllabusNodes } from '@study/db';
import { markResponse, type Markable } from '@study/engine';
import type { Instant } from '@study/shared';
import { and, eq, exists, isNotNull, or } from 'drizzle-orm';
import { anyOf } from '#lib/any-of';
import { updateMastery } from '#services/practice/mastery';
import { isOpenToPractice } from '#services/practice/released';
import type { SyncContext } from '#services/sync/types';

export type AnswerRow = typeof attemptAnswers.$inferInsert & { marksAwarded: number };
export type Answerable = Markable & {
  id: string;
  topicId: string;
  familyId: string;
  marks: number;
};

/**
 * Those of the questions that this profile may have been given. An answer made offline still counts
 * if its question has since been edited or withdrawn, or if the child has since changed class.
 */
export async function answerableQuestions(
  { tx, profile }: SyncContext,
  questionIds: string[],
): Promise<Map<string, Answerable>> {
  const { id, topicId, familyId, type, options, answerKey, form, marks } = questions;
  const inClass = and(
    eq(syllabusNodes.board, profile.board),
    eq(syllabusNodes.classLevel, profile.classLevel),
  );
  const studied = tx
    .select()
    .from(mastery)
    .where(and(eq(mastery.profileId, profile.id), eq(mastery.nodeId, topicId)));
  const rows = await tx
    .select({ id, topicId, familyId, type, options, answerKey, form, marks })
    .from(questions)
    .innerJoin(syllabusNodes, eq(syllabusNodes.id, topicId))
    .where(
      and(
        anyOf(id, questionIds),
        isOpenToPractice(profile.id),
        or(eq(questions.published, true), isNotNull(questions.finished)),
        or(inClass, exists(studied)),
      ),
    );
  return new Map(rows.map((row) => [row.id, row]));
}

interface Given {
  id: string;
  attemptId: string;
  response: string;
  timeSpentSec: number;
  hinted?: boolean;
  answeredAt: Instant;
}

/** The server's own marking. What the phone says of the verdict and the topic is not used. */
export function markedRow(profileId: string, question: Answerable, given: Given): AnswerRow {
  const { id, attemptId, response, timeSpentSec, hinted = false, answeredAt } = given;
  const verdict = markResponse(question, response);
  const correct = verdict === 'unreadable' ? null : verdict === 'correct';
  return {
    id,
    attemptId,
    profileId,
    questionId: question.id,
    topicId: question.topicId,
    familyId: question.familyId,
    response: response === '' ? null : response,
    hinted,
    correct,
    credit: correct === null ? null : Number(correct),
    marksAwarded: correct ? question.marks : 0,
    timeSpentSec,
    answeredAt,
  };
}

/** Appends the answers that the log does not hold yet, and folds them into mastery. */
export async function logAnswers({ tx, profile }: SyncContext, rows: AnswerRow[]): Promise<void> {
  if (rows.length === 0) return;
  const { topicId, answeredAt, credit } = attemptAnswers;
  const added = await tx
    .insert(attemptAnswers)
    .values(rows)
    .onConflictDoNothing()
    .returning({ topicId, answeredAt, credit });
  await updateMastery(
    tx,
    profile.id,
    added.filter((answer) => answer.credit !== null),
  );
}
