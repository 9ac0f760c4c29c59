import { test as base, type Page } from '@playwright/test';
import {
  nextRoutes,
  startStandIn,
  type StandIn,
  type TestChild,
  type TestUser,
} from '@study/api/test';
import { getAccount } from '@study/shared';

export { expect } from '@playwright/test';
export { TEST_CODE } from '@study/api/test';

interface Fixtures {
  /** A server of this test's own, empty, with its `clock`, `db` and `make` builders. */
  server: StandIn;
  /**
   * Opens the app as that user, and on that profile if it is a child. `path` is a screen under
   * `/app/`, and `on` is another page than the test's, such as a second phone's.
   */
  openApp: (who: TestUser | TestChild, options?: { path?: string; on?: Page }) => Promise<void>;
}

export const test = base.extend<Fixtures, { routes: Awaited<ReturnType<typeof nextRoutes>> }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  routes: [async ({}, use) => use(await nextRoutes()), { scope: 'worker' }],

  server: async ({ routes }, use) => {
    const server = await startStandIn({ routes });
    await use(server);
    await server.close();
  },

  baseURL: ({ server }, use) => use(server.url),

  openApp: ({ page, server }, use) =>
    use(async (who, { path = '', on = page } = {}) => {
      const profileId = 'profile' in who ? who.profile.id : null;
      const stored = {
        session: { token: who.token(), refreshToken: who.refreshToken },
        'device/session': { account: await who.call(getAccount), profileId },
      };
      // Any page of the server's will do for reaching its storage before the app starts.
      await on.goto(`${server.url}/auth/options`);
      await on.evaluate((entries) => {
        for (const [key, value] of entries) localStorage.setItem(key, JSON.stringify(value));
      }, Object.entries(stored));
      await on.goto(`${server.url}/app/${path}`);
    }),
});
