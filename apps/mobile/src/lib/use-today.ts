import { dayOf, SECOND_MS, type Day } from '@study/shared';
import { useSyncExternalStore } from 'react';
import { serverNow } from './clock';

// Polled, since a timer set for midnight would be wrong after the phone sleeps.
function subscribe(check: () => void): () => void {
  const timer = setInterval(check, 5 * SECOND_MS);
  return () => clearInterval(timer);
}

/** The date in India. A screen left open moves on at midnight. */
export function useToday(): Day {
  return useSyncExternalStore(subscribe, () => dayOf(serverNow()));
}
