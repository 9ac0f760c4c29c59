import type { Page } from '@playwright/test';
import type { StandIn, TestChild } from '@study/api/test';
import { addDays, dayOf, getProgress, HOUR_MS, MINUTE_MS } from '@study/shared';
import { expect, test } from './support/fixtures';
import { answerAll } from './support/history';
import { practise } from './support/practice';
import { setUpProfile, signUp } from './support/sign-in';

const readBlock = (page: Page) => page.getByRole('button', { name: /^Read/ });

async function oneLesson({ make }: StandIn) {
  const { topic } = await make.branch({ textbook: 'NCERT Mathematics' });
  await make.lesson(topic);
  return topic;
}

async function minutesRead(child: TestChild) {
  const { sessions } = await child.call(getProgress);
  return Object.fromEntries(
    Object.values(sessions).map(({ day, seconds }) => [day, Math.round(seconds / 60)]),
  );
}

test('acceptance 1: with nothing published, Home has no plan and Subjects says “coming soon”', async ({
  page,
}) => {
  await signUp(page, 'student');
  await setUpProfile(page, { name: 'Ravi', board: 'ICSE', classLevel: '7' });

  await expect(page.getByText('Hi, Ravi!')).toBeVisible();
  await expect(page.getByText('No plan for today yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Subjects' }).click();
  await expect(page.getByText('Lessons for this class are coming soon')).toBeVisible();
});

test('acceptance 10: the gauge has no number at 19 answers, and has one after the 20th', async ({
  page,
  server,
  openApp,
}) => {
  const { topic } = await server.make.branch();
  const child = await server.make.student();
  await answerAll(child, await server.make.questions(topic, 19));
  await openApp(child);
  await expect(page.getByText('Not enough data')).toBeVisible();

  await page.getByRole('button', { name: 'Adaptive practice' }).click();
  await practise(page, ['right']);
  await page.getByRole('button', { name: /^(Back|Close)$/ }).click();

  // Twenty right answers in the only topic give all 50 points for mastery, and there is nothing else.
  await expect(page.getByRole('img', { name: 'Preparedness 50 out of 100' })).toBeVisible();
  await expect(page.getByText('Not enough data')).toBeHidden();
});

test('the reading timer runs on across a reload, and a forgotten one stops itself', async ({
  page,
  server,
  openApp,
}) => {
  await server.clock.set(Date.parse('2031-03-04T09:00:00+05:30'));
  await oneLesson(server);
  await openApp(await server.make.student());
  await expect(readBlock(page)).toContainText('Real numbers, in NCERT Mathematics');
  await readBlock(page).click();
  await expect(page.getByRole('timer')).toBeVisible();

  await server.clock.advance(12 * MINUTE_MS);
  await page.reload();
  await expect(page.getByRole('timer')).toHaveText(/^12:/);
  await readBlock(page).click();
  await expect(readBlock(page)).toContainText('12 of 30 min');

  await readBlock(page).click();
  await expect(page.getByRole('timer')).toBeVisible();
  await server.clock.advance(6 * HOUR_MS);
  await page.reload();
  await expect(readBlock(page)).toContainText('42 of 30 min');
  await expect(page.getByRole('timer')).toBeHidden();
});

test.describe('on a phone set to London', () => {
  test.use({ timezoneId: 'Europe/London' });

  test('study at 00:30 in India counts for the new day', async ({ page, server, openApp }) => {
    await server.clock.set(Date.parse('2031-03-04T23:50:00+05:30'));
    await oneLesson(server);
    const child = await server.make.student({ planReadMin: 60 });
    await openApp(child);
    await expect(page.getByText('Tuesday, 4 March')).toBeVisible();
    await readBlock(page).click();
    await expect(page.getByRole('timer')).toBeVisible();

    await server.clock.advance(40 * MINUTE_MS);
    await page.reload();
    await expect(page.getByText('Wednesday, 5 March')).toBeVisible();
    await readBlock(page).click();
    await expect(readBlock(page)).toContainText('30 of 60 min');

    await page.reload();
    await expect.poll(() => minutesRead(child)).toEqual({ '2031-03-04': 10, '2031-03-05': 30 });
  });
});

test('an exam date brings a plan to Home', async ({ page, server, openApp }) => {
  await oneLesson(server);
  await openApp(await server.make.student());
  await page.getByRole('button', { name: 'Have an exam coming?' }).click();
  await page.getByLabel('Exam date').fill(addDays(dayOf(server.clock.now()), 30));
  await expect(page.getByRole('button', { name: /Prime factors.*Learn/ })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: '30 days to your exam' })).toBeVisible();
});
