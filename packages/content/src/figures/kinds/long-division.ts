import { TONES } from '../colours';
import { flag, whole } from '../fields';
import { defineKind } from '../kind';
import { bend } from '../paths';
import { LEFT, type Point } from '../plane';
import { label, line, numbered, part, stroke, type Shapes } from '../shapes';

const [COLUMN, ROW] = [20, 28];
const DIGIT = { size: 22, weight: 'bold' } as const;

const cell = (column: number, row: number): Point => [column * COLUMN, row * ROW];

/** A number whose last digit is in `column`. */
function written(value: number, column: number, row: number, colour?: string): Shapes {
  const digits = [...String(value)].reverse();
  return digits.map((digit, back) => label(digit, cell(column - back, row), { ...DIGIT, colour }));
}

export const longDivision = defineKind(
  { divide: whole(1, 999_999), by: whole(1, 999), solved: flag },
  ({ divide, by, solved }) => {
    const digits = [...String(divide)].map(Number);
    const end = digits.length - 1;
    let rest = 0;
    const steps = digits.flatMap((digit, column) => {
      const held = rest * 10 + digit;
      rest = held % by;
      const hasStarted = Math.floor(divide / 10 ** (end - column)) >= by || column === end;
      return hasStarted ? [{ column, goes: Math.floor(held / by), rest }] : [];
    });
    return {
      alt: `${divide} ÷ ${by}${solved ? ` = ${Math.floor(divide / by)}, remainder ${divide % by}` : ''}`,
      shapes: [
        part(
          'sum',
          written(divide, end, 0),
          label(`${by}`, cell(-1, 0), { ...DIGIT, side: LEFT }),
          stroke(bend(cell(-1, 0.5), cell(-0.45, 0), cell(-1, -0.55))),
          line([cell(-1, -0.55), cell(end + 0.7, -0.55)]),
        ),
        solved &&
          numbered('step', steps, ({ column, goes, rest: left }, index) => {
            const row = 2.1 * index + 1;
            const start = column - String(goes * by).length;
            return [
              written(goes, column, -1.1, TONES.blue.line),
              label('−', cell(start, row), DIGIT),
              written(goes * by, column, row),
              line([cell(start - 0.3, row + 0.55), cell(column + 0.6, row + 0.55)], { width: 1.5 }),
              written(left, column, row + 1.1, column === end ? TONES.red.line : undefined),
              column < end &&
                written(digits[column + 1] ?? 0, column + 1, row + 1.1, TONES.purple.line),
            ];
          }),
      ],
    };
  },
);
