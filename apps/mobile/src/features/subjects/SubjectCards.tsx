import { completionOf } from '@study/engine';
import type { Progress, Subject } from '@study/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Stack, SubjectArt, Text, useAudience } from '@/components';
import { useStudentNavigation } from '@/lib/routes';
import { say } from '@/lib/speech';
import { color } from '@/theme';
import { CompletionBar, CompletionRing, lessonCount } from './Completion';

const ART_SIZE = { early: 88, middle: 64, senior: 52, adult: 52 };

interface Props {
  subject: Subject;
  progress: Progress;
}

function SubjectCard({ subject, progress }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStudentNavigation();
  const audience = useAudience();
  const { title } = subject;
  const completion = completionOf(subject, progress);
  const art = <SubjectArt subjectKey={subject.key} size={ART_SIZE[audience]} />;

  function open(): void {
    if (audience === 'early') say([title]);
    navigation.navigate('Subject', { subjectId: subject.id });
  }

  return (
    <Card onPress={open} style={styles.card}>
      {art}
      {audience === 'senior' ? (
        <>
          <Stack grow gap="xxs">
            <Text variant="button">{title}</Text>
            <Text variant="caption" color={color.muted}>
              {lessonCount(t, completion)}
            </Text>
          </Stack>
          <CompletionRing title={title} completion={completion} />
        </>
      ) : (
        <Stack grow gap="sm">
          <Text variant="heading">{title}</Text>
          <CompletionBar title={title} completion={completion} />
        </Stack>
      )}
    </Card>
  );
}

export function SubjectCards({
  subjects,
  progress,
}: {
  subjects: Subject[];
  progress: Progress;
}): ReactNode {
  return subjects.map((subject) => (
    <SubjectCard key={subject.id} subject={subject} progress={progress} />
  ));
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center' } });
