import type { Paper, PaperGroup, PaperItem, PaperSection } from '@study/shared';
import { placeQuestions } from '../layout';

// The three boards' class 10 Mathematics papers. An id that starts with "w" is a written answer.

type Item = PaperItem<string>;

let made = 0;
export const objective = (marks = 1): Item => ({
  type: 'question',
  questionId: `o${made++}`,
  marks,
});
export const written = (marks: number): Item => ({
  type: 'question',
  questionId: `w${made++}`,
  marks,
});
export const times = (count: number, make: () => Item) => Array.from({ length: count }, make);

export function group(items: Item[], choose: number | null = null): PaperGroup<string> {
  return { type: 'group', passage: null, choose, items };
}

export function paperOf(...sections: [Item[], number?][]): Paper<string> {
  const section = ([items, choose]: [Item[], number?]): PaperSection<string> => ({
    title: 'Section',
    instructions: '',
    choose: choose ?? null,
    items,
  });
  return { instructions: [], readingMin: 0, sections: sections.map(section) };
}

const writtens = (count: number, marks: number) => times(count, () => written(marks));
const anyOf = (choose: number, count: number, marks: number) =>
  group(writtens(count, marks), choose);
const withTwoOrs = (count: number, marks: number) => [
  ...writtens(count - 2, marks),
  ...times(2, () => anyOf(1, 2, marks)),
];
const parts = (...marks: number[]) => group(marks.map(written));
const objectives = (count: number) => times(count, () => objective());

export const CBSE = paperOf(
  [objectives(20)],
  [withTwoOrs(5, 2)],
  [withTwoOrs(6, 3)],
  [withTwoOrs(4, 5)],
  [times(3, () => ({ ...group([...writtens(2, 1), anyOf(1, 2, 2)]), passage: 'A case' }))],
);

export const ICSE = paperOf(
  [[group(objectives(15)), parts(4, 4, 4), parts(4, 4, 5)]],
  [[...times(5, () => parts(3, 3, 4)), ...times(2, () => parts(5, 5))], 4],
);

export const MAHARASHTRA = paperOf([
  [
    group([group(objectives(4)), group(writtens(4, 1))]),
    group([anyOf(2, 3, 2), anyOf(4, 5, 2)]),
    group([anyOf(1, 2, 3), anyOf(2, 4, 3)]),
    anyOf(2, 3, 4),
    anyOf(1, 2, 3),
  ],
]);

/** Marks by label. Null is attempted but unmarked; a label left out is blank. */
export function answersTo(paper: Paper<string>, given: Record<string, number | null>) {
  const placed = placeQuestions(paper);
  const unknown = Object.keys(given).filter((label) => !placed.some((one) => one.label === label));
  if (unknown.length > 0) throw new Error(`The paper has no question ${unknown.join(', ')}`);
  return placed.map(({ questionId, label }) => {
    const blank = questionId.startsWith('w') ? null : 0;
    const awarded = given[label];
    const attempted = awarded !== undefined;
    return { questionId, attempted, awarded: attempted ? awarded : blank };
  });
}

export function labelsOf(paper: Paper<string>, ids: string[]) {
  return placeQuestions(paper)
    .filter(({ questionId }) => ids.includes(questionId))
    .map(({ label }) => label);
}
