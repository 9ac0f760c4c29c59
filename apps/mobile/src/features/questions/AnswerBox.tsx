import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Stack, Text, useAudience } from '@/components';
import { color, radius, size, space, tone as tones } from '@/theme';

interface Props {
  label: string;
  typed: string;
  unit?: string;
  /** Set once the answer has been marked. */
  tone?: 'good' | 'bad';
}

/** A typed number as it would be written, with its power raised and its unit beside it. */
export function AnswerBox({ label, typed, unit, tone }: Props): ReactNode {
  const { t } = useTranslation();
  const isEarly = useAudience() === 'early';
  const [base = '', ...powers] = typed.replace(/-/g, '−').split('^');
  const marked = tone && { backgroundColor: tones[tone].ground, borderColor: tones[tone].fill };
  const unitText = unit && (
    <Text variant="button" color={color.muted}>
      {unit}
    </Text>
  );
  return (
    <Stack
      row
      accessible
      role="status"
      aria-label={`${label}: ${typed ? [typed, unit].join(' ').trim() : t('questions.notAnswered')}`}
      gap="sm"
      justify="center"
      style={[styles.box, marked]}
    >
      {unit === '₹' && unitText}
      {typed ? (
        <Stack row gap="xxs" align="flex-start" style={styles.number}>
          <Text variant={isEarly ? 'figure' : 'title'} style={styles.number}>
            {base}
          </Text>
          {powers.length > 0 && <Text variant="section">{powers.join('^') || '□'}</Text>}
        </Stack>
      ) : (
        <Text variant={isEarly ? 'figure' : 'reading'} color={color.muted}>
          {isEarly ? '?' : t(tone ? 'questions.notAnswered' : 'questions.typeHere')}
        </Text>
      )}
      {unit !== '₹' && unitText}
      {tone && <Icon name={tone === 'good' ? 'check' : 'close'} color={tones[tone].text} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: size.button,
    paddingHorizontal: space.gap,
    paddingVertical: space.xs,
    borderRadius: radius.input,
    borderWidth: 2,
    borderColor: color.teal,
    backgroundColor: color.white,
  },
  number: { flexShrink: 1 },
});
