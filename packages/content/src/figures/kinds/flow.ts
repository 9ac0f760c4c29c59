import { z } from 'zod';
import { toneOf } from '../colours';
import { list, terse, text, whole } from '../fields';
import { defineKind } from '../kind';
import { boxFor, card, largest, nodeFields } from '../pieces';
import { between, direction, edgeTowards, grow, RIGHT, UP, type Point } from '../plane';
import { arrow, label, measure, numbered, TEXT } from '../shapes';

const step = terse('text', { ...nodeFields, by: text.optional() });

export const flow = defineKind(
  {
    steps: list(step, 12).min(2),
    columns: whole(1, 5).optional(),
    direction: z.enum(['across', 'down']).default('across'),
  },
  ({ steps, columns: asked, direction: way }) => {
    const columns =
      way === 'down' ? 1 : (asked ?? (steps.length === 2 || steps.length === 4 ? 2 : 3));
    const cards = steps.map((content) =>
      card(content, [260, 140, 96][columns - 1] ?? 76, columns === 1),
    );
    const size = largest(cards);
    const byStyle = {
      size: TEXT.small,
      maxWidth: columns === 1 ? 150 : 70,
      colour: toneOf('grey').line,
    };
    const gap = Math.max(30, ...steps.map(({ by }) => (by ? measure(by, byStyle).width + 12 : 0)));
    // Rows run to and fro, so that each step is beside the one before.
    const place = (index: number): Point => {
      const row = Math.floor(index / columns);
      const column = row % 2 ? columns - 1 - (index % columns) : index % columns;
      return [column * (size.width + gap), row * (size.height + 30)];
    };
    return {
      alt: `A flow: ${steps.map((content) => content.text).join(', then ')}`,
      shapes: numbered('step', steps, (content, index) => {
        const [from, to] = [place(index - 1), place(index)];
        const start = edgeTowards(grow(boxFor(from, size), 4), to);
        const end = edgeTowards(grow(boxFor(to, size), 4), from);
        const side = direction(from, to)[1] > 0 ? RIGHT : UP;
        return [
          index > 0 && [
            arrow(start, end, { width: 2.5 }),
            label(content.by, between(start, end), { ...byStyle, side, gap: side === UP ? 6 : 10 }),
          ],
          cards[index]?.draw(boxFor(to, size), toneOf(content.colour, index)),
        ];
      }),
    };
  },
);
