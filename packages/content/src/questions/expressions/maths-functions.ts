import Fraction from 'fraction.js';
import * as real from './numbers';
import { NoValueError, type Real } from './numbers';
import {
  areEqual,
  asExact,
  asInteger,
  asList,
  asReal,
  asText,
  MAX_LIST_LENGTH,
  whole,
  type Value,
} from './values';

export type Functions = Record<string, (...values: Value[]) => Value>;

const MAX_FACTORIAL = 200;
const MAX_TO_FACTORISE = 1e12;
const DEGREE = Math.PI / 180;

/** Lets `max(a, b)` and `max(list)` both work. */
function realsOf(values: Value[]): Real[] {
  const reals = values.flat().map(asReal);
  if (reals.length === 0) throw new NoValueError('This list is empty');
  return reals;
}

const sorted = (values: Value[]): Real[] => realsOf(values).sort(real.compare);
const sum = (values: Value[]): Real => values.flat().map(asReal).reduce(real.add, whole(0));
const mean = (values: Value[]): Real => real.divide(sum(values), whole(values.flat().length));
const hcf = (...values: Value[]): Real =>
  realsOf(values)
    .map(asExact)
    .reduce((a, b) => a.gcd(b));
const floor = (value: Real): Fraction =>
  real.isExact(value) ? value.floor() : whole(Math.floor(value));

function median(values: Real[]): Real {
  const middle = (values.length - 1) / 2;
  return mean(values.slice(Math.floor(middle), Math.ceil(middle) + 1));
}

function mode(values: Real[]): Real {
  const countOf = (value: Real): number => values.filter((other) => areEqual(other, value)).length;
  const most = Math.max(...values.map(countOf));
  const commonest = values.filter((value) => countOf(value) === most);
  if (commonest.length > most) throw new NoValueError('These values have no single mode');
  return asReal(commonest[0]);
}

function arrangements(of: Value, taken: Value): Fraction {
  const [n, r] = [asInteger(of), asInteger(taken)];
  if (r < 0 || r > n) throw new NoValueError(`${r} cannot be taken from ${n}`);
  if (r > MAX_FACTORIAL) throw new Error(`A factorial goes up to ${MAX_FACTORIAL}`);
  return Array.from({ length: r }, (_, index) => n - index).reduce((a, b) => a.mul(b), whole(1));
}

export function primeFactors(value: number): number[] {
  if (value > MAX_TO_FACTORISE) throw new Error(`${value} is too large to factorise`);
  const primes: number[] = [];
  let rest = value;
  for (let prime = 2; prime * prime <= rest; prime++) {
    for (; rest % prime === 0; rest /= prime) primes.push(prime);
  }
  return rest > 1 ? [...primes, rest] : primes;
}

function factors(value: number): number[] {
  const withPrime = (found: number[], prime: number): number[] => [
    ...new Set([...found, ...found.map((factor) => factor * prime)]),
  ];
  return primeFactors(value)
    .reduce(withPrime, [1])
    .sort((a, b) => a - b);
}

/** How many values there are from `from` to `to`, both included. */
export function countSteps(from: Fraction, to: Fraction, step: Fraction): number {
  return Math.max(0, Number(floor(real.divide(to.sub(from), step))) + 1);
}

function range(from: Fraction, to: Fraction, step: Fraction): Fraction[] {
  const length = countSteps(from, to, step);
  if (length > MAX_LIST_LENGTH) throw new Error(`A list holds up to ${MAX_LIST_LENGTH} values`);
  return Array.from({ length }, (_, index) => from.add(step.mul(index)));
}

function sine(degrees: Real): Real {
  const angle = Number(degrees) % 360;
  return angle % 180 === 0 ? whole(0) : real.fromFloat(Math.sin(angle * DEGREE));
}
const cosine = (degrees: Real): Real => sine(real.subtract(whole(90), degrees));
const inDegrees = (inverse: (value: number) => number) => (value: Value) =>
  real.fromFloat(inverse(Number(asReal(value))) / DEGREE);
const itemsOf = (value: Value): Value[] => (typeof value === 'string' ? [...value] : asList(value));

export const MATHS_FUNCTIONS: Functions = {
  abs: (x) => real.absolute(asReal(x)),
  sign: (x) => whole(Math.sign(Number(asReal(x)))),
  floor: (x) => floor(asReal(x)),
  ceil: (x) => floor(real.negate(asReal(x))).neg(),
  round: (x, places = whole(0)) => real.round(asReal(x), asInteger(places)),
  mod: (a, b) =>
    real.subtract(asReal(a), real.multiply(asReal(b), floor(real.divide(asReal(a), asReal(b))))),
  sqrt: (x) => real.root(asReal(x), 2),
  cbrt: (x) => real.root(asReal(x), 3),
  numerator: (x) => asExact(x).mul(asExact(x).d),
  denominator: (x) => new Fraction(asExact(x).d),

  hcf,
  gcd: hcf,
  lcm: (...values) =>
    realsOf(values)
      .map(asExact)
      .reduce((a, b) => a.lcm(b)),
  factors: (n) => factors(asInteger(n)).map(whole),
  primeFactors: (n) => primeFactors(asInteger(n)).map(whole),
  digits: (n) => [...String(Math.abs(asInteger(n)))].map(Number).map(whole),
  isInteger: (x) => real.isWhole(asReal(x)),
  isPrime: (x) => real.isWhole(asReal(x)) && primeFactors(asInteger(x)).length === 1,
  isSquare: (x) => Number(asReal(x)) >= 0 && real.isExact(real.root(asReal(x), 2)),
  factorial: (n) => arrangements(n, n),
  nPr: arrangements,
  nCr: (n, r) => arrangements(n, r).div(arrangements(r, r)),

  sin: (x) => sine(asReal(x)),
  cos: (x) => cosine(asReal(x)),
  tan: (x) => real.divide(sine(asReal(x)), cosine(asReal(x))),
  asin: inDegrees(Math.asin),
  acos: inDegrees(Math.acos),
  atan: inDegrees(Math.atan),
  exp: (x) => real.fromFloat(Math.exp(Number(asReal(x)))),
  ln: (x) => real.fromFloat(Math.log(Number(asReal(x)))),
  log: (x, base = whole(10)) =>
    real.fromFloat(Math.log(Number(asReal(x))) / Math.log(Number(asReal(base)))),

  min: (...values) => asReal(sorted(values)[0]),
  max: (...values) => asReal(sorted(values).at(-1)),
  sum: (...values) => sum(values),
  product: (...values) => realsOf(values).reduce(real.multiply),
  mean: (...values) => mean(values),
  median: (...values) => median(sorted(values)),
  mode: (...values) => mode(realsOf(values)),

  range: (from, to, step = whole(1)) => range(asExact(from), asExact(to), asExact(step)),
  count: (list) => whole(itemsOf(list).length),
  sort: (...values) => sorted(values),
  reverse: (list) => asList(list).toReversed(),
  concat: (...lists) => lists.flat(),
  unique: (list) =>
    asList(list).filter((item, at, all) => all.findIndex((other) => areEqual(other, item)) === at),
  has: (list, item) => asList(list).some((other) => areEqual(other, item)),
  letters: (word) => [...asText(word)],
};
