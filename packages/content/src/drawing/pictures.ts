import { Image } from '@napi-rs/canvas';
import { distance } from 'fastest-levenshtein';
import { requireAsset } from './assets';
import type { Canvas2D } from './fonts';

type Icons = Record<string, { body: string }>;

const SUGGESTIONS = 6;
const KEPT_BITMAPS = 200;
const bitmaps = new Map<string, Image>();

function icons(): Icons {
  return (requireAsset('@iconify-json/fluent-emoji-flat/icons.json') as { icons: Icons }).icons;
}

/** Names that share a word with `name` come first, then those spelt most like it. */
function nearNames(name: string): string[] {
  const words = name.split('-');
  const remoteness = (other: string): number =>
    distance(name, other) - 100 * other.split('-').filter((word) => words.includes(word)).length;
  return Object.keys(icons())
    .filter((other) => !/-(light|medium|dark)$/.test(other))
    .map((other) => ({ other, score: remoteness(other) }))
    .sort((a, b) => a.score - b.score)
    .slice(0, SUGGESTIONS)
    .map(({ other }) => other);
}

/** Why `name` cannot be drawn, or undefined if it can. */
export function pictureProblem(name: string): string | undefined {
  if (Object.hasOwn(icons(), name)) return undefined;
  return `There is no picture named "${name}". Near names: ${nearNames(name).join(', ')}.`;
}

export function assertPicture(name: string): void {
  const problem = pictureProblem(name);
  if (problem) throw new Error(problem);
}

function bitmap(name: string, pixels: number): Image {
  const key = `${name} ${pixels}`;
  const known = bitmaps.get(key);
  if (known) return known;
  assertPicture(name);
  const image = new Image();
  const frame = `width="${pixels}" height="${pixels}" viewBox="0 0 32 32"`;
  image.src = Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" ${frame}>${icons()[name]?.body}</svg>`,
  );
  if (bitmaps.size >= KEPT_BITMAPS) bitmaps.clear();
  bitmaps.set(key, image);
  return image;
}

/** Draws a square picture with its top left corner at `x`, `y`, sharp at the canvas's scale. */
export function drawPicture(ctx: Canvas2D, name: string, x: number, y: number, size: number): void {
  const { a, b } = ctx.getTransform();
  const pixels = 2 ** Math.ceil(Math.log2(Math.max(16, size * Math.hypot(a, b))));
  ctx.drawImage(bitmap(name, pixels), x, y, size, size);
}
