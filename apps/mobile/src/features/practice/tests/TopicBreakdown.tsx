import { isSecure } from '@study/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Icon, ProgressBar, Section, Stack, Text, useAudience } from '@/components';
import { useCourse } from '@/features/study';
import { color, space, tone } from '@/theme';
import { Stars } from '../Stars';
import type { TestResult } from './saved-test';

function TopicScore({ topicId, result }: { topicId: string; result: TestResult }): ReactNode {
  const { t } = useTranslation();
  const isEarly = useAudience() === 'early';
  const title = useCourse().index.topics.get(topicId)?.topic.title ?? '';
  const answers = result.answers.filter(({ question }) => question.topicId === topicId);
  const right = answers.filter(({ verdict }) => verdict === 'correct').length;
  const mastery = result.after[topicId]?.mastery ?? 0;
  const before = Math.round(100 * (result.before[topicId]?.mastery ?? 0));
  const after = Math.round(100 * mastery);

  if (isEarly) {
    return (
      <Stack gap="xs" align="flex-start">
        <Text variant="section">{title}</Text>
        <Stars count={right} total={answers.length} />
      </Stack>
    );
  }
  return (
    <Stack gap="xs">
      <Stack row align="flex-start">
        <Stack grow>
          <Text variant="section">{title}</Text>
        </Stack>
        <Text color={color.muted}>{t('practice.tally', { right, count: answers.length })}</Text>
      </Stack>
      <ProgressBar label={title} value={mastery} tone={isSecure(mastery) ? 'good' : 'warn'} />
      <Stack row gap="xs">
        <Text variant="caption" color={color.muted}>
          {t('practice.result.moved', { before, after })}
        </Text>
        {after !== before && (
          <Icon
            name={after > before ? 'trendUp' : 'trendDown'}
            color={tone[after > before ? 'good' : 'warn'].text}
            size={space.md}
          />
        )}
      </Stack>
    </Stack>
  );
}

export function TopicBreakdown({ result }: { result: TestResult }): ReactNode {
  const { t } = useTranslation();
  const topicIds = [...new Set(result.answers.map(({ question }) => question.topicId))];
  return (
    <Section title={t('practice.result.byTopic')}>
      <Card>
        {topicIds.map((topicId) => (
          <TopicScore key={topicId} topicId={topicId} result={result} />
        ))}
      </Card>
    </Section>
  );
}
