import { EMPTY_PROGRESS, startOfDay, type Progress, type Subject } from '@study/shared';
import { startingProgress } from '../../mastery/record-answer';
import { createRandom } from '../../random';
import type { Candidate } from '../pool';

export const NOW = startOfDay('2027-01-11') + 1000;

export interface TopicSketch {
  id: string;
  mastery?: number;
  watched?: boolean;
  needs?: string[];
  chapter?: string;
  /** Variants in each of two families at each difficulty. */
  variants?: number;
}

function poolOf({ id: topicId, variants = 6 }: TopicSketch): Candidate[] {
  return [1, 2, 3, 4, 5].flatMap((difficulty) =>
    ['x', 'y'].flatMap((name) => {
      const familyId = `${topicId}${difficulty}${name}`;
      return Array.from({ length: variants }, (_, at) => ({
        id: `${familyId}${at}`,
        topicId,
        familyId,
        difficulty,
      }));
    }),
  );
}

/** One subject, its questions and a child's progress in it. */
export function worldOf(sketches: TopicSketch[], seed = 1) {
  const chapterIds = [...new Set(sketches.map(({ chapter = 'one' }) => chapter))];
  const subject: Subject = {
    id: 'maths',
    title: 'Maths',
    key: 'maths',
    textbook: null,
    provisional: false,
    hasMocks: false,
    chapters: chapterIds.map((chapterId) => ({
      id: chapterId,
      title: chapterId,
      weight: null,
      topics: sketches
        .filter(({ chapter = 'one' }) => chapter === chapterId)
        .map(({ id, needs = [] }) => ({
          id,
          title: id,
          needs,
          subtopics: [],
          hasPractice: true,
          lessons: [{ id, title: id, durationSec: 60, poster: '', subtopicId: null }],
        })),
    })),
  };
  const progress: Progress = structuredClone(EMPTY_PROGRESS);
  for (const { id, mastery, watched } of sketches) {
    if (mastery !== undefined) progress.topics[id] = { ...startingProgress(mastery), answers: 1 };
    if (watched)
      progress.lessons[id] = { positionSec: 0, watched: [], completedAt: 1, updatedAt: 1 };
  }
  const pool = sketches.flatMap(poolOf);
  return { subject, subjects: [subject], progress, pool, now: NOW, random: createRandom(seed) };
}
