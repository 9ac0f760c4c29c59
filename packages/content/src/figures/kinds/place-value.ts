import { inRows } from '../arrange';
import { TONES, type Tone } from '../colours';
import { flag, whole } from '../fields';
import { defineKind, phrases } from '../kind';
import { polygon, rectangle } from '../paths';
import { cellsOf, sheet, tray } from '../pieces';
import { DOWN, times, type Point } from '../plane';
import { area, label, part, shift, solid, stroke, type Shapes } from '../shapes';

const UNIT = 6.5;
const SIDE = 10 * UNIT;
const HEIGHT = 130;

function slab(columns: number, rows: number, tone: Tone, unit = UNIT): Shapes {
  const box = sheet(columns * unit, rows * unit);
  return [
    area(rectangle(box), { ...solid(tone), width: 1.5 }),
    stroke(
      cellsOf(box, columns, rows)
        .map((cell) => rectangle(cell))
        .join(''),
      { stroke: tone.line, width: 0.4 },
    ),
  ];
}

function cube(tone: Tone): Shapes {
  const faces: Point[][] = [
    [
      [0, 0],
      [12, -12],
      [SIDE + 12, -12],
      [SIDE, 0],
    ],
    [
      [SIDE, 0],
      [SIDE + 12, -12],
      [SIDE + 12, SIDE - 12],
      [SIDE, SIDE],
    ],
  ];
  return shift(
    [0, 12],
    faces.map((face) => area(polygon(face), { ...solid(tone), width: 1.5 })),
    slab(10, 10, tone),
  );
}

interface Place {
  name: 'thousands' | 'hundreds' | 'tens' | 'ones';
  tone: Tone;
  /** Of the pile, for a count of blocks. */
  size(count: number): Point;
  block(index: number, tone: Tone): Shapes;
}

const PLACES: Place[] = [
  {
    name: 'thousands',
    tone: TONES.purple,
    size: (count) => [SIDE + 12 + 7 * (count - 1), SIDE + 12 + 5 * (count - 1)],
    block: (index, tone) => shift([7 * index, 5 * index], cube(tone)),
  },
  {
    name: 'hundreds',
    tone: TONES.green,
    size: (count) => [SIDE + 6 * (count - 1), SIDE + 6 * (count - 1)],
    block: (index, tone) => shift([6 * index, 6 * index], slab(10, 10, tone)),
  },
  {
    name: 'tens',
    tone: TONES.blue,
    size: (count) => [13 * count - 5, 80],
    block: (index, tone) => shift([13 * index, 0], slab(1, 10, tone, 8)),
  },
  {
    name: 'ones',
    tone: TONES.yellow,
    size: (count) => [15 * Math.ceil(count / 5) - 5, 15 * Math.min(5, count) - 5],
    block: (index, tone) =>
      shift([15 * Math.floor(index / 5), 15 * (index % 5)], slab(1, 1, tone, 10)),
  },
];

export const placeValue = defineKind(
  { number: whole(0, 9999), digits: flag },
  ({ number, digits }) => {
    const counts = [...String(number).padStart(2, '0')].map(Number);
    const places = PLACES.slice(-counts.length).map((place, index) => ({
      ...place,
      count: counts[index] ?? 0,
    }));
    const columns = places.map(({ name, tone, count, ...pile }) => {
      const [width, height] = pile.size(count);
      const box = sheet(Math.max(64, name.length * 9, width + 16), HEIGHT);
      const foot: Point = [box.right / 2, HEIGHT];
      return part(
        name,
        tray(box, tone),
        shift(
          [(box.right - width) / 2, (HEIGHT - height) / 2],
          times(count, (index) => pile.block(index, tone)),
        ),
        label(name, foot, { side: DOWN, gap: 4, colour: tone.line, weight: 'bold' }),
        digits &&
          part(
            'digits',
            label(`${count}`, foot, { side: DOWN, gap: 24, size: 32, weight: 'bold' }),
          ),
      );
    });
    return {
      alt: `Blocks: ${phrases(places.map(({ name, count }) => `${count} ${name}`))}`,
      shapes: inRows(columns, 8),
    };
  },
);
