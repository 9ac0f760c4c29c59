import { createCanvas, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';
import { FRAME } from '@study/content/lessons';

/** H.264 needs even sides. */
export const widthFor = (height: number): number =>
  2 * Math.round((height * FRAME.width) / FRAME.height / 2);

/** A canvas of the given height in pixels, painted in the units of `FRAME`. */
export function createSurface(height: number): { canvas: Canvas; ctx: SKRSContext2D } {
  const canvas = createCanvas(widthFor(height), height);
  const ctx = canvas.getContext('2d');
  ctx.scale(canvas.width / FRAME.width, height / FRAME.height);
  return { canvas, ctx };
}
