import { area } from '@turf/area';
import fc from 'fast-check';

import { createWoodFeature, offsetCoordinates } from '@/dev/forests/generateWoods';
import { containsPoint } from '@/domain/forests/outline';
import { computeDistanceKm } from '@/domain/geo/coordinates';
import {
  buildTestRegion,
  createForestFeature,
  createRectangleRing,
  listIds,
  TEST_ORIGIN,
} from '@/test/support/forestDataset';

const SQUARE = createRectangleRing(0, 0, 1000, 1000);
const [SOUTH_WEST, SOUTH_EAST, NORTH_EAST, NORTH_WEST] = SQUARE;

function createMultiPolygonFeature(rings) {
  return {
    ...createForestFeature(1, []),
    geometry: { type: 'MultiPolygon', coordinates: rings.map((ring) => [ring]) },
  };
}

test.each([
  ['point', { geometry: { type: 'Point', coordinates: SOUTH_WEST } }],
  ['line', { geometry: { type: 'LineString', coordinates: SQUARE } }],
  ['noGeometry', { geometry: null }],
  ['notForest', createForestFeature(2, [SQUARE], { landuse: 'meadow' })],
  ['brokenRing', createForestFeature(2, [SQUARE.slice(0, 4)])],
  ['brokenRing', createForestFeature(2, [[SOUTH_WEST, SOUTH_EAST, SOUTH_WEST]])],
  ['brokenRing', createForestFeature(2, [[SOUTH_WEST, SOUTH_WEST, SOUTH_WEST, SOUTH_WEST]])],
  [
    'brokenRing',
    createForestFeature(2, [[SOUTH_WEST, NORTH_EAST, SOUTH_EAST, NORTH_WEST, SOUTH_WEST]]),
  ],
  ['brokenRing', createForestFeature(2, [[SOUTH_WEST, [null, 50], NORTH_EAST, SOUTH_WEST]])],
  ['brokenRing', createForestFeature(2, null)],
  ['brokenHole', createForestFeature(2, [SQUARE, [SOUTH_WEST]])],
  ['outOfRange', createForestFeature(2, [[SOUTH_WEST, SOUTH_EAST, [10, 95], SOUTH_WEST]])],
  ['oversized', createForestFeature(2, [[SOUTH_WEST, SOUTH_EAST, [0, 0], SOUTH_WEST]])],
  ['duplicate', createForestFeature(1, [SQUARE])],
  ['tooSmall', createForestFeature(2, [createRectangleRing(5000, 0, 200, 200)])],
])('an unusable feature is counted as %s (case %#)', async (reason, feature) => {
  const { report } = await buildTestRegion([createForestFeature(1, [SQUARE]), feature]);
  expect(report.skipCounts).toEqual({ [reason]: 1 });
});

test('a ring with a small self-intersection is repaired', async () => {
  const [east, north] = NORTH_EAST;
  const loop = [
    [east, north + 0.0001],
    [east + 0.0001, north],
  ];
  const feature = createForestFeature(1, [
    [SOUTH_WEST, SOUTH_EAST, ...loop, NORTH_WEST, SOUTH_WEST],
  ]);
  expect((await buildTestRegion([feature])).forests[0].areaHa).toBeCloseTo(100, 0);
});

test('minAreaHa lowers the size limit', async () => {
  const feature = createForestFeature(1, [createRectangleRing(0, 0, 200, 100)]);
  expect((await buildTestRegion([feature], { minAreaHa: 1 })).forests).toMatchObject([
    { areaHa: 2 },
  ]);
});

test('the parts of a multipolygon get the same ids in any order', async () => {
  const rings = [
    SQUARE,
    createRectangleRing(2000, 0, 400, 400),
    createRectangleRing(3000, 0, 300, 300),
  ];
  const { forests } = await buildTestRegion([createMultiPolygonFeature(rings)]);
  const reordered = await buildTestRegion([createMultiPolygonFeature([...rings].reverse())]);
  expect(new Set(listIds(forests)).size).toBe(3);
  expect(reordered.forests).toEqual(forests);
});

test('the centroid of a compact forest is its centre', async () => {
  const { forests } = await buildTestRegion([
    createForestFeature(1, [createRectangleRing(-1000, -200, 2000, 400)]),
  ]);
  expect(forests[0].centroid).toEqual(TEST_ORIGIN);
});

describe('a forest around a central clearing', () => {
  let forest;
  beforeAll(async () => {
    const feature = createForestFeature(1, [SQUARE, createRectangleRing(100, 100, 800, 800)]);
    [forest] = (await buildTestRegion([feature])).forests;
  });

  test('excludes the clearing from its area', () => {
    expect(forest.areaHa).toBeCloseTo(36, 0);
  });

  test('keeps the clearing as a hole', () => {
    expect(containsPoint(forest.outlines[0], offsetCoordinates(TEST_ORIGIN, 0.5, 0.5))).toBe(false);
  });

  test('has its centroid inside every outline', () => {
    expect(forest.outlines.filter((outline) => !containsPoint(outline, forest.centroid))).toEqual(
      [],
    );
  });
});

test('a forest across the antimeridian keeps its size and position', async () => {
  const origin = { lat: -16.8, lon: 180 };
  const { forests } = await buildTestRegion([
    createForestFeature(1, [createRectangleRing(-300, -500, 1000, 1000, origin)]),
  ]);
  expect(forests[0].areaHa).toBeCloseTo(100, 0);
  expect(forests[0].centroid.lon).toBeLessThan(-179.99);
  expect(computeDistanceKm(origin, forests[0].centroid)).toBeCloseTo(0.2, 2);
});

test('the area is within 1.5% of the spherical area of the source outline at any latitude', async () => {
  const woods = fc.record({
    seed: fc.integer({ min: 1, max: 1000 }),
    center: fc.record({
      lat: fc.integer({ min: -70, max: 70 }),
      lon: fc.integer({ min: -179, max: 179 }),
    }),
    areaHa: fc.integer({ min: 10, max: 1900 }),
  });
  await fc.assert(
    fc.asyncProperty(woods, async (wood) => {
      const feature = createWoodFeature(wood);
      const [forest] = (await buildTestRegion([feature])).forests;
      expect(Math.abs((forest.areaHa * 10_000) / area(feature) - 1)).toBeLessThan(0.015);
    }),
    { seed: 1, numRuns: 40 },
  );
});
