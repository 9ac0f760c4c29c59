import { PALETTE } from '@study/shared';
import { z } from 'zod';
import { toneOf } from '../colours';
import { colour, flag, list, number, numeral, positive, terse, text, whole } from '../fields';
import { defineKind, phrases } from '../kind';
import { bend, circle } from '../paths';
import { DOWN, times, UP, type Point } from '../plane';
import { area, label, line, measure, numbered, part, stroke, TEXT, type Shapes } from '../shapes';

const LENGTH = 320;
const OVERHANG = 22;
const MAX_TICKS = 100;

function fraction(value: number, denominator: number): string {
  const top = Math.round(value * denominator);
  if (top % denominator === 0) return numeral(top / denominator);
  return `$${top < 0 ? '-' : ''}\\dfrac{${Math.abs(top)}}{${denominator}}$`;
}

export const numberLine = defineKind(
  {
    from: number.default(0),
    to: number,
    step: positive.default(1),
    split: whole(1, 20).default(1),
    fractions: flag,
    numbers: z.array(number).optional(),
    points: list(
      terse('at', { at: number, label: text.optional(), open: flag, colour }),
    ).optional(),
    jumps: list(
      z.strictObject({ from: number, to: number, label: text.optional(), colour }),
    ).optional(),
    intervals: list(
      z.strictObject({
        from: number.optional(),
        to: number.optional(),
        open: z.enum(['from', 'to', 'both']).optional(),
        label: text.optional(),
        colour,
      }),
    ).optional(),
  },
  ({ from, to, step, split, fractions, numbers, points, jumps, intervals }) => {
    const count = Math.floor(((to - from) / step) * split + 1e-9);
    if (count < 1 || count > MAX_TICKS) {
      throw new Error(
        `A number line needs 1 to ${MAX_TICKS} steps between from and to, not ${count}.`,
      );
    }
    const place = (value: number, y = 0): Point => {
      if (value < from || value > to)
        throw new Error(`${value} is off the line from ${from} to ${to}.`);
      return [((value - from) / (to - from)) * LENGTH, y];
    };
    const ticks = times(count + 1, (index) => Math.min(to, from + (index * step) / split));
    const written = (value: number): string =>
      fractions ? fraction(value, Math.round(split / step)) : numeral(value);
    const named = numbers ?? ticks.filter((_, index) => fractions || index % split === 0);
    const size = named.length > 11 || fractions ? TEXT.small : TEXT.normal;
    const room = Math.max(...named.map((value) => measure(written(value), { size }).width)) + 5;
    const fits = (gap: number): boolean => (LENGTH * gap) / (named.length - 1) >= room;
    const every = numbers ? 1 : ([1, 2, 5, 10, 20].find(fits) ?? 25);
    const marker = (at: Point, ink: string, open?: boolean): Shapes =>
      area(circle(at, 5.5), { fill: open ? PALETTE.white : ink, stroke: ink, width: 2.5 });
    const caption = { side: UP, movable: true, weight: 'bold' } as const;

    return {
      alt: phrases([
        `A number line from ${numeral(from)} to ${numeral(to)}`,
        ...(points ?? []).map((dot) => `a point ${dot.label ?? ''} at ${numeral(dot.at)}`),
        ...(jumps ?? []).map((jump) => `a jump from ${numeral(jump.from)} to ${numeral(jump.to)}`),
        ...(intervals ?? []).map(
          (run) => `shaded from ${run.from ?? 'the left'} to ${run.to ?? 'the right'}`,
        ),
      ]),
      shapes: [
        part(
          'line',
          line(
            [
              [-OVERHANG, 0],
              [LENGTH + OVERHANG, 0],
            ],
            { arrow: 'both' },
          ),
          ticks.map((value, index) => {
            const reach = index % split === 0 ? 7 : 4;
            return line([place(value, -reach), place(value, reach)], { width: 1.5 });
          }),
        ),
        part(
          'numbers',
          named.map(
            (value, index) =>
              index % every === 0 && label(written(value), place(value, 5), { side: DOWN, size }),
          ),
        ),
        numbered('interval', intervals, (run, index) => {
          const ink = toneOf(run.colour, index).line;
          const start: Point = run.from === undefined ? [-OVERHANG - 4, 0] : place(run.from);
          const end: Point = run.to === undefined ? [LENGTH + OVERHANG + 4, 0] : place(run.to);
          const isEndless = run.from === undefined || run.to === undefined;
          return [
            line(run.from === undefined ? [end, start] : [start, end], {
              stroke: ink,
              width: 5,
              arrow: isEndless ? 'end' : undefined,
            }),
            run.from !== undefined && marker(start, ink, run.open && run.open !== 'to'),
            run.to !== undefined && marker(end, ink, run.open && run.open !== 'from'),
            label(run.label, [(start[0] + end[0]) / 2, -5], { ...caption, colour: ink }),
          ];
        }),
        part(
          'jumps',
          numbered('jump', jumps, (jump) => {
            const ink = toneOf(jump.colour ?? (jump.to > jump.from ? 'blue' : 'purple')).line;
            const [start, end] = [place(jump.from, -8), place(jump.to, -8)];
            const rise = Math.min(48, 14 + Math.abs(end[0] - start[0]) / 5);
            const middle = (start[0] + end[0]) / 2;
            return [
              stroke(bend(start, [middle, -8 - 2 * rise], end), { stroke: ink, arrow: 'end' }),
              label(jump.label, [middle, -8 - rise], { ...caption, gap: 2, colour: ink }),
            ];
          }),
        ),
        part(
          'points',
          numbered('point', points, (dot) => {
            const ink = toneOf(dot.colour ?? 'red').line;
            const at = place(dot.at);
            return [
              marker(at, ink, dot.open),
              label(dot.label, at, { ...caption, gap: 10, colour: ink }),
            ];
          }),
        ),
      ],
    };
  },
);
