import { describe, expect, it } from 'vitest';
import { figureMarkup, parseInline, parseMarkup } from './parse';

const text = (value, emphasis = {}) => ({ type: 'text', text: value, ...emphasis });
const paragraph = (...content) => ({ type: 'paragraph', content });

describe('parseInline', () => {
  it('reads emphasis, formulae, pictures and blanks', () => {
    expect(parseInline('**Find $a*b$** in *this* :red-apple::mango: ____.')).toEqual([
      text('Find ', { bold: true }),
      { type: 'math', tex: 'a*b', bold: true },
      text(' in '),
      text('this', { italic: true }),
      text(' '),
      { type: 'picture', name: 'red-apple' },
      { type: 'picture', name: 'mango' },
      text(' '),
      { type: 'blank' },
      text('.'),
    ]);
  });

  it('keeps a star in a formula from closing an emphasis', () => {
    expect(parseInline('*see $a*b$*')).toEqual([
      text('see ', { italic: true }),
      { type: 'math', tex: 'a*b', italic: true },
    ]);
  });

  it('takes code and escapes literally', () => {
    expect(parseInline('`a*b*c` costs \\$5')).toEqual([text('a*b*c costs $5')]);
  });
});

describe('parseMarkup', () => {
  it.each([
    '1<x and y>2 & z',
    '<script>alert(1)</script>',
    '[a](b) www.example.com &amp; &#65;',
    'Sides 3:4:5, a:b:c and ab:bc:ca at 10:30:15',
    '3*4*5 and c_t and b_g',
    '>',
    '+',
    '-',
    '#',
    '---',
    '1947. That was the year.',
    '- 3',
  ])('leaves %s as text', (source) => {
    expect(parseMarkup(source)).toEqual([paragraph(text(source))]);
  });

  it('starts a new line at a single newline, and lifts out displayed formulae', () => {
    expect(parseMarkup('One\nTwo $$x^2$$ three')).toEqual([
      paragraph(text('One')),
      paragraph(text('Two')),
      { type: 'math', tex: 'x^2' },
      paragraph(text('three')),
    ]);
  });

  it('ends a list or a table at its last line', () => {
    const source = '## Rules\nThus:\n1. a\n2. b\nSo\n| x | y |\n|---|---|\n| 1 | $2$ |\nDone';
    expect(parseMarkup(source)).toEqual([
      { type: 'heading', content: [text('Rules')] },
      paragraph(text('Thus:')),
      { type: 'list', ordered: true, items: [[text('a')], [text('b')]] },
      paragraph(text('So')),
      {
        type: 'table',
        header: [[text('x')], [text('y')]],
        rows: [[[text('1')], [{ type: 'math', tex: '2' }]]],
      },
      paragraph(text('Done')),
    ]);
  });

  it('reads a figure as JSON or YAML', () => {
    const figure = { clock: { time: '3:30' } };
    const expected = [paragraph(text('Look')), { type: 'figure', figure }];
    expect(parseMarkup(`Look\n${figureMarkup(figure)}`)).toEqual(expected);
    expect(parseMarkup('Look\n```figure\nclock: { time: "3:30" }\n```')).toEqual(expected);
  });
});
