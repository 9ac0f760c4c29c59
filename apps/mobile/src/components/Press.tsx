import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { motion } from '@/theme';
import { useTouchSize } from './audience';

export interface PressProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: big enough for this age, and it shows and feels the press. */
export function Press({ onPress, style, ...rest }: PressProps): ReactNode {
  const least = useTouchSize();
  const isStill = useReducedMotion();

  function press(): void {
    if (Platform.OS !== 'web') impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
    onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={press}
      style={({ pressed }) => [
        { minHeight: least, minWidth: least },
        style,
        pressed && styles.dimmed,
        pressed && !isStill && styles.shrunk,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.85 },
  shrunk: { transform: [{ scale: motion.pressScale }] },
});
