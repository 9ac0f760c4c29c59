import { z } from 'zod';
import { list, positive, text } from '../fields';
import { grid, headerRow, rupees, type Row } from '../grid';
import { defineKind } from '../kind';
import { sum } from '../plane';

const postings = z.record(
  z.string(),
  z.union([positive, z.literal('?')], 'Expected an amount, or "?"'),
);
const entry = z.strictObject({
  date: text.optional(),
  debit: postings,
  credit: postings,
  narration: text.optional(),
});
type Entry = z.output<typeof entry>;

function assertBalanced({ debit, credit }: Entry, index: number): void {
  const [debits = 0, credits = 0] = [debit, credit].map((side) =>
    sum(Object.values(side).map(Number)),
  );
  // An amount left as "?" makes its total NaN, which passes.
  if (Math.abs(debits - credits) > 0.005) {
    throw new Error(
      `Entry ${index + 1} does not balance: debits ${rupees(debits)}, credits ${rupees(credits)}.`,
    );
  }
}

function rowsOf({ date, debit, credit, narration }: Entry, index: number): Row[] {
  const line = (
    name: string,
    words: string,
    amounts: (number | '?' | '')[],
    indent = 0,
  ): Row['cells'] => {
    const parts = [`${name}-${index + 1}`, `entry-${index + 1}`];
    const figures = amounts.map((amount) => (typeof amount === 'number' ? rupees(amount) : amount));
    return [
      { text: words, indent, parts },
      ...figures.map((figure) => ({ text: figure, align: 'right' as const, parts })),
    ];
  };
  const lines = [
    ...Object.entries(debit).map(([name, amount]) =>
      line('debit', `${name}\u00a0\u00a0**Dr.**`, [amount, '']),
    ),
    ...Object.entries(credit).map(([name, amount]) =>
      line('credit', `To ${name}`, ['', amount], 20),
    ),
    ...(narration ? [line('narration', `*(${narration})*`, ['', ''])] : []),
  ];
  return lines.map((cells, at) => ({
    joined: at > 0,
    cells: [{ text: at ? '' : date, parts: [`entry-${index + 1}`] }, ...cells],
  }));
}

export const journal = defineKind(
  { title: text.optional(), entries: list(entry, 8) },
  ({ title, entries }) => {
    entries.forEach(assertBalanced);
    const rows = [
      headerRow(['Date', 'Particulars', 'Dr.\u00a0(₹)', 'Cr.\u00a0(₹)']),
      ...entries.flatMap(rowsOf),
    ];
    const firstColumn = entries.some(({ date }) => date) ? 0 : 1;
    const inWords = (side: Entry['debit']): string =>
      Object.entries(side)
        .map((posting) => posting.join(' ₹'))
        .join(', ');
    return {
      alt: `A journal. ${entries.map(({ debit, credit }) => `Debit ${inWords(debit)}; credit ${inWords(credit)}.`).join(' ')}`,
      shapes: grid(
        rows.map((row) => ({ ...row, cells: row.cells.slice(firstColumn) })),
        title,
      ).shapes,
    };
  },
);
