import { linkedAccounts, users } from '@study/db';
import { getSignInOptions, signInWithGoogle } from '@study/shared';
import { eq } from 'drizzle-orm';
import { generateKeyPair, UnsecuredJWT, decodeJwt } from 'jose';
import { expect, test, vi } from 'vitest';
import { googleToken, LOCAL_GOOGLE } from '#test/google';
import { testServer } from '#test/server';

const googleKeys = vi.fn(LOCAL_GOOGLE.googleKeys);
const { signedOut, make, db } = await testServer({
  env: { ...LOCAL_GOOGLE.env, LOG_LEVEL: 'silent' },
  googleKeys,
});

const signIn = (idToken: string) => signedOut.call(signInWithGoogle, { body: { idToken } });

test('a genuine token signs in, and only the address is kept', async () => {
  const profile = { name: 'Asha Rao', picture: 'https://example.com/asha.png' };
  const { account } = await signIn(await googleToken('asha@example.com', profile));
  const again = await signIn(await googleToken('asha@example.com', profile));

  expect(again.account).toEqual(account);
  expect(await db.select().from(users)).toMatchObject([
    { email: 'asha@example.com', name: '', image: null },
  ]);
  expect(await db.select().from(linkedAccounts)).toMatchObject([{ idToken: null }]);
  expect((await signedOut.call(getSignInOptions)).google?.webClientId).toBe(
    LOCAL_GOOGLE.env.GOOGLE_WEB_CLIENT_ID,
  );
});

test('an address that has signed in by code keeps its account', async () => {
  const family = await make.family();
  const { account } = await signIn(await googleToken(family.email));
  expect(account).toMatchObject({ id: family.userId, profiles: [family.profile] });
});

const email = 'kabir@example.com';

test.each([
  ['for another app', () => googleToken(email, { aud: 'another-app' })],
  ['from another issuer', () => googleToken(email, { iss: 'https://example.com' })],
  ['that has expired', () => googleToken(email, { exp: Math.floor(Date.now() / 1000) - 60 })],
  ['with no expiry', () => googleToken(email, { exp: undefined })],
  ['whose address is not verified', () => googleToken(email, { email_verified: false })],
  [
    'signed by another key',
    async () => googleToken(email, {}, (await generateKeyPair('RS256')).privateKey),
  ],
  [
    'that is not signed',
    async () => new UnsecuredJWT(decodeJwt(await googleToken(email))).encode(),
  ],
  ['that is not a token', async () => 'hello'],
])('a token %s is refused', async (_what, makeToken) => {
  await expect(signIn(await makeToken())).rejects.toMatchObject({ code: 'INVALID' });
  expect(await db.$count(users, eq(users.email, email))).toBe(0);
});

test("without Google's keys, the user is told to try again", async () => {
  googleKeys.mockRejectedValueOnce(new TypeError('fetch failed'));
  await expect(signIn(await googleToken(email))).rejects.toMatchObject({ code: 'UNAVAILABLE' });
});
