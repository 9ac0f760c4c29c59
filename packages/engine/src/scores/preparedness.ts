import type { Progress, Subject } from '@study/shared';
import { meanOf, ratio, sumOf } from '../arithmetic';
import { completionOf } from '../syllabus/completion';
import { topicsOf } from '../syllabus/outline';

/** Preparedness is shown once this many answers have been marked. */
export const ANSWERS_FOR_PREPAREDNESS = 20;

export const PREPAREDNESS_PARTS = ['mastery', 'lessons', 'mock'] as const;
export type PreparednessPart = (typeof PREPAREDNESS_PARTS)[number];

/** The most that each part can give. */
export const PART_POINTS: Record<PreparednessPart, number> = { mastery: 50, lessons: 30, mock: 20 };

const MOCKS_COUNTED = 3;

export interface Score {
  /** A whole number from 0 to 100, or null until enough answers have been marked. */
  score: number | null;
  /** Each part's points, unrounded. */
  parts: Record<PreparednessPart, number>;
  /** A mock that counts is still waiting for the teacher. */
  provisional: boolean;
}

export interface SubjectScore extends Score {
  subject: Subject;
}

export interface Preparedness extends Score {
  /** All the profile's marked answers, in any class. */
  answers: number;
  subjects: SubjectScore[];
}

function scoreOf(parts: Score['parts'], answers: number): number | null {
  if (answers < ANSWERS_FOR_PREPAREDNESS) return null;
  return Math.round(sumOf(PREPAREDNESS_PARTS, (part) => parts[part]));
}

/** The mean mastery of a subject's topics, in which an untouched one counts as 0. */
export function subjectMastery(subject: Subject, progress: Progress): number {
  return meanOf(topicsOf([subject]), ({ topic }) => progress.topics[topic.id]?.mastery ?? 0);
}

function subjectScore(subject: Subject, progress: Progress, answers: number): SubjectScore {
  const { completed, total } = completionOf(subject, progress);
  const mocks = progress.mocks
    .filter(({ subjectId }) => subjectId === subject.id)
    .slice(0, MOCKS_COUNTED);
  const bestMock = Math.max(0, ...mocks.map(({ score, outOf }) => ratio(score, outOf)));
  const parts = {
    mastery: PART_POINTS.mastery * subjectMastery(subject, progress),
    lessons: PART_POINTS.lessons * ratio(completed, total),
    mock: PART_POINTS.mock * Math.min(1, bestMock),
  };
  const provisional = mocks.some((mock) => mock.provisional);
  return { subject, parts, provisional, score: scoreOf(parts, answers) };
}

/** How ready a child is in each subject, and the mean of them all. */
export function preparedness(subjects: readonly Subject[], progress: Progress): Preparedness {
  const answers = sumOf(Object.values(progress.topics), (topic) => topic.answers);
  const scores = subjects.map((subject) => subjectScore(subject, progress, answers));
  const meanPart = (part: PreparednessPart): number => meanOf(scores, ({ parts }) => parts[part]);
  const parts = {
    mastery: meanPart('mastery'),
    lessons: meanPart('lessons'),
    mock: meanPart('mock'),
  };
  return {
    answers,
    parts,
    score: scoreOf(parts, answers),
    provisional: scores.some(({ provisional }) => provisional),
    subjects: scores,
  };
}

/** The parts as whole numbers that add up to the rounded score, by largest remainder. */
export function wholeParts({ parts }: Pick<Score, 'parts'>): Score['parts'] {
  const whole = { ...parts };
  for (const part of PREPAREDNESS_PARTS) whole[part] = Math.floor(parts[part]);
  const remainder = (part: PreparednessPart): number => parts[part] % 1;
  const spare =
    Math.round(sumOf(PREPAREDNESS_PARTS, (part) => parts[part])) -
    sumOf(PREPAREDNESS_PARTS, (part) => whole[part]);
  const byRemainder = [...PREPAREDNESS_PARTS].sort((a, b) => remainder(b) - remainder(a));
  for (const part of byRemainder.slice(0, spare)) whole[part] += 1;
  return whole;
}
