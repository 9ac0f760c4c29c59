import { CHAPTER_TEST, type Subject } from '@study/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, RowGroup, Screen, Section, Stack, Text } from '@/components';
import { color } from '@/theme';
import { TickRow } from '../TickRow';
import { durationText } from '../words';
import { StartFooter } from './StartFooter';
import { useStartSitting } from './use-start-sitting';

export function ChapterTestForm({ subject }: { subject: Subject }): ReactNode {
  const { t } = useTranslation();
  const start = useStartSitting();
  const chapters = subject.chapters.filter(({ topics }) =>
    topics.some((topic) => topic.hasPractice),
  );
  const [chapterIds, setChapterIds] = useState<string[]>([]);
  const [size, setSize] = useState<(typeof CHAPTER_TEST.sizes)[number]>(CHAPTER_TEST.sizes[0]);

  return (
    <Screen
      world="paper"
      title={t('mocks.chapterTest.title')}
      subtitle={subject.title}
      footer={
        <StartFooter
          start={start}
          disabled={chapterIds.length === 0}
          label={t(
            chapterIds.length === 0 ? 'mocks.chapterTest.choose' : 'mocks.chapterTest.start',
          )}
          onPress={() => start.mutate({ kind: 'chapterTest', chapterIds, size })}
        />
      }
    >
      <Section title={t('mocks.chapterTest.size')}>
        <Stack row wrap gap="sm" role="radiogroup" aria-label={t('mocks.chapterTest.size')}>
          {CHAPTER_TEST.sizes.map((count) => (
            <Chip
              key={count}
              label={String(count)}
              selected={count === size}
              onPress={() => setSize(count)}
            />
          ))}
        </Stack>
        <Text variant="caption" color={color.muted}>
          {t('mocks.chapterTest.about', { time: durationText(size * CHAPTER_TEST.minutesPerMark) })}
        </Text>
      </Section>
      <Section title={t('mocks.chapterTest.chapters')}>
        <RowGroup>
          {chapters.map(({ id, title }) => (
            <TickRow key={id} padded item={id} ticked={chapterIds} onChange={setChapterIds}>
              <Text variant="section">{title}</Text>
            </TickRow>
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
