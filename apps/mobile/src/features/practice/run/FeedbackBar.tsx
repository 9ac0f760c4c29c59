import { findSlip, type Picked } from '@study/engine';
import type { Question } from '@study/shared';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Icon, IconButton, Mascot, Stack, Text, useAudience } from '@/components';
import { useVoice } from '@/features/questions';
import { useProfile } from '@/stores/session';
import { color, size, tone } from '@/theme';
import { wordsIn } from '../rich-words';
import type { Outcome } from './run';

/** Next lies where Check was, so a double tap would otherwise skip the feedback. */
const DOUBLE_TAP_MS = 300;

interface Props {
  question: Question;
  response: string;
  outcome: Outcome;
  hinted: boolean;
  /** Varies the words. */
  turn: number;
  onNext: (chosen?: Picked<Question>) => void;
}

export function FeedbackBar({
  question,
  response,
  outcome,
  hinted,
  turn,
  onNext,
}: Props): ReactNode {
  const { t } = useTranslation();
  const audience = useAudience();
  const { name } = useProfile();
  const { correct, similar, moment } = outcome;
  const [isSettled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  const isSenior = audience === 'senior';
  const phrases: readonly string[] = t(
    `practice.${correct ? 'right' : 'wrong'}.${isSenior ? 'senior' : 'young'}`,
    {
      returnObjects: true,
      name,
    },
  );
  const verdict = phrases[turn % phrases.length] ?? '';

  const { spoken, answerKey, solution } = question;
  const answer = spoken?.options[Number(answerKey)] ?? answerKey ?? '';
  const teaching = [
    t('practice.answerIs', { answer }),
    wordsIn(findSlip(question, response)?.why ?? solution),
  ];
  useVoice(
    spoken && [
      verdict,
      ...(correct ? [] : teaching),
      ...(moment ? [t(`practice.${moment}.message`)] : []),
    ],
  );

  const { text } = tone[correct ? 'good' : 'warn'];
  return (
    <>
      <Stack row gap="sm" role="alert">
        {isSenior ? (
          <Icon name={correct ? 'right' : 'hint'} color={text} size={size.iconSlot} />
        ) : (
          <Mascot mood={correct ? 'cheer' : 'thinking'} size={size.button} />
        )}
        <Stack grow gap="xxs">
          <Text variant="button" color={text}>
            {verdict}
          </Text>
          {hinted && correct && audience !== 'early' && (
            <Text variant="caption" color={color.muted}>
              {t('practice.comesBack')}
            </Text>
          )}
        </Stack>
      </Stack>
      <Stack row gap="sm" style={!isSettled && styles.deaf}>
        {similar &&
          (audience === 'early' ? (
            <IconButton
              kind="sun"
              icon="replay"
              label={t('practice.similar')}
              onPress={() => onNext(similar)}
            />
          ) : (
            <Button
              kind="secondary"
              label={t('practice.similar')}
              onPress={() => onNext(similar)}
              style={styles.wide}
            />
          ))}
        <Button
          icon={audience === 'early' ? 'next' : undefined}
          label={t('practice.next')}
          onPress={() => onNext()}
          style={styles.wide}
        />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  wide: { flexGrow: 1, flexShrink: 1 },
  deaf: { pointerEvents: 'none' },
});
