import { decimalText, placesOf } from './expressions/number-text';
import { isExact, NoValueError, round } from './expressions/numbers';
import { asReal, isReal, type Value } from './expressions/values';
import { fillText, valueOf, withValue, type Filling } from './fill';
import type { Option, QuestionSource } from './source';

/** A value that `answer` or a slip works out, before any rounding. */
export interface Computed {
  value: Value;
  why?: string;
}

/** A slip with no value for this draw, such as one that divides by zero, is left out. */
export function computeSlips({ slips = [] }: QuestionSource, filling: Filling): Computed[] {
  return slips.flatMap(({ text = '', why }) => {
    try {
      return [{ value: valueOf(text, filling), why }];
    } catch (error) {
      if (error instanceof NoValueError) return [];
      throw error;
    }
  });
}

export function rounded(value: Value, { decimals }: QuestionSource): Value {
  return decimals === undefined ? value : round(asReal(value), decimals);
}

/** The value as a key for marking, or undefined if no typed number could equal it. */
export function keyText(
  value: Value,
  source: QuestionSource,
  filling: Filling,
): string | undefined {
  if (source.decimals !== undefined) return decimalText(asReal(value), source.decimals, 'data');
  if (!isExact(value)) return undefined;
  const places = filling.fractions ? undefined : placesOf(value);
  return places === undefined ? value.toFraction() : decimalText(value, places, 'data');
}

/** The value as an option of a `choose` question. */
export function optionOf(
  { value, why }: Computed,
  source: QuestionSource,
  filling: Filling,
): Option {
  const { choose, decimals, unit } = source;
  const slot =
    decimals !== undefined && isReal(value) ? `«fixed(option, ${decimals})»` : '«option»';
  const pattern = typeof choose === 'string' ? choose : withUnit(slot, unit);
  return { text: fillText(pattern, withValue(filling, 'option', rounded(value, source))), why };
}

export function withUnit(amount: string, unit = ''): string {
  if (unit === '₹') return `₹${amount}`;
  return /^[°%]?$/.test(unit) ? `${amount}${unit}` : `${amount} ${unit}`;
}
