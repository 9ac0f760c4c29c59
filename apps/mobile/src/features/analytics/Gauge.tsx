import { ANSWERS_FOR_PREPAREDNESS, PREPAREDNESS_PARTS, type Preparedness } from '@study/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components';
import { color, tone } from '@/theme';
import { PART_LOOKS } from './looks';

// Drawn in a box 100 wide. The dial opens downwards, and runs clockwise through 240°.
const RADIUS = 44;
const THICKNESS = 10;
const HEIGHT = 78;
const SWEEP = (4 * Math.PI) / 3;
const LARGE_FROM = 160;

function pointAt(score: number): string {
  const angle = SWEEP * (score / 100 - 0.5);
  return `${50 + RADIUS * Math.sin(angle)} ${50 - RADIUS * Math.cos(angle)}`;
}

function Arc({ to, stroke }: { to: number; stroke: string }): ReactNode {
  const isMajor = (SWEEP * to) / 100 > Math.PI;
  const d = `M${pointAt(0)}A${RADIUS} ${RADIUS} 0 ${Number(isMajor)} 1 ${pointAt(to)}`;
  return <Path d={d} stroke={stroke} strokeWidth={THICKNESS} strokeLinecap="round" fill="none" />;
}

/** Preparedness as a dial, filled in the colours of its three parts. */
export function Gauge({ readiness, width }: { readiness: Preparedness; width: number }): ReactNode {
  const { t } = useTranslation();
  const { score, parts } = readiness;
  const isLarge = width >= LARGE_FROM;
  // Each arc starts at 0 and lies over the longer ones, so the joins are round.
  const arcs = PREPAREDNESS_PARTS.map((part, order) => ({
    part,
    to: PREPAREDNESS_PARTS.slice(0, order + 1).reduce((sum, each) => sum + parts[each], 0),
  }))
    .filter(({ part }) => score !== null && parts[part] > 0)
    .reverse();

  return (
    <View
      accessible
      role="img"
      aria-label={score === null ? t('analytics.notEnough') : t('analytics.gauge', { score })}
    >
      <Svg width={width} height={(width * HEIGHT) / 100} viewBox={`0 0 100 ${HEIGHT}`}>
        <Arc to={100} stroke={color.hairline} />
        {arcs.map(({ part, to }) => (
          <Arc key={part} to={to} stroke={tone[PART_LOOKS[part].tone].fill} />
        ))}
      </Svg>
      <View style={styles.reading}>
        {score === null ? (
          <Text variant={isLarge ? 'heading' : 'caption'} center maxFontSizeMultiplier={1.2}>
            {t('analytics.notEnough')}
          </Text>
        ) : (
          <>
            <Text variant={isLarge ? 'figure' : 'greeting'} maxFontSizeMultiplier={1.2}>
              {score}
            </Text>
            <Text variant="label" color={color.muted} maxFontSizeMultiplier={1.2}>
              {t('analytics.outOf')}
            </Text>
          </>
        )}
      </View>
    </View>
  );
}

/** What it takes to get a number on the gauge. Nothing, once there is one. */
export function AnswersToGo({
  readiness,
  center,
}: {
  readiness: Preparedness;
  center?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  if (readiness.score !== null) return null;
  return (
    <Text variant="caption" color={color.muted} center={center}>
      {t('analytics.answersToGo', { count: ANSWERS_FOR_PREPAREDNESS - readiness.answers })}
    </Text>
  );
}

const styles = StyleSheet.create({
  reading: {
    position: 'absolute',
    top: '22%',
    bottom: 0,
    left: '18%',
    right: '18%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
