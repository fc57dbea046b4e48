import { offsetCoordinates } from '@/dev/forests/generateWoods';
import { containsPoint } from '@/domain/forests/outline';
import { computeDistanceKm } from '@/domain/geo/coordinates';
import {
  buildTestRegion,
  createForestFeature,
  createRectangleRing,
  listIds,
  TEST_ORIGIN,
} from '@/test/support/forestDataset';

/** 200 m from south to north, so 100 m of `width` is 2 ha. */
function createParcel(wayId, west, width, tags?) {
  return createForestFeature(wayId, [createRectangleRing(west, 0, width, 200)], tags);
}

describe('joining', () => {
  const chain = [createParcel(1, 0, 100), createParcel(2, 100, 100), createParcel(3, 200, 150)];

  test("a wood mapped in small parcels is kept once, under its largest parcel's id", async () => {
    expect((await buildTestRegion(chain)).forests).toMatchObject([{ id: 'w3', areaHa: 7 }]);
  });

  test('the joined outline covers the parcel farthest from the largest', async () => {
    const [forest] = (await buildTestRegion(chain)).forests;
    expect(containsPoint(forest.outlines[0], offsetCoordinates(TEST_ORIGIN, 0.05, 0.1))).toBe(true);
  });

  test('an overlap is counted once', async () => {
    const { forests } = await buildTestRegion([createParcel(1, 0, 200), createParcel(2, 100, 200)]);
    expect(forests).toMatchObject([{ areaHa: 6 }]);
  });

  test('a small parcel between two forests joins the larger, and both keep their ids', async () => {
    const { forests } = await buildTestRegion([
      createParcel(1, 0, 400),
      createParcel(2, 400, 100),
      createParcel(3, 500, 500),
    ]);
    expect(forests).toMatchObject([
      { id: 'w1', areaHa: 8 },
      { id: 'w3', areaHa: 12 },
    ]);
  });

  test.each([
    ['another type', createParcel(2, 200, 100, { leaf_type: 'mixed' })],
    ['another name', createParcel(2, 200, 100, { name: 'Other Wood' })],
    ['restricted access', createParcel(2, 200, 100, { access: 'private' })],
    ['a gap of 10 m', createParcel(2, 210, 100)],
  ])('a parcel with %s stays separate', async (_, parcel) => {
    const { forests } = await buildTestRegion([createParcel(1, 0, 200), parcel], { minAreaHa: 1 });
    expect(listIds(forests)).toEqual(['w1', 'w2']);
  });

  test('joining stops at 2,200 ha', async () => {
    const parcels = Array.from({ length: 625 }, (_, index) =>
      createForestFeature(index, [
        createRectangleRing((index % 25) * 200, Math.floor(index / 25) * 200, 200, 200),
      ]),
    );
    const { forests, report } = await buildTestRegion(parcels);
    expect(Math.max(...forests.map((forest) => forest.areaHa))).toBeLessThanOrEqual(2201);
    expect(report.totalAreaHa).toBeGreaterThan(2490);
  });
});

describe('splitting a forest of 40,000 ha', () => {
  const tags = { name: 'Great Forest', leaf_type: 'mixed', access: 'private' };
  let testRegion;
  beforeAll(async () => {
    testRegion = await buildTestRegion([
      createForestFeature(1, [createRectangleRing(-5, -5, 20_000, 20_000)], tags),
    ]);
  });

  test('no piece exceeds 2,000 ha', () => {
    expect(Math.max(...testRegion.forests.map((forest) => forest.areaHa))).toBeLessThanOrEqual(
      2000,
    );
  });

  test('slivers along the grid join a neighbour, so no area is lost', () => {
    expect(testRegion.report.skipCounts).toEqual({});
    expect(testRegion.report.totalAreaHa / 40_000).toBeCloseTo(1, 2);
  });

  test('a piece lies within 5 km of its corner', () => {
    const distancesKm = testRegion.forests.map((forest) =>
      computeDistanceKm(TEST_ORIGIN, forest.centroid),
    );
    expect(Math.min(...distancesKm)).toBeLessThan(5);
  });

  test('every piece keeps the attributes', () => {
    for (const forest of testRegion.forests) {
      expect(forest).toMatchObject({
        name: 'Great Forest',
        forestType: 'mixed',
        access: 'private',
      });
    }
  });

  test('the pieces keep their ids when the forest grows', async () => {
    const grown = await buildTestRegion([
      createForestFeature(1, [createRectangleRing(-7000, -5, 26_995, 20_000)], tags),
    ]);
    expect(listIds(grown.forests)).toEqual(expect.arrayContaining(listIds(testRegion.forests)));
  });
});
