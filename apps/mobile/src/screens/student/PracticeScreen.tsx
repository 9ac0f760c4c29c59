import type { PracticeFocus } from '@study/engine';
import type { ReactNode } from 'react';
import { PracticeRun } from '@/features/practice';
import type { StudentRoutes, StudentScreenProps } from '@/lib/routes';

function focusOf({ topicId, only }: StudentRoutes['Practice'] = {}): PracticeFocus {
  if (only === 'mistakes') return { kind: 'notebook' };
  return topicId ? { kind: 'topic', topicId } : { kind: 'adaptive' };
}

export function PracticeScreen({ route }: StudentScreenProps<'Practice'>): ReactNode {
  const focus = focusOf(route.params);
  return <PracticeRun key={JSON.stringify(focus)} focus={focus} />;
}
