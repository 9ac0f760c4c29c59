import { flag, type QuestionRule } from '../rule';

/** A question says how it wants its answer, since it is marked accordingly. */
export const answerForm: QuestionRule = ({ row: { form, stem } }) => [
  ...flag(
    form.decimals !== undefined && !/decimal|nearest|round/i.test(stem),
    ['ask'],
    `Tell the child how to round, such as "to ${form.decimals} decimal places" or "to the nearest rupee".`,
  ),
  ...flag(
    form.lowestTerms && !/lowest|simplest/i.test(stem),
    ['ask'],
    'Tell the child to answer "in lowest terms" or "in simplest form".',
  ),
];
