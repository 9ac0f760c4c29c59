import { toOrdinal, toWords } from 'to-words/en-IN';
import { spell } from './letters';

const NUMBER = /\d+(?:,\d{2,3})*(?:,\d{3})(?:\.\d+)?(?!\d)|\d+(?:\.\d+)?/;
const MONEY = new RegExp(
  `(?:₹|\\bRs\\b\\.?)\\s*(${NUMBER.source})((?: (?:thousand|lakh|crore|million))*)( notes?\\b| coins?\\b)?`,
  'g',
);
const BEFORE_YEAR =
  /\b(?:in|of|by|from|to|until|till|since|year|around|between|and|before|after|\w+(?:uary|ber)|March|April|May|June|July|August),? $/i;
const WESTERN_SCALES = ['', 'thousand', 'million', 'billion', 'trillion'];
const LONGEST_NUMBER = 15;

const words = (digits: string | number): string => toWords(Number(digits)).toLowerCase();
const digitByDigit = (digits: string): string => [...digits].map(words).join(' ');

function speakWhole(written: string): string {
  const digits = written.replaceAll(',', '');
  if (digits.length > LONGEST_NUMBER || /^0\d/.test(digits)) return digitByDigit(digits);
  // The commas say which system is meant: 2,50,000 is lakhs, and 250,000 is thousands.
  if (!/^\d{3},\d{3}$|^\d{1,3}(,\d{3}){2,}$/.test(written)) return words(digits);
  const periods = written.split(',').reverse();
  return periods
    .flatMap((period, index) => (Number(period) ? `${words(period)} ${WESTERN_SCALES[index]}` : []))
    .reverse()
    .join(' ');
}

/** Two pairs of digits, as in a year or a time of day. */
const speakPairs = (first: string, second: string): string =>
  `${words(first)} ${second.startsWith('0') ? 'oh ' : ''}${words(second)}`;

function speakNumber(written: string, at: number, text: string): string {
  const isYear =
    /^(1[1-9]\d\d|20[1-9]\d)$/.test(written) &&
    (Number(written) > 1750 || BEFORE_YEAR.test(text.slice(0, at)));
  if (isYear) {
    const [century, year] = [written.slice(0, 2), written.slice(2)];
    return year === '00' ? ` ${words(century)} hundred ` : ` ${speakPairs(century, year)} `;
  }
  const [whole = '', decimals] = written.split('.');
  return ` ${speakWhole(whole)}${decimals ? ` point ${digitByDigit(decimals)}` : ''} `;
}

/** Puts a comma in a four-digit number, which keeps it from being read as a year. */
export const asQuantity = (number: string): string => number.replace(/^(\d)(\d{3})$/, '$1,$2');

export function speakFraction(top: string, bottom: string): string {
  return top === '1' && bottom === '2' ? 'half' : `${asQuantity(top)} by ${asQuantity(bottom)}`;
}

/** A fraction that follows a whole number. */
export const speakMixedPart = (fraction: string): string =>
  fraction === 'half' ? 'and a half' : `and ${fraction}`;

export function speakMoney(text: string): string {
  const amounts = text.replace(MONEY, (_, amount: string, scale: string, piece?: string) => {
    if (piece) return `${asQuantity(amount)} rupee${piece}`;
    const [, whole = amount, paise] = (!scale && /^(.+)\.(\d\d)$/.exec(amount)) || [];
    const rupees = `${asQuantity(whole)}${scale} ${whole === '1' && !scale ? 'rupee' : 'rupees'}`;
    return Number(paise) ? `${rupees} ${Number(paise)} paise` : rupees;
  });
  return amounts.replace(/₹\s*/g, 'rupees ');
}

export function speakNumbers(text: string): string {
  return text
    .replace(/(\d ?)?([¼½¾⅓⅔⅛])/g, (_, whole: string | undefined, sign: string) => {
      const [top = '', bottom = ''] = sign.normalize('NFKC').split('⁄');
      const fraction = speakFraction(top, bottom);
      return whole ? `${whole} ${speakMixedPart(fraction)}` : fraction;
    })
    .replace(/\b(\d+)\/(\d+)\b/g, (_, top: string, bottom: string) => speakFraction(top, bottom))
    .replace(/(?<=\bratio\D{0,12}[\d:]*\d):(?=\d)/g, ' is to ')
    .replace(/\b([01]?\d|2[0-3]):([0-5]\d)\b(?: o'clock)?/g, (_, hour: string, minute: string) =>
      minute === '00' ? `${words(hour)} o'clock` : speakPairs(hour, minute),
    )
    .replace(/(?<=\d) ?: ?(?=\d)/g, (colon) => (colon === ': ' ? colon : ' is to '))
    .replace(/\b(\d{1,9})(?:st|nd|rd|th)\b/g, (_, digits) =>
      toOrdinal(Number(digits)).toLowerCase(),
    )
    .replace(/\b(1[1-9]|20)([1-9]0)s\b/g, (_, century: string, decade: string) =>
      speakPairs(century, decade).replace(/y$/, 'ie').concat('s'),
    )
    .replace(/(?<=\d)[aA]\b/g, spell)
    .replace(new RegExp(NUMBER, 'g'), speakNumber);
}
