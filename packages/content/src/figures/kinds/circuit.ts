import { z } from 'zod';
import { LEAD, SYMBOLS, type SymbolName } from '../circuit-symbols';
import { list, terse, text } from '../fields';
import { defineKind, phrases } from '../kind';
import { sum, UP } from '../plane';
import { label, line, measure, part, shift, spot, type Shapes } from '../shapes';

interface Element {
  is?: SymbolName;
  label?: string;
  parallel?: Element[][];
}

function seriesSchema(depth: number): z.ZodType<Element[]> {
  const parallel =
    depth > 0 ? list(seriesSchema(depth - 1), 4).min(2) : z.never('Branches nest at most two deep');
  const element = terse('is', {
    is: z.enum(Object.keys(SYMBOLS) as SymbolName[]).optional(),
    label: text.optional(),
    parallel: parallel.optional(),
  }).refine((given) => !given.is !== !given.parallel, 'Give either is or parallel');
  return z.preprocess((given) => [given].flat(), list(element, 6));
}

/** A stretch of circuit along y = 0, which can be drawn longer than it needs. */
interface Stretch {
  width: number;
  above: number;
  below: number;
  draw(width: number): Shapes;
}

const CAPTION = { side: UP, gap: 17, size: 16, weight: 'bold' } as const;
const JOINT = 10;

const wire = (from: number, to: number, y = 0): Shapes =>
  part(
    'wires',
    line([
      [from, y],
      [to, y],
    ]),
  );

function component({ is = 'wire', label: caption }: Element, name: string): Stretch {
  const words = measure(caption ?? '', CAPTION);
  return {
    width: Math.max(2 * LEAD + 10, words.width + 16),
    above: caption ? CAPTION.gap + words.height : 16,
    below: 16,
    draw: (width) => [
      wire(0, width / 2 - LEAD),
      wire(width / 2 + LEAD, width),
      part(name, shift([width / 2, 0], SYMBOLS[is]), label(caption, [width / 2, 0], CAPTION)),
    ],
  };
}

function inParallel(branches: Stretch[]): Stretch {
  const drops = branches.map((branch, index) =>
    index ? (branches[index - 1]?.below ?? 0) + branch.above + 4 : 0,
  );
  const half = sum(drops) / 2;
  return {
    width: Math.max(...branches.map(({ width }) => width)) + 2 * JOINT,
    above: half + (branches[0]?.above ?? 0),
    below: half + (branches.at(-1)?.below ?? 0),
    draw: (width) => [
      wire(0, JOINT),
      wire(width - JOINT, width),
      part(
        'wires',
        [JOINT, width - JOINT].map((x) => [
          line([
            [x, -half],
            [x, half],
          ]),
          spot([x, 0], undefined, 3),
        ]),
      ),
      branches.map((branch, index) =>
        shift([JOINT, sum(drops.slice(0, index + 1)) - half], branch.draw(width - 2 * JOINT)),
      ),
    ],
  };
}

function inSeries(stretches: Stretch[]): Stretch {
  const needed = sum(stretches.map(({ width }) => width));
  return {
    width: needed,
    above: Math.max(...stretches.map(({ above }) => above)),
    below: Math.max(...stretches.map(({ below }) => below)),
    draw(width) {
      const widths = stretches.map((stretch) => (stretch.width * width) / needed);
      return stretches.map((stretch, index) =>
        shift([sum(widths.slice(0, index)), 0], stretch.draw(widths[index] ?? 0)),
      );
    },
  };
}

const inWords = (elements: Element[]): string =>
  phrases(
    elements.map(({ is, label: caption, parallel }) =>
      parallel
        ? `(${parallel.map(inWords).join(' in parallel with ')})`
        : phrases([is, caption], ' '),
    ),
  );

export const circuit = defineKind(
  { top: seriesSchema(2), bottom: seriesSchema(2).optional() },
  ({ top, bottom }) => {
    const counts = new Map<string, number>();
    const nextName = (is = 'wire'): string =>
      `${is}-${counts.set(is, (counts.get(is) ?? 0) + 1).get(is)}`;
    const build = (elements: Element[]): Stretch =>
      inSeries(
        elements.map((element) =>
          element.parallel
            ? inParallel(element.parallel.map(build))
            : component(element, nextName(element.is)),
        ),
      );

    const upper = build(top);
    const lower = bottom && build(bottom);
    const width = Math.max(260, upper.width, lower?.width ?? 0);
    const drop = lower ? Math.max(100, upper.below + lower.above + 12) : 0;
    return {
      alt: `A circuit: ${inWords([...top, ...(bottom ?? [])])}`,
      shapes: [
        upper.draw(width),
        lower && shift([0, drop], lower.draw(width)),
        part(
          'wires',
          [0, width].map((x) =>
            lower
              ? line([
                  [x, 0],
                  [x, drop],
                ])
              : spot([x, 0]),
          ),
        ),
      ],
    };
  },
);
