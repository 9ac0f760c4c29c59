import type Fraction from 'fraction.js';
import { primeFactors } from './maths-functions';
import { absolute, divide, isExact, multiply, round, type Real } from './numbers';

/** Where a value is going: running text, a formula, or a figure's data. */
export type Setting = 'text' | 'tex' | 'data';

const MAX_DECIMALS = 40;
/** Below this, digits stand ungrouped, so that a year stays a year. */
const GROUP_FROM = 10_000n;
const MAX_RADICAND = 100_000;

const indianGrouping = new Intl.NumberFormat('en-IN');

/** How many decimal places write it out in full, if any number does. */
export function placesOf({ d }: Fraction): number | undefined {
  for (let places = 0; places <= MAX_DECIMALS; places++) {
    if (10n ** BigInt(places) % d === 0n) return places;
  }
  return undefined;
}

export function decimalText(
  value: Real,
  places: number,
  setting: Setting,
  groupFrom = GROUP_FROM,
): string {
  const rounded = round(value, places);
  const digits = String(rounded.mul(10n ** BigInt(places)).n).padStart(places + 1, '0');
  const units = BigInt(digits.slice(0, digits.length - places));
  const grouped =
    setting === 'data' || units < groupFrom ? String(units) : indianGrouping.format(units);
  const minus = setting === 'text' ? '−' : '-';
  return [
    rounded.lt(0) ? minus : '',
    setting === 'tex' ? grouped.replaceAll(',', '{,}') : grouped,
    places > 0 ? `.${digits.slice(-places)}` : '',
  ].join('');
}

/** A fraction in lowest terms, with `factor` (a surd, π or a variable) beside its numerator. */
export function fractionTex(value: Fraction, factor = ''): string {
  const top = value.n === 1n && factor ? factor : `${value.n}${factor}`;
  return `${value.lt(0) ? '-' : ''}${value.d === 1n ? top : `\\frac{${top}}{${value.d}}`}`;
}

/** An irrational as a simplified surd or a multiple of π. */
export function irrationalTex(value: number): string {
  const ofPi = divide(value, Math.PI);
  if (isExact(ofPi)) return fractionTex(ofPi, '\\pi ');
  const square = multiply(value, value);
  if (!isExact(square) || square.n * square.d > MAX_RADICAND ** 2) {
    throw new Error(
      `${value} has no exact form. Show it with round(x, places) or fixed(x, places)`,
    );
  }
  const radicand = primeFactors(Number(square.n * square.d)).reduce(
    (product, prime) => (product % prime === 0 ? product / prime : product * prime),
    1,
  );
  const coefficient = divide(absolute(value), Math.sqrt(radicand));
  if (!isExact(coefficient)) throw new Error(`${value} has no exact form. Round it`);
  return fractionTex(coefficient.mul(Math.sign(value)), `\\sqrt{${radicand}}`);
}
