import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, test } from '@playwright/test';

const inProject = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));
const STUDY = ['--import', 'tsx', inProject('apps/api/src/cli/main.ts')];

test('the operator starts the server, works through it, and stops it', async ({ request }) => {
  test.slow();
  const root = mkdtempSync(join(tmpdir(), 'study-serve-'));
  const env = {
    NODE_ENV: 'production' as const,
    PATH: process.env.PATH,
    DATA_DIR: join(root, 'data'),
    PORT: '0',
  };
  const study = async (args: string[], settings = {}) =>
    (await promisify(execFile)('node', [...STUDY, ...args], { env: { ...env, ...settings } }))
      .stdout;

  const server = spawn('node', [...STUDY, 'serve'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  let terminal = '';
  server.stdout.on('data', (text) => (terminal += text));
  try {
    await expect.poll(() => terminal, { timeout: 90_000 }).toContain('Open http://127.0.0.1:');
    expect(terminal).toContain('Nothing is published yet');
    const { origin, port } = new URL(/Open (\S+)/.exec(terminal)![1]!);

    const email = 'teacher@example.com';
    expect(await study(['role', email, 'teacher', '--subjects', 'maths'])).toContain('for maths');
    const publish = ['library', 'publish', '--folder'];
    expect(await study([...publish, inProject('apps/api/src/test/library')])).toContain(
      'CBSE class 4',
    );
    await expect(study([...publish, join(root, 'nowhere')])).rejects.toThrow('There is no library');

    await request.post(`${origin}/auth/otp/request`, { data: { email } });
    await expect.poll(() => terminal).toContain(`For ${email}`);
    const code = /code is (\d+)/.exec(terminal)![1];
    const signedIn = await request.post(`${origin}/auth/otp/verify`, { data: { email, code } });
    expect(await signedIn.json()).toMatchObject({ account: { role: 'teacher' } });

    await expect(study(['serve'])).rejects.toThrow('Another process is using the database');
    await expect(study(['serve'], { PORT: port, DATA_DIR: join(root, 'other') })).rejects.toThrow(
      'Another program is using it',
    );

    server.kill('SIGINT');
    expect(await once(server, 'exit')).toEqual([0, null]);
    expect(await study(['role', email, 'editor'])).toContain('editor role');
  } finally {
    server.kill('SIGKILL');
    rmSync(root, { recursive: true, force: true, maxRetries: 3 });
  }
});
