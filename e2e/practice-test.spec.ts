import { attemptAnswers, attempts } from '@study/db';
import { eq } from 'drizzle-orm';
import { expect, test } from './support/fixtures';
import { button, choose } from './support/practice';

test('acceptance 4: a test takes six easy questions from the weak topic', async ({
  page,
  server,
  openApp,
}) => {
  const { make, db } = server;
  const chapter = await make.chapter(await make.subject());
  const child = await make.student();
  for (const [title, mastery] of [
    ['Topic A', 0.2],
    ['Topic B', 0.9],
  ] as const) {
    const topic = await make.topic(chapter, { title });
    await make.mastery(child.profile.id, topic, mastery);
    for (const difficulty of [1, 2, 3, 4, 5]) {
      await make.questions(topic, 6, { difficulty, stem: `${title} at difficulty ${difficulty}` });
    }
  }

  await openApp(child, { path: 'test' });
  await button(page, 'Start').click();
  const stems = [];
  for (let number = 1; number <= 10; number++) {
    await expect(page.getByRole('heading', { name: `Question ${number} of 10` })).toBeVisible();
    stems.push(await page.getByTestId('stem').innerText());
    await choose(page);
    await button(page, number < 10 ? 'Next' : 'Finish').click();
  }
  expect(stems.filter((stem) => /Topic A at difficulty [12]/.test(stem))).toHaveLength(6);
  expect(stems.filter((stem) => /Topic B at difficulty [45]/.test(stem))).toHaveLength(4);

  await expect(page.getByText('10/10')).toBeVisible();
  await expect(page.getByText('Mastery 20% to 91%')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Next step' })).toBeVisible();
  await expect
    .poll(() => db.select().from(attempts))
    .toMatchObject([{ status: 'graded', score: 10 }]);
});

test('a test survives a reload, with its typed answers and its clock', async ({
  page,
  server,
  openApp,
}) => {
  const { make, db, clock } = server;
  await make.questions((await make.branch()).topic, 10, { type: 'numeric', answerKey: '-3/4' });
  await openApp(await make.student(), { path: 'test' });
  await button(page, 'Start').click();
  for (const key of ['Minus', '3', 'Fraction', '4', 'Next']) await button(page, key).click();
  await page.keyboard.type('-0.755');
  await page.keyboard.press('Backspace');
  const stem = await page.getByTestId('stem').innerText();

  await clock.advance(4 * 60_000);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Question 2 of 10' })).toBeVisible();
  await expect(page.getByTestId('stem')).toHaveText(stem);
  await expect(page.getByLabel('Your answer: -0.75')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^5:\d\d$/);

  await clock.advance(7 * 60_000);
  await page.reload();
  await expect(page.getByText('2/10')).toBeVisible();
  await expect.poll(() => db.$count(attemptAnswers, eq(attemptAnswers.correct, true))).toBe(2);
});

test('a quick check finds where to start', async ({ page, server, openApp }) => {
  const { make } = server;
  const subject = await make.subject();
  for (const title of ['Counting', 'Adding', 'Dividing']) {
    const topic = await make.topic(await make.chapter(subject, { title }), { title });
    await make.lesson(topic, { title });
    await make.questions(topic, 4, { difficulty: 3 });
  }
  await openApp(await make.student(), { path: `quick-check/${subject.id}` });
  await button(page, 'Start').click();
  for (let number = 1; number <= 12; number++) {
    if (number <= 4) await choose(page);
    await button(page, number <= 4 ? 'Next' : number < 12 ? 'Skip' : 'Finish').click();
  }
  await expect(page.getByRole('heading', { name: 'Start here' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Watch Adding/ })).toBeVisible();
});
