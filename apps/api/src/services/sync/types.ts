import type { Transaction } from '@study/db';
import type { Instant, Profile, SyncItem, SyncItemOf } from '@study/shared';
import type { ApiError } from '#lib/errors';
import type { Runtime } from '#lib/runtime';

export interface SyncContext {
  runtime: Runtime;
  /** Holds the profile's lock. Use it for every statement. */
  tx: Transaction;
  profile: Profile;
  now: Instant;
  /** Tells the phone that this item will never be stored. The rest of the batch goes on. */
  refuse: (item: { id: string }, reason: ApiError) => void;
  /** For work that needs `runtime.db` or `runtime.jobs`. Its failure is logged, and loses no item. */
  afterCommit: (work: () => Promise<void>) => void;
}

/**
 * Stores a batch's items of one kind. They come oldest first, with distinct ids, and with no
 * `updatedAt` later than now. If it throws, the batch is rolled back and its items are tried one
 * by one; one that then throws an `ApiError` or breaks a constraint is refused.
 */
export type SyncHandler<Kind extends SyncItem['kind']> = (
  context: SyncContext,
  items: SyncItemOf<Kind>[],
) => Promise<void>;
