import { createCanvas } from '@napi-rs/canvas';
import { describe, expect, it } from 'vitest';
import { figureProblems, figureSchema, layoutFigure, type Figure, type FigureState } from '.';
import { KINDS } from './kinds';
import { EXAMPLES } from './test/examples';

const MARGIN = 12;

/** How many pixels a figure paints within its stated size, and beyond it. */
function ink(figure: Figure, state?: FigureState) {
  const { width, height, draw } = layoutFigure(figure);
  const ctx = createCanvas(width + 2 * MARGIN, height + 2 * MARGIN).getContext('2d');
  ctx.translate(MARGIN, MARGIN);
  draw(ctx, state);
  const count = (...box: [number, number, number, number]) => {
    const { data } = ctx.getImageData(...box);
    let painted = 0;
    for (let at = 3; at < data.length; at += 4) if (data[at]) painted++;
    return painted;
  };
  const inside = count(MARGIN, MARGIN, width, height);
  return { inside, outside: count(0, 0, width + 2 * MARGIN, height + 2 * MARGIN) - inside };
}

describe('the reference', () => {
  it('has an example of every kind', () => {
    expect(new Set(EXAMPLES.flatMap(Object.keys))).toEqual(new Set(Object.keys(KINDS)));
  });

  it.each(EXAMPLES.map((figure) => [Object.keys(figure)[0], figure] as const))(
    'draws its %s cleanly, within bounds even when highlighted',
    (_, figure) => {
      expect(figureProblems(figure)).toEqual([]);
      const { parts, alt } = layoutFigure(figure);
      const painted = ink(figure, {
        highlight: Object.fromEntries(parts.map((name) => [name, 1])),
      });
      expect(painted.inside).toBeGreaterThan(500);
      expect(painted.outside).toBe(0);
      expect(alt).not.toMatch(/undefined|NaN|\$/);
    },
  );
});

describe('parts', () => {
  const figure = { 'number-line': { to: 5, jumps: [{ from: 0, to: 4 }] } };

  it('are listed in painting order', () => {
    expect(layoutFigure(figure).parts).toEqual(['line', 'numbers', 'jumps', 'jump-1']);
  });

  it('draw themselves on, and hide with the part that holds them', () => {
    const [none, half, all] = [0, 0.5, 1].map(
      (shown) => ink(figure, { reveal: { 'jump-1': shown } }).inside,
    );
    expect(half).toBeGreaterThan(none!);
    expect(all).toBeGreaterThan(half!);
    expect(ink(figure, { reveal: { jumps: 0, 'jump-1': 1 } }).inside).toBe(none);
  });
});

describe('mistakes', () => {
  it('are reported at the field', () => {
    const { error } = figureSchema.safeParse({ 'number-line': { to: 5, points: [1, 'half'] } });
    expect(error?.issues).toMatchObject([{ path: ['number-line', 'points', 1, 'at'] }]);
  });

  it.each<[Figure, RegExp]>([
    [{ numberline: {} }, /Did you mean "number-line"/],
    [{ clock: { hour: 3, colour: 'red' } }, /Unrecognized key.*colour/],
    [{ pictures: { of: 'apple' } }, /no picture named "apple".*red-apple/],
    [{ 'number-line': { to: 5, points: ['13/2'] } }, /6.5 is off the line/],
    [{ geometry: { points: { A: [0, 0], B: [1, 0] }, segments: ['AC'] } }, /needs the point C/],
    [{ graph: { x: [0, 1], y: [0, 1], curves: ['evaluate(1)'] } }, /cannot use "evaluate"/],
    [{ graph: { x: [0, 1], y: [0, 1], curves: ['x.constructor'] } }, /only arithmetic/],
    [{ journal: { entries: [{ debit: { Cash: 5 }, credit: { Sales: 6 } }] } }, /does not balance/],
    [{ molecule: { chain: 'C=C#C' } }, /Carbon 2 .* 5 bonds/],
    [
      {
        drawing: {
          shapes: [
            { text: 'a', at: [0, 0] },
            { text: 'b', at: [2, 0] },
          ],
        },
      },
      /"a" and "b" overlap/,
    ],
    [
      {
        drawing: {
          shapes: [
            { text: 'a', at: [0, 0] },
            {
              line: [
                [-9, 0],
                [9, 0],
              ],
            },
          ],
        },
      },
      /runs through/,
    ],
    [
      {
        drawing: {
          shapes: [
            { text: 'a', at: [0, 0] },
            { text: 'b', at: [900, 0] },
          ],
        },
      },
      /a phone cannot read/,
    ],
  ])('%j is explained', (figure, message) => {
    expect(figureProblems(figure).join()).toMatch(message);
  });
});
