import { chartFrame } from '../axes';
import { toneOf } from '../colours';
import { numeral } from '../fields';
import { defineKind } from '../kind';
import { rectangle } from '../paths';
import { DOWN, UP } from '../plane';
import { chartFields, finishChart, seriesOf } from '../series';
import { area, label, numbered, part, solid, TEXT } from '../shapes';

export const barChart = defineKind(chartFields, (chart) => {
  const series = seriesOf(chart);
  const frame = chartFrame(
    chart,
    series.flatMap(({ values }) => values),
  );
  const width = Math.min(46, (frame.slot * 0.72) / series.length);
  const bars = numbered('series', series, ({ values, colour }, order) =>
    numbered('bar', values, (value, index) => {
      const left = frame.xOf(index) + (order - series.length / 2) * width;
      const bar = {
        left,
        right: left + width,
        top: frame.yOf(Math.max(0, value)),
        bottom: frame.yOf(Math.min(0, value)),
      };
      const figure = {
        side: value < 0 ? DOWN : UP,
        gap: 1,
        size: TEXT.small,
        weight: 'bold',
      } as const;
      return [
        area(rectangle(bar, 2), { ...solid(toneOf(colour, order)), width: 1.5 }),
        chart.numbers &&
          part('numbers', label(numeral(value), [left + width / 2, frame.yOf(value)], figure)),
      ];
    }),
  );
  return finishChart('A bar chart', chart, [frame.shapes, bars]);
});
