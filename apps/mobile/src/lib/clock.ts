import { SECOND_MS, type Instant } from '@study/shared';
import { z } from 'zod';
import { deviceStorage } from './storage';

const OFFSET_NAME = 'clock-offset';
const TOLERANCE_MS = 2 * SECOND_MS;

/** One moment, as the server, the monotonic clock and the phone's settable clock tell it. */
interface Anchor {
  server: Instant;
  monotonic: number;
  phone: number;
}

function anchorAt(server: Instant): Anchor {
  return { server, monotonic: performance.now(), phone: Date.now() };
}

let anchor = anchorAt(Date.now());
let savedOffset = 0;

/** The time on the server. Setting the phone's clock does not move it. */
export function serverNow(): Instant {
  return Math.floor(anchor.server + performance.now() - anchor.monotonic);
}

/** Takes the time that a response carried, which is up to one round trip old. */
export function noteServerTime(stated: Instant, roundTripMs: number): void {
  const lead = serverNow() - stated;
  // A slow response must not turn time back, since answers are ordered by it.
  const isOnlyLate = lead > 0 && lead < roundTripMs + TOLERANCE_MS;
  anchor = anchorAt(isOnlyLate ? stated + lead : stated);

  const offset = anchor.server - anchor.phone;
  if (Math.abs(offset - savedOffset) < TOLERANCE_MS) return;
  savedOffset = offset;
  deviceStorage.write(OFFSET_NAME, offset).catch(() => undefined);
}

/** Until the server first answers, the phone's clock is taken to be as wrong as it was last time. */
export async function restoreClock(): Promise<void> {
  savedOffset = (await deviceStorage.read(OFFSET_NAME, z.number())) ?? 0;
  anchor = anchorAt(Date.now() + savedOffset);
}

export function noteAppHidden(): void {
  anchor = anchorAt(serverNow());
}

function unaccountedMs(): number {
  return Date.now() - anchor.phone - (performance.now() - anchor.monotonic);
}

/**
 * The monotonic clock stops while a phone sleeps, which looks just like its clock being set
 * forward. So the server is asked, and the phone is believed only if no answer comes.
 */
export async function noteAppShown(askServer: () => Promise<void>): Promise<void> {
  if (unaccountedMs() < TOLERANCE_MS) return;
  await askServer();
  anchor = anchorAt(serverNow() + Math.max(0, unaccountedMs()));
}
