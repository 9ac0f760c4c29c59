import {
  errorBodySchema,
  getProgress,
  LIMITS,
  SERVER_TIME_HEADER,
  updateProfile,
} from '@study/shared';
import { expect, test } from 'vitest';
import { testServer } from '#test/server';

const { make, clock, signedOut } = await testServer();
const child = await make.student();

async function patch(body: RequestInit['body'], type = 'application/json') {
  const init = {
    method: 'PATCH',
    headers: { 'content-type': type },
    body,
    duplex: 'half' as const,
  };
  const reply = await child.fetch(`/profiles/${child.profile.id}`, init);
  return errorBodySchema.parse(await reply.json()).error.code;
}

test.each([
  ['broken JSON', '{"name":', 'BAD_REQUEST'],
  ['no body', '', 'BAD_REQUEST'],
  ['the wrong shape', '[]', 'INVALID'],
  ['deep nesting', `{"name":${'['.repeat(200_000)}${']'.repeat(200_000)}}`, 'INVALID'],
  ['a name of nothing but NUL', '{"name":"\\u0000"}', 'INVALID'],
  ['a date that PostgreSQL lacks', '{"examDate":"0000-01-01"}', 'INVALID'],
])('%s gets a clear refusal', async (_what, body, code) => {
  expect(await patch(body)).toBe(code);
});

test('a body must say that it is JSON', async () => {
  expect(await patch('{}', 'text/plain')).toBe('BAD_REQUEST');
});

test('a body past the limit is refused, whether or not it states its length', async () => {
  const body = ' '.repeat(LIMITS.requestBodyBytes + 1);
  expect(await patch(body)).toBe('TOO_LARGE');
  expect(await patch(new Blob([body]).stream())).toBe('TOO_LARGE');
});

test('characters that cannot be stored are dropped, and the rest is kept', async () => {
  const { name } = await child.call(updateProfile, { body: { name: 'आ\u0000शा\ud800 🌼' } });
  expect(name).toBe('आशा 🌼');
});

test('an id that is not a UUID is not found', async () => {
  await expect(child.call(getProgress, { profileId: 'mine' })).rejects.toMatchObject({
    status: 404,
  });
});

test("a reply and a refusal both carry the server's time", async () => {
  await clock.set(Date.parse('2027-03-01T06:00:00Z'));
  for (const reply of [await child.send(getProgress), await signedOut.fetch('/account')]) {
    expect(new Date(Number(reply.headers.get(SERVER_TIME_HEADER))).toISOString()).toMatch(
      /^2027-03-01T06/,
    );
  }
});
