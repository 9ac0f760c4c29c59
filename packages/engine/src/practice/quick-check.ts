import { QUICK_CHECK_QUESTIONS, type Subject } from '@study/shared';
import { topicsOf, type PlacedTopic } from '../syllabus/outline';
import { standingOf } from '../syllabus/studied';
import { pickFrom, type Draw } from './pick';
import type { Candidate } from './pool';

/** `count` items at even steps. Some come twice if there are too few. */
function spread<T>(items: readonly T[], count: number): T[] {
  return Array.from({ length: count }, (_, at) => Math.floor(((at + 0.5) * items.length) / count))
    .map((index) => items[index])
    .filter((item) => item !== undefined);
}

/** The topic of each question, in syllabus order, with the chapters sharing them evenly. */
export function quickCheckTopics(subject: Subject): PlacedTopic[] {
  const chapters = subject.chapters
    .map((chapter) =>
      chapter.topics
        .filter((topic) => topic.hasPractice)
        .map((topic) => ({ subject, chapter, topic })),
    )
    .filter((topics) => topics.length > 0);
  const turns = spread(chapters, QUICK_CHECK_QUESTIONS);
  return chapters.flatMap((topics) =>
    spread(topics, turns.filter((turn) => turn === topics).length),
  );
}

/** Every question is of middle difficulty, since mastery says nothing yet about a newcomer. */
export function drawQuickCheck<Q extends Candidate>(draw: Draw<Q>, subject: Subject): Q[] {
  const check: Q[] = [];
  for (const place of quickCheckTopics(subject)) {
    const picked = pickFrom(
      { ...draw, pool: draw.pool.filter((question) => !check.includes(question)) },
      {
        topics: [standingOf(place, draw.progress)],
        recent: check,
        band: 'medium',
        reasonFor: () => ({ kind: 'new' }),
      },
    );
    if (picked) check.push(picked.question);
  }
  return check;
}

/** Where a quick check says to begin: the earliest topic with a question not answered rightly. */
export function startingTopic(
  subject: Subject,
  answers: readonly { topicId: string; correct: boolean }[],
): PlacedTopic | undefined {
  return topicsOf([subject]).find(({ topic }) =>
    answers.some(({ topicId, correct }) => topicId === topic.id && !correct),
  );
}
