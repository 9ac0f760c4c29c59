import { announce, run } from './run';

/** turbo skips whatever has not changed since it was last built. */
export async function build(): Promise<void> {
  announce('Building the server and the app (a minute or two the first time)');
  await run('turbo', 'run', 'build', '--output-logs=errors-only');
}
