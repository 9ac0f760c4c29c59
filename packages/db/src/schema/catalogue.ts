import type { AnswerForm, Question, VideoTimeline } from '@study/shared';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { boardEnum, classLevelEnum, nodeKindEnum, noteKindEnum, questionTypeEnum } from './columns';

// Text in these tables is markup. It is typeset on first demand.

export const syllabusNodes = pgTable(
  'syllabus_nodes',
  {
    id: uuid().primaryKey(),
    board: boardEnum().notNull(),
    classLevel: classLevelEnum().notNull(),
    parentId: uuid().references((): AnyPgColumn => syllabusNodes.id),
    kind: nodeKindEnum().notNull(),
    title: text().notNull(),
    order: integer().notNull(),
    published: boolean().notNull().default(false),
    // A subject's.
    subjectKey: text(),
    textbook: text(),
    provisional: boolean().notNull().default(false),
    /** A chapter's usual marks in the exam. */
    weight: doublePrecision(),
    /** A topic's prerequisites in the same class. */
    needs: uuid().array().notNull().default([]),
  },
  (table) => [index().on(table.board, table.classLevel), index().on(table.parentId)],
);

/** One video, however many boards and classes show it. */
export const videoAssets = pgTable('video_assets', {
  /** A hash of its content: for a script, `videoIdOf` in @study/video. */
  id: text().primaryKey(),
  /** What the renderer makes it from. Not jsonb, which would reorder a figure's points. */
  script: json(),
  /** Null until the video exists. */
  timeline: jsonb().$type<VideoTimeline>(),
});

export const lessons = pgTable(
  'lessons',
  {
    id: uuid().primaryKey(),
    nodeId: uuid()
      .notNull()
      .references(() => syllabusNodes.id),
    title: text().notNull(),
    order: integer().notNull(),
    videoAssetId: text()
      .notNull()
      .references(() => videoAssets.id),
    durationSec: integer().notNull(),
    published: boolean().notNull().default(false),
  },
  (table) => [index().on(table.nodeId), index().on(table.videoAssetId)],
);

export const notes = pgTable(
  'notes',
  {
    id: uuid().primaryKey(),
    nodeId: uuid()
      .notNull()
      .references(() => syllabusNodes.id),
    kind: noteKindEnum().notNull(),
    order: integer().notNull(),
    bodyRich: text().notNull(),
    published: boolean().notNull().default(false),
  },
  (table) => [index().on(table.nodeId)],
);

/** Mints variants, which are ordinary questions with this id as their family. */
export const questionTemplates = pgTable(
  'question_templates',
  {
    id: uuid().primaryKey(),
    nodeId: uuid()
      .notNull()
      .references(() => syllabusNodes.id),
    difficulty: integer().notNull(),
    template: jsonb().notNull(),
    published: boolean().notNull().default(false),
  },
  (table) => [index().on(table.nodeId)],
);

/**
 * A question's wording and key never change, so an attempt keeps what the child saw, even one
 * made offline. An edit adds a row to the family and retires the old one.
 */
export const questions = pgTable(
  'questions',
  {
    id: uuid().primaryKey(),
    familyId: uuid().notNull(),
    /** The topic or sub-topic that holds it. */
    nodeId: uuid()
      .notNull()
      .references(() => syllabusNodes.id),
    /** The topic whose mastery it moves. */
    topicId: uuid().notNull(),
    type: questionTypeEnum().notNull(),
    stem: text().notNull(),
    options: text().array().notNull().default([]),
    answerKey: text(),
    form: jsonb().$type<AnswerForm>().notNull().default({}),
    hint: text().notNull().default(''),
    solution: text().notNull(),
    slips: jsonb().$type<{ response: string; why: string }[]>().notNull().default([]),
    scheme: jsonb().$type<{ step: string; marks: number }[]>().notNull().default([]),
    spoken: jsonb().$type<NonNullable<Question['spoken']>>(),
    scene: jsonb().$type<NonNullable<Question['scene']>>(),
    difficulty: integer().notNull(),
    marks: doublePrecision().notNull(),
    sourceYear: integer(),
    /** The seed of a template's variant. */
    seed: integer(),
    /** Kept out of a profile's practice until it has submitted the paper that holds it. */
    examOnly: boolean().notNull().default(false),
    published: boolean().notNull().default(false),
    retired: boolean().notNull().default(false),
    /** The question as the phone gets it, once it has been typeset. */
    finished: jsonb().$type<Question>(),
  },
  (table) => [index().on(table.topicId), index().on(table.nodeId), index().on(table.familyId)],
);

/** The records that an editor changed, unpublished or deleted. The library leaves them alone. */
export const editorChanges = pgTable('editor_changes', {
  recordId: uuid().primaryKey(),
});

/** One row, whose stamp is new after every change, so that each server knows when to drop its caches. */
export const catalogueRevision = pgTable('catalogue_revision', {
  id: boolean().primaryKey().default(true),
  stamp: uuid().notNull().defaultRandom(),
});

/** What each formula, picture and figure in typeset text is drawn from. */
export const images = pgTable('images', {
  /** Its file name, which is a hash of its source. */
  id: text().primaryKey(),
  source: jsonb().notNull(),
});
