import type { Lesson, Progress, Subject, Topic } from '@study/shared';
import { isSecure, roundMastery } from '../mastery/bands';
import { unwatchedLesson } from '../syllabus/completion';
import { topicsOf, type PlacedTopic } from '../syllabus/outline';
import { isStudied, studiedTopics, type TopicStanding } from '../syllabus/studied';

/** Why a topic is next: it is the weakest, it is new, or all are secure and it is the lowest. */
export type FocusReason = 'weak' | 'new' | 'revise';

export interface Focus extends PlacedTopic {
  reason: FocusReason;
}

export type Recommendation = Focus & ({ kind: 'lesson'; lesson: Lesson } | { kind: 'test' });

/** Lowest mastery first. Equals keep their order. */
export function weakestFirst<Standing extends TopicStanding>(topics: Standing[]): Standing[] {
  return [...topics].sort((a, b) => roundMastery(a.mastery) - roundMastery(b.mastery));
}

// A watched topic with no questions stays at 0 for ever, and must not hold up all the others.
function hasWork(topic: Topic, progress: Progress): boolean {
  return topic.hasPractice || unwatchedLesson(topic, progress) !== undefined;
}

function lastStudiedAt(subject: Subject, progress: Progress): number {
  const times = topicsOf([subject]).flatMap(({ topic }) => [
    progress.topics[topic.id]?.updatedAt ?? -1,
    ...topic.lessons.map(({ id }) => progress.lessons[id]?.completedAt ?? -1),
  ]);
  return Math.max(-1, ...times);
}

/** Topics not yet studied, in syllabus order, from the subject that has waited longest. */
export function untouchedTopics(subjects: readonly Subject[], progress: Progress): PlacedTopic[] {
  const inTurn = subjects
    .map((subject) => ({ subject, at: lastStudiedAt(subject, progress) }))
    .sort((a, b) => a.at - b.at)
    .map(({ subject }) => subject);
  return topicsOf(inTurn).filter(({ topic }) => !isStudied(topic, progress));
}

function focusOf(subjects: readonly Subject[], progress: Progress): Focus | null {
  const workable = ({ topic }: PlacedTopic): boolean => hasWork(topic, progress);
  const lowest = weakestFirst(studiedTopics(subjects, progress)).find(workable);
  if (lowest && !isSecure(lowest.mastery)) return { ...lowest, reason: 'weak' };

  const untouched = untouchedTopics(subjects, progress).find(workable);
  if (untouched) return { ...untouched, reason: 'new' };
  return lowest ? { ...lowest, reason: 'revise' } : null;
}

/** The weakest topic's unwatched lesson, or else a test on it. Null if there is nothing to do. */
export function recommend(subjects: readonly Subject[], progress: Progress): Recommendation | null {
  const focus = focusOf(subjects, progress);
  if (!focus) return null;
  const lesson = unwatchedLesson(focus.topic, progress);
  return lesson ? { ...focus, kind: 'lesson', lesson } : { ...focus, kind: 'test' };
}
