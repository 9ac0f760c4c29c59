import { chartFrame } from '../axes';
import { toneOf } from '../colours';
import { numeral } from '../fields';
import { defineKind } from '../kind';
import { UP, type Point } from '../plane';
import { chartFields, finishChart, seriesOf } from '../series';
import { label, line, numbered, part, spot, TEXT } from '../shapes';

export const lineChart = defineKind(chartFields, (chart) => {
  const series = seriesOf(chart);
  const frame = chartFrame(
    chart,
    series.flatMap(({ values }) => values),
  );
  const lines = numbered('series', series, ({ values, colour }, order) => {
    const ink = toneOf(colour, order).line;
    const points = values.map((value, index): Point => [frame.xOf(index), frame.yOf(value)]);
    const figure = {
      side: UP,
      movable: true,
      size: TEXT.small,
      weight: 'bold',
      colour: ink,
    } as const;
    return [
      part('line', line(points, { stroke: ink, width: 3 })),
      numbered('point', points, (at, index) => [
        spot(at, ink),
        chart.numbers && part('numbers', label(numeral(values[index] ?? 0), at, figure)),
      ]),
    ];
  });
  return finishChart('A line chart', chart, [frame.shapes, lines]);
});
