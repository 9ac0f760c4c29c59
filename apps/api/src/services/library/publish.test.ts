import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { lessons, mockTests, notes, questions, syllabusNodes } from '@study/db';
import { fetchPacks, getNotes, getProgress, getSyllabus } from '@study/shared';
import { eq } from 'drizzle-orm';
import { expect, test as base } from 'vitest';
import { PROJECT_ROOT } from '#lib/config';
import { storeTimeline } from '#services/lessons/durations';
import { publishLibrary, type PublishOptions } from '#services/library/publish';
import { startStandIn } from '#test/stand-in';

const SAMPLE = join(PROJECT_ROOT, 'apps/api/src/test/library');
const TOPIC = 'topics/maths/number/doubling.yaml';

/** A server, and a copy of the sample library to change. */
async function openSchool() {
  const folder = mkdtempSync(join(tmpdir(), 'study-library-'));
  cpSync(SAMPLE, folder, { recursive: true });
  const server = await startStandIn();
  const child = await server.make.student({ classLevel: '4' });
  const publish = (only?: PublishOptions) =>
    publishLibrary(server.runtime, { folder, ...only }, () => {});
  return {
    ...server,
    folder,
    child,
    publish,
    topic: async () => (await child.call(getSyllabus)).subjects[0]?.chapters[0]?.topics[0],
    inUse: () => server.db.select().from(questions).where(eq(questions.retired, false)),
    rewrite(from: string, to: string) {
      const text = readFileSync(join(folder, TOPIC), 'utf8');
      expect(text).toContain(from);
      writeFileSync(join(folder, TOPIC), text.replaceAll(from, to));
    },
  };
}

const test = base.extend<{ school: Awaited<ReturnType<typeof openSchool>> }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern.
  school: async ({}, use) => {
    const made = await openSchool();
    await use(made);
    await made.close();
    rmSync(made.folder, { recursive: true });
  },
});

test('nothing shows until it is published, and publishing again changes nothing', async ({
  school,
}) => {
  expect(await school.publish({ board: 'ICSE' })).toBe(0);
  expect(await school.topic()).toBeUndefined();

  await school.publish();

  expect(await school.topic()).toMatchObject({
    title: 'Doubling',
    lessons: [{}],
    hasPractice: true,
  });
  expect(await school.db.$count(mockTests)).toBe(1);
  expect(await school.publish()).toBe(0);
});

test("an update is made in place, and keeps a child's history and a video's real length", async ({
  school,
}) => {
  await school.publish();
  const [lesson] = await school.db.select().from(lessons);
  await storeTimeline(school.runtime, lesson!.videoAssetId, {
    durationSec: 77.4,
    scenes: [],
    captions: [],
  });
  const watched = { lessonId: lesson!.id, positionSec: 30, durationSec: 77 };
  await school.child.sync({ kind: 'lessonProgress', ...watched, watched: [[0, 30]] });
  const before = await school.topic();

  school.rewrite('title: Doubling', 'title: Doubles');
  await school.publish();

  expect(await school.topic()).toEqual({ ...before, title: 'Doubles' });
  expect(before?.lessons).toMatchObject([{ id: lesson!.id, durationSec: 77 }]);
  expect((await school.child.call(getProgress)).lessons).toHaveProperty(lesson!.id);
});

test("a changed question is retired, and so are a changed template's variants", async ({
  school,
}) => {
  await school.publish();
  const topicIds = [(await school.topic())!.id];
  await school.child.call(fetchPacks, { body: { topicIds } });
  const before = await school.inUse();
  expect(await school.publish()).toBe(0);
  expect(await school.inUse()).toHaveLength(before.length);

  school.rewrite('What is double', 'Find double');
  school.rewrite('Which word', 'What word');
  await school.publish();

  const stems = (await school.inUse()).map(({ stem }) => stem).join('\n');
  expect(stems).toContain('What word');
  expect(stems).not.toMatch(/What is double|Which word/);
  const kept = await school.db.select().from(questions).where(eq(questions.retired, true));
  expect(kept.map(({ stem }) => stem).sort()).toEqual(before.map(({ stem }) => stem).sort());
});

test('what leaves the library is hidden, and returns when it does', async ({ school }) => {
  await school.publish();
  const before = await school.topic();

  rmSync(join(school.folder, 'syllabus'), { recursive: true });
  rmSync(join(school.folder, 'papers'), { recursive: true });
  await school.publish();
  expect(await school.topic()).toBeUndefined();
  expect(await school.db.$count(mockTests, eq(mockTests.published, true))).toBe(0);

  cpSync(SAMPLE, school.folder, { recursive: true });
  await school.publish();
  expect(await school.topic()).toEqual(before);
});

test('what an editor changed, unpublished, deleted or added is left alone', async ({ school }) => {
  await school.publish();
  const [node] = await school.db
    .select()
    .from(syllabusNodes)
    .where(eq(syllabusNodes.kind, 'topic'));
  const [lesson] = await school.db.select().from(lessons);
  const [tip] = await school.db.select().from(notes).where(eq(notes.kind, 'tip'));
  const added = await school.make.note(node!, { kind: 'formula' });
  const [question] = await school.make.questions(node!, 1);
  await school.make.edit(async (edit) => {
    await edit.save(syllabusNodes, [{ ...node!, title: 'Twice as many' }]);
    await edit.unpublish(lessons, [lesson!.id]);
    await edit.unpublish(notes, [tip!.id]);
    await edit.tx.delete(notes).where(eq(notes.id, tip!.id));
  });

  expect(await school.publish()).toBe(0);

  expect(await school.topic()).toMatchObject({ title: 'Twice as many', lessons: [] });
  const shown = (await school.child.call(getNotes, { nodeId: node!.id })).notes.map(({ id }) => id);
  expect(shown).toContain(added.id);
  expect(shown).not.toContain(tip!.id);
  expect(await school.inUse()).toContainEqual(expect.objectContaining({ id: question!.id }));
});

test('a broken file is named, and nothing is published', async ({ school }) => {
  const broken = join(school.folder, 'syllabus/icse/9/maths.yaml');
  mkdirSync(dirname(broken), { recursive: true });
  writeFileSync(broken, 'subject: maths\n');

  await expect(school.publish()).rejects.toThrow('icse/9/maths.yaml');
  expect(await school.db.$count(syllabusNodes)).toBe(0);
});
