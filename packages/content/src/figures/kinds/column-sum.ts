import { z } from 'zod';
import { TONES } from '../colours';
import { flag, list, number } from '../fields';
import { defineKind } from '../kind';
import { sum, times, type Point } from '../plane';
import { label, line, numbered, part, spot, TEXT, type Shapes } from '../shapes';

const [COLUMN, ROW] = [30, 36];
const DIGIT = { size: 28, weight: 'bold' } as const;
const PLACES = ['O', 'T', 'H', 'Th', 'TTh', 'L', 'TL', 'C'];
const SIGNS = { add: '+', subtract: '−', multiply: '×' } as const;

const digitOf = (value: number, place: number): number => Math.floor(value / 10 ** place) % 10;
const lengthOf = (value: number): number => String(value).length;
const decimalsOf = (value: number): number => String(value).split('.')[1]?.length ?? 0;
const cell = (place: number, row: number): Point => [-place * COLUMN, row * ROW];

/** What is written small above each place, from the ones up: a carry, or the digit after regrouping. */
function workingMarks(operation: keyof typeof SIGNS, values: number[]): (number | undefined)[] {
  const [first = 0, second = 0] = values;
  let passed = 0;
  return times(lengthOf(Math.max(...values)) + 1, (place) => {
    const received = passed;
    if (operation === 'subtract') {
      const left = digitOf(first, place) - received;
      passed = left < digitOf(second, place) ? 1 : 0;
      return received || passed ? left + 10 * passed : undefined;
    }
    const column =
      operation === 'add'
        ? sum(values.map((value) => digitOf(value, place)))
        : digitOf(first, place) * second;
    passed = Math.floor((column + received) / 10);
    return received || undefined;
  });
}

const operands = list(number.pipe(z.number().min(0).max(99_999_999).multipleOf(0.001)), 5)
  .min(2)
  .optional();

export const columnSum = defineKind(
  { add: operands, subtract: operands, multiply: operands, solved: flag, places: flag },
  ({ solved, places, ...sums }) => {
    const named = (['add', 'subtract', 'multiply'] as const).filter((name) => sums[name]);
    const [operation] = named;
    if (!operation || named.length > 1) throw new Error('Give one of add, subtract and multiply.');
    const given = sums[operation] ?? [];
    const decimals = Math.max(...given.map(decimalsOf));
    const values = given.map((value) => Math.round(value * 10 ** decimals));
    const [first = 0, second = 0] = values;
    if (operation !== 'add' && values.length > 2)
      throw new Error(`To ${operation}, give two numbers.`);
    if (operation === 'subtract' && second > first)
      throw new Error('To subtract, put the larger number first.');
    if (operation === 'multiply' && decimals > 0)
      throw new Error('To multiply in columns, use whole numbers.');

    const result = { add: sum(values), subtract: first - second, multiply: first * second }[
      operation
    ];
    const isLong = solved && operation === 'multiply' && second > 9;
    const partials = isLong
      ? times(lengthOf(second), (place) => first * digitOf(second, place) * 10 ** place)
      : [];
    const widthOf = (value: number): number => Math.max(decimals + 1, lengthOf(value));
    const width = Math.max(...[...values, solved ? result : 0].map(widthOf));
    const last = values.length + partials.length + (isLong ? 0.4 : 0.2);
    const digits = (value: number, row: number, colour?: string): Shapes[] =>
      times(widthOf(value), (place) => [
        label(`${digitOf(value, place)}`, cell(place, row), { ...DIGIT, colour }),
        decimals > 0 && place === decimals && spot(cell(place - 0.5, row + 0.24), colour, 2),
      ]);
    const rule = (row: number): Shapes => line([cell(width + 0.5, row), cell(-0.6, row)]);
    const marks = solved && !isLong ? workingMarks(operation, values) : [];
    const small = { weight: 'bold', colour: TONES.red.line } as const;

    return {
      alt: `In columns: ${given.join(` ${SIGNS[operation]} `)}${solved ? ` = ${result / 10 ** decimals}` : ''}`,
      shapes: [
        places &&
          part(
            'places',
            times(width - decimals, (place) =>
              label(PLACES[place], cell(place + decimals, marks.some(Boolean) ? -1.4 : -0.8), {
                size: TEXT.small,
                colour: TONES.grey.line,
              }),
            ),
          ),
        part(
          'sum',
          values.map((value, row) => digits(value, row)),
          label(SIGNS[operation], cell(width, values.length - 1), DIGIT),
          rule(values.length - 0.42),
        ),
        numbered('partial', partials, (value, index) => digits(value, values.length + index + 0.2)),
        isLong && rule(last - 0.6),
        solved &&
          part(
            'answer',
            numbered('column', digits(result, last, TONES.blue.line), (digit) => digit),
          ),
        part(
          'answer',
          marks.map((mark, place) => {
            if (mark === undefined) return undefined;
            // A carry appears with the column that made it; regrouping, with the column that needed it.
            const isOwn = operation === 'subtract' && mark === digitOf(first, place) + 10;
            return part(
              `column-${isOwn ? place + 1 : place}`,
              label(`${mark}`, cell(place, -0.76), small),
              operation === 'subtract' &&
                line([cell(place + 0.3, 0.28), cell(place - 0.3, -0.28)], {
                  stroke: small.colour,
                  behind: true,
                }),
            );
          }),
        ),
      ],
    };
  },
);
