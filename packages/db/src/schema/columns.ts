import {
  ATTEMPT_KINDS,
  ATTEMPT_STATUSES,
  BOARDS,
  CLASS_LEVELS,
  MISTAKE_REASONS,
  NODE_KINDS,
  NOTE_KINDS,
  QUESTION_TYPES,
  ROLES,
  STUDY_BLOCKS,
  type Instant,
} from '@study/shared';
import { customType, pgEnum } from 'drizzle-orm/pg-core';

/** A `timestamptz` in the database, and an instant in code, as in the API. */
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  toDriver: (value) => new Date(value).toISOString(),
  fromDriver: (value) => new Date(value).getTime(),
});

export const roleEnum = pgEnum('role', ROLES);
export const boardEnum = pgEnum('board', BOARDS);
export const classLevelEnum = pgEnum('class_level', CLASS_LEVELS);
export const nodeKindEnum = pgEnum('node_kind', NODE_KINDS);
export const noteKindEnum = pgEnum('note_kind', NOTE_KINDS);
export const questionTypeEnum = pgEnum('question_type', QUESTION_TYPES);
export const attemptKindEnum = pgEnum('attempt_kind', ATTEMPT_KINDS);
export const attemptStatusEnum = pgEnum('attempt_status', ATTEMPT_STATUSES);
export const studyBlockEnum = pgEnum('study_block', STUDY_BLOCKS);
export const mistakeReasonEnum = pgEnum('mistake_reason', MISTAKE_REASONS);
export const doubtStatusEnum = pgEnum('doubt_status', ['open', 'claimed', 'answered', 'closed']);
export const callStatusEnum = pgEnum('call_status', [
  'queued',
  'ringing',
  'active',
  'ended',
  'missed',
]);
export const subscriptionStatusEnum = pgEnum('subscription_status', ['active', 'grace', 'expired']);
