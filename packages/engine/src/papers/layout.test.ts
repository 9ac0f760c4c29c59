import { expect, test } from 'vitest';
import { mapPassages, marksOf, passagesOf, placeQuestions, totalMarks } from './layout';
import { CBSE, group, ICSE, MAHARASHTRA, paperOf, written } from './test/layouts';

const labels = (paper: typeof CBSE) => placeQuestions(paper).map(({ label }) => label);

test('each board’s paper adds up to its total, whatever is printed', () => {
  expect([CBSE, ICSE, MAHARASHTRA].map(totalMarks)).toEqual([80, 80, 40]);
  expect(CBSE.sections.map(marksOf)).toEqual([20, 10, 18, 20, 12]);
  expect(placeQuestions(MAHARASHTRA).reduce((sum, { marks }) => sum + marks, 0)).toBe(60);
});

test('questions are numbered as each board prints them', () => {
  expect(labels(CBSE).slice(22, 25)).toEqual(['23', '24(A)', '24(B)']);
  expect(labels(CBSE).slice(-4)).toEqual(['38(i)', '38(ii)', '38(iii)(A)', '38(iii)(B)']);
  expect(labels(ICSE).slice(13, 16)).toEqual(['1(xiv)', '1(xv)', '2(i)']);
  expect(labels(MAHARASHTRA)).toEqual(expect.arrayContaining(['1(B)(iv)', '3(A)(ii)', '4(iii)']));
});

test('a choice between unequal alternatives is worth the greater', () => {
  expect(totalMarks(paperOf([[group([written(2), written(5)], 1)]]))).toBe(5);
});

test('every part of a case carries its passage', () => {
  const last = placeQuestions(mapPassages(CBSE, (text) => text.toUpperCase())).slice(-4);
  expect(last.map(passagesOf)).toEqual(Array(4).fill(['A CASE']));
});
