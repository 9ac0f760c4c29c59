import { lessons, mistakeReports, questions } from '@study/db';
import { eq } from 'drizzle-orm';
import { notFound } from '#lib/errors';
import type { SyncHandler } from '#services/sync/types';

const TABLE_OF = { question: questions, lesson: lessons };

export const storeMistakeReports: SyncHandler<'mistakeReport'> = async (context, items) => {
  const { tx, profile, refuse } = context;
  for (const item of items) {
    const { id, subject, subjectId, reason, comment, updatedAt: createdAt } = item;
    const table = TABLE_OF[subject];
    if ((await tx.$count(table, eq(table.id, subjectId))) === 0) {
      refuse(item, notFound(subject));
      continue;
    }
    await tx
      .insert(mistakeReports)
      .values({ id, profileId: profile.id, subject, subjectId, reason, comment, createdAt })
      .onConflictDoNothing();
  }
};
