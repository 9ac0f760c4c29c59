import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { color, radius, shadow, space, tone as tones, type Tone } from '@/theme';
import { Press } from './Press';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props extends Pick<ViewProps, 'style' | 'children' | 'testID' | 'aria-label'> {
  /** A flat, tinted card in place of a white one. */
  tone?: Tone;
  onPress?: () => void;
}

export function Card({ tone, onPress, style, ...rest }: Props): ReactNode {
  const look = [styles.card, tone ? { backgroundColor: tones[tone].ground } : styles.white, style];
  return onPress ? (
    <Press onPress={onPress} style={look} {...rest} />
  ) : (
    <View style={look} {...rest} />
  );
}

interface SectionProps {
  title: string;
  /** At the end of the title's line: a count, or a small button. */
  aside?: ReactNode;
  children: ReactNode;
}

export function Section({ title, aside, children }: SectionProps): ReactNode {
  return (
    <Stack style={styles.section}>
      <Stack row justify="space-between">
        <Text variant="section" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        {aside}
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: space.md, gap: space.gap },
  white: { backgroundColor: color.white, ...shadow.card },
  section: { marginTop: space.sm },
  title: { flexShrink: 1 },
});
