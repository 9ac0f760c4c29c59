import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

/** Takes a few seconds, and spares a test from meeting yesterday's routes. */
export default function buildServer() {
  execFileSync('npx', ['--no', 'next', 'build'], {
    cwd: fileURLToPath(new URL('../../apps/api', import.meta.url)),
    env: { ...process.env, NEXT_TELEMETRY_DISABLED: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
