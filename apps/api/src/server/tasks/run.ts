import { readConfig, type Config } from '#lib/config';
import { openRuntime } from '#server/open-runtime';
import { perform, type Say, type Task } from '#server/tasks/index';
import { handToServer } from '#server/tasks/socket';

/** Does a task through the server that holds the database, or else opens the database itself. */
export async function runTask(
  task: Task,
  config: Config = readConfig(),
  say: Say = console.log,
): Promise<void> {
  if (!config.DATABASE_URL && (await handToServer(config.DATA_DIR, task, say))) return;
  const { runtime, close } = await openRuntime(config);
  await perform(runtime, task, say).finally(close);
}
