import {
  getSignInOptions,
  requestSignInCode,
  signInWithGoogle,
  verifySignInCode,
} from '@study/shared';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { askGoogle } from '@/features/accounts/google';
import { ApiError } from '@/lib/api';
import { useSession } from '@/stores/session';
import { anAccount } from '@/test/fixtures';
import { renderApp } from '@/test/render';
import { serve } from '@/test/server';
import { SignInNavigator } from './SignInNavigator';

jest.mock('@/features/accounts/google', () => ({
  ...jest.requireActual('@/features/accounts/google'),
  askGoogle: jest.fn(),
}));

const account = anAccount({ role: null });
const signedIn = { token: 'token', refreshToken: 'refresh', account };
const signsIn = () => waitFor(() => expect(useSession.getState().account).toEqual(account));

function askForCode(email: string) {
  renderApp(<SignInNavigator />, { account: null });
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
}

beforeEach(() => {
  jest.useFakeTimers();
  serve(getSignInOptions, () => ({ codeDelivery: 'terminal' as const, google: null }));
});
afterEach(() => jest.useRealTimers());

it('names a mistake in the address, and offers no Google without a client id', async () => {
  askForCode('asha@');
  expect(await screen.findByText(/Type an email address/)).toBeOnTheScreen();
  expect(screen.queryByText('Continue with Google')).toBeNull();
});

it('keeps the address for another try when the server is unreachable', async () => {
  askForCode('asha@example.com');
  expect(await screen.findByRole('alert', { name: /couldn’t reach the server/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('asha@example.com');
});

it('refuses a wrong code, and signs in as soon as the right one is pasted', async () => {
  serve(requestSignInCode, () => ({}));
  const verify = serve(verifySignInCode, ({ body }) => {
    if (body.code !== '123456') throw new ApiError('INVALID', 'That code is not right.');
    return signedIn;
  });
  askForCode(' Asha@Example.com ');
  expect(await screen.findByText(/printed in the terminal/)).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Code'), '000000');
  expect(await screen.findByText('That code is not right.')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Code'), '123 456');
  await signsIn();
  expect(verify.mock.lastCall[0].body.email).toBe('asha@example.com');
});

it('sends a new code once the first has had time to arrive', async () => {
  const request = serve(requestSignInCode, () => ({}));
  askForCode('asha@example.com');
  expect(await screen.findByRole('button', { name: /Send a new code in/ })).toBeDisabled();
  act(() => jest.advanceTimersByTime(30_000));
  fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));
  expect(await screen.findByText(/A new code is on its way/)).toBeOnTheScreen();
  expect(request).toHaveBeenCalledTimes(2);
});

it('hands Google’s ID token to the server', async () => {
  const google = { webClientId: 'web', iosClientId: 'ios' };
  serve(getSignInOptions, () => ({ codeDelivery: 'mail' as const, google }));
  const verify = serve(signInWithGoogle, () => signedIn);
  jest.mocked(askGoogle).mockResolvedValue('id-token');
  renderApp(<SignInNavigator />, { account: null });
  fireEvent.press(await screen.findByRole('button', { name: 'Continue with Google' }));
  await signsIn();
  expect(verify.mock.lastCall[0].body).toEqual({ idToken: 'id-token' });
});
