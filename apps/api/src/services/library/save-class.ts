import type { LibraryRecords } from '@study/content';
import { mockTests, notes, questions, syllabusNodes } from '@study/db';
import { anyOf } from '#lib/any-of';
import type { CatalogueEdit } from '#services/catalogue/edit';
import type { CatalogueTable } from '#services/catalogue/upsert';

function published<T>(rows: T[]): (T & { published: true })[] {
  return rows.map((row) => ({ ...row, published: true }));
}

async function storedIds(
  { tx }: CatalogueEdit,
  table: CatalogueTable,
  ids: string[],
): Promise<Set<unknown>> {
  const rows = await tx.select({ id: table.id }).from(table).where(anyOf(table.id, ids));
  return new Set(rows.map(({ id }) => id));
}

/** The library's nodes, less any that an editor deleted and all below those. */
async function livingNodeIds(edit: CatalogueEdit, { nodes }: LibraryRecords): Promise<Set<string>> {
  const stored = await storedIds(
    edit,
    syllabusNodes,
    nodes.map(({ id }) => id),
  );
  const living = new Set<string>();
  for (const { id, parentId } of nodes) {
    const isDeleted = edit.protectedIds.has(id) && !stored.has(id);
    if (!isDeleted && (parentId === null || living.has(parentId))) living.add(id);
  }
  return living;
}

export async function saveClass(
  edit: CatalogueEdit,
  records: LibraryRecords,
  videoIdOf: (script: unknown) => string,
): Promise<void> {
  if (records.nodes.length === 0) return;
  const living = await livingNodeIds(edit, records);
  const placed = <T extends { nodeId: string }>(rows: T[]): (T & { published: true })[] =>
    published(rows.filter(({ nodeId }) => living.has(nodeId)));

  await edit.save(syllabusNodes, published(records.nodes.filter(({ id }) => living.has(id))));
  await edit.save(notes, placed(records.notes));

  const lessons = placed(records.lessons).map((row) => ({
    ...row,
    videoAssetId: videoIdOf(row.script),
  }));
  await edit.saveLessons(
    lessons,
    lessons.map(({ videoAssetId: id, script }) => ({ id, script })),
  );

  // Templates go first, since a changed one retires its variants, and papers then restore theirs.
  await edit.saveTemplates(placed(records.templates));
  const byId = new Map(
    [...records.questions, ...records.paperQuestions].map((row) => [row.id, row]),
  );
  await edit.saveQuestions(placed([...byId.values()]));

  // A paper that needs a question which an editor has kept out stays as it was.
  const stored = await storedIds(
    edit,
    questions,
    records.mocks.flatMap((mock) => mock.questionIds),
  );
  const whole = records.mocks.filter((mock) => mock.questionIds.every((id) => stored.has(id)));
  await edit.save(mockTests, published(whole));
}
