import type { Instant, Profile, Progress, Subject, Syllabus } from '@study/shared';
import { isSecure } from '../mastery/bands';
import { weakestFirst } from '../plan/recommendation';
import { chosenSubjects, topicsOf } from '../syllabus/outline';
import { standingOf, studiedTopics, type TopicStanding } from '../syllabus/studied';

const WEAK_TOPICS = 3;
/** Enough for the four other questions of a test, with some to spare. */
const OTHER_TOPICS_AT_HAND = 5;

/** One child at one moment. `subjects` are the ones that the child has chosen. */
export interface Learner {
  subjects: readonly Subject[];
  progress: Progress;
  now: Instant;
}

/** Where each side of the 60/40 quota draws from. */
export interface Sources {
  weak: TopicStanding[];
  others: TopicStanding[];
}

/** The chosen subjects, and the one that the child has opened (by its id or a topic's), chosen or not. */
export function subjectsFor(
  syllabus: Syllabus,
  profile: Profile,
  openedId: string | null,
): Subject[] {
  const chosen = chosenSubjects(syllabus, profile);
  return syllabus.subjects.filter(
    (subject) =>
      chosen.includes(subject) ||
      subject.id === openedId ||
      topicsOf([subject]).some(({ topic }) => topic.id === openedId),
  );
}

function threeLowest(studied: TopicStanding[]): TopicStanding[] {
  return [
    ...weakestFirst(studied.filter((topic) => topic.hasCompletedLesson)),
    ...weakestFirst(studied.filter((topic) => !topic.hasCompletedLesson)),
  ].slice(0, WEAK_TOPICS);
}

/** `focusId` is the topic of a test or run on one topic. */
export function sourcesOf({ subjects, progress }: Learner, focusId: string | null = null): Sources {
  const usable = ({ topic }: Pick<TopicStanding, 'topic'>): boolean => topic.hasPractice;
  const all = topicsOf(subjects).filter(usable);
  const studied = studiedTopics(subjects, progress).filter(usable);

  if (focusId) {
    const weak = all
      .filter(({ topic }) => topic.id === focusId)
      .map((place) => standingOf(place, progress));
    const others = weak.length > 0 ? studied.filter(({ topic }) => topic.id !== focusId) : [];
    return { weak, others: others.length > 0 ? others : weak };
  }
  if (studied.length === 0) {
    const first = all.slice(0, WEAK_TOPICS).map((place) => standingOf(place, progress));
    return { weak: first, others: first };
  }
  const lowest = threeLowest(studied);
  const unsecured = lowest.filter(({ mastery }) => !isSecure(mastery));
  const weak = unsecured.length > 0 ? unsecured : lowest;
  const rest = studied.filter((topic) => !lowest.includes(topic));
  const passedOver = lowest.filter((topic) => !weak.includes(topic));
  return { weak, others: [rest, passedOver].find((topics) => topics.length > 0) ?? weak };
}

/** The weak topic that builds on this one, while this one is not secure itself. */
export function dependentOf(
  { topic, mastery }: TopicStanding,
  weak: TopicStanding[],
): TopicStanding | undefined {
  return isSecure(mastery) ? undefined : weak.find((later) => later.topic.needs.includes(topic.id));
}

/**
 * The few topics whose questions an adaptive run or test needs now, however many are studied: the
 * weak ones, then those with a review due, weak prerequisites, and the longest left alone.
 */
export function topicsAtHand(learner: Learner, focusId: string | null = null): string[] {
  const { weak, others } = sourcesOf(learner, focusId);
  const ranked = others
    .map((standing) => {
      const { reviews = [], updatedAt = 0 } = learner.progress.topics[standing.topic.id] ?? {};
      const pressing = reviews.some(({ dueAt }) => dueAt <= learner.now && dueAt > updatedAt);
      return { standing, updatedAt, urgency: pressing ? 2 : dependentOf(standing, weak) ? 1 : 0 };
    })
    .sort((a, b) => b.urgency - a.urgency || a.updatedAt - b.updatedAt)
    .slice(0, OTHER_TOPICS_AT_HAND)
    .map(({ standing }) => standing);
  return [...new Set([...weak, ...ranked].map(({ topic }) => topic.id))];
}
