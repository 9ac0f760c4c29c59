import { spell } from './letters';
import { ordinary } from './scripts';

const ELEMENTS = `H He Li Be B C N O F Ne Na Mg Al Si P S Cl Ar K Ca Sc Ti V Cr Mn Fe Co Ni Cu Zn Ga
  Ge As Se Br Kr Rb Sr Zr Mo Pd Ag Cd Sn Sb Te I Xe Cs Ba La Ce W Pt Au Hg Pb Bi Po Rn Ra Th U Pu R X`
  .split(/\s+/)
  .sort((a, b) => b.length - a.length);

const ATOM = `(?:${ELEMENTS.join('|')})[₀-₉\\d]*`;
const FORMULA = new RegExp(
  `(?<![A-Za-z])((?:${ATOM}|\\((?:${ATOM})+\\)[₀-₉\\d]+)+)([²³⁴]?[⁺⁻](?![⁰¹²³]))?(?![A-Za-z'])`,
  'g',
);
const ENGLISH_WORDS = /^(?:He|Be|As|[A-Z]+)$/;
const STATES: Record<string, string> = { s: 'solid', l: 'liquid', g: 'gas', aq: 'aqueous' };
const REPEATS: Record<string, string> = { 2: 'twice', 3: 'thrice' };

function speakFormula(written: string, atoms: string, charge = ''): string {
  if (ENGLISH_WORDS.test(written)) return written;
  const spoken = spell(ordinary(atoms)).replace(
    /\((.+?)\)(\d+)/g,
    (_, group: string, count: string) => ` ${group} ${REPEATS[count] ?? `${count} times`} `,
  );
  return ` ${spoken} ${ordinary(charge).replace(/[+−]/, ' $&')} `;
}

/** Reads formulae as a class does: Ca(OH)₂ is "C A O H twice". */
export function speakChemistry(text: string): string {
  return text
    .replace(/(?<=\S ?)\((s|l|g|aq)\)/g, (written, state: string, at: number) =>
      /(?:[A-Z][a-z]?|[₀-₉⁺⁻]) ?$/.test(text.slice(0, at)) ? ` ${STATES[state]} ` : written,
    )
    .replace(FORMULA, speakFormula);
}
