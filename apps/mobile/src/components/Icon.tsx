import type { ReactNode } from 'react';
import { View } from 'react-native';
import { color as colors, size as sizes } from '@/theme';
import * as icons from './icon-set';

export type IconName = keyof typeof icons;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
  /** Colours the inside too, as for an earned star. */
  fill?: string;
}

/** Decoration only: whatever holds an icon carries the words for it. */
export function Icon({
  name,
  size = sizes.icon,
  color = colors.ink,
  fill = 'none',
}: Props): ReactNode {
  const Glyph = icons[name];
  return (
    <View aria-hidden>
      <Glyph size={size} color={color} fill={fill} strokeWidth={2.4} />
    </View>
  );
}
