import { PALETTE } from '@study/shared';
import { z } from 'zod';
import { TONES } from '../colours';
import { list, number, numeral, pictureName, positive, text } from '../fields';
import { defineKind, phrases } from '../kind';
import { rectangle } from '../paths';
import { DOWN, LEFT, times, type Point } from '../plane';
import { assertPaired, pairedWords } from '../series';
import { area, label, line, numbered, part, picture, type Shapes } from '../shapes';

const [CELL, ROW] = [32, 40];
const MOST = 10;

function pictureRow(name: string, count: number, y: number): Shapes {
  if (count > MOST || !Number.isInteger(2 * count)) {
    throw new Error(
      `A row holds up to ${MOST} whole or half pictures, not ${numeral(count)}. Change "each".`,
    );
  }
  return times(Math.ceil(count), (index) => ({
    ...picture(name, [(index + 0.7) * CELL, y], CELL - 3),
    half: index + 1 > count,
  }));
}

function tallyRow(count: number, y: number): Shapes {
  if (count > 4 * MOST || !Number.isInteger(count))
    throw new Error(`A tally is a whole number up to ${4 * MOST}.`);
  return times(count, (index) => {
    const x = 14 + 42 * Math.floor(index / 5) + 7 * (index % 5);
    const ends: Point[] =
      index % 5 === 4
        ? [
            [x - 32, y + 7],
            [x - 3, y - 7],
          ]
        : [
            [x, y - 11],
            [x, y + 11],
          ];
    return line(ends, { width: 2.5, stroke: index % 5 === 4 ? TONES.red.line : PALETTE.ink });
  });
}

export const pictograph = defineKind(
  {
    names: list(text, 8),
    values: list(number.pipe(z.number().min(0)), 8),
    of: pictureName.optional(),
    each: positive.default(1),
    unit: text.optional(),
  },
  ({ names, values, of, each, unit }) => {
    assertPaired(names, values);
    const most = Math.max(...values);
    const right = Math.max(
      150,
      14 + (of ? CELL * Math.ceil(most / each) : 42 * Math.ceil(most / 5)),
    );
    return {
      alt: `${of ? 'A pictograph' : 'A tally chart'}. ${pairedWords(names, values)}`,
      shapes: [
        numbered('row', values, (value, index) => {
          const y = index * ROW;
          return [
            area(rectangle({ left: 0, right, top: y - 18, bottom: y + 18 }, 9), {
              fill: TONES.blue.tint,
            }),
            label(names[index], [0, y], { side: LEFT, gap: 9, weight: 'bold' }),
            of ? pictureRow(of, value / each, y) : tallyRow(value, y),
          ];
        }),
        of &&
          part(
            'key',
            label(
              phrases([`:${of}: = ${numeral(each)}`, unit], ' '),
              [right / 2, (names.length - 0.5) * ROW],
              { side: DOWN, size: 20 },
            ),
          ),
      ],
    };
  },
);
