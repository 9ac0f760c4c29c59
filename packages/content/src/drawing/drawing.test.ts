import { expect, it } from 'vitest';
import { layoutText, pictureProblem, typesetFormula } from '.';

it('measures how far a formula hangs below the baseline', () => {
  expect(typesetFormula('x').depth).toBeLessThan(0.05);
  expect(typesetFormula('\\frac{1}{2}', { display: true }).depth).toBeGreaterThan(0.6);
  expect(typesetFormula('\\frac{1}{2}').mathml.findNodes('mfrac')).toHaveLength(1);
});

it.each(['\\ce{2H2 + O2 -> 2H2O}', '₹500 + \\text{₹5}'])('typesets %s', (tex) => {
  expect(typesetFormula(tex).width).toBeGreaterThan(3);
});

it('names the fault in a formula', () => {
  expect(() => typesetFormula('\\frac{1}{')).toThrow(/Missing close brace/);
  expect(() => typesetFormula('\\def\\x{1}')).toThrow(/Undefined control sequence \\def/);
});

it('wraps words, formulae and pictures within the width', () => {
  const markup = 'Meera has **three** :mango: and $x^2 + 1$ friends to share them with.';
  const layout = layoutText(markup, { size: 20, maxWidth: 200 });
  expect(layout.width).toBeLessThanOrEqual(200);
  expect(layout.lineCount).toBeGreaterThan(2);
  expect(layoutText(markup, { size: 20 }).lineCount).toBe(1);
});

it('suggests pictures with near names', () => {
  expect(pictureProblem('mango')).toBeUndefined();
  expect(pictureProblem('mangoe')).toMatch(/Near names: mango,/);
});
