import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  MascotSays,
  Notice,
  ProgressRing,
  Screen,
  Section,
  Stack,
  Text,
  useAudience,
} from '@/components';
import { AnswerReview, useVoice } from '@/features/questions';
import { useCourse } from '@/features/study';
import { useStudentNavigation } from '@/lib/routes';
import { size } from '@/theme';
import { Fold } from '../Fold';
import { wordsIn } from '../rich-words';
import { Stars } from '../Stars';
import { NextStep } from './NextStep';
import type { TestResult } from './saved-test';
import { TopicBreakdown } from './TopicBreakdown';

const VERDICT_LOOKS = {
  correct: { icon: 'check', tone: 'good' },
  wrong: { icon: 'close', tone: 'bad' },
  unreadable: { icon: 'skip', tone: 'neutral' },
} as const;

function gradeOf(share: number): 'high' | 'middle' | 'low' {
  if (share >= 0.8) return 'high';
  return share >= 0.5 ? 'middle' : 'low';
}

function Score({ right, count }: { right: number; count: number }): ReactNode {
  const { t } = useTranslation();
  const { name } = useCourse().profile;
  const isEarly = useAudience() === 'early';
  const starsWon = t('practice.result.earlyStars', { count: right, name });
  useVoice(isEarly ? [starsWon] : null);
  if (isEarly) {
    return (
      <Stack>
        <MascotSays mood="cheer">{starsWon}</MascotSays>
        <Card>
          <Stars count={right} total={count} size={size.buttonSmall} perRow={5} />
        </Card>
      </Stack>
    );
  }
  return (
    <Card>
      <Stack row gap="md">
        <ProgressRing
          label={t('practice.tally', { right, count })}
          value={right / count}
          size={2 * size.buttonSmall}
        >
          <Text variant="heading" maxFontSizeMultiplier={1.2}>
            {t('practice.result.score', { right, count })}
          </Text>
        </ProgressRing>
        <Stack grow>
          <Text variant="heading">{t(`practice.result.${gradeOf(right / count)}`, { name })}</Text>
        </Stack>
      </Stack>
    </Card>
  );
}

export function TestResultView({ result }: { result: TestResult }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStudentNavigation();
  const isEarly = useAudience() === 'early';
  const { answers } = result;
  const right = answers.filter(({ verdict }) => verdict === 'correct').length;
  return (
    <Screen
      title={t('practice.result.title')}
      backIcon="close"
      hero={<Score right={right} count={answers.length} />}
      footer={
        <Button
          icon={isEarly ? 'check' : undefined}
          label={t('common.done')}
          onPress={() => navigation.goBack()}
        />
      }
    >
      {result.ranOutOfTime && !isEarly && (
        <Notice icon="timer">{t('practice.result.timeUp')}</Notice>
      )}
      <NextStep result={result} />
      <TopicBreakdown result={result} />
      <Section title={t('practice.result.answers')}>
        {answers.map(({ question, response, verdict }, index) => (
          <Fold
            key={question.id}
            {...VERDICT_LOOKS[verdict]}
            title={wordsIn(question.stem.slice(0, 1))}
            detail={`${t('practice.result.question', { number: index + 1 })} · ${t(`practice.result.verdicts.${verdict}`)}`}
          >
            <AnswerReview question={question} response={response} />
          </Fold>
        ))}
      </Section>
    </Screen>
  );
}
