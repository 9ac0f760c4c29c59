import type { SittingSummary } from '@study/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/components';
import { useStudentNavigation } from '@/lib/routes';
import { dateText, factsText } from '../words';

const LOOKS = {
  underWay: { icon: 'timer', tone: 'warn' },
  ready: { icon: 'sparkles', tone: 'special' },
  provisional: { icon: 'hourglass', tone: 'info' },
  marked: { icon: 'check', tone: 'good' },
} as const;

function stateOf({ submittedAt, marks, status }: SittingSummary): keyof typeof LOOKS {
  if (submittedAt === null) return 'underWay';
  if (!marks) return 'ready';
  return status === 'graded' ? 'marked' : 'provisional';
}

function SittingRow({ sitting }: { sitting: SittingSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStudentNavigation();
  const { attemptId, title, startedAt, marks } = sitting;
  const state = stateOf(sitting);
  return (
    <Row
      {...LOOKS[state]}
      title={title}
      detail={factsText(dateText(startedAt), t(`mocks.sitting.${state}`))}
      value={marks?.outOf ? t('mocks.scoreShort', marks) : undefined}
      onPress={() =>
        navigation.navigate(state === 'underWay' ? 'Exam' : 'MockResult', { attemptId })
      }
    />
  );
}

export function SittingRows({ sittings }: { sittings: SittingSummary[] }): ReactNode {
  return (
    <RowGroup>
      {sittings.map((sitting) => (
        <SittingRow key={sitting.attemptId} sitting={sitting} />
      ))}
    </RowGroup>
  );
}
