import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { color, radius, space, tone as tones, type Tone } from '@/theme';

interface Props {
  /** From 0 to 1. */
  value: number;
  /** What is measured, for screen readers. */
  label: string;
  tone?: Tone;
}

function percentOf(value: number): number {
  return Math.round(100 * Math.min(1, Math.max(0, value || 0)));
}

function described({ value, label }: Props): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percentOf(value),
  };
}

export function ProgressBar({
  height = space.sm,
  ...props
}: Props & { height?: number }): ReactNode {
  const backgroundColor = tones[props.tone ?? 'good'].fill;
  return (
    <View {...described(props)} style={[styles.track, { height }]}>
      <View style={[styles.fill, { width: `${percentOf(props.value)}%`, backgroundColor }]} />
    </View>
  );
}

interface RingProps extends Props {
  size?: number;
  /** Shown in the middle. */
  children?: ReactNode;
}

export function ProgressRing({ size = 48, children, ...props }: RingProps): ReactNode {
  const strokeWidth = size / 9;
  const centre = size / 2;
  const circle = { cx: centre, cy: centre, r: centre - strokeWidth / 2, strokeWidth, fill: 'none' };
  const around = 2 * Math.PI * circle.r;
  const percent = percentOf(props.value);
  return (
    <View {...described(props)} style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.fromTheTop}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={color.hairline} />
          {percent > 0 && (
            <Circle
              {...circle}
              stroke={tones[props.tone ?? 'good'].fill}
              strokeDasharray={[(around * percent) / 100, around]}
              strokeLinecap="round"
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    borderRadius: radius.pill,
    backgroundColor: color.hairline,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radius.pill },
  ring: { alignItems: 'center', justifyContent: 'center' },
  fromTheTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
