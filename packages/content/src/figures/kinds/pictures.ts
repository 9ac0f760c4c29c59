import { PALETTE } from '@study/shared';
import { inRows } from '../arrange';
import { toneOf } from '../colours';
import { colour, flag, list, pictureName, terse, text, whole } from '../fields';
import { defineKind, phrases } from '../kind';
import { circle } from '../paths';
import { cellsOf, crossOut, sheet, tray } from '../pieces';
import { centreOf, DOWN, grow, move, ORIGIN, sum } from '../plane';
import { area, label, part, picture, shift, type Shapes } from '../shapes';

const groupFields = {
  count: whole(0, 50).default(1),
  of: pictureName.optional(),
  crossed: whole(0, 50).default(0),
  label: text.optional(),
  colour,
};

function columnsFor(count: number, groups: number): number {
  if (count > 20) return 10;
  if (groups === 1 || count > 9) return Math.max(1, Math.min(count, 5));
  return Math.max(1, Math.ceil(Math.sqrt(count)));
}

export const pictures = defineKind(
  {
    ...groupFields,
    groups: list(terse('count', groupFields), 10).optional(),
    between: text.optional(),
    columns: whole(1, 10).optional(),
    numbered: flag,
  },
  ({ groups: written, between, columns, numbered, ...single }) => {
    const groups = (written ?? [single]).map((group) => {
      const of = group.of ?? single.of;
      if (!of) throw new Error('Say which picture to draw, as in "of: mango".');
      if (group.crossed > group.count)
        throw new Error(`Cannot cross out ${group.crossed} of ${group.count}.`);
      return { ...group, of, columns: columns ?? columnsFor(group.count, written?.length ?? 1) };
    });
    const across = sum(groups.map((group) => group.columns));
    const cell = Math.max(
      38,
      Math.min(across === 1 ? 110 : 66, (370 - 36 * groups.length) / across),
    );

    const drawn = groups.map((group, index): Shapes => {
      const earlier = sum(groups.slice(0, index).map(({ count }) => count));
      const rows = Math.max(1, Math.ceil(group.count / group.columns));
      const box = sheet(group.columns * cell, rows * (cell + (numbered ? 24 : 0)));
      const places = cellsOf(box, group.columns, rows)
        .slice(0, group.count)
        .map((place) => move(centreOf(place), [0, numbered ? -12 : 0]));
      const tone = toneOf(group.colour, index);
      const items = places.map((at, within) => {
        const count = earlier + within + 1;
        const badge = move(at, [0, cell / 2 + 10]);
        return [
          part(`item-${count}`, picture(group.of, at, cell - 6)),
          numbered &&
            part(
              'numbers',
              part(
                `number-${count}`,
                area(circle(badge, 12.5), { fill: PALETTE.white }),
                label(`${count}`, badge, { weight: 'bold', size: 18, colour: tone.line }),
              ),
            ),
        ];
      });
      const caption = {
        side: DOWN,
        weight: 'bold',
        size: 19,
        maxWidth: Math.max(110, box.right),
      } as const;
      return shift(
        [0, -box.bottom / 2],
        part(
          `group-${index + 1}`,
          tray(grow(box, 7), tone),
          items,
          part(
            'crosses',
            places.slice(group.count - group.crossed).map((at) => crossOut(at, cell * 0.65)),
          ),
          part(`label-${index + 1}`, label(group.label, [box.right / 2, box.bottom + 7], caption)),
        ),
      );
    });
    const sign = part('signs', label(between, ORIGIN, { size: 30, weight: 'bold' }));
    return {
      alt: phrases(
        groups.map(({ count, of, crossed }) =>
          phrases([`${count} × :${of}:`, crossed > 0 && `${crossed} crossed out`]),
        ),
        '; ',
      ),
      shapes: inRows(
        drawn.flatMap((group, index) => (index ? [sign, group] : [group])),
        10,
        440,
      ),
    };
  },
);
