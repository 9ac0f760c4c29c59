import { z } from 'zod';
import { richTextSchema, type RichText } from './rich-text';

// The shape of an exam paper. `Text` is markup in the catalogue and rich text on the phone.

export const PAPER_LIMITS = { sections: 12, items: 60, groupDepth: 3, minutes: 240 } as const;

export interface PaperQuestion {
  type: 'question';
  questionId: string;
  /** What it is worth in this paper. */
  marks: number;
}

/** Sub-parts, with or without a shared passage, or a choice. "OR" is any 1 of 2. */
export interface PaperGroup<Text = RichText> {
  type: 'group';
  passage: Text | null;
  /** How many of the items count. Null when all do. */
  choose: number | null;
  items: PaperItem<Text>[];
}

export type PaperItem<Text = RichText> = PaperQuestion | PaperGroup<Text>;

/** Each of its items takes the paper's next question number. */
export interface PaperSection<Text = RichText> {
  title: string;
  instructions: string;
  choose: number | null;
  items: PaperItem<Text>[];
}

export interface Paper<Text = RichText> {
  instructions: string[];
  /** Before the writing time, and on top of it. */
  readingMin: number;
  sections: PaperSection<Text>[];
}

export const halfMarksSchema = z.number().min(0).multipleOf(0.5);

const questionItemSchema = z.object({
  type: z.literal('question'),
  questionId: z.uuid(),
  marks: halfMarksSchema.positive(),
});

const chooseSchema = z.int().min(1).nullable();

function itemsSchema<Text>(text: z.ZodType<Text>, depth: number): z.ZodType<PaperItem<Text>[]> {
  const item: z.ZodType<PaperItem<Text>> =
    depth === 0
      ? questionItemSchema
      : z.discriminatedUnion('type', [
          questionItemSchema,
          z.object({
            type: z.literal('group'),
            passage: text.nullable(),
            choose: chooseSchema,
            items: itemsSchema(text, depth - 1),
          }),
        ]);
  return z.array(item).min(1).max(PAPER_LIMITS.items);
}

function paperSchemaOf<Text>(text: z.ZodType<Text>): z.ZodType<Paper<Text>> {
  const section = z.object({
    title: z.string(),
    instructions: z.string(),
    choose: chooseSchema,
    items: itemsSchema(text, PAPER_LIMITS.groupDepth),
  });
  return z.object({
    instructions: z.array(z.string()),
    readingMin: z.int().min(0).max(PAPER_LIMITS.minutes),
    sections: z.array(section).min(1).max(PAPER_LIMITS.sections),
  });
}

export const paperSchema = paperSchemaOf<RichText>(richTextSchema);
export const markupPaperSchema = paperSchemaOf(z.string());
