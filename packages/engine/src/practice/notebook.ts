import type { ReviewCard } from '@study/shared';
import { topicsOf, type PlacedTopic } from '../syllabus/outline';
import type { Learner } from './sources';

export interface NotebookEntry extends PlacedTopic {
  card: ReviewCard;
  due: boolean;
}

/** The mistakes that are not secure yet, the longest due first. */
export function notebookOf({ subjects, progress, now }: Learner): NotebookEntry[] {
  return topicsOf(subjects)
    .filter(({ topic }) => topic.hasPractice)
    .flatMap((place) =>
      (progress.topics[place.topic.id]?.reviews ?? []).map((card) => ({
        ...place,
        card,
        due: card.dueAt <= now,
      })),
    )
    .sort((a, b) => a.card.dueAt - b.card.dueAt || a.card.reviewedAt - b.card.reviewedAt);
}
