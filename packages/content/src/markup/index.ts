export { linesOf, type Emphasis, type MarkupBlock, type MarkupInline } from './model';
export { figureMarkup, joinText, parseInline, parseMarkup } from './parse';
