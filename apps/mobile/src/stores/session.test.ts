import { getAccount, signOut } from '@study/shared';
import { saveTokens } from '@/lib/api/tokens';
import { profileStorage } from '@/lib/storage';
import { anAccount, aProfile } from '@/test/fixtures';
import { serve } from '@/test/server';
import {
  endSession,
  refreshAccount,
  restoreSession,
  selectProfile,
  startSession,
  useSession,
} from './session';

const [asha, ravi] = [aProfile(), aProfile({ name: 'Ravi' })];
const account = anAccount({ role: 'parent', profiles: [asha, ravi] });
const namesKeptFor = ({ id }: { id: string }) => profileStorage(id).names();

beforeEach(async () => {
  await startSession({ token: 'token', refreshToken: 'refresh', account });
  await selectProfile(asha.id);
  await Promise.all([asha, ravi].map(({ id }) => profileStorage(id).write('unsent', 1)));
});

it('opens on the same child with no server', async () => {
  useSession.setState({ account: null, profileId: null });
  await restoreSession();
  expect(useSession.getState()).toEqual({ account, profileId: asha.id });
});

it('leaves and wipes a profile that was deleted on another phone', async () => {
  serve(getAccount, () => ({ ...account, profiles: [ravi] }));
  await refreshAccount();
  expect(useSession.getState().profileId).toBeNull();
  expect([await namesKeptFor(asha), await namesKeptFor(ravi)]).toEqual([[], ['unsent']]);
});

it('wipes every profile on signing out, and tells the server', async () => {
  const told = serve(signOut, () => ({}));
  await endSession();
  await restoreSession();
  expect(useSession.getState().account).toBeNull();
  expect([await namesKeptFor(asha), await namesKeptFor(ravi)]).toEqual([[], []]);
  expect(told.mock.calls[0][0].body).toEqual({ refreshToken: 'refresh' });
});

it('keeps unsent work when it is the server that ends the session', async () => {
  await saveTokens(null);
  expect(useSession.getState().account).toBeNull();
  expect(await namesKeptFor(asha)).toEqual(['unsent']);
});
