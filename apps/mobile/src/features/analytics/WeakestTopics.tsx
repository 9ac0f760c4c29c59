import type { TopicReport } from '@study/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Press, RowGroup, Section, Stack, Text } from '@/components';
import { useStudentNavigation } from '@/lib/routes';
import { color, space } from '@/theme';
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

  const practise = (
    <Text variant="section" color={color.teal}>
      {t('analytics.weakest.practise')}
    </Text>
  );
  return (
    <Section title={t('analytics.weakest.title')}>
      <RowGroup>
        {topics.map(({ topic, ...figures }) =>
          canStudy && topic.hasPractice ? (
            <Press
              key={topic.id}
              style={styles.row}
              onPress={() => navigation.navigate('Practice', { topicId: topic.id })}
            >
              <MasteryBar title={topic.title} figures={figures} action={practise} />
            </Press>
          ) : (
            <Stack key={topic.id} style={styles.row}>
              <MasteryBar title={topic.title} figures={figures} />
            </Stack>
          ),
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { padding: space.md } });
