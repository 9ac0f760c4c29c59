import type { Question } from '@study/shared';
import type { ReactNode } from 'react';
import { Card, Icon, RichText, Stack } from '@/components';
import { useVoice } from '@/features/questions';
import { tone } from '@/theme';
import { wordsIn } from '../rich-words';

export function HintCard({ question: { hint, spoken } }: { question: Question }): ReactNode {
  useVoice(spoken && [wordsIn(hint)]);
  return (
    <Card tone="warn">
      <Stack row align="flex-start" aria-live="polite">
        <Icon name="hint" color={tone.warn.text} />
        <RichText value={hint} variant="body" />
      </Stack>
    </Card>
  );
}
