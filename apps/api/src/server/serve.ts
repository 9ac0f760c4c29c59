import { syllabusNodes } from '@study/db';
import { readConfig } from '#lib/config';
import type { Runtime } from '#lib/runtime';
import { EVERY_INTERFACE, whereToOpen } from '#server/addresses';
import { listen, type Listening, type Routes } from '#server/listen';
import { nextRoutes } from '#server/next-routes';
import { openRuntime } from '#server/open-runtime';
import { acceptTasks } from '#server/tasks/socket';
import { publishLibrary } from '#services/library/publish';

export interface ServeOptions {
  library?: boolean;
  lan?: boolean;
}

const LISTEN_FAULTS: Record<string, string> = {
  EADDRINUSE: 'Another program is using it. Stop that, or set another PORT.',
  EACCES: 'This user may not listen there. Set a PORT above 1023.',
  EADDRNOTAVAIL: 'This computer has no such address. Check HOST.',
};

function listenOrExplain(runtime: Runtime, routes: Routes): Promise<Listening> {
  const { HOST, PORT } = runtime.config;
  return listen(runtime, routes).catch((cause: NodeJS.ErrnoException) => {
    const reason = LISTEN_FAULTS[cause.code ?? ''] ?? cause.message;
    throw new Error(`The server cannot listen on port ${PORT} of ${HOST}. ${reason}`, { cause });
  });
}

async function greet({ config, db, mailer }: Runtime, port: number): Promise<void> {
  if ((await db.$count(syllabusNodes)) === 0) {
    console.log(
      'Nothing is published yet. Run `pnpm study library publish`, or start with `npm start -- --library`.',
    );
  }
  if (mailer.delivery === 'terminal') console.log('Sign-in codes will appear here.');
  console.log(await whereToOpen(config.HOST, port));
}

/** Ctrl-C reaches us both directly and through each parent process, so repeats are ignored. */
function stopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

export async function serveUntilStopped({ library, lan }: ServeOptions): Promise<void> {
  const config = { ...readConfig(), ...(lan && { HOST: EVERY_INTERFACE }) };
  const routes = await nextRoutes();
  const { runtime, work, close } = await openRuntime(config);
  const closers = [close];
  try {
    // The port is taken first, so that a busy one is reported before a long publication.
    const listening = await listenOrExplain(runtime, routes);
    closers.unshift(listening.close);
    if (library) {
      console.log('Publishing the library…');
      await publishLibrary(runtime, {}, console.log);
    }
    if (!config.DATABASE_URL) closers.unshift(await acceptTasks(runtime));
    await work();

    const stopped = stopSignal();
    await greet(runtime, listening.port);
    await stopped;
  } finally {
    for (const closeOne of closers) await closeOne();
  }
}
