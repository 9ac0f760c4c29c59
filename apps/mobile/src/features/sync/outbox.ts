import { applySyncItems } from '@study/engine';
import {
  getProgress,
  MINUTE_MS,
  SECOND_MS,
  syncOutbox,
  type Progress,
  type SyncItem,
} from '@study/shared';
import { createStore } from 'zustand';
import { ApiError, call } from '@/lib/api';
import { serverNow } from '@/lib/clock';
import { newId } from '@/lib/ids';
import { refreshAccount } from '@/stores/session';
import { nextBatch, SEND_DELAY_MS, supersede } from './queue-rules';
import { loadState, removeItems, saveConfirmed, saveItem, type SavedState } from './saved-state';

const FIRST_RETRY_MS = 2 * SECOND_MS;
const LONGEST_RETRY_MS = MINUTE_MS;

type Unstamped<Item> = Item extends SyncItem ? Omit<Item, 'id' | 'updatedAt'> : never;
export type SyncDraft = Unstamped<SyncItem>;

export interface OutboxState extends SavedState {
  /** The confirmed progress with the unsent items on top: what the child sees. */
  progress: Progress | null;
  /** Why the last exchange with the server failed. */
  failure: Error | null;
  /** An unsent item could not be stored, and lasts only while the app is open. */
  isPhoneFull: boolean;
}

/** One profile's unsent work and its copy of the server's progress, kept in step. */
export class Outbox {
  readonly store = createStore<OutboxState>(() => ({
    confirmed: null,
    unsent: [],
    progress: null,
    failure: null,
    isPhoneFull: false,
  }));

  readonly loaded: Promise<void>;
  private lastTurn: Promise<unknown>;
  private timer: { handle: ReturnType<typeof setTimeout>; at: number } | undefined;
  private retryMs = FIRST_RETRY_MS;
  private lastStamp = 0;
  private isStale = true;
  private isClosed = false;

  constructor(private readonly profileId: string) {
    this.loaded = loadState(profileId).then(({ confirmed, unsent }) => {
      const { confirmed: newer, unsent: added } = this.store.getState();
      const earlier = unsent.filter(({ id }) => !added.some((item) => item.id === id));
      this.publish(newer ?? confirmed, [...earlier, ...added]);
    });
    this.lastTurn = this.loaded;
  }

  /** Counts at once. Resolves when the item is safe on the phone. */
  async enqueue(draft: SyncDraft, sendWithinMs = SEND_DELAY_MS[draft.kind]): Promise<void> {
    if (this.isClosed) return;
    // Two changes in one millisecond must still have a later one.
    const now = serverNow();
    this.lastStamp =
      Math.abs(this.lastStamp - now) < SECOND_MS ? Math.max(now, this.lastStamp + 1) : now;

    const { unsent, progress } = this.store.getState();
    const stamped = { ...draft, id: newId(), updatedAt: this.lastStamp };
    const { item, replacedIds } = supersede(unsent, stamped);
    this.store.setState({
      unsent: [...unsent.filter(({ id }) => !replacedIds.includes(id)), item],
      progress: progress && applySyncItems(progress, [item]),
    });
    try {
      await saveItem(this.profileId, item);
      await removeItems(this.profileId, replacedIds);
      this.sendWithin(sendWithinMs);
    } catch {
      this.store.setState({ isPhoneFull: true });
      this.sendWithin(0);
    }
  }

  /** Resolves once the server has everything queued so far. On failure it also tries again later. */
  flush(): Promise<void> {
    const turn = this.lastTurn.then(() => this.exchange());
    this.lastTurn = turn.catch(() => undefined);
    return turn;
  }

  /** Flushes, then takes the server's copy, with what other phones and teachers have added. */
  refresh(): Promise<void> {
    this.isStale = true;
    return this.flush();
  }

  /** Stops sending and storing. What is already stored stays. */
  close(): void {
    this.isClosed = true;
    this.cancelTimer();
  }

  private async exchange(): Promise<void> {
    this.cancelTimer();
    try {
      while (!this.isClosed && this.store.getState().unsent.length > 0) await this.sendBatch();
      // Only now is it certain that the server's copy counts none of the items still to be sent.
      if (!this.isClosed && this.isStale) await this.fetchProgress();
      this.retryMs = FIRST_RETRY_MS;
      this.store.setState({ failure: null, isPhoneFull: false });
    } catch (error) {
      this.store.setState({ failure: error as Error });
      // The profile was deleted on another phone. The account's new state wipes it from this one.
      if (error instanceof ApiError && error.code === 'NOT_FOUND')
        refreshAccount().catch(() => undefined);
      this.sendWithin(this.retryMs);
      this.retryMs = Math.min(this.retryMs * 2, LONGEST_RETRY_MS);
      throw error;
    }
  }

  private async sendBatch(): Promise<void> {
    const items = nextBatch(this.store.getState().unsent);
    const params = { profileId: this.profileId };
    const { refused } = await call(syncOutbox, { params, body: { items } });
    const stored = items.filter((item) => !refused.some(({ id }) => id === item.id));
    const { confirmed } = this.store.getState();
    await this.settle(
      confirmed && applySyncItems(confirmed, stored),
      items.map(({ id }) => id),
    );
  }

  private async fetchProgress(): Promise<void> {
    this.isStale = false;
    try {
      await this.settle(await call(getProgress, { params: { profileId: this.profileId } }), []);
    } catch (error) {
      this.isStale = true;
      throw error;
    }
  }

  private async settle(confirmed: Progress | null, ids: string[]): Promise<void> {
    if (this.isClosed) return;
    const unsent = this.store.getState().unsent.filter(({ id }) => !ids.includes(id));
    this.publish(confirmed, unsent);
    // The server has all of this, so a full phone loses nothing here.
    await saveConfirmed(this.profileId, confirmed, ids).catch(() => undefined);
  }

  private publish(confirmed: Progress | null, unsent: SyncItem[]): void {
    const progress = confirmed && applySyncItems(confirmed, unsent);
    this.store.setState({ confirmed, unsent, progress });
  }

  private sendWithin(delayMs: number): void {
    const at = performance.now() + delayMs;
    if (this.isClosed || (this.timer && this.timer.at <= at)) return;
    this.cancelTimer();
    const handle = setTimeout(() => {
      this.timer = undefined;
      this.flush().catch(() => undefined);
    }, delayMs);
    this.timer = { handle, at };
  }

  private cancelTimer(): void {
    clearTimeout(this.timer?.handle);
    this.timer = undefined;
  }
}
