import { expect, test } from 'vitest';
import { mastered, progressWith, subject, TODAY, topic, watched } from '../syllabus/test/builders';
import { subjectReport, weakestTopics } from './mastery-report';
import { totalsOf, trend } from './trends';

const maths = subject(
  'maths',
  ['a', 'b', 'c', 'd', 'e'].map((id) => topic(id)),
);
const progress = progressWith({
  lessons: watched(['e-1']),
  topics: mastered({ a: 0.9, b: 0.2, c: 0.5, d: 0.4 }),
});

test('the three weakest are answered topics', () => {
  expect(weakestTopics([maths], progress).map(({ topic }) => topic.id)).toEqual(['b', 'd', 'c']);
});

test('a subject’s mastery counts untouched topics, and its accuracy counts answers', () => {
  const report = subjectReport(maths, progress);
  expect(report).toMatchObject({ mastery: 0.4, answers: 40, accuracy: 0.5 });
  expect(report.topics[4]).toMatchObject({ mastery: 0, answers: 0, accuracy: null });
});

test('a day off has no accuracy, and a week’s accuracy weighs each answer alike', () => {
  const history = progressWith({
    days: {
      '2027-01-04': { answers: 9, credit: 9, seconds: 200 },
      [TODAY]: { answers: 1, credit: 0, seconds: 30 },
    },
    sessions: { one: { day: TODAY, block: 'read', seconds: 600 } },
  });
  const days = trend(history, TODAY, 3);
  expect(days.map(({ accuracy }) => accuracy)).toEqual([1, null, 0]);
  expect(totalsOf(days)).toEqual({ answers: 10, credit: 9, accuracy: 0.9, seconds: 600 });
});
