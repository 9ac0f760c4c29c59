import { PALETTE } from '@study/shared';
import { z } from 'zod';
import { toneOf } from '../colours';
import { colour, list, text } from '../fields';
import { defineKind } from '../kind';
import { circle } from '../paths';
import { DOWN, LEFT, RIGHT, sum, UP, type Point } from '../plane';
import {
  area,
  arrow,
  label,
  line,
  measure,
  numbered,
  part,
  type LabelStyle,
  type Shapes,
} from '../shapes';

const event = z.strictObject({ when: text, text, colour });
type Event = z.output<typeof event>;

const AXIS = { stroke: toneOf('grey').fill, width: 4, behind: true };
const WHEN = { weight: 'bold', size: 18 } as const;

const marker = (at: Point, ink: string): Shapes =>
  area(circle(at, 6), { fill: PALETTE.white, stroke: ink, width: 4 });

/** Up to three events sit in a row; more take turns above and below the line. */
function across(events: Event[]): Shapes {
  const takesTurns = events.length > 3;
  const pitch = takesTurns ? Math.max(62, 400 / (events.length + 1)) : 380 / events.length;
  const words: LabelStyle = { size: 16, maxWidth: (takesTurns ? 2 : 1) * pitch - 14 };
  const overhang = takesTurns ? 44 : pitch / 2;
  return [
    part('line', arrow([-overhang, 0], [(events.length - 1) * pitch + overhang, 0], AXIS)),
    numbered('event', events, ({ when, text: what, colour: name }, index) => {
      const ink = toneOf(name, index).line;
      const at: Point = [index * pitch, 0];
      const side = takesTurns && index % 2 ? DOWN : UP;
      return [
        takesTurns && line([at, [at[0], 20 * side[1]]], { stroke: ink }),
        marker(at, ink),
        label(when, at, { ...WHEN, side, gap: takesTurns ? 21 : 12, colour: ink }),
        label(
          what,
          at,
          takesTurns ? { ...words, side, gap: 44 } : { ...words, side: DOWN, gap: 14 },
        ),
      ];
    }),
  ];
}

function down(events: Event[]): Shapes {
  const words: LabelStyle = { size: 16, maxWidth: 260, align: 'left' };
  const heights = events.map((item) => measure(item.text, words).height + 14);
  return [
    part('line', arrow([0, 0], [0, sum(heights) + 14], AXIS)),
    numbered('event', events, (item, index) => {
      const ink = toneOf(item.colour, index).line;
      const at: Point = [0, sum(heights.slice(0, index)) + (heights[index] ?? 0) / 2];
      return [
        marker(at, ink),
        label(item.when, at, { ...WHEN, side: LEFT, gap: 16, colour: ink }),
        label(item.text, at, { ...words, side: RIGHT, gap: 16 }),
      ];
    }),
  ];
}

export const timeline = defineKind(
  { events: list(event, 12), direction: z.enum(['across', 'down']).optional() },
  ({ events, direction = events.length > 6 ? 'down' : 'across' }) => ({
    alt: `A timeline. ${events.map((item) => `${item.when}: ${item.text}`).join('; ')}`,
    shapes: direction === 'down' ? down(events) : across(events),
  }),
);
