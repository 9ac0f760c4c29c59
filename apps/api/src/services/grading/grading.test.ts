import { randomUUID } from 'node:crypto';
import {
  claimScript,
  getGradingQueue,
  getProgress,
  getSitting,
  gradeAnswer,
  GRADING,
  MINUTE_MS,
  openResults,
  releaseScript,
  zeroBlankAnswers,
} from '@study/shared';
import { expect, test } from 'vitest';
import { groupOf } from '#test/mocks';
import type { TestUser } from '#test/people';
import { testServer } from '#test/server';

const { make, clock, signedOut } = await testServer();
const { subject, topic } = await make.branch();
const choice = (await make.questions(topic, 1))[0]!;
const written = await make.questions(topic, 3, { type: 'subjective', marks: 5 });
const [essay, either, or] = [written[0]!, written[1]!, written[2]!];
const mock = await make.mock(subject, [choice, essay, groupOf([either, or], 1, 'A passage')]);

/** A submitted script with the choice right and the essay answered, and a teacher to mark it. */
async function submitted() {
  const [child, teacher] = [await make.student(), await make.teacher(['maths'])];
  const sitting = await make.sitting(child, mock);
  const { attemptId } = sitting;
  await sitting.answer(choice, '0');
  await sitting.answer(essay, 'My working');
  const { submittedAt } = await sitting.submit();
  return {
    child,
    teacher,
    sitting,
    attemptId,
    inTime: { updatedAt: submittedAt! },
    claim: (who = teacher) => who.call(claimScript, { attemptId }),
    grade: ({ id: questionId }: { id: string }, marks: number, who = teacher) =>
      who.call(gradeAnswer, { attemptId, questionId, body: { marks, comment: 'Show the units.' } }),
    isQueuedFor: async (who: TestUser) =>
      (await who.call(getGradingQueue)).scripts.some((script) => script.attemptId === attemptId),
    outcome: async () => (await child.call(getProgress)).mocks[0],
  };
}

test('a script waits for the teachers of its subject, and for those with none set', async () => {
  const { teacher, isQueuedFor, claim, outcome } = await submitted();
  const physicist = await make.teacher(['physics']);
  expect(await outcome()).toMatchObject({ score: 1, outOf: 1, provisional: true });
  expect(await Promise.all([teacher, await make.teacher(), physicist].map(isQueuedFor))).toEqual([
    true,
    true,
    false,
  ]);
  await expect(claim(physicist)).rejects.toMatchObject({ status: 404 });
  expect((await claim()).answers).toMatchObject([
    { label: '2', response: 'My working', blank: false, passages: [] },
    { label: '3(A)', blank: true, passages: [[{ type: 'paragraph' }]] },
  ]);
});

test('marks go in halves up to the question’s, and update the score, status and mastery', async () => {
  const { child, teacher, attemptId, claim, grade, outcome, isQueuedFor } = await submitted();
  await claim();
  for (const marks of [6, 5.5, -1, 2.25])
    await expect(grade(essay, marks)).rejects.toMatchObject({ status: 422 });
  for (const question of [choice, or])
    await expect(grade(question, 1)).rejects.toMatchObject({ status: 409 });

  await grade(essay, 1);
  expect(await grade(essay, 2.5)).toEqual({ waiting: 1 });
  expect(await outcome()).toMatchObject({ score: 3.5, outOf: 6, provisional: true });
  expect((await child.call(getSitting, { attemptId })).status).toBe('grading');

  expect(await teacher.call(zeroBlankAnswers, { attemptId })).toEqual({ waiting: 0 });
  expect(await outcome()).toMatchObject({
    score: 3.5,
    outOf: 11,
    provisional: false,
    lost: { [topic.id]: 7.5 },
  });
  const { answers, mastery } = (await child.call(getProgress)).topics[topic.id]!;
  expect(answers).toBe(2);
  expect(mastery).toBeCloseTo(0.7 * 0.3 + 0.3 * 0.5);
  const results = await child.call(openResults, { attemptId });
  expect(results.status).toBe('graded');
  expect(results.answers).toContainEqual(
    expect.objectContaining({ awarded: 2.5, comment: 'Show the units.' }),
  );
  expect(await isQueuedFor(teacher)).toBe(false);
});

test('of two teachers who race for a script, one gets it', async () => {
  const { teacher, claim } = await submitted();
  const outcomes = await Promise.allSettled([teacher, await make.teacher()].map(claim));
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a claim lasts until it lapses or is released, and marks given stay the giver’s', async () => {
  const { teacher, attemptId, claim, grade, isQueuedFor } = await submitted();
  const other = await make.teacher();
  await claim();
  await grade(essay, 4);
  expect(await isQueuedFor(other)).toBe(false);
  await expect(grade(either, 0, other)).rejects.toMatchObject({ status: 409 });
  await other.call(releaseScript, { attemptId });
  await expect(claim(other)).rejects.toMatchObject({ status: 409 });

  await clock.advance(GRADING.claimMinutes * MINUTE_MS);
  expect((await claim(other)).waiting).toBe(1);
  await expect(grade(either, 0)).rejects.toMatchObject({ status: 409 });
  await expect(grade(essay, 1, other)).rejects.toMatchObject({ status: 409 });
  await other.call(releaseScript, { attemptId });
  expect(await isQueuedFor(teacher)).toBe(true);
});

test('a held-back answer withdraws its marks and ends the claim', async () => {
  const { teacher, sitting, attemptId, inTime, claim, grade, outcome } = await submitted();
  await claim();
  await grade(essay, 1);
  await sitting.answer(essay, 'My working, finished', inTime);
  await sitting.answer(or, 'The other one', inTime);

  await expect(teacher.call(zeroBlankAnswers, { attemptId })).rejects.toMatchObject({
    status: 409,
  });
  expect(await outcome()).toMatchObject({ score: 1, outOf: 1 });
  expect((await claim()).answers.map(({ label }) => label)).toEqual(['2', '3(B)']);
});

test('the teacher sees the child’s own photos, once they have arrived', async () => {
  const { child, sitting, inTime, claim } = await submitted();
  const [mine, late, theirs] = [randomUUID(), randomUUID(), randomUUID()];
  await make.photo(child, { id: mine });
  await make.photo(await make.student(), { id: theirs });
  await sitting.answer(essay, '', { ...inTime, photoIds: [mine, late, theirs] });
  const urls = async () => (await claim()).answers[0]!.photos.map(({ url }) => url);

  expect((await urls()).map(Boolean)).toEqual([true, false, false]);
  await make.photo(child, { id: late });
  expect((await signedOut.fetch((await urls())[1]!)).headers.get('content-type')).toBe(
    'image/jpeg',
  );
});
