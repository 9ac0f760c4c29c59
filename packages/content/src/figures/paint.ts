import { Path2D } from '@napi-rs/canvas';
import { PALETTE } from '@study/shared';
import { drawPicture, type Canvas2D } from '../drawing';
import { headLength, LINE_WIDTH, type Placed, type PlacedLabel, type PlacedPath } from './arrange';
import { polygon, polyline, rectangle } from './paths';
import {
  between,
  boxAround,
  centreOf,
  direction,
  distance,
  grow,
  move,
  normal,
  pairs,
  sum,
  type Point,
} from './plane';

/** By part name, from 0 to 1. A part that is not listed is fully shown and not highlighted. */
export interface FigureState {
  reveal?: Record<string, number>;
  highlight?: Record<string, number>;
}

/** How far a highlight spreads beyond its shape. */
export const GLOW = 5;

const lengthOf = (points: Point[]): number => sum(pairs(points).map(([a, b]) => distance(a, b)));

/** The first `length` of a run of points. */
function lead(points: Point[], length: number): Point[] {
  const kept = points.slice(0, 1);
  let left = length;
  for (const [from, to] of pairs(points)) {
    const step = distance(from, to);
    if (step > left) return [...kept, between(from, to, Math.max(0, left) / step)];
    kept.push(to);
    left -= step;
  }
  return kept;
}

/** Paints an arrowhead at the end of a run, and returns the run without the part under it. */
function paintHead(ctx: Canvas2D, points: Point[], size: number): Point[] {
  const shaft = lead(points, lengthOf(points) - size * 0.8);
  const tip = points.at(-1) as Point;
  const along = direction(shaft.at(-1) as Point, tip);
  const base = move(tip, along, -size);
  const wings = [0.45, -0.45].map((side) => move(base, normal(along), side * size));
  ctx.fill(new Path2D(polygon([tip, ...wings])));
  return shaft;
}

function paintStroke(ctx: Canvas2D, shape: PlacedPath, colour: string, shown: number): void {
  ctx.strokeStyle = ctx.fillStyle = colour;
  ctx.lineWidth = shape.width ?? LINE_WIDTH;
  ctx.setLineDash(shape.dashed ? [2 * ctx.lineWidth + 1, 2 * ctx.lineWidth + 2] : []);
  if (!shape.arrow && (shown === 1 || shape.fill)) return ctx.stroke(new Path2D(shape.path));
  const head = headLength(shape);
  for (const whole of shape.strokes) {
    const length = lengthOf(whole);
    let points = lead(whole, length * shown);
    if (shape.arrow === 'middle') {
      if (shown > 0.6) paintHead(ctx, lead(whole, (length + head) / 2), head);
    } else if (shape.arrow) {
      points = paintHead(ctx, points, head);
      if (shape.arrow === 'both') points = paintHead(ctx, points.toReversed(), head);
    }
    ctx.stroke(new Path2D(polyline(points)));
  }
}

function paintPath(ctx: Canvas2D, shape: PlacedPath, shown: number): void {
  ctx.globalAlpha *= shape.fill ? shown : Math.min(1, shown * 8);
  if (shape.fill) {
    ctx.save();
    ctx.globalAlpha *= shape.opacity ?? 1;
    ctx.fillStyle = shape.fill;
    ctx.fill(new Path2D(shape.path), 'evenodd');
    ctx.restore();
  }
  if (shape.stroke) paintStroke(ctx, shape, shape.stroke, shown);
}

function paintLabel(ctx: Canvas2D, { layout, plate, upright }: PlacedLabel): void {
  if (upright) ctx.rotate(-Math.PI / 2);
  const [x, y] = [layout.width / 2, layout.height / 2];
  if (plate) {
    ctx.fillStyle = plate;
    ctx.fill(new Path2D(rectangle(grow({ left: -x, top: -y, right: x, bottom: y }, 2, -2), 5)));
  }
  layout.draw(ctx, -x, -y);
}

function paintShape(ctx: Canvas2D, shape: Placed, shown: number): void {
  if (shape.type === 'path') return paintPath(ctx, shape, shown);
  ctx.translate(...centreOf(shape.box));
  if (shape.type === 'label') {
    // A label waits for its line to be half drawn.
    ctx.globalAlpha *= Math.max(0, 2 * shown - 1);
    return paintLabel(ctx, shape);
  }
  ctx.globalAlpha *= shown;
  ctx.scale(0.5 + shown / 2, 0.5 + shown / 2);
  if (shape.half)
    ctx.clip(new Path2D(rectangle(boxAround([-shape.size / 2, 0], shape.size, shape.size))));
  drawPicture(ctx, shape.name, -shape.size / 2, -shape.size / 2, shape.size);
}

function paintGlow(ctx: Canvas2D, shape: Placed, strength: number): void {
  ctx.globalAlpha *= strength * 0.7;
  ctx.strokeStyle = ctx.fillStyle = PALETTE.sun;
  if (shape.type !== 'path') return ctx.fill(new Path2D(rectangle(grow(shape.box, 3, 1), 8)));
  ctx.lineWidth = (shape.width ?? LINE_WIDTH) + 2 * GLOW;
  ctx.stroke(new Path2D(shape.path));
}

export function paint(ctx: Canvas2D, shapes: Placed[], state: FigureState): void {
  const apart = (draw: () => void): void => {
    ctx.save();
    draw();
    ctx.restore();
  };
  const levels = shapes.map((shape) => {
    const parts = shape.parts ?? [];
    const shown = Math.min(1, ...parts.map((name) => state.reveal?.[name] ?? 1));
    const lit = Math.max(0, ...parts.map((name) => state.highlight?.[name] ?? 0));
    return { shape, shown, glow: Math.min(1, lit) * shown };
  });
  ctx.lineCap = ctx.lineJoin = 'round';
  // A run of lit shapes glows as one, from beneath, so that no glow covers a neighbour in its part.
  levels.forEach(({ shape, shown, glow }, index) => {
    if (shown <= 0) return;
    if (glow > 0 && !levels[index - 1]?.glow) {
      const end = levels.findIndex((next, at) => at > index && next.glow <= 0);
      const run = levels.slice(index, end < 0 ? undefined : end);
      for (const lit of run) apart(() => paintGlow(ctx, lit.shape, lit.glow));
    }
    apart(() => paintShape(ctx, shape, shown));
  });
}
