import svgpath from 'svgpath';
import { between, minus, move, pairs, polar, times, type Box, type Point } from './plane';

// Outlines, as SVG path data.

const at = ([x, y]: Point): string => `${x.toFixed(2)} ${y.toFixed(2)}`;

export const polyline = (points: readonly Point[]): string => `M${points.map(at).join('L')}`;
export const polygon = (points: readonly Point[]): string => `${polyline(points)}Z`;
export const bend = (from: Point, control: Point, to: Point): string =>
  `M${at(from)}Q${at(control)} ${at(to)}`;

export function ellipse([x, y]: Point, rx: number, ry: number): string {
  const half = `A${rx} ${ry} 0 1 1`;
  return `M${at([x, y - ry])}${half} ${at([x, y + ry])}${half} ${at([x, y - ry])}Z`;
}

export const circle = (centre: Point, radius: number): string => ellipse(centre, radius, radius);

/** Anticlockwise if `to` is the larger angle. `squash` flattens it, for a circle seen aslant. */
export function arc(centre: Point, radius: number, from: number, to: number, squash = 1): string {
  const point = (angle: number): string => {
    const [x, y] = polar([0, 0], radius, angle);
    return at(move(centre, [x, y * squash]));
  };
  const curve = `A${radius} ${radius * squash} 0 0 ${to > from ? 0 : 1} `;
  return `M${point(from)}${curve}${point((from + to) / 2)}${curve}${point(to)}`;
}

export const sector = (centre: Point, radius: number, from: number, to: number): string =>
  `${arc(centre, radius, from, to)}${Math.abs(to - from) < 360 ? `L${at(centre)}` : ''}Z`;

export function rectangle({ left, top, right, bottom }: Box, rounding = 0): string {
  const r = Math.min(rounding, (right - left) / 2, (bottom - top) / 2);
  const corner = (x: number, y: number): string => (r > 0 ? `a${r} ${r} 0 0 1 ${x} ${y}` : '');
  return (
    `M${left + r} ${top}H${right - r}${corner(r, r)}V${bottom - r}${corner(-r, r)}` +
    `H${left + r}${corner(-r, -r)}V${top + r}${corner(r, -r)}Z`
  );
}

/** A smooth curve through every point (a Catmull–Rom spline). */
export function smooth(points: Point[], closed = false): string {
  const count = points.length;
  const point = (index: number): Point =>
    points[closed ? (index + count) % count : Math.max(0, Math.min(count - 1, index))] as Point;
  const handle = (index: number, sign: number): string =>
    at(move(point(index), minus(point(index + 1), point(index - 1)), sign / 6));
  const curves = times(
    closed ? count : count - 1,
    (index) => `C${handle(index, 1)} ${handle(index + 1, -1)} ${at(point(index + 1))}`,
  );
  return `M${at(point(0))}${curves.join('')}${closed ? 'Z' : ''}`;
}

const CURVE_STEPS = 10;

function bezier(controls: Point[], share: number): Point {
  if (controls.length === 1) return controls[0] as Point;
  return bezier(
    pairs(controls).map(([a, b]) => between(a, b, share)),
    share,
  );
}

/** Each stroke of a path as a run of points, for measuring it and drawing it bit by bit. */
export function flatten(path: string): Point[][] {
  const strokes: Point[][] = [];
  svgpath(path)
    .abs()
    .unarc()
    .unshort()
    .iterate(([command, ...values], _, x, y) => {
      const points = times(
        values.length >> 1,
        (i) => values.slice(2 * i, 2 * i + 2) as unknown as Point,
      );
      if (command === 'M') strokes.push([]);
      const stroke = strokes.at(-1) ?? [];
      if (command === 'H') stroke.push([values[0] as number, y]);
      else if (command === 'V') stroke.push([x, values[0] as number]);
      else if (command.toUpperCase() === 'Z') stroke.push(stroke[0] as Point);
      else if (points.length === 1) stroke.push(...points);
      else
        stroke.push(
          ...times(CURVE_STEPS, (i) => bezier([[x, y], ...points], (i + 1) / CURVE_STEPS)),
        );
    });
  return strokes;
}
