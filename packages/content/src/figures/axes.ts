import { PALETTE } from '@study/shared';
import { numeral } from './fields';
import { QUIET } from './pieces';
import { DOWN, LEFT, times, type Point } from './plane';
import { label, line, measure, part, TEXT, type Shapes } from './shapes';

export const GRID_LINE = { stroke: PALETTE.hairline, width: 1, behind: true } as const;
export const TICK_LABEL = { size: TEXT.small, colour: PALETTE.muted, gap: 4 } as const;
const AXIS_TITLE = { size: TEXT.small, weight: 'bold' } as const;
const MAX_TICKS = 40;

/** The smallest of 1, 2, 5, 10, 20… that cuts `range` into at most `most` steps. */
export function roundStep(range: number, most: number): number {
  const power = 10 ** Math.floor(Math.log10(range / most));
  return power * ([1, 2, 5].find((step) => range / (step * power) <= most + 1e-9) ?? 10);
}

/** The multiples of `step` from `low` to `high`. */
export function ticksOf(low: number, high: number, step: number): number[] {
  const first = Math.ceil(low / step - 1e-9);
  const count = Math.floor(high / step + 1e-9) - first + 1;
  if (count > MAX_TICKS)
    throw new Error(`A step of ${step} makes more than ${MAX_TICKS} marks on an axis.`);
  return times(count, (index) => (first + index) * step);
}

export interface ChartFrame {
  shapes: Shapes;
  /** The height on the page of a value. */
  yOf(value: number): number;
  /** The middle of a category. */
  xOf(index: number): number;
  slot: number;
}

interface ChartOptions {
  names: string[];
  step?: number;
  'x-title'?: string;
  'y-title'?: string;
}

const CHART = { width: 300, height: 160 };

/** The scale, grid, category names and titles of a bar or line chart. */
export function chartFrame(chart: ChartOptions, values: number[]): ChartFrame {
  const { names, step: asked, 'x-title': xTitle, 'y-title': yTitle } = chart;
  const [least, most] = [Math.min(0, ...values), Math.max(0, ...values)];
  const range = most - least || 1;
  const step = asked ?? Math.max(roundStep(range, 7), values.every(Number.isInteger) ? 1 : 0);
  const low = Math.floor(least / step) * step;
  const high = Math.max(low + step, Math.ceil(most / step) * step);
  const ticks = ticksOf(low, high, step);
  const height = Math.max(CHART.height, 15 * ticks.length);
  const yOf = (value: number): number => (height * (high - value)) / (high - low);

  const longestWord = Math.max(
    ...names.map((name) => measure(name, { ...TICK_LABEL, maxWidth: 0 }).width),
  );
  const slot = Math.max(CHART.width / names.length, longestWord + 5);
  const width = slot * names.length;
  const xOf = (index: number): number => (index + 0.5) * slot;
  const nameStyle = { ...TICK_LABEL, colour: PALETTE.ink, side: DOWN, maxWidth: slot - 4 };
  const namesHeight = Math.max(...names.map((name) => measure(name || '0', nameStyle).height));
  const scaleWidth = Math.max(...ticks.map((tick) => measure(numeral(tick), TICK_LABEL).width));
  const across = (value: number): Point[] => [
    [0, yOf(value)],
    [width, yOf(value)],
  ];
  const shapes = part(
    'axes',
    ticks.map((tick) => [
      line(across(tick), GRID_LINE),
      label(numeral(tick), [-2, yOf(tick)], { ...TICK_LABEL, side: LEFT }),
    ]),
    line(
      [
        [0, -6],
        [0, height],
      ],
      QUIET,
    ),
    line(across(0), QUIET),
    names.map((name, index) => label(name, [xOf(index), height + 2], nameStyle)),
    label(xTitle, [width / 2, height + namesHeight], { ...AXIS_TITLE, side: DOWN, gap: 8 }),
    label(yTitle, [-scaleWidth - 6, height / 2], {
      ...AXIS_TITLE,
      side: LEFT,
      upright: true,
      maxWidth: height + 30,
    }),
  );
  return { shapes, xOf, yOf, slot };
}
