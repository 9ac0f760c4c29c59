import { EMPTY_PROGRESS, HOUR_MS, startOfDay } from '@study/shared';
import type { Chapter, MockOutcome, Progress, Subject, Topic } from '@study/shared';

/** A Wednesday. */
export const TODAY = '2027-01-06';
export const noonOn = (day: string) => startOfDay(day) + 12 * HOUR_MS;
export const LAST_WEEK = noonOn('2026-12-30');

export const SETTINGS = { examDate: null, planVideoMin: 20, planTestMin: 10, planReadMin: 30 };

export function lesson(id: string, subtopicId: string | null = null) {
  return { id, title: id, durationSec: 300, poster: '', subtopicId };
}

/** A topic with practice and one five-minute lesson, whose id is `<id>-1`. */
export function topic(id: string, changes: Partial<Topic> = {}): Topic {
  const lessons = [lesson(`${id}-1`)];
  return { id, title: id, subtopics: [], lessons, needs: [], hasPractice: true, ...changes };
}

export function chapter(id: string, topics: Topic[], weight: number | null = null): Chapter {
  return { id, title: id, weight, topics };
}

/** A subject of one chapter, unless `changes` gives others. */
export function subject(id: string, topics: Topic[], changes: Partial<Subject> = {}): Subject {
  const chapters = [chapter(`${id}-chapter`, topics)];
  const rest = { textbook: null, provisional: false, hasMocks: false };
  return { id, title: id, key: id, chapters, ...rest, ...changes };
}

export function watched(lessonIds: string[], at = LAST_WEEK): Progress['lessons'] {
  return Object.fromEntries(
    lessonIds.map((id) => [
      id,
      { positionSec: 300, watched: [[0, 300]], completedAt: at, updatedAt: at },
    ]),
  );
}

/** Topics at those masteries, each with ten answers. */
export function mastered(masteries: Record<string, number>, at = LAST_WEEK): Progress['topics'] {
  return Object.fromEntries(
    Object.entries(masteries).map(([id, mastery]) => [
      id,
      { mastery, answers: 10, credit: 10 * mastery, missesRunning: 0, reviews: [], updatedAt: at },
    ]),
  );
}

export function mock(subjectId: string, changes: Partial<MockOutcome> = {}): MockOutcome {
  const marks = { score: 40, outOf: 80, provisional: false, lost: {} };
  return { attemptId: 'attempt', subjectId, submittedAt: LAST_WEEK, ...marks, ...changes };
}

export function progressWith(changes: Partial<Progress> = {}): Progress {
  return { ...EMPTY_PROGRESS, ...changes };
}
