import { PALETTE } from '@study/shared';
import svgpath from 'svgpath';
import { layoutText, type TextLayout, type TextStyle } from '../drawing';
import type { Tone } from './colours';
import { circle, polyline } from './paths';
import { move, type Point } from './plane';

// All that a kind of figure produces. One unit is a point on a phone.

/** Text sizes. A figure about 340 wide and 220 high stays readable in the smallest video. */
export const TEXT = { small: 15, normal: 17, large: 22 } as const;

export interface PathStyle {
  fill?: string;
  stroke?: string;
  width?: number;
  opacity?: number;
  dashed?: boolean;
  arrow?: 'end' | 'both' | 'middle';
  /** Labels may lie over it, as over a grid line. */
  behind?: boolean;
}

export interface LabelStyle extends Partial<TextStyle> {
  /** Puts the label beside its point, in this direction, rather than on it. */
  side?: Point;
  gap?: number;
  /** It may go round its point to keep clear of lines and other labels. */
  movable?: boolean;
  /** A patch of this colour hides the lines beneath it. */
  plate?: string;
  /** Turned to read upwards. */
  upright?: boolean;
}

interface Tagged {
  parts?: string[];
}
export type PathShape = { type: 'path'; path: string } & PathStyle & Tagged;
export type LabelShape = { type: 'label'; text: string; at: Point } & LabelStyle & Tagged;
export type PictureShape = {
  type: 'picture';
  name: string;
  at: Point;
  size: number;
  half?: boolean;
} & Tagged;
export type Shape = PathShape | LabelShape | PictureShape;

/** Shapes in painting order, nested as is handy. Falsy entries are left out. */
export type Shapes = Shape | false | undefined | '' | readonly Shapes[];

export function listOf(shapes: Shapes): Shape[] {
  if (!shapes) return [];
  return 'type' in shapes ? [shapes] : shapes.flatMap(listOf);
}

export const area = (path: string, style: PathStyle): Shape => ({ type: 'path', path, ...style });

export const stroke = (path: string, style: PathStyle = {}): Shape =>
  area(path, { stroke: PALETTE.ink, ...style });

export const line = (points: readonly Point[], style?: PathStyle): Shape =>
  stroke(polyline(points), style);

export const arrow = (from: Point, to: Point, style?: PathStyle): Shape =>
  line([from, to], { arrow: 'end', ...style });

export const spot = (at: Point, colour: string = PALETTE.ink, radius = 4): Shape =>
  area(circle(at, radius), { fill: colour, stroke: colour, width: 1 });

export const solid = (tone: Tone): PathStyle => ({ fill: tone.fill, stroke: tone.line });
export const tinted = (tone: Tone): PathStyle => ({ fill: tone.tint, stroke: tone.line });

/** Centred on `at`, unless it has a `side`. Nothing, if there is no text. */
export function label(text: string | undefined, at: Point, style?: LabelStyle): Shapes {
  return text && { type: 'label', text, at, ...style };
}

export function picture(name: string, at: Point, size: number): Shape {
  return { type: 'picture', name, at, size };
}

export function measure(text: string, style?: LabelStyle): TextLayout {
  return layoutText(text, { size: TEXT.normal, align: 'centre', ...style });
}

/** Puts shapes in a part that a lesson can reveal or highlight. Parts may nest. */
export function part(name: string | undefined, ...shapes: Shapes[]): Shape[] {
  const list = listOf(shapes);
  return name ? list.map((shape) => ({ ...shape, parts: [name, ...(shape.parts ?? [])] })) : list;
}

/** Draws each item of a list as a part: `jump-1`, `jump-2`, and so on. */
export function numbered<Item>(
  name: string,
  items: readonly Item[] | undefined,
  draw: (item: Item, index: number) => Shapes,
): Shape[] {
  return (items ?? []).flatMap((item, index) => part(`${name}-${index + 1}`, draw(item, index)));
}

export function shift(by: Point, ...shapes: Shapes[]): Shape[] {
  return listOf(shapes).map((shape) =>
    shape.type === 'path'
      ? {
          ...shape,
          path: svgpath(shape.path)
            .translate(...by)
            .toString(),
        }
      : { ...shape, at: move(shape.at, by) },
  );
}
