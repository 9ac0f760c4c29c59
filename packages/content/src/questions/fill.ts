import { evaluate } from './expressions/evaluate';
import type { Setting } from './expressions/number-text';
import { show } from './expressions/show';
import { bracketed } from './expressions/text-functions';
import { asTruth, isReal, type Scope, type Value } from './expressions/values';

export interface Filling {
  scope: Scope;
  fractions: boolean;
}

/** A slot, or a mark that changes how a value must be written: a fence, or a dollar sign. */
const SLOT_OR_MARK = /«([^«»]*)»|```figure|```|\\\$|\$\$?/g;
const WHOLE_SLOT = /^«([^«»]*)»$/;

/** Puts the value of each `«expression»` into markup, written to suit its place. */
export function fillText(text: string, filling: Filling, start: Setting = 'text'): string {
  let outside = start;
  let inFormula = false;
  return text.replace(SLOT_OR_MARK, (match, expression: string | undefined, offset: number) => {
    if (match.startsWith('$')) inFormula = !inFormula;
    if (match.startsWith('```')) outside = match === '```' ? start : 'data';
    if (expression === undefined) return match;

    const style = { setting: inFormula ? 'tex' : outside, fractions: filling.fractions } as const;
    const value = evaluate(expression, filling.scope, style);
    const shown = show(value, style);
    if (!inFormula) return shown;
    if (/[_^]/.test(text.charAt(offset - 1))) return `{${shown}}`;
    // Unbracketed, a power would bind tighter than the value's own sign or fraction bar.
    const isBase = isReal(value) && text.charAt(offset + match.length) === '^';
    return isBase && /[-\\]/.test(shown) ? bracketed(shown) : shown;
  });
}

/** In a figure, a string that is one whole slot becomes the number or list itself. */
export function fillFigure(json: string, filling: Filling): string {
  const style = { setting: 'data', fractions: filling.fractions } as const;
  const dataOf = (value: Value): unknown => {
    if (Array.isArray(value)) return value.map(dataOf);
    if (isReal(value)) return Number(value);
    return typeof value === 'boolean' ? value : show(value, style);
  };
  const fill = (part: unknown): unknown => {
    if (typeof part === 'string') {
      const expression = WHOLE_SLOT.exec(part)?.[1];
      return expression
        ? dataOf(evaluate(expression, filling.scope, style))
        : fillText(part, filling, 'data');
    }
    if (Array.isArray(part)) return part.map(fill);
    if (typeof part !== 'object' || part === null) return part;
    return Object.fromEntries(
      Object.entries(part).map(([key, value]) => [fillText(key, filling, 'data'), fill(value)]),
    );
  };
  return JSON.stringify(fill(JSON.parse(json)));
}

export function valueOf(expression: string, { scope, fractions }: Filling): Value {
  return evaluate(expression, scope, { setting: 'text', fractions });
}

/** Whether a condition, or each of a list of them, is true. */
export function holds(condition: string, filling: Filling): boolean {
  return [valueOf(condition, filling)].flat().every(asTruth);
}

export function withValue(filling: Filling, name: string, value: Value): Filling {
  return { ...filling, scope: new Map(filling.scope).set(name, value) };
}
