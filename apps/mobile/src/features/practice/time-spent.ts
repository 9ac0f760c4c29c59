import { MINUTE_MS, SECOND_MS } from '@study/shared';

/** Longer than this on one question, and the child had put the phone down. */
const LONGEST_MS = 10 * MINUTE_MS;

export function secondsSpent(elapsedMs: number): number {
  return Math.round(Math.min(elapsedMs, LONGEST_MS) / SECOND_MS);
}
