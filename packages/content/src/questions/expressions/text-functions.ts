import type Fraction from 'fraction.js';
import { primeFactors, type Functions } from './maths-functions';
import { decimalText, fractionTex, placesOf } from './number-text';
import { absolute, divide, isExact, power, round, type Real } from './numbers';
import { show, type Style } from './show';
import { asExact, asInteger, asList, asReal, asText, Tex, whole, type Value } from './values';
import { inRoman, inWords, ordinal } from './words';

const MAX_REPEATS = 100;

/** The functions that turn values into tidy text. They take their style from where it goes. */
export function textFunctions(style: Style): Functions {
  const text = (value: Value): string => show(value, style);
  const tex = (value: Value): string => show(value, { ...style, setting: 'tex' });

  /** One term with its sign: nothing for a zero, and `x` for `1x`. */
  const term = (coefficient: Real, factor: string): string => {
    if (Number(coefficient) === 0) return '';
    const size = absolute(coefficient);
    return `${Number(coefficient) < 0 ? '-' : '+'} ${Number(size) === 1 && factor ? '' : tex(size)}${factor}`;
  };
  const sumOf = (terms: string[]): Tex =>
    new Tex(terms.filter(Boolean).join(' ').replace(/^\+ /, '').replace(/^- /, '-') || '0');

  return {
    frac: (top, bottom) =>
      new Tex(
        bottom === undefined
          ? show(top, { setting: 'tex', fractions: true })
          : `\\frac{${tex(top)}}{${tex(bottom)}}`,
      ),
    mixed: (x) => new Tex(mixedTex(asExact(x))),
    fixed: (x, places) => decimalText(asReal(x), asInteger(places), style.setting),
    plain: (x) => show(x, { ...style, setting: 'data' }),
    grouped: (x) => decimalText(asReal(x), placesOf(asExact(x)) ?? 2, groupedSetting(style), 0n),
    rupees: (x) =>
      `₹${decimalText(asReal(x), asExact(x).d === 1n ? 0 : 2, groupedSetting(style), 0n)}`,
    sci: (x, places) =>
      new Tex(scientificTex(asReal(x), places === undefined ? undefined : asInteger(places))),
    primePowers: (n) => new Tex(primePowersTex(asInteger(n))),

    paren: (x) => (Number(asReal(x)) < 0 ? new Tex(bracketed(tex(x))) : x),
    signed: (x, factor = '') => new Tex(term(asReal(x), tex(factor))),
    terms: (...parts) =>
      sumOf(
        parts.map((part, at) => (at % 2 === 0 ? term(asReal(part), tex(parts[at + 1] ?? '')) : '')),
      ),
    poly(...parts) {
      const variable = parts.find((part) => typeof part === 'string') ?? 'x';
      const coefficients = parts
        .filter((part) => part !== variable)
        .flat()
        .map(asReal);
      const powerOf = (degree: number): string =>
        ['', variable][degree] ?? `${variable}^{${degree}}`;
      return sumOf(
        coefficients.map((value, at) => term(value, powerOf(coefficients.length - 1 - at))),
      );
    },

    plural: (n, one, many = `${asText(one)}s`) =>
      `${text(n)} ${asText(Math.abs(Number(asReal(n))) === 1 ? one : many)}`,
    words: (n) => inWords(asInteger(n)),
    ordinal: (n) => ordinal(asInteger(n)),
    roman: (n) => inRoman(asInteger(n)),
    time: (hour, minute) => `${asInteger(hour)}:${String(asInteger(minute)).padStart(2, '0')}`,
    capital: (word) => asText(word).replace(/^./u, (first) => first.toUpperCase()),
    repeat(item, times) {
      if (asInteger(times) > MAX_REPEATS) throw new Error(`Repeat up to ${MAX_REPEATS} times`);
      return text(item).repeat(asInteger(times));
    },
    join: (list, separator = ', ') => asList(list).map(text).join(asText(separator)),
    text: (...parts) => parts.map(text).join(''),
  };
}

/** Grouping that is asked for by name holds in a figure's labels too. */
function groupedSetting({ setting }: Style): Style['setting'] {
  return setting === 'data' ? 'text' : setting;
}

export function bracketed(tex: string): string {
  return tex.includes('\\frac') ? `\\left(${tex}\\right)` : `(${tex})`;
}

function mixedTex(value: Fraction): string {
  const units = value.n / value.d;
  if (units === 0n || value.d === 1n) return fractionTex(value);
  return `${value.lt(0) ? '-' : ''}${units}${fractionTex(value.abs().sub(units))}`;
}

function scientificTex(value: Real, places?: number): string {
  const exponent = Number(Number(value).toExponential(places).split('e')[1]);
  const exact = divide(value, power(whole(10), whole(exponent)));
  const mantissa = places === undefined ? exact : round(exact, places);
  const shown = places ?? (isExact(mantissa) ? placesOf(mantissa) : undefined);
  if (shown === undefined) throw new Error('These digits never end. Write sci(x, places)');
  return `${decimalText(mantissa, shown, 'tex')} \\times 10^{${exponent}}`;
}

function primePowersTex(value: number): string {
  const primes = primeFactors(value);
  const powers = [...new Set(primes)].map((prime) => {
    const times = primes.filter((other) => other === prime).length;
    return times > 1 ? `${prime}^{${times}}` : String(prime);
  });
  return powers.join(' \\times ');
}
