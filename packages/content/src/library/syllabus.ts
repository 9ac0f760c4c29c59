import { BOARDS, CLASS_LEVELS, subjectKeySchema, type Board, type ClassLevel } from '@study/shared';
import { z } from 'zod';
import { titleSchema, topicIdSchema, uniqueBy } from './fields';
import type { Library } from './load';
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

function readClass(id: string): SchoolClass | undefined {
  const [boardName, className, ...rest] = id.split('/');
  const board = BOARDS.find((name) => name.toLowerCase() === boardName);
  const classLevel = CLASS_LEVELS.find((name) => name.toLowerCase() === className);
  return board && classLevel && rest.length === 1 ? { board, classLevel } : undefined;
}

/** The board and class that a file such as `cbse/10/maths` is for. */
export function classOfFile(shelf: Shelf<unknown>, id: string): SchoolClass {
  const schoolClass = readClass(id);
  if (schoolClass) return schoolClass;
  const message = 'Move this file to <cbse, icse or msbshse>/<kg or 1 to 12>/<subject>.yaml.';
  throw new LibraryError([{ file: shelf.pathOf(id), line: 1, message }]);
}

/** The classes that teach each topic. */
export function classesByTopic({ syllabuses }: Library): Map<string, ClassLevel[]> {
  const classes = new Map<string, ClassLevel[]>();
  for (const id of syllabuses.ids) {
    const classLevel = readClass(id)?.classLevel;
    const chapters = syllabuses.openIfSound(id)?.data.chapters;
    if (!classLevel || !chapters) continue;
    for (const topicId of chapters.flatMap(({ topics }) => topics)) {
      classes.set(topicId, [...(classes.get(topicId) ?? []), classLevel]);
    }
  }
  return classes;
}
