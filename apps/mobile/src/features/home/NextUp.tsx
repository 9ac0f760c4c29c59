import { isSecure, watchedSeconds, type Recommendation } from '@study/engine';
import { PRACTICE_TEST, type Progress } from '@study/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  ContinueCard,
  Mascot,
  Stack,
  SubjectArt,
  subjectColor,
  Tag,
  Text,
  useAudience,
} from '@/components';
import { percentOf } from '@/features/analytics';
import { useStudentNavigation } from '@/lib/routes';
import { color, radius, shadow, space } from '@/theme';

const ART_SIZE = 88;

interface Props {
  next: Recommendation;
  progress: Progress;
}

function TestCard({ next: { subject, topic, reason }, progress }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStudentNavigation();
  const audience = useAudience();
  const isEarly = audience === 'early';
  const standing = progress.topics[topic.id];
  const why = standing
    ? t(`home.next.why.${isSecure(standing.mastery) ? 'secure' : 'weak'}`, {
        percent: percentOf(standing.mastery),
      })
    : reason !== 'new' && t('home.next.why.untried');

  return (
    <Card style={styles.card}>
      <Stack row style={[styles.banner, { backgroundColor: subjectColor(subject.key) }]}>
        <Stack grow gap="sm">
          <Tag label={t('home.next.test')} tone="warn" icon="target" />
          <Text variant="heading" numberOfLines={4}>
            {topic.title}
          </Text>
          <Text variant="caption">{subject.title}</Text>
        </Stack>
        {audience === 'middle' ? (
          <Mascot mood="thinking" size={ART_SIZE} />
        ) : (
          <SubjectArt subjectKey={subject.key} size={ART_SIZE} />
        )}
      </Stack>
      <Stack style={styles.words}>
        {!isEarly && (
          <Stack gap="xxs">
            {why && <Text>{why}</Text>}
            <Text variant="caption" color={color.muted}>
              {t('home.next.testFacts', PRACTICE_TEST)}
            </Text>
          </Stack>
        )}
        <Button
          icon="play"
          label={t(isEarly ? 'home.next.play' : 'home.next.startTest')}
          onPress={() => navigation.navigate('PracticeTest', { topicId: topic.id })}
        />
      </Stack>
    </Card>
  );
}

/** The one large card: the recommended lesson or test. */
export function NextUp({ next, progress }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStudentNavigation();
  if (next.kind === 'test') return <TestCard next={next} progress={progress} />;

  const { lesson, topic, subject, reason } = next;
  const seconds = watchedSeconds(progress.lessons[lesson.id]?.watched ?? []);
  return (
    <ContinueCard
      lesson={lesson}
      detail={topic.title === lesson.title ? subject.title : `${subject.title} · ${topic.title}`}
      badge={t(`home.next.${seconds > 0 ? 'continue' : reason}`)}
      progress={seconds / lesson.durationSec}
      onPress={() => navigation.navigate('Player', { lessonId: lesson.id })}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm, ...shadow.raised },
  banner: { padding: space.md, borderRadius: radius.tile },
  words: { paddingHorizontal: space.sm, paddingBottom: space.sm },
});
