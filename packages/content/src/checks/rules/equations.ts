import type { MarkupRule } from '../rule';

/** How many of each element there are, and the charge. */
type Tally = Map<string, number>;

const ELEMENTS = new Set(
  `H He Li Be B C N O F Ne Na Mg Al Si P S Cl Ar K Ca Sc Ti V Cr Mn Fe Co Ni Cu Zn Ga Ge As Se Br Kr
  Rb Sr Y Zr Nb Mo Tc Ru Rh Pd Ag Cd In Sn Sb Te I Xe Cs Ba La Ce Pr Nd Pm Sm Eu Gd Tb Dy Ho Er Tm Yb
  Lu Hf Ta W Re Os Ir Pt Au Hg Tl Pb Bi Po At Rn Fr Ra Ac Th Pa U Np Pu`.split(/\s+/),
);

const CHEMISTRY = /\\ce\{((?:[^{}]|\{(?:[^{}]|\{[^{}]*\})*\})*)\}/g;
const ARROW = /\s(?:->|<=>>?|<<=>|<-->)((?:\[[^\]]*\])*)\s/;
const STATE = /\((?:s|l|g|aq|dil\.?|conc\.?)\)|\s[v^]$/g;
const CHARGE = /(?:\^\{?(\d*))?([+-])\}?$/;
const AMOUNT = /^(\d+(?:\.\d+)?)(?:\/(\d+))?\s*/;

/** Each chemical equation written in one `\ce{…}` balances in atoms and charge. */
export const equations: MarkupRule = (markup) =>
  [...markup.matchAll(CHEMISTRY)].flatMap(([, equation = '']) => {
    const [before = '', conditions = '', after, ...further] = equation.split(ARROW);
    // A reagent named over the arrow brings atoms of its own.
    const hasReagent = /(?<![\\\d]|\d\s|°)[A-Z](?![a-z]{2})/.test(conditions);
    if (after === undefined || further.length > 0 || hasReagent) return [];
    const [left, right] = [tallySide(before), tallySide(after)];
    if (!left || !right) return [];
    const uneven = [...new Set([...left.keys(), ...right.keys()])]
      .map((name) => ({ name, counts: [left.get(name) ?? 0, right.get(name) ?? 0] as const }))
      .filter(({ counts }) => Math.abs(counts[0] - counts[1]) > 1e-9)
      .map(({ name, counts }) => `${name} ${counts.join(' → ')}`);
    if (uneven.length === 0) return [];
    return `${equation} does not balance: ${uneven.join(', ')}. Balance it, or write a skeleton as \\ce{…} \\to \\ce{…}.`;
  });

function addTo(total: Tally, part: Tally, times: number): void {
  for (const [name, count] of part) total.set(name, (total.get(name) ?? 0) + count * times);
}

/** Undefined if the side holds words or unknowns, which cannot be counted. */
function tallySide(side: string): Tally | undefined {
  const total: Tally = new Map();
  for (const written of side.trim().split(/\s\+\s/)) {
    const term = written.replace(STATE, '').trim();
    if (/^(?:heat|energy|light)$/i.test(term)) continue;
    const [amount, species] = splitAmount(term);
    const [, size, sign] = CHARGE.exec(species) ?? [];
    if (sign) addTo(total, new Map([['charge', Number(sign + (size || '1'))]]), amount);
    // The dot of a hydrate adds its water.
    for (const part of species.replace(CHARGE, '').split(/\s*[.*·]\s*/)) {
      const [times, formula] = splitAmount(part);
      const atoms = formula === 'e' ? new Map<string, number>() : tallyFormula(formula);
      if (!atoms) return undefined;
      addTo(total, atoms, amount * times);
    }
  }
  return total;
}

function splitAmount(term: string): [number, string] {
  const [, top = '1', bottom = '1'] = AMOUNT.exec(term) ?? [];
  return [Number(top) / Number(bottom), term.replace(AMOUNT, '')];
}

function tallyFormula(formula: string): Tally | undefined {
  const enclosing: Tally[] = [];
  let tally: Tally = new Map();
  for (const [, token = '', digits] of formula
    .replace(/[-=#]|_\{?(\d+)\}?/g, '$1')
    .matchAll(/([A-Z][a-z]?|.)(\d*)/g)) {
    const times = Number(digits || 1);
    if (ELEMENTS.has(token)) addTo(tally, new Map([[token, 1]]), times);
    else if ('(['.includes(token)) {
      enclosing.push(tally);
      tally = new Map();
    } else {
      const outer = ')]'.includes(token) ? enclosing.pop() : undefined;
      if (!outer) return undefined;
      addTo(outer, tally, times);
      tally = outer;
    }
  }
  return tally.size > 0 ? tally : undefined;
}
