import type { Page } from '@playwright/test';
import { DAY_MS } from '@study/shared';
import { expect, test } from './support/fixtures';
import { button, choose, practise } from './support/practice';

async function preparedness(page: Page) {
  const label = await page.getByRole('img', { name: /^Preparedness/ }).getAttribute('aria-label');
  return Number(label?.match(/\d+/)?.[0]);
}

/** Answers each question of a test or a paper, up to its Finish button. */
async function answerEach(page: Page, verdicts: ('right' | 'wrong')[]) {
  for (const [turn, verdict] of verdicts.entries()) {
    await expect(
      page.getByRole('heading', { name: new RegExp(`^Question ${turn + 1}\\b`) }),
    ).toBeVisible();
    await choose(page, verdict);
    await button(page, turn < verdicts.length - 1 ? 'Next' : 'Finish').click();
  }
}

const times = <T>(count: number, value: T) => Array<T>(count).fill(value);

test('a child goes from a lesson, through a poor mock and its repair, to a higher preparedness', async ({
  page,
  server,
  openApp,
}) => {
  const { make, clock } = server;
  await clock.set(Date.parse('2031-03-04T10:00:00+05:30'));
  const { subject, topic } = await make.branch();
  const lesson = await make.lesson(topic);
  for (const difficulty of [1, 3, 5]) await make.questions(topic, 12, { difficulty });
  await make.mock(subject, await make.questions(topic, 10));
  const child = await make.student();
  const goHome = () => page.goto('/app/home');

  async function watchOnAnotherPhone() {
    const whole = { positionSec: 300, durationSec: 300, watched: [[0, 300] as [number, number]] };
    await child.sync({ kind: 'lessonProgress', lessonId: lesson.id, ...whole });
    await goHome();
  }

  async function passTest() {
    await button(page, 'Start').click();
    await answerEach(page, times(10, 'right'));
    await expect(page.getByText('10/10')).toBeVisible();
    await goHome();
  }

  await test.step('the lesson, and the test that Home then recommends', async () => {
    await openApp(child);
    await expect(
      page.getByRole('button', { name: /Up next.*Finding prime factors/ }),
    ).toBeVisible();
    await watchOnAnotherPhone();
    await button(page, 'Start the test').click();
    await passTest();
    await expect(page.getByText('Not enough data')).toBeVisible();
  });

  await test.step('a poor mock', async () => {
    await page.getByRole('tab', { name: 'Mock tests' }).click();
    await page.getByText('Practice paper').click();
    await button(page, 'Start the paper').click();
    await answerEach(page, ['right', 'right', ...times(8, 'wrong' as const)]);
    await button(page, 'Submit').click();
    await expect(page.getByText('2 / 10', { exact: true }).first()).toBeVisible();
    await goHome();
    await expect(page.getByRole('heading', { name: 'Win back 8 marks' })).toBeVisible();
    // 50 × a mastery of 0.057, all 30 for lessons, and 20 × 2/10.
    expect(await preparedness(page)).toBe(37);
  });

  await test.step('its repair: the lesson, fresh questions, and a retest two days later', async () => {
    await expect(page.getByText('Watch the lesson')).toBeVisible();
    await watchOnAnotherPhone();
    await page.getByText('Practise fresh questions').click();
    await practise(page, times(3, 'right'));
    await page.getByRole('button', { name: /^(Back|Close)$/ }).click();
    await expect(page.getByText('Retest on Thursday')).toBeVisible();

    await clock.advance(2 * DAY_MS);
    await goHome();
    await page.getByText('Take the retest').click();
    await passTest();
  });

  await expect.poll(() => preparedness(page)).toBe(84);
  await expect(page.getByText(/^Win back/)).toBeHidden();
});
