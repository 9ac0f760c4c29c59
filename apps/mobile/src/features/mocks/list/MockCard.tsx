import type { MockListing, SittingSummary } from '@study/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Icon, IconTile, Stack, Tag, Text } from '@/components';
import { useStudentNavigation } from '@/lib/routes';
import { color, size } from '@/theme';
import { durationText, factsText } from '../words';

export function OriginTag({ mock: { pastPaper, year } }: { mock: MockListing }): ReactNode {
  const { t } = useTranslation();
  const label = t(pastPaper ? 'mocks.pastPaper' : 'mocks.boardPattern', { year: String(year) });
  return <Tag tone={pastPaper ? 'special' : 'info'} label={label} />;
}

interface Props {
  mock: MockListing;
  /** Newest first. */
  sittings: SittingSummary[];
}

export function MockCard({ mock, sittings }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStudentNavigation();
  const count = sittings.filter(({ submittedAt }) => submittedAt !== null).length;
  const last = sittings.find(({ status, marks }) => status === 'graded' && marks)?.marks;
  return (
    <Card onPress={() => navigation.navigate('MockPaper', { mockId: mock.id })}>
      <Stack row>
        <IconTile icon="exam" size={size.buttonSmall} tone={mock.pastPaper ? 'special' : 'info'} />
        <Stack grow gap="xxs">
          <Text variant="button">{mock.title}</Text>
          <Text color={color.muted}>
            {factsText(
              durationText(mock.durationMin),
              t('mocks.marks', { count: mock.totalMarks }),
            )}
          </Text>
        </Stack>
        <Icon name="chevronRight" color={color.outline} />
      </Stack>
      <Stack row wrap gap="sm">
        <OriginTag mock={mock} />
        {count > 0 && (
          <Tag
            tone="good"
            label={factsText(t('mocks.attempts', { count }), !!last && t('mocks.lastScore', last))}
          />
        )}
      </Stack>
    </Card>
  );
}
