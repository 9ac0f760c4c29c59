import { expect, test } from 'vitest';
import { drawQuickCheck, startingTopic } from './quick-check';
import { worldOf } from './test/world';

const chaptersOf = (count: number) =>
  worldOf(
    Array.from({ length: count * 3 }, (_, at) => ({
      id: `T${at}`,
      chapter: `C${Math.floor(at / 3)}`,
    })),
  );

test.each([1, 5, 12, 20])('%i chapters share twelve questions, in order', (count) => {
  const world = chaptersOf(count);
  const check = drawQuickCheck(world, world.subject);
  const chapters = check.map(({ topicId }) => Math.floor(Number(topicId.slice(1)) / 3));
  expect(new Set(check).size).toBe(12);
  expect(new Set(chapters).size).toBe(Math.min(count, 12));
  expect(chapters).toEqual([...chapters].sort((a, b) => a - b));
  expect(check.map(({ difficulty }) => difficulty)).toEqual(Array(12).fill(3));
});

test('the place to start is the earliest miss', () => {
  const answers = [
    { topicId: 'T0', correct: true },
    { topicId: 'T5', correct: false },
    { topicId: 'T3', correct: false },
  ];
  expect(startingTopic(chaptersOf(2).subject, answers)?.topic.id).toBe('T3');
});
