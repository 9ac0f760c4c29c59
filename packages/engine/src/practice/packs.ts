import { BANDS, type Band, type Instant, type Progress } from '@study/shared';
import { bandOfDifficulty } from '../mastery/bands';
import { shuffle, type Random } from '../random';
import { lastSeen, type Candidate } from './pool';

/** A pack holds this many questions of each band: more than a test can take from one. */
export const PACK_BAND_SIZE = 14;
/** With fewer fresh questions than this in a band, the phone asks for another pack. */
const LOW_WATER = 6;

interface History {
  progress: Pick<Progress, 'seen'>;
  now: Instant;
}

export function inBand<Q extends Pick<Candidate, 'difficulty'>>(
  pool: readonly Q[],
  band: Band,
): Q[] {
  return pool.filter(({ difficulty }) => bandOfDifficulty(difficulty) === band);
}

/**
 * The part of one topic's pool that goes to the phone. Fresh questions come first, a family at a
 * time, so that the pack is mixed, and then the ones seen longest ago. Each family under review
 * gets its freshest question in, whatever else does.
 */
export function choosePack<Q extends Candidate>(
  pool: readonly Q[],
  history: History,
  reviewFamilies: readonly string[],
  random: Random,
): Q[] {
  const turns = new Map<string, number>();
  const ranked = shuffle(pool, random)
    .map((question) => ({ question, seenAt: lastSeen(history, question.id) }))
    .sort((a, b) => a.seenAt - b.seenAt)
    .map(({ question, seenAt }) => {
      const turn = turns.get(question.familyId) ?? 0;
      turns.set(question.familyId, turn + 1);
      return { question, seenAt, turn };
    })
    .sort((a, b) => a.seenAt - b.seenAt || a.turn - b.turn);
  const ordered = ranked.map(({ question }) => question);
  const forReview = ranked
    .filter(({ question, turn }) => turn === 0 && reviewFamilies.includes(question.familyId))
    .map(({ question }) => question);
  const mixed = BANDS.flatMap((band) => inBand(ordered, band).slice(0, PACK_BAND_SIZE));
  return [...new Set([...mixed, ...forReview])];
}

/** Whether a band is nearly used up, while the server has fresh questions beyond the pack. */
export function isRunningLow(
  pack: { questions: readonly Candidate[]; moreIn: readonly Band[] },
  history: History,
): boolean {
  const fresh = pack.questions.filter(({ id }) => lastSeen(history, id) === 0);
  return pack.moreIn.some((band) => inBand(fresh, band).length < LOW_WATER);
}
