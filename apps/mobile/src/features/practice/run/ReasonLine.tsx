import type { Picked, Reason } from '@study/engine';
import type { Question } from '@study/shared';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Stack, Text, type IconName } from '@/components';
import { useCourse } from '@/features/study';
import { space } from '@/theme';

const ICONS: Record<Reason['kind'], IconName> = {
  weak: 'target',
  new: 'sprout',
  refresh: 'refresh',
  review: 'notebook',
  similar: 'replay',
  level: 'trendUp',
  prerequisite: 'book',
};

/** Why this question was chosen. */
export const ReasonLine = memo(function ReasonLine({
  picked: { question, reason },
}: {
  picked: Picked<Question>;
}): ReactNode {
  const { t } = useTranslation();
  const topic = useCourse().index.topics.get(question.topicId)?.topic.title ?? '';
  const later = reason.kind === 'prerequisite' ? reason.forTitle : '';
  return (
    <Stack row gap="sm">
      <Icon name={ICONS[reason.kind]} size={space.md} />
      <Stack grow>
        <Text variant="caption">
          {t(`practice.reasons.${reason.kind === 'level' ? reason.band : reason.kind}`, {
            topic,
            later,
          })}
        </Text>
      </Stack>
    </Stack>
  );
});
