import { PALETTE } from '@study/shared';
import { z } from 'zod';
import { inColumn, inRows } from '../arrange';
import { TONES, type ColourName } from '../colours';
import { list, number } from '../fields';
import { defineKind, phrases } from '../kind';
import { circle, rectangle } from '../paths';
import { boxAround, grow, ORIGIN } from '../plane';
import { area, label, part, solid, stroke, type Shapes } from '../shapes';

// Near the colours of the real notes, which children know them by. The designs are plain on purpose.
const NOTES = {
  10: 'brown',
  20: 'green',
  50: 'blue',
  100: 'purple',
  200: 'yellow',
  500: 'grey',
} satisfies Record<number, ColourName>;
const COINS = { 1: 24, 2: 26, 5: 26, 10: 30, 20: 30 };

function note(value: keyof typeof NOTES): Shapes {
  const tone = TONES[NOTES[value]];
  const box = boxAround(ORIGIN, 116, 58);
  return [
    area(rectangle(box, 5), solid(tone)),
    area(rectangle(grow(box, -6), 3), { fill: tone.tint }),
    area(circle([-35, 0], 12), { fill: tone.fill }),
    stroke(circle([-35, 0], 7), { stroke: PALETTE.white }),
    label(`₹${value}`, [14, 0], { size: 24, weight: 'bold' }),
  ];
}

function coin(value: keyof typeof COINS): Shapes {
  const radius = COINS[value];
  return [
    area(circle(ORIGIN, radius), solid(value >= 5 ? TONES.yellow : TONES.grey)),
    area(circle(ORIGIN, radius - 5), { fill: (value === 5 ? TONES.yellow : TONES.grey).tint }),
    label(`₹${value}`, ORIGIN, { size: 20, weight: 'bold' }),
  ];
}

export const money = defineKind(
  {
    notes: list(number.pipe(z.literal([10, 20, 50, 100, 200, 500])), 12).optional(),
    coins: list(number.pipe(z.literal([1, 2, 5, 10, 20])), 12).optional(),
  },
  ({ notes = [], coins = [] }) => ({
    alt: phrases([
      ...notes.map((value) => `a ₹${value} note`),
      ...coins.map((value) => `a ₹${value} coin`),
    ]),
    shapes: inColumn(
      [
        part(
          'notes',
          inRows(
            notes.map((value, index) => part(`note-${index + 1}`, note(value))),
            8,
            380,
          ),
        ),
        part(
          'coins',
          inRows(
            coins.map((value, index) => part(`coin-${index + 1}`, coin(value))),
            8,
            380,
          ),
        ),
      ],
      10,
    ),
  }),
);
