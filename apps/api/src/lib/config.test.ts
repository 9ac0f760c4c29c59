import { expect, test } from 'vitest';
import { readConfig } from '#lib/config';

test('by default the server listens on loopback and trusts no proxy', () => {
  expect(readConfig({ HOST: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUSTED_PROXIES: 0,
  });
});

test.each([
  [{ PORT: 'eighty' }, 'PORT'],
  [{ DATABASE_URL: 'mysql://localhost/school' }, 'DATABASE_URL'],
  [{ SECRET: 'short' }, 'SECRET'],
  [{ SMTP_URL: 'smtp://localhost' }, 'MAIL_FROM'],
])('%o is refused by name', (env, name) => {
  expect(() => readConfig(env)).toThrow(name);
});
