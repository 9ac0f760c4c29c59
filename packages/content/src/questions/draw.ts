import { shuffle, type Random } from '@study/engine';
import { countSteps } from './expressions/maths-functions';
import { fromLiteral, NoValueError } from './expressions/numbers';
import { areEqual, asExact, asList, type Value } from './expressions/values';
import { fillText, holds, valueOf, withValue, type Filling } from './fill';
import type { Choice, QuestionSource } from './source';
import { NUMBER_LITERAL } from './source-rules';

const RANGE = /^(?:(\w+) of )?(.+?)\.\.(.+?)(?: step (.+?))?(?: except (.+))?$/;
const MAX_DRAWN = 100;
const TRIES_FOR_ONE_VALUE = 100;

/** One draw of a template's `pick` and `let`. Throws a `NoValueError` if `where` refuses it. */
export function drawValues(source: QuestionSource, random: Random): Filling {
  let filling: Filling = {
    scope: new Map(),
    fractions: Boolean(source.fractions ?? source.lowest),
  };
  for (const { names, from } of source.pick ?? []) {
    const values =
      typeof from === 'string'
        ? drawFromRange(from, names.length, filling, random)
        : drawFromList(from, names.length, random).map((choice) => valueOfChoice(choice, filling));
    values.forEach((value, at) => (filling = withValue(filling, names[at] ?? '', value)));
  }
  for (const { name, expression } of source.let ?? []) {
    filling = withValue(filling, name, valueOf(expression, filling));
  }
  if (source.where && !holds(source.where, filling)) {
    throw new NoValueError(`\`where\` refuses the values, at «${source.where}».`);
  }
  return filling;
}

/** Several names get different values. `5 of 1..9` gives each name a list, which may repeat. */
function drawFromRange(range: string, count: number, filling: Filling, random: Random): Value[] {
  const [, length, from, to, step = '1', except = ''] = RANGE.exec(range) ?? [];
  if (!from || !to) {
    throw new Error(
      `"${range}" is not a range such as 1..9 or a [list]. Put a formula in \`let\`.`,
    );
  }
  const exact = (expression: string): ReturnType<typeof asExact> =>
    asExact(valueOf(expression, filling));
  const [first, stride] = [exact(from), exact(step)];
  const size = countSteps(first, exact(to), stride);
  const barred = asList(valueOf(`[${except}]`, filling));

  const drawOne = (taken: Value[]): Value => {
    for (let tries = 0; size > 0 && tries < TRIES_FOR_ONE_VALUE; tries++) {
      const value = first.add(stride.mul(Math.floor(random() * size)));
      if (![...barred, ...taken].some((other) => areEqual(other, value))) return value;
    }
    throw new NoValueError(`The range ${range} has too few values.`);
  };
  const drawList = (items: number): Value[] => {
    if (items > MAX_DRAWN) throw new Error(`Draw up to ${MAX_DRAWN} values for a list.`);
    return Array.from({ length: items }, () => drawOne([]));
  };
  const values: Value[] = [];
  while (values.length < count)
    values.push(length ? drawList(Number(exact(length))) : drawOne(values));
  return values;
}

/** One name gets a whole item. Several share out one row, and then further, different rows. */
function drawFromList(list: Choice[], count: number, random: Random): Choice[] {
  if (count === 1) return shuffle(list, random).slice(0, 1);
  const rows = list.map((item) => (Array.isArray(item) ? item : [item]));
  const width = rows[0]?.length ?? 1;
  if (
    rows.some((row) => row.length !== width) ||
    count % width !== 0 ||
    count > rows.length * width
  ) {
    throw new Error(
      `These ${count} names do not fit their rows. Give every row one value for each name.`,
    );
  }
  return shuffle(rows, random).flat().slice(0, count);
}

function valueOfChoice(choice: Choice, filling: Filling): Value {
  if (Array.isArray(choice)) return choice.map((item) => valueOfChoice(item, filling));
  return NUMBER_LITERAL.test(choice) ? fromLiteral(choice) : fillText(choice, filling);
}
