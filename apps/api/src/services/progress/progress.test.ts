import { randomUUID } from 'node:crypto';
import { attemptAnswers, attempts, mistakeReports } from '@study/db';
import {
  DAY_MS,
  EMPTY_PROGRESS,
  getProgress,
  updateProfile,
  type WatchedRange,
} from '@study/shared';
import { beforeEach, expect, test } from 'vitest';
import { testServer } from '#test/server';

const { make, clock, db } = await testServer();
const { topic } = await make.branch();
const lesson = await make.lesson(topic, { durationSec: 300 });

const NOON = Date.parse('2027-02-10T12:00:00+05:30');
beforeEach(() => clock.set(NOON));

const watching = (watched: WatchedRange[], positionSec: number, updatedAt: number) =>
  ({
    kind: 'lessonProgress',
    lessonId: lesson.id,
    durationSec: 300,
    watched,
    positionSec,
    updatedAt,
  }) as const;

test('a new profile has no progress', async () => {
  expect(await (await make.student()).call(getProgress)).toEqual(EMPTY_PROGRESS);
});

test('watched ranges merge across phones, the later position wins, and 90% completes', async () => {
  const child = await make.student();
  await child.sync(watching([[100, 200]], 200, NOON - 1000), watching([[0, 50]], 50, NOON - 3000));
  expect((await child.call(getProgress)).lessons[lesson.id]).toMatchObject({ completedAt: null });

  await child.sync(watching([[40, 280]], 280, NOON - 2000));
  await child.call(updateProfile, { body: { classLevel: '11' } });

  expect((await child.call(getProgress)).lessons[lesson.id]).toEqual({
    positionSec: 200,
    watched: [[0, 280]],
    completedAt: NOON - 1000,
    updatedAt: NOON - 1000,
  });
});

test("completion is judged on the server's duration, not the phone's", async () => {
  const child = await make.student();
  await child.sync({ ...watching([[0, 10]], 10, NOON), durationSec: 10 });
  expect((await child.call(getProgress)).lessons[lesson.id]?.completedAt).toBeNull();
});

test('a sitting keeps its largest total, and only the last 28 days come back', async () => {
  const child = await make.student();
  const [today, oldest, tooOld, future] = [randomUUID(), randomUUID(), randomUUID(), randomUUID()];
  const sitting = (sessionId: string, day: string, seconds: number) =>
    ({ kind: 'studyTime', sessionId, day, block: 'read', seconds }) as const;

  await child.sync(sitting(today, '2027-02-10', 90), sitting(today, '2027-02-10', 30));
  await child.sync(
    sitting(today, '2027-02-10', 60),
    sitting(oldest, '2027-01-14', 5),
    sitting(tooOld, '2027-01-13', 5),
    sitting(future, '2031-01-01', 7),
  );

  expect((await child.call(getProgress)).sessions).toEqual({
    [today]: { day: '2027-02-10', block: 'read', seconds: 90 },
    [oldest]: { day: '2027-01-14', block: 'read', seconds: 5 },
    [future]: { day: '2027-02-10', block: 'read', seconds: 7 },
  });
});

test('marked answers are counted by the day in India, and are "seen" for 7 days', async () => {
  const child = await make.student();
  const profileId = child.profile.id;
  const [recent, old, skipped] = await make.questions(topic, 3);
  await make.mastery(profileId, topic, 0.25);
  const attempt = {
    id: randomUUID(),
    profileId,
    refId: topic.id,
    startedAt: NOON - 600,
    submittedAt: NOON,
  };
  await db
    .insert(attempts)
    .values({ ...attempt, kind: 'practiceTest', status: 'graded', maxScore: 3 });
  const justAfterMidnight = Date.parse('2027-02-10T00:30:00+05:30');
  const given = [
    [recent, justAfterMidnight, 1],
    [recent, Date.parse('2027-02-09T23:59:00+05:30'), 0],
    [old, NOON - 8 * DAY_MS, 0.5],
    [old, NOON - 40 * DAY_MS, 1],
    [skipped, NOON, null],
  ] as const;
  await db.insert(attemptAnswers).values(
    given.map(([question, answeredAt, credit]) => ({
      id: randomUUID(),
      attemptId: attempt.id,
      profileId,
      topicId: topic.id,
      timeSpentSec: 20,
      questionId: question!.id,
      familyId: question!.familyId,
      answeredAt,
      credit,
    })),
  );

  const progress = await child.call(getProgress);

  expect(progress.days).toEqual({
    '2027-02-10': { answers: 1, credit: 1, seconds: 20 },
    '2027-02-09': { answers: 1, credit: 0, seconds: 20 },
    '2027-02-02': { answers: 1, credit: 0.5, seconds: 20 },
  });
  expect(progress.seen).toEqual({ [recent!.id]: justAfterMidnight });
  expect(progress.tested).toEqual({ [topic.id]: NOON });
  expect(progress.topics).toMatchObject({ [topic.id]: { mastery: 0.25, answers: 0 } });
  expect(await (await make.student()).call(getProgress)).toEqual(EMPTY_PROGRESS);
});

test('a reported mistake is stored once, and only about something that exists', async () => {
  const child = await make.student();
  const report = {
    id: randomUUID(),
    kind: 'mistakeReport',
    subject: 'lesson',
    subjectId: lesson.id,
    reason: 'unclear',
    comment: 'Too fast',
  } as const;

  await child.sync(report);
  const refused = await child.sync(report, { ...report, id: randomUUID(), subject: 'question' });

  expect(refused).toMatchObject([{ code: 'NOT_FOUND' }]);
  expect(await db.select().from(mistakeReports)).toMatchObject([
    { id: report.id, comment: 'Too fast' },
  ]);
});
