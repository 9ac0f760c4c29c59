import { readFileSync } from 'node:fs';
import { isMap, isNode, isPair, isScalar, isSeq, parseDocument, visit, type Document } from 'yaml';
import type { z } from 'zod';
import { LibraryError, type Problem, type ValuePath } from './problem';

export interface SourceFile<Data> {
  /** Its path below its shelf, without `.yaml`. */
  id: string;
  path: string;
  data: Data;
  /** A problem on the line of the value at `at`, or of the nearest value that holds it. */
  problem(at: ValuePath, message: string): Problem;
}

const QUOTING =
  'Put text in single quotes, or in a | block, if it holds ": " or " #", starts with a symbol, ' +
  'or holds a comma inside [ ] or { }.';

/** Throws a `LibraryError` with all that is wrong with the file's YAML, or else its schema. */
export function readSourceFile<Data>(
  id: string,
  path: string,
  schema: z.ZodType<Data>,
): SourceFile<Data> {
  const source = readFileSync(path, 'utf8');
  const lineAt = (offset: number): number => source.slice(0, offset).split('\n').length;

  // Parsed again at the first problem, so that a sound library keeps no syntax trees in memory.
  let located: Document | undefined;
  const problem = (at: ValuePath, message: string): Problem => {
    located ??= parseDocument(source);
    return { file: path, line: lineAt(offsetOf(located.contents, at)), message };
  };

  const document = parseDocument(source, { prettyErrors: false });
  // One slip of syntax sets off many more, so only the first is worth reading.
  const [fault] = [...document.errors, ...document.warnings, ...keepAsWritten(document)];
  if (fault) {
    const message = `${fault.message}. ${fault.code === 'DUPLICATE_KEY' ? 'Remove one.' : QUOTING}`;
    throw new LibraryError([{ file: path, line: lineAt(fault.pos[0]), message }]);
  }

  const parsed = schema.safeParse(document.toJS(), { error: explainIssue });
  if (parsed.success) return { id, path, data: parsed.data, problem };
  throw new LibraryError(
    parsed.error.issues.map((issue) => {
      const at = issue.code === 'unrecognized_keys' ? [...issue.path, ...issue.keys] : issue.path;
      const key = issue.path.findLast((part) => typeof part === 'string');
      return problem(at, key ? `${key}: ${issue.message}` : issue.message);
    }),
  );
}

/**
 * YAML would show a child `2.50` as 2.5 and `True` as true, so these stay text. Returns the places
 * where it would silently lose text.
 */
function keepAsWritten(document: Document): { message: string; code: string; pos: [number] }[] {
  const faults: ReturnType<typeof keepAsWritten> = [];
  const fault = (message: string, offset = 0): void => {
    faults.push({ message, code: 'LOST_TEXT', pos: [offset] });
  };
  visit(document, {
    Alias: (_, alias) => {
      if (!alias.resolve(document)) fault('Text starts with *', alias.range?.[0]);
    },
    Scalar(_, scalar, ancestors) {
      if (scalar.type === 'PLAIN' && /^\S/.test(scalar.comment ?? '')) {
        fault('A # cuts this text short', scalar.range?.[0]);
      }
      const { value, source } = scalar;
      if (typeof value !== 'number' && typeof value !== 'boolean') return;
      const inFigure = ancestors.some((node) => isPair(node) && String(node.key) === 'figure');
      if (!inFigure && String(value) !== source) scalar.value = source;
    },
  });
  return faults;
}

function explainIssue(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.code === 'unrecognized_keys') {
    return `Unknown key "${issue.keys.join('", "')}". Check its spelling and indentation. ${QUOTING}`;
  }
  if (issue.code !== 'invalid_type' && issue.code !== 'invalid_union') return undefined;
  if (issue.input === undefined) return 'This is missing. Add it.';
  const wantsText = issue.code === 'invalid_union' || issue.expected === 'string';
  return wantsText ? `This is not what belongs here. ${QUOTING}` : undefined;
}

function offsetOf(node: unknown, [key, ...rest]: ValuePath, fallback = 0): number {
  const startOf = (part: unknown): number => (isNode(part) && part.range?.[0]) || fallback;
  if (key === undefined || !(isMap(node) || isSeq(node))) return fallback;
  // A schema may turn a map into a list of its entries, so a number also counts a map's entries.
  const child: unknown =
    typeof key === 'number'
      ? node.items[key]
      : node.items.find((item) => isPair(item) && isScalar(item.key) && item.key.source === key);
  return isPair(child)
    ? offsetOf(child.value, rest, startOf(child.key))
    : offsetOf(child, rest, startOf(child));
}
