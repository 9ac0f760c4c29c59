import { z } from 'zod';
import type { Shapes } from './shapes';

export interface Sketch {
  shapes: Shapes;
  /** The figure in words. It may hold markup. */
  alt: string;
}

export interface Kind {
  schema: z.ZodType;
  sketch(written: unknown): Sketch;
}

/** A kind of figure. `draw` throws if the fields, each valid alone, make no sense together. */
export function defineKind<Fields extends z.ZodRawShape>(
  fields: Fields,
  draw: (spec: z.output<z.ZodObject<Fields>>) => Sketch,
): Kind {
  const schema = z.strictObject({ ...fields, alt: z.string().optional() });
  return {
    schema,
    sketch(written) {
      const spec = schema.parse(written) as z.output<z.ZodObject<Fields>> & { alt?: string };
      const { shapes, alt } = draw(spec);
      return { shapes, alt: spec.alt ?? alt };
    },
  };
}

/** Joins the phrases that are there. */
export const phrases = (items: (string | false | undefined)[], joint = ', '): string =>
  items.filter(Boolean).join(joint);
