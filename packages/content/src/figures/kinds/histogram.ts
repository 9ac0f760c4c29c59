import { PALETTE } from '@study/shared';
import { chartFrame, TICK_LABEL } from '../axes';
import { toneOf } from '../colours';
import { flag, list, number, numeral, positive } from '../fields';
import { defineKind } from '../kind';
import { rectangle } from '../paths';
import { DOWN, times, type Point } from '../plane';
import { chartFields, pairedWords } from '../series';
import { area, label, line, numbered, part, solid, spot } from '../shapes';

const { step, colour, 'x-title': title } = chartFields;

export const histogram = defineKind(
  {
    from: number,
    width: positive,
    values: list(number, 10),
    polygon: flag,
    step,
    colour,
    'x-title': title,
    'y-title': title,
  },
  ({ from, width, values, polygon, ...chart }) => {
    // An empty class at each end leaves room for the frequency polygon to come down to the axis.
    const padded = [0, ...values, 0];
    const frame = chartFrame({ ...chart, names: padded.map(() => '') }, values);
    const edge = (index: number): number => frame.xOf(index + 0.5);
    const limit = (index: number): string => numeral(from + index * width);
    const tops = padded.map((value, index): Point => [frame.xOf(index), frame.yOf(value)]);
    const ink = toneOf('red').line;
    return {
      alt: `A histogram. ${pairedWords(
        values.map((_, index) => `${limit(index)} to ${limit(index + 1)}:`),
        values,
      )}`,
      shapes: [
        frame.shapes,
        part(
          'axes',
          times(values.length + 1, (index) =>
            label(limit(index), [edge(index), frame.yOf(0) + 2], {
              ...TICK_LABEL,
              colour: PALETTE.ink,
              side: DOWN,
            }),
          ),
        ),
        numbered('bar', values, (value, index) =>
          area(
            rectangle({
              left: edge(index),
              right: edge(index + 1),
              top: frame.yOf(value),
              bottom: frame.yOf(0),
            }),
            { ...solid(toneOf(chart.colour)), width: 1.5 },
          ),
        ),
        polygon &&
          part(
            'polygon',
            line(tops, { stroke: ink, width: 2.5 }),
            tops.map((at) => spot(at, ink, 3)),
          ),
      ],
    };
  },
);
