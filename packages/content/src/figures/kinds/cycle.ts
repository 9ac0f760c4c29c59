import { toneOf } from '../colours';
import { list, text } from '../fields';
import { defineKind } from '../kind';
import { polyline } from '../paths';
import { boxFor, card, node } from '../pieces';
import {
  boxAround,
  distance,
  grow,
  heading,
  ORIGIN,
  overlap,
  times,
  type Box,
  type Point,
} from '../plane';
import { label, measure, numbered, part, stroke } from '../shapes';

const SQUASH = 0.64;
const SHORTEST_ARROW = 24;
const CENTRE = { weight: 'bold', maxWidth: 100 } as const;

export const cycle = defineKind(
  { steps: list(node, 8).min(2), centre: text.optional() },
  ({ steps, centre }) => {
    const cards = steps.map((content) => card(content, 104, true));
    const middle = centre ? [grow(boxFor(ORIGIN, measure(centre, CENTRE)), 8)] : [];

    function ring(radius: number): { boxes: Box[]; arrows: Point[][] } {
      const round = (index: number): Point => {
        const [x, y] = heading((steps.length === 2 ? 180 : 90) - (360 * index) / steps.length);
        return [x * radius, y * radius * SQUASH];
      };
      const boxes = cards.map((size, index) => boxFor(round(index), size));
      const isClear = (at: Point): boolean =>
        !boxes.some((box) => overlap(box, boxAround(at, 12, 12)));
      const arrows = steps.map((_, index) =>
        times(60, (step) => round(index + step / 60)).filter(isClear),
      );
      return { boxes, arrows };
    }

    function fits({ boxes, arrows }: ReturnType<typeof ring>): boolean {
      const all = [...boxes, ...middle];
      const isApart = all.every((a, index) =>
        all.slice(index + 1).every((b) => !overlap(grow(a, 8), b)),
      );
      return (
        isApart &&
        arrows.every((run) => distance(run[0] ?? ORIGIN, run.at(-1) ?? ORIGIN) >= SHORTEST_ARROW)
      );
    }

    let radius = 110;
    while (radius < 600 && !fits(ring(radius))) radius += 5;
    const { boxes, arrows } = ring(radius);
    const link = (index: number): ReturnType<typeof stroke> =>
      stroke(polyline(arrows[index] ?? []), { arrow: 'end', width: 2.5 });
    return {
      alt: `A cycle: ${steps.map((content) => content.text).join(', then ')}, and round again`,
      shapes: [
        part('centre', label(centre, ORIGIN, CENTRE)),
        numbered('step', boxes, (box, index) => [
          index > 0 && link(index - 1),
          cards[index]?.draw(box, toneOf(steps[index]?.colour, index)),
        ]),
        part('return', link(steps.length - 1)),
      ],
    };
  },
);
