import { addDays, type Progress, type Subject } from '@study/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyStudy, SEEDED } from '../syllabus/test/arbitrary-study';
import {
  chapter,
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
import { examPlan, type ExamPlan } from './exam-plan';

// Each topic takes 15 minutes, and the settings give 30 a day.
const topics = (prefix: string, count: number) =>
  Array.from({ length: count }, (_, at) => topic(`${prefix}${at}`));

function planFor(subjects: Subject[], examIn: number, history: Partial<Progress> = {}, later = 0) {
  const profile = { ...SETTINGS, examDate: addDays(TODAY, examIn) };
  return examPlan(profile, subjects, progressWith(history), addDays(TODAY, later))!;
}

const learned = ({ days }: ExamPlan) =>
  days.flatMap((day) => (day.kind === 'learn' ? [day.topics.map(({ topic }) => topic.id)] : []));
const kinds = ({ days }: ExamPlan) => days.map(({ kind }) => kind).join(' ');

const maths = subject('maths', topics('m', 4), { hasMocks: true });
const science = subject('science', topics('s', 2), { hasMocks: true });

test('there is no plan without an exam still to come', () => {
  expect(examPlan(SETTINGS, [maths], progressWith(), TODAY)).toBeNull();
  expect(planFor([maths], 0)).toBeNull();
  expect(planFor([maths], -3)).toBeNull();
});

test('subjects advance side by side, Sunday is revision, and mocks come last', () => {
  const plan = planFor([maths, science], 11);
  expect(kinds(plan)).toBe('learn learn learn learn revise learn learn mock revise mock revise');
  expect(learned(plan).flat()).toEqual(['m0', 's0', 'm1', 'm2', 's1', 'm3']);
  expect(plan).toMatchObject({ topicsLeft: 6, shortfall: null });
});

test('missed days pack the same topics into the days that are left', () => {
  const plan = planFor([maths, science], 11, {}, 3);
  expect(learned(plan)).toEqual([
    ['m0', 's0'],
    ['m1', 'm2'],
    ['s1', 'm3'],
  ]);
});

test('today’s list holds still as the child works through it', () => {
  const before = planFor([maths, science], 8);
  const after = planFor([maths, science], 8, { lessons: watched(['m0-1'], noonOn(TODAY)) });
  expect(learned(after)).toEqual(learned(before));
  expect(after.topicsLeft).toBe(5);
});

test('a mock keeps its date as it nears, and is not asked for twice', () => {
  const mockDays = ({ days }: ExamPlan) =>
    days.flatMap((day) => (day.kind === 'mock' ? `${day.subject.id} ${day.day}` : []));
  const both = ['maths 2027-01-13', 'science 2027-01-15'];
  expect(mockDays(planFor([maths, science], 11))).toEqual(both);
  expect(mockDays(planFor([maths, science], 11, {}, 7))).toEqual(both);
  const mocks = [mock('maths', { submittedAt: noonOn('2027-01-13') })];
  expect(mockDays(planFor([maths, science], 11, { mocks }, 8))).toEqual(['science 2027-01-15']);
});

test('when time is short it says so, and keeps the heaviest topics with what they need', () => {
  const chapters = [
    chapter('light', topics('light', 6), 6),
    chapter('heavy', [topic('heavy', { needs: ['light5'] })], 12),
  ];
  const plan = planFor([subject('maths', [], { chapters })], 2);
  expect(learned(plan).flat()).toEqual(['light0', 'light1', 'light5', 'heavy']);
  expect(plan.shortfall?.leftOut).toHaveLength(3);
  expect(plan.shortfall?.minutesPerDayNeeded).toBe(43);
});

test('the pace is the child’s own: minutes really spent, and more practice if often wrong', () => {
  const sessions: Progress['sessions'] = {
    one: { day: addDays(TODAY, -4), block: 'video', seconds: 1200 },
    two: { day: addDays(TODAY, -2), block: 'test', seconds: 1200 },
  };
  const days = { [addDays(TODAY, -2)]: { answers: 20, credit: 7, seconds: 1200 } };
  const plan = planFor([maths], 5, { sessions, days });
  expect(plan.pace).toEqual({ minutesPerDay: 10, measured: true, effort: 2 });
  expect(plan.shortfall).not.toBeNull();
  expect(planFor([maths], 5).shortfall).toBeNull();
});

test('a topic already known is not taught again, and the weakest are revised first', () => {
  const plan = planFor([maths], 1, {
    lessons: watched(['m0-1', 'm1-1', 'm2-1']),
    topics: mastered({ m0: 0.6, m1: 0.1, m2: 0.3, m3: 0.9 }),
  });
  expect(plan.days).toMatchObject([
    { kind: 'revise', topics: [{ topic: { id: 'm1' } }, { topic: { id: 'm2' } }] },
  ]);
});

test('an exam decades away is planned as one year', () => {
  expect(planFor([maths], 20_000).days).toHaveLength(365);
});

test('each day has one entry, and each topic left is planned once or named as left out', () => {
  const property = fc.property(anyStudy, fc.integer({ min: 1, max: 40 }), (study, examIn) => {
    const plan = planFor(study.subjects, examIn, study.progress);
    const leftOut = plan.shortfall?.leftOut.map(({ topic }) => topic.id) ?? [];
    const named = [...learned(plan).flat(), ...leftOut];

    expect(plan.days.map(({ day }) => day)).toEqual(
      Array.from({ length: examIn }, (_, offset) => addDays(TODAY, offset)),
    );
    expect(new Set(named).size).toBe(named.length);
    expect(named).toHaveLength(plan.topicsLeft);
    if (plan.shortfall) {
      expect(plan.shortfall.minutesPerDayNeeded).toBeGreaterThan(plan.pace.minutesPerDay);
    }
  });
  fc.assert(property, SEEDED);
});
