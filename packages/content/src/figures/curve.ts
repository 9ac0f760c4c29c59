import {
  create,
  isConstantNode,
  isFunctionNode,
  isOperatorNode,
  isParenthesisNode,
  isSymbolNode,
  parseDependencies,
  type FactoryFunctionMap,
  type MathNode,
} from 'mathjs';

/** Not finite where the curve has no point. */
export type Curve = (x: number) => number;

// mathjs only parses. Unlike a template's exact arithmetic, a curve wants speed and tolerates gaps.
const math = create({ parseDependencies } as FactoryFunctionMap);

const CONSTANTS = new Map([
  ['pi', Math.PI],
  ['e', Math.E],
]);
const NAMED = [
  'sin',
  'cos',
  'tan',
  'asin',
  'acos',
  'atan',
  'sqrt',
  'cbrt',
  'abs',
  'exp',
  'log10',
  'log2',
  'floor',
  'ceil',
  'sign',
  'min',
  'max',
  'pow',
] as const;
const FUNCTIONS = new Map<string, (a: number, b: number) => number>([
  ...NAMED.map((name) => [name, Math[name].bind(Math)] as const),
  ['ln', Math.log],
  ['log', Math.log],
  ['add', (a, b) => a + b],
  ['subtract', (a, b) => a - b],
  ['multiply', (a, b) => a * b],
  ['divide', (a, b) => a / b],
  ['unaryMinus', (a) => -a],
  ['unaryPlus', (a) => a],
]);

function compile(node: MathNode): Curve {
  if (isParenthesisNode(node)) return compile(node.content);
  if (isConstantNode(node) && typeof node.value === 'number') return () => Number(node.value);
  if (isSymbolNode(node)) {
    if (node.name === 'x') return (x) => x;
    const value = CONSTANTS.get(node.name);
    if (value === undefined) throw new Error(`"${node.name}" has no value; the variable is x`);
    return () => value;
  }
  if (!isOperatorNode(node) && !isFunctionNode(node)) throw new Error('only arithmetic is allowed');
  const name = isOperatorNode(node) ? node.fn : node.fn.name;
  const operands = node.args.map(compile);
  // x(x + 1) is a product, though it reads like a call.
  const [first, second] = name === 'x' ? [(x: number) => x, ...operands] : operands;
  const run = FUNCTIONS.get(name === 'x' ? 'multiply' : name);
  if (!run || !first || operands.length > 2) throw new Error(`it cannot use "${name}"`);
  return (x) => run(first(x), second?.(x) ?? NaN);
}

export function curveOf(expression: string): Curve {
  try {
    return compile(math.parse(expression.replaceAll('−', '-')));
  } catch (cause) {
    throw new Error(`The curve "${expression}" cannot be drawn: ${(cause as Error).message}.`, {
      cause,
    });
  }
}
