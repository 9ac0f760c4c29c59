import { z } from 'zod';
import { inRows } from '../arrange';
import { toneOf, type Tone } from '../colours';
import { colour, list, text } from '../fields';
import { defineKind, phrases } from '../kind';
import { arc, polygon, polyline } from '../paths';
import { between, DOWN, LEFT, move, RIGHT, UP, type Point } from '../plane';
import {
  area,
  label,
  line,
  part,
  shift,
  solid as filled,
  stroke,
  tinted,
  type Shapes,
} from '../shapes';

const RADIUS = 62;
const SQUASH = 0.3;
const DEPTH: Point = [44, -32];

const round = z.enum(['cylinder', 'cone', 'frustum', 'sphere', 'hemisphere', 'bowl']);
const body = z.strictObject({
  shape: z.enum([...round.options, 'cube', 'cuboid', 'pyramid', 'prism']),
  length: text.optional(),
  breadth: text.optional(),
  height: text.optional(),
  radius: text.optional(),
  'top-radius': text.optional(),
  slant: text.optional(),
  colour,
});
type Body = z.output<typeof body>;
type Measure = Exclude<keyof Body, 'shape' | 'colour'>;

/** A solid standing on y = 0, and where each of its measures runs. */
interface Drawn {
  shapes: Shapes;
  height: number;
  measures: Partial<Record<Measure, { from: Point; to: Point; side: Point }>>;
}

const hidden = (path: string, tone: Tone): Shapes =>
  stroke(path, { stroke: tone.line, width: 1.2, dashed: true });
const rim = (y: number, radius: number, from: number, to: number): string =>
  arc([0, y], radius, from, to, SQUASH);
const continued = (path: string): string => path.replace('M', 'L');
const spoke = (y: number, radius: number): NonNullable<Drawn['measures']['radius']> => ({
  from: [0, y],
  to: [radius, y],
  side: UP,
});

function tapering(topRadius: number, height: number, tone: Tone): Drawn {
  const top = topRadius ? continued(rim(-height, topRadius, 0, 180)) : `L0 ${-height}`;
  const edge = { from: [RADIUS, 0], to: [topRadius, -height], side: RIGHT } as const;
  return {
    height,
    shapes: [
      area(`${rim(0, RADIUS, 180, 360)}${top}Z`, tinted(tone)),
      hidden(rim(0, RADIUS, 0, 180), tone),
      topRadius > 0 && area(`${rim(-height, topRadius, 0, 360)}Z`, filled(tone)),
    ],
    measures: {
      radius: spoke(0, RADIUS),
      ...(topRadius > 0 && { 'top-radius': spoke(-height, topRadius) }),
      ...(topRadius === RADIUS
        ? { height: edge }
        : { height: { from: [0, 0], to: [0, -height], side: LEFT }, slant: edge }),
    },
  };
}

function ball(from: number, to: number, tone: Tone): Drawn {
  const y = to > 180 ? -RADIUS : 0;
  return {
    height: to - from > 180 ? 2 * RADIUS : RADIUS,
    shapes: [
      area(
        `${arc([0, y], RADIUS, from, to)}${to === 180 ? continued(rim(y, RADIUS, 180, 360)) : ''}Z`,
        tinted(tone),
      ),
      from === 180
        ? area(`${rim(y, RADIUS, 0, 360)}Z`, filled(tone))
        : [
            hidden(rim(y, RADIUS, 0, 180), tone),
            stroke(rim(y, RADIUS, 180, 360), { stroke: tone.line }),
          ],
    ],
    measures: { radius: spoke(y, RADIUS) },
  };
}

/** A cuboid, a triangular prism or a pyramid, by what stands above its rectangular base. */
function faceted(top: 'face' | 'ridge' | 'apex', width: number, height: number, tone: Tone): Drawn {
  const back = (at: Point): Point => move(at, DEPTH);
  const [a, b]: [Point, Point] = [
    [-width / 2, 0],
    [width / 2, 0],
  ];
  const foot: Point = top === 'apex' ? between(a, back(b)) : [0, 0];
  const peak = move(foot, UP, height);
  const [left, right] = top === 'face' ? [move(a, UP, height), move(b, UP, height)] : [peak, peak];
  const far = (at: Point): Point => (top === 'apex' ? at : back(at));
  return {
    height,
    shapes: [
      area(polygon([a, b, right, left]), tinted(tone)),
      area(polygon([b, back(b), far(right), right]), filled(tone)),
      top === 'face' && area(polygon([left, right, back(right), back(left)]), tinted(tone)),
      hidden(polyline([a, back(a), back(b)]) + polyline([back(a), far(left)]), tone),
    ],
    measures: {
      length: { from: a, to: b, side: DOWN },
      breadth: { from: b, to: back(b), side: [1, 1] },
      height:
        top === 'face' ? { from: a, to: left, side: LEFT } : { from: foot, to: peak, side: LEFT },
      ...(top !== 'face' && { slant: { from: back(b), to: far(right), side: RIGHT } }),
    },
  };
}

function build({ shape }: Body, height: number, tone: Tone): Drawn {
  return {
    cylinder: () => tapering(RADIUS, height, tone),
    cone: () => tapering(0, height * 1.1, tone),
    frustum: () => tapering(RADIUS * 0.6, height * 0.85, tone),
    sphere: () => ball(0, 360, tone),
    hemisphere: () => ball(0, 180, tone),
    bowl: () => ball(180, 360, tone),
    cube: () => faceted('face', 110, 110, tone),
    cuboid: () => faceted('face', 170, 85, tone),
    pyramid: () => faceted('apex', 130, height, tone),
    prism: () => faceted('ridge', 130, height * 0.85, tone),
  }[shape]();
}

function dimensions(given: Body, { measures }: Drawn, tone: Tone): Shapes {
  const ink = toneOf('red').line;
  const names = ['length', 'breadth', 'height', 'radius', 'top-radius', 'slant'] as const;
  return names.map((name) => {
    const run = measures[name];
    if (given[name] === undefined) return undefined;
    if (!run)
      throw new Error(
        `A ${given.shape} has no ${name}. It has ${Object.keys(measures).join(', ')}.`,
      );
    const at = between(run.from, run.to, name === 'height' ? 0.35 : 0.5);
    return part(
      name,
      line([run.from, run.to], { stroke: ink }),
      label(given[name], at, {
        side: run.side,
        gap: 4,
        size: 16,
        weight: 'bold',
        colour: ink,
        movable: true,
        plate: name === 'radius' || name === 'height' ? tone.tint : undefined,
      }),
    );
  });
}

export const solid = defineKind(
  {
    of: z.preprocess(
      (given) => [given].flat().map((one) => (typeof one === 'string' ? { shape: one } : one)),
      list(body, 4),
    ),
    stacked: z.boolean().optional(),
  },
  ({ of, stacked }) => {
    let level = 0;
    const bodies = (stacked ? of.toReversed() : of).map((given) => {
      const order = of.indexOf(given);
      const tone = toneOf(given.colour, order && order + 1);
      const drawn = build(given, stacked ? 85 : 125, tone);
      const lift: Point = [0, stacked ? -level : 0];
      level += drawn.height;
      return [drawn.shapes, dimensions(given, drawn, tone)].map((shapes) =>
        part(`solid-${order + 1}`, shift(lift, shapes)),
      );
    });
    const inWords = ({ shape, ...rest }: Body): string =>
      phrases([
        `A ${shape}`,
        ...Object.entries(rest).map(([name, value]) => name !== 'colour' && `${name} ${value}`),
      ]);
    return {
      alt: of.map(inWords).join(stacked ? ', on top of: ' : '; '),
      shapes: stacked
        ? [bodies.map(([shapes]) => shapes), bodies.map(([, measures]) => measures)]
        : inRows(bodies, 20, 480),
    };
  },
);
