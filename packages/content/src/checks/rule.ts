import type { ClassLevel } from '@study/shared';
import type { Library } from '../library/load';
import type { Problem, ValuePath } from '../library/problem';
import type { SourceFile } from '../library/source-file';
import type { TopicSource } from '../library/topic';
import type { Variant } from '../questions/mint';
import type { QuestionRow } from '../questions/row';
import type { QuestionSource } from '../questions/source';

export interface Finding {
  /** From the top of the topic or question that the rule was given. */
  at: ValuePath;
  /** What is wrong, and how to mend it. */
  message: string;
}

export interface TopicContext {
  library: Library;
  id: string;
  /** The classes whose syllabuses list the topic. */
  classLevels: ClassLevel[];
}

/** A written question, or one variant of a template. */
export interface Sample {
  /** As its writer gave it. */
  source: QuestionSource;
  variant: Variant;
  row: QuestionRow;
}

export type TopicRule = (topic: TopicSource, context: TopicContext) => Finding[];
export type QuestionRule = (sample: Sample) => Finding[];
/** Returns what is wrong with a piece of markup. `written` is the text before values were put in. */
export type MarkupRule = (markup: string, written: string) => string[];
/** Compares topics with one another. */
export type LibraryRule = (topics: SourceFile<TopicSource>[]) => Problem[];

/** A finding if `isWrong`, so that a rule reads as a list of its conditions. */
export function flag(isWrong: unknown, at: ValuePath, message: string): Finding[] {
  return isWrong ? [{ at, message }] : [];
}

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);
