import type { Progress, Subject, Topic } from '@study/shared';
import { isLessonComplete } from './completion';
import { topicsOf, type PlacedTopic } from './outline';

export interface TopicStanding extends PlacedTopic {
  mastery: number;
  answers: number;
  hasCompletedLesson: boolean;
}

function hasCompletedLesson(topic: Topic, progress: Progress): boolean {
  return topic.lessons.some(({ id }) => isLessonComplete(id, progress));
}

/** A topic is studied once it has a completed lesson, an answer or a starting mastery. */
export function isStudied(topic: Topic, progress: Progress): boolean {
  return topic.id in progress.topics || hasCompletedLesson(topic, progress);
}

export function standingOf(place: PlacedTopic, progress: Progress): TopicStanding {
  const { subject, chapter, topic } = place;
  const { mastery = 0, answers = 0 } = progress.topics[topic.id] ?? {};
  return {
    subject,
    chapter,
    topic,
    mastery,
    answers,
    hasCompletedLesson: hasCompletedLesson(topic, progress),
  };
}

/** The studied topics of those subjects, in syllabus order. */
export function studiedTopics(subjects: readonly Subject[], progress: Progress): TopicStanding[] {
  return topicsOf(subjects)
    .filter(({ topic }) => isStudied(topic, progress))
    .map((place) => standingOf(place, progress));
}
