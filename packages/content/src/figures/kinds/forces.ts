import { z } from 'zod';
import { TONES, toneOf } from '../colours';
import { colour, flag, list, number, pictureName, positive, text } from '../fields';
import { defineKind, phrases } from '../kind';
import { angleMark } from '../marks';
import { polygon } from '../paths';
import { QUIET } from '../pieces';
import { heading, move, normal, ORIGIN, polar, times, type Point } from '../plane';
import { area, arrow, label, line, numbered, part, picture, tinted, type Shapes } from '../shapes';

const HALF = 32;
const LONGEST = { across: 100, upright: 62 };

const way = z.enum(['right', 'up', 'left', 'down', 'up-slope', 'normal', 'down-slope']);
const force = z.strictObject({
  to: z.union([way, number], `Expected an angle, or one of ${way.options.join(', ')}`),
  size: positive.default(1),
  label: text.optional(),
  push: flag,
  dashed: flag,
  colour,
});

function groundAt(slope: number, name?: string): Shapes {
  const along = (length: number): Point => polar(polar(ORIGIN, HALF, slope - 90), length, slope);
  const [foot, top] = [along(-150), along(slope ? 100 : 150)];
  if (!slope)
    return [
      times(25, (step) =>
        line([along(12 * step - 140), move(along(12 * step - 140), [-7, 8])], {
          ...QUIET,
          behind: true,
        }),
      ),
      line([foot, top], { behind: true }),
    ];
  const corner: Point = [top[0], foot[1]];
  return [
    area(polygon([foot, top, corner]), { ...tinted(TONES.brown), behind: true }),
    name && angleMark(top, foot, corner, { tone: TONES.brown, label: name }),
  ];
}

export const forces = defineKind(
  {
    on: pictureName.optional(),
    text: text.optional(),
    ground: flag,
    slope: number.pipe(z.number().min(0).max(60)).default(0),
    'slope-label': text.optional(),
    arrows: list(force, 8),
  },
  ({ on, text: words, ground, slope, 'slope-label': slopeLabel, arrows }) => {
    const angles = {
      right: 0,
      up: 90,
      left: 180,
      down: 270,
      'up-slope': slope,
      normal: slope + 90,
      'down-slope': slope + 180,
    };
    const all = arrows.map((item) => ({
      ...item,
      angle: typeof item.to === 'number' ? item.to : angles[item.to],
    }));
    // One scale for all, so that lengths compare as the forces do.
    const scale = Math.min(
      ...all.map(
        ({ angle, size }) =>
          (Math.abs(heading(angle)[1]) > 0.8 ? LONGEST.upright : LONGEST.across) / size,
      ),
    );
    const corners = times(4, (index) => polar(ORIGIN, HALF * Math.SQRT2, slope + 45 + 90 * index));
    const drawn = numbered('force', all, (item, index) => {
      const along = heading(item.angle);
      const fellows = all.filter((other) => other.angle === item.angle && other.push === item.push);
      const lane = move(
        ORIGIN,
        normal(along),
        -26 * (fellows.indexOf(item) - (fellows.length - 1) / 2),
      );
      const outward = move(ORIGIN, along, item.push ? -1 : 1);
      const edge = HALF / Math.max(...heading(item.angle - slope).map(Math.abs)) + 2;
      const [near, far] = [
        move(lane, outward, edge),
        move(lane, outward, edge + Math.max(18, item.size * scale)),
      ];
      const ink = toneOf(item.colour, index).line;
      return [
        arrow(item.push ? far : near, item.push ? near : far, {
          stroke: ink,
          width: item.dashed ? 2.5 : 4,
          dashed: item.dashed,
        }),
        label(item.label, far, {
          side: outward,
          movable: true,
          weight: 'bold',
          colour: ink,
          maxWidth: 84,
        }),
      ];
    });
    return {
      alt: `Forces on ${on ? `a :${on}:` : 'a block'}: ${phrases(arrows.map((item) => phrases([item.label, `towards ${item.to}`], ' ')))}`,
      shapes: [
        (ground ?? slope > 0) && part('ground', groundAt(slope, slopeLabel)),
        part(
          'body',
          on
            ? picture(on, ORIGIN, 2 * HALF + 4)
            : [
                area(polygon(corners), tinted(TONES.yellow)),
                label(words, ORIGIN, { weight: 'bold', maxWidth: 58 }),
              ],
        ),
        part('forces', drawn),
      ],
    };
  },
);
