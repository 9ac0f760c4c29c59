import { LIMITS, type LessonProgress, type SyncItemOf, type WatchedRange } from '@study/shared';

const COMPLETE_AT_PERCENT = 90;

/** Leaving this close to the end counts as having reached it. */
const END_MARGIN_SEC = 3;

const lengthOf = ([from, to]: WatchedRange): number => to - from;
const byStart = (a: WatchedRange, b: WatchedRange): number => a[0] - b[0];

/** The same seconds of video, as sorted ranges that do not touch and lie inside the video. */
export function mergeWatched(
  ranges: readonly WatchedRange[],
  durationSec = Infinity,
): WatchedRange[] {
  const clipped = ranges
    .map(([from, to]): WatchedRange => [Math.max(from, 0), Math.min(to, durationSec)])
    .filter((range) => lengthOf(range) > 0)
    .sort(byStart);

  const merged: WatchedRange[] = [];
  for (const range of clipped) {
    const last = merged[merged.length - 1];
    if (last && range[0] <= last[1]) last[1] = Math.max(last[1], range[1]);
    else merged.push(range);
  }
  if (merged.length <= LIMITS.watchedRanges) return merged;

  // Only endless scrubbing gets here, and it loses the shortest glimpses.
  return merged
    .sort((a, b) => lengthOf(b) - lengthOf(a))
    .slice(0, LIMITS.watchedRanges)
    .sort(byStart);
}

/** The distinct seconds played, to the nearest one. */
export function watchedSeconds(ranges: readonly WatchedRange[]): number {
  return Math.round(mergeWatched(ranges).reduce((sum, range) => sum + lengthOf(range), 0));
}

/** Ranges merge, the later position wins, and completion is permanent. */
export function applyLessonProgress(
  previous: LessonProgress | undefined,
  item: Pick<SyncItemOf<'lessonProgress'>, 'positionSec' | 'watched' | 'updatedAt'>,
  durationSec: number,
): LessonProgress {
  const watched = mergeWatched([...(previous?.watched ?? []), ...item.watched], durationSec);
  const { positionSec, updatedAt } =
    previous && previous.updatedAt > item.updatedAt ? previous : item;
  const complete = 100 * watchedSeconds(watched) >= COMPLETE_AT_PERCENT * durationSec;
  return {
    positionSec: Math.min(positionSec, Math.ceil(durationSec)),
    watched,
    completedAt: previous?.completedAt ?? (complete ? updatedAt : null),
    updatedAt,
  };
}

/** Where a lesson reopens: where it was left, or at the start if that was its end. */
export function resumePosition(progress: LessonProgress | undefined, durationSec: number): number {
  const position = progress?.positionSec ?? 0;
  return position >= durationSec - END_MARGIN_SEC ? 0 : position;
}
