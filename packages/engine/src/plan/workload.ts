import { PRACTICE_TEST, startOfDay, type Day, type Progress, type Subject } from '@study/shared';
import { clamp, meanOf, ratio, sumOf } from '../arithmetic';
import { isSecure } from '../mastery/bands';
import { unwatchedLesson } from '../syllabus/completion';
import { topicsOf } from '../syllabus/outline';
import { isStudied, standingOf, type TopicStanding } from '../syllabus/studied';

export interface TopicWork extends TopicStanding {
  /** Its marks in the paper, where the subject's average topic is 1. */
  weight: number;
  /** How far through its subject it comes, from 0 to 1. */
  position: number;
  /** Minutes of lessons and practice left in it when today began. 0 if it was covered by then. */
  minutes: number;
  /** Its lessons are all complete, or the child has shown that they know it. */
  covered: boolean;
}

/** Each topic takes an equal share of its chapter's marks. A chapter with none given is average. */
function topicWeights(subject: Subject): number[] {
  const shares = topicsOf([subject]).map(({ chapter }) =>
    chapter.weight === null ? null : chapter.weight / chapter.topics.length,
  );
  const average = meanOf(
    shares.filter((share) => share !== null),
    (share) => share,
  );
  return shares.map((share) => (share === null || average === 0 ? 1 : share / average));
}

function subjectWork(
  subject: Subject,
  progress: Progress,
  today: Day,
  effort: number,
): TopicWork[] {
  const dawn = startOfDay(today);
  const weights = topicWeights(subject);

  return topicsOf([subject]).map((place, order) => {
    const { topic } = place;
    const standing = standingOf(place, progress);
    const weight = weights[order] ?? 1;
    const known = isSecure(standing.mastery);
    const watched = isStudied(topic, progress) && !unwatchedLesson(topic, progress);

    const answeredAt = progress.topics[topic.id]?.updatedAt ?? Infinity;
    const toWatch = topic.lessons.filter(
      ({ id }) => (progress.lessons[id]?.completedAt ?? Infinity) >= dawn,
    );
    const coveredByDawn =
      topic.lessons.length === 0
        ? answeredAt < dawn
        : toWatch.length === 0 || (known && answeredAt < dawn);
    const practice = topic.hasPractice ? PRACTICE_TEST.minutes * effort * clamp(weight, 0.5, 2) : 0;
    const minutes = sumOf(toWatch, ({ durationSec }) => durationSec / 60) + practice;

    return Object.assign(standing, {
      weight,
      position: ratio(order, weights.length),
      minutes: coveredByDawn ? 0 : minutes,
      covered: known || watched,
    });
  });
}

/** What each topic of those subjects still asks of this child. */
export function workloadOf(
  subjects: readonly Subject[],
  progress: Progress,
  today: Day,
  effort: number,
): TopicWork[] {
  return subjects.flatMap((subject) => subjectWork(subject, progress, today, effort));
}

/** The topics worth most marks that fit in those minutes, each with what it needs first. */
export function mostValuable(work: readonly TopicWork[], minutes: number): TopicWork[] {
  const byId = new Map(work.map((item) => [item.topic.id, item]));
  const kept = new Set<TopicWork>();
  let spare = minutes;

  const byValue = [...work].sort(
    (a, b) =>
      Number(b.covered) - Number(a.covered) || b.weight - a.weight || a.position - b.position,
  );
  for (const item of byValue) {
    if (kept.has(item)) continue;
    // A set's loop also visits what is added during it, which follows the chain of prerequisites.
    const group = new Set([item]);
    for (const member of group) {
      for (const needed of member.topic.needs.flatMap((id) => byId.get(id) ?? [])) {
        if (!kept.has(needed)) group.add(needed);
      }
    }
    const cost = sumOf([...group], (member) => member.minutes);
    if (cost > spare && kept.size > 0) continue;
    group.forEach((member) => kept.add(member));
    spare -= cost;
  }
  return work.filter((item) => kept.has(item));
}
