import { NavigationContext } from '@react-navigation/native';
import type { SyllabusIndex } from '@study/engine';
import {
  EMPTY_PROGRESS,
  type Profile,
  type Progress,
  type Subject,
  type Syllabus,
} from '@study/shared';
import { createContext, useContext, useMemo, useSyncExternalStore } from 'react';
import { outboxOf } from '@/features/sync';

/** What the active child studies. */
export interface Course {
  profile: Profile;
  syllabus: Syllabus;
  index: SyllabusIndex;
  /** The subjects that count in this child's plans and scores. */
  subjects: Subject[];
}

export interface Study extends Course {
  /** Includes the work that has not reached the server yet. */
  progress: Progress;
}

export const CourseContext = createContext<Course | null>(null);

/** For what needs no progress, and so need not redraw with each answer. */
export function useCourse(): Course {
  const course = useContext(CourseContext);
  if (!course) throw new Error('A study screen was drawn outside StudyGate');
  return course;
}

/** A screen beneath another holds still until it is shown again, which keeps answering instant. */
function useProgress(profileId: string): Progress {
  const navigation = useContext(NavigationContext);
  const { subscribe, read } = useMemo(() => {
    const { store } = outboxOf(profileId);
    const shown = { progress: store.getState().progress };
    return {
      read: () => shown.progress,
      subscribe: (redraw: () => void) => {
        const follow = (): void => {
          if (navigation && !navigation.isFocused()) return;
          shown.progress = store.getState().progress;
          redraw();
        };
        const stops = [store.subscribe(follow), navigation?.addListener('focus', follow)];
        follow();
        return () => stops.forEach((stop) => stop?.());
      },
    };
  }, [profileId, navigation]);
  return useSyncExternalStore(subscribe, read) ?? EMPTY_PROGRESS;
}

/** The active child's course and progress. Always there: `StudyGate` waits for both. */
export function useStudy(): Study {
  const course = useCourse();
  const progress = useProgress(course.profile.id);
  return useMemo(() => ({ ...course, progress }), [course, progress]);
}
