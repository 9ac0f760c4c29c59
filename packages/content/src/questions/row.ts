import type { AnswerForm, Question, QuestionType } from '@study/shared';
import type { QuestionSource } from './source';

interface Placement {
  familyId: string;
  /** The topic or sub-topic that holds the question. */
  nodeId: string;
  topicId: string;
  scene: Question['scene'];
}

/** A question as its writer gave it, placed in one board and class. */
export interface QuestionTemplate extends Placement {
  source: QuestionSource;
  /** The class cannot read yet. */
  readAloud: boolean;
  /** The class sits a board exam, so some variants are kept back for its papers. */
  reservesVariants?: boolean;
}

/** A row of the questions table. Its text is markup. */
export interface QuestionRow extends Placement {
  /** Hashes the family and the content, so two seeds that give one question give one id. */
  id: string;
  type: QuestionType;
  stem: string;
  options: string[];
  answerKey: string | null;
  form: AnswerForm;
  hint: string;
  solution: string;
  slips: { response: string; why: string }[];
  scheme: { step: string; marks: number }[];
  spoken: Question['spoken'];
  difficulty: number;
  marks: number;
  sourceYear: number | null;
  /** Null for a written question. */
  seed: number | null;
}
