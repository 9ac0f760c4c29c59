import { createHash, randomUUID } from 'node:crypto';
import { mastery, notes, syllabusNodes } from '@study/db';
import type { lessons, questions, videoAssets } from '@study/db';
import type { NodeKind } from '@study/shared';
import { SHORT_LESSON, stockVideo } from '@study/video/test';
import type { Runtime } from '#lib/runtime';
import { editCatalogue, type CatalogueEdit } from '#services/catalogue/edit';
import type { RowOf } from '#services/catalogue/upsert';
import { storeTimeline } from '#services/lessons/durations';

export type TestNode = RowOf<typeof syllabusNodes>;
type QuestionRow = RowOf<typeof questions>;
type LessonChanges = Partial<RowOf<typeof lessons>> & Omit<RowOf<typeof videoAssets>, 'id'>;

/** Published content, made as an editor makes it. Siblings keep the order they were made in. */
export function catalogueFixtures(runtime: () => Runtime) {
  let order = 0;
  const fresh = () => ({ id: randomUUID() as string, order: order++, published: true });
  const edit = (change: (edit: CatalogueEdit) => Promise<unknown>) =>
    editCatalogue(runtime(), 'editor', change);

  async function node(kind: NodeKind, parent: TestNode | null, changes: Partial<TestNode>) {
    const { board = 'CBSE', classLevel = '10', id: parentId = null } = parent ?? {};
    const row: TestNode = { ...fresh(), board, classLevel, parentId, kind, title: '', ...changes };
    await edit((catalogue) => catalogue.save(syllabusNodes, [row]));
    return row;
  }

  const fixtures = {
    edit,
    /** CBSE class 10 Mathematics, unless told. */
    subject: (changes?: Partial<TestNode>) =>
      node('subject', null, { title: 'Mathematics', subjectKey: 'maths', ...changes }),
    chapter: (subject: TestNode, changes?: Partial<TestNode>) =>
      node('chapter', subject, { title: 'Real numbers', ...changes }),
    topic: (chapter: TestNode, changes?: Partial<TestNode>) =>
      node('topic', chapter, { title: 'Prime factors', ...changes }),
    subtopic: (topic: TestNode, changes?: Partial<TestNode>) =>
      node('subtopic', topic, { title: 'Factor trees', ...changes }),

    /** A new subject with one chapter and one topic. The changes are the subject's. */
    async branch(changes?: Partial<TestNode>) {
      const subject = await fixtures.subject(changes);
      const chapter = await fixtures.chapter(subject);
      return { subject, chapter, topic: await fixtures.topic(chapter) };
    },

    /** 300 seconds long, unless told. It can be played only if it is given a `script`. */
    async lesson({ id: nodeId }: TestNode, { script, timeline, ...changes }: LessonChanges = {}) {
      const videoAssetId = createHash('sha256').update(randomUUID()).digest('hex').slice(0, 32);
      const title = 'Finding prime factors';
      const row = { ...fresh(), nodeId, title, videoAssetId, durationSec: 300, ...changes };
      const asset = { id: row.videoAssetId, script, timeline };
      await edit((catalogue) => catalogue.saveLessons([row], [asset]));
      return row;
    },

    /** A real narrated video, ready in every quality: about 15 s, or repeated to `durationSec`. */
    async playableLesson(node: TestNode, { durationSec, ...changes }: LessonChanges = {}) {
      const row = await fixtures.lesson(node, { script: SHORT_LESSON, ...changes });
      const timeline = await stockVideo(runtime().videos, row.videoAssetId, durationSec);
      await storeTimeline(runtime(), row.videoAssetId, timeline);
      return { ...row, durationSec: timeline.durationSec, timeline };
    },

    async note({ id: nodeId }: TestNode, changes?: Partial<RowOf<typeof notes>>) {
      const bodyRich = 'A prime has exactly two factors.';
      const row = { ...fresh(), nodeId, kind: 'revision' as const, bodyRich, ...changes };
      await edit((catalogue) => catalogue.save(notes, [row]));
      return row;
    },

    /** Four-option sums of difficulty 1 whose first option is right, unless told. */
    async questions(holder: TestNode, count: number, changes?: Partial<QuestionRow>) {
      const rows = Array.from({ length: count }, (): QuestionRow => {
        const n = order++;
        const isChoice = (changes?.type ?? 'mcq') === 'mcq';
        return {
          id: randomUUID(),
          familyId: randomUUID(),
          nodeId: holder.id,
          topicId: (holder.kind === 'subtopic' && holder.parentId) || holder.id,
          type: 'mcq',
          stem: `What is ${n} + 1?`,
          options: isChoice ? [1, 2, 3, 4].map((more) => String(n + more)) : [],
          answerKey: changes?.type === 'subjective' ? null : isChoice ? '0' : String(n + 1),
          hint: 'Count on by one.',
          solution: `One more than ${n} is ${n + 1}.`,
          difficulty: 1,
          marks: 1,
          published: true,
          ...changes,
        };
      });
      await edit((catalogue) => catalogue.saveQuestions(rows));
      return rows;
    },

    async template({ id: nodeId }: TestNode, template: unknown, difficulty = 1) {
      const row = { id: randomUUID(), nodeId, difficulty, template, published: true };
      await edit((catalogue) => catalogue.saveTemplates([row]));
      return row;
    },

    /** Gives a topic a starting mastery, which makes it studied. */
    async mastery(profileId: string, { id: nodeId }: TestNode, value: number) {
      const row = { profileId, nodeId, initialValue: value, value, updatedAt: 0 };
      await runtime().db.insert(mastery).values(row);
    },
  };
  return fixtures;
}
