import { chosenSubjects, indexSyllabus } from '@study/engine';
import type { Syllabus } from '@study/shared';
import { useMemo, type ReactNode } from 'react';
import { useProfile } from '@/stores/session';
import { CourseContext } from './use-study';

export function CourseProvider({
  syllabus,
  children,
}: {
  syllabus: Syllabus;
  children: ReactNode;
}): ReactNode {
  const profile = useProfile();
  const course = useMemo(
    () => ({
      profile,
      syllabus,
      index: indexSyllabus(syllabus),
      subjects: chosenSubjects(syllabus, profile),
    }),
    [profile, syllabus],
  );
  return <CourseContext value={course}>{children}</CourseContext>;
}
