import { BOARDS, CLASS_LEVELS, subjectKeySchema, type Board, type ClassLevel } from '@study/shared';
import { z } from 'zod';
import { titleSchema, topicIdSchema, uniqueBy } from './fields';
import { LibraryError } from './problem';
import type { Shelf } from './shelf';

const chapterSchema = z.strictObject({
  title: titleSchema,
  /** The chapter's usual marks in the exam. */
  weight: z.coerce.number().positive().optional(),
  topics: z.array(topicIdSchema).default([]),
});

export const syllabusSourceSchema = z.strictObject({
  subject: subjectKeySchema,
  title: titleSchema,
  textbook: titleSchema,
  year: z.string().regex(/^\d{4}-\d{2}$/, 'Write the school year, such as 2026-27.'),
  provisional: z.boolean().default(false),
  chapters: z.array(chapterSchema).min(1).superRefine(uniqueBy('title')),
});
export type SyllabusSource = z.infer<typeof syllabusSourceSchema>;

export interface SchoolClass {
  board: Board;
  classLevel: ClassLevel;
}

/** The board and class that a file such as `cbse/10/maths` is for. */
export function classOfFile(shelf: Shelf<unknown>, id: string): SchoolClass {
  const [boardName, className, ...rest] = id.split('/');
  const board = BOARDS.find((name) => name.toLowerCase() === boardName);
  const classLevel = CLASS_LEVELS.find((name) => name.toLowerCase() === className);
  if (board && classLevel && rest.length === 1) return { board, classLevel };
  const message = 'Move this file to <cbse, icse or msbshse>/<kg or 1 to 12>/<subject>.yaml.';
  throw new LibraryError([{ file: shelf.pathOf(id), line: 1, message }]);
}
