import { z } from 'zod';
import { halfMarksSchema } from '../model/paper';
import { questionSchema } from '../model/question';
import { richTextSchema } from '../model/rich-text';
import { boardSchema, classLevelSchema } from '../model/school';
import { instantSchema } from '../time';
import { endpoint } from './endpoint';
import { photoSchema } from './uploads';

// A script is a submitted paper with written answers to mark. As in a board exam, it has no name.

export const GRADING = { claimMinutes: 15, commentLength: 1000 } as const;

export const scriptSummarySchema = z.object({
  attemptId: z.uuid(),
  title: z.string(),
  subject: z.string(),
  board: boardSchema,
  classLevel: classLevelSchema,
  submittedAt: instantSchema,
  /** How many answers wait for marks, blank ones included. */
  waiting: z.int(),
});
export type ScriptSummary = z.infer<typeof scriptSummarySchema>;

export const waitingAnswerSchema = z.object({
  /** Its number in the paper, such as `36(iii)(A)`. */
  label: z.string(),
  /** The passages that it shares with other questions, outermost first. */
  passages: z.array(richTextSchema),
  /** `marks` is the most that may be awarded. */
  question: questionSchema,
  response: z.string(),
  photos: z.array(photoSchema),
  blank: z.boolean(),
});
export type WaitingAnswer = z.infer<typeof waitingAnswerSchema>;

const gradingProgressSchema = z.object({ waiting: z.int() });

export const gradeSchema = z.object({
  marks: halfMarksSchema,
  comment: z.string().trim().max(GRADING.commentLength),
});
export type Grade = z.infer<typeof gradeSchema>;

/** The rule for one question's marks, for the teacher's form and the server alike. */
export function marksSchemaUpTo(most: number): z.ZodNumber {
  return halfMarksSchema.max(most);
}

/** The oldest scripts in the teacher's subjects, less those that another teacher holds. */
export const getGradingQueue = endpoint({
  method: 'GET',
  path: '/grading/scripts',
  access: 'teacher',
  response: z.object({ scripts: z.array(scriptSummarySchema) }),
});

/**
 * Holds a script for `GRADING.claimMinutes`, which each mark renews. CONFLICT if another teacher
 * holds it. A late answer from the child ends the claim.
 */
export const claimScript = endpoint({
  method: 'POST',
  path: '/grading/scripts/:attemptId/claim',
  access: 'teacher',
  response: scriptSummarySchema.extend({ answers: z.array(waitingAnswerSchema) }),
});

export const releaseScript = endpoint({
  method: 'DELETE',
  path: '/grading/scripts/:attemptId/claim',
  access: 'teacher',
  response: z.object({}),
});

/** CONFLICT without the claim; INVALID above the question's marks. */
export const gradeAnswer = endpoint({
  method: 'PUT',
  path: '/grading/scripts/:attemptId/answers/:questionId',
  access: 'teacher',
  body: gradeSchema,
  response: gradingProgressSchema,
});

export const zeroBlankAnswers = endpoint({
  method: 'POST',
  path: '/grading/scripts/:attemptId/zero-blanks',
  access: 'teacher',
  response: gradingProgressSchema,
});
