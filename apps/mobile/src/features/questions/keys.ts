import type { questions } from '@/locales/en/questions';

export interface Key {
  /** What it types, or the name of the hardware key that does the same. */
  input: string;
  face: string;
  /** Absent for a digit, whose face names it. */
  name?: keyof typeof questions.keys;
  span?: number;
}

const TIMES_TEN = '×10^';
/** What fits the answer box. */
const MAX_LENGTH = 24;

const digits = (faces: string): Key[] => [...faces].map((face) => ({ input: face, face }));
const erase: Key = { input: 'Backspace', face: '', name: 'erase' };

/** For children who cannot read yet. */
export const DIGIT_ROWS: Key[][] = [
  digits('1234'),
  digits('5678'),
  [...digits('90'), { ...erase, span: 2 }],
];

export const FULL_ROWS: Key[][] = [
  [...digits('123'), { input: 'Delete', face: 'C', name: 'clear' }, erase],
  [
    ...digits('456'),
    { input: '/', face: 'a/b', name: 'fraction' },
    { input: ' ', face: '1 ½', name: 'mixed' },
  ],
  [
    ...digits('789'),
    { input: '^', face: 'xⁿ', name: 'power' },
    { input: TIMES_TEN, face: '×10ⁿ', name: 'timesTen' },
  ],
  [
    { input: '0', face: '0', span: 3 },
    { input: '.', face: '.', name: 'point' },
    { input: '-', face: '−', name: 'minus' },
  ],
];

/** The answer after one key. Null if the key has no use in a number. */
export function afterKey(typed: string, input: string): string | null {
  if (input === 'Delete') return '';
  if (input === 'Backspace')
    return typed.slice(0, typed.endsWith(TIMES_TEN) ? -TIMES_TEN.length : -1);
  if (input !== TIMES_TEN && !/^[\d.,/^*xe +-]$/.test(input)) return null;
  return typed.length < MAX_LENGTH ? (typed + input).trimStart() : typed;
}
