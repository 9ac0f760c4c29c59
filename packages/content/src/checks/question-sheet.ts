import { ageBandOf } from '@study/shared';
import { assertPathsExist, type Library } from '../library/load';
import { unplacedTemplate } from '../library/placement';
import { classesByTopic } from '../library/syllabus';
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

/** Topics' questions as numbered text for a second reader, the same with and without keys. */
export function questionSheet(library: Library, { paths, variants, keys }: SheetOptions): string {
  assertPathsExist(library, paths);
  const classes = classesByTopic(library);
  const sheets = library.topics.select(paths).map((id) => {
    const { title, questions } = library.topics.open(id).data;
    const readAloud = (classes.get(id) ?? []).some((level) => ageBandOf(level) === 'early');
    const entries = questions
      .flatMap((source) =>
        rowsOf(unplacedTemplate(source, readAloud), variants).map((row) => ({ source, row })),
      )
      .map(({ source, row }, index) =>
        // A question's id may give its answer away.
        [
          `${index + 1}. ${promptOf(row)}`,
          ...(keys ? [`Key (${source.id}): ${keyOf(row)}`] : []),
        ].join('\n'),
      );
    return [`# ${title} (${id})`, ...entries].join('\n\n');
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
