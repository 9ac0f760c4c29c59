import type { Chapter, Lesson, Progress, Subject, Topic } from '@study/shared';

export interface Completion {
  completed: number;
  total: number;
  /** Rounded down, so that 100 means every lesson. It is 0 where there are none. */
  percent: number;
}

export function isLessonComplete(lessonId: string, progress: Progress): boolean {
  return (progress.lessons[lessonId]?.completedAt ?? null) !== null;
}

export function lessonsOf(node: Subject | Chapter | Topic): Lesson[] {
  if ('lessons' in node) return node.lessons;
  return 'topics' in node ? node.topics.flatMap(lessonsOf) : node.chapters.flatMap(lessonsOf);
}

export function subtopicLessons(topic: Topic, subtopicId: string): Lesson[] {
  return topic.lessons.filter((lesson) => lesson.subtopicId === subtopicId);
}

/** How many of a node's lessons are complete. For a sub-topic, pass its `subtopicLessons`. */
export function completionOf(
  node: Subject | Chapter | Topic | Lesson[],
  progress: Progress,
): Completion {
  const lessons = Array.isArray(node) ? node : lessonsOf(node);
  const total = lessons.length;
  const completed = lessons.filter(({ id }) => isLessonComplete(id, progress)).length;
  return { completed, total, percent: total === 0 ? 0 : Math.floor((100 * completed) / total) };
}

/** The first lesson of a topic that is not complete. */
export function unwatchedLesson(topic: Topic, progress: Progress): Lesson | undefined {
  return topic.lessons.find(({ id }) => !isLessonComplete(id, progress));
}
