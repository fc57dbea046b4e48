import { generateWoods } from '@/dev/forests/generateWoods';
import { computeBearingDegrees, getCompassPoint } from '@/domain/geo/coordinates';
import { computeMean } from '@/domain/scoring/arithmetic';
import { buildPointRegion, createMemoryDataset, TEST_ORIGIN } from '@/test/support/forestDataset';

import { findDistantCandidates } from '../distantForests';
import { findNearestForests } from '../nearestForests';

const REQUIREMENTS = { forestTypes: ['coniferous'] };
const QUERY = { origin: TEST_ORIGIN, radiusKm: 50 };

let testRegion;
let nearest;
let candidates;

beforeAll(async () => {
  const woods = [...generateWoods({ center: TEST_ORIGIN, woodCount: 6000, squareKmPerWood: 2 })];
  testRegion = buildPointRegion(
    woods.map((wood) => ({ ...wood, access: wood.seed % 3 === 0 ? 'no' : undefined })),
  );
  nearest = await findNearestForests(createMemoryDataset(testRegion), { ...QUERY, limit: 200 });
  candidates = await findDistantCandidates(createMemoryDataset(testRegion), REQUIREMENTS, QUERY);
});

test('there are 40 candidates, so they need at most 40 weather cells', () => {
  expect(candidates).toHaveLength(40);
});

test('candidates lie between the 200 nearest and the radius', () => {
  const distancesKm = candidates.map((match) => match.distanceKm);
  expect(Math.min(...distancesKm)).toBeGreaterThan(nearest[199].distanceKm);
  expect(Math.max(...distancesKm)).toBeLessThanOrEqual(50);
});

test('candidates lie in every compass direction', () => {
  const directions = candidates.map(({ forest }) =>
    getCompassPoint(computeBearingDegrees(TEST_ORIGIN, forest.centroid)),
  );
  expect(new Set(directions).size).toBe(8);
});

test('candidates are much larger than the average forest', () => {
  const meanAreaHa = computeMean(testRegion.forests.map((forest) => forest.areaHa));
  expect(computeMean(candidates.map(({ forest }) => forest.areaHa))).toBeGreaterThan(
    1.5 * meanAreaHa,
  );
});

test('no candidate has an unsuitable type', () => {
  expect(candidates.map(({ forest }) => forest.forestType)).not.toContain('deciduous');
});

test('no candidate has restricted access', () => {
  expect(candidates.filter(({ forest }) => forest.access)).toEqual([]);
});

test('at most 60 distinct tiles are read', async () => {
  const dataset = createMemoryDataset(testRegion);
  await findDistantCandidates(dataset, REQUIREMENTS, QUERY);
  expect(new Set(dataset.readLog).size).toBeLessThanOrEqual(60);
});

test('there are no candidates when the radius holds fewer than 200 forests', async () => {
  const query = { ...QUERY, radiusKm: 10 };
  expect(await findDistantCandidates(createMemoryDataset(testRegion), REQUIREMENTS, query)).toEqual(
    [],
  );
});
