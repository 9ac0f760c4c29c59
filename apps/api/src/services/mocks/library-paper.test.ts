import { questions } from '@study/db';
import { fetchPacks, listMocks, openResults } from '@study/shared';
import { expect, test } from 'vitest';
import { anyOf } from '#lib/any-of';
import { publishLibrary } from '#services/library/publish';
import { testServer } from '#test/server';

const { make, db, runtime } = await testServer();
const publish = () => publishLibrary(runtime, { board: 'CBSE', classLevel: '10' }, () => {});

test('a shipped paper is new to a child who has practised, and its keys score full marks', async () => {
  await publish();
  const child = await make.student();
  const { mocks } = await child.call(listMocks);
  const mock = mocks.find(({ title }) => title === 'Short objective paper 1')!;
  expect(mock).toMatchObject({ pastPaper: false, totalMarks: 20 });

  const sitting = await make.sitting(child, mock);
  const ids = sitting.questions.map(({ id }) => id);
  const topicIds = [sitting.questions[0]!.topicId];
  const { packs } = await child.call(fetchPacks, { body: { topicIds, answered: [] } });
  const practised = packs.flatMap((pack) => pack.questions);
  expect(practised.length).toBeGreaterThan(10);
  expect(practised.filter(({ id }) => ids.includes(id))).toEqual([]);

  for (const row of await db.select().from(questions).where(anyOf(questions.id, ids))) {
    await sitting.answer(row, row.answerKey!);
  }
  await sitting.submit();
  const { marks } = await child.call(openResults, { attemptId: sitting.attemptId });
  expect(marks).toEqual({ score: 20, outOf: 20 });
  expect(await publish()).toBe(0);
}, 120_000);
