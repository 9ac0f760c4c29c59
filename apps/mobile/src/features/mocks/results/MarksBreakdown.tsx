import { ratio, tallyMarks, type MarksTally } from '@study/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, ProgressBar, Section, Stack, Text } from '@/components';
import { useCourse } from '@/features/study';
import { color, type Tone } from '@/theme';
import type { Report } from './report';

function toneOf(share: number): Tone {
  if (share >= 0.7) return 'good';
  return share >= 0.4 ? 'warn' : 'bad';
}

function Bars({ title, tallies }: { title: string; tallies: MarksTally<string>[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={title}>
      <Card>
        {tallies.map(({ key, score, outOf, unmarked }, order) => (
          <Stack key={order} gap="xs">
            <Stack row align="flex-start">
              <Text style={styles.name}>{key}</Text>
              {outOf > 0 && (
                <Text variant="section">{t('mocks.scoreShort', { score, outOf })}</Text>
              )}
            </Stack>
            {outOf > 0 && (
              <ProgressBar label={key} value={score / outOf} tone={toneOf(ratio(score, outOf))} />
            )}
            {unmarked > 0 && (
              <Text variant="caption" color={color.muted}>
                {t('mocks.results.unmarked', { count: unmarked })}
              </Text>
            )}
          </Stack>
        ))}
      </Card>
    </Section>
  );
}

export function MarksBreakdown({
  report: { counted, lines, results },
}: {
  report: Report;
}): ReactNode {
  const { t } = useTranslation();
  const { topics } = useCourse().index;
  const bySection = tallyMarks(counted, (id) => lines.get(id)?.placed.sectionIndex ?? 0).map(
    (tally) => ({
      ...tally,
      key: results.paper.sections[tally.key]?.title ?? '',
    }),
  );
  const byChapter = tallyMarks(
    counted,
    (id) =>
      topics.get(lines.get(id)?.answer.topicId ?? '')?.chapter.title ??
      t('mocks.results.otherChapters'),
  ).sort((a, b) => b.outOf - b.score - (a.outOf - a.score));
  return (
    <>
      {bySection.length > 1 && <Bars title={t('mocks.results.bySection')} tallies={bySection} />}
      <Bars title={t('mocks.results.byChapter')} tallies={byChapter} />
    </>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
