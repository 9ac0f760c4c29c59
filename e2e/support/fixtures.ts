import { test as base, type Page } from '@playwright/test';
import {
  nextRoutes,
  startStandIn,
  type StandIn,
  type TestChild,
  type TestUser,
} from '@study/api/test';
import { openAppAs } from './open-app';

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
    use((who, { path, on = page } = {}) => openAppAs(who, server.url, on, path)),
});
