import { boolean, doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { syllabusNodes } from './catalogue';
import { boardEnum, classLevelEnum } from './columns';

export const mockTests = pgTable(
  'mock_tests',
  {
    id: uuid().primaryKey(),
    board: boardEnum().notNull(),
    classLevel: classLevelEnum().notNull(),
    subjectNodeId: uuid()
      .notNull()
      .references(() => syllabusNodes.id),
    title: text().notNull(),
    year: integer().notNull(),
    durationMin: integer().notNull(),
    questionIds: uuid().array().notNull(),
    totalMarks: doublePrecision().notNull(),
    published: boolean().notNull().default(false),
  },
  (table) => [index().on(table.subjectNodeId)],
);
