import type { Block, Inline, RichImage, RichText } from '@study/shared';
import { typesetFormula } from '../drawing';
import { assertPicture } from '../drawing/pictures';
import { layoutFigure, type Figure } from '../figures';
import {
  joinText,
  parseMarkup,
  type Emphasis,
  type MarkupBlock,
  type MarkupInline,
} from '../markup';
import { speakMarkup } from '../speech';
import { formulaText } from './formula-text';
import {
  FORMULA_MARGIN,
  nameImage,
  POINTS_PER_EM,
  type ImageSource,
  type NamedImage,
} from './images';

const BLANK = '______';
/** In em. A line of nothing but pictures is there to be looked at, so they are larger. */
const PICTURE_SIZE = { amongWords: 1.5, alone: 2.4 };
/** A drawn formula wider than this, in em, is cut at its equals signs so that it can wrap. */
const UNBROKEN_WIDTH = 12;

const inHundredths = (em: number): number => Math.round(em * 100) / 100;

/** Turns markup into rich text, and gathers the images that it refers to. */
export class Typesetter {
  private readonly named = new Map<string, NamedImage>();

  get images(): NamedImage[] {
    return [...this.named.values()];
  }

  /** Throws, saying why, at a formula, picture or figure that cannot be drawn. */
  text(markup: string): RichText {
    return parseMarkup(markup).map((block) => this.block(block));
  }

  private block(block: MarkupBlock): Block {
    const lines = (all: MarkupInline[][]): Inline[][] => all.map((line) => this.line(line));
    switch (block.type) {
      case 'paragraph':
      case 'heading':
        return { type: block.type, content: this.line(block.content) };
      case 'list':
        return { type: 'list', ordered: block.ordered, items: lines(block.items) };
      case 'table':
        return { type: 'table', header: lines(block.header), rows: block.rows.map(lines) };
      case 'math': {
        const content = this.formula(block.tex, {});
        const [first] = content;
        return first?.type === 'image' && content.length === 1
          ? { type: 'image', image: first.image }
          : { type: 'paragraph', content: joinText(content) };
      }
      case 'figure': {
        const { width, height, alt } = layoutFigure(block.figure as Figure);
        const source = { kind: 'figure', json: JSON.stringify(block.figure) } as const;
        return {
          type: 'image',
          image: this.image(source, width / POINTS_PER_EM, height / POINTS_PER_EM, alt),
        };
      }
    }
  }

  private line(runs: MarkupInline[]): Inline[] {
    const hasWords = runs.some((run) => run.type === 'text' && /\p{L}/u.test(run.text));
    const size = hasWords ? PICTURE_SIZE.amongWords : PICTURE_SIZE.alone;
    return joinText(
      runs.flatMap((run): Inline[] => {
        switch (run.type) {
          case 'text':
            return [run];
          case 'blank':
            return [{ type: 'text', text: BLANK }];
          case 'math':
            return this.formula(run.tex, run.bold ? { bold: true } : {});
          case 'picture': {
            assertPicture(run.name);
            const alt = run.name.replaceAll('-', ' ');
            const image = this.image({ kind: 'picture', name: run.name }, size, size, alt);
            return [{ type: 'image', image, depth: inHundredths(size / 2 - 0.35) }];
          }
        }
      }),
    );
  }

  private formula(tex: string, emphasis: Emphasis): Inline[] {
    // TeX would put a space after each comma of 1,50,000.
    const source = tex.replace(/\b\d{1,3}(?:,\d{2,3})*,\d{3}\b/g, (n) => n.replaceAll(',', '{,}'));
    const formula = typesetFormula(source, { display: true });
    const runs = formulaText(formula.mathml);
    if (runs) return runs.map((run) => ({ ...run, ...emphasis }));

    const sides = formula.width > UNBROKEN_WIDTH ? sidesOf(source) : [];
    if (sides.length > 1) {
      const equals: Inline = { type: 'text', text: ' =\u00a0', ...emphasis };
      return sides.flatMap((side, at) => [
        ...(at > 0 ? [equals] : []),
        ...this.formula(side, emphasis),
      ]);
    }
    const [width, height] = [
      formula.width + 2 * FORMULA_MARGIN,
      formula.height + 2 * FORMULA_MARGIN,
    ];
    const alt = speakMarkup(`$${source}$`);
    const image = this.image({ kind: 'formula', tex: source }, width, height, alt);
    return [{ type: 'image', image, depth: inHundredths(formula.depth + FORMULA_MARGIN) }];
  }

  private image(source: ImageSource, width: number, height: number, alt: string): RichImage {
    const named = nameImage(source);
    this.named.set(named.name, named);
    return { name: named.name, width: inHundredths(width), height: inHundredths(height), alt };
  }
}

/** The parts between the equals signs that stand outside every group. */
function sidesOf(tex: string): string[] {
  const sides = [''];
  let depth = 0;
  for (const token of tex.match(/\\not=|\\[a-z]+|\\.|./gis) ?? []) {
    if (/^(\{|\\left|\\begin)$/.test(token)) depth++;
    if (/^(\}|\\right|\\end)$/.test(token)) depth--;
    if (token === '=' && depth === 0) sides.push('');
    else sides[sides.length - 1] += token;
  }
  return sides.map((side) => side.trim());
}
