import type { LibraryRecords } from '@study/content';
import { lessons, mockTests, notes, questions, questionTemplates, syllabusNodes } from '@study/db';
import type { Board, ClassLevel } from '@study/shared';
import { and, eq, inArray, not } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { anyOf } from '#lib/any-of';
import type { CatalogueEdit, Publishable } from '#services/catalogue/edit';

const idsOf = (rows: { id: unknown }[]): string[] => rows.map(({ id }) => String(id));

/**
 * Hides what has left the library. Every record is the library's or an editor's, and the edit
 * passes over the editors'.
 */
export async function withdrawMissing(
  edit: CatalogueEdit,
  { board, classLevel }: { board: Board; classLevel: ClassLevel },
  records: LibraryRecords,
): Promise<void> {
  const { tx } = edit;
  const classNodes = tx
    .select({ id: syllabusNodes.id })
    .from(syllabusNodes)
    .where(and(eq(syllabusNodes.board, board), eq(syllabusNodes.classLevel, classLevel)));

  const kinds: [Publishable, node: PgColumn, current: { id: string }[]][] = [
    [syllabusNodes, syllabusNodes.id, records.nodes],
    [lessons, lessons.nodeId, records.lessons],
    [notes, notes.nodeId, records.notes],
    [questionTemplates, questionTemplates.nodeId, records.templates],
    [mockTests, mockTests.subjectNodeId, records.mocks],
  ];
  for (const [table, node, current] of kinds) {
    const missing = await tx
      .select({ id: table.id })
      .from(table)
      .where(
        and(
          inArray(node, classNodes),
          eq(table.published, true),
          not(anyOf(table.id, idsOf(current))),
        ),
      );
    if (missing.length > 0) await edit.unpublish(table, idsOf(missing));
  }

  // A template's variants are minted on the server, and live as long as it does.
  const outdated = await tx
    .select({ id: questions.id, familyId: questions.familyId })
    .from(questions)
    .where(
      and(
        inArray(questions.nodeId, classNodes),
        eq(questions.retired, false),
        not(anyOf(questions.familyId, idsOf(records.templates))),
        not(anyOf(questions.id, idsOf([...records.questions, ...records.paperQuestions]))),
      ),
    );
  if (outdated.length > 0) await edit.retireQuestions(outdated);
}
