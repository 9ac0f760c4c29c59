import { extentOf } from './arrange';
import { QUIET } from './pieces';
import { centreOf, LEFT, RIGHT, sum, type Point } from './plane';
import { label, line, measure, part, spot, type Shapes } from './shapes';

export interface Leader {
  text: string;
  at: Point;
  part: string;
  side?: 'left' | 'right';
}

const STYLE = { size: 16, maxWidth: 110, gap: 4 } as const;
const MARGIN = 14;

/** Heights as near the wanted ones as they can be without overlap. Both are sorted, top first. */
function spread(wanted: number[], heights: number[]): number[] {
  const offsets = heights.map((height, index) => sum(heights.slice(0, index)) + height / 2);
  // Labels that would overlap join into a block, centred on where its members want to be.
  const blocks: number[][] = [];
  const startOf = (block: number[]): number => sum(block) / block.length;
  wanted.forEach((y, index) => {
    let block = [y - (offsets[index] ?? 0)];
    for (let last = blocks.at(-1); last && startOf(last) > startOf(block); last = blocks.at(-1)) {
      block = [...last, ...block];
      blocks.pop();
    }
    blocks.push(block);
  });
  return blocks
    .flatMap((block) => block.map(() => startOf(block)))
    .map((start, index) => start + (offsets[index] ?? 0));
}

/** Sets labels in a column on each side of a drawing, each with a line to what it names. */
export function withLeaders(drawing: Shapes, leaders: Leader[]): Shapes {
  const box = extentOf(drawing);
  const sideOf = ({ side, at }: Leader): string =>
    side ?? (at[0] < centreOf(box)[0] - 1 ? 'left' : 'right');
  const columns = (['left', 'right'] as const).map((name) => {
    const side = name === 'left' ? LEFT : RIGHT;
    const column = leaders
      .filter((leader) => sideOf(leader) === name)
      .sort((a, b) => a.at[1] - b.at[1]);
    const ys = spread(
      column.map(({ at }) => at[1]),
      column.map(({ text }) => measure(text, STYLE).height + 4),
    );
    return column.map((leader, index) => {
      const y = ys[index] ?? 0;
      const end: Point = [box[name] + MARGIN * side[0], y];
      return part(
        leader.part,
        line([leader.at, [box[name], y], end], QUIET),
        spot(leader.at, undefined, 2),
        label(leader.text, end, { ...STYLE, side, align: name === 'left' ? 'right' : 'left' }),
      );
    });
  });
  return [drawing, part('labels', columns)];
}
