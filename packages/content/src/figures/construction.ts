import { z } from 'zod';
import { number, point } from './fields';
import { between, direction, dot, heading, minus, move, normal, type Point } from './plane';

// Named points, given outright or constructed from earlier ones. Here y runs up, as in a textbook.

const NAME = /[A-Za-z]\d?'?/g;

/** Point names run together, as in `AB` or `A'B'C'`. */
export const names = (least: number, most = least): z.ZodString =>
  z
    .string()
    .regex(
      new RegExp(`^(${NAME.source}){${least},${most}}$`),
      `Expected ${least === most ? least : `${least} or more`} point name(s), such as ${'ABC'.slice(0, least)}`,
    );

export const construction = z.union(
  [
    point,
    z.strictObject({ on: names(2), at: number.default(0.5) }),
    z.strictObject({ from: names(1), angle: number, length: number }),
    z.strictObject({ cross: z.tuple([names(2), names(2)]) }),
    z.strictObject({ foot: names(1), on: names(2) }),
  ],
  'Expected [x, y], { on, at }, { from, angle, length }, { cross } or { foot, on }',
);
type Construction = z.output<typeof construction>;

/** Looks up a run of names. Its schema has made sure that there are as many as are taken. */
export type Lookup = (run: string) => [Point, Point, Point, ...Point[]];

export function lookupIn(points: Map<string, Point>): Lookup {
  return (run) =>
    (run.match(NAME) ?? []).map((name) => {
      const found = points.get(name);
      if (!found)
        throw new Error(
          `${run} needs the point ${name}. List it under points, before any that uses it.`,
        );
      return found;
    }) as ReturnType<Lookup>;
}

function build(rule: Construction, find: Lookup): Point {
  if (Array.isArray(rule)) return rule;
  if ('from' in rule) return move(find(rule.from)[0], heading(-rule.angle), rule.length);
  if ('cross' in rule) {
    const [[a, b], [c, d]] = [find(rule.cross[0]), find(rule.cross[1])];
    const across = normal(direction(c, d));
    const closing = dot(minus(b, a), across);
    if (Math.abs(closing) < 1e-9)
      throw new Error(`${rule.cross.join(' and ')} are parallel and never cross.`);
    return between(a, b, dot(minus(c, a), across) / closing);
  }
  const [a, b] = find(rule.on);
  if ('at' in rule) return between(a, b, rule.at);
  return move(a, direction(a, b), dot(minus(find(rule.foot)[0], a), direction(a, b)));
}

export function construct(rules: Record<string, Construction>): Map<string, Point> {
  const points = new Map<string, Point>();
  for (const [name, rule] of Object.entries(rules)) points.set(name, build(rule, lookupIn(points)));
  return points;
}
