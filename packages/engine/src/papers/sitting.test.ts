import { MINUTE_MS } from '@study/shared';
import { expect, test } from 'vitest';
import { placeQuestions } from './layout';
import { coverageOf, minutesAhead, paletteStateOf } from './sitting';
import { answersTo, group, labelsOf, objective, paperOf, times, written } from './test/layouts';
import { timeAgainstMarks } from './timing';

const blank = { response: '', photoIds: [], flagged: false };
const hour = { writingStartsAt: 15 * MINUTE_MS, deadline: 75 * MINUTE_MS };

test('the palette tells answered, marked, seen and unvisited apart', () => {
  expect(paletteStateOf(undefined)).toBe('unvisited');
  expect(paletteStateOf({ ...blank, response: ' \n' })).toBe('seen');
  expect(paletteStateOf({ ...blank, photoIds: ['photo'] })).toBe('answered');
  expect(paletteStateOf({ ...blank, response: '0', flagged: true })).toBe('marked');
});

test('a choice that has been made leaves nothing owed, and answering both sides adds nothing', () => {
  const paper = paperOf([[objective(), group([written(3), written(3)], 1)]]);
  const [, ...sides] = placeQuestions(paper);
  for (const answered of [sides.slice(1), sides]) {
    const drafts = answered.map(({ questionId }) => [questionId, { ...blank, response: 'x' }]);
    const { owed, attemptedMarks } = coverageOf(paper, Object.fromEntries(drafts));
    expect([attemptedMarks, labelsOf(paper, owed)]).toEqual([3, ['1']]);
  }
});

test('pace compares marks attempted with the writing time used', () => {
  const half = { attemptedMarks: 20, totalMarks: 40, owed: [] };
  const at = (minute: number) => minutesAhead(half, hour, (15 + minute) * MINUTE_MS);
  expect([at(15), at(28), at(33), at(45)]).toEqual([15, 0, 0, -15]);
  expect(minutesAhead({ ...half, attemptedMarks: 0 }, hour, 0)).toBe(0);
});

test('quick and wrong is rushed; quick and right, or skipped, is not', () => {
  const paper = paperOf([times(4, () => objective())]);
  const answers = answersTo(paper, { 1: 0, 2: 1, 3: 1 }).map((answer, index) => ({
    ...answer,
    timeSpentSec: index === 2 ? 1400 : 20,
  }));
  const timings = timeAgainstMarks(paper, answers, hour);
  expect(timings.map(({ verdict }) => verdict)).toEqual(['rushed', 'steady', 'long', 'steady']);
  expect(timings[0]?.allowedSec).toBe(900);
});
