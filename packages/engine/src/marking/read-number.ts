import { LIMITS } from '@study/shared';
import Fraction from 'fraction.js';
import { tidyTyped } from './tidy-typed';

/** Far beyond school science, and small enough that no power takes noticeable time. */
const MAX_EXPONENT = 308;
const MAX_BASE_LENGTH = 12;

// Commas must fall in Indian or international groups: "1,5" could be 1.5, 15 or two answers.
const WHOLE = String.raw`(?:[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d{2})+,\d{3}|\d+)`;
const DECIMAL = String.raw`(?:${WHOLE}(?:\.\d*)?|\.\d+)`;
const EXPONENT = String.raw`(?:[+-]?\d+|\([+-]?\d+\))`;

export interface ReadNumber {
  value: Fraction;
  /** Written as a whole number, or as a fraction that cannot be reduced. */
  inLowestTerms: boolean;
}

function decimal(text: string): Fraction {
  const [whole = '', places = ''] = text.replace(/,/g, '').split('.');
  return new Fraction(BigInt(whole + places), BigInt(`1${'0'.repeat(places.length)}`));
}

function quotient(top: string, bottom: string): ReadNumber | null {
  const divisor = decimal(bottom);
  if (divisor.equals(0)) return null;
  const value = decimal(top).div(divisor);
  return { value, inLowestTerms: divisor.equals(value.d) && !top.includes('.') };
}

function scaled(factor: string, base: string, power: string): ReadNumber | null {
  const exponent = Number(power.replace(/[()]/g, ''));
  if (Math.abs(exponent) > MAX_EXPONENT || base.length > MAX_BASE_LENGTH) return null;
  if (decimal(base).equals(0) && exponent <= 0) return null;
  return { value: decimal(base).pow(exponent).mul(decimal(factor)), inLowestTerms: false };
}

function notation(
  pattern: string,
  read: (...parts: string[]) => ReadNumber | null,
): { pattern: RegExp; read: typeof read } {
  return { pattern: new RegExp(`^${pattern}$`), read };
}

/** Each way of writing a number, without its sign. */
const NOTATIONS = [
  notation(`(${DECIMAL})`, (text) => {
    const value = decimal(text);
    return { value, inLowestTerms: value.equals(value.floor()) };
  }),
  notation(`(${DECIMAL})/(${DECIMAL})`, quotient),
  notation(`(${DECIMAL})/-(${DECIMAL})`, (top, bottom) => {
    const read = quotient(top, bottom);
    return read && { ...read, value: read.value.neg() };
  }),
  notation(`(${WHOLE}) (${WHOLE})/(${WHOLE})`, (whole, top, bottom) => {
    const part = quotient(top, bottom);
    if (!part) return null;
    const inLowestTerms = part.inLowestTerms && part.value.lt(1);
    return { value: part.value.add(decimal(whole)), inLowestTerms };
  }),
  notation(`(${DECIMAL})(?: ?e ?|[x*]10\\^)(${EXPONENT})`, (factor, power) =>
    scaled(factor, '10', power),
  ),
  notation(`(${DECIMAL})\\^(${EXPONENT})`, (base, power) => scaled('1', base, power)),
];

/** The exact value of a number as a child writes it, or null if it is not clearly one number. */
export function readNumber(typed: string, unit?: string): ReadNumber | null {
  if (typed.length > LIMITS.typedAnswerLength) return null;
  const text = tidyTyped(typed, unit);
  const unsigned = text.replace(/^[+-]/, '');
  for (const { pattern, read } of NOTATIONS) {
    const parts = pattern.exec(unsigned);
    const number = parts && read(...parts.slice(1));
    if (number) return text.startsWith('-') ? { ...number, value: number.value.neg() } : number;
  }
  return null;
}
