import { expect, test } from './support/fixtures';

const NOTE = 'A prime has exactly two factors.';
const TIP = 'Try the smallest prime first.';

test('a topic has four tabs, and its opened notes stay offline', async ({
  page,
  context,
  server,
  openApp,
}) => {
  const { topic } = await server.make.branch();
  await server.make.lesson(topic);
  await server.make.questions(topic, 10);
  await server.make.note(topic, { bodyRich: NOTE });
  await server.make.note(topic, { kind: 'tip', bodyRich: TIP });
  await openApp(await server.make.student(), { path: `topics/${topic.id}` });
  const tab = (name: string) => page.getByRole('tab', { name, exact: true });

  await expect(page.getByText('Start here').last()).toBeVisible();
  await tab('Practice').click();
  await expect(page.getByRole('button', { name: /practice/i }).last()).toBeVisible();
  await tab('Tips & Formulae').click();
  await expect(page.getByText(TIP)).toBeVisible();
  await expect(page.getByText(NOTE)).toBeHidden();
  await tab('Notes').click();
  await expect(page.getByText(NOTE)).toBeVisible();

  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await page.reload();
  await expect(page.getByText(NOTE)).toBeVisible();
});
