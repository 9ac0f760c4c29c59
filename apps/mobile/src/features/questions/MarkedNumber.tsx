import { markResponse, type Markable } from '@study/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack, Text } from '@/components';
import { tone } from '@/theme';
import { AnswerBox } from './AnswerBox';

/** What was typed, above what was right. Without a response, only what is right. */
export function MarkedNumber({
  question,
  response,
}: {
  question: Markable;
  response?: string;
}): ReactNode {
  const { t } = useTranslation();
  const { unit } = question.form;
  const isRight = markResponse(question, response ?? '') === 'correct';
  return (
    <Stack gap="xs">
      {response !== undefined && (
        <AnswerBox
          label={t('questions.yourAnswer')}
          typed={response}
          unit={unit}
          tone={isRight ? 'good' : 'bad'}
        />
      )}
      {!isRight && (
        <>
          <Text aria-hidden variant="label" color={tone.good.text} center>
            {t('questions.rightAnswer')}
          </Text>
          <AnswerBox
            label={t('questions.rightAnswer')}
            typed={question.answerKey ?? ''}
            unit={unit}
            tone="good"
          />
        </>
      )}
    </Stack>
  );
}
