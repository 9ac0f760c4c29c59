import type { ReactNode } from 'react';
import { TestFlow } from '@/features/practice';
import type { StudentScreenProps } from '@/lib/routes';

export function QuickCheckScreen({ route }: StudentScreenProps<'QuickCheck'>): ReactNode {
  const refId = route.params.subjectId;
  return <TestFlow key={refId} request={{ kind: 'quickCheck', refId }} />;
}
