import type { ReviewCard, WatchedRange } from '@study/shared';
import {
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { studentProfiles } from './accounts';
import { lessons, syllabusNodes } from './catalogue';
import { instant, mistakeReasonEnum, studyBlockEnum } from './columns';

const ownedByProfile = {
  profileId: uuid()
    .notNull()
    .references(() => studentProfiles.id, { onDelete: 'cascade' }),
};

export const lessonProgress = pgTable(
  'lesson_progress',
  {
    ...ownedByProfile,
    lessonId: uuid()
      .notNull()
      .references(() => lessons.id, { onDelete: 'cascade' }),
    positionSec: integer().notNull(),
    watched: jsonb().$type<WatchedRange[]>().notNull(),
    watchedSec: integer().notNull(),
    completedAt: instant(),
    updatedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.lessonId] })],
);

/** The fold of a topic's answers, kept so that reading progress never scans the log. */
export const mastery = pgTable(
  'mastery',
  {
    ...ownedByProfile,
    nodeId: uuid()
      .notNull()
      .references(() => syllabusNodes.id, { onDelete: 'cascade' }),
    /** Where the fold starts. */
    initialValue: doublePrecision().notNull().default(0),
    value: doublePrecision().notNull(),
    attempts: integer().notNull().default(0),
    credit: doublePrecision().notNull().default(0),
    missesRunning: integer().notNull().default(0),
    reviews: jsonb().$type<ReviewCard[]>().notNull().default([]),
    updatedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.nodeId] })],
);

export const studySessions = pgTable(
  'study_sessions',
  {
    ...ownedByProfile,
    id: uuid().notNull(),
    date: date().notNull(),
    block: studyBlockEnum().notNull(),
    /** Not minutes, since a day's short sittings would each round away. */
    seconds: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.profileId, table.id] }),
    index().on(table.profileId, table.date),
  ],
);

export const mistakeReports = pgTable(
  'mistake_reports',
  {
    id: uuid().primaryKey(),
    ...ownedByProfile,
    subject: text({ enum: ['question', 'lesson'] }).notNull(),
    subjectId: uuid().notNull(),
    reason: mistakeReasonEnum().notNull(),
    comment: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.profileId)],
);
