import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { messageOf } from '@/lib/errors';
import { radius, space, tone as tones, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  /** A `bad` one is announced at once, as for a failed save. */
  tone?: Tone;
  icon?: IconName;
  children: string;
}

/** A sentence or two that must be noticed. */
export function Notice({ tone = 'info', icon, children }: Props): ReactNode {
  const { ground, text } = tones[tone];
  const isBad = tone === 'bad';
  return (
    <Stack
      row
      accessible
      align="flex-start"
      role={isBad ? 'alert' : undefined}
      aria-live={isBad ? 'assertive' : undefined}
      style={[styles.notice, { backgroundColor: ground }]}
    >
      <Icon name={icon ?? (isBad ? 'warning' : 'info')} color={text} />
      <Text color={text} style={styles.words}>
        {children}
      </Text>
    </Stack>
  );
}

/** Why a save failed. It shows nothing while there is no error. */
export function Failure({ error }: { error: unknown }): ReactNode {
  return error ? <Notice tone="bad">{messageOf(error)}</Notice> : null;
}

const styles = StyleSheet.create({
  notice: { padding: space.gap, borderRadius: radius.tile },
  words: { flex: 1 },
});
