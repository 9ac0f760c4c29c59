import type { Chapter } from '@study/shared';
import { bestOf, lastSeen, type Candidate } from '../practice/pool';
import type { Learner } from '../practice/sources';
import type { Random } from '../random';

/** The difficulty that a paper aims at for its nth question: mostly routine, and a few hard. */
export function difficultyAimedAt(index: number): number {
  const spread = [2, 3, 1, 3, 4, 2, 3, 2, 4, 5];
  return spread[index % spread.length] ?? 0;
}

interface Wanted extends Pick<Learner, 'progress' | 'now'> {
  chapters: readonly Chapter[];
  pool: readonly Candidate[];
  size: number;
  random: Random;
}

/** Like a paper, and unlike practice, it covers the chapters evenly whatever the child's mastery. */
export function drawChapterTest({ chapters, pool, size, random, ...history }: Wanted): Candidate[] {
  const chapterOf = new Map(
    chapters.flatMap(({ id, topics }) => topics.map((topic) => [topic.id, id])),
  );
  const drawn: Candidate[] = [];
  const alike = (question: Candidate, keyOf: (one: Candidate) => unknown): number =>
    drawn.filter((other) => keyOf(other) === keyOf(question)).length;

  while (drawn.length < size) {
    const next = bestOf(
      pool.filter((question) => !drawn.includes(question)),
      (question) => [
        alike(question, ({ topicId }) => chapterOf.get(topicId)),
        alike(question, ({ topicId }) => topicId),
        lastSeen(history, question.id),
        alike(question, ({ familyId }) => familyId),
        Math.abs(question.difficulty - difficultyAimedAt(drawn.length)),
      ],
      random,
    );
    if (!next) break;
    drawn.push(next);
  }
  return drawn.sort((a, b) => a.difficulty - b.difficulty);
}
