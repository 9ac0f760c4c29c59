import { PAPER_LIMITS } from '@study/shared';
import { z } from 'zod';
import { slugSchema, textSchema, titleSchema, topicIdSchema, uniqueBy } from '../library/fields';
import { questionSourceSchema } from '../questions/source';

const SLOT_KINDS = ['mcq', 'assertion', 'numeric', 'objective', 'written', 'case'] as const;
type SlotKind = (typeof SLOT_KINDS)[number];

/** A place in a paper for one question or one case. */
export interface Slot {
  kind: SlotKind;
  marks: number;
}

export interface SlotGroup {
  passage: string | null;
  choose: number | null;
  items: (Slot | SlotGroup)[];
}

const SLOT_LINE = new RegExp(
  `^(?:([1-9]\\d?) x )?(${SLOT_KINDS.join('|')})(?: ([1-9]\\d?(?:\\.5)?|0\\.5))?( with OR)?$`,
);
const SLOT_HELP = `Write a line such as "18 x mcq", "written 5" or "2 x written 3 with OR". The kinds are ${SLOT_KINDS.join(', ')}.`;

const repeated = <Item>(item: Item, times: number): Item[] => Array<Item>(times).fill(item);

function slotsOf(line: string): SlotGroup['items'] {
  const [, times = 1, kind, marks = 1, withOr] = SLOT_LINE.exec(line) ?? [];
  const slot = { kind: kind as SlotKind, marks: Number(marks) };
  return repeated(withOr ? { passage: null, choose: 1, items: [slot, slot] } : slot, Number(times));
}

const countSchema = z.int().min(1).max(PAPER_LIMITS.items);

function slotListSchema(depth: number): z.ZodType<SlotGroup['items']> {
  const line = z.string().regex(SLOT_LINE, SLOT_HELP).transform(slotsOf);
  const group = (): z.ZodType<SlotGroup['items']> =>
    z
      .strictObject({
        times: countSchema.default(1),
        any: countSchema.optional(),
        text: textSchema.optional(),
        parts: slotListSchema(depth - 1),
      })
      .transform(({ times, any = null, text = null, parts }) =>
        repeated({ passage: text, choose: any, items: parts }, times),
      );
  return z
    .array(depth === 0 ? line : z.union([line, group()], SLOT_HELP))
    .min(1)
    .transform((lists) => lists.flat());
}

/** Chapter titles from the syllabus. */
const chaptersSchema = z.array(titleSchema).min(1).optional();

const sectionSchema = z.strictObject({
  title: titleSchema,
  instructions: textSchema.default(''),
  any: countSchema.optional(),
  chapters: chaptersSchema,
  questions: slotListSchema(PAPER_LIMITS.groupDepth),
});

const blueprintSchema = z.strictObject({
  /** Children's past attempts hang on it, so it never changes. */
  id: slugSchema,
  title: titleSchema,
  copies: z.int().min(1).max(20).default(1),
  minutes: z.int().min(1).max(PAPER_LIMITS.minutes),
  reading: z.int().min(0).max(PAPER_LIMITS.minutes).default(0),
  marks: z.number().positive(),
  chapters: chaptersSchema,
  instructions: z.array(textSchema).default([]),
  sections: z.array(sectionSchema).min(1).max(PAPER_LIMITS.sections),
});
export type Blueprint = z.infer<typeof blueprintSchema>;

const partSchema = questionSourceSchema.refine(({ pick }) => !pick, {
  path: ['pick'],
  message: 'A part cannot be a template, since its passage is fixed.',
});

/** Parts that are always set together, usually on one passage. */
const caseSchema = z.strictObject({
  id: slugSchema,
  passage: textSchema.optional(),
  figure: z.record(z.string(), z.unknown()).optional(),
  parts: z.array(partSchema).min(1).superRefine(uniqueBy('id')),
  /** A last part with an OR. */
  either: z.array(partSchema).length(2).superRefine(uniqueBy('id')).optional(),
});
export type CaseSource = z.infer<typeof caseSchema>;

export const papersSourceSchema = z.strictObject({
  papers: z.array(blueprintSchema).min(1).superRefine(uniqueBy('id')),
  // Both are for exams only, and are listed under the topic that they test.
  questions: z
    .record(topicIdSchema, z.array(questionSourceSchema).superRefine(uniqueBy('id')))
    .default({}),
  cases: z.record(topicIdSchema, z.array(caseSchema).superRefine(uniqueBy('id'))).default({}),
});
export type PapersSource = z.infer<typeof papersSourceSchema>;
