import { PALETTE } from '@study/shared';
import { z } from 'zod';
import { arrange, obstaclesOf } from '../arrange';
import { GRID_LINE, roundStep, TICK_LABEL, ticksOf } from '../axes';
import { toneOf } from '../colours';
import { curveOf, type Curve } from '../curve';
import {
  colour,
  flag,
  list,
  number,
  numeral,
  point,
  positive,
  span,
  terse,
  text,
  whole,
} from '../fields';
import { defineKind, phrases } from '../kind';
import { circle, polygon, polyline, rectangle, smooth } from '../paths';
import { QUIET, sheet } from '../pieces';
import {
  centroid,
  clip,
  distance,
  DOWN,
  LEFT,
  pairs,
  RIGHT,
  times,
  UP,
  type Box,
  type Point,
} from '../plane';
import { area, arrow, label, line, listOf, numbered, part, stroke, type Shapes } from '../shapes';

const ROOM: Point = [300, 200];
const SAMPLES = 240;

const expression = z.preprocess(
  (value) => (typeof value === 'number' ? String(value) : value),
  z.string().max(200),
);
const curve = terse('y', {
  y: expression.optional(),
  x: number.optional(),
  through: list(point, 40).min(2).optional(),
  smooth: flag,
  from: number.optional(),
  to: number.optional(),
  label: text.optional(),
  dashed: flag,
  colour,
});
const region = z.strictObject({
  under: expression,
  over: expression.default('0'),
  from: number,
  to: number,
  strips: whole(1, 60).optional(),
  label: text.optional(),
  colour,
});

const sample = (yOf: Curve, from: number, to: number): Point[] =>
  times(SAMPLES + 1, (index) => from + ((to - from) * index) / SAMPLES).map((x) => [x, yOf(x)]);

/** The stretches of a curve that lie in the box. It breaks at gaps and at leaps, such as tan's. */
function visibleRuns(points: Point[], box: Box, canLeap: boolean): Point[][] {
  const runs: Point[][] = [];
  for (const [a, b] of pairs(points)) {
    const isLeap = canLeap && Math.abs(a[1] - b[1]) > box.bottom;
    const piece = Number.isFinite(a[1] + b[1]) && !isLeap && clip(a, b, box);
    if (!piece) continue;
    const end = runs.at(-1)?.at(-1);
    if (end && distance(end, piece[0]) < 0.01) runs.at(-1)?.push(piece[1]);
    else runs.push(piece);
  }
  return runs;
}

function piMultiple(value: number): string {
  const halves = Math.round((2 * value) / Math.PI);
  const top = halves % 2 ? halves : halves / 2;
  return `${numeral(top).replace(/^(−?)1$/, '$1')}π${halves % 2 ? '/2' : ''}`;
}

export const graph = defineKind(
  {
    x: span,
    y: span,
    'x-step': z.union([positive, z.enum(['pi', 'pi/2'])]).optional(),
    'y-step': positive.optional(),
    'x-title': text.default('$x$'),
    'y-title': text.default('$y$'),
    square: flag,
    plain: flag,
    curves: list(curve, 8).optional(),
    areas: list(region, 4).optional(),
    polygons: list(
      z.strictObject({ through: list(point).min(3), label: text.optional(), colour }),
      4,
    ).optional(),
    points: list(
      terse('at', { at: point, label: text.optional(), open: flag, guides: flag, colour }),
    ).optional(),
  },
  ({
    x: [left, right],
    y: [bottom, top],
    square,
    plain,
    curves = [],
    areas,
    polygons,
    points = [],
    ...axes
  }) => {
    const fit = [ROOM[0] / (right - left), ROOM[1] / (top - bottom)] as const;
    const [xScale, yScale] = square ? [Math.min(...fit), Math.min(...fit)] : fit;
    const place = ([x, y]: Point): Point => [(x - left) * xScale, (top - y) * yScale];
    const box = sheet(...place([right, bottom]));
    const within = (value: number, low: number, high: number): number =>
      Math.max(low, Math.min(high, value));
    const inside = ([x, y]: Point): Point =>
      place([within(x, left, right), within(y, bottom, top)]);
    const [x0, y0] = inside([0, 0]);
    const bold = { weight: 'bold', movable: true } as const;

    const shaded = numbered('area', areas, (item, index) => {
      const tone = toneOf(item.colour ?? (index ? 'green' : 'yellow'));
      const [upper, lower] = [curveOf(item.under), curveOf(item.over)];
      const edge = [
        ...sample(upper, item.from, item.to),
        ...sample(lower, item.to, item.from),
      ].filter(([, y]) => !Number.isNaN(y));
      const width = (item.to - item.from) / (item.strips ?? 1);
      const strips = times(item.strips ?? 0, (strip) => {
        const x = item.from + (strip + 0.5) * width;
        const [[a, b], [c, d]] = [
          inside([x - width / 2, upper(x)]),
          inside([x + width / 2, lower(x)]),
        ];
        return rectangle({ left: a, right: c, top: Math.min(b, d), bottom: Math.max(b, d) });
      });
      const mass = edge
        .slice(0, SAMPLES)
        .map(([x]) => ({ x, height: Math.abs(upper(x) - lower(x)) || 0 }));
      const middle =
        mass.reduce((total, { x, height }) => total + x * height, 0) /
        mass.reduce((total, { height }) => total + height, 0);
      const fill = { fill: tone.fill, opacity: 0.55, behind: true };
      return [
        item.strips
          ? strips.map((path) => area(path, { ...fill, stroke: tone.line, width: 1 }))
          : area(polygon(edge.map(inside)), fill),
        label(item.label, inside([middle, (upper(middle) + lower(middle)) / 2]), {
          weight: 'bold',
        }),
      ];
    });

    const outlined = numbered('polygon', polygons, (item, index) => {
      const [tone, corners] = [toneOf(item.colour, index), item.through.map(inside)];
      return [
        area(polygon(corners), { fill: tone.fill, opacity: 0.45, stroke: tone.line }),
        label(item.label, centroid(corners)),
      ];
    });

    const drawn = numbered('curve', curves, (item, index) => {
      const upright: Point[] | undefined =
        item.x === undefined
          ? undefined
          : [
              [item.x, bottom],
              [item.x, top],
            ];
      const given =
        item.through ??
        upright ??
        (item.y && sample(curveOf(item.y), item.from ?? left, item.to ?? right));
      if (!given) throw new Error(`Curve ${index + 1} needs y, x or through.`);
      const runs = visibleRuns(given.map(place), box, !item.through && !upright);
      const end = runs.at(-1)?.at(-1);
      if (!end) throw new Error(`Curve ${index + 1} lies outside the graph. Widen x or y.`);
      const ink = toneOf(item.colour, index).line;
      return [
        stroke(runs.map((run) => (item.smooth ? smooth(run) : polyline(run))).join(''), {
          stroke: ink,
          width: item.dashed ? 2 : 3,
          dashed: item.dashed,
        }),
        label(item.label, end, { ...bold, side: end[1] < 1 ? UP : RIGHT, colour: ink }),
      ];
    });

    const marked = numbered('point', points, (item) => {
      const [at, ink] = [place(item.at), toneOf(item.colour ?? 'red').line];
      if (distance(at, inside(item.at)) > 0.01)
        throw new Error(`The point (${item.at.join(', ')}) lies outside the graph.`);
      return [
        item.guides && line([[x0, at[1]], at, [at[0], y0]], { ...QUIET, dashed: true }),
        area(circle(at, 4.5), { stroke: ink, fill: item.open ? PALETTE.white : ink }),
        label(item.label, at, {
          ...bold,
          side: [1, at[1] > y0 + 1 ? 1 : -1],
          size: 16,
          colour: ink,
        }),
      ];
    });

    const asked = axes['x-step'];
    const xStep =
      typeof asked === 'string'
        ? curveOf(asked)(0)
        : (asked ?? roundStep(right - left, box.right / 27));
    const xs = plain ? [] : ticksOf(left, right, xStep);
    const ys = plain
      ? []
      : ticksOf(bottom, top, axes['y-step'] ?? roundStep(top - bottom, box.bottom / 20));
    const isLong = axes['x-title'].replaceAll('$', '').length > 3;
    const frame: Shapes = [
      xs.map((x) => line([place([x, bottom]), place([x, top])], GRID_LINE)),
      ys.map((y) => line([place([left, y]), place([right, y])], GRID_LINE)),
      arrow([0, y0], [box.right + 16, y0], QUIET),
      arrow([x0, box.bottom], [x0, -16], QUIET),
      isLong
        ? label(axes['x-title'], [box.right / 2, box.bottom + (plain ? 0 : 20)], { side: DOWN })
        : label(axes['x-title'], [box.right + 14, y0], { side: RIGHT }),
      label(axes['y-title'], [x0, -14], { side: UP, gap: 3 }),
    ];
    const content = [shaded, outlined, part('curves', drawn), part('points', marked)];
    const numbers = listOf([
      xs.map(
        (x) =>
          x !== 0 &&
          label(typeof asked === 'string' ? piMultiple(x) : numeral(x), [place([x, 0])[0], y0], {
            ...TICK_LABEL,
            side: DOWN,
          }),
      ),
      ys.map(
        (y) =>
          y !== 0 && label(numeral(y), [x0 - 2, place([0, y])[1]], { ...TICK_LABEL, side: LEFT }),
      ),
      left <= 0 &&
        bottom <= 0 &&
        label(plain ? 'O' : '0', [x0, y0], { ...TICK_LABEL, side: [-1, 1] }),
    ]);
    return {
      alt: phrases(
        [
          `A graph of ${axes['y-title']} against ${axes['x-title']}`,
          ...curves.map(
            (item) =>
              item.label ??
              (item.y
                ? `y = ${item.y}`
                : item.through?.map((at) => `(${at.join(', ')})`).join(' to ')),
          ),
          ...(areas ?? []).map((item) => `shaded from ${item.from} to ${item.to}`),
          ...points.map((item) => `the point (${item.at.join(', ')})`),
        ],
        '; ',
      ),
      shapes: [part('axes', frame), content, part('axes', scaleAmong([frame, content], numbers))],
    };
  },
);

/** A number on an axis is kept legible by a plate where a line crosses it, and gives way to a label. */
function scaleAmong(others: Shapes, numbers: Shapes): Shapes {
  const taken = arrange([others, numbers]);
  const kept = taken.splice(taken.length - listOf(numbers).length);
  return kept.map((shape) => {
    if (shape.type !== 'label') return undefined;
    const obstacles = obstaclesOf(shape, taken);
    if (obstacles.some(({ type }) => type === 'label')) return undefined;
    taken.push(shape);
    return { ...shape, plate: obstacles.length > 0 ? PALETTE.white : undefined };
  });
}
