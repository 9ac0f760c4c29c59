import { attempts } from '@study/db';
import { getProgress, startTest } from '@study/shared';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { given, saveSums, testItem } from '#services/practice/test/support';
import { testServer } from '#test/server';

const { make, db } = await testServer();

test('mastery of 0.2 and 0.9 gives six easy questions and four hard ones, marked on submission', async () => {
  const { chapter, topic: weak } = await make.branch({ classLevel: '1' });
  const strong = await make.topic(chapter);
  for (const topic of [weak, strong]) {
    for (const difficulty of [1, 3, 5]) await make.questions(topic, 10, { difficulty });
  }
  const child = await make.student({ classLevel: '1' });
  await make.mastery(child.profile.id, weak, 0.2);
  await make.mastery(child.profile.id, strong, 0.9);

  const { attemptId, questions } = await child.call(startTest, {
    body: { kind: 'practiceTest', refId: null },
  });
  const difficultiesIn = ({ id }: { id: string }) =>
    questions.filter(({ topicId }) => topicId === id).map(({ difficulty }) => difficulty);
  expect([difficultiesIn(weak), difficultiesIn(strong)]).toEqual([
    Array(6).fill(1),
    Array(4).fill(5),
  ]);

  await child.sync(
    testItem(
      questions.map((q) => given(q, q.topicId === weak.id ? '0' : '')),
      attemptId,
    ),
  );
  const [attempt] = await db.select().from(attempts).where(eq(attempts.id, attemptId));
  expect(attempt).toMatchObject({ status: 'graded', score: 6, maxScore: 10 });
  const { topics } = await child.call(getProgress);
  expect(topics[weak.id]?.mastery).toBeCloseTo(1 - 0.8 * 0.7 ** 6);
  expect(topics[strong.id]).toMatchObject({ mastery: 0.9, answers: 0 });
});

test('a topic of a subject that the child left out can still be tested, with minted variants', async () => {
  const { topic } = await make.branch({ classLevel: '2' });
  await saveSums(make, topic, 1000);
  const child = await make.student({ classLevel: '2', excludedSubjects: ['maths'] });
  const { questions } = await child.call(startTest, {
    body: { kind: 'practiceTest', refId: topic.id },
  });
  expect(new Set(questions.map(({ answerKey }) => answerKey)).size).toBe(10);
  await expect(
    child.call(startTest, { body: { kind: 'practiceTest', refId: null } }),
  ).rejects.toThrow('There are no questions here yet.');
});

test("a quick check spans a subject's chapters, and only for a child of that class", async () => {
  const subject = await make.subject({ classLevel: '3' });
  const topicIds = [];
  for (let chapter = 0; chapter < 4; chapter++) {
    const topic = await make.topic(await make.chapter(subject));
    await make.questions(topic, 4, { difficulty: 3 });
    topicIds.push(topic.id, topic.id, topic.id);
  }
  const body = { kind: 'quickCheck' as const, refId: subject.id };
  const { questions } = await (await make.student({ classLevel: '3' })).call(startTest, { body });
  expect(questions.map(({ topicId }) => topicId)).toEqual(topicIds);
  await expect((await make.student()).call(startTest, { body })).rejects.toMatchObject({
    code: 'NOT_FOUND',
  });
});
