import { PALETTE } from '@study/shared';
import { inRows } from '../arrange';
import { TONES } from '../colours';
import { pictureName, whole } from '../fields';
import { defineKind, phrases } from '../kind';
import { circle, rectangle } from '../paths';
import { cellsOf, crossOut, QUIET, sheet } from '../pieces';
import { centreOf, times } from '../plane';
import { area, part, picture, solid, stroke } from '../shapes';

export const tenFrame = defineKind(
  {
    count: whole(0, 40),
    more: whole(0, 20).default(0),
    crossed: whole(0, 40).default(0),
    of: pictureName.optional(),
  },
  ({ count, more, crossed, of }) => {
    const total = count + more;
    if (crossed > total) throw new Error(`Cannot cross out ${crossed} of ${total}.`);
    const cell = total > 10 ? 36 : 56;
    const box = sheet(5 * cell, 2 * cell);
    const cells = cellsOf(box, 5, 2);
    const frames = times(Math.max(1, Math.ceil(total / 10)), (frame) => [
      part(
        'frame',
        cells.map((square) => area(rectangle(square), { ...QUIET, fill: PALETTE.white })),
        stroke(rectangle(box, 2), { width: 3 }),
      ),
      cells.slice(0, total - 10 * frame).map((square, within) => {
        const [index, at] = [10 * frame + within, centreOf(square)];
        const tone = index < count ? TONES.blue : TONES.yellow;
        const counter = of
          ? picture(of, at, cell * 0.78)
          : area(circle(at, cell * 0.34), solid(tone));
        return [
          part(index < count ? 'counters' : 'more', part(`item-${index + 1}`, counter)),
          index >= total - crossed && part('crosses', crossOut(at, cell * 0.62)),
        ];
      }),
    ]);
    return {
      alt: phrases([
        `Ten-frames holding ${count}`,
        more > 0 && `and ${more} more`,
        crossed > 0 && `${crossed} crossed out`,
      ]),
      shapes: inRows(frames, 14, 400),
    };
  },
);
