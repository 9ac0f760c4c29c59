import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { color, radius, size, space } from '@/theme';
import { Card } from './Card';
import { Stack } from './Stack';

const PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface Props {
  width?: DimensionValue;
  height?: number;
}

export function Skeleton({ width = '100%', height = space.md }: Props): ReactNode {
  const isStill = useReducedMotion();
  return <Animated.View style={[styles.bone, { width, height }, !isStill && PULSE]} />;
}

/** Stands for a list of cards while it loads. */
export function SkeletonList({ rows = 3 }: { rows?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rows }, (_, index) => (
        <Card key={index}>
          <Stack row>
            <Skeleton width={size.button} height={size.button} />
            <Stack grow>
              <Skeleton width="80%" />
              <Skeleton width="45%" />
            </Stack>
          </Stack>
        </Card>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bone: { borderRadius: radius.small, backgroundColor: color.hairline },
});
