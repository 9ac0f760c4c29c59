import type { Inline, RichImage, RichText } from '@study/shared';

/** Every piece of a rich text, in reading order. */
function piecesOf(text: RichText): Inline[][] {
  return text.flatMap((block): Inline[][] => {
    if (block.type === 'image') return [[{ type: 'image', image: block.image, depth: 0 }]];
    if (block.type === 'list') return block.items;
    return block.type === 'table' ? [...block.header, ...block.rows.flat()] : [block.content];
  });
}

export function imagesIn(text: RichText): RichImage[] {
  return piecesOf(text)
    .flat()
    .flatMap((inline) => (inline.type === 'image' ? [inline.image] : []));
}

/** The text as it can be said aloud, with each picture put in words. */
export function wordsIn(text: RichText): string {
  return piecesOf(text)
    .map((line) =>
      line.map((inline) => (inline.type === 'text' ? inline.text : inline.image.alt)).join(''),
    )
    .join(' ');
}
