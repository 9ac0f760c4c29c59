import type { Block, Inline, RichImage } from '@study/shared';
import { color, space, typography } from '@/theme';

/** Data URIs by picture name. A picture without one shows its words. */
export type PictureData = Record<string, string | undefined>;

const { reading, heading } = typography;
const STYLES = `
  body { margin: 0; display: flow-root; color: ${color.ink}; background: ${color.white};
    font-family: ui-rounded, system-ui, sans-serif; overflow-wrap: break-word;
    line-height: ${reading.lineHeight / reading.fontSize}; -webkit-text-size-adjust: none; }
  body > * { margin: 0; }
  body > * + * { margin-top: ${space.gap}px; }
  h2 { font-size: ${heading.fontSize / reading.fontSize}em; }
  ul, ol { padding-left: 1.5em; }
  li + li { margin-top: ${space.sm}px; }
  li::marker { color: ${color.teal}; }
  img { max-width: 100%; }
  figure { text-align: center; }
  section { overflow-x: auto; }
  table { min-width: 100%; border-collapse: collapse; }
  table img { max-width: none; }
  th, td { padding: ${space.sm}px; border: 1px solid ${color.hairline}; text-align: left; }
  th { background: ${color.skyTint}; }
`;

const escaped = (text: string): string =>
  text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
const tag = (name: string, ...inner: string[]): string => `<${name}>${inner.join('')}</${name}>`;

function imageHtml(image: RichImage, depth: number, pictures: PictureData): string {
  const data = pictures[image.name];
  if (!data) return tag('i', escaped(image.alt));
  const style = `width:${image.width}em;vertical-align:${-depth}em`;
  return `<img src="${escaped(data)}" alt="${escaped(image.alt)}" style="${style}">`;
}

function inlineHtml(inline: Inline, pictures: PictureData): string {
  if (inline.type === 'image') return imageHtml(inline.image, inline.depth, pictures);
  const text = inline.italic ? tag('em', escaped(inline.text)) : escaped(inline.text);
  return inline.bold ? tag('strong', text) : text;
}

function blockHtml(block: Block, pictures: PictureData): string {
  const line = (name: string, content: Inline[]): string =>
    tag(name, ...content.map((inline) => inlineHtml(inline, pictures)));
  const row = (name: string, cells: Inline[][]): string =>
    tag('tr', ...cells.map((cell) => line(name, cell)));

  switch (block.type) {
    case 'paragraph':
      return line('p', block.content);
    case 'heading':
      return line('h2', block.content);
    case 'list':
      return tag(block.ordered ? 'ol' : 'ul', ...block.items.map((item) => line('li', item)));
    case 'table': {
      const rows = block.rows.map((cells) => row('td', cells));
      return tag('section', tag('table', row('th', block.header), ...rows));
    }
    case 'image':
      return tag('figure', imageHtml(block.image, 0, pictures));
  }
}

/** A page that holds all it needs. Its policy lets it fetch nothing and run no script of its own. */
export function noteHtml(body: Block[], fontSize: number, pictures: PictureData): string {
  return [
    '<!doctype html><meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">',
    `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">`,
    tag('style', STYLES, `body { font-size: ${fontSize}px; }`),
    tag('body', ...body.map((block) => blockHtml(block, pictures))),
  ].join('');
}
