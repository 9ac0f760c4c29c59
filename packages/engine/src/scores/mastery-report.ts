import type { Progress, Subject } from '@study/shared';
import { sumOf } from '../arithmetic';
import { weakestFirst } from '../plan/recommendation';
import { topicsOf, type PlacedTopic } from '../syllabus/outline';
import { standingOf, type TopicStanding } from '../syllabus/studied';
import { subjectMastery } from './preparedness';
import { accuracyOf } from './trends';

const WEAKEST_SHOWN = 3;

export interface MasteryFigures {
  mastery: number;
  answers: number;
  /** From 0 to 1, or null with no answers. */
  accuracy: number | null;
}

export type TopicReport = TopicStanding & MasteryFigures;

export interface SubjectReport extends MasteryFigures {
  subject: Subject;
  topics: TopicReport[];
}

function topicReport(place: PlacedTopic, progress: Progress): TopicReport {
  const standing = standingOf(place, progress);
  const credit = progress.topics[place.topic.id]?.credit ?? 0;
  return { ...standing, accuracy: accuracyOf(credit, standing.answers) };
}

export function subjectReport(subject: Subject, progress: Progress): SubjectReport {
  const topics = topicsOf([subject]).map((place) => topicReport(place, progress));
  const answers = sumOf(topics, (report) => report.answers);
  const credit = sumOf(topics, ({ topic }) => progress.topics[topic.id]?.credit ?? 0);
  const mastery = subjectMastery(subject, progress);
  return { subject, topics, mastery, answers, accuracy: accuracyOf(credit, answers) };
}

/** The three answered topics of lowest mastery. */
export function weakestTopics(subjects: readonly Subject[], progress: Progress): TopicReport[] {
  const reports = topicsOf(subjects).map((place) => topicReport(place, progress));
  return weakestFirst(reports.filter(({ answers }) => answers > 0)).slice(0, WEAKEST_SHOWN);
}
