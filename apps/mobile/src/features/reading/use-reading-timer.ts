import { SECOND_MS, type Profile } from '@study/shared';
import { useEffect } from 'react';
import {
  countReading,
  restoreReading,
  startReading,
  stopReading,
  useSittings,
  type Sitting,
} from './reading-timer';

const COUNT_EVERY_MS = 10 * SECOND_MS;

export interface ReadingTimer {
  /** Set while it runs. */
  sitting: Sitting | undefined;
  toggle: () => void;
}

export function useReadingTimer(profile: Profile): ReadingTimer {
  const { id } = profile;
  const sitting = useSittings((sittings) => sittings[id]);

  useEffect(() => void restoreReading(id), [id]);

  useEffect(() => {
    if (!sitting) return;
    const timer = setInterval(() => void countReading(id), COUNT_EVERY_MS);
    return () => clearInterval(timer);
  }, [id, sitting]);

  return { sitting, toggle: () => void (sitting ? stopReading(id) : startReading(profile)) };
}
