import { attemptAnswers, attempts, syllabusNodes } from '@study/db';
import { PACK_BAND_SIZE } from '@study/engine';
import { DAY_MS, fetchPacks } from '@study/shared';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { answerItem, given, saveSums } from '#services/practice/test/support';
import type { TestChild } from '#test/people';
import { testServer } from '#test/server';

const { make, db, clock } = await testServer();

async function packOf(child: TestChild, topic: { id: string }, answered: string[] = []) {
  const { packs } = await child.call(fetchPacks, { body: { topicIds: [topic.id], answered } });
  return packs[0]!;
}
const idsOf = (questions: { id: string }[]) => questions.map(({ id }) => id).sort();

test('a child who keeps practising keeps getting new variants, from every template', async () => {
  const { topic } = await make.branch();
  await saveSums(make, topic, 1000);
  await saveSums(make, topic, 1000);
  const child = await make.student();
  const met = [];
  for (let round = 0; round < 4; round++) {
    const { questions, moreIn } = await packOf(child, topic);
    expect(moreIn).toEqual(['easy']);
    expect(new Set(questions.map(({ familyId }) => familyId)).size).toBe(2);
    await child.sync(...questions.map((question) => answerItem(question, question.answerKey!)));
    met.push(...idsOf(questions));
  }
  expect(new Set(met).size).toBe(4 * PACK_BAND_SIZE);
});

test('children share variants, and answers not yet sent count as seen', async () => {
  const { topic } = await make.branch();
  await saveSums(make, topic, 1000);
  const first = idsOf((await packOf(await make.student(), topic)).questions);
  const child = await make.student();
  expect(idsOf((await packOf(child, topic)).questions)).toEqual(first);
  const next = idsOf((await packOf(child, topic, first)).questions);
  expect(next.filter((id) => first.includes(id))).toEqual([]);
});

test('a small template runs out, and the other makes up the pack', async () => {
  const { topic } = await make.branch();
  await saveSums(make, topic, 2);
  const child = await make.student();
  expect(await packOf(child, topic)).toMatchObject({ questions: { length: 2 }, moreIn: [] });
  await saveSums(make, topic, 1000);
  expect((await packOf(child, topic)).questions).toHaveLength(PACK_BAND_SIZE);
});

test('an edited template gives only what its new form can, and a withdrawn one nothing', async () => {
  const { topic } = await make.branch();
  const template = await saveSums(make, topic, 3);
  const child = await make.student();
  await packOf(child, topic);
  await saveSums(make, topic, 2, template.id);
  const keys = (await packOf(child, topic)).questions.map(({ answerKey }) => answerKey);
  expect(keys.sort()).toEqual(['101', '102']);
  await template.withdraw();
  expect((await packOf(child, topic)).questions).toEqual([]);
});

test('a question is fresh again after seven days, and a mistake comes along to be read', async () => {
  const { topic } = await make.branch();
  const [question] = await make.questions(topic, 1);
  const child = await make.student();
  await child.sync(answerItem(question!, '1'));
  const others = idsOf(await make.questions(topic, PACK_BAND_SIZE));
  await child.sync(answerItem({ ...question!, id: others[0]! }, '0'));

  const pack = await packOf(child, topic);
  expect(idsOf(pack.missed)).toEqual([question!.id]);
  await clock.advance(7 * DAY_MS);
  expect((await packOf(child, topic)).moreIn).toEqual(['easy']);
  expect(pack.moreIn).toEqual([]);
});

test('a pack holds nothing written, unpublished, hidden or of another class', async () => {
  const { topic } = await make.branch();
  const hidden = await make.subtopic(topic);
  const shown = [
    ...(await make.questions(topic, 1)),
    ...(await make.questions(await make.subtopic(topic), 1)),
  ];
  await make.questions(topic, 1, { type: 'subjective' });
  await make.questions(topic, 1, { published: false });
  await make.questions(hidden, 1);
  await make.edit((catalogue) => catalogue.unpublish(syllabusNodes, [hidden.id]));

  expect(idsOf((await packOf(await make.student(), topic)).questions)).toEqual(idsOf(shown));
  expect(await packOf(await make.student({ classLevel: '9' }), topic)).toBeUndefined();
});

test('an exam-only question joins practice only for the child who has submitted its paper', async () => {
  const { topic } = await make.branch();
  const [question] = await make.questions(topic, 1, { examOnly: true });
  const child = await make.student();
  const row = { ...given(question!, '0'), profileId: child.profile.id };
  await db
    .insert(attempts)
    .values({ ...row, kind: 'mock', status: 'inProgress', startedAt: 1, maxScore: 1 });
  await db.insert(attemptAnswers).values({ ...row, attemptId: row.id, answeredAt: 1 });

  expect((await packOf(child, topic)).questions).toEqual([]);
  expect(await child.sync(answerItem(question!, '0'))).toMatchObject([{ code: 'NOT_FOUND' }]);
  await db.update(attempts).set({ submittedAt: 2 }).where(eq(attempts.id, row.id));
  expect((await packOf(child, topic)).questions).toHaveLength(1);
  expect((await packOf(await make.student(), topic)).questions).toEqual([]);
});

test('a question that cannot be typeset is left out, and the rest are served', async () => {
  const { topic } = await make.branch();
  const sound = await make.questions(topic, 2);
  await make.questions(topic, 1, { stem: '```figure\nno-such-kind: {}\n```' });
  expect(idsOf((await packOf(await make.student(), topic)).questions)).toEqual(idsOf(sound));
});
