import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findSlip, markResponse, markTypedAnswer, needsReducing, type Markable } from './mark';

// The verdicts in this file are model-labelled.
const rows = readFileSync(new URL('test/typed-answers.tsv', import.meta.url), 'utf8')
  .trimEnd()
  .split('\n')
  .slice(1)
  .map((line) => line.split('\t'));

describe('markTypedAnswer', () => {
  test.each(rows)('%s typed as "%s" is %s: %s', (key, typed, verdict) => {
    expect(markTypedAnswer(key, typed)).toBe(verdict);
  });

  test.each([
    ['1024', '2^10'],
    ['-4', '-2²'],
    ['1/1000', '10⁻³'],
    ['0.0025', '2.5 X 10^(-3)'],
    ['300000000', '3·10^8'],
    ['1500', '1.5E+3'],
    ['-3/4', '3/-4'],
    ['-5/2', '−2 ½'],
    ['1/3', '⅓'],
    ['125', '૧૨૫'],
    ['125', '１２５'],
    ['-50', '-₹50'],
    ['50', '50 rupees'],
    ['50', 'रु. ५०'],
    ['4', 'Ans: 4'],
    ['60', 'angle = 60'],
    ['5', '5.'],
    ['7', '007'],
    ['0', '-0'],
  ])('%s may be typed as "%s"', (key, typed) => {
    expect(markTypedAnswer(key, typed)).toBe('correct');
  });

  test.each([
    ['1/3', '0.3333333333333333'],
    ['9007199254740993', '9007199254740992'],
  ])('%s is not "%s", however near', (key, typed) => {
    expect(markTypedAnswer(key, typed)).toBe('wrong');
  });

  // prettier-ignore
  test.each([
    '', '.', '1,5', '0,125', '1 2', '1/0', '1 1/0', '0^0', '0^-1', '--5', '2+3', '1/2/3', '5x', '5 lakh', '5%',
    '0x10', 'NaN', 'Infinity', '1e', '1e999999999', '9^999999999', '1e-999999999', '9'.repeat(201),
  ])('"%s" is unreadable', (typed) => {
    expect(markTypedAnswer('5', typed)).toBe('unreadable');
  });

  test.each([
    ['cm²', '12 cm^2', 'correct'],
    ['cm²', '12cm2', 'correct'],
    ['cm²', '12', 'correct'],
    ['m/s', '12 M / S', 'correct'],
    ['%', '12%', 'correct'],
    ['°', '13°', 'wrong'],
    ['cm', '12 m', 'unreadable'],
    ['m', '12 cm', 'unreadable'],
  ])('with the unit %s, "%s" is %s', (unit, typed, verdict) => {
    expect(markTypedAnswer('12', typed, { unit })).toBe(verdict);
  });

  test('a question that asks for rounding wants the rounded value', () => {
    expect(markTypedAnswer('22/7', '3.14', { decimals: 2 })).toBe('correct');
    expect(markTypedAnswer('-2.5', '-3', { decimals: 0 })).toBe('correct');
    expect(markTypedAnswer('3.14', '3.142', { decimals: 2 })).toBe('wrong');
  });

  test.each([
    ['3/2', '3/2', 'correct'],
    ['3/2', '1 1/2', 'correct'],
    ['2', '2', 'correct'],
    ['3/2', '6/4', 'wrong'],
    ['3/2', '1 2/4', 'wrong'],
    ['3/2', '1.5', 'wrong'],
  ])('in lowest terms, %s typed as "%s" is %s', (key, typed, verdict) => {
    expect(markTypedAnswer(key, typed, { lowestTerms: true })).toBe(verdict);
  });

  test('a key that is no number is an error, not a wrong answer', () => {
    expect(() => markTypedAnswer('twelve', '12')).toThrow('"twelve" is not a number');
  });

  test('any keys of the keypad give a verdict', () => {
    const keys = fc.string({ unit: fc.constantFrom(...'0123456789-./^x e,') });
    const verdicts = ['correct', 'wrong', 'unreadable'];
    fc.assert(
      fc.property(keys, (typed) => verdicts.includes(markTypedAnswer('1', typed))),
      { seed: 1, numRuns: 3000 },
    );
  });
});

describe('questions', () => {
  const choice: Markable = { type: 'mcq', answerKey: '1', options: ['a', 'b'], form: {} };
  const typed: Markable = {
    type: 'numeric',
    answerKey: '1/2',
    options: [],
    form: { lowestTerms: true },
  };

  test('an option is right, wrong or not on offer', () => {
    const verdicts = ['1', '0', '2', '', '01'].map((response) => markResponse(choice, response));
    expect(verdicts).toEqual(['correct', 'wrong', 'unreadable', 'unreadable', 'unreadable']);
  });

  test('a slip is found by its value', () => {
    const slips = [{ response: '2' }, { response: '-1/2' }];
    expect(findSlip({ ...typed, slips }, '−0.5')).toBe(slips[1]);
    expect(findSlip({ ...typed, slips }, '3')).toBeUndefined();
  });

  test('an unreduced answer is told apart from a wrong value', () => {
    expect(['2/4', '2/3', '1/2'].map((r) => needsReducing(typed, r))).toEqual([true, false, false]);
  });
});
