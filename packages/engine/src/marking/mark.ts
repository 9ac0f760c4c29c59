import type { AnswerForm, QuestionType } from '@study/shared';
import { readNumber } from './read-number';

/** Unreadable is not wrong: the child is asked again, at no cost. */
export type Verdict = 'correct' | 'wrong' | 'unreadable';

/** What marking needs of a question, finished or still in markup. */
export interface Markable {
  type: QuestionType;
  answerKey: string | null;
  options: readonly unknown[];
  form: AnswerForm;
}

/** Compares exact values, so there is no tolerance. Throws if the key is not a number. */
export function markTypedAnswer(key: string, typed: string, form: AnswerForm = {}): Verdict {
  const exact = readNumber(key)?.value;
  if (!exact) throw new Error(`The answer key "${key}" is not a number`);
  const given = readNumber(typed, form.unit);
  if (!given) return 'unreadable';
  if (form.lowestTerms && !given.inLowestTerms) return 'wrong';
  // Schools round a half away from zero.
  const expected =
    form.decimals === undefined ? exact : exact.abs().round(form.decimals).mul(exact.s);
  return given.value.equals(expected) ? 'correct' : 'wrong';
}

const SCORERS: Record<QuestionType, (question: Markable, response: string) => Verdict> = {
  mcq({ options, answerKey }, response) {
    if (!options.some((_, index) => String(index) === response)) return 'unreadable';
    return response === answerKey ? 'correct' : 'wrong';
  },
  numeric: ({ answerKey, form }, response) => markTypedAnswer(answerKey ?? '', response, form),
  // Only a teacher can read one.
  subjective: () => 'unreadable',
};

/** A response is an option's index from 0, or the typed text. An empty one is unreadable. */
export function markResponse(question: Markable, response: string): Verdict {
  return SCORERS[question.type](question, response);
}

/** The known mistake that a wrong response matches, however it was written. */
export function findSlip<Slip extends { response: string }>(
  question: Markable & { slips: readonly Slip[] },
  response: string,
): Slip | undefined {
  if (question.type !== 'numeric') return question.slips.find((slip) => slip.response === response);
  const given = readNumber(response, question.form.unit);
  return question.slips.find(
    (slip) => given && readNumber(slip.response)?.value.equals(given.value),
  );
}

/** The value is right, and only the lowest terms that the question asks for are missing. */
export function needsReducing(question: Markable, response: string): boolean {
  const lenient = { ...question, form: { ...question.form, lowestTerms: undefined } };
  return (
    markResponse(question, response) === 'wrong' && markResponse(lenient, response) === 'correct'
  );
}
