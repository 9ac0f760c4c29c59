import { randomUUID } from 'node:crypto';
import { dayOf, getProgress, HOUR_MS, LIMITS, syncOutbox } from '@study/shared';
import { afterEach, expect, test, vi } from 'vitest';
import { SYNC_HANDLERS } from '#services/sync/handlers';
import { testServer } from '#test/server';

const { make, clock } = await testServer({ env: { LOG_LEVEL: 'silent' } });
const lesson = await make.lesson((await make.branch()).topic);

afterEach(() => void vi.restoreAllMocks());

const stamped = <const Item extends object>(item: Item) => ({
  id: randomUUID(),
  updatedAt: clock.now(),
  ...item,
});
const reading = () =>
  stamped({
    kind: 'studyTime',
    sessionId: randomUUID(),
    day: dayOf(clock.now()),
    block: 'read',
    seconds: 60,
  });
const watching = (from: number, to: number) =>
  stamped({
    kind: 'lessonProgress',
    lessonId: lesson.id,
    durationSec: 300,
    positionSec: to,
    watched: [[from, to]] as [number, number][],
  });

test('items that cannot be stored are refused, and block no other', async () => {
  const child = await make.student();
  const good = [reading(), watching(0, 10)] as const;
  const unknownKind = stamped({ kind: 'homework' });
  const unknownLesson = { ...watching(0, 10), lessonId: randomUUID() };
  const yearZero = { ...reading(), day: '0000-01-01' };
  const items = [unknownKind, good[0], unknownLesson, yearZero, good[1]];

  const { refused } = await child.call(syncOutbox, { body: { items } });

  expect(Object.fromEntries(refused.map(({ id, code }) => [id, code]))).toEqual({
    [unknownKind.id]: 'INVALID',
    [unknownLesson.id]: 'NOT_FOUND',
    [yearZero.id]: 'INVALID',
  });
  const progress = await child.call(getProgress);
  expect(Object.keys(progress.sessions)).toEqual([good[0].sessionId]);
  expect(Object.keys(progress.lessons)).toEqual([lesson.id]);
});

test("the server's own fault refuses nothing, so the phone sends the item again", async () => {
  const child = await make.student();
  const items = [reading(), watching(0, 10)];
  vi.spyOn(SYNC_HANDLERS, 'studyTime').mockRejectedValue(new Error('A bug'));

  await expect(child.sync(...items)).rejects.toMatchObject({ code: 'INTERNAL' });
  expect((await child.call(getProgress)).lessons).toHaveProperty(lesson.id);

  vi.restoreAllMocks();
  expect(await child.sync(...items)).toEqual([]);
  expect(Object.keys((await child.call(getProgress)).sessions)).toHaveLength(1);
});

test('a stamp from the future does not win over what happens next', async () => {
  const child = await make.student();
  await child.sync({ ...watching(0, 10), updatedAt: clock.now() + 5 * HOUR_MS });
  await clock.advance(1000);
  await child.sync(watching(10, 20));

  expect((await child.call(getProgress)).lessons[lesson.id]?.positionSec).toBe(20);
});

test("a profile's batches that arrive together lose nothing of each other", async () => {
  const child = await make.student();
  await Promise.all(
    Array.from({ length: 10 }, (_, n) => child.sync(watching(n * 10, n * 10 + 10))),
  );

  expect((await child.call(getProgress)).lessons[lesson.id]?.watched).toEqual([[0, 100]]);
});

test('a batch past the limit is refused whole', async () => {
  const child = await make.student();
  const items = Array.from({ length: LIMITS.syncBatchItems + 1 }, reading);
  await expect(child.sync(...items)).rejects.toMatchObject({ code: 'INVALID' });
});
