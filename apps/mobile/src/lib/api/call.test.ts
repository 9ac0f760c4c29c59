import { getAccount, getNotes, refreshSession, requestSignInCode } from '@study/shared';
import { anAccount } from '@/test/fixtures';
import { serve } from '@/test/server';
import { ApiError, call, UnreachableError } from '.';
import { useConnection } from '../connection';
import { readSavedTokens, saveTokens, tokenStore } from './tokens';
import { http } from './transport';

const OLD = { token: 'old', refreshToken: 'refresh' };
const NEW = { token: 'new', refreshToken: 'next-refresh' };
const account = anAccount();

function refuse(): never {
  throw new ApiError('SIGNED_OUT', 'Sign in again.');
}

function acceptOnlyNewToken() {
  return serve(getAccount, ({ token }) => (token === NEW.token ? account : refuse()));
}

beforeEach(() => saveTokens(OLD));

it('fills in the path and sends the token', async () => {
  const notes = serve(getNotes, () => ({ notes: [] }));
  await call(getNotes, { params: { profileId: 'a', nodeId: 'b/c' } });
  expect(notes).toHaveBeenCalledWith({ url: '/profiles/a/nodes/b%2Fc/notes', token: 'old' });
});

it('sends no token to a public endpoint, and passes on its refusal', async () => {
  const request = serve(requestSignInCode, () => {
    throw new ApiError('TOO_FREQUENT', 'Wait a minute.');
  });
  const sent = call(requestSignInCode, { body: { email: 'asha@example.com' } });
  await expect(sent).rejects.toMatchObject({ code: 'TOO_FREQUENT', message: 'Wait a minute.' });
  expect(request.mock.calls[0][0].token).toBeUndefined();
});

it('rejects a response that breaks the contract', async () => {
  serve(getAccount, () => ({ ...account, id: 'not an id' }));
  await expect(call(getAccount)).rejects.toMatchObject({ name: 'ZodError' });
});

it('shares one refresh among requests that are refused together', async () => {
  acceptOnlyNewToken();
  const refresh = serve(refreshSession, () => NEW);
  const answers = await Promise.all([call(getAccount), call(getAccount), call(getAccount)]);
  expect(answers).toEqual([account, account, account]);
  expect(refresh).toHaveBeenCalledTimes(1);
  expect(await readSavedTokens()).toEqual(NEW);
});

it.each([
  ['the refresh', refuse],
  ['the refreshed token', () => ({ ...NEW, token: 'refused too' })],
])('signs out when %s is refused', async (_, answer) => {
  acceptOnlyNewToken();
  const refresh = serve(refreshSession, answer);
  await expect(call(getAccount)).rejects.toMatchObject({ code: 'SIGNED_OUT' });
  expect(refresh).toHaveBeenCalledTimes(1);
  expect([tokenStore.getState(), await readSavedTokens()]).toEqual([null, null]);
});

it.each([new UnreachableError(), new ApiError('UNAVAILABLE', 'Restarting.')])(
  'stays signed in when the refresh fails with "%s"',
  async (failure) => {
    acceptOnlyNewToken();
    serve(refreshSession, () => Promise.reject(failure));
    await expect(call(getAccount)).rejects.toEqual(failure);
    expect(await readSavedTokens()).toEqual(OLD);
  },
);

it('does not sign back in someone who signed out during a refresh', async () => {
  acceptOnlyNewToken();
  serve(refreshSession, () => saveTokens(null).then(() => NEW));
  await expect(call(getAccount)).rejects.toMatchObject({ code: 'SIGNED_OUT' });
  expect(await readSavedTokens()).toBeNull();
});

it('takes a Wi-Fi sign-in page for no answer', async () => {
  jest.spyOn(http, 'request').mockResolvedValueOnce({ status: 401, headers: {}, data: '<html>' });
  await expect(call(getAccount)).rejects.toBeInstanceOf(UnreachableError);
  expect([useConnection.getState(), tokenStore.getState()]).toEqual(['unreachable', OLD]);
});

it('believes an answer over the system’s word that the phone is offline', async () => {
  useConnection.setState('offline');
  serve(getAccount, () => account);
  await call(getAccount);
  expect(useConnection.getState()).toBe('online');
});
