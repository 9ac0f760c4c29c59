import { PALETTE } from '@study/shared';
import { z } from 'zod';
import { TONES } from '../colours';
import { positive } from '../fields';
import { defineKind } from '../kind';
import { polygon } from '../paths';
import { QUIET } from '../pieces';
import { clip, direction, DOWN, move, times, UP, type Box, type Point } from '../plane';
import { area, arrow, label, line, numbered, part, spot, TEXT, type Shapes } from '../shapes';

const device = z.enum([
  'convex-lens',
  'concave-lens',
  'concave-mirror',
  'convex-mirror',
  'plane-mirror',
]);
type Device = z.output<typeof device>;

const WIDTH = 370;
const HALF_HEIGHT = 78;
const TALLEST = 60;

const isMirror = (name: Device): boolean => name.endsWith('mirror');
const CONVERGENCE = {
  'convex-lens': 1,
  'concave-mirror': 1,
  'concave-lens': -1,
  'convex-mirror': -1,
  'plane-mirror': 0,
};

/** By the lens and mirror formulae. `v` is Cartesian: light comes from the left, and right is positive. */
function imageOf(
  name: Device,
  focal: number,
  distance: number,
): { v: number; magnification: number; isReal: boolean } {
  const onward = 1 / (CONVERGENCE[name] / focal - 1 / distance);
  return {
    v: isMirror(name) ? -onward : onward,
    magnification: -onward / distance,
    isReal: onward > 0,
  };
}

/** How far a mirror's surface stands from its pole at height `y`. It is drawn shallow, as the formula assumes. */
const sag = (name: Device, y: number): number =>
  isMirror(name) ? -9 * CONVERGENCE[name] * (y / HALF_HEIGHT) ** 2 : 0;

function drawDevice(name: Device): Shapes {
  const ys = times(21, (index) => HALF_HEIGHT * (index / 10 - 1));
  if (isMirror(name)) {
    const surface = ys.map((y): Point => [sag(name, y), y]);
    return [
      surface.map((at) => line([at, move(at, [6, -5])], QUIET)),
      line(surface, { stroke: TONES.blue.line, width: 3 }),
    ];
  }
  const thickness = (y: number): number =>
    name === 'convex-lens' ? 11 - 11 * (y / HALF_HEIGHT) ** 2 : 3 + 9 * (y / HALF_HEIGHT) ** 2;
  const faces = [1, -1].flatMap((side) => ys.map((y): Point => [side * thickness(y), side * y]));
  return area(polygon(faces), { fill: TONES.blue.tint, stroke: TONES.blue.line });
}

/** The named points on the axis, in focal lengths from the device. */
const LANDMARKS: Record<Device, Record<string, number>> = {
  'convex-lens': { '2F₁': -2, 'F₁': -1, O: 0, 'F₂': 1, '2F₂': 2 },
  'concave-lens': { '2F₁': -2, 'F₁': -1, O: 0, 'F₂': 1 },
  'concave-mirror': { C: -2, F: -1, P: 0 },
  'convex-mirror': { P: 0, F: 1, C: 2 },
  'plane-mirror': {},
};

export const rays = defineKind(
  {
    through: device,
    focal: positive.default(10),
    object: z.union([positive, z.literal('infinity')], 'Expected a distance, or infinity'),
  },
  ({ through, focal, object }) => {
    const distance = object === 'infinity' ? Infinity : object;
    const { v, magnification, isReal } = imageOf(through, focal, distance);
    const [hasObject, hasImage] = [Number.isFinite(distance), Number.isFinite(v)];
    if (hasImage && Math.abs(magnification) > 5) {
      throw new Error(
        'The image is over 5 times the object, too large to draw. Move the object away from the focus.',
      );
    }
    const landmarks = Object.entries(LANDMARKS[through]);
    const xs = [0, -distance, v, ...landmarks.map(([, at]) => at * focal)].filter(Number.isFinite);
    const [least, most] = [Math.min(...xs, -focal), Math.max(...xs, isMirror(through) ? 0 : focal)];
    const scale = (WIDTH - 50) / (most - least);
    const page: Box = {
      left: least * scale - 25,
      right: most * scale + 25,
      top: -HALF_HEIGHT - 12,
      bottom: HALF_HEIGHT + 12,
    };

    const height = Math.min(46, TALLEST / (hasImage ? Math.abs(magnification) : 1));
    const tip: Point = [-distance * scale, -height];
    const image: Point = [v * scale, -height * magnification];
    const onward = isMirror(through) ? -1 : 1;
    // One ray comes in parallel to the axis, and one meets the device at its centre.
    const hits = (hasObject ? [-height, 0] : [-48, -18, 18, 48]).map((y): Point => [
      sag(through, y),
      y,
    ]);

    const traced = numbered('ray', hits, (hit, index) => {
      const ink = (hasObject && index ? TONES.purple : TONES.red).line;
      const away = hasImage
        ? move([0, 0], direction(hit, image), isReal ? 1 : -1)
        : direction([0, 0], hasObject ? [onward * distance * scale, height] : [onward, 0]);
      const end = clip(hit, move(hit, away, 2 * WIDTH), page)?.[1] ?? hit;
      return [
        line([hasObject ? tip : [page.left, hit[1]], hit], { stroke: ink, arrow: 'middle' }),
        line([hit, end], { stroke: ink, arrow: 'middle' }),
        hasImage && !isReal && line([hit, image], { stroke: ink, dashed: true, width: 1.5 }),
      ];
    });
    const upright = (top: Point, name: string, ink: string, dashed = false): Shapes =>
      part(
        name,
        arrow([top[0], 0], top, { stroke: ink, width: 3, dashed }),
        label(name, top, {
          side: top[1] < 0 ? UP : DOWN,
          movable: true,
          size: TEXT.small,
          weight: 'bold',
          colour: ink,
          plate: PALETTE.white,
        }),
      );
    const size =
      Math.abs(Math.abs(magnification) - 1) < 1e-9
        ? 'the same size'
        : Math.abs(magnification) > 1
          ? 'enlarged'
          : 'diminished';
    const outcome = hasImage
      ? `The image is ${isReal ? 'real, inverted' : 'virtual, erect'} and ${size}`
      : 'The rays leave parallel';
    return {
      alt: `A ray diagram of a ${through.replace('-', ' ')}. ${outcome}.`,
      shapes: [
        part('device', drawDevice(through)),
        part(
          'axis',
          line(
            [
              [page.left, 0],
              [page.right, 0],
            ],
            QUIET,
          ),
        ),
        hasObject && upright(tip, 'object', TONES.green.line),
        part('rays', traced),
        hasImage &&
          (hasObject
            ? upright(image, 'image', TONES.blue.line, !isReal)
            : part('image', spot(image, TONES.red.line, 5))),
        part(
          'axis',
          landmarks.map(([name, at]) => {
            const point: Point = [at * focal * scale, 0];
            return [
              spot(point, PALETTE.ink, 2.5),
              label(name, point, {
                side: DOWN,
                gap: 4,
                movable: true,
                size: TEXT.small,
                plate: PALETTE.white,
              }),
            ];
          }),
        ),
      ],
    };
  },
);
