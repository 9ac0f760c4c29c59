export { keepInSync, sendEverything } from './keep-in-sync';
export type { SyncDraft } from './outbox';
export { enqueue, flushOutbox, outboxOf, refreshProgress, useOutbox } from './outboxes';
