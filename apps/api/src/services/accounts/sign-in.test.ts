import { rateLimits, signInCodes } from '@study/db';
import { MINUTE_MS, requestSignInCode, verifySignInCode } from '@study/shared';
import { afterEach, expect, test, vi } from 'vitest';
import { grantRole } from '#services/accounts/account';
import { testServer } from '#test/server';

// With no fixed code, these tests read the real one from the mail.
const { signedOut, mail, db, runtime } = await testServer({
  generateCode: undefined,
  env: { TRUSTED_PROXIES: '1' },
});

afterEach(() => void vi.useRealTimers());

/** better-auth and the rate limiter read the system's time. */
const wait = (ms: number) => vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + ms });

async function codeFor(email: string) {
  await signedOut.call(requestSignInCode, { body: { email } });
  return mail.at(-1)!.subject.slice(-6);
}
const verify = (email: string, code: string) =>
  signedOut.call(verifySignInCode, { body: { email, code } });
const otherThan = (code: string) => (code === '111111' ? '222222' : '111111');

test('a code is stored hashed, works once, and only for its own address', async () => {
  const code = await codeFor(' Asha@Example.com ');
  expect(mail.at(-1)?.to).toBe('asha@example.com');
  expect((await db.select().from(signInCodes))[0]?.value).not.toContain(code);

  await expect(verify('kabir@example.com', code)).rejects.toMatchObject({ code: 'INVALID' });
  const { account } = await verify('asha@example.com', `${code.slice(0, 3)} ${code.slice(3)}`);
  expect(account).toMatchObject({ email: 'asha@example.com', role: null, profiles: [] });
  await expect(verify('asha@example.com', code)).rejects.toMatchObject({ code: 'INVALID' });

  expect((await verify('asha@example.com', await codeFor('asha@example.com'))).account).toEqual(
    account,
  );
});

test('five wrong tries use a code up', async () => {
  const email = 'meera@example.com';
  const code = await codeFor(email);
  for (let tries = 0; tries < 5; tries++) {
    await expect(verify(email, otherThan(code))).rejects.toThrow('not right');
  }
  await expect(verify(email, code)).rejects.toThrow('too many times');
});

test('a code expires after ten minutes', async () => {
  const code = await codeFor('rohan@example.com');
  wait(10 * MINUTE_MS + 1000);
  await expect(verify('rohan@example.com', code)).rejects.toThrow('expired');
});

test('an address gets five codes in a quarter of an hour, and is not listed for it', async () => {
  const email = 'zoya@example.com';
  for (let sent = 0; sent < 5; sent++) await codeFor(email);
  await expect(codeFor(email)).rejects.toMatchObject({
    status: 429,
    message: 'Too many tries. Try again in 15 minutes.',
  });
  expect(JSON.stringify(await db.select().from(rateLimits))).not.toContain('zoya');

  wait(15 * MINUTE_MS + 1000);
  await expect(verify(email, await codeFor(email))).resolves.toHaveProperty('token');
});

test('a classroom of 60 behind one address can sign in together', async () => {
  const emails = Array.from({ length: 60 }, (_, seat) => `pupil${seat}@example.com`);
  await Promise.all(emails.map(codeFor));
  const codeOf = (email: string) => mail.find(({ to }) => to === email)!.subject.slice(-6);

  const signedIn = await Promise.all(emails.map((email) => verify(email, codeOf(email))));

  expect(signedIn.map(({ account }) => account.email)).toEqual(emails);
});

test('a client gets 300 codes, counted by the address that the proxy saw', async () => {
  const ask = async (n: number, forwardedFor: string) => {
    const reply = await signedOut.fetch(requestSignInCode.path, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor },
      body: JSON.stringify({ email: `seat${n}@example.com` }),
    });
    return reply.status;
  };
  for (let n = 0; n < 300; n++) expect(await ask(n, '192.0.2.1')).toBe(200);

  expect(await ask(300, '192.0.2.7, 192.0.2.1')).toBe(429);
  expect(await ask(300, '192.0.2.2')).toBe(200);
});

test('a role given before the first sign-in is waiting at it', async () => {
  const email = 'teacher@example.com';
  await grantRole(runtime, email, 'teacher', ['physics']);
  expect((await verify(email, await codeFor(email))).account.role).toBe('teacher');
});
