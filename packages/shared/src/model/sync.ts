import { z } from 'zod';
import { LIMITS } from '../limits';
import { instantSchema } from '../time';
import { studySessionSchema, watchedRangeSchema } from './progress';

// What a phone queues in its outbox. Sending an item twice, or out of order, changes nothing.

const envelope = {
  /** Made on the phone. */
  id: z.uuid(),
  /** By the server's clock, as the phone best knows it. */
  updatedAt: instantSchema,
};

const timeSpentSchema = z.int().min(0).max(86_400);

/**
 * An objective answer. The phone's own marking comes along so that it can show progress before
 * the server replies; the server reads the topic and family from the question, and marks it again.
 */
const givenAnswer = {
  questionId: z.uuid(),
  topicId: z.uuid(),
  familyId: z.uuid(),
  response: z.string().max(LIMITS.typedAnswerLength),
  correct: z.boolean(),
  timeSpentSec: timeSpentSchema,
};

const answerItemSchema = z.object({
  kind: z.literal('answer'),
  ...envelope,
  /** The practice run, which its first answer creates. */
  attemptId: z.uuid(),
  ...givenAnswer,
  hinted: z.boolean(),
});

const testSubmissionItemSchema = z.object({
  kind: z.literal('testSubmission'),
  ...envelope,
  attemptId: z.uuid(),
  attemptKind: z.enum(['practiceTest', 'quickCheck']),
  /** The topic or subject that was tested, if there was one. */
  refId: z.uuid().nullable(),
  startedAt: instantSchema,
  /** Every question of the test, in order. A skipped one has an empty response. */
  answers: z.array(z.object({ id: z.uuid(), ...givenAnswer })).max(30),
});

const lessonProgressItemSchema = z.object({
  kind: z.literal('lessonProgress'),
  ...envelope,
  lessonId: z.uuid(),
  positionSec: z.int().min(0).max(86_400),
  watched: z.array(watchedRangeSchema).max(LIMITS.watchedRanges),
  /** The length of the video that was played. The server judges completion on its own figure. */
  durationSec: z.int().min(1),
});

const studyTimeItemSchema = z.object({
  kind: z.literal('studyTime'),
  ...envelope,
  /** One sitting on one day. Each item carries its running total. */
  sessionId: z.uuid(),
  ...studySessionSchema.shape,
});

const mockSaveItemSchema = z.object({
  kind: z.literal('mockSave'),
  ...envelope,
  attemptId: z.uuid(),
  questionId: z.uuid(),
  response: z.string().max(LIMITS.writtenAnswerLength),
  photoIds: z.array(z.uuid()).max(LIMITS.photosPerAnswer),
  flagged: z.boolean(),
  timeSpentSec: timeSpentSchema,
});

export const MISTAKE_REASONS = ['wrongAnswer', 'unclear', 'brokenMedia', 'other'] as const;

const mistakeReportItemSchema = z.object({
  kind: z.literal('mistakeReport'),
  ...envelope,
  subject: z.enum(['question', 'lesson']),
  subjectId: z.uuid(),
  reason: z.enum(MISTAKE_REASONS),
  comment: z.string().max(LIMITS.reportCommentLength),
});

export const syncItemSchema = z.discriminatedUnion('kind', [
  answerItemSchema,
  testSubmissionItemSchema,
  lessonProgressItemSchema,
  studyTimeItemSchema,
  mockSaveItemSchema,
  mistakeReportItemSchema,
]);
export type SyncItem = z.infer<typeof syncItemSchema>;
export type SyncItemOf<Kind extends SyncItem['kind']> = Extract<SyncItem, { kind: Kind }>;
