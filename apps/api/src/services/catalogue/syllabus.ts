import { lessons, mockTests, questions, questionTemplates, syllabusNodes } from '@study/db';
import type { Board, ClassLevel, Lesson, NodeKind, Syllabus, Topic } from '@study/shared';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { groupBy } from '#lib/group-by';
import type { Runtime } from '#lib/runtime';
import { prepare, type Prepared } from '#lib/serve';
import { untilCatalogueChanges } from '#services/catalogue/revision';
import { POSTERS_PREFIX } from '#services/lessons/video-links';

type NodeRow = typeof syllabusNodes.$inferSelect & { hasQuestions: boolean; hasMocks: boolean };
type LessonRow = typeof lessons.$inferSelect;

// Drizzle leaves the table's name off a column when a query has one table.
const nodeId = sql`${syllabusNodes}.id`;

const hasQuestions = sql<boolean>`
  exists (select from ${questionTemplates} where node_id = ${nodeId} and published)
  or exists (
    select from ${questions}
    where node_id = ${nodeId} and published and not retired and not exam_only and type <> 'subjective')`;

const hasMocks = sql<boolean>`exists (select from ${mockTests} where subject_node_id = ${nodeId} and published)`;

/** Walks down from the subjects, so a node whose parent is not published is never reached. */
function assemble(nodes: NodeRow[], lessonRows: LessonRow[]): Syllabus {
  const byParent = groupBy(nodes, (node) => node.parentId);
  const byNode = groupBy(lessonRows, (lesson) => lesson.nodeId);
  const under = (parentId: string | null, kind: NodeKind): NodeRow[] =>
    (byParent.get(parentId) ?? []).filter((node) => node.kind === kind);

  const lessonsOf = (node: NodeRow): Lesson[] =>
    (byNode.get(node.id) ?? []).map(({ id, title, durationSec, videoAssetId }) => ({
      id,
      title,
      durationSec,
      poster: POSTERS_PREFIX + videoAssetId,
      subtopicId: node.kind === 'subtopic' ? node.id : null,
    }));

  const topicOf = (node: NodeRow): Topic => {
    const subtopics = under(node.id, 'subtopic');
    return {
      id: node.id,
      title: node.title,
      subtopics: subtopics.map(({ id, title }) => ({ id, title })),
      lessons: [node, ...subtopics].flatMap(lessonsOf),
      needs: node.needs,
      hasPractice: [node, ...subtopics].some((holder) => holder.hasQuestions),
    };
  };

  const subjects = under(null, 'subject').map(({ id, title, subjectKey, ...subject }) => ({
    id,
    title,
    key: subjectKey ?? 'general',
    textbook: subject.textbook,
    provisional: subject.provisional,
    hasMocks: subject.hasMocks,
    chapters: under(id, 'chapter').map(({ id, title, weight }) => ({
      id,
      title,
      weight,
      topics: under(id, 'topic').map(topicOf),
    })),
  }));

  const topics = subjects.flatMap(({ chapters }) => chapters).flatMap((chapter) => chapter.topics);
  const visible = new Set(topics.map(({ id }) => id));
  for (const topic of topics) topic.needs = topic.needs.filter((id) => visible.has(id));
  return { subjects };
}

interface ClassSyllabus {
  syllabus: Syllabus;
  response: Prepared<Syllabus>;
}

const cachedSyllabus = untilCatalogueChanges(
  'syllabus',
  async ({ db }, board: Board, classLevel: ClassLevel): Promise<ClassSyllabus> => {
    const shown = and(
      eq(syllabusNodes.board, board),
      eq(syllabusNodes.classLevel, classLevel),
      eq(syllabusNodes.published, true),
    );
    const nodes = await db
      .select({ ...getTableColumns(syllabusNodes), hasQuestions, hasMocks })
      .from(syllabusNodes)
      .where(shown)
      .orderBy(syllabusNodes.order, syllabusNodes.id);
    const lessonRows = await db
      .select(getTableColumns(lessons))
      .from(lessons)
      .innerJoin(syllabusNodes, eq(syllabusNodes.id, lessons.nodeId))
      .where(and(shown, eq(lessons.published, true)))
      .orderBy(lessons.order, lessons.id);

    const syllabus = assemble(nodes, lessonRows);
    return { syllabus, response: prepare(syllabus) };
  },
);

/** All that a profile may see. Whatever is not in it must not be served. Do not change it. */
export function syllabusFor(
  runtime: Runtime,
  { board, classLevel }: { board: Board; classLevel: ClassLevel },
): Promise<ClassSyllabus> {
  return cachedSyllabus(runtime, board, classLevel);
}
