import type { Tone } from './colours';
import { arc, polygon, sector } from './paths';
import {
  bearing,
  between,
  direction,
  distance,
  heading,
  move,
  normal,
  polar,
  radians,
  times,
  type Point,
} from './plane';
import { area, label, line, measure, stroke, type Shapes } from './shapes';

interface AngleStyle {
  tone: Tone;
  label?: string;
  marks?: number;
  reflex?: boolean;
}

/** The angle at `corner`, as the bearing where it starts and its size, anticlockwise. */
function angleAt(
  a: Point,
  corner: Point,
  b: Point,
  reflex = false,
): { start: number; size: number } {
  const size = (bearing(corner, b) - bearing(corner, a) + 360) % 360;
  return size <= 180.001 !== reflex
    ? { start: bearing(corner, a), size }
    : { start: bearing(corner, b), size: 360 - size };
}

/** An arc, or a square if the angle is right, with its label far enough out to fit between the arms. */
export function angleMark(a: Point, corner: Point, b: Point, style: AngleStyle): Shapes {
  const { tone, marks = 1 } = style;
  const { start, size } = angleAt(a, corner, b, style.reflex);
  const isRight = Math.abs(size - 90) < 0.05;
  const arm = Math.min(distance(corner, a), distance(corner, b));
  const radius = isRight ? 18 : Math.min(size < 45 ? 30 : 21, arm / 2);
  const ink = { stroke: tone.line, width: 1.5 };
  const square = [
    polar(corner, 13, start),
    polar(corner, 13 * Math.SQRT2, start + 45),
    polar(corner, 13, start + 90),
  ];

  const { width, height } = measure(style.label ?? '', { size: 16, weight: 'bold' });
  const reach = (degrees: number): number =>
    (Math.abs(heading(degrees)[0]) * width + Math.abs(heading(degrees)[1]) * (height - 6)) / 2;
  const middle = start + size / 2;
  const clearOfArms =
    (Math.max(reach(start + 90), reach(start + size + 90)) + 3) /
    Math.sin(radians(Math.min(90, size / 2)));
  const out = Math.max(radius + 4 * marks + reach(middle), Math.min(clearOfArms, 140));
  return [
    area(isRight ? polygon([corner, ...square]) : sector(corner, radius, start, start + size), {
      fill: tone.fill,
      opacity: 0.55,
    }),
    isRight
      ? line(square, ink)
      : times(marks, (index) => stroke(arc(corner, radius + 4 * index, start, start + size), ink)),
    label(style.label, polar(corner, out, middle), { size: 16, weight: 'bold', colour: tone.line }),
  ];
}

/** Strokes across a side, for equal lengths, and chevrons along it, for parallel lines. */
export function sideMarks(
  from: Point,
  to: Point,
  ticks: number,
  chevrons: number,
  colour: string,
): Shapes {
  const along = direction(from, to);
  const spaced = (count: number, share: number, gap: number): Point[] =>
    times(count, (index) => move(between(from, to, share), along, gap * (index - (count - 1) / 2)));
  const wing = (at: Point, side: number, back = 0): Point =>
    move(move(at, normal(along), side), along, -back);
  return [
    spaced(ticks, 0.5, 5).map((at) => line([wing(at, 6), wing(at, -6)], { stroke: colour })),
    spaced(chevrons, 0.72, 7).map((at) =>
      line([wing(at, 5, 7), at, wing(at, -5, 7)], { stroke: colour }),
    ),
  ];
}
