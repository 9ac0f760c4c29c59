import { preparedness } from '@study/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Icon, Stack, Tag, Text, useAudience } from '@/components';
import { AnswersToGo, Gauge } from '@/features/analytics';
import type { Study } from '@/features/study';
import { useStudentNavigation } from '@/lib/routes';
import { color, space } from '@/theme';

const GAUGE_WIDTH = 128;

export function GaugeCard({ study }: { study: Study }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStudentNavigation();
  const isEarly = useAudience() === 'early';
  const readiness = preparedness(study.subjects, study.progress);

  return (
    <Card onPress={() => navigation.navigate('Analytics')} style={styles.card}>
      <Gauge readiness={readiness} width={GAUGE_WIDTH} />
      <Stack grow gap="xs">
        <Text variant="button">{t(isEarly ? 'home.progressEarly' : 'analytics.preparedness')}</Text>
        <AnswersToGo readiness={readiness} />
        {readiness.score !== null && readiness.provisional && (
          <Tag label={t('analytics.provisional')} tone="warn" />
        )}
        <Stack row gap="xxs">
          <Text variant="section" color={color.teal} style={styles.link}>
            {t('analytics.open')}
          </Text>
          <Icon name="chevronRight" color={color.teal} size={space.md} />
        </Stack>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  link: { flexShrink: 1 },
});
