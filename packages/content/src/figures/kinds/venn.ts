import { Path2D, PathOp } from '@napi-rs/canvas';
import { PALETTE } from '@study/shared';
import { z } from 'zod';
import { toneOf } from '../colours';
import { list, text } from '../fields';
import { defineKind, phrases } from '../kind';
import { circle, rectangle } from '../paths';
import { QUIET } from '../pieces';
import { LEFT, RIGHT, UP, type Box, type Point } from '../plane';
import { area, label, part, stroke, TEXT } from '../shapes';

// A region is named by the sets that it lies in: `a` is the first set alone, `ab` the first two.
const region = z.enum(['a', 'b', 'c', 'ab', 'ac', 'bc', 'abc', 'none']);
type Region = z.output<typeof region>;

interface Plan {
  frame: Box;
  sets: { centre: Point; radius: number; name: Point; side: Point }[];
  places: Partial<Record<Region, Point>>;
  wordsWidth: number;
}

const twoSets = (offset: number, radius: number): Plan['sets'] =>
  [-1, 1].map((side) => ({
    centre: [side * offset, 0],
    radius,
    name: [side * (offset + 12), -radius],
    side: UP,
  }));
const WIDE: Box = { left: -180, right: 180, top: -116, bottom: 98 };

const PLANS = {
  overlap: {
    frame: WIDE,
    sets: twoSets(50, 86),
    places: { a: [-86, 0], b: [86, 0], ab: [0, 0], none: [150, 78] },
    wordsWidth: 66,
  },
  apart: {
    frame: WIDE,
    sets: twoSets(84, 76),
    places: { a: [-84, 0], b: [84, 0], none: [150, 78] },
    wordsWidth: 120,
  },
  inside: {
    frame: WIDE,
    sets: [
      { centre: [30, 4], radius: 48, name: [22, -42], side: UP },
      { centre: [0, -8], radius: 98, name: [-92, -50], side: LEFT },
    ],
    places: { ab: [30, 4], b: [-56, 0], none: [150, 78] },
    wordsWidth: 66,
  },
  three: {
    frame: { left: -180, right: 180, top: -112, bottom: 124 },
    sets: [
      { centre: [-42, -30], radius: 72, name: [-108, -66], side: LEFT },
      { centre: [42, -30], radius: 72, name: [108, -66], side: RIGHT },
      { centre: [0, 42], radius: 72, name: [-62, 88], side: LEFT },
    ],
    places: {
      a: [-72, -44],
      b: [72, -44],
      c: [0, 76],
      ab: [0, -52],
      ac: [-41, 19],
      bc: [41, 19],
      abc: [0, -5],
      none: [150, 102],
    },
    wordsWidth: 56,
  },
} satisfies Record<string, Plan>;

export const venn = defineKind(
  {
    sets: list(text, 3).min(2),
    layout: z.enum(['overlap', 'apart', 'inside']).default('overlap'),
    regions: z.partialRecord(region, text).default({}),
    shade: list(region).optional(),
    universe: text.optional(),
  },
  ({ sets, layout, regions, shade = [], universe }) => {
    const plan: Plan = PLANS[sets.length === 3 ? 'three' : layout];
    const outlines = plan.sets.map(({ centre, radius }) => circle(centre, radius));
    const placeOf = (name: string): Point => {
      const at = plan.places[name as Region];
      if (!at)
        throw new Error(
          `This diagram has no region ${name}. It has ${Object.keys(plan.places).join(', ')}.`,
        );
      return at;
    };
    const outlineOf = (name: Region): string =>
      outlines
        .reduce(
          (path, outline, index) => {
            const isWithin = name !== 'none' && name.includes('abc'.charAt(index));
            return path.op(new Path2D(outline), isWithin ? PathOp.Intersect : PathOp.Difference);
          },
          new Path2D(rectangle(plan.frame, 12)),
        )
        .toSVGString();
    shade.forEach(placeOf);
    const hasFrame = universe !== undefined || 'none' in regions || shade.includes('none');
    return {
      alt: phrases(
        [
          `A Venn diagram of ${sets.join(' and ')}`,
          ...Object.entries(regions).map((entry) => entry.join(': ')),
          shade.length > 0 && `shaded: ${shade.join(', ')}`,
        ],
        '; ',
      ),
      shapes: [
        hasFrame && area(rectangle(plan.frame, 12), { ...QUIET, fill: PALETTE.white }),
        label(universe, [plan.frame.left, plan.frame.top + 16], {
          side: RIGHT,
          gap: 10,
          weight: 'bold',
        }),
        part(
          'shade',
          shade.map((name) => area(outlineOf(name), { fill: PALETTE.sun })),
        ),
        // Last set first, so that an outer set's tint does not wash over the one inside it.
        plan.sets
          .map(({ name, side }, index) => {
            const tone = toneOf(undefined, index);
            return part(
              `set-${index + 1}`,
              stroke(outlines[index] ?? '', {
                stroke: tone.line,
                width: 2.5,
                fill: shade.length > 0 ? undefined : tone.fill,
                opacity: 0.3,
              }),
              label(sets[index], name, { side, gap: 3, weight: 'bold', colour: tone.line }),
            );
          })
          .toReversed(),
        Object.entries(regions).map(([name, words]) =>
          part(
            name,
            label(words, placeOf(name), {
              maxWidth: plan.wordsWidth,
              size: words.length > 8 ? TEXT.small : 19,
            }),
          ),
        ),
      ],
    };
  },
);
