/** Gives a number from 0 up to, but not including, 1. */
export type Random = () => number;

/** The same seed gives the same numbers on every host. Not for secrets. */
export function createRandom(seed: number): Random {
  let state = seed | 0;
  // SplitMix32, so that neighbouring seeds give unrelated numbers from the first draw.
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return ((mixed ^ (mixed >>> 15)) >>> 0) / 2 ** 32;
  };
}

/** A copy in random order. */
export function shuffle<T>(items: readonly T[], random: Random): T[] {
  return items
    .map((item) => ({ item, rank: random() }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);
}
