import { z } from 'zod';
import { TONES } from '../colours';
import { list, text } from '../fields';
import { defineKind, phrases } from '../kind';
import { bend } from '../paths';
import { boxFor, largest, tray } from '../pieces';
import { DOWN, UP } from '../plane';
import { label, measure, numbered, part, stroke, TEXT } from '../shapes';

const TERM = { size: TEXT.large, weight: 'bold' } as const;
const isEllipsis = (term: string): boolean => term === '...' || term === '…';

export const sequence = defineKind(
  {
    terms: list(text, 10),
    jumps: z.union([text, list(text, 9)]).optional(),
    names: list(text, 10).optional(),
  },
  ({ terms, jumps, names }) => {
    const words = largest(terms.map((term) => measure(term, TERM)));
    const size = { width: Math.max(44, words.width + 16), height: words.height + 16 };
    const pitch = size.width + 14;
    const ink = TONES.red.line;
    return {
      alt: phrases([
        `The sequence ${terms.join(', ')}`,
        jumps && `in steps of ${[jumps].flat().join(', ')}`,
      ]),
      shapes: [
        numbered('term', terms, (term, index) => [
          !isEllipsis(term) &&
            tray(boxFor([index * pitch, 0], size), term === '?' ? TONES.yellow : TONES.blue),
          label(term, [index * pitch, 0], TERM),
        ]),
        part(
          'jumps',
          numbered('jump', terms.slice(1), (term, index) => {
            const jump = Array.isArray(jumps) ? jumps[index] : jumps;
            if (!jump || isEllipsis(term) || isEllipsis(terms[index] ?? '')) return undefined;
            const [x, y] = [(index + 0.5) * pitch, -size.height / 2 - 5];
            return [
              stroke(bend([x - pitch / 2 + 5, y], [x, y - 32], [x + pitch / 2 - 5, y]), {
                stroke: ink,
                arrow: 'end',
              }),
              label(jump, [x, y - 16], { side: UP, gap: 2, weight: 'bold', colour: ink }),
            ];
          }),
        ),
        part(
          'names',
          names?.map((name, index) =>
            label(name, [index * pitch, size.height / 2], { side: DOWN, maxWidth: pitch - 4 }),
          ),
        ),
      ],
    };
  },
);
