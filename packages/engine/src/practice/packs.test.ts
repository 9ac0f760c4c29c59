import { expect, test } from 'vitest';
import { choosePack, inBand, isRunningLow, PACK_BAND_SIZE } from './packs';
import { NOW, worldOf } from './test/world';

test('a pack mixes the families of each band, and holds nothing seen while fresh ones remain', () => {
  const world = worldOf([{ id: 'A', variants: 20 }]);
  for (const { id } of world.pool.filter((_, at) => at % 2)) world.progress.seen[id] = NOW;
  const pack = choosePack(world.pool, world, [], world.random);
  expect(pack).toHaveLength(3 * PACK_BAND_SIZE);
  expect(new Set(pack.map(({ familyId }) => familyId)).size).toBe(10);
  expect(pack.filter(({ id }) => id in world.progress.seen)).toEqual([]);
});

test('a family under review is in the pack even if all of it has been seen', () => {
  const world = worldOf([{ id: 'A', variants: 20 }]);
  world.pool.slice(0, 20).forEach(({ id }, at) => (world.progress.seen[id] = NOW - at));
  const pack = choosePack(world.pool, world, ['A1x'], world.random);
  expect(pack.filter(({ familyId }) => familyId === 'A1x')).toMatchObject([{ id: 'A1x19' }]);
});

test('a pack runs low only in a band that the server has more of', () => {
  const world = worldOf([{ id: 'A' }]);
  for (const { id } of inBand(world.pool, 'medium')) world.progress.seen[id] = NOW;
  expect(isRunningLow({ questions: world.pool, moreIn: ['easy'] }, world)).toBe(false);
  expect(isRunningLow({ questions: world.pool, moreIn: ['medium'] }, world)).toBe(true);
});
