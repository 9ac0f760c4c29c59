import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { testServer } from '#test/server';

const PAGE = '<!doctype html><title>Study</title>';
const SCRIPT = `index-${'ab'.repeat(16)}.js`;

const WEB_DIR = mkdtempSync(join(tmpdir(), 'study-web-'));
writeFileSync(join(WEB_DIR, 'index.html'), PAGE);
writeFileSync(join(WEB_DIR, SCRIPT), 'run();'.repeat(1000));
afterAll(() => rmSync(WEB_DIR, { recursive: true }));

const { signedOut } = await testServer({ env: { WEB_DIR } });

test.each(['/', '/app', '/app/', '/app/subjects/maths?tab=notes'])(
  '%s gives the app',
  async (path) => {
    const reply = await signedOut.fetch(path);
    expect(await reply.text()).toBe(PAGE);
    expect(reply.headers.get('cache-control')).toContain('max-age=0');
    expect(reply.headers.get('content-security-policy')).toContain("script-src 'self'");
  },
);

test('a file with a hash in its name is compressed and cached for ever', async () => {
  const { headers } = await signedOut.fetch(`/app/${SCRIPT}`);
  expect(headers.get('cache-control')).toContain('immutable');
  expect(headers.get('content-encoding')).toMatch(/^(gzip|br)$/);
  expect(headers.get('x-content-type-options')).toBe('nosniff');
});

test.each([
  ['/app/missing.js', 404],
  ['/app/..%2F..%2Fpackage.json', 404],
  ['/app/%00', 400],
  ['/app/%E0%A4', 400],
])('%s is refused', async (path, status) => {
  expect((await signedOut.fetch(path)).status).toBe(status);
});
