import Fraction from 'fraction.js';

/** A fraction is exact. A float stands for an irrational, such as √2, and is never a key as it is. */
export type Real = Fraction | number;

/** These values give the expression no meaning, as with a division by zero. Others may. */
export class NoValueError extends Error {}

const FLOAT_NOISE = 1e-12;
const MAX_DIGITS = 400;
/** A multiple of every denominator that standard angles and surds give in school work. */
const COMMON_DENOMINATOR = 25_200;

export const isExact = (value: unknown): value is Fraction => value instanceof Fraction;
export const isWhole = (value: Real): value is Fraction => isExact(value) && value.d === 1n;

/** Exact again where irrational parts have cancelled, as in sin 30° or √3 × √3. */
export function fromFloat(value: number, noise = 1e-14): Real {
  if (!Number.isFinite(value)) throw new NoValueError('This has no real value');
  const scaled = value * COMMON_DENOMINATOR;
  const isFraction =
    Math.abs(value) < 1e6 && Math.abs(scaled - Math.round(scaled)) <= Math.abs(scaled) * noise;
  return isFraction ? new Fraction(Math.round(scaled), COMMON_DENOMINATOR) : value;
}

/** Reads `12`, `-0.5`, `3/4` or `1.6e-19`. */
export function fromLiteral(text: string): Real {
  const [digits = '', exponent = '0'] = text.split('e');
  return multiply(new Fraction(digits), power(new Fraction(10), new Fraction(exponent)));
}

export function add(a: Real, b: Real): Real {
  if (isExact(a) && isExact(b)) return a.add(b);
  const sum = Number(a) + Number(b);
  const noise = Math.abs(Number(a) / sum) * 1e-14;
  return noise > 1e-2 ? new Fraction(0) : fromFloat(sum, Math.max(noise, 1e-14));
}

export const negate = (a: Real): Real => (isExact(a) ? a.neg() : -a);
export const subtract = (a: Real, b: Real): Real => add(a, negate(b));
export const absolute = (a: Real): Real => (isExact(a) ? a.abs() : Math.abs(a));

export function multiply(a: Real, b: Real): Real {
  return isExact(a) && isExact(b) ? a.mul(b) : fromFloat(Number(a) * Number(b));
}

export function divide(a: Real, b: Real): Real {
  if (Number(b) === 0) throw new NoValueError('This divides by zero');
  return isExact(a) && isExact(b) ? a.div(b) : fromFloat(Number(a) / Number(b));
}

export function compare(a: Real, b: Real): number {
  if (isExact(a) && isExact(b)) return a.compare(b);
  const difference = Number(a) - Number(b);
  return Math.abs(difference) <= Math.abs(Number(a)) * FLOAT_NOISE ? 0 : Math.sign(difference);
}

export function power(base: Real, exponent: Real): Real {
  if (Number(base) === 0 && Number(exponent) < 0) throw new NoValueError('This divides by zero');
  if (isExact(exponent) && exponent.d > 1n && exponent.d <= 12n) {
    return power(root(base, Number(exponent.d)), exponent.mul(exponent.d));
  }
  if (!isExact(base) || !isWhole(exponent)) return fromFloat(Number(base) ** Number(exponent));
  const digits = Math.log10(Number(base.n * base.d) || 1) * Number(exponent.n);
  if (digits > MAX_DIGITS) throw new Error(`This power has over ${MAX_DIGITS} digits`);
  return base.pow(exponent);
}

export function root(value: Real, degree: number): Real {
  if (Number(value) < 0) {
    if (degree % 2 === 0) throw new NoValueError('A negative number has no real even root');
    return negate(root(negate(value), degree));
  }
  if (isExact(value)) {
    const [top, bottom] = [value.n, value.d].map((part) =>
      Math.round(Number(part) ** (1 / degree)),
    );
    const guess = new Fraction(BigInt(top ?? 0), BigInt(bottom ?? 1));
    if (guess.pow(degree).equals(value)) return guess;
  }
  return Number(value) ** (1 / degree);
}

/** Schools round a half away from zero. */
export function round(value: Real, places: number): Fraction {
  const scale = new Fraction(10).pow(places);
  const scaled = multiply(absolute(value), scale);
  const whole = isExact(scaled) ? scaled.round() : new Fraction(BigInt(Math.round(scaled)));
  return whole.div(scale).mul(Number(value) < 0 ? -1 : 1);
}
