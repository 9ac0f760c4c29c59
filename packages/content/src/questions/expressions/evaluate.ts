import {
  create,
  isAccessorNode,
  isArrayNode,
  isConditionalNode,
  isConstantNode,
  isFunctionNode,
  isOperatorNode,
  isParenthesisNode,
  isRelationalNode,
  isSymbolNode,
  parseDependencies,
  type BigNumber,
  type FactoryFunctionMap,
  type MathNode,
} from 'mathjs';
import { MATHS_FUNCTIONS, type Functions } from './maths-functions';
import * as real from './numbers';
import type { Style } from './show';
import { textFunctions } from './text-functions';
import { areEqual, asInteger, asList, asReal, asTruth, type Scope, type Value } from './values';

// mathjs only parses. The tree is walked here, so an expression can reach nothing but the
// functions named below, and its arithmetic stays exact.
const math = create({ parseDependencies } as FactoryFunctionMap, { number: 'BigNumber' });

const CONSTANTS: Scope = new Map([['pi', Math.PI]]);
const MAX_STEPS = 200_000;

const arithmetic = (operate: (a: real.Real, b: real.Real) => Value) => (a: Value, b: Value) =>
  operate(asReal(a), asReal(b));

const OPERATORS: Functions = {
  add: arithmetic(real.add),
  subtract: arithmetic(real.subtract),
  multiply: arithmetic(real.multiply),
  divide: arithmetic(real.divide),
  pow: arithmetic(real.power),
  unaryMinus: (a) => real.negate(asReal(a)),
  unaryPlus: asReal,
  smaller: arithmetic((a, b) => real.compare(a, b) < 0),
  smallerEq: arithmetic((a, b) => real.compare(a, b) <= 0),
  larger: arithmetic((a, b) => real.compare(a, b) > 0),
  largerEq: arithmetic((a, b) => real.compare(a, b) >= 0),
  equal: areEqual,
  unequal: (a, b) => !areEqual(a, b),
  not: (a) => !asTruth(a),
};

const trees = new Map<string, MathNode>();

function treeOf(expression: string): MathNode {
  const tree = trees.get(expression) ?? math.parse(expression);
  trees.set(expression, tree);
  return tree;
}

export function evaluate(expression: string, scope: Scope, style: Style): Value {
  try {
    return new Evaluation(style).valueOf(treeOf(expression), scope);
  } catch (error) {
    if (error instanceof Error) error.message += `, in «${expression}».`;
    throw error;
  }
}

/** The expression without its spaces and spare brackets, for telling whether two are the same. */
export function canonicalForm(expression: string): string {
  return treeOf(expression).toString({ parenthesis: 'auto', implicit: 'show' });
}

class Evaluation {
  private steps = 0;

  constructor(private readonly style: Style) {}

  valueOf(node: MathNode, scope: Scope): Value {
    if (++this.steps > MAX_STEPS) throw new Error('This takes too many steps');
    const of = (child: MathNode): Value => this.valueOf(child, scope);

    if (isConstantNode(node)) return constantOf(node.value);
    if (isParenthesisNode(node)) return of(node.content);
    if (isArrayNode(node)) return node.items.map(of);
    if (isConditionalNode(node))
      return of(asTruth(of(node.condition)) ? node.trueExpr : node.falseExpr);
    if (isSymbolNode(node)) {
      const value = scope.get(node.name) ?? CONSTANTS.get(node.name);
      if (value !== undefined) return value;
      throw new Error(`"${node.name}" has no value yet. Give it one in \`pick\` or \`let\``);
    }
    if (isRelationalNode(node)) {
      const values = node.params.map(of);
      return node.conditionals.every((name, at) => this.call(name, values.slice(at, at + 2)));
    }
    if (isAccessorNode(node)) {
      const places = node.index.dimensions.map((dimension) => asInteger(of(dimension)));
      return places.reduce(itemAt, of(node.object));
    }
    if (isOperatorNode(node)) {
      if (node.fn === 'and') return node.args.every((side) => asTruth(of(side)));
      if (node.fn === 'or') return node.args.some((side) => asTruth(of(side)));
      return this.call(node.fn, node.args.map(of));
    }
    if (isFunctionNode(node)) {
      const { name } = node.fn;
      const isLoop = name === 'each' || name === 'filter';
      return isLoop ? this.loop(name, node.args, scope) : this.call(name, node.args.map(of));
    }
    throw new Error('A template cannot do this. To compare, write ==');
  }

  private call(name: string, values: Value[]): Value {
    const lookUp = (table: Functions): Functions[string] | undefined =>
      Object.hasOwn(table, name) ? table[name] : undefined;
    const run = lookUp(OPERATORS) ?? lookUp(MATHS_FUNCTIONS) ?? lookUp(textFunctions(this.style));
    if (!run) throw new Error(`There is no function "${name}". To multiply, write ${name}*(…)`);
    return run(...values);
  }

  /** `each(k, list, k^2)` and `filter(k, list, k > 2)`. */
  private loop(name: 'each' | 'filter', [item, list, body]: MathNode[], scope: Scope): Value {
    if (!isSymbolNode(item) || !list || !body)
      throw new Error(`Write ${name}(k, list, expression)`);
    const values = asList(this.valueOf(list, scope));
    const run = (value: Value): Value => this.valueOf(body, new Map(scope).set(item.name, value));
    return name === 'each' ? values.map(run) : values.filter((value) => asTruth(run(value)));
  }
}

function constantOf(value: unknown): Value {
  if (typeof value === 'string' || typeof value === 'boolean') return value;
  return real.fromLiteral((value as BigNumber).toExponential());
}

/** Counts from 1, as a child does. */
function itemAt(list: Value, place: number): Value {
  const item = asList(list)[place - 1];
  if (item === undefined) throw new real.NoValueError(`This list has no item ${place}`);
  return item;
}
