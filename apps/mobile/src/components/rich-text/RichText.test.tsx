import type { Inline } from '@study/shared';
import { screen } from '@testing-library/react-native';
import { renderScreen } from '@/test/render';
import { RichText } from './RichText';
import { baselineMargins, wordsOf } from './words';

const text = (words: string): Inline => ({ type: 'text', text: words });
const half: Inline = {
  type: 'image',
  image: { name: 'half.svg', width: 1, height: 2, alt: 'one half' },
  depth: 0.7,
};

it('keeps a formula with the punctuation around it, and breaks only at spaces', () => {
  const words = wordsOf([text('Add ('), half, text('), then '), half, text(' more')]);
  const shown = words.map((word) =>
    word
      .map((part) => (part.type === 'text' ? part.text : '½'))
      .join('')
      .trim(),
  );
  expect(shown).toEqual(['Add', '(½),', 'then', '½', 'more']);
});

it.each([
  [0.5, 0],
  [1, 0.25],
  [2.2, 0.8],
  [2, 1.6],
])('puts the baseline of a picture %d high and %d deep on the text’s', (height, depth) => {
  const { top, bottom } = baselineMargins(height, depth);
  expect(top + height - depth - (top + height + bottom) / 2).toBeCloseTo(0.329);
  expect(Math.min(top, bottom)).toBe(0);
});

it('shows markup as text, and names each formula for screen readers', () => {
  renderScreen(
    <RichText
      value={[
        { type: 'paragraph', content: [text('<script> and 1<x')] },
        { type: 'list', ordered: true, items: [[text('First')], [half]] },
        { type: 'table', header: [[text('Lens')]], rows: [[[text('Convex')]]] },
      ]}
    />,
  );
  for (const words of ['<script> and 1<x', '2.', 'Lens', 'Convex'])
    expect(screen.getByText(words)).toBeOnTheScreen();
  expect(screen.getByLabelText('one half')).toBeOnTheScreen();
});
