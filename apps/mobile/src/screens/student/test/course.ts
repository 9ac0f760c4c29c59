import { dayOf, EMPTY_PROGRESS, type Progress, type Subject, type Topic } from '@study/shared';
import { serverNow } from '@/lib/clock';
import { newId } from '@/lib/ids';

export const today = () => dayOf(serverNow());

function aTopic(title: string, lessonTitles: string[]): Topic {
  const subtopics = lessonTitles.map((name) => ({ id: newId(), title: `About ${name}` }));
  const lessons = lessonTitles.map((name, at) => ({
    id: newId(),
    title: name,
    durationSec: 300,
    poster: '/poster',
    subtopicId: subtopics[at]!.id,
  }));
  return { id: newId(), title, subtopics, lessons, needs: [], hasPractice: true };
}

export const mirrors = aTopic('Mirrors', ['Plane mirrors', 'Curved mirrors']);
export const lenses = aTopic('Lenses', ['Convex lenses']);
export const light = { id: newId(), title: 'Light', weight: 7, topics: [mirrors, lenses] };
export const physics: Subject = {
  id: newId(),
  title: 'Physics',
  key: 'physics',
  textbook: 'NCERT Science',
  provisional: false,
  hasMocks: true,
  chapters: [light],
};
export const syllabus = { subjects: [physics] };

export function completed(...lessons: { id: string }[]): Progress['lessons'] {
  const done = { positionSec: 300, watched: [], completedAt: 1, updatedAt: 1 };
  return Object.fromEntries(lessons.map(({ id }) => [id, done]));
}

/** Both lessons on mirrors watched, and that many answers on them at a mastery of 0.6. */
export function afterAnswers(answers: number, changes?: Partial<Progress>): Progress {
  const standing = { mastery: 0.6, answers, credit: answers * 0.75, missesRunning: 0 };
  return {
    ...EMPTY_PROGRESS,
    lessons: completed(...mirrors.lessons),
    topics: { [mirrors.id]: { ...standing, reviews: [], updatedAt: 1 } },
    ...changes,
  };
}

export function aMock(changes?: Partial<Progress['mocks'][number]>) {
  const marks = { score: 10, outOf: 20, provisional: false, lost: {} };
  return {
    attemptId: newId(),
    subjectId: physics.id,
    submittedAt: serverNow(),
    ...marks,
    ...changes,
  };
}
