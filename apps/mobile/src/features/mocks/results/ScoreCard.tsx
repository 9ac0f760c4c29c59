import { estimateScore, ratio, totalMarks } from '@study/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, MascotSays, Notice, ProgressRing, Stack, Tag, Text } from '@/components';
import { useVoice } from '@/features/questions';
import { color, size } from '@/theme';
import type { Report } from './report';
import type { SelfMarking } from './use-self-marks';

export function EarlyScore({ report: { score, outOf } }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const isStrong = ratio(score, outOf) >= 0.5;
  const words = isStrong ? t('mocks.early.strong', { score, outOf }) : t('mocks.early.tried');
  useVoice([words]);
  return <MascotSays mood={isStrong ? 'cheer' : 'happy'}>{words}</MascotSays>;
}

interface Props {
  report: Report;
  selfMarking: SelfMarking;
  onOpen: (questionId: string) => void;
}

function Estimate({ report: { results, lines }, selfMarking, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const markable = [...lines.values()]
    .filter(
      ({ standing, answer, question }) =>
        standing === 'waiting' && answer.attempted && question.scheme.length > 0,
    )
    .map(({ question }) => question.id);
  const nextId = markable.find((id) => !selfMarking.ticks[id]);
  const estimate = {
    score: estimateScore(results.paper, results.answers, selfMarking.marks),
    outOf: totalMarks(results.paper),
  };
  return (
    <>
      {markable.some((id) => selfMarking.ticks[id]) && (
        <Notice tone="special" icon="pencil">
          {t('mocks.results.estimate', estimate)}
        </Notice>
      )}
      {nextId && (
        <Button
          small
          kind="tint"
          label={t('mocks.results.selfMark')}
          onPress={() => onOpen(nextId)}
        />
      )}
    </>
  );
}

export function ScoreCard(props: Props): ReactNode {
  const { t } = useTranslation();
  const { score, outOf, waiting, results } = props.report;
  const isProvisional = waiting.length > 0;
  const share = ratio(score, outOf);
  const unmarked = totalMarks(results.paper) - outOf;
  return (
    <Card>
      <Stack row justify="space-between">
        <Stack grow gap="xs">
          <Tag
            tone={isProvisional ? 'warn' : 'good'}
            icon={isProvisional ? 'hourglass' : 'check'}
            label={t(isProvisional ? 'mocks.results.provisional' : 'mocks.results.final')}
          />
          <Text variant={outOf > 0 ? 'figure' : 'heading'}>
            {outOf > 0 ? t('mocks.scoreShort', { score, outOf }) : t('mocks.results.nothingMarked')}
          </Text>
        </Stack>
        {outOf > 0 && (
          <ProgressRing size={1.5 * size.button} value={share} label={t('mocks.results.score')}>
            <Text variant="button">{t('common.percent', { value: Math.round(100 * share) })}</Text>
          </ProgressRing>
        )}
      </Stack>
      {isProvisional && (
        <Text color={color.muted}>
          {unmarked > 0
            ? t('mocks.results.withTeacher', { count: unmarked })
            : t('mocks.results.extraWithTeacher')}
        </Text>
      )}
      {results.submittedAt === results.deadline && (
        <Text variant="caption" color={color.muted}>
          {t('mocks.results.autoSubmitted')}
        </Text>
      )}
      <Estimate {...props} />
    </Card>
  );
}
