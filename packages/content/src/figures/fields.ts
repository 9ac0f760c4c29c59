import { z } from 'zod';
import { pictureProblem } from '../drawing';
import { TONES, type ColourName } from './colours';

// The fields that kinds share. A template fills values in as text, so each takes a number or text.

const NUMBER = /^(-?)(?:(\d+) )?(\d*\.?\d+)(?:\/(\d+))?$/;

/** Reads `-2.5`, `3/4`, `1 1/2` and `1,20,000`; NaN for anything else. */
export function numberIn(written: string): number {
  const [, sign, whole = 0, top, bottom = 1] =
    NUMBER.exec(written.trim().replace('−', '-').replaceAll(',', '')) ?? [];
  return (sign ? -1 : 1) * (Number(whole) + Number(top) / Number(bottom));
}

const toNumber = (value: unknown): unknown =>
  typeof value === 'string' && Number.isFinite(numberIn(value)) ? numberIn(value) : value;

const NOT_A_NUMBER = 'Expected a number, such as 5, -2.5 or 3/4';

export const number = z.preprocess(toNumber, z.number(NOT_A_NUMBER).min(-1e12).max(1e12));
export const positive = number.pipe(z.number().positive());
export const whole = (min: number, max: number): z.ZodType<number> =>
  number.pipe(z.int('Expected a whole number').min(min).max(max));

export const point = z.tuple([number, number], 'Expected a pair, such as [3, 4]');
export const span = point.refine(([from, to]) => from < to, 'The first number must be the smaller');

/** Inline markup. */
export const text = z.preprocess(
  (value) => (typeof value === 'number' ? String(value).replace('-', '−') : value),
  z.string('Expected text').max(300),
);

export const colour = z.enum(Object.keys(TONES) as ColourName[]).optional();
export const flag = z.boolean().optional();

export const pictureName = z.string().superRefine((name, context) => {
  const message = pictureProblem(name);
  if (message) context.addIssue({ code: 'custom', message });
});

export const list = <Item extends z.ZodType>(item: Item, max = 24): z.ZodArray<Item> =>
  z.array(item).min(1).max(max);

/** An object that may be written as just the value of its main field: `3` for `{ at: 3 }`. */
export function terse<Fields extends z.ZodRawShape>(
  main: keyof Fields & string,
  fields: Fields,
): z.ZodType<z.output<z.ZodObject<Fields>>> {
  const isObject = (value: unknown): boolean => typeof value === 'object' && !Array.isArray(value);
  return z.preprocess(
    (value) => (isObject(value) ? value : { [main]: value }),
    z.strictObject(fields),
  );
}

const INDIAN = new Intl.NumberFormat('en-IN', { maximumFractionDigits: 4 });

/** With a true minus sign, and Indian grouping from `groupFrom` up. */
export function numeral(value: number, groupFrom = 10_000): string {
  const written = INDIAN.format(Math.abs(value) < 1e-9 ? 0 : value).replace('-', '−');
  return Math.abs(value) < groupFrom ? written.replaceAll(',', '') : written;
}
