import { addDays, type Progress } from '@study/shared';
import { expect, test } from 'vitest';
import {
  mastered,
  mock,
  noonOn,
  progressWith,
  subject,
  TODAY,
  topic,
  watched,
} from '../syllabus/test/builders';
import { openRepairs, repairSteps } from './repair';

const subjects = [subject('maths', [topic('sums'), topic('angles'), topic('graphs')])];
const SAT = noonOn(TODAY);
const paper = mock('maths', { submittedAt: SAT, lost: { sums: 4, angles: 10, removed: 3 } });

const anglesStage = (history: Partial<Progress>, daysLater = 0) =>
  repairSteps(paper, subjects, progressWith(history), addDays(TODAY, daysLater))[0]?.next;

test('topics are listed by marks lost, leaving out those no longer in the syllabus', () => {
  const [repair] = openRepairs(subjects, progressWith({ mocks: [paper] }), TODAY);
  expect(repair?.steps.map(({ topic }) => topic.id)).toEqual(['angles', 'sums']);
  expect(repair?.marksToWin).toBe(14);
});

test('a topic goes from its lesson through practice to a retest two days later', () => {
  const lessons = watched(['angles-1'], SAT + 1);
  const topics = mastered({ angles: 0.5 }, SAT + 2);
  const tested = { angles: noonOn(addDays(TODAY, 2)) };

  expect(anglesStage({ lessons: watched(['angles-1']) })).toBe('lesson');
  expect(anglesStage({ lessons })).toBe('practice');
  expect(anglesStage({ lessons, topics }, 1)).toBe('wait');
  expect(anglesStage({ lessons, topics }, 2)).toBe('retest');
  expect(anglesStage({ lessons, topics, tested }, 2)).toBe('done');
});

test('the paper’s own answers, a same-day test and a failed retest win nothing back', () => {
  const lessons = watched(['angles-1'], SAT + 1);
  const late = noonOn(addDays(TODAY, 2));
  expect(anglesStage({ lessons, topics: mastered({ angles: 0.5 }, SAT) })).toBe('practice');
  const sameDay = { topics: mastered({ angles: 0.9 }, SAT + 2), tested: { angles: SAT + 2 } };
  expect(anglesStage({ lessons, ...sameDay }, 2)).toBe('retest');
  const failed = { topics: mastered({ angles: 0.2 }, late), tested: { angles: late } };
  expect(anglesStage({ lessons, ...failed }, 2)).toBe('practice');
});

test('only a subject’s latest mock is repaired, and for four weeks', () => {
  const perfect = mock('maths', { submittedAt: SAT + 1 });
  expect(openRepairs(subjects, progressWith({ mocks: [perfect, paper] }), TODAY)).toEqual([]);
  expect(openRepairs(subjects, progressWith({ mocks: [paper] }), addDays(TODAY, 28))).toEqual([]);
});
