import { isRunningLow } from '@study/engine';
import { DAY_MS, fetchPacks, instantSchema, packSchema, type Question } from '@study/shared';
import type { z } from 'zod';
import { createStore } from 'zustand';
import { outboxOf } from '@/features/sync';
import { call } from '@/lib/api';
import { serverNow } from '@/lib/clock';
import { onProfileWiped, profileCache } from '@/lib/storage';
import { progressNow } from '../learner';
import { ifQuick } from './patience';
import { fetchPicturesAhead } from './pictures';

/** Few enough that one request gets through on a poor connection. */
const PACKS_AT_ONCE = 4;
/** After this long a pack is renewed, so that an editor's corrections reach the child. */
const KEEP_MS = DAY_MS;

const heldPackSchema = packSchema.extend({ fetchedAt: instantSchema });
type HeldPack = z.infer<typeof heldPackSchema>;

/** Why a pack should be fetched. Only `missing` and `low` are worth making a child wait. */
type Want = 'missing' | 'low' | 'old';

/** One profile's packs, in memory and on the phone. */
class Shelf {
  readonly store = createStore<Record<string, HeldPack>>(() => ({}));
  private readonly fetching = new Map<string, Promise<void>>();
  private isClosed = false;

  constructor(private readonly profileId: string) {}

  get pool(): Question[] {
    return Object.values(this.store.getState()).flatMap(({ questions }) => questions);
  }

  /** Brings those packs into memory, from the phone's storage. */
  async load(topicIds: readonly string[]): Promise<void> {
    const cache = profileCache(this.profileId);
    for (const topicId of topicIds) {
      if (topicId in this.store.getState()) continue;
      const kept = await cache.read(`pack/${topicId}`, heldPackSchema);
      if (kept) this.store.setState((packs) => ({ [topicId]: packs[topicId] ?? kept }));
    }
  }

  private wantOf(topicId: string): Want | null {
    const pack = this.store.getState()[topicId];
    if (!pack) return 'missing';
    const [progress, now] = [progressNow(this.profileId), serverNow()];
    if (isRunningLow(pack, { progress, now })) return 'low';
    const held = new Set([...pack.questions, ...pack.missed].map(({ id }) => id));
    // A mistake made in a test, or on another phone, has to be readable in the notebook.
    const lacksMistake = (progress.topics[topicId]?.reviews ?? []).some(
      (card) => !held.has(card.questionId) && card.missedAt > pack.fetchedAt,
    );
    return lacksMistake || now - pack.fetchedAt > KEEP_MS ? 'old' : null;
  }

  /** Fetches whichever of those packs are missing, low or old. Rejects if that fails. */
  async stock(topicIds: readonly string[]): Promise<void> {
    await this.load(topicIds);
    for (let from = 0; from < topicIds.length; from += PACKS_AT_ONCE) {
      const batch = topicIds.slice(from, from + PACKS_AT_ONCE);
      const wanted = batch.filter((id) => !this.fetching.has(id) && this.wantOf(id));
      if (wanted.length > 0 && !this.isClosed) {
        const request = this.fetch(wanted).finally(() =>
          wanted.forEach((id) => this.fetching.delete(id)),
        );
        wanted.forEach((id) => this.fetching.set(id, request));
      }
      await Promise.all(batch.flatMap((id) => this.fetching.get(id) ?? []));
    }
    const packs = this.store.getState();
    fetchPicturesAhead(topicIds.flatMap((id) => packs[id]?.questions ?? []));
  }

  /** Resolves as soon as practice can begin. Rejects only if the phone holds none of the packs. */
  async open(topicIds: readonly string[]): Promise<void> {
    await this.load(topicIds);
    const wants = topicIds.map((id) => this.wantOf(id));
    const stocked = this.stock(topicIds);
    if (wants.every((want) => want === 'missing')) return stocked;
    const soon = ifQuick(stocked);
    if (wants.includes('missing') || wants.includes('low')) await soon;
  }

  close(): void {
    this.isClosed = true;
  }

  private async fetch(topicIds: string[]): Promise<void> {
    const { unsent } = outboxOf(this.profileId).store.getState();
    const answered = unsent
      .flatMap((item) =>
        item.kind === 'testSubmission' ? item.answers : item.kind === 'answer' ? [item] : [],
      )
      .filter(({ topicId }) => topicIds.includes(topicId))
      .map(({ questionId }) => questionId);
    const fetchedAt = serverNow();
    const { packs } = await call(fetchPacks, {
      params: { profileId: this.profileId },
      body: { topicIds, answered: [...new Set(answered)] },
    });

    for (const topicId of topicIds) {
      if (this.isClosed) return;
      const before = this.store.getState()[topicId];
      // A topic that has been unpublished gets no pack, and its old one must go.
      const {
        questions = [],
        moreIn = [],
        missed = [],
      } = packs.find((pack) => pack.topicId === topicId) ?? {};
      // The server cannot send back a mistake that it has not heard of yet.
      const reviews = progressNow(this.profileId).topics[topicId]?.reviews ?? [];
      const known = [...missed, ...(before?.questions ?? []), ...(before?.missed ?? [])];
      const kept = reviews.flatMap((card) => known.find(({ id }) => id === card.questionId) ?? []);
      const pack = {
        topicId,
        questions,
        moreIn,
        missed: [...new Set([...missed, ...kept])],
        fetchedAt,
      };
      this.store.setState({ [topicId]: pack });
      await profileCache(this.profileId).write(`pack/${topicId}`, pack);
    }
  }
}

const shelves = new Map<string, Shelf>();

export function shelfOf(profileId: string): Shelf {
  const shelf = shelves.get(profileId) ?? new Shelf(profileId);
  shelves.set(profileId, shelf);
  return shelf;
}

onProfileWiped((profileId) => {
  shelves.get(profileId)?.close();
  shelves.delete(profileId);
});
