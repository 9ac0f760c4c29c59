import { z } from 'zod';

/** YAML reads `5` and `true` as a number and a truth value. Here they are words like any other. */
const scalarSchema = z.union([z.string(), z.number(), z.boolean()]).transform(String);

export const textSchema = scalarSchema.pipe(
  z.string().trim().min(1, 'Write something here.').max(20_000),
);

export const titleSchema = scalarSchema.pipe(z.string().trim().min(1).max(160));

export const slugSchema = scalarSchema.pipe(
  z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Use small letters, digits and hyphens.'),
);

export const topicIdSchema = z
  .string()
  .regex(/^[a-z0-9-]+(\/[a-z0-9-]+){2}$/, 'Name a topic as subject/strand/slug, without .yaml.');

/** Refuses a list in which two items have the same value at `key`. */
export function uniqueBy<Item>(key: keyof Item & string) {
  return (items: Item[], context: z.RefinementCtx): void => {
    items.forEach((item, index) => {
      if (items.findIndex((other) => other[key] === item[key]) === index) return;
      const message = `"${String(item[key])}" is used twice. Change one.`;
      context.addIssue({ code: 'custom', path: [index, key], message });
    });
  };
}
