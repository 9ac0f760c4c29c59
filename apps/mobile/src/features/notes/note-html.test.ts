import type { Block, Inline } from '@study/shared';
import { noteHtml } from './note-html';

const line: Inline[] = [{ type: 'text', text: '1<x & <script>' }];
const image = { name: 'half.webp', width: 2, height: 1, alt: '"half" <b>' };

test.each<Block>([
  { type: 'paragraph', content: line },
  { type: 'heading', content: line },
  { type: 'list', ordered: true, items: [line] },
  { type: 'table', header: [line], rows: [[line]] },
])('signs and tags in a $type stay text', (block) => {
  const html = noteHtml([block], 17, {});
  expect(html).toContain('1&#60;x &#38; &#60;script&#62;');
  expect(html).not.toContain('<script');
});

test('a picture is carried in the page, or else put in words', () => {
  const body: Block[] = [{ type: 'image', image }];
  const words = '&#34;half&#34; &#60;b&#62;';
  expect(noteHtml(body, 17, { 'half.webp': 'data:,' })).toContain(`src="data:," alt="${words}"`);
  expect(noteHtml(body, 17, {})).toContain(`<i>${words}</i>`);
});
