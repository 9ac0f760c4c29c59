import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { color, radius, size } from '@/theme';

const CLOUD = 'M22 44a16 16 0 0 1-1-32 21 21 0 0 1 39-1 13 13 0 0 1 19 8 13 13 0 0 1 1 25Z';

function Cloud({ width }: { width: number }): ReactNode {
  return (
    <Svg width={width} height={width / 2} viewBox="0 -4 96 48">
      <Path d={CLOUD} fill={color.white} opacity={0.3} />
    </Svg>
  );
}

interface Props {
  overlap: number;
  /** Only a tall band has room for them. */
  hasClouds: boolean;
  children: ReactNode;
}

/** The child's sky. It runs on for `overlap` behind whatever comes next. */
export function SkyBand({ overlap, hasClouds, children }: Props): ReactNode {
  return (
    <View style={{ paddingBottom: overlap, marginBottom: -overlap }}>
      <View style={styles.overscroll} />
      <LinearGradient aria-hidden colors={[color.sky, color.skyLight]} style={styles.sky}>
        {hasClouds && (
          <>
            <View style={styles.nearCloud}>
              <Cloud width={132} />
            </View>
            <View style={styles.farCloud}>
              <Cloud width={84} />
            </View>
          </>
        )}
      </LinearGradient>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  overscroll: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: -2 * size.skyBand,
    height: 2 * size.skyBand,
    backgroundColor: color.sky,
  },
  sky: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  nearCloud: { position: 'absolute', right: -36, bottom: '22%' },
  farCloud: { position: 'absolute', left: '48%', top: 6 },
});
