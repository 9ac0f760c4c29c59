import { z } from 'zod';
import { toneOf, type ColourName } from '../colours';
import { flag } from '../fields';
import { defineKind } from '../kind';
import { boxFor } from '../pieces';
import {
  direction,
  edgeTowards,
  grow,
  move,
  normal,
  ORIGIN,
  polar,
  sum,
  times,
  type Point,
} from '../plane';
import { label, line, measure, part, type Shapes } from '../shapes';

const BOND = 46;
const ATOM = { size: 21, weight: 'bold' } as const;
const ORDERS: Record<string, number> = { '': 1, '-': 1, '=': 2, '#': 3 };
const COLOURS: Record<string, ColourName> = {
  H: 'blue',
  O: 'red',
  N: 'purple',
  S: 'yellow',
  Cl: 'green',
  Br: 'brown',
};

// An atom or group, any side groups in brackets, and the bond to the next.
const LINK = /([A-Z][A-Za-z0-9]*)((?:\([=#]?[A-Z][A-Za-z0-9]*\)){0,2})([-=#]|$)/g;
const CHAIN = new RegExp(`^(?:${LINK.source}){1,10}$`);

const written = (group: string): string =>
  group.replace(/\d/g, (digit) => '₀₁₂₃₄₅₆₇₈₉'.charAt(Number(digit)));

interface Atom {
  group: string;
  at: Point;
}

function drawAtom({ group, at }: Atom): Shapes {
  return label(written(group), at, {
    ...ATOM,
    colour: toneOf(COLOURS[group === 'OH' ? 'O' : group] ?? 'black').line,
  });
}

function drawBond(from: Atom, to: Atom, order: number): Shapes {
  const rim = (atom: Atom, other: Atom): Point =>
    edgeTowards(grow(boxFor(atom.at, measure(written(atom.group), ATOM)), 4, -1), other.at);
  const across = normal(direction(from.at, to.at));
  return times(order, (index) =>
    line(
      [rim(from, to), rim(to, from)].map((end) => move(end, across, 5 * (index - (order - 1) / 2))),
      { behind: true },
    ),
  );
}

export const molecule = defineKind(
  {
    chain: z.string().max(120).regex(CHAIN, 'Expected a chain such as C-C(=O)-O-H'),
    ring: flag,
    skeleton: flag,
  },
  ({ chain, ring, skeleton }) => {
    const links = [...chain.matchAll(LINK)].map(([, group = '', sides = '', bond = '']) => ({
      group,
      onward: bond || ring ? (ORDERS[bond] ?? 1) : 0,
      sides: [...sides.matchAll(/\(([=#]?)(\w+)\)/g)].map(([, sign = '', name = '']) => ({
        group: name,
        order: ORDERS[sign] ?? 1,
      })),
    }));
    if (ring && links.length < 3) throw new Error('A ring needs at least three atoms.');
    const turnOf = (index: number): number => 90 - (360 * index) / links.length;
    const extra = links.map(({ group }) => measure(written(group), ATOM).width - 14);
    const atoms = links.map((link, index) => {
      const along = index * BOND + sum(extra.slice(0, index)) + (extra[index] ?? 0) / 2;
      const at: Point = ring
        ? polar(ORIGIN, BOND / 2 / Math.sin(Math.PI / links.length), turnOf(index))
        : [along, 0];
      return { ...link, at };
    });

    const shapes = atoms.map((atom, index) => {
      const before = ring || index > 0 ? atoms.at(index - 1) : undefined;
      const after = atoms[ring ? (index + 1) % atoms.length : index + 1];
      const bonds =
        (before?.onward ?? 0) +
        (after ? atom.onward : 0) +
        sum(atom.sides.map(({ order }) => order));
      if (atom.group === 'C' && bonds > 4)
        throw new Error(`Carbon ${index + 1} of ${chain} has ${bonds} bonds.`);
      const hydrogens = times(atom.group === 'C' && !skeleton ? 4 - bonds : 0, () => ({
        group: 'H',
        order: 1,
      }));
      const sides = [...atom.sides, ...hydrogens];
      const ends = [...(before ? [] : [180]), ...(after ? [] : [0])];
      const inLine =
        sides.length === 1 && hydrogens.length === 1 && ends.length > 0 ? ends : [90, 270, ...ends];
      const ways = ring
        ? (sides.length > 1 ? [28, -28] : [0]).map((fan) => turnOf(index) + fan)
        : inLine;
      return [
        part(
          `atom-${index + 1}`,
          drawAtom(atom),
          sides.map(({ group, order }, place) => {
            const side = { group, at: polar(atom.at, BOND, ways[place] ?? 0) };
            return part(
              place < atom.sides.length ? `side-${index + 1}` : 'hydrogens',
              drawBond(atom, side, order),
              drawAtom(side),
            );
          }),
        ),
        after && part(`bond-${index + 1}`, drawBond(atom, after, atom.onward)),
      ];
    });
    return { alt: `The structural formula ${chain}${ring ? ', in a ring' : ''}`, shapes };
  },
);
