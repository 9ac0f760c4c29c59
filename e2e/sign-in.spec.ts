import type { Page } from '@playwright/test';
import { DAY_MS, getAccount, HOUR_MS } from '@study/shared';
import { expect, test, TEST_CODE } from './support/fixtures';
import { askForCode, setUpProfile, signIn, signUp } from './support/sign-in';

const welcome = (page: Page) => page.getByRole('heading', { name: /I’m Mitthu/ });
const picker = (page: Page) => page.getByRole('heading', { name: 'Who’s studying?' });

test('a new student signs in by code and stays signed in', async ({ page, server }) => {
  await signUp(page, 'student', 'meera@example.com');
  await setUpProfile(page, { name: 'Meera', board: 'ICSE', classLevel: '7' });
  await expect(page).toHaveURL('/app/home');
  await page.reload();
  await expect(page.getByRole('heading', { name: /Meera/ })).toBeVisible();
  expect(server.mail).toMatchObject([{ to: 'meera@example.com' }]);
});

test('a wrong code can be mended, even after a reload', async ({ page }) => {
  await page.goto('/');
  await askForCode(page, 'meera+school@example.com');
  const code = page.getByLabel('Code', { exact: true });
  await code.fill('000000');
  await expect(page.getByRole('alert')).toHaveText(/not right/);
  await page.reload();
  await code.fill(TEST_CODE);
  await expect(page.getByRole('heading', { name: 'Who is this for?' })).toBeVisible();
});

test('an unreachable server gets a retry message, and the retry works', async ({
  page,
  server,
}) => {
  await page.goto('/');
  await expect(welcome(page)).toBeVisible();
  await server.restart(async () => {
    await askForCode(page, 'meera@example.com');
    await expect(page.getByRole('alert')).toHaveText(/couldn’t reach the server/);
  });
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByRole('heading', { name: 'Enter your code' })).toBeVisible();
  await expect(page.getByText('Can’t reach the server')).toHaveCount(0);
});

test('an expired token is refreshed once, unnoticed', async ({ page, server, openApp }) => {
  const parent = await server.make.user('parent');
  await openApp(parent);
  await expect(page.getByLabel('Child’s name')).toBeVisible();
  let refreshes = 0;
  page.on('request', (request) => (refreshes += Number(request.url().endsWith('/auth/refresh'))));

  await server.clock.advance(2 * HOUR_MS);
  await setUpProfile(page, { name: 'Ravi', board: 'CBSE', classLevel: '3' });
  await expect(page).toHaveURL('/app/home');
  expect((await parent.call(getAccount)).profiles).toMatchObject([{ name: 'Ravi' }]);
  expect(refreshes).toBe(1);
});

test('a session that cannot be refreshed returns to Welcome', async ({ page, server }) => {
  await signIn(page, (await server.make.family()).email);
  await expect(picker(page)).toBeVisible();
  await server.clock.advance(365 * DAY_MS);
  await page.reload();
  await expect(welcome(page)).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('session'))).toBeNull();
});

test('an editor goes to their own home', async ({ page, server }) => {
  await signIn(page, (await server.make.editor()).email);
  await expect(page.getByText('pnpm study library publish')).toBeVisible();
});

test.describe('with a Google client id', () => {
  // A service worker would hide the app's requests from the scripted replies.
  test.use({ serviceWorkers: 'block' });

  test('the pop-up’s ID token goes to the server', async ({ page, context }) => {
    await context.route('**/auth/options', async (route) => {
      const json = { codeDelivery: 'mail', google: { webClientId: 'web', iosClientId: null } };
      await route.fulfill({ response: await route.fetch(), json });
    });
    await context.route(/accounts\.google\.com/, (route) => {
      const asked = new URL(route.request().url()).searchParams;
      const back = `${asked.get('redirect_uri')}#state=${asked.get('state')}&id_token=for-${asked.get('client_id')}`;
      return route.fulfill({
        contentType: 'text/html',
        body: `<script>location = ${JSON.stringify(back)}</script>`,
      });
    });
    await page.goto('/');
    const sent = page.waitForRequest('**/auth/google');
    await page.getByRole('button', { name: 'Continue with Google' }).click();
    expect((await sent).postDataJSON()).toEqual({ idToken: 'for-web' });
  });
});
