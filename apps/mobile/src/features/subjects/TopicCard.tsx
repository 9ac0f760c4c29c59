import { completionOf, subtopicLessons } from '@study/engine';
import type { Progress, Topic } from '@study/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Press, Row, RowGroup, Stack, Tag, Text, useAudience } from '@/components';
import { masteryTone, percentOf } from '@/features/analytics';
import { useStudentNavigation } from '@/lib/routes';
import { say } from '@/lib/speech';
import { color, space } from '@/theme';
import { CompletionRing, lessonCount } from './Completion';

interface Props {
  topic: Topic;
  progress: Progress;
  /** The first of its chapter with a lesson still to watch. */
  isNext: boolean;
}

/** A topic, with its sub-topics beneath it. */
export function TopicCard({ topic, progress, isNext }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStudentNavigation();
  const isEarly = useAudience() === 'early';
  const completion = completionOf(topic, progress);
  const mastery = isEarly ? undefined : progress.topics[topic.id]?.mastery;

  function open(): void {
    if (isEarly) say([topic.title]);
    navigation.navigate('Topic', { topicId: topic.id });
  }

  return (
    <RowGroup>
      <Press onPress={open} style={styles.topic}>
        <CompletionRing title={topic.title} completion={completion} />
        <Stack grow gap="xs">
          <Text variant={isEarly ? 'heading' : 'button'}>{topic.title}</Text>
          <Stack row wrap gap="sm">
            <Text variant="caption" color={color.muted}>
              {lessonCount(t, completion)}
            </Text>
            {mastery !== undefined && (
              <Tag
                tone={masteryTone(mastery)}
                label={t('subjects.mastery', { percent: percentOf(mastery) })}
              />
            )}
            {isNext && <Tag tone="info" label={t('subjects.upNext')} />}
          </Stack>
        </Stack>
        <Icon name="chevronRight" color={color.outline} />
      </Press>
      {topic.subtopics.map(({ id, title }) => {
        const { percent } = completionOf(subtopicLessons(topic, id), progress);
        return (
          <Row
            key={id}
            icon={percent === 100 ? 'check' : 'play'}
            tone={percent === 100 ? 'good' : 'info'}
            title={title}
            value={t('common.percent', { value: percent })}
            onPress={open}
          />
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', alignItems: 'center', gap: space.gap, padding: space.md },
});
