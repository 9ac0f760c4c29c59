import {
  figureSchema,
  layoutFigure,
  layoutText,
  parseMarkup,
  type Canvas2D,
  type QuestionRow,
} from '@study/content';
import { PALETTE } from '@study/shared';

export interface Tile {
  height: number;
  /** Draws from (0, 0). */
  draw(ctx: Canvas2D): void;
}

const PADDING = 10;
const GAP = 4;
const TALLEST_FIGURE = 170;
const FIGURE_BLOCK = /```figure\n.*?\n```/gs;

/** A piece of markup: its words, then its figures. */
function markupTiles(markup: string, width: number, colour: string, prefix = ''): Tile[] {
  const words = `${prefix}${markup.replace(FIGURE_BLOCK, '')}`.replace(/\n+/g, '\n');
  const text = layoutText(words, { size: 15, maxWidth: width, colour });
  const figures = parseMarkup(markup).flatMap((block): Tile | [] => {
    if (block.type !== 'figure') return [];
    const figure = layoutFigure(figureSchema.parse(block.figure));
    const scale = Math.min(1, width / figure.width, TALLEST_FIGURE / figure.height);
    return {
      height: figure.height * scale,
      draw(ctx) {
        ctx.scale(scale, scale);
        figure.draw(ctx);
      },
    };
  });
  return [{ height: text.height, draw: (ctx) => text.draw(ctx, 0, 0) }, ...figures];
}

/** A question with its key in green, and its solution. */
export function questionCard(question: QuestionRow, width: number): Tile {
  const { difficulty, type, stem, options, answerKey, form, solution } = question;
  const room = width - 2 * PADDING;
  const key = type === 'numeric' ? [`**${answerKey}** ${form.unit ?? ''}`] : [];
  const parts = [
    ...markupTiles(`**Difficulty ${difficulty}, ${type}**`, room, PALETTE.teal),
    ...markupTiles(stem, room, PALETTE.ink),
    ...[...options, ...key].flatMap((option, index) =>
      type === 'numeric' || String(index) === answerKey
        ? markupTiles(option, room, PALETTE.forest, ':check-mark-button: ')
        : markupTiles(option, room, PALETTE.ink, ':white-circle: '),
    ),
    ...markupTiles(solution, room, PALETTE.muted),
  ];
  const height = parts.reduce((sum, part) => sum + part.height + GAP, 2 * PADDING);
  return {
    height,
    draw(ctx) {
      ctx.fillStyle = PALETTE.white;
      ctx.fillRect(0, 0, width, height);
      ctx.translate(PADDING, PADDING);
      for (const part of parts) {
        ctx.save();
        part.draw(ctx);
        ctx.restore();
        ctx.translate(0, part.height + GAP);
      }
    },
  };
}
