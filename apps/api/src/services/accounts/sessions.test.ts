import { sessions, studentProfiles } from '@study/db';
import {
  chooseRole,
  DAY_MS,
  deleteAccount,
  getAccount,
  getProgress,
  HOUR_MS,
  refreshSession,
  signOut,
} from '@study/shared';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { grantRole } from '#services/accounts/account';
import { createClient } from '#test/client';
import { testServer } from '#test/server';

const server = await testServer();
const { make, clock, db, signedOut } = server;

const SIGNED_OUT = { code: 'SIGNED_OUT' };
const accountWith = (token: string) => createClient(server.url, () => token).call(getAccount);
const refresh = ({ refreshToken }: { refreshToken: string }) =>
  signedOut.call(refreshSession, { body: { refreshToken } });

test('a token lasts an hour and outlasts a restart, and a refresh gives a new one', async () => {
  const user = await make.user('parent');
  const token = user.token();
  await server.restart();
  await expect(accountWith(token)).resolves.toMatchObject({ id: user.userId });

  await clock.advance(HOUR_MS);
  await expect(accountWith(token)).rejects.toMatchObject(SIGNED_OUT);
  await expect(accountWith((await refresh(user)).token)).resolves.toMatchObject({
    id: user.userId,
  });
});

test('a changed token, or a refresh token in its place, is refused', async () => {
  const user = await make.user('parent');
  const [sessionId, expiresAt, signature] = user.token().split('.');
  for (const token of [
    `${sessionId}.${Number(expiresAt) + 1}.${signature}`,
    user.refreshToken,
    '..',
  ]) {
    await expect(accountWith(token)).rejects.toMatchObject(SIGNED_OUT);
  }
});

test('a session ends after 90 days without use, and is then removed', async () => {
  const [regular, absent] = [await make.user('parent'), await make.user('parent')];
  await Promise.all([regular, absent].map(refresh));
  await clock.advance(60 * DAY_MS);
  await refresh(regular);
  await clock.advance(60 * DAY_MS);

  await expect(refresh(regular)).resolves.toHaveProperty('token');
  await expect(refresh(absent)).rejects.toMatchObject(SIGNED_OUT);
  expect(await db.$count(sessions, eq(sessions.userId, absent.userId))).toBe(0);
});

test('signing out takes effect at once', async () => {
  const child = await make.student();
  await signedOut.call(signOut, { body: { refreshToken: child.refreshToken } });

  await expect(child.call(getProgress)).rejects.toMatchObject(SIGNED_OUT);
  await expect(refresh(child)).rejects.toMatchObject(SIGNED_OUT);
});

test('deleting an account removes its profiles and signs it out at once', async () => {
  const family = await make.family();
  await make.child(family);
  await family.call(deleteAccount);

  expect(await db.$count(studentProfiles, eq(studentProfiles.ownerUserId, family.userId))).toBe(0);
  await expect(family.call(getAccount)).rejects.toMatchObject(SIGNED_OUT);
});

test('a change of role takes effect at once', async () => {
  const child = await make.student();
  await grantRole(server.runtime, child.email, 'teacher');
  await expect(child.call(getProgress)).rejects.toMatchObject({ code: 'WRONG_ROLE' });
});

test('a user chooses student or parent, once', async () => {
  const user = await make.user(null);
  const choose = (role: string) => user.call(chooseRole, { body: { role: role as 'parent' } });

  await expect(choose('editor')).rejects.toMatchObject({ code: 'INVALID' });
  expect(await choose('student')).toEqual(await choose('student'));
  await expect(choose('parent')).rejects.toMatchObject({ code: 'CONFLICT' });
});
