import { closest } from 'fastest-levenshtein';
import { z } from 'zod';
import type { Canvas2D } from '../drawing';
import { parseInline } from '../markup';
import { arrange, boundsOf, obstaclesOf, type Placed } from './arrange';
import type { Kind } from './kind';
import { KINDS } from './kinds';
import { GLOW, paint, type FigureState } from './paint';
import { grow, sizeOf } from './plane';
import { TEXT } from './shapes';

/** As written: one key, the kind, which holds that kind's fields. */
export type Figure = Record<string, unknown>;

export interface FigureLayout {
  /** In points on a phone, margin included. */
  width: number;
  height: number;
  alt: string;
  /** What a lesson can reveal or highlight, in painting order. */
  parts: string[];
  /** The size of its smallest text, in the same units; Infinity if it has none. */
  smallestText: number;
  /** Draws from (0, 0) to (width, height), on whatever background is there. */
  draw(ctx: Canvas2D, state?: FigureState): void;
}

const PHONE_WIDTH = 340;
const SMALLEST_READABLE = 10;
const MAX_SIDE = 2000;

const kinds = new Map<string, Kind>(Object.entries(KINDS));

/** Checks a figure and leaves it as written. */
export const figureSchema: z.ZodType<Figure, Figure> = z
  .record(z.string(), z.unknown(), 'A figure is a kind with its fields, such as { clock: { … } }')
  .superRefine((figure, context) => {
    const report = (message: string, path: PropertyKey[] = []): void =>
      context.addIssue({ code: 'custom', message, path });
    const [name, ...others] = Object.keys(figure);
    if (name === undefined || others.length > 0) {
      return report(
        `A figure has one key, its kind. Found: ${Object.keys(figure).join(', ') || 'none'}`,
      );
    }
    const kind = kinds.get(name);
    if (!kind) {
      const near = closest(name, [...kinds.keys()]);
      return report(`There is no kind of figure named "${name}". Did you mean "${near}"?`, [name]);
    }
    for (const issue of kind.schema.safeParse(figure[name]).error?.issues ?? []) {
      report(issue.message, [name, ...issue.path]);
    }
  });

function plainWords(markup: string): string {
  const words = parseInline(markup).map((run) => {
    if (run.type === 'text') return run.text;
    if (run.type === 'picture') return run.name.replaceAll('-', ' ');
    if (run.type === 'blank') return 'blank';
    return run.tex
      .replace(/\\d?frac\{(.*?)\}\{(.*?)\}/g, '$1/$2')
      .replace(/\\(ce|text)|[\\{}]/g, '');
  });
  return words.join('');
}

/** The figure's shapes, measured. Throws, saying why, if it cannot be drawn. */
export function arrangeFigure(figure: Figure): { placed: Placed[]; alt: string } {
  const faults = figureSchema.safeParse(figure).error?.issues ?? [];
  const [name = ''] = Object.keys(figure);
  const kind = kinds.get(name);
  if (!kind || faults.length > 0) {
    const lines = faults.map(({ path, message }) => `${path.join('.') || 'figure'}: ${message}`);
    throw new Error(lines.join('; '));
  }
  const { shapes, alt } = kind.sketch(figure[name]);
  const placed = arrange(shapes);
  if (placed.length === 0) throw new Error(`This ${name} figure has nothing to draw.`);
  if (!sizeOf(boundsOf(placed)).every((side) => side < MAX_SIDE)) {
    throw new Error(`This ${name} figure is too large to draw. Check its numbers, or split it.`);
  }
  return { placed, alt };
}

function layoutOf({ placed, alt }: { placed: Placed[]; alt: string }): FigureLayout {
  const bounds = grow(boundsOf(placed), GLOW + 1);
  const [width, height] = sizeOf(bounds);
  const labels = placed.filter((shape) => shape.type === 'label');
  return {
    width: Math.ceil(width),
    height: Math.ceil(height),
    alt: plainWords(alt),
    parts: [...new Set(placed.flatMap((shape) => shape.parts ?? []))],
    smallestText: Math.min(...labels.map((label) => label.size ?? TEXT.normal)),
    draw(ctx, state = {}) {
      ctx.save();
      ctx.translate(-bounds.left, -bounds.top);
      paint(ctx, placed, state);
      ctx.restore();
    },
  };
}

/** Throws, saying why, if the figure cannot be drawn. */
export function layoutFigure(figure: Figure): FigureLayout {
  return layoutOf(arrangeFigure(figure));
}

function collisions(placed: Placed[]): string[] {
  return placed.flatMap((shape, index) => {
    if (shape.type !== 'label') return [];
    return obstaclesOf(shape, placed).flatMap((other) => {
      if (other.type === 'path') return `A line runs through the label "${shape.text}".`;
      if (other.type === 'picture') return `The label "${shape.text}" covers the ${other.name}.`;
      const isFirst = index < placed.indexOf(other);
      return isFirst ? `The labels "${shape.text}" and "${other.text}" overlap.` : [];
    });
  });
}

/** Why a figure does not draw, or would be hard to read. Empty if it is good. */
export function figureProblems(figure: Figure): string[] {
  try {
    const arranged = arrangeFigure(figure);
    const { width, smallestText } = layoutOf(arranged);
    const widest = Math.floor((smallestText * PHONE_WIDTH) / SMALLEST_READABLE);
    const problems = new Set(collisions(arranged.placed));
    if (width > widest) {
      problems.add(
        `The figure is ${width} wide; past ${widest} a phone cannot read it. Show less.`,
      );
    }
    return [...problems];
  } catch (error) {
    return [(error as Error).message];
  }
}
