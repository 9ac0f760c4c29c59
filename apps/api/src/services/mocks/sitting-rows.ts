import { attemptAnswers, attempts, sittings, type Db } from '@study/db';
import { isAttempted } from '@study/engine';
import type { SittingSummary } from '@study/shared';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { notFound } from '#lib/errors';
import { omit } from '#lib/omit';

const sittingColumns = {
  ...omit(getTableColumns(attempts), ['id']),
  ...getTableColumns(sittings),
};
export const summaryColumns = omit(sittingColumns, ['paper', 'lost']);

export type SittingRow = Omit<typeof attempts.$inferSelect, 'id'> & typeof sittings.$inferSelect;
export type SummaryRow = Omit<SittingRow, 'paper' | 'lost'>;
export type AnswerRow = typeof attemptAnswers.$inferSelect;

export const ofItsAttempt = eq(attempts.id, sittings.attemptId);

/** Given a profile, another child's sitting is not found. */
export async function findSitting(
  db: Db,
  attemptId: string,
  profileId?: string,
): Promise<SittingRow> {
  const [row] = await db
    .select(sittingColumns)
    .from(sittings)
    .innerJoin(attempts, ofItsAttempt)
    .where(
      and(eq(attempts.id, attemptId), profileId ? eq(attempts.profileId, profileId) : undefined),
    );
  if (!row) throw notFound('paper');
  return row;
}

/** A sitting has a row for each question from its start. */
export function readAnswers(db: Db, attemptId: string): Promise<AnswerRow[]> {
  return db.select().from(attemptAnswers).where(eq(attemptAnswers.attemptId, attemptId));
}

export function wasAttempted({ response, photoIds }: AnswerRow): boolean {
  return isAttempted({ response: response ?? '', photoIds });
}

export function summaryOf(row: SummaryRow): SittingSummary {
  const { attemptId, subjectId, title, status, startedAt, writingStartsAt, deadline } = row;
  const { submittedAt, score, outOf } = row;
  const isShown = row.resultsOpenedAt !== null && score !== null && outOf !== null;
  return {
    attemptId,
    kind: row.kind === 'mock' ? 'mock' : 'chapterTest',
    mockId: row.kind === 'mock' ? row.refId : null,
    subjectId,
    title,
    status,
    startedAt,
    writingStartsAt,
    deadline,
    submittedAt,
    marks: isShown ? { score, outOf } : null,
  };
}
