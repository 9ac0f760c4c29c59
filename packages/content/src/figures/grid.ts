import { PALETTE } from '@study/shared';
import { TONES } from './colours';
import { numeral } from './fields';
import { rectangle } from './paths';
import { sheet } from './pieces';
import { LEFT, RIGHT, sum, times, UP, type Box, type Point } from './plane';
import {
  area,
  label,
  line,
  measure,
  part,
  stroke,
  TEXT,
  type LabelStyle,
  type Shapes,
} from './shapes';

// The ruled grid under tables, journals and accounts.

export interface Cell {
  text?: string;
  align?: 'left' | 'centre' | 'right';
  bold?: boolean;
  indent?: number;
  parts?: string[];
}

export interface Row {
  cells: Cell[];
  tint?: string;
  /** No rule above it. */
  joined?: boolean;
}

const PADDING: Point = [7, 4];
const WIDEST = 470;
const RULE = { stroke: TONES.grey.fill, width: 1 };

export const headerRow = (names: string[]): Row => ({
  tint: TONES.blue.tint,
  cells: names.map((text) => ({ text, bold: true, align: 'centre', parts: ['header'] })),
});

/** With Indian grouping, and both digits of any paise. */
export function rupees(amount: number): string {
  return numeral(Math.round(amount * 100) / 100, 0).replace(/\.\d$/, '$&0');
}

const styleOf = (cell: Cell, width: number): LabelStyle => ({
  size: TEXT.small + 1,
  weight: cell.bold ? 'bold' : 'regular',
  align: cell.align ?? 'left',
  maxWidth: width - 2 * PADDING[0] - (cell.indent ?? 0),
});

/** Columns wrap, the widest first, until the grid fits a phone or no word can give way. */
function columnWidths(rows: Row[]): number[] {
  const count = Math.max(...rows.map(({ cells }) => cells.length));
  const needed = (cell: Cell = {}, limit: number): number =>
    measure(cell.text ?? '', styleOf(cell, limit)).width + 2 * PADDING[0] + (cell.indent ?? 0);
  for (let limit = 340; ; limit -= 30) {
    const widths = times(count, (column) =>
      Math.max(36, ...rows.map(({ cells }) => needed(cells[column], limit))),
    );
    if (sum(widths) <= WIDEST || limit < 60) return widths;
  }
}

function cellLabel(cell: Cell, box: Box): Shapes {
  const style = { ...styleOf(cell, box.right - box.left + 0.1), gap: PADDING[0] };
  const y = (box.top + box.bottom) / 2;
  const words = {
    left: () => label(cell.text, [box.left + (cell.indent ?? 0), y], { ...style, side: RIGHT }),
    centre: () => label(cell.text, [(box.left + box.right) / 2, y], style),
    right: () => label(cell.text, [box.right, y], { ...style, side: LEFT }),
  }[cell.align ?? 'left']();
  return (cell.parts ?? []).reduce((shapes: Shapes, name) => part(name, shapes), words);
}

/** The rules are always there; only the words are parts, so that a table can fill in as it is taught. */
export function grid(rows: Row[], title?: string): { shapes: Shapes; box: Box; xs: number[] } {
  const widths = columnWidths(rows);
  const heights = rows.map(
    ({ cells }) =>
      Math.max(
        ...cells.map(
          (cell, column) =>
            measure(cell.text ?? '', styleOf(cell, (widths[column] ?? 0) + 0.1)).height,
        ),
      ) +
      2 * PADDING[1],
  );
  const edges = (lengths: number[]): number[] =>
    times(lengths.length + 1, (index) => sum(lengths.slice(0, index)));
  const [xs, ys] = [edges(widths), edges(heights)];
  const box = sheet(sum(widths), sum(heights));
  const bands = rows.map((row, index) => ({
    ...row,
    band: { ...box, top: ys[index] ?? 0, bottom: ys[index + 1] ?? 0 },
  }));
  const shapes = [
    part(
      'title',
      label(title, [box.right / 2, 0], {
        side: UP,
        gap: 4,
        weight: 'bold',
        maxWidth: Math.max(200, box.right - 70),
      }),
    ),
    bands.map(({ band, tint }) => area(rectangle(band), { fill: tint ?? PALETTE.white })),
    bands.map(
      ({ band, joined }) =>
        !joined &&
        line(
          [
            [0, band.top],
            [box.right, band.top],
          ],
          RULE,
        ),
    ),
    xs.map((x) =>
      line(
        [
          [x, 0],
          [x, box.bottom],
        ],
        RULE,
      ),
    ),
    stroke(rectangle(box, 2), { stroke: TONES.blue.line }),
    bands.map(({ band, cells }) =>
      cells.map((cell, column) =>
        cellLabel(cell, { ...band, left: xs[column] ?? 0, right: xs[column + 1] ?? 0 }),
      ),
    ),
  ];
  return { shapes, box, xs };
}
