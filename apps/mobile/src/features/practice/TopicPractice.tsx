import { difficultyBand, isSecure } from '@study/engine';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, ProgressBar, Stack, Text, useAudience } from '@/components';
import { useStudy } from '@/features/study';
import { useStudentNavigation } from '@/lib/routes';
import { color, space } from '@/theme';
import { EntryCard, NotebookCard } from './EntryCards';
import { shelfOf } from './packs/shelf';
import { Stars } from './Stars';
import { useTestSummary } from './tests/use-test-summary';

const STARS = { new: 0, easy: 1, medium: 2, hard: 3 } as const;

function MasteryCard({ mastery }: { mastery: number | undefined }): ReactNode {
  const { t } = useTranslation();
  const level = mastery === undefined ? 'new' : difficultyBand(mastery);
  const value = mastery ?? 0;
  if (useAudience() === 'early')
    return <Stars count={STARS[level]} total={STARS.hard} size={2 * space.gutter} />;
  return (
    <Card>
      <Stack row justify="space-between" wrap>
        <Text variant="section">{t(`practice.levels.${level}`)}</Text>
        <Text color={color.muted}>
          {t('practice.masteryOf', { value: Math.round(100 * value) })}
        </Text>
      </Stack>
      <ProgressBar
        label={t('practice.mastery')}
        value={value}
        tone={isSecure(value) ? 'good' : 'warn'}
      />
    </Card>
  );
}

/** The Practice tab of a topic's page. */
export function TopicPractice({ topicId }: { topicId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStudentNavigation();
  const testSummary = useTestSummary('practiceTest');
  const { profile, index, progress } = useStudy();
  const hasPractice = index.topics.get(topicId)?.topic.hasPractice ?? false;

  // Fetched now, so that practice opens at once. If this fails, the practice screen says why.
  useEffect(() => {
    if (hasPractice)
      shelfOf(profile.id)
        .stock([topicId])
        .catch(() => undefined);
  }, [hasPractice, profile.id, topicId]);

  if (!hasPractice)
    return (
      <EmptyState title={t('practice.noQuestions')} message={t('practice.noQuestionsDetail')} />
    );
  return (
    <Stack>
      <MasteryCard mastery={progress.topics[topicId]?.mastery} />
      <EntryCard
        icon="pencil"
        tone="good"
        title={t('practice.practise')}
        detail={t('practice.practiseDetail')}
        onPress={() => navigation.push('Practice', { topicId })}
      />
      <EntryCard
        {...testSummary}
        title={t('practice.test.practiceTest.title')}
        onPress={() => navigation.push('PracticeTest', { topicId })}
      />
      <NotebookCard />
    </Stack>
  );
}
