import { isSecure } from '../mastery/bands';
import { topicsOf, type PlacedTopic } from '../syllabus/outline';
import { isStudied, standingOf } from '../syllabus/studied';
import { notebookOf } from './notebook';
import { topicsAtHand, type Learner } from './sources';

const STUCK_AFTER = 3;
/** Bounds what a phone stores and fetches ahead for one child. */
const TOPICS_KEPT = 16;

/** True at every third miss running, so that a child who says "keep going" is not nagged. */
export function isStuck(missesRunning: number): boolean {
  return missesRunning > 0 && missesRunning % STUCK_AFTER === 0;
}

export function becameSecure(masteryBefore: number, masteryAfter: number): boolean {
  return !isSecure(masteryBefore) && isSecure(masteryAfter);
}

/** The weakest prerequisite of a topic that is not secure yet. */
export function weakPrerequisite(
  { subjects, progress }: Learner,
  topicId: string,
): PlacedTopic | undefined {
  const places = topicsOf(subjects);
  const needs = places.find(({ topic }) => topic.id === topicId)?.topic.needs ?? [];
  return places
    .filter(({ topic }) => topic.hasPractice && needs.includes(topic.id))
    .map((place) => standingOf(place, progress))
    .filter(({ mastery }) => !isSecure(mastery))
    .sort((a, b) => a.mastery - b.mastery)[0];
}

/** Where to move on to: the subject's next topic that is not secure, going round to its start. */
export function topicAfter(
  { subjects, progress }: Learner,
  topicId: string,
): PlacedTopic | undefined {
  const subject = topicsOf(subjects).find(({ topic }) => topic.id === topicId)?.subject;
  const places = topicsOf(subject ? [subject] : []);
  const at = places.findIndex(({ topic }) => topic.id === topicId);
  return [...places.slice(at + 1), ...places.slice(0, at)].find(
    (place) => place.topic.hasPractice && !isSecure(standingOf(place, progress).mastery),
  );
}

/** The topics to hold packs for ahead of need, the most needed first. */
export function topicsToKeep(learner: Learner): string[] {
  const { subjects, progress } = learner;
  const practised = (places: PlacedTopic[]): PlacedTopic[] =>
    places.filter(({ topic }) => topic.hasPractice);
  const upNext = subjects.flatMap((subject) =>
    practised(topicsOf([subject]))
      .filter(({ topic }) => !isStudied(topic, progress))
      .slice(0, 1),
  );
  const lastAnswered = ({ topic }: PlacedTopic): number =>
    progress.topics[topic.id]?.updatedAt ?? learner.now;
  const latest = practised(topicsOf(subjects))
    .filter(({ topic }) => isStudied(topic, progress))
    .sort((a, b) => lastAnswered(b) - lastAnswered(a));
  const due = notebookOf(learner).filter((entry) => entry.due);
  const ahead = [...latest.slice(0, 2), ...upNext, ...due, ...latest].map(({ topic }) => topic.id);
  return [...new Set([...topicsAtHand(learner), ...ahead])].slice(0, TOPICS_KEPT);
}
