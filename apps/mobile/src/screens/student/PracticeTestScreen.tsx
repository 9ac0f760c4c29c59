import type { ReactNode } from 'react';
import { TestFlow } from '@/features/practice';
import type { StudentScreenProps } from '@/lib/routes';

export function PracticeTestScreen({ route }: StudentScreenProps<'PracticeTest'>): ReactNode {
  const refId = route.params?.topicId ?? null;
  return <TestFlow key={refId} request={{ kind: 'practiceTest', refId }} />;
}
