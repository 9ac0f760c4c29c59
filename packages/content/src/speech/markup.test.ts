import { describe, expect, test } from 'vitest';
import { sentencesOf, speakMarkup, unspeakableIn } from './markup';

const table = (rows: string): string[][] =>
  rows
    .trim()
    .split('\n')
    .map((row) => row.split(' => ').map((cell) => cell.trim()));

describe('speakMarkup', () => {
  test.each(
    table(String.raw`
      $x^2 + 5x - 24 = 0$ => ex squared plus five ex minus twenty four equals zero
      $(x + 8)(x - 3)$ => ex plus eight, into ex minus three
      $(a + b)^2$ => eigh plus bee, whole squared
      $\frac{-b + \sqrt{D}}{2a}$ => minus bee plus root dee, whole upon two eigh
      $2\frac{1}{2} + \frac{3}{4}$ => two and a half plus three by four
      $\sin^2\theta + \tan^{-1} x$ => sine squared theeta plus tan inverse ex
      $\int_0^1 f(x)\,dx$ => integral from zero to one of eff of ex, dee ex
      $\log_{10} 1000$ => log to the base ten of one thousand
      $\angle ABC = 60^\circ$ => angle eigh bee see equals sixty degrees
      $|x| \le 3$ => mod ex, is less than or equal to three
      $2m + 3$ => two em plus three
      $\ce{2H2 + O2 -> 2H2O}$ => two aitch two plus oh two gives two aitch two oh
      $\ce{Ca(OH)2(aq)}$ => see eigh oh aitch twice aqueous
      $\ce{SO4^2-}$ => ess oh four two minus
      He adds NaCl. => He adds en eigh see el.
      $9.8\,\text{m/s}^2$ => nine point eight meters per second squared
      $5\,\mathrm{m\,s^{-1}}$ => five meters per second
      1 km at 60 km/h => one kilometer at sixty kilometers per hour
      30 m² at 25°C => thirty square meters at twenty five degrees Celsius
      ₹1,50,000 => one lakh fifty thousand rupees
      $₹2,500$ => two thousand five hundred rupees
      a ₹10 note and Rs. 1 => a ten rupee note and one rupee
      2,000,000 or 20000000 => two million or two crore
      In 1857, 1250 men => In eighteen fifty seven, one thousand two hundred fifty men
      26th January 1950 => twenty sixth January nineteen fifty
      the ratio 12:30 => the ratio twelve is to thirty
      It is 12:30. => It is twelve thirty.
      Take a mango, if a is 2. => Take a mango, if eigh is two.
      Write a plus sign. => Write a plus sign.
      A cat. A is for :red-apple:. => A cat. eigh is for red apple.
      B says /b/. => bee says buh.
      Meera's HCF is -5. => mee rah's aitch see eff is minus five.
      I am ____. => I am blank.
    `),
  )('%s', (written, spoken) => {
    expect(speakMarkup(written)).toBe(spoken);
  });

  test("prefers a lesson's own respellings, of phrases and of any script", () => {
    const pronounce = { 'Rani Durgavati': 'the queen', नमस्ते: 'num us tay' };
    expect(speakMarkup('नमस्ते, Rani Durgavati', pronounce)).toBe('num us tay, the queen');
  });

  test('leaves what it has no words for, so that the check can name it', () => {
    expect(unspeakableIn(speakMarkup('Say नमस्ते to $x \\oplus y$.'))).toEqual(['नमस्ते', '⊕']);
  });
});

describe('sentencesOf', () => {
  const captionsOf = (line: string) => sentencesOf(line).map(({ written }) => written);

  test.each(
    table(String.raw`
      $x^2 + 5x = -24$ => x² + 5x = −24
      $\frac{a + b}{2c}$ => (a + b)/(2c)
      $a_n = \sqrt{x + 1}$ => aₙ = √(x + 1)
      $\ce{H2SO4}$ => H₂SO₄
      **Meera** has ₹1,50,000 => Meera has ₹1,50,000
    `),
  )('captions %s', (markup, caption) => {
    expect(captionsOf(markup)).toEqual([caption]);
  });

  test('splits at full stops, but not after an abbreviation or inside a number', () => {
    expect(captionsOf('Dr. C. V. Raman paid Rs. 2.50. Why? $x = 1.5$ is why.')).toEqual([
      'Dr. C. V. Raman paid Rs. 2.50.',
      'Why?',
      'x = 1.5 is why.',
    ]);
  });
});
