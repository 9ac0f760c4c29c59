import { ageBandOf, type ClassLevel } from '@study/shared';
import { assertPathsExist, type Library } from '../library/load';
import { unplacedTemplate } from '../library/placement';
import { classesByTopic, classOfFile } from '../library/syllabus';
import { examQuestionsOf, type ExamQuestion } from '../papers/exam-questions';
import { mintVariant } from '../questions/mint';
import type { QuestionRow, QuestionTemplate } from '../questions/row';
import { writtenRow } from '../questions/written';

export interface SheetOptions {
  paths: string[];
  /** How many variants of each template. */
  variants: number;
  keys: boolean;
}

const LETTERS = 'ABCDEFGH';

interface Sheet {
  heading: string;
  classLevels: ClassLevel[];
  questions: Pick<ExamQuestion, 'source' | 'passage'>[];
}

function sheetsOf(library: Library, paths: string[]): Sheet[] {
  const classes = classesByTopic(library);
  const topics = library.topics.select(paths).map((id) => {
    const { title, questions } = library.topics.open(id).data;
    const listed = questions.map((source) => ({ source }));
    return { heading: `${title} (${id})`, classLevels: classes.get(id) ?? [], questions: listed };
  });
  const papers = library.papers.select(paths).map((id) => ({
    heading: `Exam-only questions (${id})`,
    classLevels: [classOfFile(library.papers, id).classLevel],
    questions: examQuestionsOf(library.papers.open(id).data),
  }));
  return [...topics, ...papers];
}

/** Questions as numbered text for a second reader, the same with and without keys. */
export function questionSheet(library: Library, { paths, variants, keys }: SheetOptions): string {
  assertPathsExist(library, paths);
  const sheets = sheetsOf(library, paths).map(({ heading, classLevels, questions }) => {
    const readAloud = classLevels.some((level) => ageBandOf(level) === 'early');
    const entries = questions
      .flatMap((entry) =>
        rowsOf(unplacedTemplate(entry.source, readAloud), variants).map((row) => ({
          ...entry,
          row,
        })),
      )
      .map(({ source, passage, row }, index) =>
        // A question's id may give its answer away.
        [
          ...(passage ? [`Case: ${passage}`] : []),
          `${index + 1}. ${promptOf(row)}`,
          ...(keys ? [`Key (${source.id}): ${keyOf(row)}`] : []),
        ].join('\n'),
      );
    return [`# ${heading}`, ...entries].join('\n\n');
  });
  return sheets.join('\n\n');
}

function rowsOf(template: QuestionTemplate, variants: number): QuestionRow[] {
  if (!template.source.pick) return [writtenRow(template)];
  const rows = Array.from({ length: variants }, (_, index) => mintVariant(template, index + 1));
  return [...new Map(rows.map((row) => [row.id, row])).values()];
}

function promptOf({ stem, options, type, marks, form, spoken }: QuestionRow): string {
  return [
    type === 'subjective' ? `[${marks} marks] ${stem}` : stem,
    ...(spoken
      ? [`   Said aloud: ${[spoken.stem, ...spoken.options].filter(Boolean).join(' / ')}`]
      : []),
    ...options.map((option, index) => `   (${LETTERS[index]}) ${option}`),
    ...(form.unit ? [`   Answer in ${form.unit}`] : []),
  ].join('\n');
}

function keyOf({ type, answerKey, solution }: QuestionRow): string {
  const key = type === 'mcq' ? LETTERS[Number(answerKey)] : (answerKey ?? 'model answer');
  return `${key}\n${solution.replace(/^/gm, '   ')}`;
}
