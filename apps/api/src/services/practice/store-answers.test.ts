import { randomUUID } from 'node:crypto';
import { attemptAnswers, attempts, questions } from '@study/db';
import { applySyncItems, createRandom, shuffle } from '@study/engine';
import { EMPTY_PROGRESS, fetchPacks, getProgress, HOUR_MS, updateProfile } from '@study/shared';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { answerItem, given, testItem } from '#services/practice/test/support';
import { testServer } from '#test/server';

const { make, db, clock } = await testServer();
const { chapter, topic } = await make.branch();
const otherTopic = await make.topic(chapter);
const pool = [...(await make.questions(topic, 3)), ...(await make.questions(otherTopic, 3))];
const question = pool[0]!;

const logOf = (profileId: string) =>
  db.select().from(attemptAnswers).where(eq(attemptAnswers.profileId, profileId));

test("the server's marking counts, and not the phone's", async () => {
  const child = await make.student();
  const attemptId = randomUUID();
  await child.sync({ ...answerItem(question, '1', attemptId), topicId: otherTopic.id });
  await child.sync({ ...answerItem(pool[1]!, '0', attemptId), correct: false });

  const { topics } = await child.call(getProgress);
  expect(topics).toEqual({ [topic.id]: expect.objectContaining({ mastery: 0.3, answers: 2 }) });
  const [run] = await db.select().from(attempts).where(eq(attempts.id, attemptId));
  expect(run).toMatchObject({ kind: 'practice', score: 1, maxScore: 2 });
});

test('a skipped or unreadable answer changes nothing', async () => {
  const child = await make.student();
  await child.sync(answerItem(question, 'nine'), testItem([given(question, '')]));
  expect(await child.call(getProgress)).toEqual(EMPTY_PROGRESS);
});

test.each([1, 2, 3, 4, 5])(
  "any order and repetition of two phones' syncs gives one result (seed %i)",
  async (seed) => {
    const random = createRandom(seed);
    const pick = () => given(shuffle(pool, random)[0]!, random() < 0.5 ? '0' : '1');
    const judged = (answer: ReturnType<typeof pick>) => ({
      ...answer,
      correct: answer.response === '0',
    });
    const runs = [randomUUID(), randomUUID()];
    const items = Array.from({ length: 20 }, (_, at) => {
      const stamp = { id: randomUUID(), updatedAt: clock.now() - (20 - at) * 7 * HOUR_MS };
      if (at % 7 === 3)
        return { ...testItem([pick(), pick(), pick(), pick()].map(judged)), ...stamp };
      return {
        kind: 'answer' as const,
        attemptId: runs[at % 2]!,
        hinted: random() < 0.2,
        ...judged(pick()),
        ...stamp,
      };
    });

    const [inOrder, jumbled] = [await make.student(), await make.student()];
    const sent = shuffle([...items, ...items], random);
    const phones = [sent.slice(0, 20), sent.slice(20)].map(async (queue) => {
      while (queue.length > 0)
        expect(await jumbled.sync(...queue.splice(0, 1 + random() * 4))).toEqual([]);
    });
    await Promise.all(phones);
    const result = await jumbled.call(getProgress);
    expect(await logOf(jumbled.profile.id)).toHaveLength(17 + 3 * 4);

    const renamed = JSON.parse(JSON.stringify(items), (key, value) =>
      key === 'id' || key === 'attemptId' ? `00000000${value.slice(8)}` : value,
    );
    await inOrder.sync(...renamed);
    expect(result).toEqual(await inOrder.call(getProgress));
    const onPhone = applySyncItems(EMPTY_PROGRESS, items);
    for (const { id } of [topic, otherTopic]) {
      const schedule = ({ topics }: typeof result) =>
        topics[id]?.reviews.map(({ familyId, dueAt }) => [familyId, dueAt]);
      expect(result.topics[id]?.mastery).toBe(onPhone.topics[id]?.mastery);
      expect(schedule(result)).toEqual(schedule(onPhone));
    }
  },
);

test('a test that was drawn offline creates its attempt, and is handed in only once', async () => {
  const child = await make.student();
  const attemptId = randomUUID();
  await child.sync(testItem([given(question, '0'), given(pool[1]!, '1')], attemptId));
  expect(
    await child.sync(testItem([given(question, '0'), given(pool[1]!, '0')], attemptId)),
  ).toEqual([]);

  const [attempt] = await db.select().from(attempts).where(eq(attempts.id, attemptId));
  expect(attempt).toMatchObject({ status: 'graded', score: 1, maxScore: 2 });
  expect(await logOf(child.profile.id)).toHaveLength(2);
});

test("a child cannot write into another's attempt, and the rest of the batch is kept", async () => {
  const [owner, other] = [await make.student(), await make.student()];
  const [run, sitting] = [answerItem(question, '0'), testItem([given(question, '0')])];
  await owner.sync(run, sitting);

  const refused = await other.sync(
    answerItem(question, '1', run.attemptId),
    testItem([given(question, '1')], sitting.attemptId),
    answerItem(question, '0'),
  );
  expect(refused).toMatchObject([{ code: 'NOT_FOUND' }, { code: 'NOT_FOUND' }]);
  expect(await logOf(owner.profile.id)).toHaveLength(2);
  expect(await logOf(other.profile.id)).toHaveLength(1);
});

test('a draft, a written question and a question of another class are refused', async () => {
  const barred = [
    ...(await make.questions(topic, 1, { published: false })),
    ...(await make.questions(topic, 1, { type: 'subjective' })),
    ...(await make.questions((await make.branch({ classLevel: '9' })).topic, 1)),
    { ...question, id: randomUUID() },
  ];
  const child = await make.student();
  expect(await child.sync(...barred.map((asked) => answerItem(asked, '0')))).toHaveLength(4);
  expect(await logOf(child.profile.id)).toEqual([]);
});

test('an offline answer outlasts the withdrawal of its question and a change of class', async () => {
  const { topic: own } = await make.branch();
  const [first, second] = await make.questions(own, 2);
  const child = await make.student();
  await child.call(fetchPacks, { body: { topicIds: [own.id] } });
  await child.sync(answerItem(first!, '0'));
  await make.edit((catalogue) => catalogue.unpublish(questions, [second!.familyId]));
  await child.call(updateProfile, { body: { classLevel: '11' } });

  expect(await child.sync(answerItem(second!, '0'))).toEqual([]);
  expect((await child.call(getProgress)).topics[own.id]?.answers).toBe(2);
});
