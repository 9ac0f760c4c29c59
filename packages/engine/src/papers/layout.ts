import type { Paper, PaperGroup, PaperItem, PaperSection } from '@study/shared';
import { sumOf } from '../arithmetic';

/** A section or a group: some items, of which all or the best few count. */
export type ItemList<Text> = Pick<PaperSection<Text>, 'choose' | 'items'>;

export interface PlacedQuestion<Text> {
  questionId: string;
  marks: number;
  /** The number of the whole question that it is, or is part of. */
  number: number;
  /** Its place within that number, such as `(iii)(A)`. Empty if it stands alone. */
  part: string;
  label: string;
  sectionIndex: number;
  /** The groups that hold it, outermost first. */
  groups: PaperGroup<Text>[];
}

/** The most that can be scored in it. */
export function marksOf(node: PaperItem<unknown> | ItemList<unknown>): number {
  if (!('items' in node)) return node.marks;
  const best = node.items.map(marksOf).sort((a, b) => b - a);
  return sumOf(best.slice(0, node.choose ?? best.length), (marks) => marks);
}

export function totalMarks(paper: Paper<unknown>): number {
  return sumOf(paper.sections, marksOf);
}

export function questionIdsOf(node: PaperItem<unknown> | ItemList<unknown>): string[] {
  return 'items' in node ? node.items.flatMap(questionIdsOf) : [node.questionId];
}

export function isEitherOr({
  choose,
  items,
}: {
  choose: number | null;
  items: unknown[];
}): boolean {
  return choose === 1 && items.length === 2;
}

const ROMAN_UNITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];
const ROMAN_TENS = ['', 'x', 'xx', 'xxx', 'xl', 'l', 'lx'];

type Numerals = (index: number) => string;
const roman: Numerals = (index) =>
  `${ROMAN_TENS[Math.floor((index + 1) / 10)]}${ROMAN_UNITS[(index + 1) % 10]}`;
const small: Numerals = (index) =>
  String.fromCharCode(97 + (index % 26)).repeat(Math.floor(index / 26) + 1);
const capital: Numerals = (index) => small(index).toUpperCase();

/** As the boards print them: capitals for alternatives and divisions, and no style twice. */
function numeralsFor(group: PaperGroup<unknown>, taken: Numerals[]): Numerals {
  const divided = isEitherOr(group) || group.items.every((item) => item.type === 'group');
  const preferred = divided ? [capital, roman] : [roman];
  return [...preferred, small].find((numerals) => !taken.includes(numerals)) ?? capital;
}

type Part<Text> = Pick<PlacedQuestion<Text>, 'questionId' | 'marks' | 'part' | 'groups'>;

function partsOf<Text>(item: PaperItem<Text>, taken: Numerals[]): Part<Text>[] {
  if (item.type === 'question') {
    return [{ questionId: item.questionId, marks: item.marks, part: '', groups: [] }];
  }
  const numerals = numeralsFor(item, taken);
  return item.items.flatMap((child, index) =>
    partsOf(child, [...taken, numerals]).map((inner) => ({
      ...inner,
      part: item.items.length > 1 ? `(${numerals(index)})${inner.part}` : inner.part,
      groups: [item, ...inner.groups],
    })),
  );
}

/** Every question in the order printed, numbered straight through the sections. */
export function placeQuestions<Text>(paper: Paper<Text>): PlacedQuestion<Text>[] {
  return paper.sections
    .flatMap((section, sectionIndex) => section.items.map((item) => ({ item, sectionIndex })))
    .flatMap(({ item, sectionIndex }, index) =>
      partsOf(item, []).map((inner) => ({
        ...inner,
        number: index + 1,
        label: `${index + 1}${inner.part}`,
        sectionIndex,
      })),
    );
}

export function passagesOf<Text>({ groups }: PlacedQuestion<Text>): Text[] {
  return groups.flatMap(({ passage }) => (passage === null ? [] : [passage]));
}

/** The same paper with its passages in another form, such as typeset. */
export function mapPassages<From, To>(
  paper: Paper<From>,
  convert: (passage: From) => To,
): Paper<To> {
  const mapItem = (item: PaperItem<From>): PaperItem<To> =>
    item.type === 'question'
      ? item
      : {
          ...item,
          passage: item.passage === null ? null : convert(item.passage),
          items: item.items.map(mapItem),
        };
  const sections = paper.sections.map((section) => ({
    ...section,
    items: section.items.map(mapItem),
  }));
  return { ...paper, sections };
}
