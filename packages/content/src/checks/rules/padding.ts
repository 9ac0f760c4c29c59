import type { TopicSource } from '../../library/topic';
import {
  lessonPassages,
  notePassages,
  proseWords,
  questionPassages,
  type Passage,
} from '../passages';
import type { LibraryRule } from '../rule';

const SENTENCE_WORDS = 8;
const MOST_TOPICS = 3;

/** No long sentence is stamped into topic after topic. */
export const padding: LibraryRule = (topics) => {
  const homes = new Map<string, string[]>();
  return topics.flatMap((file) =>
    passagesOf(file.data).flatMap(({ at, markup }) =>
      sentencesIn(markup).flatMap((sentence) => {
        const ids = homes.get(sentence) ?? [];
        if (ids.includes(file.id)) return [];
        homes.set(sentence, [...ids, file.id]);
        if (ids.length < MOST_TOPICS) return [];
        const others = ids.slice(0, MOST_TOPICS).join(', ');
        return file.problem(
          at,
          `"${sentence}" is also in ${others}. Write it afresh for this topic.`,
        );
      }),
    ),
  );
};

function passagesOf(topic: TopicSource): Passage[] {
  const questions = topic.questions.flatMap((question, index) =>
    questionPassages(question).map(({ at, markup }) => ({
      at: ['questions', index, ...at],
      markup,
    })),
  );
  return [...lessonPassages(topic), ...notePassages(topic), ...questions];
}

function sentencesIn(markup: string): string[] {
  return markup
    .replace(/```figure.*?```/gs, '')
    .split(/(?<=[.?!।])\s+|\n/)
    .map(proseWords)
    .filter((words) => words.length >= SENTENCE_WORDS)
    .map((words) => words.join(' '));
}
