// Markup is what writers and editors type: a small part of Markdown, with TeX and pictures.

export interface Emphasis {
  bold?: true;
  italic?: true;
}

export type MarkupInline =
  | ({ type: 'text'; text: string } & Emphasis)
  | ({ type: 'math'; tex: string } & Emphasis)
  | { type: 'picture'; name: string }
  /** A gap for the child to fill. */
  | { type: 'blank' };

export type MarkupBlock =
  | { type: 'paragraph'; content: MarkupInline[] }
  | { type: 'heading'; content: MarkupInline[] }
  | { type: 'list'; ordered: boolean; items: MarkupInline[][] }
  | { type: 'table'; header: MarkupInline[][]; rows: MarkupInline[][][] }
  /** A formula on a line of its own. */
  | { type: 'math'; tex: string }
  /** As written: `figureSchema` has yet to check it. */
  | { type: 'figure'; figure: unknown };

/** Every run of text in a block: the paragraph itself, a list's items or a table's cells. */
export function linesOf(block: MarkupBlock): MarkupInline[][] {
  switch (block.type) {
    case 'paragraph':
    case 'heading':
      return [block.content];
    case 'list':
      return block.items;
    case 'table':
      return [...block.header, ...block.rows.flat()];
    case 'math':
    case 'figure':
      return [];
  }
}
