import { EMPTY_PROGRESS, type SyncItem } from '@study/shared';
import { expect, test } from 'vitest';
import { noonOn, progressWith, TODAY } from '../syllabus/test/builders';
import { applySyncItems } from './apply-sync-items';
import { secondsOn, splitByDay } from './study-time';

const NOW = noonOn(TODAY);

function given(questionId: string, response: string, correct: boolean) {
  const about = { id: questionId, questionId, topicId: 'light', familyId: questionId };
  return { ...about, response, correct, timeSpentSec: 20 };
}

function answer(questionId: string, correct: boolean, updatedAt: number): SyncItem {
  const run = { attemptId: 'run', hinted: false, updatedAt };
  return { kind: 'answer', ...run, ...given(questionId, '1', correct) };
}

test('unsent answers count in the order they were given, and leave the saved copy alone', () => {
  const saved = structuredClone(EMPTY_PROGRESS);
  const progress = applySyncItems(saved, [answer('b', false, NOW + 1), answer('a', true, NOW)]);

  expect(progress.topics.light?.mastery).toBeCloseTo(0.21);
  expect(progress.seen).toEqual({ a: NOW, b: NOW + 1 });
  expect(progress.days).toEqual({ [TODAY]: { answers: 2, credit: 1, seconds: 40 } });
  expect(saved).toEqual(EMPTY_PROGRESS);
});

test('a skipped test question changes nothing', () => {
  const progress = applySyncItems(EMPTY_PROGRESS, [
    {
      kind: 'testSubmission',
      id: 'item',
      attemptId: 'test',
      attemptKind: 'practiceTest',
      refId: 'light',
      startedAt: NOW - 1000,
      updatedAt: NOW,
      answers: [given('a', '4', true), given('b', '', false)],
    },
  ]);
  expect(progress.topics.light).toMatchObject({ answers: 1, mastery: 0.3 });
  expect(progress.seen).toEqual({ a: NOW });
  expect(progress.tested).toEqual({ light: NOW });
});

test('a sitting keeps its larger total', () => {
  const sitting = { day: TODAY, block: 'read' as const, seconds: 300 };
  const saved = progressWith({ sessions: { one: sitting } });
  const read = (sessionId: string, seconds: number) => {
    const item = { id: 'item', updatedAt: NOW, sessionId, ...sitting, seconds };
    return secondsOn(TODAY, applySyncItems(saved, [{ kind: 'studyTime', ...item }])).read;
  };
  expect([read('one', 200), read('one', 400), read('two', 60)]).toEqual([300, 400, 360]);
});

test('study from 23:50 to 00:30 in India is split between the two days', () => {
  const from = Date.parse('2027-01-05T23:50:00+05:30');
  const to = Date.parse('2027-01-06T00:30:00+05:30');
  expect(splitByDay(from, to)).toEqual([
    { day: '2027-01-05', seconds: 600 },
    { day: '2027-01-06', seconds: 1800 },
  ]);
  expect(splitByDay(to, from)).toEqual([]);
});
