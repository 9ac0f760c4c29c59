import { spell } from './letters';
import { writeMath } from './math-text';
import { charactersOf, isNothing, NOTHING, type MathNode } from './math-tree';
import { asQuantity, speakFraction, speakMixedPart } from './numbers';
import { speakPower } from './scripts';
import { SYMBOLS } from './symbols';

const FUNCTIONS: Record<string, string> = {
  sin: 'sine',
  csc: 'cosec',
  ln: 'natural log',
  lim: 'limit',
  det: 'determinant of',
};
const OPERATORS: Record<string, string> = {
  ':': 'is to',
  '::': 'as',
  '!': 'factorial',
  '→': 'tends to',
  '∣': 'such that',
  '⋯': 'and so on',
  '…': 'and so on',
  '{': 'the set',
  '}': '',
};
const ACCENTS: Record<string, (base: string) => string> = {
  '→': (base) => `vector ${base}`,
  '^': (base) => `${base} cap`,
  '¯': (base) => `${base} bar`,
  '―': (base) => `${base} bar`,
  '˙': (base) => `${base} dot`,
};

const isOperator = (node: MathNode | undefined, signs: string): boolean =>
  node?.kind === 'mo' && signs.includes(node.text);
const isSum = (node: MathNode): boolean =>
  node.kind === 'mrow' && node.children.slice(1).some((child) => isOperator(child, '+−±'));
const endsValue = (node: MathNode | undefined): boolean =>
  node !== undefined && (node.kind !== 'mo' || isOperator(node, ')]'));
const isFunction = (node: MathNode | undefined): boolean =>
  node?.kind === 'scripts'
    ? isFunction(node.children[0])
    : node?.kind === 'mi' && /^(?:[fgFP]|[a-z]{2,})$/.test(node.text);

/** Words and units, such as `\text{ m/s}^2`, which the rules for prose read best. */
function isProse(node: MathNode): boolean {
  if (node.kind === 'scripts') {
    const [base = NOTHING, below = NOTHING, above = NOTHING] = node.children;
    const isUnit = isProse(base) && isNothing(below) && /^−?\d$/.test(charactersOf(above));
    return isUnit || (isNothing(base) && above.text === '∘');
  }
  const isFiller = (child: MathNode): boolean => child.kind === 'space' || child.text === '/';
  if (node.kind !== 'mrow') return node.upright;
  return node.children.some(isProse) && node.children.every((n) => isFiller(n) || isProse(n));
}

function speakScripts([base = NOTHING, below = NOTHING, above = NOTHING]: MathNode[]): string {
  const [name, lower, upper] = [speakMath(base), speakMath(below), speakMath(above)];
  const range = upper ? `from ${lower} to ${upper}` : `at ${lower}`;
  if (isOperator(base, '∫∑∏')) return name.replace(/of$/, `${range} of`);
  if (lower && /[\]|]$/.test(charactersOf(base))) return `${name} ${range},`;
  if (base.text === 'lim') return `the limit, as ${lower}, of`;
  if (base.text === 'log' && lower) return `log to the base ${lower} of`;
  if (above.text === '∘') return `${name}°`;
  const subscripted = `${name} ${lower}`;
  if (!upper || /^[′″]+$/.test(above.text)) return `${subscripted} ${upper}`;
  if (isFunction(base) && charactersOf(above) === '−1') return `${name} inverse`;
  const isBracket = isOperator(base, ')]') || charactersOf(base).endsWith(')');
  return `${subscripted} ${isBracket ? 'whole ' : ''}${speakPower(upper)}${isSum(above) ? ',' : ''}`;
}

function speakRow(nodes: MathNode[]): string {
  let insideBars = false;
  const pieces = nodes.map((node, index) => {
    const [before, after] = [nodes[index - 1], nodes[index + 1]];
    const previous = before ?? NOTHING;
    if (isProse(node)) {
      const joins = isProse(previous) || previous.text === '/';
      return (joins ? '' : ' ') + writeMath(node);
    }
    if (node.text === '/' && isProse(previous) && isProse(after ?? NOTHING)) return '/';
    if (isOperator(node, '|')) {
      const bars = nodes.filter((other) => isOperator(other, '|')).length;
      insideBars = !insideBars;
      if (bars === 1) return ' given';
      return insideBars ? ' mod' : ' ,';
    }
    if (node.kind === 'mfrac' && previous.kind === 'mn' && /^\d+$/.test(charactersOf(node))) {
      return ` ${speakMixedPart(speakMath(node))}`;
    }
    if (/^[([]/.test(charactersOf(node)) && endsValue(before) && !isProse(previous)) {
      const isIntegral = charactersOf(previous).startsWith('∫');
      const link = isFunction(before) ? 'of' : 'into';
      return isIntegral
        ? ` ${speakMath(node)}`
        : ` ${link} ${speakMath(node).replace(/^[ ,]+/, '')}`;
    }
    const multiplies = isOperator(before, ')') && node.kind === 'mi' && node.text !== 'd';
    return ` ${multiplies ? 'into ' : ''}${speakMath(node)}`;
  });
  return pieces.join('').trim();
}

/** A formula as an Indian teacher reads it out. Numbers and units are left to the rules for prose. */
export function speakMath(node: MathNode): string {
  const [first = NOTHING, second = NOTHING, third = NOTHING] = node.children;
  switch (node.kind) {
    case 'mn':
      return asQuantity(node.text);
    case 'mi':
      if (node.text.length > 1) return FUNCTIONS[node.text] ?? node.text;
      return SYMBOLS[node.text] ?? spell(node.text).trim();
    case 'mo':
      return OPERATORS[node.text] ?? FUNCTIONS[node.text] ?? SYMBOLS[node.text] ?? node.text;
    case 'gap':
      return ',';
    case 'mfrac': {
      const [top, bottom] = [speakMath(first), speakMath(second)];
      if (isSum(first)) return `${top}, whole upon ${bottom},`;
      return isSum(second) ? `${top} upon, ${bottom},` : speakFraction(top, bottom);
    }
    case 'binomial':
      return `${speakMath(first)} see ${speakMath(second)}`;
    case 'msqrt':
      return isSum(first) ? `root of ${speakMath(first)},` : `root ${speakMath(first)}`;
    case 'mroot': {
      const degree = second.text === '3' ? 'cube' : `${writeMath(second)}th`;
      return `${degree.replace('nth', 'enth')} root of ${speakMath(first)}`;
    }
    case 'limits':
      return ACCENTS[third.text]?.(speakMath(first)) ?? speakScripts(node.children);
    case 'scripts':
      return speakScripts(node.children);
    case 'mtable':
      return node.children.map(speakMath).join('; next row, ');
    case 'mtr':
      return node.children.map(speakMath).join(', ');
    default:
      return node.text || speakRow(node.children);
  }
}
