import { markResponse, type Verdict } from '@study/engine';
import {
  instantSchema,
  MINUTE_MS,
  PRACTICE_TEST,
  questionSchema,
  testRequestSchema,
  type Instant,
  type Progress,
  type Question,
  type TestRequest,
} from '@study/shared';
import { z } from 'zod';
import { enqueue, outboxOf } from '@/features/sync';
import { serverNow } from '@/lib/clock';
import { newId } from '@/lib/ids';
import { profileStorage } from '@/lib/storage';
import { progressNow } from '../learner';
import { secondsSpent } from '../time-spent';

const savedTestSchema = z.object({
  request: testRequestSchema,
  attemptId: z.uuid(),
  startedAt: instantSchema,
  position: z.int(),
  items: z.array(z.object({ question: questionSchema, response: z.string(), spentMs: z.number() })),
});
/** A test under way. It is stored at every change, so that it outlasts the app. */
export type SavedTest = z.infer<typeof savedTestSchema>;

export interface TestResult {
  request: TestRequest;
  answers: { question: Question; response: string; verdict: Verdict }[];
  before: Progress['topics'];
  after: Progress['topics'];
  ranOutOfTime: boolean;
}

/** A child has at most one test, and one quick check, under way. */
const nameOf = ({ kind }: TestRequest): string => `under-way/${kind}`;

/** A quick check has no clock. */
export function deadlineOf({ request, startedAt }: SavedTest): Instant {
  return request.kind === 'quickCheck' ? Infinity : startedAt + PRACTICE_TEST.minutes * MINUTE_MS;
}

export function saveTest(profileId: string, test: SavedTest): Promise<void> {
  return profileStorage(profileId).write(nameOf(test.request), test);
}

/** Queues the test's answers, which count at once, online or not. */
export async function handIn(profileId: string, test: SavedTest): Promise<TestResult> {
  const { request, attemptId, startedAt } = test;
  const answers = test.items.map((item) => ({
    ...item,
    verdict: markResponse(item.question, item.response),
  }));
  const before = progressNow(profileId).topics;
  await enqueue(profileId, {
    kind: 'testSubmission',
    attemptId,
    attemptKind: request.kind,
    refId: request.refId,
    startedAt,
    answers: answers.map(({ question, response, verdict, spentMs }) => ({
      id: newId(),
      questionId: question.id,
      topicId: question.topicId,
      familyId: question.familyId,
      response: verdict === 'unreadable' ? '' : response,
      correct: verdict === 'correct',
      timeSpentSec: secondsSpent(spentMs),
    })),
  });
  await profileStorage(profileId).remove(nameOf(request));
  const ranOutOfTime = serverNow() >= deadlineOf(test);
  return { request, answers, before, after: progressNow(profileId).topics, ranOutOfTime };
}

/** The same test, if the child left it unfinished. Any other that was left is handed in as it is. */
export async function testToResume(
  profileId: string,
  request: TestRequest,
): Promise<SavedTest | null> {
  const storage = profileStorage(profileId);
  const test = await storage.read(nameOf(request), savedTestSchema);
  if (!test) return null;

  // The app may have been killed between queueing the answers and removing the test.
  const isQueued = outboxOf(profileId)
    .store.getState()
    .unsent.some((item) => item.kind === 'testSubmission' && item.attemptId === test.attemptId);
  const hasAnswers = test.items.some(({ response }) => response !== '');
  const isWanted =
    test.request.refId === request.refId && (hasAnswers || serverNow() < deadlineOf(test));
  if (!isQueued && isWanted) return test;
  if (!isQueued && hasAnswers) await handIn(profileId, test);
  else await storage.remove(nameOf(request));
  return null;
}
