import { PALETTE } from '@study/shared';
import type { z } from 'zod';
import { TONES, type Tone } from './colours';
import { colour, pictureName, terse, text } from './fields';
import { rectangle } from './paths';
import { boxAround, centreOf, move, sizeOf, type Box, type Point } from './plane';
import { area, label, line, measure, picture, TEXT, type LabelStyle, type Shapes } from './shapes';

// Small things that several kinds draw.

export function crossOut(at: Point, size: number): Shapes {
  return [1, -1].map((tilt) =>
    line([move(at, [-1, -tilt], size / 2), move(at, [1, tilt], size / 2)], {
      stroke: TONES.red.line,
      width: 3.5,
    }),
  );
}

/** A soft backing for a group of things. */
export const tray = (box: Box, tone: Tone): Shapes =>
  area(rectangle(box, 12), { fill: tone.tint, stroke: tone.fill });

/** A box of words in a flow, cycle or tree. */
export const nodeFields = { text, picture: pictureName.optional(), note: text.optional(), colour };
export const node = terse('text', nodeFields);
export type Node = z.output<typeof node>;

export interface Card {
  width: number;
  height: number;
  /** `box` may be larger than the card asked for. */
  draw(box: Box, tone: Tone): Shapes;
}

const PADDING: Point = [9, 6];
const PICTURE = 36;

/** Its picture stands above the words, or before them if the card is `wide`. */
export function card(content: Node, maxWidth: number, wide = false): Card {
  const titleStyle: LabelStyle = { size: 16, weight: 'bold', maxWidth };
  const noteStyle: LabelStyle = { size: TEXT.small, maxWidth };
  const title = measure(content.text, titleStyle);
  const note = content.note ? measure(content.note, noteStyle) : { width: 0, height: 0 };
  const before = content.picture && wide ? PICTURE + 6 : 0;
  const above = content.picture && !wide ? PICTURE + 2 : 0;
  const wordsHeight = above + title.height + note.height;
  return {
    width: before + Math.max(title.width, note.width, above) + 2 * PADDING[0],
    height: Math.max(wordsHeight, before && PICTURE - 4) + 2 * PADDING[1],
    draw(box, tone) {
      const [x, y] = move(centreOf(box), [before / 2, 0]);
      const top = y - wordsHeight / 2;
      const pictureAt: Point = wide
        ? [box.left + PADDING[0] + PICTURE / 2, y]
        : [x, top + PICTURE / 2];
      return [
        tray(box, tone),
        content.picture && picture(content.picture, pictureAt, PICTURE),
        label(content.text, [x, top + above + title.height / 2], titleStyle),
        label(content.note, [x, top + wordsHeight - note.height / 2], noteStyle),
      ];
    },
  };
}

export const boxFor = (at: Point, { width, height }: { width: number; height: number }): Box =>
  boxAround(at, width, height);

/** The size that holds any of them. */
export function largest(items: { width: number; height: number }[]): {
  width: number;
  height: number;
} {
  return {
    width: Math.max(...items.map(({ width }) => width)),
    height: Math.max(...items.map(({ height }) => height)),
  };
}

/** The cells of a grid that fills `box`, row by row. */
export function cellsOf(box: Box, columns: number, rows: number): Box[] {
  const [width, height] = [sizeOf(box)[0] / columns, sizeOf(box)[1] / rows];
  return Array.from({ length: columns * rows }, (_, index) => {
    const left = box.left + (index % columns) * width;
    const top = box.top + Math.floor(index / columns) * height;
    return { left, top, right: left + width, bottom: top + height };
  });
}

export const sheet = (width: number, height: number): Box => ({
  left: 0,
  top: 0,
  right: width,
  bottom: height,
});

export const QUIET = { stroke: PALETTE.muted, width: 1.5 } as const;
