import { z } from 'zod';

// Finished text, ready to show. The server typesets it from markup, so no TeX engine ships in the app.

/** A picture at `GET /images/:name`. Sizes are in em, so that it grows with the text around it. */
export const imageSchema = z.object({
  name: z.string(),
  width: z.number(),
  height: z.number(),
  /** The picture in words, for screen readers. */
  alt: z.string(),
});
export type RichImage = z.infer<typeof imageSchema>;

export const inlineSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('text'),
    text: z.string(),
    bold: z.literal(true).optional(),
    italic: z.literal(true).optional(),
  }),
  /** `depth` is how far the picture hangs below the baseline, in em. */
  z.object({ type: z.literal('image'), image: imageSchema, depth: z.number() }),
]);
export type Inline = z.infer<typeof inlineSchema>;

const lineSchema = z.array(inlineSchema);

export const blockSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('paragraph'), content: lineSchema }),
  z.object({ type: z.literal('heading'), content: lineSchema }),
  z.object({ type: z.literal('list'), ordered: z.boolean(), items: z.array(lineSchema) }),
  z.object({
    type: z.literal('table'),
    header: z.array(lineSchema),
    rows: z.array(z.array(lineSchema)),
  }),
  /** A figure or a displayed formula: centred, and shrunk to fit the screen. */
  z.object({ type: z.literal('image'), image: imageSchema }),
]);
export type Block = z.infer<typeof blockSchema>;

export const richTextSchema = z.array(blockSchema);
export type RichText = Block[];
