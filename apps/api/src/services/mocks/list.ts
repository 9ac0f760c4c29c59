import { attempts, mockTests, sittings, syllabusNodes } from '@study/db';
import { marksOf } from '@study/engine';
import {
  SITTING_KINDS,
  type Board,
  type ClassLevel,
  type listMocks,
  type MockListing,
  type Profile,
  type ResponseOf,
} from '@study/shared';
import { and, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { Runtime } from '#lib/runtime';
import { untilCatalogueChanges } from '#services/catalogue/revision';
import { ofItsAttempt, summaryColumns, summaryOf } from '#services/mocks/sitting-rows';
import { submitIfOverdue } from '#services/mocks/submit';

const SITTINGS_LISTED = 100;

export type MockRow = typeof mockTests.$inferSelect;

export const publishedMocks = untilCatalogueChanges(
  'published mocks',
  async ({ db }, board: Board, classLevel: ClassLevel): Promise<MockRow[]> =>
    db
      .select(getTableColumns(mockTests))
      .from(mockTests)
      .innerJoin(syllabusNodes, eq(syllabusNodes.id, mockTests.subjectNodeId))
      .where(
        and(
          eq(mockTests.board, board),
          eq(mockTests.classLevel, classLevel),
          eq(mockTests.published, true),
          eq(syllabusNodes.published, true),
        ),
      )
      // Shorter titles first, so that paper 2 comes before paper 10.
      .orderBy(
        desc(mockTests.year),
        mockTests.durationMin,
        sql`length(${mockTests.title})`,
        mockTests.title,
      ),
);

function listingOf(mock: MockRow): MockListing {
  const { id, title, year, pastPaper, durationMin, totalMarks, paper } = mock;
  return {
    id,
    subjectId: mock.subjectNodeId,
    title,
    year,
    pastPaper,
    durationMin,
    readingMin: paper.readingMin,
    totalMarks,
    instructions: paper.instructions,
    sections: paper.sections.map((section) => ({
      title: section.title,
      instructions: section.instructions,
      questions: section.items.length,
      choose: section.choose,
      marks: marksOf(section),
    })),
  };
}

export async function readMockList(
  runtime: Runtime,
  profile: Profile,
): Promise<ResponseOf<typeof listMocks>> {
  const mocks = await publishedMocks(runtime, profile.board, profile.classLevel);
  const rows = await runtime.db
    .select(summaryColumns)
    .from(sittings)
    .innerJoin(attempts, ofItsAttempt)
    .where(and(eq(attempts.profileId, profile.id), inArray(attempts.kind, SITTING_KINDS)))
    .orderBy(desc(attempts.startedAt))
    .limit(SITTINGS_LISTED);
  const settled = await Promise.all(rows.map((row) => submitIfOverdue(runtime, row)));
  return { mocks: mocks.map(listingOf), sittings: settled.map(summaryOf) };
}
