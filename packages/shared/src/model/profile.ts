import { z } from 'zod';
import { LIMITS } from '../limits';
import { daySchema } from '../time';
import { boardSchema, classLevelSchema, subjectKeySchema } from './school';

export const ROLES = ['student', 'parent', 'teacher', 'editor'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

export const AVATARS = ['tiger', 'elephant', 'peacock', 'monkey', 'turtle', 'rabbit'] as const;
export type Avatar = (typeof AVATARS)[number];

const planMinutesSchema = z.int().min(LIMITS.planMinutes.min).max(LIMITS.planMinutes.max);

export const profileSchema = z.object({
  id: z.uuid(),
  name: z.string().trim().min(1).max(LIMITS.nameLength),
  avatar: z.enum(AVATARS),
  board: boardSchema,
  classLevel: classLevelSchema,
  examDate: daySchema.nullable(),
  /** What is left out is stored, so that a newly published subject appears. */
  excludedSubjects: z.array(subjectKeySchema).max(40),
  planVideoMin: planMinutesSchema,
  planTestMin: planMinutesSchema,
  planReadMin: planMinutesSchema,
});
export type Profile = z.infer<typeof profileSchema>;
