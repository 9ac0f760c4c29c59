import fc from 'fast-check';
import { expect, test } from 'vitest';
import { lessonsOf } from '../syllabus/completion';
import { anyStudy, SEEDED } from '../syllabus/test/arbitrary-study';
import { mastered, mock, progressWith, subject, topic, watched } from '../syllabus/test/builders';
import { biggestGain } from './biggest-gain';
import { preparedness, wholeParts } from './preparedness';

const maths = subject(
  'maths',
  ['a', 'b', 'c', 'd'].map((id) => topic(id)),
  { hasMocks: true },
);
const history = { topics: mastered({ a: 1, b: 0.6 }), lessons: watched(['a-1', 'b-1']) };

test('it is 50 for mastery, 30 for lessons and 20 for the best of the last three mocks', () => {
  const mocks = [20, 60, 40, 80].map((score) => mock('maths', { score }));
  expect(preparedness([maths], progressWith({ ...history, mocks }))).toMatchObject({
    parts: { mastery: 20, lessons: 15, mock: 15 },
    score: 50,
    provisional: false,
  });
});

test('overall is the mean of the subjects, and an empty subject is 0', () => {
  const { score, subjects } = preparedness([maths, subject('art', [])], progressWith(history));
  expect(subjects.map((each) => each.score)).toEqual([35, 0]);
  expect(score).toBe(18);
});

test('there is no number until the 20th answer, in any class', () => {
  const scoreAfter = (answers: number) => {
    const { a } = mastered({ a: 0.8 });
    const topics = { a: a!, lastYear: { ...a!, answers: answers - 10 } };
    return preparedness([maths], progressWith({ topics })).score;
  };
  expect([scoreAfter(19), scoreAfter(20)]).toEqual([null, 10]);
});

test('a mock that waits for the teacher counts out of what is marked, as provisional', () => {
  const waiting = (score: number, outOf: number) =>
    preparedness(
      [maths],
      progressWith({ mocks: [mock('maths', { score, outOf, provisional: true })] }),
    );
  expect(waiting(15, 20)).toMatchObject({ parts: { mock: 15 }, provisional: true });
  expect(waiting(0, 0).parts.mock).toBe(0);
});

test('the biggest gain moves from lessons to practice to a mock', () => {
  const lessons = watched(['a-1', 'b-1', 'c-1', 'd-1']);
  const topics = mastered({ a: 1, b: 1, c: 1, d: 1 });
  const mocks = [mock('maths', { score: 80 })];
  const gain = (changes = {}) => biggestGain([maths], progressWith(changes));

  expect(gain()).toMatchObject({ part: 'lessons', points: 30 });
  expect(gain({ lessons })).toMatchObject({ part: 'mastery', points: 50 });
  expect(gain({ lessons, topics })).toMatchObject({ part: 'mock', points: 20 });
  expect(gain({ lessons, topics, mocks })).toBeNull();
});

test('the score stays within 0–100, its parts add up, and lessons never lower it', () => {
  const property = fc.property(anyStudy, ({ subjects, progress }) => {
    const result = preparedness(subjects, progress);
    fc.pre(result.score !== null);
    const { mastery, lessons, mock } = wholeParts(result);
    const everything = watched(subjects.flatMap(lessonsOf).map(({ id }) => id));
    const after = preparedness(subjects, { ...progress, lessons: everything }).score;

    expect(mastery + lessons + mock).toBe(result.score);
    expect(result.score).toBeGreaterThanOrEqual(0);
    expect(after).toBeGreaterThanOrEqual(result.score!);
    expect(result.score! + (biggestGain(subjects, progress)?.points ?? 0)).toBeLessThanOrEqual(101);
    expect(after).toBeLessThanOrEqual(100);
  });
  fc.assert(property, SEEDED);
});
