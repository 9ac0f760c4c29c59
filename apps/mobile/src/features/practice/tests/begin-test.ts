import { drawTest, topicsAtHand } from '@study/engine';
import { startTest, type ResponseOf, type TestRequest } from '@study/shared';
import type { Course } from '@/features/study';
import { flushOutbox } from '@/features/sync';
import { call } from '@/lib/api';
import { serverNow } from '@/lib/clock';
import { newId } from '@/lib/ids';
import { learnerNow } from '../learner';
import { ifQuick } from '../packs/patience';
import { fetchPicturesAhead } from '../packs/pictures';
import { shelfOf } from '../packs/shelf';
import type { SavedTest } from './saved-test';

/** The server has the whole pool, so it draws if it answers in time. If not, the phone does. */
async function draw(course: Course, request: TestRequest): Promise<ResponseOf<typeof startTest>> {
  const profileId = course.profile.id;
  const fromServer = flushOutbox(profileId).then(() =>
    call(startTest, { params: { profileId }, body: request }),
  );
  // A quick check spans more topics than a phone keeps packs for.
  if (request.kind === 'quickCheck') return fromServer;
  const served = await ifQuick(fromServer);
  if (served) return served;

  const shelf = shelfOf(profileId);
  const learner = learnerNow(course, request.refId);
  await shelf.load(topicsAtHand(learner, request.refId));
  const questions = drawTest({ ...learner, pool: shelf.pool, random: Math.random }, request.refId);
  return questions.length > 0 ? { attemptId: newId(), questions } : fromServer;
}

export async function beginTest(course: Course, request: TestRequest): Promise<SavedTest> {
  const { attemptId, questions } = await draw(course, request);
  fetchPicturesAhead(questions);
  const items = questions.map((question) => ({ question, response: '', spentMs: 0 }));
  return { request, attemptId, startedAt: serverNow(), position: 0, items };
}
