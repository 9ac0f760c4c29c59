import { PALETTE } from '@study/shared';
import { toneOf } from '../colours';
import { colour, flag, pictureName, whole } from '../fields';
import { defineKind, phrases } from '../kind';
import { circle, rectangle } from '../paths';
import { cellsOf, sheet } from '../pieces';
import { centreOf, LEFT, times, UP, type Box } from '../plane';
import { area, label, numbered, part, picture, solid, TEXT, type Shapes } from '../shapes';

export const array = defineKind(
  {
    rows: whole(1, 20),
    columns: whole(1, 20),
    of: pictureName.optional(),
    squares: flag,
    shaded: whole(0, 400).optional(),
    labels: flag,
    colour,
  },
  ({ rows, columns, of, squares, shaded, labels, colour }) => {
    const tone = toneOf(colour);
    const side = Math.min(46, 320 / columns, 210 / rows);
    const box = sheet(columns * side, rows * side);
    const cells = cellsOf(box, columns, rows);
    const item = (cell: Box, fill: string): Shapes => {
      if (of) return picture(of, centreOf(cell), side * 0.86);
      const path = squares ? rectangle(cell) : circle(centreOf(cell), side * 0.36);
      return area(path, { ...solid(tone), fill, width: 1.5 });
    };
    const style = { size: TEXT.large, weight: 'bold', gap: 8 } as const;
    return {
      alt: phrases([`${rows} rows of ${columns}`, shaded !== undefined && `${shaded} shaded`]),
      shapes: [
        numbered(
          'row',
          times(rows, (row) => cells.slice(row * columns, (row + 1) * columns)),
          (row) => row.map((cell) => item(cell, shaded === undefined ? tone.fill : PALETTE.white)),
        ),
        !of &&
          part(
            'shaded',
            cells.slice(0, shaded ?? 0).map((cell) => item(cell, tone.fill)),
          ),
        labels &&
          part(
            'labels',
            label(`${columns}`, [box.right / 2, 0], { ...style, side: UP }),
            label(`${rows}`, [0, box.bottom / 2], { ...style, side: LEFT }),
          ),
      ],
    };
  },
);
