import { topicsOf } from '@study/engine';
import type { Subject } from '@study/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, EmptyState, Notice, Row, RowGroup, Section } from '@/components';
import { useCourse } from '@/features/study';
import { useStudentNavigation } from '@/lib/routes';
import { space } from '@/theme';
import type { MockList } from '../queries';
import { MockCard } from './MockCard';
import { SittingRows } from './SittingRows';

const ATTEMPTS_SHOWN = 10;

function SubjectPapers({ subject, list }: { subject: Subject; list: MockList }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStudentNavigation();
  const mocks = list.mocks.filter(({ subjectId }) => subjectId === subject.id);
  const opened = list.sittings.filter(({ subjectId, marks }) => subjectId === subject.id && marks);
  return (
    <>
      {mocks.map((mock) => (
        <MockCard
          key={mock.id}
          mock={mock}
          sittings={list.sittings.filter(({ mockId }) => mockId === mock.id)}
        />
      ))}
      {mocks.length === 0 && <Notice>{t('mocks.noPapers', { subject: subject.title })}</Notice>}
      {topicsOf([subject]).some(({ topic }) => topic.hasPractice) && (
        <RowGroup>
          <Row
            icon="list"
            tone="warn"
            title={t('mocks.chapterTest.title')}
            detail={t('mocks.chapterTest.detail')}
            onPress={() => navigation.navigate('ChapterTest', { subjectId: subject.id })}
          />
        </RowGroup>
      )}
      {opened.length > 0 && (
        <Section title={t('mocks.pastAttempts')}>
          <SittingRows sittings={opened.slice(0, ATTEMPTS_SHOWN)} />
        </Section>
      )}
    </>
  );
}

/** First what is under way or newly scored, in any subject; then one subject's papers. */
export function MockShelf({ list }: { list: MockList }): ReactNode {
  const { t } = useTranslation();
  const { subjects } = useCourse();
  const [chosenId, choose] = useState<string>();
  const subject =
    subjects.find(({ id }) => id === chosenId) ??
    subjects.find(({ hasMocks }) => hasMocks) ??
    subjects[0];
  if (!subject) return <EmptyState title={t('common.comingSoon')} message={t('mocks.empty')} />;

  const pressing = list.sittings.filter(({ marks }) => !marks);
  return (
    <>
      {pressing.length > 0 && <SittingRows sittings={pressing} />}
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('mocks.subject')}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.chips}
      >
        {subjects.map(({ id, title }) => (
          <Chip key={id} label={title} selected={id === subject.id} onPress={() => choose(id)} />
        ))}
      </ScrollView>
      <SubjectPapers subject={subject} list={list} />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.gutter },
  chips: { gap: space.sm, paddingHorizontal: space.gutter },
});
