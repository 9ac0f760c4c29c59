import { PALETTE } from '@study/shared';
import { TONES } from '../colours';
import { flag, whole } from '../fields';
import { defineKind } from '../kind';
import { circle } from '../paths';
import { ORIGIN, polar, times, type Point } from '../plane';
import { area, label, line, part, spot, TEXT } from '../shapes';

const RADIUS = 100;

/** The point `reach` from the centre, a `share` of the way round from 12. */
const round = (share: number, reach: number): Point => polar(ORIGIN, reach, 90 - 360 * share);

export const clock = defineKind(
  { hour: whole(0, 24), minute: whole(0, 59).default(0), minutes: flag },
  ({ hour, minute, minutes }) => ({
    alt: `A clock with its hands at ${hour % 12 || 12}:${String(minute).padStart(2, '0')}`,
    shapes: [
      part(
        'face',
        area(circle(ORIGIN, RADIUS + 3), { fill: PALETTE.white, stroke: PALETTE.sun, width: 8 }),
        times(60, (tick) =>
          line([round(tick / 60, RADIUS - (tick % 5 ? 7 : 10)), round(tick / 60, RADIUS - 4)], {
            stroke: PALETTE.muted,
            width: tick % 5 ? 1 : 2.5,
            behind: true,
          }),
        ),
        times(12, (index) =>
          label(`${index + 1}`, round((index + 1) / 12, 76), { size: 19, weight: 'bold' }),
        ),
      ),
      minutes &&
        part(
          'minutes',
          times(12, (index) =>
            label(`${index * 5}`, round(index / 12, RADIUS + 21), {
              size: TEXT.small,
              colour: TONES.blue.line,
            }),
          ),
        ),
      part(
        'hour-hand',
        line([ORIGIN, round((hour + minute / 60) / 12, 42)], { stroke: TONES.red.line, width: 7 }),
      ),
      part(
        'minute-hand',
        line([ORIGIN, round(minute / 60, 64)], {
          stroke: TONES.blue.line,
          width: 4.5,
          behind: true,
        }),
      ),
      spot(ORIGIN, PALETTE.ink, 5.5),
    ],
  }),
);
