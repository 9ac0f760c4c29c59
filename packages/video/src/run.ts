import { spawn } from 'node:child_process';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

export interface RunOptions {
  cwd?: string;
  /** Written to the program's standard input, no faster than it reads. */
  input?: Iterable<Uint8Array | string>;
  /** An open file to take its standard output. */
  output?: number;
}

const KEPT_ERROR_LENGTH = 2000;

/** Runs a program to its end. Rejects with what it printed if it fails. */
export async function run(program: string, args: string[], options: RunOptions): Promise<void> {
  const { cwd, input = [], output = 'ignore' } = options;
  const child = spawn(program, args, { cwd, stdio: ['pipe', output, 'pipe'] });
  let printed = '';
  child.stderr?.on('data', (chunk) => (printed = `${printed}${chunk}`.slice(-KEPT_ERROR_LENGTH)));
  const ended = new Promise<void>((resolve, reject) => {
    child.on('error', (cause: NodeJS.ErrnoException) => {
      const missing = `Lesson videos need ${program}, which is not installed or not on the PATH.`;
      reject(cause.code === 'ENOENT' ? new Error(missing, { cause }) : cause);
    });
    child.on('close', (code, signal) => {
      if (code === 0) resolve();
      else reject(new Error(`${program} failed (${code ?? signal}): ${printed.trim()}`));
    });
  });
  const fed = child.stdin && pipeline(Readable.from(input, { highWaterMark: 1 }), child.stdin);
  // A program that fails also breaks its pipe, and its own message is the useful one.
  for (const result of await Promise.allSettled([ended, fed])) {
    if (result.status === 'rejected') throw result.reason;
  }
}

export const ffmpeg = (args: string[], options: RunOptions): Promise<void> =>
  run('ffmpeg', ['-nostdin', '-v', 'error', ...args], options);

/** Splits arguments that were written as one string. None may hold a space. */
export const flags = (written: string): string[] => written.trim().split(/\s+/);
