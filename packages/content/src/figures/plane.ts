// Points on the page: x to the right, y down. Angles are in degrees, anticlockwise as seen.

export type Point = readonly [x: number, y: number];

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const ORIGIN: Point = [0, 0];
export const UP: Point = [0, -1];
export const DOWN: Point = [0, 1];
export const LEFT: Point = [-1, 0];
export const RIGHT: Point = [1, 0];

/** `from`, moved `times` along `step`. */
export const move = (from: Point, step: Point, times = 1): Point => [
  from[0] + step[0] * times,
  from[1] + step[1] * times,
];
export const minus = (a: Point, b: Point): Point => move(a, b, -1);
export const distance = (a: Point, b: Point): number => Math.hypot(...minus(a, b));
export const between = (a: Point, b: Point, share = 0.5): Point => move(a, minus(b, a), share);
export const direction = (from: Point, to: Point): Point =>
  move(ORIGIN, minus(to, from), 1 / (distance(from, to) || 1));
/** A quarter turn anticlockwise. */
export const normal = ([x, y]: Point): Point => [y, -x];
export const dot = (a: Point, b: Point): number => a[0] * b[0] + a[1] * b[1];
export const radians = (degrees: number): number => (degrees * Math.PI) / 180;
export const heading = (degrees: number): Point => [
  Math.cos(radians(degrees)),
  -Math.sin(radians(degrees)),
];
export const polar = (centre: Point, radius: number, degrees: number): Point =>
  move(centre, heading(degrees), radius);
export const bearing = (from: Point, to: Point): number =>
  (Math.atan2(from[1] - to[1], to[0] - from[0]) * 180) / Math.PI;

export const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);
export const times = <Item>(count: number, make: (index: number) => Item): Item[] =>
  Array.from({ length: count }, (_, index) => make(index));
/** Each item with the one after it. */
export const pairs = <Item>(items: readonly Item[]): [Item, Item][] =>
  items.slice(1).map((item, index) => [items[index] as Item, item]);

export const centroid = (points: Point[]): Point =>
  points.reduce((total, point) => move(total, point, 1 / points.length), ORIGIN);

export function boxAround([x, y]: Point, width: number, height: number): Box {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

export function boxOf(points: Point[]): Box {
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  return { left, right, top: Math.min(...ys), bottom: Math.max(...ys) };
}

export const cornersOf = (box: Box): [Point, Point] => [
  [box.left, box.top],
  [box.right, box.bottom],
];
export const centreOf = (box: Box): Point => between(...cornersOf(box));
export const sizeOf = (box: Box): Point => [box.right - box.left, box.bottom - box.top];

export function grow({ left, top, right, bottom }: Box, x: number, y = x): Box {
  return { left: left - x, top: top - y, right: right + x, bottom: bottom + y };
}

export const overlap = (a: Box, b: Box): boolean =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

/** The stretch of a segment that lies inside a box, if any. */
export function clip(from: Point, to: Point, box: Box): [Point, Point] | undefined {
  let [enter, leave] = [0, 1];
  const [low, high] = cornersOf(box);
  for (const axis of [0, 1] as const) {
    const run = to[axis] - from[axis];
    if (run === 0) {
      if (from[axis] < low[axis] || from[axis] > high[axis]) return undefined;
      continue;
    }
    const shares = [low, high].map((corner) => (corner[axis] - from[axis]) / run);
    enter = Math.max(enter, Math.min(...shares));
    leave = Math.min(leave, Math.max(...shares));
  }
  return enter <= leave ? [between(from, to, enter), between(from, to, leave)] : undefined;
}

/** Where the line from a box's centre towards `target` leaves the box. */
export function edgeTowards(box: Box, target: Point): Point {
  return clip(centreOf(box), target, box)?.[1] ?? target;
}
