import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Stack, useAudience } from '@/components';

interface Props {
  /** Absent once the hint is shown, or if there is none. */
  onHint?: () => void;
  onSkip: () => void;
  /** Absent until there is something to check. */
  onCheck?: () => void;
}

export function AnswerBar({ onHint, onSkip, onCheck }: Props): ReactNode {
  const { t } = useTranslation();
  const isEarly = useAudience() === 'early';
  return (
    <Stack row gap="sm">
      <IconButton
        kind="sun"
        icon="hint"
        label={t('practice.hint')}
        disabled={!onHint}
        onPress={() => onHint?.()}
      />
      {!isEarly && <Button small kind="quiet" label={t('practice.skip')} onPress={onSkip} />}
      <Stack grow>
        <Button
          icon={isEarly ? 'check' : undefined}
          label={t('practice.check')}
          disabled={!onCheck}
          onPress={() => onCheck?.()}
        />
      </Stack>
    </Stack>
  );
}
