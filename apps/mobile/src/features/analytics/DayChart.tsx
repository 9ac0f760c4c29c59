import type { TrendDay } from '@study/engine';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';
import { formatDay } from '@/lib/format';
import { color, space, typography } from '@/theme';

const HEIGHT = 148;
const INSET = { left: 38, right: space.gap, top: space.gap, bottom: space.gutter };
const AXIS_TEXT = {
  fill: color.muted,
  fontFamily: typography.caption.fontFamily,
  fontSize: typography.label.fontSize,
};
const WEEK = 7;

export interface Scales {
  /** The middle of a day's column. */
  x: (dayIndex: number) => number;
  y: (value: number) => number;
  columnWidth: number;
}

interface Props {
  days: TrendDay[];
  /** The value at the top of the chart. */
  top: number;
  unit: string;
  /** The figures in words, for screen readers. */
  label: string;
  children: (scales: Scales) => ReactNode;
}

/** The axes of a chart with one column a day. */
export function DayChart({ days, top, unit, label, children }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  const columnWidth = (width - INSET.left - INSET.right) / days.length;
  const x = (index: number): number => INSET.left + (index + 0.5) * columnWidth;
  const y = (value: number): number =>
    INSET.top + (1 - value / top) * (HEIGHT - INSET.top - INSET.bottom);

  function dayLabel(day: string, index: number): string | null {
    if (days.length <= WEEK) return formatDay(day, { weekday: 'short' });
    return (index + 1) % WEEK === 0 ? formatDay(day, { day: 'numeric', month: 'short' }) : null;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {columnWidth > 0 && (
        <Svg width={width} height={HEIGHT}>
          {[0, top / 2, top].map((value) => (
            <G key={value}>
              <Line
                x1={INSET.left}
                x2={width}
                y1={y(value)}
                y2={y(value)}
                stroke={color.hairline}
              />
              <SvgText
                {...AXIS_TEXT}
                x={INSET.left - space.xs}
                y={y(value) + space.xs}
                textAnchor="end"
              >
                {`${value}${unit}`}
              </SvgText>
            </G>
          ))}
          {days.map(({ day }, index) => (
            <SvgText
              key={day}
              {...AXIS_TEXT}
              x={x(index)}
              y={HEIGHT - space.xs}
              textAnchor="middle"
            >
              {dayLabel(day, index)}
            </SvgText>
          ))}
          {children({ x, y, columnWidth })}
        </Svg>
      )}
    </View>
  );
}
