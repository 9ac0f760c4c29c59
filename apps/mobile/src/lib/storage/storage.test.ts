import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { onProfileWiped, profileCache, profileStorage, wipeProfile } from '.';
import { CACHE_BUDGET } from './eviction';

const text = z.string();

it('reads nothing from a value that is damaged or of an older shape', async () => {
  await AsyncStorage.setItem('profile/asha/damaged', '{"cut');
  await profileStorage('asha').write('older', 7);
  expect(await profileStorage('asha').read('damaged', text)).toBeUndefined();
  expect(await profileStorage('asha').read('older', text)).toBeUndefined();
});

it('evicts the oldest cached values, and never what must be kept', async () => {
  const big = 'x'.repeat(0.3 * CACHE_BUDGET);
  await profileStorage('asha').write('outbox', big);
  await Promise.all(['a', 'b', 'c', 'a', 'd'].map((name) => profileCache('asha').write(name, big)));
  expect((await profileCache('asha').names()).sort()).toEqual(['a', 'c', 'd']);
  expect(await profileStorage('asha').names()).toEqual(['outbox']);
});

it('drops the old copy of a value that has grown too large to cache', async () => {
  await profileCache('asha').write('notes', 'short');
  await profileCache('asha').write('notes', 'x'.repeat(CACHE_BUDGET / 2));
  expect(await profileCache('asha').read('notes', text)).toBeUndefined();
});

it('empties the caches to save an answer on a full phone', async () => {
  await profileCache('ravi').write('notes', 'cached');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));
  await profileStorage('asha').write('outbox', 'answer');
  expect(await profileStorage('asha').read('outbox', text)).toBe('answer');
  expect(await profileCache('ravi').names()).toEqual([]);
});

it('wipes one profile and leaves the other', async () => {
  const cleanup = jest.fn();
  onProfileWiped(cleanup);
  const stores = ['asha', 'ravi'].flatMap((id) => [profileStorage(id), profileCache(id)]);
  await Promise.all(stores.map((store) => store.write('thing', 'kept')));
  await wipeProfile('asha');
  const left = await Promise.all(stores.map((store) => store.read('thing', text)));
  expect(left).toEqual([undefined, undefined, 'kept', 'kept']);
  expect(cleanup.mock.calls).toEqual([['asha']]);
});
