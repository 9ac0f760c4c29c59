import { flag, type QuestionRule } from '../rule';

const MAX_OPTIONS = 5;
const BY_POSITION = /\b(?:all|none|both) of the above\b|^both \(?[a-d]\)? and \(?[a-d]\)?$/i;
const NAMES_A_LETTER = /\b[Oo]ption (?:\([A-Da-d]\)|[A-D]\b)/;

/** Options differ, and nothing depends on their order, since they are shuffled. */
export const options: QuestionRule = ({ row, source }) => {
  if (row.type !== 'mcq' || source.verdict) return [];
  const at = [source.choose ? 'slips' : 'wrong'];
  const repeated = row.options.find((option, index) => row.options.indexOf(option) < index);
  return [
    ...flag(
      row.options.length < 2 || row.options.length > MAX_OPTIONS,
      at,
      `Give 1 to ${MAX_OPTIONS - 1} wrong options.`,
    ),
    ...flag(repeated, at, `The option "${repeated}" appears twice. Change one.`),
    ...flag(
      row.options.some((option) => BY_POSITION.test(option)),
      at,
      'Options are shuffled, so none can point at the others. Write it out.',
    ),
    ...flag(
      NAMES_A_LETTER.test(row.solution),
      ['solution'],
      'Options are shuffled. Name the answer, not its letter.',
    ),
  ];
};
