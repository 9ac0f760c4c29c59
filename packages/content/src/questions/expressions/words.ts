import { toWords } from 'to-words/en-IN';

const ORDINAL_ENDINGS: Partial<Record<Intl.LDMLPluralRule, string>> = {
  one: 'st',
  two: 'nd',
  few: 'rd',
};
const ordinalRules = new Intl.PluralRules('en', { type: 'ordinal' });

// prettier-ignore
const NUMERALS = Object.entries({ M: 1000, CM: 900, D: 500, CD: 400, C: 100, XC: 90, L: 50, XL: 40, X: 10, IX: 9, V: 5, IV: 4, I: 1 });

/** In lakhs and crores. */
export function inWords(value: number): string {
  return toWords(value)
    .toLowerCase()
    .replace(/ty (?=one|two|three|four|five|six|seven|eight|nine)/g, 'ty-');
}

export function ordinal(value: number): string {
  return `${value}${ORDINAL_ENDINGS[ordinalRules.select(value)] ?? 'th'}`;
}

export function inRoman(value: number): string {
  if (value < 0 || value > 3999) throw new Error('Roman numerals go up to 3999');
  const [letters, worth] = NUMERALS.find(([, worth]) => worth <= value) ?? [];
  return letters && worth ? letters + inRoman(value - worth) : '';
}
