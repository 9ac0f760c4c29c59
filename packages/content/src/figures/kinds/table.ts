import { z } from 'zod';
import { TONES } from '../colours';
import { flag, list, numberIn, numeral, text } from '../fields';
import { grid, headerRow, type Cell, type Row } from '../grid';
import { defineKind, phrases } from '../kind';

const cell = z.preprocess(
  (value) => (typeof value === 'number' ? numeral(value) : (value ?? '')),
  text,
);

export const table = defineKind(
  {
    title: text.optional(),
    header: list(cell, 12).optional(),
    rows: list(list(cell, 12), 20),
    total: flag,
  },
  ({ title, header, rows, total }) => {
    const columns = (header ?? rows[0] ?? []).length;
    const uneven = rows.findIndex((row) => row.length !== columns);
    if (uneven >= 0) {
      throw new Error(
        `Row ${uneven + 1} has ${rows[uneven]?.length} cells, not ${columns}. Quote a cell that holds a comma.`,
      );
    }
    const alignOf = (column: number): Cell['align'] => {
      const cells = rows.map((row) => row[column] ?? '').filter(Boolean);
      if (cells.every((words) => words.length <= 3 || /^\$[^$]*\$$/.test(words))) return 'centre';
      return cells.every((words) => Number.isFinite(numberIn(words.replace(/[₹%()*]/g, ''))))
        ? 'right'
        : 'left';
    };
    const body = rows.map((row, index): Row => {
      const isTotal = total && index === rows.length - 1;
      return {
        tint: isTotal ? TONES.yellow.tint : undefined,
        cells: row.map((words, column) => ({
          text: words,
          bold: isTotal,
          align: alignOf(column),
          parts: [`cell-${index + 1}-${column + 1}`, `column-${column + 1}`, `row-${index + 1}`],
        })),
      };
    });
    return {
      alt: phrases(
        [title ?? 'A table', header?.join(', '), ...rows.map((row) => row.join(', '))],
        '; ',
      ),
      shapes: grid(header ? [headerRow(header), ...body] : body, title).shapes,
    };
  },
);
