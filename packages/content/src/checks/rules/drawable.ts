import type { Inline } from '@study/shared';
import { pictureProblem } from '../../drawing';
import { figureProblems, type Figure } from '../../figures';
import { linesOf, parseMarkup } from '../../markup';
import { typeset } from '../../typeset';
import { messageOf, type MarkupRule } from '../rule';

/** In em. A small phone's line holds about 19, and a displayed formula may shrink a little. */
const WIDEST = { inline: 19, displayed: 28 };

/** Variants of a formula differ only in their digits, and typesetting each would take minutes. */
const formulaFindings = new Map<string, string[]>();

/** Every formula, picture and figure draws, and can be read on a phone. */
export const drawable: MarkupRule = (markup) => {
  const blocks = parseMarkup(markup);
  return [
    ...blocks.flatMap((block) => {
      if (block.type === 'figure') return figureProblems(block.figure as Figure);
      return block.type === 'math' ? formulaProblems(`$$${block.tex}$$`) : [];
    }),
    ...blocks
      .flatMap(linesOf)
      .flat()
      .flatMap((run) => {
        if (run.type === 'picture') return pictureProblem(run.name) ?? [];
        return run.type === 'math' ? formulaProblems(`$${run.tex}$`) : [];
      }),
  ];
};

function formulaProblems(formula: string): string[] {
  const shape = formula.replace(/\d/g, '0');
  const problems = formulaFindings.get(shape) ?? tryFormula(formula);
  formulaFindings.set(shape, problems);
  return problems;
}

function tryFormula(formula: string): string[] {
  try {
    const isWide = (run: Inline): boolean =>
      run.type === 'image' && run.image.width > WIDEST.inline;
    const overflows = typeset(formula).richText.some((block) =>
      block.type === 'image'
        ? block.image.width > WIDEST.displayed
        : block.type === 'paragraph' && block.content.some(isWide),
    );
    return overflows ? [`${formula} is too wide for a phone. Break it into two formulae.`] : [];
  } catch (error) {
    return [messageOf(error)];
  }
}
