import type { MockOutcome, Paper } from '@study/shared';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { studentProfiles, users } from './accounts';
import { attempts } from './attempts';
import { syllabusNodes } from './catalogue';
import { boardEnum, classLevelEnum, instant } from './columns';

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
    /** Imported from a real examination. */
    pastPaper: boolean().notNull().default(false),
    durationMin: integer().notNull(),
    paper: jsonb().$type<Paper<string>>().notNull(),
    // Both follow from the paper.
    questionIds: uuid().array().notNull(),
    totalMarks: doublePrecision().notNull(),
    published: boolean().notNull().default(false),
  },
  (table) => [index().on(table.subjectNodeId), index().on(table.board, table.classLevel)],
);

/** What an attempt at a mock or a chapter test has beyond other attempts. */
export const sittings = pgTable(
  'sittings',
  {
    attemptId: uuid()
      .primaryKey()
      .references(() => attempts.id, { onDelete: 'cascade' }),
    /** Not a reference: a child's results outlive the subject. */
    subjectId: uuid().notNull(),
    title: text().notNull(),
    /** Its own copy, so that editing the mock changes no sitting. */
    paper: jsonb().$type<Paper>().notNull(),
    writingStartsAt: instant().notNull(),
    deadline: instant().notNull(),
    /** From then on, no held-back answer is accepted. */
    resultsOpenedAt: instant(),
    // Set at each scoring. `waiting` counts the written answers that need a teacher.
    outOf: doublePrecision(),
    lost: jsonb().$type<MockOutcome['lost']>().notNull().default({}),
    waiting: integer().notNull().default(0),
    /** The teacher who is marking it. */
    claimedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    claimedUntil: instant(),
  },
  (table) => [
    index('sittings_unscored')
      .on(table.deadline)
      .where(sql`${table.outOf} is null`),
    index('sittings_waiting')
      .on(table.subjectId)
      .where(sql`${table.waiting} > 0`),
  ],
);

/** A private photo. Its file is kept in its profile's folder. */
export const uploads = pgTable(
  'uploads',
  {
    id: uuid().primaryKey(),
    profileId: uuid()
      .notNull()
      .references(() => studentProfiles.id, { onDelete: 'cascade' }),
    bytes: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.profileId, table.createdAt)],
);
