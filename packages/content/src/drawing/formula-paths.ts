import { Path2D } from '@napi-rs/canvas';
import type { LiteElement } from 'mathjax-full/js/adaptors/lite/Element.js';
import type { LiteText } from 'mathjax-full/js/adaptors/lite/Text.js';
import { font, type Canvas2D } from './fonts';

export const UNITS_PER_EM = 1000;

// TeX's hairlines vanish in a small video and look faint beside Nunito, so glyphs are outlined too.
const GLYPH_OUTLINE = 22;
const RULE_WIDTH = 70;

type Attributes = Record<string, string | undefined>;

const numbersIn = (text = ''): number[] => (text.match(/-?[\d.]+(e-?\d+)?/g) ?? []).map(Number);

/** Paints the SVG that MathJax made, which uses only a handful of elements. */
export function paintFormula(ctx: Canvas2D, svg: LiteElement, colour: string): void {
  ctx.fillStyle = ctx.strokeStyle = colour;
  ctx.lineJoin = 'round';
  ctx.textAlign = 'left';
  ctx.textBaseline = 'alphabetic';
  ctx.setLineDash([]);
  for (const child of svg.children) paint(ctx, child as LiteElement);
}

function paint(ctx: Canvas2D, node: LiteElement): void {
  if (node.kind === '#text') return;
  const attributes: Attributes = node.attributes;
  ctx.save();
  transform(ctx, attributes.transform);
  const { fill } = attributes;
  if (fill && fill !== 'currentColor' && fill !== 'none') ctx.fillStyle = ctx.strokeStyle = fill;
  paintElement(ctx, node, attributes);
  for (const child of node.children) paint(ctx, child as LiteElement);
  ctx.restore();
}

function transform(ctx: Canvas2D, list = ''): void {
  for (const [, name, values] of list.matchAll(/(\w+)\(([^)]*)\)/g)) {
    const [a = 0, b, c = 0, d = 0, e = 0, f = 0] = numbersIn(values);
    if (name === 'translate') ctx.translate(a, b ?? 0);
    if (name === 'scale') ctx.scale(a, b ?? a);
    if (name === 'rotate') ctx.rotate((a * Math.PI) / 180);
    if (name === 'matrix') ctx.transform(a, b ?? 0, c, d, e, f);
  }
}

function paintElement(ctx: Canvas2D, node: LiteElement, attributes: Attributes): void {
  const read = (name: string): number => parseFloat(attributes[name] ?? '0');
  const box = [read('x'), read('y'), read('width'), read('height')] as const;
  ctx.lineWidth = read('stroke-width') || RULE_WIDTH;
  switch (node.kind) {
    case 'path': {
      const glyph = new Path2D(attributes.d);
      ctx.lineWidth = GLYPH_OUTLINE;
      ctx.fill(glyph);
      return ctx.stroke(glyph);
    }
    case 'rect':
      return attributes.fill === 'none' || attributes['data-frame']
        ? ctx.strokeRect(...box)
        : ctx.fillRect(...box);
    case 'line':
      return ctx.stroke(new Path2D(`M${read('x1')} ${read('y1')}L${read('x2')} ${read('y2')}`));
    case 'text':
      // Characters that TeX's fonts lack, such as ₹.
      ctx.font = font(read('font-size'));
      return ctx.fillText(node.children.map((child) => (child as LiteText).value).join(''), 0, 0);
    case 'svg': {
      // The stretched middle of a long bracket, bar or arrow, cut to length.
      const [left = 0, top = 0] = numbersIn(attributes.viewBox);
      ctx.beginPath();
      ctx.rect(...box);
      ctx.clip();
      return ctx.translate(box[0] - left, box[1] - top);
    }
  }
}
