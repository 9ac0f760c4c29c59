import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs a program in this terminal, and ends this process if the program fails. */
export async function run(command: string, ...args: string[]): Promise<void> {
  const child = spawn(command, args, { stdio: 'inherit' });
  const forward = (signal: NodeJS.Signals): void => void child.kill(signal);
  process.on('SIGINT', forward).on('SIGTERM', forward);
  const [code] = (await once(child, 'exit')) as [number | null];
  process.off('SIGINT', forward).off('SIGTERM', forward);
  if (code !== 0) process.exit(code ?? 1);
}

export function announce(step: string): void {
  console.log(`\n▸ ${step}`);
}
