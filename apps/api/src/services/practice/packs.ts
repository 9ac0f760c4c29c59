import { choosePack, inBand, lastSeen, topicsOf } from '@study/engine';
import {
  BANDS,
  HOUR_MS,
  type BodyOf,
  type fetchPacks,
  type Pack,
  type Profile,
} from '@study/shared';
import { rateLimit } from '#lib/rate-limit';
import type { Runtime } from '#lib/runtime';
import { syllabusFor } from '#services/catalogue/syllabus';
import { readFinished } from '#services/practice/finished';
import { practicePool } from '#services/practice/pool';
import { readProgress } from '#services/progress/read-progress';

const limitPacks = rateLimit({ name: 'packs', calls: 600, perMs: HOUR_MS, store: 'memory' });

export async function makePacks(
  runtime: Runtime,
  profile: Profile,
  { topicIds, answered }: BodyOf<typeof fetchPacks>,
): Promise<Pack[]> {
  await limitPacks(runtime, profile.id);
  const { syllabus } = await syllabusFor(runtime, profile);
  const topics = topicsOf(syllabus.subjects)
    .map(({ topic }) => topic)
    .filter(({ id }) => topicIds.includes(id));
  const progress = await readProgress(runtime, profile.id);
  const now = runtime.clock.now();
  for (const questionId of answered) progress.seen[questionId] = now;
  const history = { progress, now };
  const pool = await practicePool(runtime, {
    profileId: profile.id,
    topics,
    history,
    bandsOf: () => BANDS,
  });

  const choices = topics.map((topic) => {
    const candidates = pool.candidates.filter(({ topicId }) => topicId === topic.id);
    const cards = progress.topics[topic.id]?.reviews ?? [];
    const chosen = choosePack(
      candidates,
      history,
      cards.map(({ familyId }) => familyId),
      Math.random,
    );
    const spare = candidates.filter(
      (question) => !chosen.includes(question) && lastSeen(history, question.id) === 0,
    );
    return {
      topicId: topic.id,
      chosenIds: chosen.map(({ id }) => id),
      missedIds: cards.map(({ questionId }) => questionId),
      moreIn: BANDS.filter((band) => inBand(spare, band).length > 0 || pool.canGrow(topic, band)),
    };
  });

  const finished = await readFinished(runtime, [
    ...new Set(choices.flatMap(({ chosenIds, missedIds }) => [...chosenIds, ...missedIds])),
  ]);
  return choices.map(({ topicId, chosenIds, missedIds, moreIn }) => ({
    topicId,
    moreIn,
    questions: finished.filter(({ id }) => chosenIds.includes(id)),
    missed: finished.filter(({ id }) => missedIds.includes(id)),
  }));
}
