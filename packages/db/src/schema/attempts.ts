import { boolean, doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { studentProfiles, users } from './accounts';
import { questions } from './catalogue';
import { attemptKindEnum, attemptStatusEnum, instant } from './columns';

export const attempts = pgTable(
  'attempts',
  {
    id: uuid().primaryKey(),
    profileId: uuid()
      .notNull()
      .references(() => studentProfiles.id, { onDelete: 'cascade' }),
    kind: attemptKindEnum().notNull(),
    /** The mock, topic or subject that it is on. */
    refId: uuid(),
    startedAt: instant().notNull(),
    submittedAt: instant(),
    status: attemptStatusEnum().notNull(),
    score: doublePrecision(),
    maxScore: doublePrecision().notNull(),
  },
  (table) => [index().on(table.profileId, table.kind, table.startedAt)],
);

/** The answer log. Mastery is its fold. */
export const attemptAnswers = pgTable(
  'attempt_answers',
  {
    id: uuid().primaryKey(),
    attemptId: uuid()
      .notNull()
      .references(() => attempts.id, { onDelete: 'cascade' }),
    questionId: uuid()
      .notNull()
      .references(() => questions.id),
    // Copied from the attempt and the question, so that refolding a topic reads one index.
    profileId: uuid().notNull(),
    topicId: uuid().notNull(),
    familyId: uuid().notNull(),
    response: text(),
    photoIds: uuid().array().notNull().default([]),
    /** Marked for review, in a timed paper. */
    flagged: boolean().notNull().default(false),
    /** When the phone last saved it, in a timed paper. Null until the question has been seen. */
    savedAt: instant(),
    hinted: boolean().notNull().default(false),
    correct: boolean(),
    marksAwarded: doublePrecision(),
    /** Its share of the question's marks. Null while it does not count: skipped, or unmarked. */
    credit: doublePrecision(),
    timeSpentSec: integer().notNull(),
    graderId: uuid().references(() => users.id, { onDelete: 'set null' }),
    comment: text(),
    answeredAt: instant().notNull(),
  },
  (table) => [
    index().on(table.attemptId),
    index().on(table.profileId, table.topicId, table.answeredAt),
    index().on(table.profileId, table.answeredAt),
  ],
);
