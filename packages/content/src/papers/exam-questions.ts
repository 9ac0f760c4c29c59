import type { ValuePath } from '../library/problem';
import type { QuestionSource } from '../questions/source';
import type { PapersSource } from './source';
import { passageOf } from './stock';

export interface ExamQuestion {
  topicId: string;
  at: ValuePath;
  source: QuestionSource;
  /** On the first part of a case. */
  passage?: string | null;
}

/** Every question that a papers file holds, the parts of its cases included. */
export function examQuestionsOf({ questions, cases }: PapersSource): ExamQuestion[] {
  const alone = Object.entries(questions).flatMap(([topicId, sources]) =>
    sources.map((source, index) => ({ topicId, at: ['questions', topicId, index], source })),
  );
  const inCases = Object.entries(cases).flatMap(([topicId, sources]) =>
    sources.flatMap((whole, caseIndex) =>
      (['parts', 'either'] as const).flatMap((key) =>
        (whole[key] ?? []).map((source, index) => ({
          topicId,
          at: ['cases', topicId, caseIndex, key, index],
          source,
          passage: source === whole.parts[0] ? passageOf(whole) : null,
        })),
      ),
    ),
  );
  return [...alone, ...inCases];
}
