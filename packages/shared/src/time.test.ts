import { expect, test } from 'vitest';
import { addDays, dayOf, daysBetween, startOfDay } from './time';

test('the day rolls over at midnight in India', () => {
  expect(dayOf(Date.parse('2027-01-05T18:29:59Z'))).toBe('2027-01-05');
  expect(dayOf(Date.parse('2027-01-05T18:30:00Z'))).toBe('2027-01-06');
  expect(startOfDay('2027-01-06')).toBe(Date.parse('2027-01-05T18:30:00Z'));
});

test('dates add and subtract across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(daysBetween('2028-03-01', '2028-02-28')).toBe(-2);
});
