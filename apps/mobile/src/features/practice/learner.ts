import { subjectsFor, type Learner } from '@study/engine';
import { EMPTY_PROGRESS, type Progress } from '@study/shared';
import type { Course } from '@/features/study';
import { outboxOf } from '@/features/sync';
import { serverNow } from '@/lib/clock';

export function progressNow(profileId: string): Progress {
  return outboxOf(profileId).store.getState().progress ?? EMPTY_PROGRESS;
}

/** The child at this instant, read without waiting for a redraw. `openedId` is a topic or subject. */
export function learnerNow({ syllabus, profile }: Course, openedId: string | null = null): Learner {
  return {
    subjects: subjectsFor(syllabus, profile, openedId),
    progress: progressNow(profile.id),
    now: serverNow(),
  };
}
