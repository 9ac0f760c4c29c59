import {
  addDays,
  dayOf,
  daysBetween,
  HISTORY_DAYS,
  startOfDay,
  type Day,
  type Lesson,
  type MockOutcome,
  type Progress,
  type Subject,
} from '@study/shared';
import { sumOf } from '../arithmetic';
import { difficultyBand } from '../mastery/bands';
import { unwatchedLesson } from '../syllabus/completion';
import { topicsOf, type PlacedTopic } from '../syllabus/outline';

/** A retest on the same day would measure memory of the solution, not of the method. */
const RETEST_AFTER_DAYS = 2;

type LostMarks = Pick<MockOutcome, 'lost' | 'submittedAt'>;

/** `wait` means that only the retest is left, and its day has not come. */
export type RepairStage = 'lesson' | 'practice' | 'wait' | 'retest' | 'done';

export interface RepairStep extends PlacedTopic {
  marksLost: number;
  lesson: Lesson | null;
  /** One of the topic's lessons has been played since the paper. */
  watched: boolean;
  /** Questions have been answered since the paper, and mastery is out of the lowest band. */
  practised: boolean;
  retestOn: Day;
  next: RepairStage;
}

export interface Repair {
  subject: Subject;
  attemptId: string;
  steps: RepairStep[];
  /** The marks of the steps that are not done. */
  marksToWin: number;
}

function stepFor(place: PlacedTopic, paper: LostMarks, progress: Progress, today: Day): RepairStep {
  const { topic } = place;
  const sincePaper = (held?: { updatedAt: number }): boolean =>
    held !== undefined && held.updatedAt > paper.submittedAt;

  const standing = progress.topics[topic.id];
  const lesson = unwatchedLesson(topic, progress) ?? topic.lessons[0] ?? null;
  const watched = topic.lessons.some(({ id }) => sincePaper(progress.lessons[id]));
  const practised = sincePaper(standing) && difficultyBand(standing?.mastery ?? 0) !== 'easy';
  const retestOn = addDays(dayOf(paper.submittedAt), RETEST_AFTER_DAYS);

  function stage(): RepairStage {
    if (!practised && lesson && !watched) return 'lesson';
    if (!topic.hasPractice) return 'done';
    if (!practised) return 'practice';
    if ((progress.tested[topic.id] ?? 0) >= startOfDay(retestOn)) return 'done';
    return today < retestOn ? 'wait' : 'retest';
  }

  const marksLost = paper.lost[topic.id] ?? 0;
  return { ...place, marksLost, lesson, watched, practised, retestOn, next: stage() };
}

/** How to win back a paper's marks: its topics by marks lost, each with what to do next. */
export function repairSteps(
  paper: LostMarks,
  subjects: readonly Subject[],
  progress: Progress,
  today: Day,
): RepairStep[] {
  return topicsOf(subjects)
    .filter(({ topic }) => (paper.lost[topic.id] ?? 0) > 0)
    .filter(({ topic }) => topic.hasPractice || topic.lessons.length > 0)
    .map((place) => stepFor(place, paper, progress, today))
    .sort((a, b) => b.marksLost - a.marksLost);
}

/** The unfinished repair of each subject's latest mock, with the most marks to win first. */
export function openRepairs(
  subjects: readonly Subject[],
  progress: Progress,
  today: Day,
): Repair[] {
  return subjects
    .flatMap((subject) => {
      const mock = progress.mocks.find(({ subjectId }) => subjectId === subject.id);
      // Retests older than this are no longer on the phone, and would seem undone.
      if (!mock || daysBetween(dayOf(mock.submittedAt), today) >= HISTORY_DAYS) return [];

      const steps = repairSteps(mock, [subject], progress, today);
      const marksToWin = sumOf(steps, (step) => (step.next === 'done' ? 0 : step.marksLost));
      return marksToWin > 0 ? [{ subject, attemptId: mock.attemptId, steps, marksToWin }] : [];
    })
    .sort((a, b) => b.marksToWin - a.marksToWin);
}
