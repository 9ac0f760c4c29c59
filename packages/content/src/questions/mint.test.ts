import { markResponse } from '@study/engine';
import { describe, expect, test } from 'vitest';
import { unplacedTemplate } from '../library/placement';
import { fillFigure, fillText } from './fill';
import { drawVariant, mintVariant } from './mint';
import { questionSourceSchema } from './source';

const NO_VALUES = { scope: new Map(), fractions: false };
const SEEDS = Array.from({ length: 40 }, (_, seed) => seed);
const sourceOf = (fields) =>
  questionSourceSchema.parse({ id: 'q', difficulty: 1, ask: 'Which?', solution: 'So.', ...fields });
const mint = (fields, seed = 1, readAloud = false) =>
  mintVariant(unplacedTemplate(sourceOf(fields), readAloud), seed);

describe('slots', () => {
  test.each([
    ['«0.1 + 0.2» «1.6e-19 * 10^19» «2^64»', '0.3 1.6 1,84,46,74,40,73,70,95,51,616'],
    ['«-3» «1947» $«-125000»$ «1/3»', '−3 1947 $-1{,}25{,}000$ $\\frac{1}{3}$'],
    ['«sqrt(49/4)» «cbrt(-27)» «8^(2/3)» «sqrt(3)*sqrt(12)» «log(1000)»', '3.5 −3 4 6 3'],
    ['«sin(30)» «cos(90)» «tan(45)» «asin(1/2)» «sin(20)^2 + cos(20)^2»', '0.5 0 1 30 1'],
    [
      '$«sin(60)», «-sqrt(72)», «2*pi/3»$',
      '$\\frac{\\sqrt{3}}{2}, -6\\sqrt{2}, \\frac{2\\pi }{3}$',
    ],
    ['«round(2.5)» «round(-2.5)» «fixed(1.005, 2)» «fixed(pi, 3)» «-7 mod 3»', '3 −3 1.01 3.142 2'],
    [
      '«hcf(12, 18)» «lcm(4, 6)» «nCr(5, 2)» «factors(12)» «isPrime(1)»',
      '6 12 10 1, 2, 3, 4, 6, 12 false',
    ],
    [
      '«median([4, 1, 3, 2])» «mode(1, 2, 2)» «sum(each(k, range(1, 4), k^2))» «[5, 6][2]»',
      '2.5 2 30 6',
    ],
    [
      "$«poly(1, -1, 0)»; «poly(-1, 0, 3, 'y')»; «terms(0, 'x', -2, 'y', 1)»$",
      '$x^{2} - x; -y^{2} + 3; -2y + 1$',
    ],
    ['$«-3»^2 + x^«12» «signed(-1)» + «paren(-4)»$', '$(-3)^2 + x^{12} - 1 + (-4)$'],
    [
      '$«mixed(-7/2)», «frac(6, 8)», «sci(0.0045)», «primePowers(18)»$',
      '$-3\\frac{1}{2}, \\frac{6}{8}, 4.5 \\times 10^{-3}, 2 \\times 3^{2}$',
    ],
    [
      "«plural(1, 'pen')», «plural(2, 'mango', 'mangoes')», «rupees(1250.5)»",
      '1 pen, 2 mangoes, ₹1,250.50',
    ],
    [
      '«words(100021)» «ordinal(12)» «roman(1949)» «time(7, 5)»',
      'one lakh twenty-one 12th MCMXLIX 7:05',
    ],
  ])('%s', (text, filled) => expect(fillText(text, NO_VALUES)).toBe(filled));

  test('a whole slot in a figure becomes its value', () => {
    const figure = JSON.stringify({ chart: { values: '«[1, 1/2]»', title: '«20000» m' } });
    expect(JSON.parse(fillFigure(figure, NO_VALUES))).toEqual({
      chart: { values: [1, 0.5], title: '20000 m' },
    });
  });

  test.each([
    ['evaluate("1")', /no function/],
    ['constructor(1)', /no function/],
    ['[1].length', /number belongs/],
    ['a = 1', /cannot do this/],
    ['9^9^9', /digits/],
    ['range(1, 10^9)', /holds up to/],
  ])('refuses %s', (expression, message) => {
    expect(() => fillText(`«${expression}»`, NO_VALUES)).toThrow(message);
  });
});

describe('variants', () => {
  test('values keep to their ranges, rows and conditions', () => {
    const source = sourceOf({
      pick: {
        'a b': '-2..2 except 0',
        c: 'a..5 step 0.5',
        'n m n2 m2': [
          [1, 10],
          [2, 20],
        ],
      },
      where: ['a + b != 0'],
      answer: 'a',
    });
    for (const seed of SEEDS) {
      const { scope } = drawVariant(source, seed).filling;
      const [a, b, c, n, m, n2] = [...scope.values()].map(Number);
      expect([a, b, a - b, a + b, n - n2]).not.toContain(0);
      expect([c >= a && c <= 5, Number.isInteger(c * 2), m]).toEqual([true, true, n * 10]);
    }
  });

  test('a typed key is rounded as asked, and a slip that equals it is dropped', () => {
    const slips = {
      'a/3 + 0.001': 'Very near.',
      '1/(a - 2)': 'No value.',
      'a*3': 'Divide instead.',
    };
    expect(mint({ pick: { a: [2] }, answer: 'a/3', decimals: 2, unit: 'm', slips })).toMatchObject({
      answerKey: '0.67',
      form: { decimals: 2, unit: 'm' },
      slips: [{ response: '6.00', why: 'Divide instead.' }],
    });
  });

  test('options are distinct and shuffled, with the key and slips following them', () => {
    const slips = [{ 'a*2': 'That doubles.' }, 'a', 'a^3'];
    const rows = SEEDS.map((seed) =>
      mint(
        { pick: { a: '1..20' }, ask: '«a»', answer: 'a^2', unit: 'cm', choose: true, slips },
        seed,
      ),
    );
    for (const row of rows) {
      expect(new Set(row.options).size).toBe(4);
      expect(row.options[row.answerKey]).toBe(`${row.stem ** 2} cm`);
      expect(row.options[row.slips[0].response]).toBe(`${row.stem * 2} cm`);
      expect(markResponse(row, row.answerKey)).toBe('correct');
    }
    expect(new Set(rows.map(({ answerKey }) => answerKey)).size).toBe(4);
    expect(new Set(rows.map(({ id }) => id)).size).toBe(new Set(rows.map(({ stem }) => stem)).size);
  });

  test('says why a template cannot be drawn', () => {
    expect(() => mint({ pick: { a: '1..3' }, where: 'a > 5', answer: 'a' })).toThrow(/where/);
    expect(() => mint({ pick: { a: [2] }, answer: 'sqrt(a)' })).toThrow(/decimals/);
  });

  test('what is read aloud gives no answer away', () => {
    const spoken = (fields) => mint({ pick: { n: [3] }, ...fields }, 1, true).spoken;
    expect(spoken({ ask: "How many?\n«repeat(':mango:', n)»", answer: 'n' }).stem).toBe(
      'How many?',
    );
    expect(spoken({ ask: 'Tap the mango.', right: ':mango:', wrong: [':dog:'] }).options).toEqual([
      '',
      '',
    ]);
    expect(
      spoken({ ask: 'Which is a fruit?', right: ':mango:', wrong: [':dog:'] }).options.toSorted(),
    ).toEqual(['dog', 'mango']);
  });
});
