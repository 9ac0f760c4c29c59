import type { SittingResults } from '@study/shared';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedTabs, useAudience } from '@/components';
import { useStudentNavigation } from '@/lib/routes';
import { AnswerList } from './AnswerList';
import { MarksBreakdown } from './MarksBreakdown';
import { reportOf } from './report';
import { EarlyScore, ScoreCard } from './ScoreCard';
import { TimeReport } from './TimeReport';
import { useSelfMarking } from './use-self-marks';
import { WinBack } from './WinBack';

const TABS = ['marks', 'answers', 'time'] as const;

export function Results({ results }: { results: SittingResults }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStudentNavigation();
  const isEarly = useAudience() === 'early';
  const report = useMemo(() => reportOf(results), [results]);
  const selfMarking = useSelfMarking(results);
  const [tab, setTab] = useState<(typeof TABS)[number]>('marks');
  const openAnswer = (questionId: string): void =>
    navigation.navigate('MockAnswer', { attemptId: results.attemptId, questionId });

  // A small child is not judged on speed.
  const tabs = TABS.filter((key) => !isEarly || key !== 'time');
  return (
    <>
      {isEarly ? (
        <EarlyScore report={report} />
      ) : (
        <ScoreCard report={report} selfMarking={selfMarking} onOpen={openAnswer} />
      )}
      <SegmentedTabs
        tabs={tabs.map((key) => ({ key, label: t(`mocks.results.tabs.${key}`) }))}
        selected={tab}
        onSelect={setTab}
      />
      {tab === 'marks' && (
        <>
          <WinBack report={report} />
          <MarksBreakdown report={report} />
        </>
      )}
      {tab === 'answers' && <AnswerList report={report} onOpen={openAnswer} />}
      {tab === 'time' && <TimeReport report={report} onOpen={openAnswer} />}
    </>
  );
}
