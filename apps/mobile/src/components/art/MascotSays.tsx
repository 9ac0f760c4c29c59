import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, radius, shadow, space } from '@/theme';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { Mascot, type Mood } from './Mascot';

interface Props {
  mood?: Mood;
  size?: number;
  children: ReactNode;
}

/** The mascot, with a speech bubble beside it. */
export function MascotSays({ mood, size = 88, children }: Props): ReactNode {
  return (
    <Stack row>
      <Mascot mood={mood} size={size} />
      <View style={styles.bubble}>
        <View style={styles.tail} />
        {typeof children === 'string' ? <Text variant="button">{children}</Text> : children}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexShrink: 1,
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.gap,
    borderRadius: radius.input,
    backgroundColor: color.white,
    ...shadow.card,
  },
  tail: {
    position: 'absolute',
    left: -space.xs,
    width: space.md,
    height: space.md,
    borderRadius: space.xxs,
    backgroundColor: color.white,
    transform: [{ rotate: '45deg' }],
  },
});
