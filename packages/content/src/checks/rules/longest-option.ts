import type { QuestionSource } from '../../questions/source';
import type { LibraryRule } from '../rule';

const MOST_OFTEN = 0.4;
/** Among fewer questions than this, chance alone would often break the rule. */
const LEAST_QUESTIONS = 10;

/** A child cannot score by always choosing the longest option. */
export const longestOption: LibraryRule = (topics) => {
  const subjectOf = (id: string): string => id.split('/')[0] ?? id;
  return [...new Set(topics.map(({ id }) => subjectOf(id)))].flatMap((subject) => {
    const counts = topics
      .filter(({ id }) => subjectOf(id) === subject)
      .map((file) => {
        const choices = file.data.questions.filter(({ pick, right }) => !pick && right?.text);
        return { file, total: choices.length, telling: choices.filter(isRightLongest) };
      });
    const total = counts.reduce((sum, count) => sum + count.total, 0);
    const telling = counts.flatMap((count) => count.telling).length;
    if (total < LEAST_QUESTIONS || telling <= total * MOST_OFTEN) return [];
    return counts
      .filter((count) => count.telling.length > count.total * MOST_OFTEN)
      .map(({ file, telling: questions }) =>
        file.problem(
          ['questions'],
          `In ${subject} the right option is the longest in ${telling} of ${total} written questions, and the limit is ${MOST_OFTEN * 100}%. ` +
            `Shorten it, or lengthen a wrong one, in some of: ${questions.map(({ id }) => id).join(', ')}.`,
        ),
      );
  });
};

function isRightLongest({ right, wrong = [] }: QuestionSource): boolean {
  return wrong.every(({ text = '' }) => text.length < (right?.text?.length ?? 0));
}
