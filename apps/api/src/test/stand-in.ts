import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readConfig } from '#lib/config';
import type { AuthOverrides } from '#server/auth';
import { listen, type Routes } from '#server/listen';
import type { Mail } from '#server/mailer';
import { openRuntime } from '#server/open-runtime';
import { catalogueFixtures } from '#test/catalogue';
import { createClient } from '#test/client';
import { TestClock } from '#test/clock';
import { openTestDatabase } from '#test/database';
import { mockFixtures } from '#test/mocks';
import { peopleFixtures } from '#test/people';
import { sourceRoutes } from '#test/source-routes';

export const TEST_CODE = '123456';

export interface StandInOptions extends AuthOverrides {
  /** Settings, as environment variables. The real environment is not read. */
  env?: Record<string, string>;
  routes?: Routes;
}

/** The real server on a free loopback port, with a fresh database, a movable clock and code 123456. */
export async function startStandIn({ env, routes = sourceRoutes(), ...auth }: StandInOptions = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'study-'));
  const database = await openTestDatabase();
  const clock: TestClock = new TestClock(() => server.runtime.jobs.sweep());
  const mail: Mail[] = [];
  const inbox = { delivery: 'mail' as const, send: async (sent: Mail) => void mail.push(sent) };

  async function start(port: number) {
    const config = readConfig({ DATA_DIR: dataDir, ...env, PORT: String(port) });
    const mailer = config.SMTP_URL ? undefined : inbox;
    const overrides = { generateCode: () => TEST_CODE, ...auth, database, clock, mailer };
    const { runtime, work, close } = await openRuntime(config, overrides);
    const listening = await listen(runtime, routes);
    await work();
    return { runtime, port: listening.port, stop: () => listening.close().then(close) };
  }

  let server = await start(0);
  const url = `http://127.0.0.1:${server.port}`;
  const runtime = () => server.runtime;

  return {
    url,
    clock,
    db: database.db,
    /** All that the server has sent. */
    mail,
    get runtime() {
      return runtime();
    },
    signedOut: createClient(url),
    make: {
      ...peopleFixtures(runtime, url),
      ...catalogueFixtures(runtime),
      ...mockFixtures(runtime),
    },

    /** Stops the server and starts another on the same port, database and data folder. */
    async restart(whileDown?: () => Promise<unknown>) {
      await server.stop();
      await whileDown?.();
      server = await start(server.port);
    },

    async close() {
      await server.stop();
      await database.close();
      await rm(dataDir, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;
