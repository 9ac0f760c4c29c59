import type { Page } from '@playwright/test';
import type { StandIn } from '@study/api/test';
import { attemptAnswers } from '@study/db';
import { getProgress } from '@study/shared';
import { expect, test } from './support/fixtures';
import { button, practise } from './support/practice';

async function publishTopic({ make }: StandIn) {
  const { topic } = await make.branch();
  await make.questions(topic, 10);
  return topic;
}

const packIsKept = (page: Page) =>
  expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).toContain('/pack/');
const logged = ({ db }: StandIn) =>
  expect.poll(() => db.$count(attemptAnswers), { timeout: 40_000 });

test('acceptance 11: three answers given offline reach the server', async ({
  page,
  context,
  server,
  openApp,
}) => {
  await publishTopic(server);
  await openApp(await server.make.student());
  await packIsKept(page);

  await context.setOffline(true);
  await page.getByRole('button', { name: /Adaptive practice/ }).click();
  await practise(page, ['right', 'wrong', 'right']);
  await expect(page.getByText('2/3')).toBeVisible();
  await logged(server).toBe(0);

  await context.setOffline(false);
  await logged(server).toBe(3);
});

test('acceptance 11: also with the app reloaded while offline', async ({
  page,
  context,
  server,
  openApp,
}) => {
  const topic = await publishTopic(server);
  await openApp(await server.make.student(), { path: `practice?topicId=${topic.id}` });
  await packIsKept(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await context.setOffline(true);
  await practise(page, ['right', 'wrong']);
  await page.reload();
  await practise(page, ['right']);
  await page.reload();
  await expect(page.getByTestId('stem')).toBeVisible();
  await logged(server).toBe(0);

  await context.setOffline(false);
  await logged(server).toBe(3);
  const answers = await server.db.select().from(attemptAnswers).orderBy(attemptAnswers.answeredAt);
  expect(answers.map(({ correct }) => correct)).toEqual([true, false, true]);
  expect(new Set(answers.map(({ questionId }) => questionId)).size).toBe(3);
});

test.describe(() => {
  // Requests that pass through a service worker cannot be intercepted.
  test.use({ serviceWorkers: 'block' });

  test('acceptance 11: also with the reply to the sync lost', async ({
    page,
    context,
    server,
    openApp,
  }) => {
    const topic = await publishTopic(server);
    const child = await server.make.student();
    await openApp(child, { path: `practice?topicId=${topic.id}` });
    await packIsKept(page);
    await context.setOffline(true);
    await practise(page, ['right', 'right', 'right']);

    let deliveries = 0;
    await page.route('**/sync', async (route) => {
      if (!route.request().postData()?.includes('"answer"')) return route.continue();
      const response = await route.fetch();
      await (++deliveries === 1 ? route.abort('connectionreset') : route.fulfill({ response }));
    });
    await context.setOffline(false);
    await expect.poll(() => deliveries, { timeout: 60_000 }).toBeGreaterThan(1);

    await logged(server).toBe(3);
    expect((await child.call(getProgress)).topics[topic.id]?.mastery).toBeCloseTo(0.657);
    // Had the phone counted the three twice, the topic would have been secure already.
    await button(page, 'Next').click();
    await practise(page, ['right']);
    await expect(page.getByText('Prime factors is secure!')).toBeVisible();
  });
});

test("one child's unsent answers and mistakes never show under a sibling's profile", async ({
  page,
  context,
  server,
  openApp,
}) => {
  await publishTopic(server);
  const asha = await server.make.family();
  const kabir = await server.make.child(asha, { name: 'Kabir' });
  await openApp(kabir);
  await packIsKept(page);
  await openApp(asha, { path: 'practice' });
  await expect(page.getByTestId('stem')).toBeVisible();

  await context.setOffline(true);
  await practise(page, ['wrong']);
  await button(page, 'Close').click();
  const notebook = page.getByRole('button', { name: /Mistake notebook/ });
  await notebook.click();
  await expect(page.getByText('Due tomorrow')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('button', { name: /Switch/ }).click();
  await page.getByRole('button', { name: /Kabir/ }).first().click();
  await expect(page.getByRole('heading', { name: /Kabir/ })).toBeVisible();
  await notebook.click();
  await expect(page.getByText('No mistakes to review')).toBeVisible();

  await context.setOffline(false);
  await logged(server).toBe(1);
  expect(await server.db.select().from(attemptAnswers)).toMatchObject([
    { profileId: asha.profile.id },
  ]);
});
