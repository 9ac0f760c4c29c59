import { PALETTE } from '@study/shared';
import type { Canvas2D } from '../drawing';
import type { SceneKind } from './script';

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Lessons are laid out in these units at every quality. One is two thirds of a pixel at 240p. */
export const FRAME = { width: 640, height: 360 };

/** The white board. The heading is above it, and the space below it is left for captions. */
export const BOARD: Box = { x: 16, y: 46, width: 608, height: 268 };

/** The smallest sizes that survive 240p. */
export const SMALLEST = { line: 18, label: 12.5 };

export interface Look {
  label?: string;
  picture: string;
  ground: string;
  soft: string;
  strong: string;
}

const BLUES = { ground: PALETTE.skyTint, soft: PALETTE.skyLight, strong: PALETTE.teal };
const YELLOWS = { ground: PALETTE.sunTint, soft: PALETTE.sun, strong: PALETTE.amber };

export const LOOKS: Record<SceneKind | 'plain', Look> = {
  plain: { ...BLUES, picture: 'open-book' },
  hook: { ...YELLOWS, label: 'Look', picture: 'magnifying-glass-tilted-right' },
  idea: { ...BLUES, label: 'Big idea', picture: 'light-bulb' },
  example: {
    ...BLUES,
    ground: PALETTE.cream,
    soft: PALETTE.peach,
    label: 'Example',
    picture: 'pencil',
  },
  mistake: {
    label: 'Watch out',
    picture: 'warning',
    ground: PALETTE.coralTint,
    soft: PALETTE.peach,
    strong: PALETTE.coral,
  },
  try: {
    label: 'Try it',
    picture: 'thinking-face',
    ground: PALETTE.plumTint,
    soft: PALETTE.plum,
    strong: PALETTE.plum,
  },
  recap: {
    label: 'Remember',
    picture: 'glowing-star',
    ground: PALETTE.grassTint,
    soft: PALETTE.grass,
    strong: PALETTE.forest,
  },
};

export const inset = ({ x, y, width, height }: Box, across: number, down = across): Box => ({
  x: x + across,
  y: y + down,
  width: width - 2 * across,
  height: height - 2 * down,
});

export const mix = (from: number, to: number, share: number): number => from + (to - from) * share;

export function fillBox(ctx: Canvas2D, box: Box, radius: number, colour: string): void {
  ctx.fillStyle = colour;
  ctx.beginPath();
  ctx.roundRect(box.x, box.y, box.width, box.height, radius);
  ctx.fill();
}

export function fillDisc(
  ctx: Canvas2D,
  x: number,
  y: number,
  radius: number,
  colour: string,
): void {
  fillBox(ctx, inset({ x, y, width: 0, height: 0 }, -radius), radius, colour);
}

/** Paints at an opacity, and leaves the canvas's state as it was. */
export function faded(ctx: Canvas2D, opacity: number, paint: () => void): void {
  if (opacity <= 0) return;
  ctx.save();
  ctx.globalAlpha *= opacity;
  paint();
  ctx.restore();
}

/** A white card with a flat shadow, which costs the video far fewer bits than a blurred one. */
export function paintCard(ctx: Canvas2D, box: Box): void {
  faded(ctx, 0.1, () => fillBox(ctx, { ...box, y: box.y + 3 }, 20, PALETTE.ink));
  fillBox(ctx, box, 20, PALETTE.white);
}

/** A hill from edge to edge, `top` being about its height on the left. */
export function paintHill(ctx: Canvas2D, top: number, swell: number, colour: string): void {
  const { width, height } = FRAME;
  ctx.fillStyle = colour;
  ctx.beginPath();
  ctx.moveTo(0, top);
  ctx.bezierCurveTo(width * 0.3, top - swell, width * 0.6, top + swell, width, top - swell / 3);
  ctx.lineTo(width, height);
  ctx.lineTo(0, height);
  ctx.fill();
}

export function paintGround(ctx: Canvas2D, look: Look): void {
  fillBox(ctx, { x: 0, y: 0, ...FRAME }, 0, look.ground);
  faded(ctx, 0.2, () => {
    paintHill(ctx, 286, -50, look.soft);
    paintHill(ctx, 336, 36, look.soft);
  });
}
