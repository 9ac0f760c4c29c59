import type { Gain, Preparedness } from '@study/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, Row, RowGroup, Section, Stack, Text } from '@/components';
import { useStudentNavigation } from '@/lib/routes';
import { PartBars } from './Bars';
import { AnswersToGo, Gauge } from './Gauge';
import { PART_LOOKS } from './looks';

const GAUGE_WIDTH = 196;

export function Headline({ readiness }: { readiness: Preparedness }): ReactNode {
  const { t } = useTranslation();
  const hasScore = readiness.score !== null;
  return (
    <Card>
      <Stack align="center">
        <Text variant="heading" role="heading" aria-level={2}>
          {t('analytics.preparedness')}
        </Text>
        <Gauge readiness={readiness} width={GAUGE_WIDTH} />
        <AnswersToGo readiness={readiness} center />
      </Stack>
      {hasScore && <PartBars score={readiness} />}
      {hasScore && readiness.provisional && (
        <Notice tone="warn" icon="hourglass">
          {t('analytics.provisionalWhy')}
        </Notice>
      )}
    </Card>
  );
}

export function BiggestGain({ gain, canStudy }: { gain: Gain; canStudy: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStudentNavigation();
  const { subject, part, points } = gain;

  function open(): void {
    if (part === 'mock') navigation.navigate('Tabs', { screen: 'Mocks' }, { pop: true });
    else navigation.navigate('Subject', { subjectId: subject.id });
  }

  return (
    <Section title={t('analytics.gain.title')}>
      <RowGroup>
        <Row
          {...PART_LOOKS[part]}
          title={t(`analytics.gain.${part}`)}
          detail={t('analytics.gain.worth', { subject: subject.title, count: points })}
          onPress={canStudy ? open : undefined}
        />
      </RowGroup>
    </Section>
  );
}
