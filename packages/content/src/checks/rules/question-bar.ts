import { ageBandOf } from '@study/shared';
import type { QuestionSource } from '../../questions/source';
import { marksOf } from '../../questions/source-rules';
import { flag, type TopicRule } from '../rule';

const BANDS = [
  { name: '1–2', difficulties: [1, 2], written: 10 },
  { name: '3', difficulties: [3], written: 4 },
  { name: '4–5', difficulties: [4, 5], written: 4 },
];
const TEMPLATES_FOR_A_BAND = 2;

/** Every band is filled, mistakes are explained, and there are answers to write out. */
export const questionBar: TopicRule = ({ questions }, { classLevels }) => {
  const objective = questions.filter(({ scheme }) => !scheme);
  const explainable = objective.filter(({ verdict }) => !verdict);
  const explained = explainable.filter(({ wrong, slips }) =>
    (wrong ?? slips)?.some(({ why }) => why),
  );
  const subjectiveMarks = new Set(questions.filter(({ scheme }) => scheme).map(marksOf));
  return [
    ...BANDS.flatMap(({ name, difficulties, written }) => {
      const inBand = objective.filter(({ difficulty }) => difficulties.includes(difficulty));
      const templates = inBand.filter(({ pick }) => pick).length;
      // A template stands for half of the written questions.
      const lacking =
        written - (inBand.length - templates) - (templates * written) / TEMPLATES_FOR_A_BAND;
      const mend = `Add ${lacking} written objective question(s), or ${Math.ceil((lacking * TEMPLATES_FOR_A_BAND) / written)} template(s).`;
      return flag(lacking > 0, ['questions'], `Difficulty ${name} is not filled. ${mend}`);
    }),
    ...flag(
      explained.length < explainable.length / 2,
      ['questions'],
      `Only ${explained.length} of ${explainable.length} questions explain a mistake. Say what went wrong in \`wrong\` or \`slips\`.`,
    ),
    ...flag(
      subjectiveMarks.size < 2 && classLevels.some((level) => ageBandOf(level) !== 'early'),
      ['questions'],
      'From class 3, a topic needs two questions with a `scheme`, of different marks.',
    ),
    ...questions.flatMap((question, index) => [
      ...flag(!question.scheme && !question.hint, ['questions', index], 'Add a `hint`.'),
      ...flag(
        questions.findIndex((other) => askedBy(other) === askedBy(question)) < index,
        ['questions', index],
        'An earlier question asks the same thing. Ask something else.',
      ),
    ]),
  ];
};

function askedBy({ ask, assertion, figure, right, say, pick, answer }: QuestionSource): string {
  const rows = pick?.filter(({ from }) => Array.isArray(from));
  return JSON.stringify([ask, assertion, figure, right, say, rows, answer]);
}
