import { topicsToKeep } from '@study/engine';
import { SECOND_MS } from '@study/shared';
import { useEffect } from 'react';
import { useCourse } from '@/features/study';
import { outboxOf } from '@/features/sync';
import { useConnection } from '@/lib/connection';
import { learnerNow } from '../learner';
import { shelfOf } from './shelf';

/** Lets the screen's own requests go first, and gathers a burst of changes into one look. */
const DELAY_MS = 2 * SECOND_MS;

/** Fetches packs ahead for the active child, whenever what they will need next may have changed. */
export function PackKeeper(): null {
  const course = useCourse();
  const isOnline = useConnection() === 'online';

  useEffect(() => {
    if (!isOnline) return;
    const profileId = course.profile.id;
    let timer: ReturnType<typeof setTimeout> | undefined;
    function stockSoon(): void {
      timer ??= setTimeout(() => {
        timer = undefined;
        // A failure needs no message: the next change, or the connection's return, tries again.
        shelfOf(profileId)
          .stock(topicsToKeep(learnerNow(course)))
          .catch(() => undefined);
      }, DELAY_MS);
    }

    stockSoon();
    const stop = outboxOf(profileId).store.subscribe((now, before) => {
      if (now.progress !== before.progress) stockSoon();
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [course, isOnline]);

  return null;
}
