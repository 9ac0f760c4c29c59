import { z } from 'zod';
import { daySchema, instantSchema } from '../time';

// The facts of one child's study. The phone works out plans and scores from these and the syllabus.

export const STUDY_BLOCKS = ['video', 'test', 'read'] as const;
export type StudyBlock = (typeof STUDY_BLOCKS)[number];

/** Seconds of video played, `[from, to]`. */
export const watchedRangeSchema = z.tuple([z.number().min(0), z.number().min(0)]);
export type WatchedRange = z.infer<typeof watchedRangeSchema>;

export const lessonProgressSchema = z.object({
  positionSec: z.int(),
  watched: z.array(watchedRangeSchema),
  completedAt: instantSchema.nullable(),
  updatedAt: instantSchema,
});
export type LessonProgress = z.infer<typeof lessonProgressSchema>;

/** A missed question family, on its spaced schedule until it is secure. */
export const reviewCardSchema = z.object({
  familyId: z.uuid(),
  /** The variant that was last missed. */
  questionId: z.uuid(),
  missedAt: instantSchema,
  reviewedAt: instantSchema,
  dueAt: instantSchema,
  stability: z.number(),
  difficulty: z.number(),
});
export type ReviewCard = z.infer<typeof reviewCardSchema>;

/** The fold of one topic's marked answers, in answer order. */
export const topicProgressSchema = z.object({
  mastery: z.number(),
  answers: z.int(),
  /** The sum of each answer's share of its marks: the number right, if all are objective. */
  credit: z.number(),
  missesRunning: z.int(),
  reviews: z.array(reviewCardSchema),
  /** When the last of those answers was given. */
  updatedAt: instantSchema,
});
export type TopicProgress = z.infer<typeof topicProgressSchema>;

export const studySessionSchema = z.object({
  day: daySchema,
  block: z.enum(STUDY_BLOCKS),
  seconds: z.int().min(0).max(86_400),
});
export type StudySession = z.infer<typeof studySessionSchema>;

export const dayAnswersSchema = z.object({
  answers: z.int(),
  credit: z.number(),
  seconds: z.int(),
});
export type DayAnswers = z.infer<typeof dayAnswersSchema>;

export const mockOutcomeSchema = z.object({
  attemptId: z.uuid(),
  subjectId: z.uuid(),
  submittedAt: instantSchema,
  score: z.number(),
  /** The paper's total, less the written answers that are still unmarked. */
  outOf: z.number(),
  provisional: z.boolean(),
  /** Marks lost, by topic id. */
  lost: z.record(z.string(), z.number()),
});
export type MockOutcome = z.infer<typeof mockOutcomeSchema>;

export const progressSchema = z.object({
  /** By lesson id. */
  lessons: z.record(z.string(), lessonProgressSchema),
  /** By topic id, in any class that the profile has been in. */
  topics: z.record(z.string(), topicProgressSchema),
  /** When each question was last answered, over the last `NO_REPEAT_DAYS`. */
  seen: z.record(z.string(), instantSchema),
  /** By session id, over the last `HISTORY_DAYS`. */
  sessions: z.record(z.string(), studySessionSchema),
  /** Marked answers by day, over the last `HISTORY_DAYS`. */
  days: z.record(z.string(), dayAnswersSchema),
  /** The last three submitted mocks of each subject, newest first. */
  mocks: z.array(mockOutcomeSchema),
  /** When the last practice test on each topic was handed in, over the last `HISTORY_DAYS`. */
  tested: z.record(z.string(), instantSchema),
});
export type Progress = z.infer<typeof progressSchema>;

export const EMPTY_PROGRESS: Progress = {
  lessons: {},
  topics: {},
  seen: {},
  sessions: {},
  days: {},
  mocks: [],
  tested: {},
};
