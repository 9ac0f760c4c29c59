import { speakChemistry } from './chemistry';
import { speakLetters, speakSounds } from './letters';
import LEXICON from './lexicon.json' with { type: 'json' };
import { speakMoney, speakNumbers } from './numbers';
import { ordinary, speakPower, SUBSCRIPTS, SUPERSCRIPTS } from './scripts';
import { SYMBOLS } from './symbols';
import { speakUnits } from './units';

/** Written words and how to say them. One in small letters stands for any capitalisation. */
export type Lexicon = Record<string, string>;

const WORD = /[\p{L}\p{M}]+/gu;
const POWER = new RegExp(`[${SUPERSCRIPTS}]+`, 'g');
const SUBSCRIPT = new RegExp(`[${SUBSCRIPTS}]+`, 'g');

const ABBREVIATIONS: [RegExp, string][] = [
  [/\be\.g\./g, 'for example'],
  [/\bi\.e\./g, 'that is'],
  [/\betc\b/g, 'et cetera'],
  [/\bDr\. /g, 'Doctor '],
  [/\bMr\. /g, 'Mister '],
  [/\bMrs\. /g, 'Missus '],
  [/(?<=\d) ?([ap])(?:\.m\.|m\b)/g, ' $1. m'],
];

const escaped = (text: string): string => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

function respellPhrases(text: string, lexicon: Lexicon): string {
  return Object.entries(lexicon)
    .sort(([a], [b]) => b.length - a.length)
    .reduce((result, [written, spoken]) => {
      const flags = written === written.toLowerCase() ? 'giu' : 'gu';
      const phrase = `(?<![\\p{L}\\p{M}])${escaped(written)}(?![\\p{L}\\p{M}])`;
      return result.replace(new RegExp(phrase, flags), () => spoken);
    }, text);
}

const sharedWords = new Map(Object.entries(LEXICON));
const respellWords = (text: string): string =>
  text
    .replace(WORD, (word) => sharedWords.get(word) ?? sharedWords.get(word.toLowerCase()) ?? word)
    // English voices spell out a name that starts as Bhopal or Jharkhand does.
    .replace(/\b([BDJK]|Ch)h(?=[aeiou])/gi, '$1');

const normalise = (text: string): string =>
  ABBREVIATIONS.reduce((result, [written, spoken]) => result.replace(written, spoken), text)
    .replace(/[‘’]/g, "'")
    .replaceAll('µ', 'μ')
    .replace(/(?<=\d)–(?=\d)/g, ' to ')
    .replace(/(?<![\p{L}\d])-(?=\d)|(?<=\d )-(?= \d)/gu, '−');

const speakScripts = (text: string): string =>
  text
    .replace(POWER, (power) => ` ${speakPower(ordinary(power))} `)
    .replace(SUBSCRIPT, (index) => ` ${ordinary(index)} `);

const speakSigns = (text: string): string =>
  text
    .replace(/(?<=[a-z]{2})\/(?=[a-z]{2})/gi, ' or ')
    .replace(/[^\w\s]/gu, (sign) => (sign in SYMBOLS ? ` ${SYMBOLS[sign]} ` : sign));

const tidy = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s*-\s*/g, ' ')
    .replace(/\s+(?=[.,;:?!]|'s\b)/g, '')
    .replace(/,+(?=[.,;:?!])|(?<=^|[.;:?!]),+|,\s*$/g, '')
    .replace(/\s+/g, ' ')
    .trim();

// The order matters: each rule may leave digits, letters and signs for those after it.
const RULES = [
  normalise,
  speakSounds,
  speakMoney,
  speakUnits,
  respellWords,
  speakChemistry,
  speakScripts,
  speakNumbers,
  speakLetters,
  speakSigns,
  tidy,
];

/** Plain text as words that any English voice reads rightly. */
export function speakProse(text: string, pronounce: Lexicon): string {
  return RULES.reduce((result, rule) => rule(result), respellPhrases(text, pronounce));
}
