import type { ReactNode } from 'react';
import { Exam } from '@/features/mocks';
import type { StudentScreenProps } from '@/lib/routes';

export function ExamScreen({ route }: StudentScreenProps<'Exam'>): ReactNode {
  const { attemptId } = route.params;
  return <Exam key={attemptId} attemptId={attemptId} />;
}
