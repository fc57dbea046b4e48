import {
  buildTestRegion,
  buildTestRegionFromText,
  createForestFeature,
  createRectangleRing,
} from '@/test/support/forestDataset';

import { readFeatures } from '../input/readFeatures';

const OUTER_RING = createRectangleRing(0, 0, 1000, 1000);
const HOLE = createRectangleRing(100, 100, 200, 200);
const SECOND_RING = createRectangleRing(2000, 0, 500, 500);
const TAGS = { name: 'Föhrenwald', leaf_type: 'needleleaved' };
const FEATURES = [
  { ...createForestFeature(1, [OUTER_RING, HOLE], TAGS), id: 'relation/1' },
  createForestFeature(2, [SECOND_RING]),
];
const LINES = FEATURES.map((feature) => JSON.stringify(feature));

function formatCollection(features = FEATURES) {
  return JSON.stringify({ type: 'FeatureCollection', features }, null, 1);
}

function formatWithRings(transformRing) {
  return formatCollection(
    FEATURES.map((feature) => ({
      ...feature,
      geometry: { type: 'Polygon', coordinates: feature.geometry.coordinates.map(transformRing) },
    })),
  );
}

function formatWithProperties(properties) {
  return formatCollection([{ ...FEATURES[0], properties }, FEATURES[1]]);
}

function formatOverpassResponse(extraMembers = {}) {
  const createWay = (ring) => ({ type: 'way', geometry: ring.map(([lon, lat]) => ({ lat, lon })) });
  const members = [
    { ...createWay(OUTER_RING.slice(0, 3)), ref: 11, role: 'outer' },
    { ...createWay(OUTER_RING.slice(2).reverse()), ref: 12, role: 'outer' },
    { ...createWay(HOLE), ref: 13, role: 'inner' },
  ];
  const elements = [
    { type: 'relation', id: 1, members, tags: FEATURES[0].properties },
    { ...createWay(SECOND_RING), id: 2, tags: { natural: 'wood' } },
  ];
  return JSON.stringify({ version: 0.6, elements, ...extraMembers });
}

test.each([
  ['a byte-order mark', `\uFEFF${formatCollection()}`],
  ['CRLF line endings', formatCollection().replaceAll('\n', '\r\n')],
  ['one feature per line, with blank lines', `\n${LINES.join('\r\n\r\n')}\n\n`],
  ['an RFC 8142 sequence', LINES.map((line) => `\x1e${line}\n`).join('')],
  ['a bare array of features', JSON.stringify(FEATURES)],
  ['features in another order', formatCollection([...FEATURES].reverse())],
  ['two concatenated copies', formatCollection() + formatCollection()],
  ['a third coordinate', formatWithRings((ring) => ring.map((position) => [...position, 412]))],
  [
    'coordinates as strings',
    formatWithRings((ring) => ring.map((position) => position.map(String))),
  ],
  ['the opposite winding order', formatWithRings((ring) => [...ring].reverse())],
  ['another start vertex', formatWithRings((ring) => [...ring.slice(1), ring[1]])],
  [
    'tags in another case',
    formatWithProperties({ LANDUSE: 'Forest', Name: ' Föhrenwald ', Leaf_Type: 'NEEDLELEAVED ' }),
  ],
  ['tags nested under "tags"', formatWithProperties({ tags: FEATURES[0].properties })],
  [
    "GDAL's other_tags",
    formatWithProperties({
      landuse: 'forest',
      name: TAGS.name,
      other_tags: '"leaf_type"=>"needleleaved"',
    }),
  ],
  ['Overpass JSON', formatOverpassResponse()],
])('input with %s gives the same forests as clean GeoJSON', async (_, text) => {
  const expected = await buildTestRegion(FEATURES);
  expect((await buildTestRegionFromText(text)).forests).toEqual(expected.forests);
});

test('a chunk boundary inside a character or a number changes nothing', async () => {
  const chunks = [...Buffer.from(formatCollection())].map((byte) => Uint8Array.of(byte));
  const { forests } = await buildTestRegion(readFeatures({ label: 'input', chunks }));
  expect(forests).toEqual((await buildTestRegion(FEATURES)).forests);
});

test.each([
  ['a truncated collection', formatCollection().slice(0, -40), /truncated.*npm run forests:import/],
  ['a collection without its closing brackets', `{"features":[${LINES[0]}`, /truncated/],
  ['a truncated sequence', LINES.join('\n').slice(0, -9), /truncated/],
  ['an HTML error page', '<html><body>Not found</body></html>', /not valid JSON/],
  ['excessive nesting', '['.repeat(10_000), /nesting exceeds 32/],
  ['Latin-1 text', Buffer.from(formatCollection(), 'latin1'), /not UTF-8/],
  ['JSON of another kind', '{"name":"afterrain"}', /no GeoJSON features/],
  [
    'projected coordinates',
    formatWithRings((ring) => ring.map(([lon, lat]) => [lon * 111_319, lat * 111_319])),
    /projected[^]*ogr2ogr/,
  ],
  [
    'an Overpass timeout remark',
    formatOverpassResponse({ remark: 'runtime error: Query timed out' }),
    /incomplete.*timed out/,
  ],
  [
    'Overpass ways without geometry',
    '{"elements":[{"type":"way","id":1,"nodes":[1,2,3,1],"tags":{"natural":"wood"}}]}',
    /out geom/,
  ],
])('%s is rejected with its cause', async (_, text, expectedMessage) => {
  await expect(buildTestRegionFromText(text)).rejects.toThrow(expectedMessage);
});
