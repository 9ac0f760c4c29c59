import { createCanvas } from '@napi-rs/canvas';
import { PALETTE } from '@study/shared';
import { drawPicture, typesetFormula, type Canvas2D } from '../drawing';
import { layoutFigure, type Figure } from '../figures';
import { contentHash } from '../library/ids';

/** Plain JSON, and all that is needed to draw an image. */
export type ImageSource =
  | { kind: 'formula'; tex: string }
  | { kind: 'picture'; name: string }
  /** The figure is JSON text, so that storing it cannot reorder its keys. */
  | { kind: 'figure'; json: string };

export interface NamedImage {
  name: string;
  source: ImageSource;
}

/** Raise it when drawing changes, since phones keep an image for ever under its name. */
const DRAWING_VERSION = 1;

/** The size of text that a figure's own points are made for. */
export const POINTS_PER_EM = 16;
/** Room for the strokes that stray past a formula's box, in em. */
export const FORMULA_MARGIN = 0.06;

const SCREEN_SCALE = 3;
const FORMULA_PIXELS_PER_EM = 18 * SCREEN_SCALE;
const PICTURE_PIXELS = 64 * SCREEN_SCALE;
const QUALITY = 80;

export function nameImage(source: ImageSource): NamedImage {
  return { name: `${contentHash([DRAWING_VERSION, source])}.webp`, source };
}

/** WebP bytes. Formulae and pictures are on nothing, and figures on white. */
export function renderImage(source: ImageSource): Promise<Buffer> {
  switch (source.kind) {
    case 'formula': {
      const formula = typesetFormula(source.tex, { display: true });
      const size = FORMULA_PIXELS_PER_EM;
      const margin = FORMULA_MARGIN * size;
      const baseline = margin + (formula.height - formula.depth) * size;
      return encode(formula.width * size + 2 * margin, formula.height * size + 2 * margin, (ctx) =>
        formula.draw(ctx, margin, baseline, size, PALETTE.ink),
      );
    }
    case 'picture':
      return encode(PICTURE_PIXELS, PICTURE_PIXELS, (ctx) =>
        drawPicture(ctx, source.name, 0, 0, PICTURE_PIXELS),
      );
    case 'figure': {
      const figure = layoutFigure(JSON.parse(source.json) as Figure);
      return encode(figure.width * SCREEN_SCALE, figure.height * SCREEN_SCALE, (ctx) => {
        ctx.scale(SCREEN_SCALE, SCREEN_SCALE);
        ctx.fillStyle = PALETTE.white;
        ctx.fillRect(0, 0, figure.width, figure.height);
        figure.draw(ctx);
      });
    }
  }
}

function encode(width: number, height: number, draw: (ctx: Canvas2D) => void): Promise<Buffer> {
  const canvas = createCanvas(Math.ceil(width), Math.ceil(height));
  draw(canvas.getContext('2d'));
  return canvas.encode('webp', QUALITY);
}
