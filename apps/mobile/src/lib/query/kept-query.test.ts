import { z } from 'zod';
import { dropQueryClients, keptQuery, queryClientOf } from '.';
import { UnreachableError } from '../errors';
import { profileCache } from '../storage';

const queryKey = ['notes'];

function fetchNotes(profileId: string, fetch: () => Promise<string>) {
  const options = keptQuery({
    queryKey,
    store: profileCache(profileId),
    schema: z.string(),
    fetch,
  });
  return queryClientOf(profileId).prefetchQuery(options);
}

it('shows the kept copy after a restart with no connection, to its own profile only', async () => {
  await fetchNotes('asha', async () => 'Lenses');
  dropQueryClients();
  for (const id of ['asha', 'ravi'])
    await fetchNotes(id, () => Promise.reject(new UnreachableError()));
  expect(queryClientOf('asha').getQueryData(queryKey)).toBe('Lenses');
  expect(queryClientOf('ravi').getQueryData(queryKey)).toBeUndefined();
});

it('keeps nothing of a reply that arrives after signing out', async () => {
  await fetchNotes('asha', async () => {
    dropQueryClients();
    return 'Lenses';
  });
  await new Promise((resolve) => setTimeout(resolve));
  expect(await profileCache('asha').names()).toEqual([]);
});
