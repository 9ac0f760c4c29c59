import { PALETTE } from '@study/shared';
import { parseInline, type MarkupInline } from '../markup';
import { font, textWidth, type Canvas2D, type FontWeight } from './fonts';
import { typesetFormula } from './formula';
import { assertPicture, drawPicture } from './pictures';

export interface TextStyle {
  size: number;
  weight?: FontWeight;
  colour?: string;
  /** The colour of `**bold**` words, if it differs. */
  boldColour?: string;
  /** Lines wrap at spaces. A word or formula wider than this sticks out, and `width` says so. */
  maxWidth?: number;
  align?: 'left' | 'centre' | 'right';
}

export interface TextLayout {
  /** Of the widest line; lines are aligned within it. */
  width: number;
  height: number;
  lineCount: number;
  /** Draws with the top left corner at `x`, `y`. */
  draw(ctx: Canvas2D, x: number, y: number): void;
}

interface Piece {
  width: number;
  above: number;
  below: number;
  isSpace?: boolean;
  draw(ctx: Canvas2D, x: number, baseline: number): void;
}

// In em. They centre Nunito's capitals and digits in a line.
const ABOVE = 0.98;
const BELOW = 0.28;
const FORMULA_SCALE = 1.08;
const PICTURE_SCALE = 1.25;

const widthOf = (pieces: Piece[]): number => pieces.reduce((sum, { width }) => sum + width, 0);

function piecesOf(run: MarkupInline, style: TextStyle): Piece[] {
  const { size, weight, colour: plain = PALETTE.ink, boldColour = plain } = style;
  const colour = 'bold' in run ? boldColour : plain;
  switch (run.type) {
    case 'blank':
      return piecesOf({ type: 'text', text: '_____' }, style);
    case 'text': {
      const cssFont = font(size, run.bold ? 'bold' : weight, run.italic);
      return (run.text.match(/ +|[^ ]+/g) ?? []).map((word) => ({
        width: textWidth(word, cssFont),
        above: ABOVE * size,
        below: BELOW * size,
        isSpace: word.startsWith(' '),
        draw(ctx, x, baseline) {
          ctx.font = cssFont;
          ctx.fillStyle = colour;
          ctx.fillText(word, x, baseline);
        },
      }));
    }
    case 'math': {
      const formula = typesetFormula(run.tex);
      const em = size * FORMULA_SCALE;
      const draw: Piece['draw'] = (ctx, x, baseline) => formula.draw(ctx, x, baseline, em, colour);
      const above = (formula.height - formula.depth + 0.08) * em;
      return [{ width: formula.width * em, above, below: (formula.depth + 0.08) * em, draw }];
    }
    case 'picture': {
      assertPicture(run.name);
      const side = size * PICTURE_SCALE;
      const above = side - BELOW * size;
      const draw: Piece['draw'] = (ctx, x, baseline) =>
        drawPicture(ctx, run.name, x, baseline - above, side);
      return [{ width: side, above, below: BELOW * size, draw }];
    }
  }
}

/** Breaks only at spaces, so that a full stop stays with the formula before it. */
function wrap(pieces: Piece[], maxWidth: number): Piece[][] {
  const words: Piece[][] = [];
  for (const piece of pieces) {
    if (piece.isSpace || words.length === 0) words.push([]);
    words.at(-1)?.push(piece);
  }
  const lines: Piece[][] = [];
  for (const word of words) {
    const line = lines.at(-1);
    if (line && widthOf(line) + widthOf(word) <= maxWidth + 0.01) line.push(...word);
    else lines.push(word.filter((piece) => !piece.isSpace));
  }
  return lines;
}

/** Lays out inline markup. A newline starts a new line. Throws on a bad formula or picture. */
export function layoutText(markup: string, style: TextStyle): TextLayout {
  const { size, maxWidth = Infinity, align = 'left' } = style;
  const lines = markup
    .trim()
    .split('\n')
    .map((line) => parseInline(line).flatMap((run) => piecesOf(run, style)))
    .flatMap((pieces) => wrap(pieces, maxWidth))
    .map((pieces) => ({
      pieces,
      width: widthOf(pieces),
      above: Math.max(ABOVE * size, ...pieces.map(({ above }) => above)),
      below: Math.max(BELOW * size, ...pieces.map(({ below }) => below)),
    }));
  const width = Math.max(0, ...lines.map((line) => line.width));
  const shift = { left: 0, centre: 0.5, right: 1 }[align];
  return {
    width,
    height: lines.reduce((sum, line) => sum + line.above + line.below, 0),
    lineCount: lines.length,
    draw(ctx, x, y) {
      ctx.save();
      ctx.textAlign = 'left';
      ctx.textBaseline = 'alphabetic';
      let top = y;
      for (const line of lines) {
        let left = x + (width - line.width) * shift;
        for (const piece of line.pieces) {
          if (!piece.isSpace) piece.draw(ctx, left, top + line.above);
          left += piece.width;
        }
        top += line.above + line.below;
      }
      ctx.restore();
    },
  };
}
