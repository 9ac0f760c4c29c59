import { notes } from '@study/db';
import type { Note, Profile, Syllabus, Topic } from '@study/shared';
import { and, eq } from 'drizzle-orm';
import { anyOf } from '#lib/any-of';
import { notFound } from '#lib/errors';
import { groupBy } from '#lib/group-by';
import type { Runtime } from '#lib/runtime';
import { prepare, type Prepared } from '#lib/serve';
import { keepImageSources } from '#services/catalogue/images';
import { syllabusFor } from '#services/catalogue/syllabus';

function topicsAt({ subjects }: Syllabus, nodeId: string): Topic[] {
  for (const chapter of subjects.flatMap(({ chapters }) => chapters)) {
    if (chapter.id === nodeId) return chapter.topics;
    const topic = chapter.topics.find(({ id }) => id === nodeId);
    if (topic) return [topic];
  }
  throw notFound('topic or chapter');
}

async function typesetNotes(runtime: Runtime, topics: Topic[]): Promise<Note[]> {
  const holders = topics.flatMap((topic) =>
    [topic, ...topic.subtopics].map(({ id }) => ({ id, topicId: topic.id })),
  );
  const rows = await runtime.db
    .select()
    .from(notes)
    .where(
      and(
        anyOf(
          notes.nodeId,
          holders.map(({ id }) => id),
        ),
        eq(notes.published, true),
      ),
    )
    .orderBy(notes.kind, notes.order, notes.id);
  if (rows.length === 0) return [];

  const { typeset } = await runtime.load.content();
  const byNode = groupBy(rows, (row) => row.nodeId);
  const made = holders.flatMap(({ id: nodeId, topicId }) =>
    (byNode.get(nodeId) ?? []).map(({ id, kind, bodyRich }) => {
      const { richText, images } = typeset(bodyRich);
      return { note: { id, topicId, kind, body: richText }, images };
    }),
  );
  await keepImageSources(
    runtime.db,
    made.flatMap(({ images }) => images),
  );
  return made.map(({ note }) => note);
}

// A syllabus is built anew when the catalogue changes, and its notes are dropped with it.
const kept = new WeakMap<Syllabus, Map<string, Prepared<{ notes: Note[] }>>>();

/** The notes of a topic or a chapter that the profile may see, with those of its sub-topics. */
export async function notesAt(
  runtime: Runtime,
  profile: Profile,
  nodeId: string,
): Promise<Prepared<{ notes: Note[] }>> {
  const { syllabus } = await syllabusFor(runtime, profile);
  const byNode = kept.get(syllabus) ?? new Map<string, Prepared<{ notes: Note[] }>>();
  kept.set(syllabus, byNode);

  const response =
    byNode.get(nodeId) ??
    prepare({ notes: await typesetNotes(runtime, topicsAt(syllabus, nodeId)) });
  byNode.set(nodeId, response);
  return response;
}
