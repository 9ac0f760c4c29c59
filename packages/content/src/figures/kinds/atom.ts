import { TONES } from '../colours';
import { list, text, whole } from '../fields';
import { defineKind, phrases } from '../kind';
import { circle } from '../paths';
import { QUIET } from '../pieces';
import { DOWN, ORIGIN, polar, sum, times } from '../plane';
import { area, label, measure, numbered, part, spot, stroke, tinted } from '../shapes';

// The school rule, which holds as far as calcium.
const CAPACITIES = [2, 8, 8, 2];
const NUCLEUS = { weight: 'bold', size: 16 } as const;

function shellsOf(electrons: number): number[] {
  const filled = CAPACITIES.map((room, index) =>
    Math.min(room, electrons - sum(CAPACITIES.slice(0, index))),
  );
  return filled.filter((count) => count > 0);
}

export const atom = defineKind(
  {
    electrons: whole(0, sum(CAPACITIES)).optional(),
    shells: list(whole(1, 32), 6).optional(),
    nucleus: text.optional(),
    label: text.optional(),
  },
  ({ electrons, shells: given, nucleus, label: caption }) => {
    const shells = given ?? (electrons === undefined ? undefined : shellsOf(electrons));
    if (!shells) throw new Error('Give electrons, or shells.');
    const words = measure(nucleus ?? '', NUCLEUS);
    const core = Math.max(20, Math.hypot(words.width, words.height - 6) / 2 + 3);
    const radiusOf = (index: number): number => core + (index + 1) * (shells.length > 3 ? 18 : 23);
    return {
      alt: phrases([caption ?? 'An atom', `with shells of ${shells.join(', ')} electrons`], ' '),
      shapes: [
        part(
          'nucleus',
          area(circle(ORIGIN, core), tinted(TONES.red)),
          label(nucleus, ORIGIN, NUCLEUS),
        ),
        numbered('shell', shells, (count, index) => {
          const ink = (index === shells.length - 1 ? TONES.purple : TONES.blue).line;
          return [
            stroke(circle(ORIGIN, radiusOf(index)), QUIET),
            times(count, (electron) =>
              spot(polar(ORIGIN, radiusOf(index), 90 - (360 * electron) / count), ink, 5),
            ),
          ];
        }),
        part(
          'label',
          label(caption, [0, radiusOf(shells.length - 1) + 4], { side: DOWN, weight: 'bold' }),
        ),
      ],
    };
  },
);
