import { markResponse } from '@study/engine';
import { canonicalForm } from '../../questions/expressions/evaluate';
import { add, NoValueError } from '../../questions/expressions/numbers';
import { describe, isReal, whole, type Value } from '../../questions/expressions/values';
import { holds, valueOf, withValue } from '../../questions/fill';
import type { QuestionSource } from '../../questions/source';
import { flag, type Finding, type QuestionRule, type Sample } from '../rule';

/** The engine accepts the key and no slip, and `check` confirms the key by a second route. */
export const keys: QuestionRule = (sample) => {
  const { source, row } = sample;
  const isRight = (response: string): boolean => markResponse(row, response) === 'correct';
  const hasNumbers = source.pick?.some(({ from }) => typeof from === 'string');
  const needsCheck = source.pick && !source.scheme && (source.answer !== undefined || hasNumbers);
  return [
    ...flag(
      row.answerKey !== null && !isRight(row.answerKey),
      ['answer'],
      `The key ${row.answerKey} would be marked wrong. Write it rounded, or in lowest terms, as asked.`,
    ),
    ...row.slips.flatMap(({ response }) =>
      flag(isRight(response), ['slips'], `The slip ${response} is a right answer. Remove it.`),
    ),
    ...flag(
      needsCheck && !source.check,
      [],
      'Add a `check` that confirms the answer by another route.',
    ),
    ...(source.check ? checkFindings(source.check, sample) : []),
  ];
};

function checkFindings(check: string, { source, variant }: Sample): Finding[] {
  const { filling, slips } = variant;
  if (source.answer === undefined) {
    return flag(
      !holds(check, filling),
      ['check'],
      'The check fails. Mend the question, or the check.',
    );
  }
  const answer = filling.scope.get('answer') ?? valueOf(source.answer, filling);
  const accepts = (value: Value): boolean => {
    try {
      return holds(check, withValue(filling, 'answer', value));
    } catch (error) {
      // A wrong value may not even suit the check's functions, as a fraction does not suit nCr.
      if (value !== answer || error instanceof NoValueError) return false;
      throw error;
    }
  };
  if (!accepts(answer)) {
    return flag(
      true,
      ['check'],
      `The check fails for the answer ${describe(answer)}. Mend one of them.`,
    );
  }
  const neighbour = isReal(answer) ? [add(answer, whole(1))] : [];
  const impostor = [...slips.map(({ value }) => value), ...neighbour].find(accepts);
  return [
    ...flag(
      impostor !== undefined,
      ['check'],
      `The check also passes ${describe(impostor)}, not only the answer ${describe(answer)}. Tighten the check, or the question.`,
    ),
    ...flag(
      repeatsAnswer(check, source),
      ['check'],
      'The check only repeats `answer`. Work backwards from the answer, or reach it another way.',
    ),
  ];
}

function repeatsAnswer(check: string, { answer = '' }: QuestionSource): boolean {
  // A value that was picked, or read from a row, has no working to repeat.
  if (/^\w+$/.test(answer)) return false;
  const repeats = [`answer == (${answer})`, `(${answer}) == answer`];
  return repeats.map(canonicalForm).includes(canonicalForm(check));
}
