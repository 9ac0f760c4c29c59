import type { MockListing, SittingSummary } from '@study/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  EmptyState,
  Row,
  RowGroup,
  Screen,
  Section,
  Stack,
  Text,
  useAudience,
} from '@/components';
import { useVoice } from '@/features/questions';
import { useCourse } from '@/features/study';
import { color, space } from '@/theme';
import { durationText, factsText } from '../words';
import { OriginTag } from './MockCard';
import { SittingRows } from './SittingRows';
import { StartFooter } from './StartFooter';
import { useStartSitting } from './use-start-sitting';

function Masthead({ mock }: { mock: MockListing }): ReactNode {
  const { t } = useTranslation();
  const { index, profile } = useCourse();
  const { readingMin } = mock;
  const instructions = [
    ...mock.instructions,
    ...(readingMin > 0 ? [t('mocks.cover.reading', { count: readingMin })] : []),
    t('mocks.cover.clock'),
  ];
  return (
    <Card>
      <Stack align="center" gap="xs">
        <View>
          <OriginTag mock={mock} />
        </View>
        <Text variant="title" center>
          {index.subjects.get(mock.subjectId)?.title}
        </Text>
        <Text color={color.muted}>
          {t('mocks.cover.class', { classLevel: profile.classLevel })}
        </Text>
      </Stack>
      <Stack row wrap justify="space-between" style={styles.ruled}>
        <Text variant="section">
          {t('mocks.cover.time', { time: durationText(mock.durationMin) })}
        </Text>
        <Text variant="section">{t('mocks.cover.maximum', { marks: mock.totalMarks })}</Text>
      </Stack>
      <Text variant="section" role="heading" aria-level={2}>
        {t('mocks.cover.instructions')}
      </Text>
      {instructions.map((instruction, order) => (
        <Stack key={order} row align="flex-start" gap="sm">
          <Text color={color.muted}>{`${order + 1}.`}</Text>
          <Text style={styles.grow}>{instruction}</Text>
        </Stack>
      ))}
    </Card>
  );
}

function Sections({ sections }: Pick<MockListing, 'sections'>): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {sections.map(({ title, questions, choose, marks, instructions }, order) => (
        <Row
          key={order}
          title={title}
          detail={factsText(
            choose
              ? t('mocks.anyOf', { choose, count: questions })
              : t('mocks.questions', { count: questions }),
            instructions,
          )}
          value={t('mocks.marks', { count: marks })}
        />
      ))}
    </RowGroup>
  );
}

/** The front page of a paper. The clock starts only when the child leaves it. */
export function PaperCover({
  mock,
  sittings,
}: {
  mock: MockListing;
  sittings: SittingSummary[];
}): ReactNode {
  const { t } = useTranslation();
  const start = useStartSitting();
  const isEarly = useAudience() === 'early';
  useVoice(isEarly ? [t('mocks.early.welcome')] : null);
  const submitted = sittings.filter(({ submittedAt }) => submittedAt !== null);
  const isUnderWay = submitted.length < sittings.length;

  return (
    <Screen
      world={isEarly ? 'child' : 'paper'}
      title={mock.title}
      footer={
        <StartFooter
          start={start}
          label={t(isUnderWay ? 'mocks.cover.resume' : 'mocks.cover.start')}
          onPress={() => start.mutate({ kind: 'mock', mockId: mock.id })}
        />
      }
    >
      {isEarly ? (
        <EmptyState mood="hello" title={t('mocks.early.welcome')} />
      ) : (
        <Masthead mock={mock} />
      )}
      <Sections sections={mock.sections} />
      {submitted.length > 0 && (
        <Section title={t('mocks.pastAttempts')}>
          <SittingRows sittings={submitted} />
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  ruled: {
    paddingVertical: space.sm,
    borderTopWidth: 2,
    borderBottomWidth: 1,
    borderColor: color.ink,
  },
  grow: { flex: 1 },
});
