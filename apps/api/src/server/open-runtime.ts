import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Database } from '@study/db';
import { openDatabase } from '@study/db/open';
import { VideoStore } from '@study/video';
import { pino } from 'pino';
import { JobRunner } from '#jobs/runner';
import type { Config } from '#lib/config';
import type { Clock, Runtime } from '#lib/runtime';
import type { Auth, AuthOverrides } from '#server/auth';
import { createMailer, type Mailer } from '#server/mailer';
import { keptSecret } from '#server/secret';

/** What the tests' stand-in replaces. No setting reaches these. */
export interface Overrides extends AuthOverrides {
  /** Stays open when the runtime closes. */
  database?: Database;
  clock?: Clock;
  mailer?: Mailer;
}

export interface OpenRuntime {
  runtime: Runtime;
  /** Starts doing queued jobs and sweeps. */
  work: () => Promise<void>;
  close: () => Promise<void>;
}

export async function openRuntime(config: Config, overrides: Overrides = {}): Promise<OpenRuntime> {
  const { DATA_DIR, DATABASE_URL } = config;
  await mkdir(DATA_DIR, { recursive: true, mode: 0o700 });
  const database =
    overrides.database ??
    (await openDatabase(
      DATABASE_URL ? { url: DATABASE_URL } : { folder: join(DATA_DIR, 'records') },
    ));
  const jobs = new JobRunner(database, () => runtime);
  let auth: Promise<Auth> | undefined;

  const runtime: Runtime = {
    config,
    secret: config.SECRET ?? (await keptSecret(DATA_DIR)),
    db: database.db,
    clock: overrides.clock ?? { now: () => Date.now() },
    jobs,
    logger: pino({ level: config.LOG_LEVEL, base: null }),
    mailer: overrides.mailer ?? createMailer(config),
    videos: new VideoStore({ dataDir: DATA_DIR, voiceCommand: config.VOICE_COMMAND }),
    load: {
      auth: () =>
        (auth ??= import('#server/auth').then(({ createAuth }) => createAuth(runtime, overrides))),
      content: () => import('@study/content'),
      video: () => import('@study/video'),
    },
    kept: new Map(),
  };
  await jobs.open();

  return {
    runtime,
    work: () => jobs.work(),
    close: async () => {
      await jobs.close();
      if (!overrides.database) await database.close();
    },
  };
}
