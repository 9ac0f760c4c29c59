import { mergeWatched } from '@study/engine';
import { LIMITS, MINUTE_MS, SECOND_MS, type SyncItem } from '@study/shared';

/** How long an item may wait for others to share its request. */
export const SEND_DELAY_MS: Record<SyncItem['kind'], number> = {
  mockSave: 0,
  testSubmission: 0,
  mistakeReport: 0,
  answer: 3 * SECOND_MS,
  lessonProgress: SECOND_MS,
  studyTime: MINUTE_MS,
};

// Small enough to get through on a weak signal before the request times out.
const BATCH_CHARACTERS = 60_000;

/** Items of one slot tell the latest state of one thing, so only the newest need be sent. */
function slotOf(item: SyncItem): string {
  if (item.kind === 'lessonProgress') return item.lessonId;
  if (item.kind === 'studyTime') return item.sessionId;
  if (item.kind === 'mockSave') return `${item.attemptId}/${item.questionId}`;
  return item.id;
}

/** The item as it should be queued, and the ids of the queued items that it makes needless. */
export function supersede(
  queue: readonly SyncItem[],
  item: SyncItem,
): { item: SyncItem; replacedIds: string[] } {
  const replaced = queue.filter((other) => slotOf(other) === slotOf(item));
  const replacedIds = replaced.map(({ id }) => id);
  if (item.kind !== 'lessonProgress') return { item, replacedIds };

  const earlier = replaced.flatMap((other) => (other.kind === item.kind ? other.watched : []));
  const watched = mergeWatched([...earlier, ...item.watched]);
  return watched.length > LIMITS.watchedRanges
    ? { item, replacedIds: [] }
    : { item: { ...item, watched }, replacedIds };
}

/** The oldest items that fit one request, and always at least one. */
export function nextBatch(queue: readonly SyncItem[]): SyncItem[] {
  let characters = 0;
  return queue.slice(0, LIMITS.syncBatchItems).filter((item, index) => {
    characters += JSON.stringify(item).length;
    return index === 0 || characters <= BATCH_CHARACTERS;
  });
}
