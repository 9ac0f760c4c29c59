import type { Progress } from '@study/shared';
import { expect, test } from 'vitest';
import {
  mastered,
  mock,
  noonOn,
  progressWith,
  SETTINGS,
  subject,
  TODAY,
  topic,
  watched,
} from '../syllabus/test/builders';
import { dailyPlan } from './daily-plan';

const subjects = [
  subject('maths', [topic('sums'), topic('angles')]),
  subject('science', [topic('light')]),
];
const planFor = (history: Partial<Progress>, among = subjects) =>
  dailyPlan(SETTINGS, among, progressWith(history), TODAY);

const spent = (video: number, test: number, read: number): Progress['sessions'] => ({
  a: { day: TODAY, block: 'video', seconds: video },
  b: { day: TODAY, block: 'test', seconds: test },
  c: { day: TODAY, block: 'read', seconds: read },
  yesterday: { day: '2027-01-05', block: 'read', seconds: 5000 },
});

test('there is no plan while nothing is published to study', () => {
  expect(planFor({}, [])).toBeNull();
  const bare = topic('bare', { lessons: [], hasPractice: false });
  expect(planFor({}, [subject('maths', [bare])])).toBeNull();
});

test('the video block offers a lesson while the recommendation is a test', () => {
  expect(planFor({ lessons: watched(['sums-1'], noonOn(TODAY)) })).toMatchObject({
    recommendation: { kind: 'test', topic: { id: 'sums' } },
    video: { lesson: { id: 'light-1' } },
    test: { topic: { id: 'sums' } },
    read: { chapter: { id: 'maths-chapter' } },
  });
});

test('with every lesson watched, the weakest topic’s is offered again', () => {
  const lessons = watched(['sums-1', 'angles-1', 'light-1']);
  const topics = mastered({ sums: 0.9, angles: 0.5, light: 0.8 });
  expect(planFor({ lessons, topics })?.video?.lesson.id).toBe('angles-1');
});

test('the day is finished by today’s own seconds in all three blocks', () => {
  const almost = planFor({ sessions: spent(1200, 9000, 1799) });
  expect(almost?.blocks.read).toEqual({ goalMinutes: 30, seconds: 1799, done: false });
  expect(almost?.finished).toBe(false);
  expect(planFor({ sessions: spent(1200, 600, 1800) })?.finished).toBe(true);
});

test('a class with no questions can still finish its day', () => {
  const art = [subject('art', [topic('colour', { hasPractice: false })])];
  expect(planFor({ sessions: spent(1200, 0, 1800) }, art)).toMatchObject({
    test: null,
    finished: true,
  });
});

test('a mock’s lost marks fill the blocks and leave the recommendation alone', () => {
  const mocks = [mock('science', { lost: { light: 6 } })];
  const topics = mastered({ sums: 0.1, light: 0.3 });
  expect(planFor({ mocks, topics })).toMatchObject({
    recommendation: { topic: { id: 'sums' } },
    video: { lesson: { id: 'light-1' } },
  });
  const lessons = watched(['light-1'], noonOn(TODAY));
  expect(planFor({ mocks, topics, lessons })?.test?.topic.id).toBe('light');
});

test('a lesson left half-way yesterday is offered again, and one left last week is not', () => {
  const leftOn = (day: string) => ({
    lessons: {
      'light-1': { positionSec: 90, watched: [], completedAt: null, updatedAt: noonOn(day) },
    },
  });
  expect(planFor(leftOn('2027-01-05'))?.video?.lesson.id).toBe('light-1');
  expect(planFor(leftOn('2026-12-30'))?.video?.lesson.id).toBe('sums-1');
});
