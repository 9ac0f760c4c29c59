import type { ExamPlan } from '@study/engine';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Section, Stack, Text } from '@/components';
import { formatDay } from '@/lib/format';
import { color } from '@/theme';
import { DayRows } from './DayRows';

const DAYS_AT_ONCE = 14;

/** The plan day by day, and then whatever there is no time for. */
export function PlanCalendar({ plan: { days, shortfall } }: { plan: ExamPlan }): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(DAYS_AT_ONCE);
  const leftOut = shortfall?.leftOut ?? [];
  const subjects = [...new Set(leftOut.map(({ subject }) => subject))];

  return (
    <>
      {days.slice(0, shown).map((entry, offset) => (
        <Section
          key={entry.day}
          title={
            offset === 0
              ? t('examPlan.today')
              : formatDay(entry.day, { weekday: 'long', day: 'numeric', month: 'long' })
          }
        >
          <DayRows entry={entry} />
        </Section>
      ))}
      {shown < days.length && (
        <Button
          small
          kind="secondary"
          label={t('examPlan.moreDays')}
          onPress={() => setShown(shown + DAYS_AT_ONCE)}
        />
      )}
      {shortfall && (
        <Section title={t('examPlan.leftOut')}>
          <Card>
            {subjects.map((subject) => (
              <Stack key={subject.id} gap="xxs">
                <Text variant="section">{subject.title}</Text>
                <Text color={color.muted}>
                  {leftOut
                    .flatMap((item) => (item.subject === subject ? item.topic.title : []))
                    .join(' · ')}
                </Text>
              </Stack>
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
