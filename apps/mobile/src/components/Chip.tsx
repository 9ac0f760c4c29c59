import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, radius, space, tone as tones, typography, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Press } from './Press';
import { Text } from './Text';

interface Props {
  label: string;
  /** Leave it out for a chip that acts rather than chooses. */
  selected?: boolean;
  /** One of several that can be chosen together. */
  multiple?: boolean;
  /** For "add another". */
  dashed?: boolean;
  icon?: IconName;
  leading?: ReactNode;
  onPress: () => void;
}

export function Chip({
  label,
  selected,
  multiple,
  dashed,
  icon,
  leading,
  onPress,
}: Props): ReactNode {
  const ink = selected ? color.white : color.ink;
  const choice = multiple ? 'checkbox' : 'radio';
  return (
    <Press
      role={selected === undefined ? 'button' : choice}
      aria-checked={selected}
      onPress={onPress}
      style={[
        styles.chip,
        !!leading && styles.led,
        selected && styles.selected,
        dashed && styles.dashed,
      ]}
    >
      {icon ? <Icon name={icon} color={ink} size={typography.button.fontSize} /> : leading}
      <Text variant="section" color={ink} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Press>
  );
}

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A small status that cannot be tapped. */
export function Tag({ label, tone = 'info', icon }: TagProps): ReactNode {
  const { ground, text } = tones[tone];
  return (
    <View style={styles.snug}>
      <View style={[styles.tag, { backgroundColor: ground }]}>
        {icon && <Icon name={icon} color={text} size={typography.caption.fontSize} />}
        <Text variant="label" color={text} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const pill = {
  flexDirection: 'row',
  alignItems: 'center',
  borderRadius: radius.pill,
  maxWidth: '100%',
} as const;

const styles = StyleSheet.create({
  chip: {
    ...pill,
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    backgroundColor: color.white,
    borderWidth: 2,
    borderColor: color.hairline,
  },
  led: { paddingLeft: space.xs },
  selected: { backgroundColor: color.ink, borderColor: color.ink },
  dashed: { backgroundColor: color.clear, borderStyle: 'dashed', borderColor: color.outline },
  label: { flexShrink: 1 },
  // As wide as its words in a column, yet centred in a row.
  snug: { flexDirection: 'row', maxWidth: '100%' },
  tag: {
    ...pill,
    gap: space.xs,
    paddingHorizontal: space.sm + space.xxs,
    paddingVertical: space.xs,
  },
});
