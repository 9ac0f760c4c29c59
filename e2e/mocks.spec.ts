import type { Page } from '@playwright/test';
import { groupOf, paperOf, type StandIn } from '@study/api/test';
import { claimScript, getSitting, HOUR_MS, MINUTE_MS, SECOND_MS } from '@study/shared';
import { expect, test } from './support/fixtures';

const RIGHT = 0;
const WRONG = 1;

/** A child who has begun a mock of three one-mark choices, or of one written answer. */
async function begin({ make }: StandIn, { durationMin = 30, written = false } = {}) {
  const { subject, topic } = await make.branch();
  const scheme = [
    { step: 'Splits the middle term', marks: 2 },
    { step: 'States both roots', marks: 3 },
  ];
  const questions = await (written
    ? make.questions(topic, 1, { type: 'subjective', marks: 5, scheme })
    : make.questions(topic, 3));
  const mock = await make.mock(subject, questions, { durationMin });
  const child = await make.student();
  const { attemptId, deadline } = await make.sitting(child, mock);
  const onServer = () => child.call(getSitting, { attemptId });
  return {
    child,
    attemptId,
    deadline,
    path: `exams/${attemptId}`,
    onServer,
    saved: async () => (await onServer()).answers.map(({ response }) => response).filter(Boolean),
  };
}

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const choose = (page: Page, option: number) => page.getByRole('radio').nth(option).click();
const score = (page: Page, text: string) => page.getByText(text, { exact: true }).first();

async function submit(page: Page) {
  await button(page, 'All questions').click();
  await button(page, 'Finish the paper').click();
  await button(page, 'Submit').click();
}

async function pickPhoto(page: Page, name: string) {
  const buffer = await page.screenshot();
  const chooser = page.waitForEvent('filechooser');
  await button(page, name).click();
  await (await chooser).setFiles({ name: 'answer.png', mimeType: 'image/png', buffer });
}

test('acceptance 5: a mock left to expire is submitted with the saved answers', async ({
  server,
  page,
  context,
  openApp,
}) => {
  const { subject, topic } = await server.make.branch();
  await server.make.mock(subject, await server.make.questions(topic, 3), { durationMin: 1 });
  const child = await server.make.student();
  await openApp(child, { path: 'mocks' });
  await page.getByText('Practice paper').click();
  await button(page, 'Start the paper').click();
  await choose(page, RIGHT);
  const attemptId = page.url().split('/').at(-1)!;
  const onServer = () => child.call(getSitting, { attemptId });
  await expect.poll(async () => (await onServer()).answers[0]?.response).toBe('0');

  await page.close();
  await server.clock.advance(2 * MINUTE_MS);
  const reopened = await context.newPage();
  await reopened.goto('/app/mocks');
  await reopened.getByText('Your results are ready').click();

  await expect(score(reopened, '1 / 3')).toBeVisible();
  await expect(reopened.getByText('Submitted automatically when time ran out.')).toBeVisible();
  const { status, submittedAt, deadline } = await onServer();
  expect([status, submittedAt]).toEqual(['graded', deadline]);
});

for (const hours of [5, -5]) {
  test(`moving the phone’s clock ${hours} hours changes nothing`, async ({
    server,
    page,
    openApp,
  }) => {
    const { child, path, saved } = await begin(server);
    await openApp(child, { path });
    await choose(page, WRONG);
    const moveClock = `{ const real = Date.now; Date.now = () => real() + ${hours * HOUR_MS}; }`;

    await page.evaluate(moveClock);
    await choose(page, 2);
    await expect.poll(saved).toEqual(['2']);
    await expect(page.getByRole('timer')).toHaveText(/^2[89]:\d\d$/);

    await page.addInitScript(moveClock);
    await page.reload();
    await expect(page.getByRole('timer')).toHaveText(/^2[89]:\d\d$/);
    await choose(page, RIGHT);
    await submit(page);
    await expect(score(page, '1 / 3')).toBeVisible();
  });
}

test('answers made with no connection in the last minute all count', async ({
  server,
  page,
  context,
  openApp,
}) => {
  const { child, path, deadline, saved, onServer } = await begin(server);
  await openApp(child, { path });
  await expect(page.getByRole('timer')).toBeVisible();
  await server.clock.set(deadline - 12 * SECOND_MS);
  await choose(page, RIGHT);
  await expect(page.getByRole('timer')).toHaveText(/^0:/);

  await context.setOffline(true);
  await button(page, 'Next').click();
  await choose(page, RIGHT);
  await expect(
    page.getByText('They will be handed in as soon as you are connected.'),
  ).toBeVisible();
  await expect.poll(async () => (await onServer()).status).toBe('graded');
  expect(await saved()).toEqual(['0']);

  await context.setOffline(false);
  await expect(score(page, '2 / 3')).toBeVisible();
});

test('a paper outlasts a restart of the server, and of the app while it is down', async ({
  server,
  page,
  openApp,
}) => {
  const { child, path, saved } = await begin(server);
  await openApp(child, { path });
  await choose(page, RIGHT);
  await expect.poll(saved).toEqual(['0']);
  await page.evaluate(() => navigator.serviceWorker.ready);

  await server.restart(async () => {
    await button(page, 'Next').click();
    await choose(page, RIGHT);
    await page.reload();
    await expect(page.getByRole('heading', { name: 'Question 2' })).toBeVisible();
    await expect(page.getByRole('radio').first()).toBeChecked();
  });
  await expect(page.getByRole('timer')).toHaveText(/^2[89]:\d\d$/);
  await submit(page);
  await expect(score(page, '2 / 3')).toBeVisible();
});

test('an answer changed at 0:01 is the one that counts', async ({ server, page, openApp }) => {
  const { child, path, deadline } = await begin(server);
  await openApp(child, { path });
  await expect(page.getByRole('timer')).toBeVisible();
  await server.clock.set(deadline - 5 * SECOND_MS);
  await choose(page, WRONG);

  // Watched from inside the page, since a second is too short for a round trip on a busy machine.
  await page.waitForFunction(() => {
    if (document.querySelector('[role=timer]')?.textContent !== '0:01') return false;
    document.querySelector<HTMLElement>('[role=radio]')?.click();
    return true;
  });
  await expect(score(page, '1 / 3')).toBeVisible();
});

test('a photo taken offline reaches the teacher, even after the app is closed', async ({
  server,
  page,
  context,
  openApp,
}) => {
  const { child, path, attemptId } = await begin(server, { written: true });
  await openApp(child, { path });
  await expect(page.getByRole('timer')).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  await pickPhoto(page, 'Take photo');
  await expect(page.getByText('Photo 1 is waiting to be sent')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Photo 1 is waiting to be sent')).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByText('Photo 1 sent')).toBeVisible();
  await pickPhoto(page, 'From gallery');
  await expect(page.getByText('Photo 2 sent')).toBeVisible();
  await submit(page);

  await button(page, 'Mark your own for an estimate').click();
  await page.getByRole('checkbox', { name: 'Splits the middle term' }).click();
  await button(page, 'Back').click();
  await expect(page.getByText('Your estimate: 2 / 5.')).toBeVisible();
  const { answers } = await (await server.make.teacher()).call(claimScript, { attemptId });
  const photos = await Promise.all(
    answers[0]!.photos.map(({ url }) => server.signedOut.fetch(url!)),
  );
  expect(photos.map(({ headers }) => headers.get('content-type'))).toEqual([
    'image/jpeg',
    'image/jpeg',
  ]);
});

test('a refused camera leaves typing', async ({ server, page, context, openApp }) => {
  const { child, path, saved } = await begin(server, { written: true });
  // Granting none refuses them all.
  await context.grantPermissions([]);
  await openApp(child, { path });
  await button(page, 'Take photo').click();
  await expect(page.getByRole('alert')).toContainText('You can type your answer');
  await page.getByRole('textbox', { name: 'Your answer' }).pressSequentially('x = 3 or x = -8');
  await expect.poll(saved).toEqual(['x = 3 or x = -8']);
});

test('a paper is read first, and the better side of an OR counts', async ({
  server,
  page,
  openApp,
}) => {
  const { subject, topic } = await server.make.branch();
  const sides = await server.make.questions(topic, 2, { marks: 2 });
  const paper = { ...paperOf([groupOf(sides, 1, 'A shop sells pens.')]), readingMin: 15 };
  const { id } = await server.make.mock(subject, paper);
  await openApp(await server.make.student(), { path: `papers/${id}` });
  await button(page, 'Start the paper').click();

  await expect(page.getByText('A shop sells pens.')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^1[45]:/);
  await button(page, 'Start writing now').click();
  await expect(page.getByRole('timer')).toHaveText(/^(29|30):/);
  await choose(page, WRONG);
  await button(page, 'OR 1(B)').click();
  await choose(page, RIGHT);
  await expect(page.getByText('The best one counts.')).toBeVisible();
  await submit(page);
  await expect(score(page, '2 / 2')).toBeVisible();
});

test('a chapter test leads to the marks to win back', async ({ server, page, openApp }) => {
  const { topic } = await server.make.branch();
  await server.make.questions(topic, 12);
  await openApp(await server.make.student(), { path: 'mocks' });
  await page.getByText('Chapter test').click();
  await page.getByRole('checkbox', { name: 'Real numbers' }).click();
  await button(page, 'Start the test').click();
  await expect(page.getByRole('timer')).toBeVisible();
  await choose(page, RIGHT);
  await submit(page);

  await expect(page.getByRole('heading', { name: 'Win back 9 marks' })).toBeVisible();
  await button(page, 'Practise').click();
  await expect(page).toHaveURL(new RegExp(`practice\\?topicId=${topic.id}`));
});
