import { charactersOf, isNothing, NOTHING, type MathNode } from './math-tree';
import { shifted, SUBSCRIPTS, SUPERSCRIPTS } from './scripts';

const SPACED = /^[⇌=≠≈≡<>≤≥+−±×÷∝∼≅∥⊥→⟶⇒⟹⇔⟺∈∉⊂⊆∪∩∴∵]$/;

const bracketed = (text: string): string =>
  /^(?:[\p{L}\p{N}.√⁺⁻]+|\([^()]*\))$/u.test(text) ? text : `(${text})`;

function scriptText(node: MathNode, alphabet: string, mark: string): string {
  const text = writeMath(node).replaceAll(' ', '');
  if (text === '∘') return '°';
  if (/^[′″]*$/.test(text)) return text;
  return shifted(text, alphabet) ?? `${mark}${bracketed(text)}`;
}

function rowText(nodes: MathNode[]): string {
  const pieces = nodes.map((node, index) => {
    const text = writeMath(node);
    const before = nodes[index - 1];
    const isSign = /^[+−±]$/.test(text) && (!before || /^[^)\]|!%]$/.test(operatorOf(before)));
    if (SPACED.test(text) && !isSign) return ` ${text} `;
    if (text === ',') return ', ';
    if (node.kind === 'mfrac') return before?.kind === 'mn' ? ` ${text} ` : `${text} `;
    return /^[a-z]{2}/.test(text) && !node.upright && node.kind !== 'mrow' ? ` ${text} ` : text;
  });
  return pieces
    .join('')
    .replace(/ +/g, ' ')
    .replace(/ (?=[)\],])|(?<=\() /g, '')
    .trim();
}

const operatorOf = (node: MathNode): string => (node.kind === 'mo' ? node.text : '');

/** A formula as one line of ordinary characters, such as x² + 5x = 3/4. */
export function writeMath(node: MathNode): string {
  const [first = NOTHING, second = NOTHING, third = NOTHING] = node.children;
  switch (node.kind) {
    case 'space':
    case 'gap':
      return ' ';
    case 'mfrac':
      // 1/2a could be read as half of a.
      return `${bracketed(writeMath(first))}/${bracketed(writeMath(second)).replace(/^\d+\p{L}.*/u, '($&)')}`;
    case 'binomial':
      return `${writeMath(first)} choose ${writeMath(second)}`;
    case 'msqrt':
      return `√${bracketed(writeMath(first))}`;
    case 'mroot':
      return `${scriptText(second, SUPERSCRIPTS, '')}√${bracketed(writeMath(first))}`;
    case 'limits': {
      // mhchem builds its equilibrium sign from two half arrows.
      if (/[⇀↽]/.test(charactersOf(node))) return '⇌';
      const notes = [second, third].map(writeMath).filter((note) => /[\p{L}\d]/u.test(note));
      const isAccent = notes.length === 0 || /^[ˆ]$/.test(notes.join(''));
      return isAccent ? writeMath(first) : ` ${writeMath(first)} (${notes.join(', ')}) `;
    }
    case 'scripts': {
      const below = isNothing(second) ? '' : scriptText(second, SUBSCRIPTS, '_');
      return writeMath(first) + below + scriptText(third, SUPERSCRIPTS, '^');
    }
    case 'mtable':
      return node.children.map(writeMath).join('; ');
    case 'mtr':
      return node.children.map(writeMath).join(' ');
    default:
      return node.text || rowText(node.children);
  }
}
