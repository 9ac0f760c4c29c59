import type { Chapter, Lesson, Profile, Subject, Syllabus, Topic } from '@study/shared';

export interface PlacedChapter {
  subject: Subject;
  chapter: Chapter;
}

export interface PlacedTopic extends PlacedChapter {
  topic: Topic;
}

export interface PlacedLesson extends PlacedTopic {
  lesson: Lesson;
}

/** Everything in a syllabus by its id, with its parents. Each map is in syllabus order. */
export interface SyllabusIndex {
  subjects: ReadonlyMap<string, Subject>;
  chapters: ReadonlyMap<string, PlacedChapter>;
  topics: ReadonlyMap<string, PlacedTopic>;
  lessons: ReadonlyMap<string, PlacedLesson>;
}

/** The subjects that count in this child's plans and scores. */
export function chosenSubjects(
  syllabus: Syllabus,
  profile: Pick<Profile, 'excludedSubjects'>,
): Subject[] {
  return syllabus.subjects.filter(({ key }) => !profile.excludedSubjects.includes(key));
}

export function chaptersOf(subjects: readonly Subject[]): PlacedChapter[] {
  return subjects.flatMap((subject) => subject.chapters.map((chapter) => ({ subject, chapter })));
}

/** Every topic of those subjects, in syllabus order. */
export function topicsOf(subjects: readonly Subject[]): PlacedTopic[] {
  // Fields are named, since on this hot path a spread costs several times as much.
  return chaptersOf(subjects).flatMap(({ subject, chapter }) =>
    chapter.topics.map((topic) => ({ subject, chapter, topic })),
  );
}

export function indexSyllabus({ subjects }: Syllabus): SyllabusIndex {
  const topics = topicsOf(subjects);
  const lessons = topics.flatMap(({ subject, chapter, topic }) =>
    topic.lessons.map((lesson) => ({ subject, chapter, topic, lesson })),
  );
  return {
    subjects: new Map(subjects.map((subject) => [subject.id, subject])),
    chapters: new Map(chaptersOf(subjects).map((place) => [place.chapter.id, place])),
    topics: new Map(topics.map((place) => [place.topic.id, place])),
    lessons: new Map(lessons.map((place) => [place.lesson.id, place])),
  };
}
