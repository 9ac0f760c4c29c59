import type { SittingResults } from '@study/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton, RowGroup, Screen, Stack } from '@/components';
import { AnswerReview } from '@/features/questions';
import { Passages } from '../Passages';
import { AnswerRow } from './AnswerList';
import { reportOf } from './report';
import { useSelfMarking } from './use-self-marks';
import { WrittenReview } from './WrittenReview';

interface Props {
  results: SittingResults;
  questionId: string;
  onTurn: (questionId: string) => void;
}

/** One marked answer with its solution. */
export function AnswerPage({ results, questionId, onTurn }: Props): ReactNode {
  const { t } = useTranslation();
  const selfMarking = useSelfMarking(results);
  const lines = [...reportOf(results).lines.values()];
  const at = Math.max(
    0,
    lines.findIndex(({ question }) => question.id === questionId),
  );
  const [previous, line, next] = [lines[at - 1], lines[at], lines[at + 1]];
  if (!line) return null;

  const { question, placed, answer } = line;
  const isWritten = question.type === 'subjective';
  return (
    <Screen
      key={question.id}
      world="paper"
      title={t('mocks.results.tabs.answers')}
      subtitle={results.title}
      footer={
        <Stack row gap="sm">
          <IconButton
            icon="chevronLeft"
            label={t('mocks.exam.previous')}
            disabled={!previous}
            onPress={() => previous && onTurn(previous.question.id)}
          />
          <Button
            small
            label={t('mocks.exam.next')}
            disabled={!next}
            style={styles.grow}
            onPress={() => next && onTurn(next.question.id)}
          />
        </Stack>
      }
    >
      <RowGroup>
        <AnswerRow line={line} />
      </RowGroup>
      <Passages placed={placed} />
      <AnswerReview question={question} response={isWritten ? undefined : answer.response}>
        {isWritten && <WrittenReview line={line} selfMarking={selfMarking} />}
      </AnswerReview>
    </Screen>
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
