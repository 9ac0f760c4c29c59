import { DAY_MS, startOfDay } from '@study/shared';
import { expect, test } from 'vitest';
import { difficultyBand } from './bands';
import { recordAnswer, startingProgress, type MarkedAnswer } from './record-answer';

const MONDAY = startOfDay('2027-01-04');
const answer = (credit: number, more: Partial<MarkedAnswer> = {}) => ({
  familyId: 'family',
  questionId: 'missed',
  credit,
  hinted: false,
  answeredAt: MONDAY + 1000,
  ...more,
});

test('mastery is 0.7 of the old value and 0.3 of the credit, from 0', () => {
  const first = recordAnswer(undefined, answer(1));
  expect(first.mastery).toBe(0.3);
  expect(recordAnswer(first, answer(0)).mastery).toBeCloseTo(0.21);
  expect(recordAnswer(startingProgress(0.5), answer(0.8)).mastery).toBeCloseTo(0.59);
});

test('exactly 0.4 and 0.7 are medium, at six places', () => {
  const bands = [0.399999, 0.3999999, 0.4, 0.7, 0.7000001, 0.700001].map(difficultyBand);
  expect(bands).toEqual(['easy', 'medium', 'medium', 'medium', 'medium', 'hard']);
});

test('a right answer after a hint is right, and comes back for review', () => {
  const progress = recordAnswer(undefined, answer(1, { hinted: true }));
  expect(progress).toMatchObject({ mastery: 0.3, reviews: [{ dueAt: MONDAY + DAY_MS }] });
});

test('right and written answers stay out of the notebook', () => {
  expect(recordAnswer(undefined, answer(1)).reviews).toEqual([]);
  expect(recordAnswer(undefined, answer(0, { subjective: true })).reviews).toEqual([]);
});

test('a mistake comes back at growing intervals until it is secure', () => {
  let progress = recordAnswer(undefined, answer(0));
  const days = [];
  for (let card = progress.reviews[0]; card; card = progress.reviews[0]) {
    expect(card.questionId).toBe('missed');
    days.push((card.dueAt - MONDAY) / DAY_MS);
    progress = recordAnswer(progress, answer(1, { questionId: 'fresh', answeredAt: card.dueAt }));
  }
  expect(days).toEqual([1, 3, 9]);
});

test('repeating a mistake all in one day does not make it secure', () => {
  const answers = [answer(0), ...Array.from({ length: 30 }, () => answer(1))];
  expect(answers.reduce(recordAnswer, startingProgress()).reviews).toHaveLength(1);
});
