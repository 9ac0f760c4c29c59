import type { Locator } from '@playwright/test';
import { attemptAnswers } from '@study/db';
import { expect, test } from './support/fixtures';
import { button } from './support/practice';

const mangoes = (count: number) => `\`\`\`figure\npictures: { of: mango, count: ${count} }\n\`\`\``;

/** Everything that the child taps has a picture on it, and is big enough for a small hand. */
async function tapPicture(target: Locator) {
  await expect(target.locator('svg, img').first()).toBeVisible();
  const box = await target.boundingBox();
  expect(Math.min(box?.width ?? 0, box?.height ?? 0)).toBeGreaterThanOrEqual(64);
  await target.tap();
}

test('a five-year-old gets from the picker through ten questions by ear and by picture', async ({
  page,
  server,
  openApp,
}) => {
  const { make, db } = server;
  const { topic } = await make.branch({ classLevel: 'KG' });
  await make.questions(topic, 10, {
    stem: 'Which shows three mangoes?',
    options: [3, 1, 5].map(mangoes),
    spoken: { stem: 'Which shows three mangoes?', options: ['This one', 'Or this', 'Or that'] },
  });
  const parent = await make.user('parent');
  await make.child(parent, { classLevel: 'KG' });
  // This browser has no voice, so the test listens in its place.
  const heard: string[] = [];
  await page.exposeFunction('hear', (line: string) => heard.push(line));
  await page.addInitScript('speechSynthesis.speak = ({ text }) => hear(text)');

  await openApp(parent);
  await tapPicture(page.getByRole('button', { name: /Asha/ }).first());
  await tapPicture(button(page, 'More questions'));
  for (let turn = 0; turn < 10; turn++) {
    if (turn > 0) await tapPicture(button(page, 'Next'));
    await expect
      .poll(() => heard.slice(-4))
      .toEqual(['Which shows three mangoes?', 'This one', 'Or this', 'Or that']);
    await tapPicture(page.getByRole('radio').nth(turn === 9 ? 1 : 0));
    await tapPicture(button(page, 'Check'));
  }

  await expect(page.getByRole('img', { name: '9 of 10 stars' })).toBeVisible();
  await expect.poll(() => heard.at(-1)).toBe('Carry on, or stop for now.');
  await expect(page.getByText('%').filter({ visible: true })).toHaveCount(0);
  await tapPicture(button(page, 'Stop for now'));
  await expect.poll(() => db.$count(attemptAnswers), { timeout: 40_000 }).toBe(10);
});
