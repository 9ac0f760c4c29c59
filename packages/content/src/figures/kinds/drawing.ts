import svgpath from 'svgpath';
import { z } from 'zod';
import { toneOf } from '../colours';
import { colour, flag, list, number, pictureName, point, positive, text } from '../fields';
import { defineKind, phrases } from '../kind';
import { withLeaders } from '../leaders';
import { bend, circle, ellipse, flatten, polygon, polyline, rectangle, smooth } from '../paths';
import { between, boxOf, centreOf, minus, move, normal, type Point } from '../plane';
import { area, label, part, picture, stroke, TEXT, type Shapes } from '../shapes';

const partName = z
  .string()
  .regex(/^[a-z][a-z0-9-]*$/, 'Expected a name such as left-lung')
  .optional();
const points = list(point, 60).min(2).optional();

const outlines = {
  circle: z.tuple([number, number, positive]).optional(),
  ellipse: z.tuple([number, number, positive, positive]).optional(),
  rect: z.tuple([number, number, positive, positive]).optional(),
  leaf: z.tuple([point, point]).optional(),
  polygon: points,
  blob: points,
  line: points,
  curve: points,
  path: z
    .string()
    .max(4000)
    .regex(/^\s*[Mm]/, 'A path starts with M')
    .optional(),
};
const SORTS = [...Object.keys(outlines), 'picture', 'text'];

const item = z
  .strictObject({
    ...outlines,
    picture: pictureName.optional(),
    text: text.optional(),
    at: point.optional(),
    size: positive.optional(),
    colour,
    fill: z.enum(['solid', 'tint', 'none']).optional(),
    outline: flag,
    width: positive.optional(),
    round: number.default(4),
    turn: number.default(0),
    dashed: flag,
    arrow: z.union([z.boolean(), z.enum(['both', 'middle'])]).optional(),
    part: partName,
  })
  .refine(
    (given) => SORTS.filter((sort) => sort in given).length === 1,
    `A shape has exactly one of ${SORTS.join(', ')}`,
  )
  .refine(
    (given) => given.at ?? !(given.picture ?? given.text),
    'A picture or text needs at: [x, y]',
  );
type Item = z.output<typeof item>;

function leaf([stalk, tip]: [Point, Point]): string {
  const bulge = (side: number): Point =>
    move(between(stalk, tip, 0.4), normal(minus(tip, stalk)), side * 0.5);
  return `${bend(stalk, bulge(1), tip)}${bend(tip, bulge(-1), stalk).replace('M', 'L')}Z`;
}

function pathOf(shape: Item): string {
  if (shape.circle) return circle([shape.circle[0], shape.circle[1]], shape.circle[2]);
  if (shape.ellipse)
    return ellipse([shape.ellipse[0], shape.ellipse[1]], shape.ellipse[2], shape.ellipse[3]);
  if (shape.rect) {
    const [left, top, width, height] = shape.rect;
    return rectangle({ left, top, right: left + width, bottom: top + height }, shape.round);
  }
  if (shape.leaf) return leaf(shape.leaf);
  if (shape.polygon) return polygon(shape.polygon);
  if (shape.blob) return smooth(shape.blob, true);
  if (shape.curve) return smooth(shape.curve);
  if (shape.line) return polyline(shape.line);
  const path = svgpath(shape.path ?? '')
    .abs()
    .toString();
  if (!path) throw new Error(`The path "${shape.path}" is not valid SVG path data.`);
  return path;
}

function drawItem(shape: Item): Shapes {
  const { at = [0, 0], size, width, dashed } = shape;
  if (shape.picture) return picture(shape.picture, at, size ?? 48);
  if (shape.text !== undefined) {
    return label(shape.text, at, {
      size: size ?? TEXT.normal,
      maxWidth: width,
      colour: toneOf(shape.colour ?? 'black').line,
    });
  }
  const upright = pathOf(shape);
  const path = svgpath(upright)
    .rotate(-shape.turn, ...centreOf(boxOf(flatten(upright).flat())))
    .toString();
  const isClosed = /z$/i.test(path);
  const tone = toneOf(shape.colour ?? (shape.leaf ? 'green' : isClosed ? 'blue' : 'black'));
  const fill = { solid: tone.fill, tint: tone.tint, none: undefined }[
    shape.fill ?? (isClosed ? 'solid' : 'none')
  ];
  const arrow = shape.arrow === true ? 'end' : shape.arrow || undefined;
  // A wide line is a tube, such as a stem or a vein: outlined, and filled like a shape.
  if (!isClosed && !arrow && width && width >= 6) {
    return [
      shape.outline !== false && stroke(path, { stroke: tone.line, width: width + 3 }),
      stroke(path, { stroke: shape.fill === 'tint' ? tone.tint : tone.fill, width }),
    ];
  }
  return [
    area(path, {
      fill,
      stroke: shape.outline === false ? undefined : tone.line,
      width,
      dashed,
      arrow,
    }),
    shape.leaf &&
      !shape.turn &&
      stroke(polyline([shape.leaf[0], between(...shape.leaf, 0.75)]), {
        stroke: tone.line,
        width: 1.2,
      }),
  ];
}

export const drawing = defineKind(
  {
    shapes: list(item, 120),
    labels: list(
      z.strictObject({
        text,
        at: point,
        side: z.enum(['left', 'right']).optional(),
        part: partName,
      }),
      16,
    ).optional(),
  },
  ({ shapes, labels = [] }) => ({
    alt: phrases(
      ['A drawing', phrases([...labels, ...shapes].map((named) => named.text))],
      ' showing ',
    ),
    shapes: withLeaders(
      shapes.map((shape) => part(shape.part, drawItem(shape))),
      labels.map((leader, index) => ({ ...leader, part: leader.part ?? `label-${index + 1}` })),
    ),
  }),
);
