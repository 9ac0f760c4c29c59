import { Lexer, Marked, Tokenizer, type Token, type TokenizerExtension, type Tokens } from 'marked';

const FORMULA = /\$\$((?:\\.|[^\\$])+)\$\$|\$((?:\\.|[^\\$\n])+)\$/s;
const PICTURE = /:([a-z][a-z0-9]+(?:-[a-z0-9]+)*):/;
const BLANK = /_{3,}/;

// Markdown lets a list or a table swallow the line after it. Here that line starts afresh.
const LIST_LINES = /^(?:(?:[-*] +\S.*(?:\n|$)){2,}|1\. +\S.*(?:\n\d+\. +\S.*)+\n?)/;
const TABLE_LINES = /^(?:.*\|.*(?:\n|$))+/;

/** Markdown less all that would turn a child's `<`, `>`, `[a](b)` or `---` into something else. */
class MarkupTokenizer extends Tokenizer {
  override blockquote = (): undefined => undefined;
  override code = (): undefined => undefined;
  override def = (): undefined => undefined;
  override hr = (): undefined => undefined;
  override html = (): undefined => undefined;
  override lheading = (): undefined => undefined;
  override autolink = (): undefined => undefined;
  override del = (): undefined => undefined;
  override link = (): undefined => undefined;
  override reflink = (): undefined => undefined;
  override tag = (): undefined => undefined;
  override url = (): undefined => undefined;

  override heading(source: string): Tokens.Heading | undefined {
    return /^#+ +\S/.test(source) ? super.heading(source) : undefined;
  }

  override list(source: string): Tokens.List | undefined {
    const lines = LIST_LINES.exec(source);
    return lines ? super.list(lines[0]) : undefined;
  }

  override table(source: string): Tokens.Table | undefined {
    const lines = TABLE_LINES.exec(source);
    return lines ? super.table(lines[0]) : undefined;
  }

  override emStrong(
    source: string,
    masked: string,
    before = '',
  ): ReturnType<Tokenizer['emStrong']> {
    const isProduct = /\d/.test(before) && /^\*\d/.test(source);
    return source.startsWith('*') && !isProduct
      ? super.emStrong(source, masked, before)
      : undefined;
  }
}

function inlineToken(type: string, pattern: RegExp, notAfter?: RegExp): TokenizerExtension {
  const atStart = new RegExp(`^(?:${pattern.source})`, pattern.flags);
  return {
    name: type,
    level: 'inline',
    start: (source) => pattern.exec(source)?.index,
    tokenizer(source, before) {
      const match = atStart.exec(source);
      if (!match || notAfter?.test(before.at(-1)?.raw ?? '')) return undefined;
      return { type, raw: match[0], text: match[1] ?? match[2] };
    },
  };
}

const { defaults } = new Marked({
  extensions: [
    inlineToken('formula', FORMULA),
    // The middle of a ratio such as ab:bc:ca is no picture.
    inlineToken('picture', PICTURE, /[\p{L}\d]$/u),
    inlineToken('blank', BLANK),
  ],
  hooks: {
    // A star inside a formula closes no emphasis.
    emStrongMask: (source) =>
      source.replace(new RegExp(FORMULA, 'gs'), (formula) => formula.replaceAll('*', 'a')),
  },
});

const newLexer = (): Lexer => new Lexer({ ...defaults, tokenizer: new MarkupTokenizer() });

export const lexBlocks = (source: string): Token[] => newLexer().lex(source);
export const lexInline = (source: string): Token[] => newLexer().inlineTokens(source);
