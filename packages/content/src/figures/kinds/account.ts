import { z } from 'zod';
import { TONES } from '../colours';
import { flag, number, text } from '../fields';
import { grid, headerRow, rupees, type Cell } from '../grid';
import { defineKind, phrases } from '../kind';
import { sum, times } from '../plane';
import { label, line, TEXT } from '../shapes';

const posting = z.tuple(
  [text, z.union([number, z.enum(['?', ''])])],
  'Expected a name and an amount, such as [To Cash, 5000]',
);
const side = z.array(posting).max(14).default([]);
type Posting = z.output<typeof posting>;

const totalOf = (postings: Posting[]): number => sum(postings.map(([, amount]) => Number(amount)));
const figure = (amount: Posting[1]): string =>
  typeof amount === 'number' ? rupees(amount) : amount;

function cellsOf(posted: Posting | undefined, parts: string[], bold = false): Cell[] {
  return [
    { text: posted?.[0], parts },
    { text: posted && figure(posted[1]), align: 'right', bold, parts },
  ];
}

export const account = defineKind(
  { title: text, left: side, right: side, sides: z.tuple([text, text]).optional(), total: flag },
  ({ title, left, right, sides, total }) => {
    const [leftTotal, rightTotal] = [totalOf(left), totalOf(right)];
    if (total && Math.abs(leftTotal - rightTotal) > 0.005) {
      throw new Error(
        `The sides of "${title}" do not agree: ${rupees(leftTotal)} and ${rupees(rightTotal)}.`,
      );
    }
    const [leftName, rightName] = sides ?? ['Particulars', 'Particulars'];
    const rows = times(Math.max(left.length, right.length), (index) => ({
      joined: index > 0,
      cells: [
        ...cellsOf(left[index], [`left-${index + 1}`, 'left']),
        ...cellsOf(right[index], [`right-${index + 1}`, 'right']),
      ],
    }));
    // A side with a "?" has no total of its own, so it shows the other's.
    const foot = cellsOf(
      ['', [leftTotal, rightTotal].find(Number.isFinite) ?? '?'],
      ['total'],
      true,
    );
    const { shapes, box, xs } = grid(
      [
        headerRow([leftName, '₹', rightName, '₹']),
        ...rows,
        ...(total ? [{ tint: TONES.yellow.tint, cells: [...foot, ...foot] }] : []),
      ],
      title,
    );
    const middle = xs[2] ?? 0;
    const corner = { size: TEXT.small, weight: 'bold', colour: TONES.blue.line } as const;
    const inWords = (postings: Posting[]): string =>
      phrases(postings.map(([name, amount]) => `${name} ${figure(amount)}`));
    return {
      alt: `${title}. ${sides?.[0] ?? 'Debit'}: ${inWords(left)}. ${sides?.[1] ?? 'Credit'}: ${inWords(right)}.`,
      shapes: [
        shapes,
        line(
          [
            [middle, 0],
            [middle, box.bottom],
          ],
          { stroke: TONES.blue.line },
        ),
        !sides && [label('Dr.', [14, -14], corner), label('Cr.', [box.right - 14, -14], corner)],
      ],
    };
  },
);
