import type { WritingTime } from '@study/engine';
import { SECOND_MS } from '@study/shared';
import { useSyncExternalStore } from 'react';
import { serverNow } from '@/lib/clock';

export type Phase = 'reading' | 'writing' | 'over';

function everyTick(redraw: () => void): () => void {
  const timer = setInterval(redraw, SECOND_MS / 4);
  return () => clearInterval(timer);
}

/** Follows something that depends on the server's time, redrawing only when it changes. */
export function useFromClock<T extends string | number | boolean>(read: (now: number) => T): T {
  return useSyncExternalStore(everyTick, () => read(serverNow()));
}

export function usePhase({ writingStartsAt, deadline }: WritingTime): Phase {
  return useFromClock((now) => {
    if (now >= deadline) return 'over';
    return now < writingStartsAt ? 'reading' : 'writing';
  });
}
