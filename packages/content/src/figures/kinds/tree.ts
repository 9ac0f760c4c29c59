import { z } from 'zod';
import { toneOf, type Tone } from '../colours';
import { list, terse, text } from '../fields';
import { defineKind } from '../kind';

import { boxFor, card, nodeFields, QUIET, type Card, type Node } from '../pieces';
import { between, move, sum, type Point } from '../plane';
import { label, line, measure, part, TEXT, type Shapes } from '../shapes';

interface Branch extends Node {
  by?: string;
  branches?: Branch[];
}

const DEEPEST = 7;

function branchSchema(depth: number): z.ZodType<Branch> {
  const below =
    depth < DEEPEST
      ? list(branchSchema(depth + 1), 8)
      : z.never(`A tree is at most ${DEEPEST} deep`);
  return terse('text', { ...nodeFields, by: text.optional(), branches: below.optional() });
}

/** `breadth` is the room that it and all below it take, across the way the tree grows. */
interface Sized {
  branch: Branch;
  card: Card;
  depth: number;
  breadth: number;
  below: Sized[];
}

const GAP = 8;
const BY = { size: TEXT.small, colour: toneOf('red').line };

const allOf = (sized: Sized): Sized[] => [sized, ...sized.below.flatMap(allOf)];
const inWords = ({ text: name, branches }: Branch): string =>
  branches ? `${name} (${branches.map(inWords).join(', ')})` : name;

export const tree = defineKind(
  {
    ...nodeFields,
    branches: list(branchSchema(1), 8),
    direction: z.enum(['down', 'across']).default('down'),
  },
  ({ direction, ...root }) => {
    const isDown = direction === 'down';
    const point = (across: number, along: number): Point =>
      isDown ? [across, along] : [along, across];
    const lengthOf = (size: { width: number; height: number }): number =>
      isDown ? size.height : size.width;

    function size(branch: Branch, depth: number): Sized {
      const own = card(
        branch,
        isDown ? (depth ? 100 : 240) : branch.branches ? 100 : 170,
        !isDown || !depth,
      );
      const below = (branch.branches ?? []).map((child) => size(child, depth + 1));
      const least = Math.max(isDown ? own.width : own.height, branch.by ? 44 : 0) + GAP;
      return {
        branch,
        card: own,
        depth,
        below,
        breadth: Math.max(least, sum(below.map(({ breadth }) => breadth))),
      };
    }

    const top = size(root, 0);
    const all = allOf(top);
    const gap = Math.max(
      26,
      ...all.map(({ branch }) => (branch.by ? lengthOf(measure(branch.by, BY)) + 34 : 0)),
    );
    const levelLength = (depth: number): number =>
      Math.max(
        ...all.filter((other) => other.depth === depth).map((other) => lengthOf(other.card)),
      );

    function draw(sized: Sized, across: number, along: number, path: string, tone: Tone): Shapes {
      const length = lengthOf(sized.card);
      const from = point(across, along + length);
      const next = along + levelLength(sized.depth) + gap;
      let edge = across - sum(sized.below.map(({ breadth }) => breadth)) / 2;
      const children = sized.below.map((child, index) => {
        const middle = edge + child.breadth / 2;
        edge += child.breadth;
        const to = point(middle, next);
        const { by, colour } = child.branch;
        const name = `${path}-${index + 1}`;
        const side = point(middle > across ? 1 : -1, -0.5);
        return part(
          name,
          line([from, to], { ...QUIET, width: 2 }),
          label(by, move(between(from, to), point(0, 3)), { ...BY, side, gap: 4, movable: true }),
          draw(child, middle, next, name, sized.depth && !colour ? tone : toneOf(colour, index)),
        );
      });
      const box = boxFor(point(across, along + length / 2), sized.card);
      return [
        part(sized.depth ? `level-${sized.depth}` : 'root', sized.card.draw(box, tone)),
        children,
      ];
    }

    return {
      alt: `A tree: ${inWords(root)}`,
      shapes: draw(top, 0, 0, 'branch', toneOf(root.colour ?? 'yellow')),
    };
  },
);
