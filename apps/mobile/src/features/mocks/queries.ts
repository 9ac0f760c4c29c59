import {
  getSitting,
  listMocks,
  openResults,
  sittingResultsSchema,
  sittingSchema,
  type Profile,
  type ResponseOf,
  type Sitting,
  type SittingResults,
} from '@study/shared';
import { sendPhotos } from '@/features/photos';
import { flushOutbox, refreshProgress } from '@/features/sync';
import { call } from '@/lib/api';
import { keptQuery, queryClientOf } from '@/lib/query';
import { profileCache } from '@/lib/storage';
import { forgetAnswerSheet } from './exam/answer-sheet';

type Query<T> = ReturnType<typeof keptQuery<T>>;
export type MockList = ResponseOf<typeof listMocks>;

export function mocksQuery({ id, board, classLevel }: Profile): Query<MockList> {
  return keptQuery({
    queryKey: ['mocks', board, classLevel],
    store: profileCache(id),
    schema: listMocks.response,
    fetch: () => call(listMocks, { params: { profileId: id } }),
  });
}

function refreshMockList(profileId: string): void {
  void queryClientOf(profileId).invalidateQueries({ queryKey: ['mocks'] });
}

/** Kept on the phone, so that a paper reopens with no connection. */
export function sittingQuery(
  profileId: string,
  attemptId: string,
  fetch = (): Promise<Sitting> => call(getSitting, { params: { profileId, attemptId } }),
): Query<Sitting> {
  const store = profileCache(profileId);
  return keptQuery({ queryKey: ['sitting', attemptId], store, schema: sittingSchema, fetch });
}

/** Takes a sitting that the server has just started or moved on. */
export async function keepSitting(profileId: string, sitting: Sitting): Promise<void> {
  const client = queryClientOf(profileId);
  const query = sittingQuery(profileId, sitting.attemptId, () => Promise.resolve(sitting));
  await client.cancelQueries({ queryKey: query.queryKey });
  await client.fetchQuery({ ...query, staleTime: 0 });
  refreshMockList(profileId);
}

/** Opening the results closes the paper for good, so every held-back answer must go first. */
async function fetchResults(profileId: string, attemptId: string): Promise<SittingResults> {
  await flushOutbox(profileId);
  void sendPhotos(profileId);
  const results = await call(openResults, { params: { profileId, attemptId } });
  await forgetAnswerSheet(profileId, attemptId);
  refreshMockList(profileId);
  refreshProgress(profileId).catch(() => undefined);
  return results;
}

export function resultsQuery(profileId: string, attemptId: string): Query<SittingResults> {
  return keptQuery({
    queryKey: ['results', attemptId],
    store: profileCache(profileId),
    schema: sittingResultsSchema,
    fetch: () => fetchResults(profileId, attemptId),
  });
}
