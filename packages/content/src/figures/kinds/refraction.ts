import { z } from 'zod';
import { TONES, toneOf } from '../colours';
import { list, number, positive, text } from '../fields';
import { defineKind } from '../kind';
import { angleMark } from '../marks';
import { polygon } from '../paths';
import { QUIET } from '../pieces';
import {
  bearing,
  direction,
  dot,
  heading,
  minus,
  move,
  normal,
  ORIGIN,
  pairs,
  RIGHT,
  times,
  type Point,
} from '../plane';
import { area, label, line, numbered, part, TEXT, type Shapes } from '../shapes';

const REACH = 105;
const MAX_MEETINGS = 4;

interface Body {
  /** Clockwise. Light arrives at the origin, on the first side. */
  corners: Point[];
  /** Whether light can meet the other sides too. */
  isClosed: boolean;
  names: [Point, Point];
}

const block = (depth: number): Point[] => [
  [-150, 0],
  [170, 0],
  [170, depth],
  [-150, depth],
];
const BODIES = {
  mirror: {
    corners: block(8),
    isClosed: false,
    names: [
      [-146, -16],
      [-146, 24],
    ],
  },
  surface: {
    corners: block(REACH),
    isClosed: false,
    names: [
      [-146, -16],
      [-146, 18],
    ],
  },
  slab: {
    corners: block(80),
    isClosed: true,
    names: [
      [-146, -16],
      [-146, 18],
    ],
  },
  prism: {
    corners: [
      [-50, 86.6],
      [55, -95.26],
      [160, 86.6],
    ],
    isClosed: true,
    names: [
      [-110, -70],
      [28, 68],
    ],
  },
} satisfies Record<string, Body>;

/** By Snell's law. `facing` is the normal on the ray's side; past the critical angle, the ray reflects. */
function bendRay(ray: Point, facing: Point, ratio: number): Point {
  const cosine = -dot(ray, facing);
  const squared = 1 - ratio ** 2 * (1 - cosine ** 2);
  if (!(squared >= 0)) return move(ray, facing, 2 * cosine);
  return move(move(ORIGIN, ray, ratio), facing, ratio * cosine - Math.sqrt(squared));
}

interface Meeting {
  at: Point;
  facing: Point;
  arriving: Point;
  leaving: Point;
}

function trace({ corners, isClosed }: Body, angle: number, index: number): Meeting[] {
  const sides = pairs([...corners, ...corners.slice(0, 1)]).map(([a, b]) => ({
    a,
    outward: normal(direction(a, b)),
  }));
  const entry = sides[0]?.outward ?? ORIGIN;
  const arriving = heading(bearing(entry, ORIGIN) + angle);
  const meetings = [
    { at: ORIGIN, facing: entry, arriving, leaving: bendRay(arriving, entry, 1 / index) },
  ];
  for (
    let last = meetings[0];
    isClosed && last && meetings.length < MAX_MEETINGS;
    last = meetings.at(-1)
  ) {
    const { at, leaving } = last;
    const [next] = sides
      .filter(({ outward }) => dot(leaving, outward) > 1e-9)
      .map(({ a, outward }) => ({
        outward,
        far: dot(minus(a, at), outward) / dot(leaving, outward),
      }))
      .sort((a, b) => a.far - b.far);
    if (!next || next.far < 1e-6) break;
    const facing = minus(ORIGIN, next.outward);
    meetings.push({
      at: move(at, leaving, next.far),
      facing,
      arriving: leaving,
      leaving: bendRay(leaving, facing, index),
    });
  }
  return meetings;
}

export const refraction = defineKind(
  {
    at: z.enum(['mirror', 'surface', 'slab', 'prism']),
    angle: number.pipe(z.number().min(0).max(80)).default(45),
    index: positive.default(1.5),
    angles: list(text, 4).optional(),
    media: list(text, 2).optional(),
  },
  ({ at: name, angle, index, angles = [], media = [] }) => {
    const body: Body = BODIES[name];
    // No light enters a mirror, as if its index were nil.
    const meetings = trace(body, angle, name === 'mirror' ? 0 : index);
    const legs = meetings.flatMap(({ at, arriving, leaving }, order): [Point, Point][] => {
      const leg: [Point, Point] = [at, meetings[order + 1]?.at ?? move(at, leaving, REACH)];
      return order ? [leg] : [[move(at, arriving, -REACH), at], leg];
    });
    const marks = meetings.flatMap(({ at, facing, arriving, leaving }) =>
      [minus(ORIGIN, arriving), leaving].map((ray): Point[] => [
        move(at, ray, 80),
        at,
        move(at, facing, dot(ray, facing) > 0 ? 80 : -80),
      ]),
    );
    const hatching: Shapes = times(32, (step) =>
      line(
        [
          [10 * step - 142, 0],
          [10 * step - 149, 8],
        ],
        QUIET,
      ),
    );
    return {
      alt: `A ray of light meets a ${name} at ${angle}° to the normal.`,
      shapes: [
        part(
          'body',
          // The denser medium is the tinted one.
          area(polygon(name === 'surface' && index < 1 ? block(-REACH) : body.corners), {
            fill: TONES.blue.tint,
            stroke: body.isClosed ? TONES.blue.line : undefined,
          }),
          name === 'mirror' && hatching,
          line(body.corners.slice(0, 2), { stroke: TONES.blue.line }),
          body.names.map((at, order) => label(media[order], at, { side: RIGHT, size: TEXT.small })),
        ),
        part(
          'angles',
          numbered('angle', angles, (words, order) => {
            const [a, corner, b] = marks[order] ?? [];
            if (!a || !corner || !b) throw new Error(`This ray makes only ${marks.length} angles.`);
            return angleMark(a, corner, b, {
              label: words,
              tone: toneOf(order % 2 ? 'purple' : 'green'),
            });
          }),
        ),
        part(
          'normals',
          meetings.map(({ at, facing }) =>
            line([move(at, facing, 62), move(at, facing, name === 'mirror' ? 0 : -62)], {
              ...QUIET,
              dashed: true,
              behind: true,
            }),
          ),
        ),
        part(
          'rays',
          numbered('ray', legs, (leg) =>
            line(leg, { stroke: TONES.red.line, width: 2.5, arrow: 'middle' }),
          ),
        ),
      ],
    };
  },
);
