import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { color, radius, size, space, tone } from '@/theme';
import { useTouchSize } from './audience';
import { Icon, type IconName } from './Icon';
import { Press, type PressProps } from './Press';
import { Text } from './Text';

const LOOKS = {
  primary: { ground: color.teal, text: color.white, edge: color.teal },
  sun: { ground: color.sun, text: color.ink, edge: color.sun },
  secondary: { ground: color.white, text: color.ink, edge: color.hairline },
  tint: { ground: color.skyTint, text: color.teal, edge: color.skyTint },
  quiet: { ground: color.clear, text: color.teal, edge: color.clear },
  danger: { ground: color.coral, text: color.white, edge: color.coral },
  /** For plum and night grounds. */
  onDark: { ground: color.scrim, text: color.white, edge: color.clear },
} as const;
const DISABLED = { ...tone.neutral, text: color.muted, edge: tone.neutral.ground };

interface Props extends Omit<PressProps, 'children'> {
  label: string;
  kind?: keyof typeof LOOKS;
  icon?: IconName;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  small,
  busy = false,
  disabled,
  style,
  ...rest
}: Props & { small?: boolean; busy?: boolean }): ReactNode {
  const { ground, text, edge } = disabled && kind !== 'quiet' ? DISABLED : LOOKS[kind];
  const ink = disabled ? color.muted : text;
  const minHeight = Math.max(useTouchSize(), small ? size.buttonSmall : size.button);
  return (
    <Press
      disabled={busy || disabled}
      aria-busy={busy}
      style={[
        styles.pill,
        small && styles.small,
        { minHeight, backgroundColor: ground, borderColor: edge },
        style,
      ]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden size={size.icon} color={ink} />}
      {icon && !busy && <Icon name={icon} color={ink} />}
      <Text variant={small ? 'section' : 'button'} color={ink} center style={styles.label}>
        {label}
      </Text>
    </Press>
  );
}

/** A round button. Its label is for screen readers. */
export function IconButton({
  label,
  kind = 'secondary',
  icon,
  style,
  ...rest
}: Props & { icon: IconName }): ReactNode {
  const { ground, text, edge } = rest.disabled ? DISABLED : LOOKS[kind];
  return (
    <Press
      aria-label={label}
      style={[styles.disc, { backgroundColor: ground, borderColor: edge }, style]}
      {...rest}
    >
      <Icon name={icon} color={text} size={useTouchSize() / 2} />
    </Press>
  );
}

const centred = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.pill,
} as const;

const styles = StyleSheet.create({
  pill: {
    ...centred,
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderWidth: 2,
  },
  small: { paddingHorizontal: space.md },
  label: { flexShrink: 1 },
  disc: { ...centred, borderWidth: 1 },
});
