import fc from 'fast-check';

import { generateWoods, offsetCoordinates } from '@/dev/forests/generateWoods';
import { computeDistanceKm } from '@/domain/geo/coordinates';
import {
  buildPointRegion,
  createMemoryDataset,
  listIds,
  TEST_ORIGIN,
} from '@/test/support/forestDataset';

import { findNearestForests } from '../nearestForests';
import { SEARCH_RADII_KM } from '../types';

function listWoods(center, woodCount) {
  return [...generateWoods({ center, woodCount, squareKmPerWood: 2 })];
}

function scanForests(forests, { origin, radiusKm, limit }) {
  return forests
    .map((forest) => ({ id: forest.id, distanceKm: computeDistanceKm(origin, forest.centroid) }))
    .filter((forest) => forest.distanceKm <= radiusKm)
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, limit);
}

function assertEqualsScan(dataset, forests, center) {
  const offsetKm = fc.integer({ min: -40_000, max: 40_000 }).map((meters) => meters / 1000);
  const queries = fc.record({
    origin: fc
      .tuple(offsetKm, offsetKm)
      .map(([eastKm, northKm]) => offsetCoordinates(center, eastKm, northKm)),
    radiusKm: fc.constantFrom(...SEARCH_RADII_KM),
    limit: fc.constantFrom(1, 200),
  });
  return fc.assert(
    fc.asyncProperty(queries, async (query) => {
      const matches = await findNearestForests(dataset, query);
      expect(matches.map((match) => match.forest.id)).toEqual(listIds(scanForests(forests, query)));
    }),
    { seed: 1, numRuns: 50 },
  );
}

test.each([
  ['in central Europe', TEST_ORIGIN],
  ['across the antimeridian', { lat: -16.8, lon: 179.99 }],
  ['across the equator and the prime meridian', { lat: 0, lon: 0 }],
  ['at 70° N', { lat: 70, lon: 25 }],
])('the search returns exactly what a brute-force scan does %s', async (_, center) => {
  const testRegion = buildPointRegion(listWoods(center, 700));
  expect(testRegion.forests).toHaveLength(700);
  await assertEqualsScan(createMemoryDataset(testRegion), testRegion.forests, center);
});

test('a search of overlapping regions equals a scan of their union', async () => {
  const woods = listWoods(TEST_ORIGIN, 500);
  const innerRegion = buildPointRegion(woods.slice(0, 350), 'Inner');
  const outerRegion = buildPointRegion(woods.slice(150), 'Outer');
  const union = new Map(
    [...innerRegion.forests, ...outerRegion.forests].map((forest) => [forest.id, forest]),
  );
  await assertEqualsScan(
    createMemoryDataset(innerRegion, outerRegion),
    [...union.values()],
    TEST_ORIGIN,
  );
});

describe('with 10,000 forests at one per 2 km²', () => {
  let testRegion;
  beforeAll(() => {
    testRegion = buildPointRegion(listWoods(TEST_ORIGIN, 10_000));
  });

  test('finding the 200 nearest reads at most 20 tiles', async () => {
    const dataset = createMemoryDataset(testRegion);
    await findNearestForests(dataset, { origin: TEST_ORIGIN, radiusKm: 100, limit: 200 });
    expect(dataset.readLog.length).toBeLessThanOrEqual(20);
  });

  test('a search far from every forest reads no tile', async () => {
    const dataset = createMemoryDataset(testRegion);
    await findNearestForests(dataset, { origin: { lat: 40, lon: -40 }, radiusKm: 100, limit: 200 });
    expect(dataset.readLog).toEqual([]);
  });

  test('an unlimited radius finds the nearest forest from the other side of the Earth', async () => {
    const query = { origin: { lat: -41, lon: 175 }, radiusKm: Infinity, limit: 1 };
    const [match] = await findNearestForests(createMemoryDataset(testRegion), query);
    expect(match.forest.id).toBe(scanForests(testRegion.forests, query)[0].id);
  });
});
