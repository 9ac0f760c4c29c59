import type { Progress, Subject } from '@study/shared';
import { ratio, sumOf } from '../arithmetic';
import { lessonsOf } from '../syllabus/completion';
import { topicsOf } from '../syllabus/outline';
import { studiedTopics } from '../syllabus/studied';
import {
  PART_POINTS,
  preparedness,
  type PreparednessPart,
  type SubjectScore,
} from './preparedness';

export interface Gain {
  subject: Subject;
  part: PreparednessPart;
  /** The most that it could add to the overall score. */
  points: number;
}

// Practice and mocks are credited only for the topics studied so far: the rest need lessons first.
function gainsIn({ subject, parts }: SubjectScore, progress: Progress): Gain[] {
  const topicCount = topicsOf([subject]).length;
  const studied = studiedTopics([subject], progress);
  const unmastered = sumOf(studied, ({ topic, mastery }) => (topic.hasPractice ? 1 - mastery : 0));
  const lessons = lessonsOf(subject).length > 0 ? PART_POINTS.lessons : 0;
  const mock = subject.hasMocks ? PART_POINTS.mock * ratio(studied.length, topicCount) : 0;
  return [
    { subject, part: 'mastery', points: PART_POINTS.mastery * ratio(unmastered, topicCount) },
    { subject, part: 'lessons', points: lessons - parts.lessons },
    { subject, part: 'mock', points: mock - parts.mock },
  ];
}

/** The subject and part with the most points within reach, or null if none has a whole point. */
export function biggestGain(subjects: readonly Subject[], progress: Progress): Gain | null {
  const [best] = preparedness(subjects, progress)
    .subjects.flatMap((score) => gainsIn(score, progress))
    .sort((a, b) => b.points - a.points);
  const points = Math.round(ratio(best?.points ?? 0, subjects.length));
  return best && points >= 1 ? { ...best, points } : null;
}
