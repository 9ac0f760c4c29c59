import { loadImage } from '@napi-rs/canvas';
import { questionSchema } from '@study/shared';
import { expect, test } from 'vitest';
import { sampleQuestions } from '../library';
import { exampleTopic } from '../library/test/folder';
import { topicSourceSchema } from '../library/topic';
import { finishQuestion, renderImage, typeset } from '.';

const runsOf = (tex) => typeset(`$${tex}$`).richText[0].content;

test.each([
  ['x^2-5x+6=0', 'x² − 5x + 6 = 0'],
  ['-3(-x+2)', '−3(−x + 2)'],
  ['\\sin^2 30^\\circ', 'sin² 30°'],
  ['a_n=(2,-3)', 'aₙ = (2, −3)'],
  ['1,50,000\\times10^{-3}', '1,50,000 × 10⁻³'],
  ['\\ce{SO4^2-}', 'SO₄²⁻'],
  ['\\angle A=5\\text{ cm}^2', '∠A = 5 cm²'],
])('%s needs no image, and does not break', (tex, text) => {
  expect(
    runsOf(tex)
      .map((run) => run.text)
      .join(''),
  ).toBe(text.replaceAll(' ', '\u00a0'));
});

test('only variables are italic', () => {
  expect(runsOf('2x')).toEqual([
    { type: 'text', text: '2' },
    { type: 'text', text: 'x', italic: true },
  ]);
});

test.each([
  '\\frac{3}{4}',
  '\\sqrt{2}',
  'x^{y^2}',
  'x^{2^3}',
  '\\vec{a}',
  '\\mathbb{R}',
  '\\int x\\,dx',
  '\\ce{^{14}_6C}',
])('%s is drawn', (tex) => {
  expect(runsOf(tex).map(({ type }) => type)).toEqual(['image']);
});

test('a long drawn formula can wrap at its equals signs', () => {
  const runs = runsOf(
    '\\frac{100}{3} + \\frac{200x}{5} + 44 = \\frac{1000}{3} + \\frac{200}{5} = 12',
  );
  expect(runs.map(({ type }) => type)).toEqual(['image', 'text', 'image', 'text']);
});

test.each(['$$\\frac{3}{4}$$', '```figure\nnumber-line: { to: 10 }\n```'])(
  '%j renders sharp, small and in its stated shape',
  async (markup) => {
    const { richText, images } = typeset(`${markup}\n\n${markup}`);
    const { image } = richText[0];
    expect(images.map(({ name }) => name)).toEqual([image.name]);
    const bytes = await renderImage(JSON.parse(JSON.stringify(images[0].source)));
    const { width, height } = await loadImage(bytes);
    expect(width / image.width).toBeGreaterThan(47);
    expect(width / height / (image.width / image.height)).toBeCloseTo(1, 1);
    expect(bytes.length).toBeLessThan(10_000);
  },
);

test('a finished question meets the contract', () => {
  const rows = sampleQuestions(topicSourceSchema.parse(exampleTopic()), 20, 1);
  const questions = rows.map((row) => finishQuestion(row).question);
  expect(questionSchema.array().min(10).parse(questions)).toEqual(questions);
});
