import { PALETTE } from '@study/shared';
import { z } from 'zod';
import { toneOf } from '../colours';
import { list, numeral, positive, text } from '../fields';
import { defineKind, phrases } from '../kind';
import { withLeaders } from '../leaders';
import { sector } from '../paths';
import { ORIGIN, polar, sum } from '../plane';
import { assertPaired, pairedWords } from '../series';
import { area, part } from '../shapes';

const RADIUS = 88;

export const pieChart = defineKind(
  {
    names: list(text, 8),
    values: list(positive, 8),
    numbers: z.enum(['values', 'percent', 'degrees']).optional(),
  },
  ({ names, values, numbers }) => {
    assertPaired(names, values);
    const angleAfter = (count: number): number =>
      90 - (360 * sum(values.slice(0, count))) / sum(values);
    const slices = values.map((value, index) => {
      const share = (whole: number): string =>
        numeral(Math.round((10 * whole * value) / sum(values)) / 10);
      const figure =
        numbers &&
        { values: numeral(value), percent: `${share(100)}%`, degrees: `${share(360)}°` }[numbers];
      const [from, to] = [angleAfter(index), angleAfter(index + 1)];
      const fill = toneOf(index < 6 ? undefined : index === 6 ? 'grey' : 'brown', index).fill;
      return {
        part: `slice-${index + 1}`,
        text: phrases([names[index], figure && `**${figure}**`], ' '),
        at: polar(ORIGIN, RADIUS * 0.8, (from + to) / 2),
        shape: area(sector(ORIGIN, RADIUS, from, to), { fill, stroke: PALETTE.white }),
      };
    });
    return {
      alt: `A pie chart. ${pairedWords(names, values)}`,
      shapes: withLeaders(
        slices.map((slice) => part(slice.part, slice.shape)),
        slices,
      ),
    };
  },
);
