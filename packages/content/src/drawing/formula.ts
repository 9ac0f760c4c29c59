import type { LiteElement } from 'mathjax-full/js/adaptors/lite/Element.js';
import { liteAdaptor } from 'mathjax-full/js/adaptors/liteAdaptor.js';
import { STATE } from 'mathjax-full/js/core/MathItem.js';
import { TEXCLASS, type MmlNode } from 'mathjax-full/js/core/MmlTree/MmlNode.js';
import { RANGES } from 'mathjax-full/js/core/MmlTree/OperatorDictionary.js';
import { RegisterHTMLHandler } from 'mathjax-full/js/handlers/html.js';
import { TeX } from 'mathjax-full/js/input/tex.js';
import 'mathjax-full/js/input/tex/AllPackages.js';
import { mathjax } from 'mathjax-full/js/mathjax.js';
import { SVG } from 'mathjax-full/js/output/svg.js';
import type { Canvas2D } from './fonts';
import { paintFormula, UNITS_PER_EM } from './formula-paths';

export type { MmlNode };

/** Sizes are in em. */
export interface Formula {
  width: number;
  /** The whole height, `depth` included. */
  height: number;
  /** How far it hangs below the baseline. */
  depth: number;
  mathml: MmlNode;
  /** Draws from the left end of the baseline, with an em of `size`. */
  draw(ctx: Canvas2D, x: number, baseline: number, size: number, colour: string): void;
}

// No package that defines macros or links: one formula cannot affect the next.
const PACKAGES = [
  'base',
  'ams',
  'mhchem',
  'cancel',
  'color',
  'boldsymbol',
  'gensymb',
  'textmacros',
];

// MathJax's table of characters skips the currency signs, and it would crash on a bare ₹.
RANGES.push([0x20a0, 0x20cf, TEXCLASS.ORD, 'mi', 'normal']);
RANGES.sort(([a], [b]) => a - b);

const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);
const typesetter = mathjax.document('', {
  InputJax: new TeX({
    packages: PACKAGES,
    formatError: (_: unknown, error: unknown) => {
      throw error;
    },
  }),
  OutputJax: new SVG({ fontCache: 'none' }),
});

function convert(tex: string, options: { display: boolean; end?: number }): unknown {
  try {
    return typesetter.convert(tex, options);
  } catch (cause) {
    // MathJax's errors have a message but are not Errors.
    const { message } = cause as { message: string };
    throw new Error(`The formula $${tex}$ does not typeset: ${message}.`, { cause });
  }
}

// A scene's layout tries each of its lines at many sizes.
const KEPT_FORMULAE = 200;
const kept = new Map<string, Formula>();

/** Throws, naming the fault, if `tex` is not valid. */
export function typesetFormula(tex: string, { display = false } = {}): Formula {
  const key = `${display} ${tex}`;
  const formula = kept.get(key) ?? typeset(tex, display);
  if (kept.size >= KEPT_FORMULAE) kept.clear();
  kept.set(key, formula);
  return formula;
}

function typeset(tex: string, display: boolean): Formula {
  const svg = (convert(tex, { display }) as LiteElement).children[0] as LiteElement;
  const viewBox = svg.attributes.viewBox as string | undefined;
  if (!viewBox) throw new Error(`The formula $${tex}$ cannot have a tag or a number.`);
  const [, top = 0, width = 0, height = 0] = viewBox
    .split(' ')
    .map((units) => Number(units) / UNITS_PER_EM);
  return {
    width,
    height,
    depth: height + top,
    get mathml() {
      return convert(tex, { display, end: STATE.CONVERT }) as MmlNode;
    },
    draw(ctx, x, baseline, size, colour) {
      ctx.save();
      ctx.translate(x, baseline);
      ctx.scale(size / UNITS_PER_EM, size / UNITS_PER_EM);
      paintFormula(ctx, svg, colour);
      ctx.restore();
    },
  };
}
