import type { Completion } from '@study/engine';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar, ProgressRing, Stack, Text } from '@/components';

interface Props {
  title: string;
  completion: Completion;
}

/** Such as "2 of 6 lessons". */
export function lessonCount(t: TFunction, { completed, total }: Completion): string {
  return total === 0 ? t('subjects.noLessons') : t('subjects.lessons', { completed, count: total });
}

export function CompletionRing({ title, completion: { percent } }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ProgressRing size={52} value={percent / 100} label={t('subjects.completion', { title })}>
      <Text variant="label" maxFontSizeMultiplier={1.1}>
        {t('common.percent', { value: percent })}
      </Text>
    </ProgressRing>
  );
}

export function CompletionBar({ title, completion }: Props): ReactNode {
  const { t } = useTranslation();
  const { percent } = completion;
  return (
    <Stack gap="xs">
      <ProgressBar value={percent / 100} label={t('subjects.completion', { title })} />
      <Stack row wrap gap="xs" justify="space-between">
        <Text variant="caption">{lessonCount(t, completion)}</Text>
        <Text variant="label">{t('common.percent', { value: percent })}</Text>
      </Stack>
    </Stack>
  );
}
