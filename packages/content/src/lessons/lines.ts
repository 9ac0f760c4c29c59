import { PALETTE } from '@study/shared';
import { layoutText, type Canvas2D, type TextLayout } from '../drawing';
import { faded, fillBox, fillDisc, inset, type Box, type Look } from './frame';
import { LINE_STYLES, type LineStyle, type Step } from './script';

export interface Line {
  /** The step that adds it. */
  step: number;
  style: LineStyle;
  markup: string;
}

interface PlacedLine extends Line {
  text: TextLayout;
  /** Of its text, within the column. */
  box: Box;
}

/** A scene's lines, set one below another. */
export interface Column {
  size: number;
  width: number;
  height: number;
  /** How many times a line had to wrap. */
  wraps: number;
  numbered: boolean;
  lines: PlacedLine[];
}

const INKS: Record<LineStyle, string> = {
  show: PALETTE.ink,
  result: PALETTE.ink,
  right: PALETTE.forest,
  wrong: PALETTE.coral,
};

// In em.
const MARK = { radius: 0.46, room: 1.5 };
const PADDING = { across: 0.4, down: 0.12, boxed: 0.24 };
const LINE_GAP = 0.1;

export function linesOf(steps: Step[]): Line[] {
  return steps.flatMap((step, index) =>
    LINE_STYLES.flatMap((style) => {
      const markup = step[style];
      return markup === undefined ? [] : { step: index, style, markup };
    }),
  );
}

export function setColumn(lines: Line[], size: number, room: number, numbered: boolean): Column {
  const hasMarks = numbered || lines.some(({ style }) => style === 'right' || style === 'wrong');
  const x = size * (PADDING.across + (hasMarks ? MARK.room : 0));
  const margins = x + size * PADDING.across;
  // Longer working lines up on the left, as it would in a notebook.
  const isCentred = lines.length <= 2 && !hasMarks;
  let bottom = -size * LINE_GAP;
  const placed = lines.map((line) => {
    const text = layoutText(line.markup, {
      size,
      maxWidth: room - margins,
      weight: line.style === 'result' ? 'bold' : 'regular',
      colour: INKS[line.style],
      boldColour: line.style === 'show' ? PALETTE.teal : undefined,
      align: isCentred ? 'centre' : 'left',
    });
    const padding = size * (line.style === 'result' ? PADDING.boxed : PADDING.down);
    const y = bottom + size * LINE_GAP + padding;
    bottom = y + text.height + padding;
    return { ...line, text, box: { x, y, width: text.width, height: text.height } };
  });
  const widest = Math.max(...placed.map(({ box }) => box.width));
  if (isCentred) for (const { box } of placed) box.x += (widest - box.width) / 2;
  return {
    size,
    width: margins + widest,
    height: bottom,
    wraps: placed.reduce((sum, { text, markup }) => sum + text.lineCount - rowsIn(markup), 0),
    numbered,
    lines: placed,
  };
}

const rowsIn = (markup: string): number => markup.split('\n').length;

function strokeThrough(ctx: Canvas2D, colour: string, width: number, points: number[][]): void {
  Object.assign(ctx, {
    strokeStyle: colour,
    lineWidth: width,
    lineCap: 'round',
    lineJoin: 'round',
  });
  ctx.beginPath();
  for (const [x = 0, y = 0] of points) ctx.lineTo(x, y);
  ctx.stroke();
}

/** A tick, a cross or a number on a disc, in a space one unit in radius. */
function paintMark(ctx: Canvas2D, style: LineStyle, number: number, look: Look): void {
  const stroke = (...points: number[][]): void => strokeThrough(ctx, PALETTE.white, 0.26, points);
  fillDisc(ctx, 0, 0, 1, style === 'show' ? look.strong : INKS[style]);
  if (style === 'right') return stroke([-0.45, 0.02], [-0.12, 0.36], [0.46, -0.32]);
  if (style === 'wrong') {
    stroke([-0.36, -0.36], [0.36, 0.36]);
    return stroke([-0.36, 0.36], [0.36, -0.36]);
  }
  const digits = layoutText(String(number), { size: 14, weight: 'bold', colour: PALETTE.white });
  ctx.scale(0.1, 0.1);
  digits.draw(ctx, -digits.width / 2, -digits.height / 2);
}

function paintStrike(ctx: Canvas2D, { box, text }: PlacedLine, size: number, share: number): void {
  for (let row = 0; row < text.lineCount; row++) {
    const y = box.y + (box.height * (row + 0.52)) / text.lineCount;
    const end = [box.x + box.width * share, y + size * 0.1 * (1 - 2 * share)];
    strokeThrough(ctx, PALETTE.coral, size * 0.055, [[box.x, y + size * 0.1], end]);
  }
}

export interface LineMoment {
  /** All from 0 to 1. */
  shown: number;
  /** The line being spoken of has a band behind it. */
  current: number;
  struck: number;
}

export function paintColumn(
  ctx: Canvas2D,
  column: Column,
  moments: LineMoment[],
  look: Look,
): void {
  const { size, lines } = column;
  lines.forEach((line, index) => {
    const { shown = 0, current = 0, struck = 0 } = moments[index] ?? {};
    const { box, style } = line;
    const isMarked = style === 'show' ? column.numbered : style !== 'result';
    faded(ctx, shown, () => {
      ctx.translate(0, (1 - shown) * size * 0.5);
      if (style === 'result') {
        const plate = inset(box, -size * PADDING.across, -size * (PADDING.boxed - 0.04));
        fillBox(ctx, plate, size * 0.45, PALETTE.sun);
        fillBox(ctx, inset(plate, 2.5), size * 0.45 - 2.5, PALETTE.sunTint);
      } else if (lines.length > 1) {
        const band = inset(box, -size * PADDING.across, -size * PADDING.down);
        if (isMarked) Object.assign(band, { x: 0, width: band.x + band.width });
        const tint = style === 'right' ? PALETTE.grass : look.soft;
        faded(ctx, current * 0.2, () => fillBox(ctx, band, size * 0.4, tint));
      }
      line.text.draw(ctx, box.x, box.y);
      if (style === 'wrong')
        faded(ctx, Math.min(0.8, struck * 4), () => paintStrike(ctx, line, size, struck));
      if (!isMarked) return;
      const number = lines.slice(0, index + 1).filter((other) => other.style === 'show').length;
      ctx.translate(size * (PADDING.across + MARK.radius), box.y + box.height / 2);
      ctx.scale(size * MARK.radius, size * MARK.radius);
      paintMark(ctx, style, number, look);
    });
  });
}
