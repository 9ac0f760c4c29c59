import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { color as colors, typography, type TextVariant } from '@/theme';

export const MAX_FONT_SCALE = 2;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: string;
  center?: boolean;
  children: ReactNode;
}

export function Text({
  variant = 'body',
  color = colors.ink,
  center,
  style,
  ...rest
}: Props): ReactNode {
  return (
    <PaperText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color }, center && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
