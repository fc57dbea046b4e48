import {
  buildTestRegion,
  createForestFeature,
  createMemoryDataset,
  createRectangleRing,
  TEST_ORIGIN,
} from '@/test/support/forestDataset';

import { findNearestForests } from '../nearestForests';

const SQUARE = createRectangleRing(0, 0, 1000, 1000);
const INNER_SQUARE = createRectangleRing(100, 100, 400, 400);

async function searchTwoRegions(olderFeature, newerFeature) {
  const dataset = createMemoryDataset(
    await buildTestRegion([olderFeature], { regionName: 'Older' }),
    await buildTestRegion([newerFeature], { regionName: 'Newer' }),
  );
  const matches = await findNearestForests(dataset, {
    origin: TEST_ORIGIN,
    radiusKm: 5,
    limit: 200,
  });
  return matches.map((match) => match.forest);
}

test('the newer of two equal copies is returned', async () => {
  const forests = await searchTwoRegions(
    createForestFeature(1, [SQUARE]),
    createForestFeature(1, [SQUARE], { access: 'private' }),
  );
  expect(forests).toMatchObject([{ id: 'w1', access: 'private' }]);
});

test('a complete copy is preferred to one that an extract border has cut', async () => {
  const forests = await searchTwoRegions(
    createForestFeature(1, [SQUARE]),
    createForestFeature(1, [INNER_SQUARE]),
  );
  expect(forests.map((forest) => Math.round(forest.areaHa))).toEqual([100]);
});

test('one wood under different ids in two sources is returned once', async () => {
  const corineFeature = {
    ...createForestFeature(1, [INNER_SQUARE]),
    id: undefined,
    properties: { CODE_18: '311' },
  };
  const forests = await searchTwoRegions(createForestFeature(1, [SQUARE]), corineFeature);
  expect(forests).toMatchObject([{ id: 'w1' }]);
});

test("a wood inside a hole of another region's forest is not a duplicate", async () => {
  const forests = await searchTwoRegions(
    createForestFeature(1, [SQUARE, INNER_SQUARE]),
    createForestFeature(2, [INNER_SQUARE]),
  );
  expect(forests).toHaveLength(2);
});
