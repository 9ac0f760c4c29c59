import { z } from 'zod';
import { toneOf } from '../colours';
import { list, numberIn, text } from '../fields';
import { defineKind, phrases } from '../kind';
import { rectangle } from '../paths';
import { centreOf, LEFT, sum, UP } from '../plane';
import { area, label, measure, numbered, part, tinted } from '../shapes';

const side = z.preprocess((given) => [given].flat(), list(text, 4));
const STYLE = { size: 20, weight: 'bold' } as const;

/** Not to scale, so that a small piece can hold its label, but a larger number is a longer piece. */
function edges(names: string[], total: number, least: number): number[] {
  const values = names.map((name) => Math.abs(numberIn(name.replaceAll('$', ''))));
  const unknown = 3 * Math.max(1, ...values.filter(Number.isFinite));
  const weights = values.map((value) => Math.sqrt(value || unknown));
  const lengths = weights.map((weight) => Math.max(least, (total * weight) / sum(weights)));
  return [0, ...lengths.map((_, index) => sum(lengths.slice(0, index + 1)))];
}

export const areaModel = defineKind(
  {
    width: side,
    height: side,
    area: z.preprocess((given) => [given].flat(2), list(text, 16)).optional(),
  },
  ({ width, height, area: areas = [] }) => {
    const count = width.length * height.length;
    if (areas.length > 0 && areas.length !== count) {
      throw new Error(`This area model has ${count} cells, but area lists ${areas.length}.`);
    }
    const widest = Math.max(...[...width, ...areas].map((words) => measure(words, STYLE).width));
    const xs = edges(width, 250, Math.min(widest + 16, 110));
    const ys = edges(height, 160, 46);
    const cells = height.flatMap((_, row) =>
      width.map((_, column) => ({
        left: xs[column] ?? 0,
        right: xs[column + 1] ?? 0,
        top: ys[row] ?? 0,
        bottom: ys[row + 1] ?? 0,
      })),
    );
    const middles = cells.map(centreOf);
    return {
      alt: phrases([
        `A rectangle ${width.join(' and ')} wide and ${height.join(' and ')} high`,
        areas.length > 0 && `with area ${areas.join(', ')}`,
      ]),
      shapes: [
        part(
          'cells',
          numbered('cell', cells, (cell, index) =>
            area(rectangle(cell), {
              ...tinted(toneOf(undefined, index)),
              stroke: toneOf('black').line,
            }),
          ),
        ),
        part(
          'width',
          width.map((name, column) =>
            label(name, [middles[column]?.[0] ?? 0, 0], { ...STYLE, side: UP }),
          ),
        ),
        part(
          'height',
          height.map((name, row) =>
            label(name, [0, middles[row * width.length]?.[1] ?? 0], {
              ...STYLE,
              side: LEFT,
              gap: 9,
            }),
          ),
        ),
        part(
          'area',
          numbered('area', middles, (at, index) =>
            label(areas[index], at, { ...STYLE, colour: toneOf(undefined, index).line }),
          ),
        ),
      ],
    };
  },
);
