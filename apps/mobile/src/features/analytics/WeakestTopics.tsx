import type { TopicReport } from '@study/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, RowGroup, Section, Stack } from '@/components';
import { useStudentNavigation } from '@/lib/routes';
import { space } from '@/theme';
import { MasteryBar } from './Bars';

export function WeakestTopics({
  topics,
  canStudy,
}: {
  topics: TopicReport[];
  canStudy: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStudentNavigation();
  if (topics.length === 0) return null;

  return (
    <Section title={t('analytics.weakest.title')}>
      <RowGroup>
        {topics.map(({ topic, ...figures }) => (
          <Stack key={topic.id} row style={styles.row}>
            <Stack grow>
              <MasteryBar title={topic.title} figures={figures} />
            </Stack>
            {canStudy && topic.hasPractice && (
              <Button
                small
                kind="tint"
                label={t('analytics.weakest.practise')}
                aria-label={t('analytics.weakest.practiseTopic', { topic: topic.title })}
                onPress={() => navigation.navigate('Practice', { topicId: topic.id })}
              />
            )}
          </Stack>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { padding: space.md } });
