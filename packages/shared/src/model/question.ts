import { z } from 'zod';
import { richTextSchema } from './rich-text';

export const QUESTION_TYPES = ['mcq', 'numeric', 'subjective'] as const;
export type QuestionType = (typeof QUESTION_TYPES)[number];

/** Difficulty 1–2, 3 and 4–5. */
export const BANDS = ['easy', 'medium', 'hard'] as const;
export type Band = (typeof BANDS)[number];

/** What a typed answer must look like, beyond having the key's value. */
export const answerFormSchema = z.object({
  /** Shown beside the answer box. The child may type it, and need not. */
  unit: z.string().optional(),
  /** The question asks for this many decimal places, and the key is rounded to them. */
  decimals: z.int().min(0).optional(),
  lowestTerms: z.literal(true).optional(),
});
export type AnswerForm = z.infer<typeof answerFormSchema>;

/** All that a child may see of a question before answering it in an exam. */
export const questionPromptSchema = z.object({
  id: z.uuid(),
  /** A sub-topic's questions count for its topic. */
  topicId: z.uuid(),
  type: z.enum(QUESTION_TYPES),
  marks: z.number(),
  stem: richTextSchema,
  /** Empty unless the type is `mcq`. Already shuffled. */
  options: z.array(richTextSchema),
  form: answerFormSchema,
  /** What to say aloud to a child who cannot read yet. Set for KG–2. */
  spoken: z.object({ stem: z.string(), options: z.array(z.string()) }).nullable(),
  sourceYear: z.int().nullable(),
});
export type QuestionPrompt = z.infer<typeof questionPromptSchema>;

/** A question with its key and teaching. It never changes: an edit makes a new one. */
export const questionSchema = questionPromptSchema.extend({
  /** Shared by the variants of one template, and by the revisions of one written question. */
  familyId: z.uuid(),
  difficulty: z.int().min(1).max(5),
  /** An option's index from 0, or an exact number such as `-3/4`. Null if subjective. */
  answerKey: z.string().nullable(),
  hint: richTextSchema,
  solution: richTextSchema,
  /** Known wrong responses, written like `answerKey`, each with what went wrong. */
  slips: z.array(z.object({ response: z.string(), why: richTextSchema })),
  /** How a subjective answer earns its marks. */
  scheme: z.array(z.object({ step: richTextSchema, marks: z.number() })),
  /** The part of a lesson that teaches it. */
  scene: z.object({ lessonId: z.uuid(), sceneId: z.string() }).nullable(),
});
export type Question = z.infer<typeof questionSchema>;
