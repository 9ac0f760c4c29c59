import Fraction from 'fraction.js';
import { compare, isExact, isWhole, type Real } from './numbers';

/** A piece of a formula. It gains its dollar signs when it is put into plain text. */
export class Tex {
  constructor(readonly source: string) {}
}

export type Value = Real | string | boolean | Tex | Value[];
export type Scope = ReadonlyMap<string, Value>;

export const MAX_LIST_LENGTH = 10_000;

export const isReal = (value: unknown): value is Real =>
  isExact(value) || typeof value === 'number';

export function asReal(value: Value | undefined): Real {
  if (isReal(value)) return value;
  throw new Error(`A number belongs where there is ${describe(value)}`);
}

export function asExact(value: Value | undefined): Fraction {
  const real = asReal(value);
  if (isExact(real)) return real;
  throw new Error(`${real} is not exact, so round it first`);
}

export function asInteger(value: Value | undefined): number {
  const real = asReal(value);
  if (isWhole(real)) return Number(real);
  throw new Error(`A whole number belongs where there is ${Number(real)}`);
}

export function asText(value: Value | undefined): string {
  if (typeof value === 'string') return value;
  throw new Error(`Text in quotes belongs where there is ${describe(value)}`);
}

export function asList(value: Value | undefined): Value[] {
  if (Array.isArray(value)) return value;
  throw new Error(`A list belongs where there is ${describe(value)}`);
}

export function asTruth(value: Value | undefined): boolean {
  if (typeof value === 'boolean') return value;
  throw new Error(`A comparison belongs where there is ${describe(value)}`);
}

export const whole = (value: number): Fraction => new Fraction(value);

export function areEqual(a: Value | undefined, b: Value | undefined): boolean {
  if (isReal(a) && isReal(b)) return compare(a, b) === 0;
  if (a instanceof Tex && b instanceof Tex) return a.source === b.source;
  if (!Array.isArray(a) || !Array.isArray(b)) return a === b;
  return a.length === b.length && a.every((item, index) => areEqual(item, b[index]));
}

/** A value as an error message shows it. */
export function describe(value: Value | undefined): string {
  if (value === undefined) return 'nothing';
  if (isExact(value)) return value.toFraction();
  if (Array.isArray(value)) return `[${value.map(describe).join(', ')}]`;
  if (value instanceof Tex) return `$${value.source}$`;
  return typeof value === 'string' ? `"${value}"` : String(value);
}
