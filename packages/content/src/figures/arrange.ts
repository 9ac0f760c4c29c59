import type { TextLayout } from '../drawing';
import { flatten } from './paths';
import {
  bearing,
  boxAround,
  boxOf,
  clip,
  cornersOf,
  grow,
  heading,
  move,
  ORIGIN,
  overlap,
  pairs,
  type Box,
  type Point,
} from './plane';
import {
  listOf,
  measure,
  shift,
  type LabelShape,
  type PathShape,
  type PictureShape,
  type Shape,
  type Shapes,
} from './shapes';

export type PlacedPath = PathShape & { box: Box; strokes: Point[][] };
export type PlacedLabel = LabelShape & { box: Box; layout: TextLayout };
export type Placed = PlacedPath | PlacedLabel | (PictureShape & { box: Box });

export const LINE_WIDTH = 2;
const LABEL_GAP = 6;
// Where a movable label looks for room, nearest first: degrees round its point, and extra gap.
const DETOURS = [0, 7, 15]
  .flatMap((further) =>
    [0, 25, -25, 50, -50, 90, -90, 135, -135, 180].map((turn) => ({ turn, further })),
  )
  .sort((a, b) => Math.abs(a.turn) + 9 * a.further - Math.abs(b.turn) - 9 * b.further);

export const headLength = (shape: PathShape): number => 5 + 2.4 * (shape.width ?? LINE_WIDTH);

function labelBox(shape: LabelShape, { width, height }: TextLayout): Box {
  const [across, down] = shape.upright ? [height, width] : [width, height];
  if (!shape.side) return boxAround(shape.at, across, down);
  const [x, y] = heading(bearing(ORIGIN, shape.side));
  const anchor = move(shape.at, [x, y], shape.gap ?? LABEL_GAP);
  // Its near edge touches the anchor, or its near corner if the side is a diagonal.
  const lean = (share: number): number => Math.max(-1, Math.min(1, share * 1.6)) / 2;
  return boxAround(move(anchor, [lean(x) * across, lean(y) * down]), across, down);
}

function place(shape: Shape): Placed {
  switch (shape.type) {
    case 'picture':
      return { ...shape, box: boxAround(shape.at, shape.size, shape.size) };
    case 'label': {
      const layout = measure(shape.text, shape);
      return { ...shape, layout, box: labelBox(shape, layout) };
    }
    case 'path': {
      const strokes = flatten(shape.path);
      const reach = shape.arrow ? headLength(shape) : (shape.width ?? LINE_WIDTH);
      return { ...shape, strokes, box: grow(boxOf(strokes.flat()), reach / 2) };
    }
  }
}

/** A line of text has clear space above and below its letters. */
const inkOf = (box: Box): Box => grow(box, 0, -3);

/** What a label lies across. */
export function obstaclesOf(label: PlacedLabel, others: Placed[], clearance = 0): Placed[] {
  const ink = grow(inkOf(label.box), clearance);
  return others.filter((other) => {
    if (other === label || !overlap(ink, other.box)) return false;
    if (other.type !== 'path') return overlap(ink, inkOf(other.box));
    if (!other.stroke || other.behind || label.plate) return false;
    return other.strokes.some((points) => pairs(points).some(([a, b]) => clip(a, b, ink)));
  });
}

function findRoom(label: PlacedLabel, others: Placed[]): Box {
  const start = bearing(ORIGIN, label.side ?? [0, -1]);
  let best = { box: label.box, crossings: Infinity };
  for (const { turn, further } of DETOURS) {
    const gap = (label.gap ?? LABEL_GAP) + further;
    const box = labelBox({ ...label, side: heading(start + turn), gap }, label.layout);
    const crossings = obstaclesOf({ ...label, box, plate: undefined }, others, 1.5).length;
    if (crossings === 0) return box;
    if (crossings < best.crossings) best = { box, crossings };
  }
  return best.box;
}

/** Measures every shape, and settles each movable label where it is clear. */
export function arrange(shapes: Shapes): Placed[] {
  const placed = listOf(shapes).map(place);
  const isMovable = (shape: Placed): shape is PlacedLabel => 'movable' in shape && !!shape.movable;
  const settled = placed.filter((shape): boolean => !isMovable(shape));
  for (const label of placed.filter(isMovable)) {
    label.box = findRoom(label, settled);
    settled.push(label);
  }
  return placed;
}

export const boundsOf = (placed: { box: Box }[]): Box =>
  boxOf(placed.flatMap(({ box }) => cornersOf(box)));

export const extentOf = (shapes: Shapes): Box => boundsOf(arrange(shapes));

/** Sets groups side by side, each keeping its own height, in centred rows that wrap. */
export function inRows(groups: Shapes[], gap: number, maxWidth = Infinity): Shape[] {
  const rows: { shapes: Shape[]; width: number }[] = [];
  for (const group of groups.filter((shapes) => listOf(shapes).length > 0)) {
    const { left, right } = extentOf(group);
    let row = rows.at(-1);
    if (!row || row.width + gap + right - left > maxWidth)
      rows.push((row = { shapes: [], width: -gap }));
    row.shapes.push(...shift([row.width + gap - left, 0], group));
    row.width += gap + right - left;
  }
  return inColumn(
    rows.map((row) => row.shapes),
    gap,
  );
}

/** Stacks groups, centred on x = 0. */
export function inColumn(groups: Shapes[], gap: number): Shape[] {
  let y = 0;
  return groups
    .filter((shapes) => listOf(shapes).length > 0)
    .flatMap((group) => {
      const { left, top, right, bottom } = extentOf(group);
      const shifted = shift([-(left + right) / 2, y - top], group);
      y += bottom - top + gap;
      return shifted;
    });
}
