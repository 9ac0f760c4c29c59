import { PALETTE } from '@study/shared';
import { z } from 'zod';
import { toneOf } from '../colours';
import { construct, construction, lookupIn, names, type Lookup } from '../construction';
import { colour, flag, list, number, positive, terse, text, whole } from '../fields';
import { defineKind, phrases } from '../kind';
import { angleMark, sideMarks } from '../marks';
import { arc, circle, polygon, sector } from '../paths';
import {
  between,
  boxOf,
  centroid,
  direction,
  distance,
  dot,
  minus,
  move,
  normal,
  ORIGIN,
  polar,
  sizeOf,
  times,
  UP,
  type Point,
} from '../plane';
import { area, label, line, numbered, part, spot, stroke, type Shapes } from '../shapes';

const ROOM: Point = [290, 185];
const OVERRUN = 30;

const straight = terse('join', {
  join: names(2),
  label: text.optional(),
  ticks: whole(0, 3).default(0),
  parallel: whole(0, 3).default(0),
  dashed: flag,
  arrow: flag,
  colour,
});

const round = z.strictObject({
  centre: names(1),
  radius: positive.optional(),
  through: names(1).optional(),
  from: number.default(0),
  to: number.default(360),
  shade: z.enum(['sector', 'segment']).optional(),
  dashed: flag,
  colour,
});
type Round = z.output<typeof round>;

function radiusOf({ centre, radius, through }: Round, find: Lookup): number {
  if (through) return distance(find(centre)[0], find(through)[0]);
  if (!radius)
    throw new Error(`The circle about ${centre} needs a radius, or a point to pass through.`);
  return radius;
}

function drawRound(
  { from, to, shade, dashed, colour: name }: Round,
  centre: Point,
  radius: number,
): Shapes {
  const isWhole = Math.abs(to - from) >= 360;
  const edge = isWhole ? circle(centre, radius) : arc(centre, radius, from, to);
  const tone = toneOf(name);
  if (shade)
    return area(shade === 'sector' ? sector(centre, radius, from, to) : `${edge}Z`, {
      fill: tone.fill,
      stroke: tone.line,
    });
  return stroke(edge, { stroke: tone.line, dashed, fill: isWhole && name ? tone.tint : undefined });
}

function drawStraight(
  item: z.output<typeof straight>,
  [a, b]: ReturnType<Lookup>,
  ends: number,
  middle: Point,
): Shapes {
  const ink = item.colour ? toneOf(item.colour).line : PALETTE.ink;
  const along = direction(a, b);
  const outward = move(
    ORIGIN,
    normal(along),
    dot(normal(along), minus(between(a, b), middle)) < -0.01 ? -1 : 1,
  );
  const run = [move(a, along, ends > 1 ? -OVERRUN : 0), move(b, along, ends > 0 ? OVERRUN : 0)];
  const arrow = ends > 1 ? 'both' : ends > 0 || item.arrow ? 'end' : undefined;
  return part(
    item.join,
    line(run, {
      stroke: ink,
      dashed: item.dashed,
      arrow,
      width: item.colour && !item.dashed ? 3 : 2,
    }),
    sideMarks(a, b, item.ticks, item.parallel, toneOf('red').line),
    label(item.label, between(a, b), {
      side: outward,
      gap: item.ticks ? 9 : 5,
      movable: true,
      colour: toneOf(item.colour).line,
    }),
  );
}

export const geometry = defineKind(
  {
    points: z.record(names(1), construction),
    polygons: list(
      terse('join', { join: names(3, 12), label: text.optional(), colour }),
    ).optional(),
    circles: list(round).optional(),
    segments: list(straight).optional(),
    rays: list(straight).optional(),
    lines: list(straight).optional(),
    angles: list(
      terse('at', {
        at: names(3),
        label: text.optional(),
        marks: whole(1, 3).default(1),
        reflex: flag,
        colour,
      }),
    ).optional(),
    labels: list(z.strictObject({ at: names(1), text })).optional(),
  },
  ({
    points,
    polygons = [],
    circles = [],
    segments = [],
    rays = [],
    lines = [],
    angles = [],
    labels = [],
  }) => {
    const given = construct(points);
    const radii = circles.map((item) => radiusOf(item, lookupIn(given)));
    const rims = circles.flatMap(({ centre, from, to }, index) =>
      times(25, (step) =>
        polar(lookupIn(given)(centre)[0], radii[index] ?? 0, -from - ((to - from) * step) / 24),
      ),
    );
    const [width, height] = sizeOf(boxOf([...given.values(), ...rims]));
    const scale = Math.min(ROOM[0] / width, ROOM[1] / height);
    if (!(scale > 0 && scale < Infinity))
      throw new Error('Give at least two different points, or a circle.');
    const placed = new Map(
      [...given].map(([name, [x, y]]): [string, Point] => [name, [x * scale, -y * scale]]),
    );
    const find = lookupIn(placed);
    const middle = centroid([...placed.values()]);
    const shown = [...placed].filter(([name]) => /^[A-Z]/.test(name));
    const straights = [segments, rays, lines];

    return {
      alt: phrases(
        [
          shown.length > 0
            ? `A diagram with points ${shown.map(([name]) => name).join(', ')}`
            : 'A diagram',
          ...circles.map(({ centre }) => `a circle about ${centre}`),
          ...polygons.map(({ join }) => `the shape ${join}`),
          ...straights.flat().map((item) => phrases([item.join, item.label], ' is ')),
          ...angles.map((item) => phrases([`angle ${item.at}`, item.label], ' is ')),
        ],
        '; ',
      ),
      shapes: [
        numbered('circle', circles, (item, index) =>
          drawRound(item, find(item.centre)[0], (radii[index] ?? 0) * scale),
        ),
        polygons.map(({ join, colour: name }, index) => {
          const tone = toneOf(name, index);
          return part(
            join,
            area(polygon(find(join)), {
              fill: tone.fill,
              opacity: name === 'white' ? 1 : name ? 0.6 : 0.28,
            }),
          );
        }),
        angles.map(({ at, colour: name, ...style }, index) => {
          const [a, corner, b] = find(at);
          return part(
            `angle-${at}`,
            angleMark(a, corner, b, { ...style, tone: toneOf(name, index + 1) }),
          );
        }),
        polygons.map((item) =>
          part(
            item.join,
            stroke(polygon(find(item.join))),
            label(item.label, centroid(find(item.join)), { weight: 'bold' }),
          ),
        ),
        straights.map((items, ends) =>
          items.map((item) => drawStraight(item, find(item.join), ends, middle)),
        ),
        shown.map(([name, at]) => {
          const side = distance(middle, at) < 1 ? UP : direction(middle, at);
          return part(
            name,
            spot(at, PALETTE.ink, 2.8),
            label(name.replace("'", '′'), at, {
              side,
              gap: 4,
              weight: 'bold',
              size: 18,
              movable: true,
            }),
          );
        }),
        numbered('label', labels, (item) => label(item.text, find(item.at)[0])),
      ],
    };
  },
);
