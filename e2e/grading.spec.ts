import { getSitting } from '@study/shared';
import { expect, test } from './support/fixtures';
import { button } from './support/practice';

test('acceptance 6: a teacher’s 6 out of 5 is rejected, and 4 grades the mock', async ({
  page,
  browser,
  server,
  openApp,
}) => {
  const { make } = server;
  const { subject, topic } = await make.branch();
  const scheme = [{ step: 'Lists every prime factor', marks: 5 }];
  const questions = await make.questions(topic, 1, { type: 'subjective', marks: 5, scheme });
  const child = await make.student();
  const { attemptId } = await make.sitting(child, await make.mock(subject, questions));
  const status = async () => (await child.call(getSitting, { attemptId })).status;

  await openApp(child, { path: `exams/${attemptId}` });
  await page.getByRole('textbox', { name: 'Your answer' }).fill('2, 3 and 5');
  await button(page, 'Finish').click();
  await button(page, 'Submit').click();
  await expect(page.getByText('Nothing is marked yet')).toBeVisible();
  expect(await status()).toBe('grading');

  const desk = await browser.newPage();
  await openApp(await make.teacher(['maths']), { on: desk });
  await desk.getByRole('button', { name: 'Practice paper' }).click();
  await expect(desk.getByText('2, 3 and 5')).toBeVisible();
  await expect(desk.getByText('Lists every prime factor')).toBeVisible();

  await desk.getByLabel('Marks out of 5').fill('6');
  await desk.getByRole('button', { name: 'Save and finish' }).click();
  await expect(desk.getByText('Enter marks from 0 to 5, in steps of 0.5.')).toBeVisible();
  expect(await status()).toBe('grading');

  await desk.getByLabel('Marks out of 5').fill('4');
  await desk.getByRole('button', { name: 'Save and finish' }).click();
  await desk.getByRole('button', { name: 'Back to the queue' }).click();
  await expect(desk.getByText('Nothing to grade')).toBeVisible();
  await desk.close();

  expect(await status()).toBe('graded');
  await page.reload();
  await expect(page.getByText('Final score')).toBeVisible();
  await expect(page.getByText('4 / 5', { exact: true }).first()).toBeVisible();
});
