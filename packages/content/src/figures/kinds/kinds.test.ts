import { expect, it } from 'vitest';
import { arrangeFigure, layoutFigure, type Figure } from '../figure';
import { bearing, distance } from '../plane';

const shapesIn = (figure: Figure, part: string) =>
  arrangeFigure(figure).placed.filter(({ parts }) => parts?.includes(part));
const linesIn = (figure: Figure, part: string) =>
  shapesIn(figure, part).flatMap((shape) => (shape.type === 'path' ? shape.strokes : []));
const wordsIn = (figure: Figure, part: string) =>
  shapesIn(figure, part).flatMap((shape) => (shape.type === 'label' ? [shape.text] : []));

it.each([
  ['convex-lens', 15, 30, -2, 'real, inverted and enlarged'],
  ['convex-lens', 5, -10, 2, 'virtual, erect and enlarged'],
  ['concave-lens', 10, -5, 0.5, 'virtual, erect and diminished'],
  ['concave-mirror', 20, -20, -1, 'real, inverted and the same size'],
  ['convex-mirror', 10, 5, 0.5, 'virtual, erect and diminished'],
  ['plane-mirror', 7, 7, 1, 'virtual, erect and the same size'],
])('a %s of focal length 10 images an object at %d to %d', (through, object, v, m, nature) => {
  const figure = { rays: { through, focal: 10, object } };
  const [source, image] = ['object', 'image'].map((part) => linesIn(figure, part)[0]![1]!);
  expect((image![0] / source![0]) * -object).toBeCloseTo(v, 1);
  expect(image![1] / source![1]).toBeCloseTo(m, 2);
  expect(layoutFigure(figure).alt).toContain(nature);
});

it("bends a ray by Snell's law, and lets it leave a slab parallel", () => {
  const legs = linesIn({ refraction: { at: 'slab', angle: 60, index: Math.sqrt(3) } }, 'rays');
  expect(legs.map(([from, to]) => Math.round(bearing(from!, to!) + 90))).toEqual([60, 30, 60]);
});

it("draws an angle's arc from one arm to the other", () => {
  const points = { B: [0, 0], C: [4, 0], A: { from: 'B', angle: 50, length: 4 } };
  const arc = linesIn({ geometry: { points, angles: ['ABC'] } }, 'angle-ABC').at(-1)!;
  expect(bearing([0, 0], arc[0]!)).toBeCloseTo(0, 1);
  expect(bearing([0, 0], arc.at(-1)!)).toBeCloseTo(50, 1);
  for (const point of arc) expect(distance([0, 0], point)).toBeCloseTo(21, 1);
});

it('breaks a curve where it leaps', () => {
  expect(
    linesIn({ graph: { x: [-3, 3], y: [-4, 4], curves: ['tan(x)'] } }, 'curve-1'),
  ).toHaveLength(3);
});

it('regroups across a zero, and carries out of the last column', () => {
  const working = (sum: object) =>
    wordsIn({ 'column-sum': { ...sum, solved: true } }, 'answer').join(' ');
  expect(working({ subtract: [503, 278] })).toBe('5 2 2 13 9 4');
  expect(working({ add: [75, '48'] })).toBe('3 2 1 1 1');
});

it('keeps a fraction as written', () => {
  const figure = { fraction: { of: '1 2/4' } };
  expect(linesIn(figure, 'shaded-1')).toHaveLength(6);
  expect(layoutFigure(figure).alt).toBe('A bar in 4 equal parts, with 6 shaded');
});

it('fills shells, and gives carbon its hydrogens', () => {
  expect(layoutFigure({ atom: { electrons: 19 } }).alt).toContain('2, 8, 8, 1');
  expect(wordsIn({ molecule: { chain: 'C-C=C' } }, 'hydrogens')).toHaveLength(6);
});

it('totals an account in Indian grouping', () => {
  const account = {
    title: 'Cash',
    left: [
      ['To Capital', '1,20,000'],
      ['To Sales', 0.5],
    ],
    right: [['By Balance', '?']],
    total: true,
  };
  expect(wordsIn({ account }, 'total')).toEqual(['1,20,000.50', '1,20,000.50']);
});
