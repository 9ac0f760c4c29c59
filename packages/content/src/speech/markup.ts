import { parseInline, type MarkupInline } from '../markup';
import { speakMath } from './math-speech';
import { writeMath } from './math-text';
import { mathTreeOf } from './math-tree';
import { speakProse, type Lexicon } from './prose';

export interface Sentence {
  /** Plain text, with formulae in ordinary characters. */
  written: string;
  spoken: string;
}

// Not after an abbreviation, or an initial as in C. V. Raman.
const SENTENCE_BREAK =
  /(?<=[.?!]["”']?)(?<!\b(?:Rs|Dr|Mrs?|St|e\.g|i\.e|[A-Z]\. [A-Z])\.) (?![a-z]{2}|[A-Z]\. )/;

function writeRun(run: MarkupInline): string {
  switch (run.type) {
    case 'text':
      return run.text;
    case 'math':
      return writeMath(mathTreeOf(run.tex));
    case 'picture':
      return run.name.replaceAll('-', ' ');
    case 'blank':
      return '____';
  }
}

function speakRun(run: MarkupInline): string {
  if (run.type === 'blank') return 'blank';
  // Chemistry reads best from its written form, where H₂O is one word.
  const isAlgebra = run.type === 'math' && !/^\\(?:ce|pu)\{/.test(run.tex);
  return isAlgebra ? speakMath(mathTreeOf(run.tex)) : writeRun(run);
}

const speakRuns = (runs: MarkupInline[], pronounce: Lexicon): string =>
  speakProse(runs.map(speakRun).join(''), pronounce);

/** A line of markup as words for a voice. Throws if a formula is not TeX. */
export function speakMarkup(line: string, pronounce: Lexicon = {}): string {
  return speakRuns(parseInline(line), pronounce);
}

/** Each sentence of a line of markup, for the voice and for its caption. */
export function sentencesOf(line: string, pronounce: Lexicon = {}): Sentence[] {
  const sentences: MarkupInline[][] = [[]];
  for (const run of parseInline(line)) {
    const pieces = run.type === 'text' ? run.text.split(SENTENCE_BREAK) : [];
    const [first = run, ...others] = pieces.map((text): MarkupInline => ({ type: 'text', text }));
    sentences.at(-1)?.push(first);
    sentences.push(...others.map((other) => [other]));
  }
  return sentences
    .map((runs) => ({
      written: runs.map(writeRun).join('').replace(/\s+/g, ' ').trim(),
      spoken: speakRuns(runs, pronounce),
    }))
    .filter(({ spoken }) => /[\p{L}\p{S}]/u.test(spoken));
}

/** What is left in spoken text that a voice would skip or garble. */
export function unspeakableIn(spoken: string): string[] {
  return [...new Set(spoken.match(/[^A-Za-z .,;:?!']+/g))];
}
