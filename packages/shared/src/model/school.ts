import { z } from 'zod';

export const BOARDS = ['CBSE', 'ICSE', 'MSBSHSE'] as const;
export const boardSchema = z.enum(BOARDS);
export type Board = z.infer<typeof boardSchema>;

// prettier-ignore
export const CLASS_LEVELS = ['KG', '1', '2', '3', '4', '5', '6', '7', '8', '9', '10', '11', '12'] as const;
export const classLevelSchema = z.enum(CLASS_LEVELS);
export type ClassLevel = z.infer<typeof classLevelSchema>;

/** KG–2 is picture-first and spoken, 3–7 playful, 8–12 denser. */
export type AgeBand = 'early' | 'middle' | 'senior';

export function ageBandOf(classLevel: ClassLevel): AgeBand {
  const year = CLASS_LEVELS.indexOf(classLevel);
  if (year <= 2) return 'early';
  return year <= 7 ? 'middle' : 'senior';
}

/** Names a subject across boards and classes, such as `physics` or `social-science`. */
export const subjectKeySchema = z
  .string()
  .max(40)
  .regex(/^[a-z]+(-[a-z0-9]+)*$/, 'Use lower-case words joined by hyphens, such as social-science');
