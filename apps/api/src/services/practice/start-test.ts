import { randomUUID } from 'node:crypto';
import { attempts } from '@study/db';
import {
  difficultyBand,
  drawQuickCheck,
  drawTest,
  quickCheckTopics,
  subjectsFor,
  topicsAtHand,
  topicsOf,
  type Candidate,
  type Learner,
} from '@study/engine';
import {
  HOUR_MS,
  type Profile,
  type ResponseOf,
  type startTest,
  type TestRequest,
} from '@study/shared';
import { ApiError, notFound } from '#lib/errors';
import { rateLimit } from '#lib/rate-limit';
import type { Runtime } from '#lib/runtime';
import { syllabusFor } from '#services/catalogue/syllabus';
import { readFinished } from '#services/practice/finished';
import { practicePool } from '#services/practice/pool';
import { readProgress } from '#services/progress/read-progress';

const limitTests = rateLimit({ name: 'tests', calls: 600, perMs: HOUR_MS, store: 'memory' });

async function drawPracticeTest(
  runtime: Runtime,
  profileId: string,
  learner: Learner,
  topicId: string | null,
): Promise<Candidate[]> {
  const atHand = topicsAtHand(learner, topicId);
  if (topicId && atHand.length === 0) throw notFound('topic');
  const { candidates } = await practicePool(runtime, {
    profileId,
    topics: topicsOf(learner.subjects).flatMap(({ topic }) =>
      atHand.includes(topic.id) ? [topic] : [],
    ),
    history: learner,
    bandsOf: ({ id }) => [difficultyBand(learner.progress.topics[id]?.mastery ?? 0)],
  });
  return drawTest({ ...learner, pool: candidates, random: Math.random }, topicId);
}

async function drawSubjectCheck(
  runtime: Runtime,
  profileId: string,
  learner: Learner,
  subjectId: string,
): Promise<Candidate[]> {
  const subject = learner.subjects.find(({ id }) => id === subjectId);
  if (!subject) throw notFound('subject');
  const { candidates } = await practicePool(runtime, {
    profileId,
    topics: [...new Set(quickCheckTopics(subject).map(({ topic }) => topic))],
    history: learner,
    bandsOf: () => ['medium'],
  });
  return drawQuickCheck({ ...learner, pool: candidates, random: Math.random }, subject);
}

export async function beginTest(
  runtime: Runtime,
  profile: Profile,
  { kind, refId }: TestRequest,
): Promise<ResponseOf<typeof startTest>> {
  await limitTests(runtime, profile.id);
  const { syllabus } = await syllabusFor(runtime, profile);
  const learner = {
    subjects: subjectsFor(syllabus, profile, refId),
    progress: await readProgress(runtime, profile.id),
    now: runtime.clock.now(),
  };
  const drawn =
    kind === 'quickCheck'
      ? await drawSubjectCheck(runtime, profile.id, learner, refId)
      : await drawPracticeTest(runtime, profile.id, learner, refId);
  const questions = await readFinished(
    runtime,
    drawn.map(({ id }) => id),
  );
  if (questions.length === 0) throw new ApiError('NOT_FOUND', 'There are no questions here yet.');

  const attemptId = randomUUID();
  await runtime.db.insert(attempts).values({
    id: attemptId,
    profileId: profile.id,
    kind,
    refId,
    startedAt: learner.now,
    status: 'inProgress',
    maxScore: questions.reduce((sum, { marks }) => sum + marks, 0),
  });
  return { attemptId, questions };
}
