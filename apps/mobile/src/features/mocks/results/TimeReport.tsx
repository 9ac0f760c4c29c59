import { timeAgainstMarks, type QuestionTiming } from '@study/engine';
import { MINUTE_MS } from '@study/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, ProgressBar, Row, RowGroup, Section, Text } from '@/components';
import { formatClock } from '@/lib/format';
import { color } from '@/theme';
import { durationText, scoreText } from '../words';
import type { Report } from './report';

const LOOKS = {
  long: { icon: 'hourglass', tone: 'warn' },
  rushed: { icon: 'timer', tone: 'bad' },
} as const;

interface Props {
  report: Report;
  onOpen: (questionId: string) => void;
}

function Outliers({
  report,
  onOpen,
  verdict,
  timings,
}: Props & { verdict: keyof typeof LOOKS; timings: QuestionTiming[] }): ReactNode {
  const { t } = useTranslation();
  const named = timings.filter((timing) => timing.verdict === verdict);
  if (named.length === 0) return null;
  return (
    <Section title={t(`mocks.time.${verdict}`)}>
      <Text color={color.muted}>{t(`mocks.time.${verdict}Advice`)}</Text>
      <RowGroup>
        {named.map(({ questionId, spentSec, allowedSec }) => {
          const line = report.lines.get(questionId);
          if (!line) return null;
          return (
            <Row
              key={questionId}
              {...LOOKS[verdict]}
              title={t('mocks.question', { label: line.placed.label })}
              detail={t('mocks.time.against', {
                spent: formatClock(spentSec),
                allowed: formatClock(allowedSec),
              })}
              value={scoreText(line.answer.awarded, line.placed.marks)}
              onPress={() => onOpen(questionId)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

export function TimeReport(props: Props): ReactNode {
  const { t } = useTranslation();
  const { results } = props.report;
  const { paper, answers, writingStartsAt, deadline, submittedAt } = results;
  const timings = timeAgainstMarks(paper, answers, results);
  const minutesTo = (end: number): number =>
    Math.max(1, Math.round((end - writingStartsAt) / MINUTE_MS));
  const [used, allowed] = [minutesTo(submittedAt ?? deadline), minutesTo(deadline)];
  const headline = t('mocks.time.used', {
    used: durationText(used),
    allowed: durationText(allowed),
  });
  return (
    <>
      <Card>
        <Text variant="button">{headline}</Text>
        <ProgressBar label={headline} value={used / allowed} tone="info" />
      </Card>
      <Outliers {...props} verdict="long" timings={timings} />
      <Outliers {...props} verdict="rushed" timings={timings} />
      {timings.every(({ verdict }) => verdict === 'steady') && (
        <Notice tone="good" icon="check">
          {t('mocks.time.steady')}
        </Notice>
      )}
    </>
  );
}
