import { asQuantity } from './numbers';
import { ordinary } from './scripts';

/** Each unit's name, and after a bar any plural that is more than an added s. */
const UNITS: Record<string, string> = {
  nm: 'nanometer',
  μm: 'micrometer',
  mm: 'millimeter',
  cm: 'centimeter',
  dm: 'decimeter',
  m: 'meter',
  km: 'kilometer',
  Å: 'angstrom',
  ha: 'hectare',
  mg: 'milligram',
  g: 'gram',
  kg: 'kilogram',
  mL: 'milliliter',
  ml: 'milliliter',
  L: 'liter',
  l: 'liter',
  kL: 'kiloliter',
  ms: 'millisecond',
  s: 'second',
  min: 'minute',
  h: 'hour',
  hr: 'hour',
  Hz: 'hertz|hertz',
  kHz: 'kilohertz|kilohertz',
  MHz: 'megahertz|megahertz',
  dB: 'decibel',
  N: 'newton',
  kN: 'kilonewton',
  kgf: 'kilogram force|kilograms force',
  Pa: 'pascal',
  kPa: 'kilopascal',
  atm: 'atmosphere',
  J: 'joule',
  kJ: 'kilojoule',
  cal: 'calorie',
  kcal: 'kilocalorie',
  eV: 'electron volt',
  MeV: 'mega electron volt',
  W: 'watt',
  kW: 'kilowatt',
  MW: 'megawatt',
  kWh: 'kilowatt hour',
  A: 'ampere',
  mA: 'milliampere',
  V: 'volt',
  kV: 'kilovolt',
  Ω: 'ohm',
  kΩ: 'kilo ohm',
  C: 'coulomb',
  μC: 'micro coulomb',
  F: 'farad',
  μF: 'micro farad',
  pF: 'pico farad',
  T: 'tesla|tesla',
  Wb: 'weber',
  D: 'diopter',
  K: 'kelvin|kelvin',
  '°C': 'degree Celsius|degrees Celsius',
  '°F': 'degree Fahrenheit|degrees Fahrenheit',
  '°N': 'degree north|degrees north',
  '°S': 'degree south|degrees south',
  '°E': 'degree east|degrees east',
  '°W': 'degree west|degrees west',
  '°': 'degree',
  mol: 'mole',
  M: 'molar|molar',
  rad: 'radian',
};

const SYMBOL = Object.keys(UNITS)
  .sort((a, b) => b.length - a.length)
  .join('|');
const POWER = '⁻?[¹²³]';
const TERM = `(?:${SYMBOL})(?:${POWER})?(?![a-zA-Z₀-₉])`;
const COMPOUND = `${TERM}(?:[/·]${TERM}| (?:${TERM} )?(?:${SYMBOL})${POWER}(?<=⁻.))*`;
// A lone letter against its number is algebra: 2 m is a length, and 2m is twice m.
const QUANTITY = new RegExp(
  `(\\d[\\d,.]*[⁻⁰¹²³⁴-⁹]*|½)(?: +|(?![a-zA-Z]²?\\b(?!/)))(${COMPOUND})`,
  'g',
);
const BARE_UNIT = new RegExp(`(?<![\\w'])(?=[ckm][mgl]\\b|m/s|°|k?Hz|kWh|Ω)(${COMPOUND})`, 'g');
const TERMS = new RegExp(`(/?)(${SYMBOL})(${POWER})?`, 'g');

function speakUnit(written: string, isOne: boolean): string {
  const terms = [...written.matchAll(TERMS)].map(([, slash, symbol = '', power = '']) => ({
    symbol,
    divides: slash === '/' || power.startsWith('⁻'),
    power: ordinary(power.slice(-1)),
  }));
  const counted = terms.findLastIndex((term) => !term.divides);
  const spoken = terms.map(({ symbol, divides, power }, index) => {
    const [one = '', many = `${one}s`] = UNITS[symbol]?.split('|') ?? [];
    const name = index === counted && !isOne ? many : one;
    const isLength = one.endsWith('meter');
    const powered = {
      2: isLength ? `square ${name}` : `${name} squared`,
      3: isLength ? `cubic ${name}` : `${name} cubed`,
    }[power];
    return `${divides ? 'per ' : ''}${powered ?? name}`;
  });
  return spoken.join(' ');
}

export function speakUnits(text: string): string {
  return text
    .replace(/° (?=[CFNSEW]\b)/g, '°')
    .replace(
      QUANTITY,
      (_, amount: string, unit: string) =>
        `${asQuantity(amount)} ${speakUnit(unit, amount === '1')}`,
    )
    .replace(BARE_UNIT, (unit) => ` ${speakUnit(unit, false)}`);
}
