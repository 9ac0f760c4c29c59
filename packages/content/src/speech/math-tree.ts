import type { AbstractMmlTokenNode } from 'mathjax-full/js/core/MmlTree/MmlNode.js';
import { typesetFormula, type MmlNode } from '../drawing';

/** MathML with its wrappers, spacing and invisible marks taken out. */
export interface MathNode {
  kind: string;
  /** A token's characters. */
  text: string;
  /** Set in roman type, as words and units are and variables are not. */
  upright: boolean;
  children: MathNode[];
}

export const NOTHING: MathNode = { kind: 'mrow', text: '', upright: false, children: [] };

const WRAPPERS = new Set(['math', 'mrow', 'inferredMrow', 'TeXAtom', 'mstyle', 'mpadded', 'mtd']);
const SCRIPTED = new Set(['msub', 'msup', 'msubsup', 'munder', 'mover', 'munderover']);

export const isNothing = (node: MathNode): boolean =>
  node.kind === 'mrow' && node.children.length === 0;

/** All the characters in a node, in order. */
export const charactersOf = (node: MathNode): string =>
  node.text + node.children.map(charactersOf).join('');

function simplify(node: MmlNode | undefined): MathNode {
  if (!node || node.kind === 'mphantom') return NOTHING;
  if (node.kind === 'mspace') {
    const isGap = parseFloat(String(node.attributes.get('width'))) >= 1;
    return { ...NOTHING, kind: isGap ? 'gap' : 'space' };
  }
  if (node.isToken) {
    const text = (node as AbstractMmlTokenNode).getText().replace(/[\u2061-\u2064]/g, '');
    const isRoman = node.kind === 'mi' && node.attributes.getExplicit('mathvariant') === 'normal';
    const upright = node.kind === 'mtext' || (isRoman && /^[A-Za-zΩ]+$/.test(text));
    return text
      ? { kind: node.kind, text: text.replace(/\s/g, ' '), upright, children: [] }
      : NOTHING;
  }
  const children = Array.from(node.childNodes as MmlNode[], simplify);
  if (SCRIPTED.has(node.kind)) {
    // Always a base, what is below it, and what is above it.
    const [base = NOTHING, first = NOTHING, second = NOTHING] = children;
    const isRaised = node.kind === 'msup' || node.kind === 'mover';
    const scripts = isRaised ? [NOTHING, first] : [first, second];
    const kind = node.kind.startsWith('ms') ? 'scripts' : 'limits';
    return { ...NOTHING, kind, children: [base, ...scripts] };
  }
  if (WRAPPERS.has(node.kind)) {
    const shown = children.filter((child) => !isNothing(child));
    return shown.length === 1 && shown[0] ? shown[0] : { ...NOTHING, children: shown };
  }
  const isBinomial = node.kind === 'mfrac' && node.attributes.get('linethickness') === '0';
  return { ...NOTHING, kind: isBinomial ? 'binomial' : node.kind, children };
}

export function mathTreeOf(tex: string): MathNode {
  // TeX would split 1,50,000 at its commas.
  const grouped = tex.replace(/\b\d{1,3}(?:,\d{2,3})*,\d{3}\b/g, (n) => n.replaceAll(',', '{,}'));
  return simplify(typesetFormula(grouped).mathml);
}
