import type { Page } from '@playwright/test';
import type { TestChild, TestUser } from '@study/api/test';
import { getAccount } from '@study/shared';

/** Opens the app already signed in. `path` is a screen under `/app/`. */
export async function openAppAs(
  who: TestUser | TestChild,
  serverUrl: string,
  page: Page,
  path = '',
) {
  const profileId = 'profile' in who ? who.profile.id : null;
  const stored = {
    session: { token: who.token(), refreshToken: who.refreshToken },
    'device/session': { account: await who.call(getAccount), profileId },
  };
  // Any page of the server's will do for reaching its storage before the app starts.
  await page.goto(`${serverUrl}/auth/options`);
  await page.evaluate((entries) => {
    for (const [key, value] of entries) localStorage.setItem(key, JSON.stringify(value));
  }, Object.entries(stored));
  await page.goto(`${serverUrl}/app/${path}`);
}
