import type { Inline } from '@study/shared';

const NO_BREAK_SPACE = '\u00A0';

/**
 * Splits a line at its spaces into runs that must stay together, such as a formula and the comma
 * after it. Each keeps its space, in a form that no platform trims when it measures text.
 */
export function wordsOf(line: Inline[]): Inline[][] {
  const words: Inline[][] = [];
  let word: Inline[] = [];
  for (const inline of line) {
    if (inline.type === 'image') {
      word.push(inline);
      continue;
    }
    for (const piece of inline.text.match(/[^ \n]*[ \n]+|[^ \n]+/g) ?? []) {
      word.push({ ...inline, text: piece.replace(/[ \n]+$/, NO_BREAK_SPACE) });
      if (!/[ \n]$/.test(piece)) continue;
      words.push(word);
      word = [];
    }
  }
  return word.length > 0 ? [...words, word] : words;
}

/** In Nunito, the baseline lies this far below the middle of a line, in em. */
const BASELINE_DROP = 0.329;

/**
 * Margins, in em, that put a picture's baseline on the text's when both are centred in a row.
 * Centring is the one alignment on which iOS, Android and browsers agree.
 */
export function baselineMargins(height: number, depth: number): { top: number; bottom: number } {
  const below = depth + BASELINE_DROP;
  const above = height - below;
  return { top: Math.max(0, below - above), bottom: Math.max(0, above - below) };
}
