import type { Inline } from '@study/shared';
import { TEXCLASS, type AbstractMmlTokenNode } from 'mathjax-full/js/core/MmlTree/MmlNode.js';
import type { MmlNode } from '../drawing';
import { shifted } from '../speech/scripts';

type Run = Extract<Inline, { type: 'text' }>;

// Only characters that a phone's own fonts draw well.
const RAISED = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁽⁾ⁿ';
const LOWERED = '₀₁₂₃₄₅₆₇₈₉₊₋ₙ';
const SAFE =
  /^[\x20-\x7e\u00a0-\u00ff\p{Script=Greek}\p{Script=Devanagari}−′″…₹≠≈≤≥→←↑↓↔⇒∞∠△∴∥⊥∈∉⊂∪∩≡≅∝√]*$/u;
const PLAINER: Record<string, string> = {
  '⟶': '→',
  '⟹': '⇒',
  '⋅': '·',
  '⋯': '…',
  '∼': '~',
  '∣': '|',
  '∗': '*',
};

const GROUPS = new Set(['math', 'mrow', 'inferredMrow', 'TeXAtom', 'mstyle', 'mpadded']);
const DRAWN_ONLY = ['mathcolor', 'mathbackground', 'width', 'lspace', 'voffset'];
const NO_BREAK = '\u00a0';
/** A formula with more characters than this may break after an operator. */
const UNBROKEN_LENGTH = 24;

class NeedsDrawing extends Error {}

/** The formula as runs of text, or undefined if only a picture would show it well. */
export function formulaText(mathml: MmlNode): Run[] | undefined {
  try {
    const runs = runsOf(mathml);
    const isShort = textOf(runs).length <= UNBROKEN_LENGTH;
    return isShort
      ? runs.map((run) => ({ ...run, text: run.text.replaceAll(' ', NO_BREAK) }))
      : runs;
  } catch (error) {
    if (error instanceof NeedsDrawing) return undefined;
    throw error;
  }
}

const plain = (text: string): Run => ({ type: 'text', text });
const textOf = (runs: Run[]): string => runs.map((run) => run.text).join('');
const childrenOf = (node: MmlNode): MmlNode[] => node.childNodes as MmlNode[];
const charactersOf = (node: MmlNode): string =>
  node.isToken
    ? (node as AbstractMmlTokenNode).getText()
    : childrenOf(node).filter(Boolean).map(charactersOf).join('');

function runsOf(node: MmlNode | undefined): Run[] {
  if (!node || node.kind === 'mphantom') return [];
  if (node.kind === 'mspace') return spaceOf(node);
  const runs = node.isToken
    ? tokenOf(node)
    : GROUPS.has(node.kind)
      ? rowOf(childrenOf(node))
      : scriptedOf(node);
  const isStyled = DRAWN_ONLY.some((name) => node.attributes.getExplicit(name) !== undefined);
  if (isStyled && runs.length > 0) throw new NeedsDrawing();
  return runs;
}

function spaceOf(node: MmlNode): Run[] {
  if (node.attributes.getExplicit('linebreak')) throw new NeedsDrawing();
  const width = parseFloat(String(node.attributes.get('width')));
  if (width >= 1) return [plain(`${NO_BREAK} `)];
  return width > 0 ? [plain(NO_BREAK)] : [];
}

function tokenOf(node: MmlNode): Run[] {
  const characters = [...charactersOf(node).replace(/[\u2061-\u2064]/g, '')];
  const text = characters.map((character) => PLAINER[character] ?? character).join('');
  const variant = String(node.attributes.get('mathvariant'));
  if (!SAFE.test(text) || !/^(normal|bold|italic|bold-italic)$/.test(variant))
    throw new NeedsDrawing();
  if (!text) return [];
  const isItalic = variant.includes('italic') && /[a-z]/i.test(text);
  return [
    {
      ...plain(node.kind === 'mtext' ? text.replaceAll(NO_BREAK, ' ') : text),
      ...(variant.includes('bold') && { bold: true }),
      ...(isItalic && { italic: true }),
    },
  ];
}

function scriptedOf(node: MmlNode): Run[] {
  const [base, script] = childrenOf(node);
  if (!script || (node.kind !== 'msup' && node.kind !== 'msub')) throw new NeedsDrawing();
  if (charactersOf(script) === '∘') return [...runsOf(base), plain('°')];
  const text = textOf(runsOf(script)).replace(/\s/g, '');
  const small = /^[′″]+$/.test(text)
    ? text
    : shifted(text, node.kind === 'msup' ? RAISED : LOWERED);
  const isNested = /[^\x20-\x7e−′″]/.test(text);
  if (small === undefined || isNested) throw new NeedsDrawing();
  return [...runsOf(base), plain(small)];
}

/** Spaces a row as TeX does, in whole spaces. */
function rowOf(nodes: MmlNode[]): Run[] {
  const row: Run[] = [];
  let afterOperand = false;
  let afterName = false;
  for (const node of nodes) {
    const runs = runsOf(node);
    if (runs.length === 0) continue;
    const text = textOf(runs);
    const kind = classOf(node);
    const isOperand = ![
      TEXCLASS.REL,
      TEXCLASS.BIN,
      TEXCLASS.OPEN,
      TEXCLASS.PUNCT,
      TEXCLASS.OP,
    ].includes(kind);
    const needsGap =
      (afterName && isOperand && !/^[\s(]/.test(text)) || (afterOperand && kind === TEXCLASS.OP);

    if (kind === TEXCLASS.REL || (kind === TEXCLASS.BIN && afterOperand)) {
      const before = /\S$/.test(textOf(row)) ? NO_BREAK : '';
      row.push(plain(before), ...runs, plain(nodes.length > 1 ? ' ' : ''));
    } else if (kind === TEXCLASS.PUNCT && node !== nodes.at(-1)) row.push(...runs, plain(' '));
    else if (text.trim() || /\S$|^$/.test(textOf(row)))
      row.push(plain(needsGap ? NO_BREAK : ''), ...runs);

    if (text.trim()) afterOperand = isOperand && !(node.kind === 'mtext' && /\s$/.test(text));
    afterName = kind === TEXCLASS.OP;
  }
  return row.filter((run) => run.text);
}

function classOf(node: MmlNode): number {
  const [base] = childrenOf(node);
  if (base && (node.kind === 'msup' || node.kind === 'msub')) return classOf(base);
  const isBracket = node.kind === 'mo' && /^[([{]$/.test(charactersOf(node));
  return isBracket ? TEXCLASS.OPEN : node.texClass;
}
