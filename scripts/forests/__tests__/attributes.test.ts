import {
  buildTestRegion,
  createForestFeature,
  createRectangleRing,
  listIds,
} from '@/test/support/forestDataset';

import { CORINE_CREDIT, OSM_CREDIT } from '../input/forestTags';

const { geometry } = createForestFeature(1, [createRectangleRing(0, 0, 500, 500)]);

async function importForest(properties, options?) {
  const { forests } = await buildTestRegion(
    [{ geometry, properties: { natural: 'wood', ...properties } }],
    options,
  );
  return forests[0];
}

test.each([
  [{ leaf_type: 'needleleaved' }, 'coniferous'],
  [{ leaf_type: 'broadleaved', wood: 'coniferous' }, 'deciduous'],
  [{ leaf_type: 'broadleaved;needleleaved' }, 'mixed'],
  [{ wood: 'mixed' }, 'mixed'],
  [{ CODE_18: 312 }, 'coniferous'],
  [{ leaf_cycle: 'deciduous' }, null],
  [{ leaf_type: 'constructor' }, null],
  [{}, null],
])('the tags %j give the type %s', async (tags, expected) => {
  expect((await importForest(tags)).forestType).toBe(expected);
});

test.each([
  ['private', 'private'],
  ['No', 'no'],
  ['permissive', undefined],
])('access=%s is stored as %s', async (access, expected) => {
  expect((await importForest({ access })).access).toBe(expected);
});

test.each([
  [{ '@type': 'way', '@id': 42 }, 'w42'],
  [{ '@id': 'relation/42' }, 'r42'],
  [{ id: 'a85' }, 'r42'],
  [{ osm_way_id: '42' }, 'w42'],
  [{ osm_id: '42' }, 'osm42'],
])('the properties %j give the id %s', async (properties, expected) => {
  expect((await importForest(properties)).id).toBe(expected);
});

test('a forest without a source id has the same id in every region', async () => {
  const first = await importForest({}, { regionName: 'First' });
  const second = await importForest({}, { regionName: 'Second' });
  expect(first.id).toBe(second.id);
});

test('equal row numbers in two regions give different ids', async () => {
  const first = await importForest({ id: 1 }, { regionName: 'First' });
  const second = await importForest({ id: 1 }, { regionName: 'Second' });
  expect(first.id).not.toBe(second.id);
});

test('separate woods that share a source id are all kept', async () => {
  const features = [0, 1000, 2000].map((west) =>
    createForestFeature(1, [createRectangleRing(west, 0, 500, 500)]),
  );
  const { forests } = await buildTestRegion(features);
  expect(new Set(listIds(forests)).size).toBe(3);
});

test.each([
  [{ fclass: 'forest' }, {}, OSM_CREDIT],
  [{ CODE_18: '313' }, {}, CORINE_CREDIT],
  [{ landuse: 'forest' }, { credit: 'State forestry office' }, 'State forestry office'],
])(
  'the properties %j with the options %j are credited to %s',
  async (properties, options, expected) => {
    const { region } = await buildTestRegion([{ geometry, properties }], options);
    expect(region.credits).toEqual([expected]);
  },
);
