import { PALETTE } from '@study/shared';
import { z } from 'zod';
import { inRows } from '../arrange';
import { toneOf } from '../colours';
import { colour, flag, list, terse, text, whole } from '../fields';
import { defineKind, phrases } from '../kind';
import { rectangle, sector } from '../paths';
import { cellsOf, crossOut } from '../pieces';
import { centreOf, DOWN, LEFT, polar, times, type Point } from '../plane';
import { area, label, part, shift, type Shapes } from '../shapes';

const WRITTEN = /^(?:(\d+) )?(\d+)(?:\/([1-9]\d*))?$/;

// Read as written, never reduced: 2/4 has four pieces.
const value = z.coerce
  .string()
  .regex(WRITTEN, 'Expected a fraction, such as 3/4 or 1 1/2')
  .transform((written) => {
    const [, wholes = 0, top, bottom = 1] = WRITTEN.exec(written) ?? [];
    const tex = written.replace(/(\d+)\/(\d+)/, '\\dfrac{$1}{$2}');
    return { tex, shaded: Number(wholes) * Number(bottom) + Number(top), pieces: Number(bottom) };
  });

const item = terse('value', {
  value,
  more: whole(0, 48).default(0),
  crossed: whole(0, 48).default(0),
  label: text.optional(),
  colour,
});

interface Piece {
  path: string;
  centre: Point;
}

const BAR = { width: 300, height: 42, gap: 10, pitch: 56 };

function barPieces(wholes: number, pieces: number, width: number): Piece[] {
  return times(wholes, (index) => {
    const left = index * (width + BAR.gap);
    return cellsOf({ left, right: left + width, top: 0, bottom: BAR.height }, pieces, 1);
  })
    .flat()
    .map((cell) => ({ path: rectangle(cell), centre: centreOf(cell) }));
}

function circlePieces(wholes: number, pieces: number, radius: number): Piece[] {
  return times(wholes * pieces, (index) => {
    const centre: Point = [(Math.floor(index / pieces) - (wholes - 1) / 2) * (2 * radius + 6), 0];
    const [start, sweep] = [90 - (360 * index) / pieces, 360 / pieces];
    return {
      path: sector(centre, radius, start, start - sweep),
      centre: polar(centre, radius * 0.62, start - sweep / 2),
    };
  });
}

export const fraction = defineKind(
  {
    of: z.preprocess((given) => [given].flat(), list(item, 6)),
    shape: z.enum(['bar', 'circle']).default('bar'),
    labels: flag,
  },
  ({ of, shape, labels }) => {
    const wholesOf = of.map(({ value: { shaded, pieces }, more }) =>
      Math.max(1, Math.ceil((shaded + more) / pieces)),
    );
    const most = Math.max(...wholesOf);
    if (most > 5 || of.some((one) => one.value.pieces > 24)) {
      throw new Error(
        'A fraction is drawn with at most 5 wholes of 24 pieces. For hundredths, use an array.',
      );
    }
    const circles = wholesOf.reduce((total, wholes) => total + wholes);
    const radius = Math.max(40, Math.min(80, 170 / circles - 6));

    const drawn = of.map(
      ({ value: { shaded, pieces, tex }, more, crossed, ...style }, index): Shapes => {
        const [wholes, number] = [wholesOf[index] ?? 1, index + 1];
        const tone = toneOf(style.colour, index);
        const all =
          shape === 'bar'
            ? barPieces(wholes, pieces, BAR.width / most)
            : circlePieces(wholes, pieces, radius);
        const painted = (some: Piece[], fill: string): Shapes =>
          some.map(({ path }) => area(path, { fill, stroke: PALETTE.ink }));
        const caption = style.label ?? (labels ? `$${tex}$` : undefined);
        return part(
          `fraction-${number}`,
          painted(all, PALETTE.white),
          part(`shaded-${number}`, painted(all.slice(0, shaded), tone.fill)),
          part(`more-${number}`, painted(all.slice(shaded, shaded + more), PALETTE.sun)),
          part(
            `crosses-${number}`,
            all
              .slice(Math.max(0, shaded - crossed), shaded)
              .map(({ centre }) => crossOut(centre, 18)),
          ),
          part(
            `label-${number}`,
            shape === 'bar'
              ? label(caption, [0, BAR.height / 2], { side: LEFT, gap: 12, size: 19 })
              : label(caption, [0, radius], { side: DOWN, size: 19 }),
          ),
        );
      },
    );
    return {
      alt: phrases(
        of.map(
          ({ value: { shaded, pieces } }) =>
            `A ${shape} in ${pieces} equal parts, with ${shaded} shaded`,
        ),
        '; ',
      ),
      shapes:
        shape === 'bar'
          ? drawn.map((bar, index) => shift([0, index * BAR.pitch], bar))
          : inRows(drawn, 18, 440),
    };
  },
);
