import { subjectReport, type SubjectScore } from '@study/engine';
import type { Progress } from '@study/shared';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { Card, Icon, Press, Stack, SubjectArt, Text } from '@/components';
import { color, size } from '@/theme';
import { MasteryBar, PartBars } from './Bars';

/** A subject's preparedness and mastery. It opens to show the parts of one and each topic's. */
export function SubjectMastery({
  score,
  progress,
}: {
  score: SubjectScore;
  progress: Progress;
}): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const { subject } = score;
  const report = subjectReport(subject, progress);
  const prepared =
    score.score === null
      ? t('analytics.notEnough')
      : t('analytics.mastery.prepared', { score: score.score });

  return (
    <Card>
      <Press aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.header}>
        <Stack row>
          <SubjectArt subjectKey={subject.key} size={size.buttonSmall} />
          <Stack grow gap="xxs">
            <Text variant="button">{subject.title}</Text>
            <Text variant="caption" color={color.muted}>
              {score.provisional ? `${prepared} · ${t('analytics.provisional')}` : prepared}
            </Text>
          </Stack>
          <Icon name={isOpen ? 'chevronUp' : 'chevronDown'} color={color.outline} />
        </Stack>
      </Press>
      {isOpen && score.score !== null && (
        <>
          <PartBars score={score} />
          <Divider />
        </>
      )}
      <MasteryBar title={t('analytics.mastery.label')} figures={report} />
      {isOpen &&
        report.topics.map(({ chapter, topic, ...figures }) => (
          <Fragment key={topic.id}>
            {chapter.topics[0] === topic && (
              <>
                <Divider />
                <Text variant="section" role="heading" aria-level={3} color={color.teal}>
                  {chapter.title}
                </Text>
              </>
            )}
            <MasteryBar title={topic.title} figures={figures} />
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({ header: { justifyContent: 'center' } });
