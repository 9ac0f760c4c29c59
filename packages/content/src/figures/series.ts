import { z } from 'zod';
import { inColumn, inRows } from './arrange';
import { toneOf } from './colours';
import { colour, flag, list, number, numeral, positive, text } from './fields';
import { phrases, type Sketch } from './kind';
import { rectangle } from './paths';
import { boxAround, ORIGIN, RIGHT } from './plane';
import { area, label, solid, TEXT, type Shapes } from './shapes';

// What the charts share.

export const chartFields = {
  names: list(text, 12),
  values: list(number, 12).optional(),
  series: list(z.strictObject({ name: text, values: list(number, 12), colour }), 4).optional(),
  step: positive.optional(),
  'x-title': text.optional(),
  'y-title': text.optional(),
  numbers: flag,
  colour,
};

type Chart = z.output<z.ZodObject<typeof chartFields>>;
type Series = NonNullable<Chart['series']>[number];

export function assertPaired(names: unknown[], values: unknown[]): void {
  if (names.length !== values.length)
    throw new Error(`There are ${names.length} names but ${values.length} values.`);
}

export function seriesOf({ names, values, series, colour: name }: Chart): Series[] {
  const all = series ?? (values && [{ name: '', values, colour: name }]);
  if (!all || (series && values)) throw new Error('Give either values or series.');
  for (const one of all) assertPaired(names, one.values);
  return all;
}

export const pairedWords = (names: string[], values: number[]): string =>
  phrases(values.map((value, index) => `${names[index]} ${numeral(value)}`));

/** Adds the key, if there are several series, and the words for the chart. */
export function finishChart(what: string, chart: Chart, shapes: Shapes): Sketch {
  const keys = (chart.series ?? []).map((one, index) => [
    area(rectangle(boxAround(ORIGIN, 14, 14), 3), {
      ...solid(toneOf(one.colour, index)),
      width: 1.5,
    }),
    label(one.name, ORIGIN, { side: RIGHT, gap: 12, size: TEXT.small }),
  ]);
  const lines = seriesOf(chart).map((one) =>
    phrases([one.name, pairedWords(chart.names, one.values)], ': '),
  );
  return {
    alt: phrases([what, chart['y-title'], ...lines], '. '),
    shapes: inColumn([inRows(keys, 14, 380), shapes], 4),
  };
}
