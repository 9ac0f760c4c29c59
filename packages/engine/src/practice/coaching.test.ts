import { expect, test } from 'vitest';
import { becameSecure, isStuck, topicAfter, topicsToKeep, weakPrerequisite } from './coaching';
import { worldOf } from './test/world';

test('help is offered at every third miss running', () => {
  expect([0, 1, 2, 3, 4, 5, 6].filter(isStuck)).toEqual([3, 6]);
});

test('a topic becomes secure on passing 0.7', () => {
  expect([becameSecure(0.7, 0.79), becameSecure(0.6, 0.7), becameSecure(0.8, 0.86)]).toEqual([
    true,
    false,
    false,
  ]);
});

test('a stuck child steps back to the weakest prerequisite, and a secure one moves on', () => {
  const world = worldOf([
    { id: 'A', mastery: 0.5 },
    { id: 'B', mastery: 0.3 },
    { id: 'C', mastery: 0.9, needs: ['A', 'B'] },
    { id: 'D', mastery: 0.9, needs: ['C'] },
  ]);
  expect(weakPrerequisite(world, 'C')?.topic.id).toBe('B');
  expect(weakPrerequisite(world, 'D')).toBeUndefined();
  expect(topicAfter(world, 'A')?.topic.id).toBe('B');
  expect(topicAfter(world, 'C')?.topic.id).toBe('A');
});

test('a phone keeps the weak topics and the next one, however many are studied', () => {
  const studied = Array.from({ length: 40 }, (_, at) => ({
    id: `T${at}`,
    mastery: 0.6 - at / 100,
  }));
  const kept = topicsToKeep(worldOf([...studied, { id: 'next' }, { id: 'later' }]));
  expect(kept).toHaveLength(16);
  expect(kept.slice(0, 3)).toEqual(['T39', 'T38', 'T37']);
  expect(kept).toContain('next');
});
