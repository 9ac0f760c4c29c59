import type { MarkedToken, Token, Tokens } from 'marked';
import { parse as parseYaml } from 'yaml';
import { lexBlocks, lexInline } from './lexer';
import type { Emphasis, MarkupBlock, MarkupInline } from './model';

/** Bold, italic, `$tex$`, `:mango:` and `____` in one line. Everything else is text. */
export function parseInline(line: string): MarkupInline[] {
  return joinText(inlinesOf(lexInline(line.replace(/\s*\n\s*/g, ' ')), {}));
}

/** Each line of running text is a paragraph. Throws if a `figure` block is not YAML or JSON. */
export function parseMarkup(source: string): MarkupBlock[] {
  return (lexBlocks(source) as MarkedToken[]).flatMap(blocksOf);
}

/** The markup of a figure. */
export function figureMarkup(figure: unknown): string {
  return `\`\`\`figure\n${JSON.stringify(figure)}\n\`\`\``;
}

function blocksOf(token: MarkedToken): MarkupBlock[] {
  const cellsOf = (row: Tokens.TableCell[]): MarkupInline[][] =>
    row.map((cell) => parseInline(cell.text));
  switch (token.type) {
    case 'space':
      return [];
    case 'heading':
      return [{ type: 'heading', content: parseInline(token.text) }];
    case 'list': {
      const items = token.items.map((item) => parseInline(item.raw.trim().replace(/^\S+ +/, '')));
      return [{ type: 'list', ordered: token.ordered, items }];
    }
    case 'table':
      return [{ type: 'table', header: cellsOf(token.header), rows: token.rows.map(cellsOf) }];
    case 'code':
      return token.lang === 'figure'
        ? [{ type: 'figure', figure: parseYaml(token.text) }]
        : token.text.split('\n').map(programLine);
    default:
      return paragraphsOf(token.raw);
  }
}

/** A line of a program keeps its indentation and every character. */
function programLine(line: string): MarkupBlock {
  const text = line.replace(/^ +/, (indent) => '\u00a0'.repeat(indent.length));
  return { type: 'paragraph', content: [{ type: 'text', text }] };
}

function paragraphsOf(source: string): MarkupBlock[] {
  return source.split(/(?<!\\)\$\$((?:\\.|[^\\$])+)\$\$/s).flatMap((part, index): MarkupBlock[] => {
    const isFormula = index % 2 === 1;
    if (isFormula) return [{ type: 'math', tex: part.trim() }];
    const lines = part.split('\n').map((line) => line.trim());
    return lines.filter(Boolean).map((line) => ({ type: 'paragraph', content: parseInline(line) }));
  });
}

function inlinesOf(tokens: Token[], emphasis: Emphasis): MarkupInline[] {
  return (tokens as Tokens.Generic[]).flatMap((token): MarkupInline[] => {
    const text = token.text as string;
    switch (token.type) {
      case 'strong':
        return inlinesOf(token.tokens ?? [], { ...emphasis, bold: true });
      case 'em':
        return inlinesOf(token.tokens ?? [], { ...emphasis, italic: true });
      case 'formula':
        return [{ type: 'math', tex: text.trim(), ...emphasis }];
      case 'picture':
        return [{ type: 'picture', name: text }];
      case 'blank':
        return [{ type: 'blank' }];
      case 'escape':
      case 'codespan':
        return [{ type: 'text', text, ...emphasis }];
      default:
        return [{ type: 'text', text: token.raw, ...emphasis }];
    }
  });
}

/** Joins neighbouring runs of text that look alike. */
export function joinText<Run extends { type: string; text?: string } & Emphasis>(
  runs: Run[],
): Run[] {
  const joined: Run[] = [];
  for (const run of runs) {
    const last = joined.at(-1);
    const continues =
      last?.type === 'text' &&
      run.type === 'text' &&
      last.bold === run.bold &&
      last.italic === run.italic;
    if (continues) joined[joined.length - 1] = { ...last, text: `${last.text}${run.text}` };
    else joined.push(run);
  }
  return joined;
}
