import type { Progress } from '@study/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isLessonComplete } from '../syllabus/completion';
import { anyStudy, SEEDED } from '../syllabus/test/arbitrary-study';
import { mastered, progressWith, subject, topic, watched } from '../syllabus/test/builders';
import { recommend } from './recommendation';

const subjects = [
  subject('maths', [topic('sums'), topic('angles'), topic('graphs')]),
  subject('science', [topic('light')]),
];

function next(history: Partial<Progress>, among = subjects) {
  const found = recommend(among, progressWith(history));
  return found && [found.kind, found.topic.id, found.reason];
}

test('a new child starts with the first lesson', () => {
  expect(next({})).toEqual(['lesson', 'sums', 'new']);
  expect(next({}, [])).toBeNull();
});

test('the weakest topic gets its unwatched lesson, and then a test', () => {
  const topics = mastered({ sums: 0.6, angles: 0.2 });
  expect(next({ topics })).toEqual(['lesson', 'angles', 'weak']);
  expect(next({ topics, lessons: watched(['angles-1']) })).toEqual(['test', 'angles', 'weak']);
});

test('a topic at exactly 0.7 is still weak, and above it the subjects take turns', () => {
  expect(next({ topics: mastered({ sums: 0.7000000001 }) })).toEqual(['lesson', 'sums', 'weak']);
  const topics = mastered({ sums: 0.71 }, 1);
  expect(next({ topics })).toEqual(['lesson', 'light', 'new']);
  const both = { ...topics, ...mastered({ light: 0.9 }, 2) };
  expect(next({ topics: both })).toEqual(['lesson', 'angles', 'new']);
});

test('with everything secure, the lowest of all is revised', () => {
  const topics = mastered({ sums: 0.9, angles: 0.95, graphs: 0.8, light: 0.9 });
  expect(next({ topics, lessons: watched(['graphs-1']) })).toEqual(['test', 'graphs', 'revise']);
});

test('a watched topic with no questions does not hold the child up', () => {
  const art = [subject('art', [topic('colour', { hasPractice: false }), topic('shape')])];
  expect(next({ lessons: watched(['colour-1']) }, art)).toEqual(['lesson', 'shape', 'new']);
});

test('what is recommended can always be done', () => {
  const property = fc.property(anyStudy, ({ subjects, progress }) => {
    const found = recommend(subjects, progress);
    if (found?.kind === 'lesson') expect(isLessonComplete(found.lesson.id, progress)).toBe(false);
    if (found?.kind === 'test') expect(found.topic.hasPractice).toBe(true);
  });
  fc.assert(property, SEEDED);
});
