import { z } from 'zod';
import { slugSchema, textSchema } from '../library/fields';
import { keyMistakes } from './source-rules';

// Maps become lists or text here, because the database forgets the order of a template's keys.

export const VERDICTS = ['explains', 'unrelated', 'only-assertion', 'only-reason'] as const;

/** Its shape is left to the check, since a template's figure is whole only once it is filled in. */
const figureSchema = z.record(z.string(), z.unknown()).transform((map) => JSON.stringify(map));

const marksSchema = z.coerce.number().positive().multipleOf(0.5).max(20);

/** What went wrong. A stray comma or colon leaves a scrap here, so it must be a sentence. */
const whySchema = z.string().trim().regex(/\s/, 'Say what went wrong in a sentence.');

const figureOptionSchema = z.strictObject({ figure: figureSchema, why: whySchema.optional() });

export interface Option {
  text?: string;
  /** As JSON. */
  figure?: string;
  why?: string;
}

const bareSchema = textSchema.transform((text): Option => ({ text }));
const explainedSchema = z
  .record(z.string(), whySchema)
  .transform((map) => Object.entries(map).map(([text, why]): Option => ({ text, why })));

/** `{ mistake: why }`, or a list in which only some mistakes have a why. */
const mistakesSchema = z.union([
  explainedSchema,
  z
    .array(z.union([bareSchema, figureOptionSchema, explainedSchema]))
    .transform((items): Option[] => items.flat()),
]);

export type Choice = string | Choice[];
const choiceSchema: z.ZodType<Choice> = z.lazy(() =>
  z.union([z.literal(''), textSchema, z.array(choiceSchema)]),
);

/** YAML reads `[hcf(a, b), 2]` as a list, cut at every comma, so it is joined up again. */
const expressionSchema = z.union([textSchema, z.array(choiceSchema).transform(listExpression)]);

function listExpression(choice: Choice): string {
  return Array.isArray(choice) ? `[${choice.map(listExpression).join(', ')}]` : choice;
}

const fieldsSchema = z.strictObject({
  /** Names the question's family within its topic, so it never changes. */
  id: slugSchema,
  difficulty: z.int().min(1).max(5),
  scene: textSchema.optional(),
  marks: marksSchema.optional(),

  pick: z
    .record(z.string(), z.union([z.string(), z.array(choiceSchema).min(1)]))
    .transform((map) =>
      Object.entries(map).map(([names, from]) => ({ names: names.split(/[\s,]+/), from })),
    )
    .optional(),
  let: z
    .record(z.string(), expressionSchema)
    .transform((map) => Object.entries(map).map(([name, expression]) => ({ name, expression })))
    .optional(),
  /** A condition, or a list of them. */
  where: expressionSchema.optional(),
  /** Shows three quarters as a fraction, not as 0.75. */
  fractions: z.literal(true).optional(),

  ask: textSchema.optional(),
  figure: figureSchema.optional(),
  say: textSchema.optional(),

  answer: textSchema.optional(),
  unit: textSchema.optional(),
  decimals: z.int().min(0).max(10).optional(),
  lowest: z.literal(true).optional(),
  slips: mistakesSchema.optional(),
  /** Offers the answer and its slips as options. Text is how to show each `«option»`. */
  choose: z.union([z.literal(true), z.string().includes('option')]).optional(),
  check: expressionSchema.optional(),

  right: z.union([bareSchema, figureOptionSchema.transform((option): Option => option)]).optional(),
  wrong: mistakesSchema.optional(),

  assertion: textSchema.optional(),
  reason: textSchema.optional(),
  verdict: z.enum(VERDICTS).optional(),

  scheme: z
    .record(z.string(), marksSchema)
    .transform((map) => Object.entries(map).map(([step, marks]) => ({ step, marks })))
    .optional(),

  hint: textSchema.optional(),
  /** For a subjective question, the model answer. */
  solution: textSchema,
});
export type QuestionSource = z.infer<typeof fieldsSchema>;

/** A question with `pick` is a template. One without is a written question. */
export const questionSourceSchema = fieldsSchema.superRefine(
  (source, context) => {
    for (const { key, message } of keyMistakes(source)) {
      context.addIssue({ code: 'custom', path: [key], message });
    }
  },
  { when: ({ issues }) => issues.length === 0 },
);
