import { inRows } from '../arrange';
import { toneOf } from '../colours';
import { colour, list, terse, text } from '../fields';
import { defineKind, phrases } from '../kind';
import { boxFor, tray } from '../pieces';
import { DOWN, grow, ORIGIN } from '../plane';
import { label, measure, part } from '../shapes';

const WORDS = { size: 24, maxWidth: 380, boldColour: toneOf('red').line };

export const sentence = defineKind(
  { words: list(terse('text', { text, label: text.optional(), colour }), 16) },
  ({ words }) => {
    const roles = [...new Set(words.map((piece) => piece.label).filter(Boolean))];
    const pieces = words.map((piece, index) => {
      const tone = toneOf(piece.colour, roles.indexOf(piece.label));
      const box = grow(boxFor(ORIGIN, measure(piece.text, WORDS)), 8, 5);
      const role = {
        side: DOWN,
        gap: 4,
        size: 16,
        weight: 'bold',
        colour: tone.line,
        maxWidth: Math.max(90, 2 * box.right),
      } as const;
      return part(
        `words-${index + 1}`,
        (piece.label ?? piece.colour) &&
          part(
            'labels',
            part(`label-${index + 1}`, tray(box, tone), label(piece.label, [0, box.bottom], role)),
          ),
        label(piece.text, ORIGIN, WORDS),
      );
    });
    return {
      alt: phrases(
        words.map((piece) => phrases([piece.text, piece.label && `(${piece.label})`], ' ')),
        ' ',
      ),
      shapes: inRows(pieces, 8, 420),
    };
  },
);
