import { LIMITS, type LessonProgress, type WatchedRange } from '@study/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SEEDED } from '../syllabus/test/arbitrary-study';
import { applyLessonProgress, mergeWatched, resumePosition, watchedSeconds } from './watching';

const save = (from: number, to: number, updatedAt = 1) => ({
  positionSec: to,
  watched: [[from, to] as WatchedRange],
  updatedAt,
});
const play = (...saves: ReturnType<typeof save>[]) =>
  saves.reduce<LessonProgress | undefined>((p, s) => applyLessonProgress(p, s, 300), undefined);

test('a lesson is complete at 90%, and not a second before', () => {
  expect(play(save(0, 269))?.completedAt).toBeNull();
  expect(play(save(0, 270, 7))?.completedAt).toBe(7);
});

test('seeking, rewatching and time beyond the end add nothing', () => {
  const progress = play(save(0, 100), save(0, 100), save(50, 100), save(290, 9000));
  expect(watchedSeconds(progress!.watched)).toBe(110);
  expect(progress).toMatchObject({ completedAt: null, positionSec: 300 });
});

test('completion is permanent, even if the video is replaced by a longer one', () => {
  expect(applyLessonProgress(play(save(0, 280, 5)), save(0, 10, 9), 900).completedAt).toBe(5);
});

test('a lesson reopens where it was left, or at the start after its end', () => {
  expect(resumePosition(play(save(0, 130)), 300)).toBe(130);
  expect(resumePosition(play(save(0, 299)), 300)).toBe(0);
  expect(resumePosition(undefined, 300)).toBe(0);
});

test('endless scrubbing keeps the longest ranges', () => {
  const glimpses = Array.from({ length: 900 }, (_, at): WatchedRange => [at, at + 0.1]);
  const merged = mergeWatched([...glimpses, [1000, 1200]]);
  expect(merged).toHaveLength(LIMITS.watchedRanges);
  expect(merged.at(-1)).toEqual([1000, 1200]);
});

const anyRanges = fc.array(fc.tuple(fc.nat(400), fc.nat(400)), { minLength: 1 });

test('watched time is the number of distinct seconds played', () => {
  const property = fc.property(anyRanges, (ranges) => {
    const played = Array.from({ length: 400 }, (_, second) => second).filter((second) =>
      ranges.some(([from, to]) => from <= second && second < to),
    );
    expect(watchedSeconds(ranges)).toBe(played.length);
  });
  fc.assert(property, SEEDED);
});

test('saves that arrive backwards or twice give the same ranges and position', () => {
  const property = fc.property(anyRanges, (ranges) => {
    const saves = ranges.map(([from, to], at) => save(from, to, at));
    const { watched, positionSec } = play(...saves)!;
    const backwards = [...saves].reverse();
    expect(play(...backwards, ...backwards)).toMatchObject({ watched, positionSec });
  });
  fc.assert(property, SEEDED);
});
