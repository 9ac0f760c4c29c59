import {
  EMPTY_PROGRESS,
  type Account,
  type Profile,
  type Progress,
  type Syllabus,
} from '@study/shared';
import type { ReactElement } from 'react';
import { CourseProvider } from '@/features/study/CourseProvider';
import { outboxOf } from '@/features/sync';
import { aProfile } from './fixtures';
import { renderScreen } from './render';

interface Situation {
  syllabus: Syllabus;
  progress?: Progress;
  profile?: Profile;
  account?: Account;
}

/** Renders a student's screen with its course and progress loaded. `unsent()` is what it queued. */
export function renderStudy(
  element: ReactElement,
  { syllabus, progress = EMPTY_PROGRESS, profile = aProfile(), account }: Situation,
) {
  const { store } = outboxOf(profile.id);
  store.setState({ confirmed: progress, progress });
  const course = <CourseProvider syllabus={syllabus}>{element}</CourseProvider>;
  return { ...renderScreen(course, { profile, account }), unsent: () => store.getState().unsent };
}
