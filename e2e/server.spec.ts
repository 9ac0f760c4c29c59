import { getAccount, LIMITS, requestSignInCode, verifySignInCode } from '@study/shared';
import { expect, test, TEST_CODE } from './support/fixtures';

test("Next's build of the routes shares the server's database and clock", async ({ server }) => {
  const email = 'asha@example.com';
  await server.signedOut.call(requestSignInCode, { body: { email } });
  await expect(
    server.signedOut.call(verifySignInCode, { body: { email, code: '000000' } }),
  ).rejects.toMatchObject({ code: 'INVALID' });
  const { account } = await server.signedOut.call(verifySignInCode, {
    body: { email, code: TEST_CODE },
  });
  expect(account).toMatchObject({ email, role: null });

  const child = await server.make.student();
  await server.clock.set(Date.parse('2030-01-01'));
  const reply = await child.send(getAccount);
  expect(await reply.json()).toMatchObject({ profiles: [child.profile] });
  expect(new Date(Number(reply.headers.get('x-server-time'))).getUTCFullYear()).toBe(2030);
});

test('an unknown address gets the one error shape', async ({ page }) => {
  const reply = await page.goto('/no/such/call');
  expect(await reply?.json()).toMatchObject({ error: { code: 'NOT_FOUND' } });
});

test('a large request that is refused leaves its connection usable', async ({ server }) => {
  const child = await server.make.student();
  const path = `/profiles/${child.profile.id}/sync`;
  const text = ' '.repeat(2 * LIMITS.requestBodyBytes);
  const init = { method: 'POST', headers: { 'content-type': 'application/json' }, duplex: 'half' };

  for (const [caller, status] of [
    [server.signedOut, 401],
    [child, 413],
  ] as const) {
    for (const body of [text, new Blob([text]).stream()]) {
      expect((await caller.fetch(path, { ...init, body })).status).toBe(status);
      for (let again = 0; again < 3; again++) await child.call(getAccount);
    }
  }
});
