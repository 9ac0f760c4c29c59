import { z } from 'zod';
import { ATTEMPT_STATUSES } from '../model/attempt';
import { paperSchema } from '../model/paper';
import { questionPromptSchema, questionSchema } from '../model/question';
import { instantSchema } from '../time';
import { endpoint } from './endpoint';
import { photoSchema } from './uploads';

// A sitting is an attempt at a timed paper: a mock, or a test on chosen chapters.

export const SITTING_KINDS = ['mock', 'chapterTest'] as const;
export const CHAPTER_TEST = { sizes: [10, 20, 30], minutesPerMark: 1.5, chapters: 40 } as const;

export const mockListingSchema = z.object({
  id: z.uuid(),
  subjectId: z.uuid(),
  title: z.string(),
  year: z.int(),
  /** Set by a board in a real examination. Any other paper only follows the board's pattern. */
  pastPaper: z.boolean(),
  durationMin: z.int(),
  readingMin: z.int(),
  totalMarks: z.number(),
  instructions: z.array(z.string()),
  sections: z.array(
    z.object({
      title: z.string(),
      instructions: z.string(),
      questions: z.int(),
      choose: z.int().nullable(),
      marks: z.number(),
    }),
  ),
});
export type MockListing = z.infer<typeof mockListingSchema>;

export const sittingSummarySchema = z.object({
  attemptId: z.uuid(),
  kind: z.enum(SITTING_KINDS),
  mockId: z.uuid().nullable(),
  subjectId: z.uuid(),
  title: z.string(),
  status: z.enum(ATTEMPT_STATUSES),
  startedAt: instantSchema,
  /** When the reading time ends. */
  writingStartsAt: instantSchema,
  deadline: instantSchema,
  submittedAt: instantSchema.nullable(),
  /** Null until the results have been opened. `outOf` leaves out unmarked written answers. */
  marks: z.object({ score: z.number(), outOf: z.number() }).nullable(),
});
export type SittingSummary = z.infer<typeof sittingSummarySchema>;

/** A question that has been seen, with whatever the child has put for it. */
export const savedAnswerSchema = z.object({
  questionId: z.uuid(),
  response: z.string(),
  photos: z.array(photoSchema),
  flagged: z.boolean(),
  timeSpentSec: z.int(),
  updatedAt: instantSchema,
});
export type SavedAnswer = z.infer<typeof savedAnswerSchema>;

export const sittingSchema = sittingSummarySchema.extend({
  paper: paperSchema,
  questions: z.array(questionPromptSchema),
  answers: z.array(savedAnswerSchema),
});
export type Sitting = z.infer<typeof sittingSchema>;

export const markedAnswerSchema = savedAnswerSchema
  .omit({ flagged: true, updatedAt: true })
  .extend({
    topicId: z.uuid(),
    attempted: z.boolean(),
    /** Null for a written answer that no teacher has marked. */
    awarded: z.number().nullable(),
    comment: z.string().nullable(),
  });
export type MarkedAnswer = z.infer<typeof markedAnswerSchema>;

export const sittingResultsSchema = sittingSummarySchema.extend({
  paper: paperSchema,
  questions: z.array(questionSchema),
  /** One for every question of the paper. */
  answers: z.array(markedAnswerSchema),
});
export type SittingResults = z.infer<typeof sittingResultsSchema>;

/** The papers of the profile's board and class, and its latest sittings, newest first. */
export const listMocks = endpoint({
  method: 'GET',
  path: '/profiles/:profileId/mocks',
  access: 'profile',
  response: z.object({
    mocks: z.array(mockListingSchema),
    sittings: z.array(sittingSummarySchema),
  }),
});

/** The phone makes the id. A retry, or a mock that is already under way, resumes that sitting. */
export const startSitting = endpoint({
  method: 'POST',
  path: '/profiles/:profileId/sittings',
  access: 'profile',
  body: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('mock'), attemptId: z.uuid(), mockId: z.uuid() }),
    z.object({
      kind: z.literal('chapterTest'),
      attemptId: z.uuid(),
      chapterIds: z.array(z.uuid()).min(1).max(CHAPTER_TEST.chapters),
      size: z.literal(CHAPTER_TEST.sizes),
    }),
  ]),
  response: sittingSchema,
});

export const getSitting = endpoint({
  method: 'GET',
  path: '/profiles/:profileId/sittings/:attemptId',
  access: 'profile',
  response: sittingSchema,
});

/** Gives up the rest of the reading time. The writing time stays the same length. */
export const startWriting = endpoint({
  method: 'POST',
  path: '/profiles/:profileId/sittings/:attemptId/writing',
  access: 'profile',
  response: sittingSummarySchema,
});

export const submitSitting = endpoint({
  method: 'POST',
  path: '/profiles/:profileId/sittings/:attemptId/submit',
  access: 'profile',
  response: sittingSummarySchema,
});

/** Shows the keys, so no answer is accepted after it. Drain the outbox first. */
export const openResults = endpoint({
  method: 'POST',
  path: '/profiles/:profileId/sittings/:attemptId/results',
  access: 'profile',
  response: sittingResultsSchema,
});
