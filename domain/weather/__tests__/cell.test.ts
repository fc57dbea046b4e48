import fc from 'fast-check';

import { normalizeLongitude } from '@/domain/geo/coordinates';

import { getCellCenter, getCellKey, isCellKey } from '../cell';

const PROPERTY_OPTIONS = { seed: 20261007, numRuns: 500 };
const coordinates = fc.record({
  lat: fc.integer({ min: -90_000, max: 90_000 }).map((value) => value / 1000),
  lon: fc.integer({ min: -180_000, max: 180_000 }).map((value) => value / 1000),
});

test.each([
  [49.409, 8.695, '494_87'],
  [54.14, -4.48, '541_-45'],
  [-0.04, -0.04, '0_0'],
  [-16.8, 179.97, '-168_-1800'],
  [-16.8, -179.97, '-168_-1800'],
])('the cell of %d, %d is %s', (lat, lon, expected) => {
  expect(getCellKey({ lat, lon })).toBe(expected);
});

test('a cell centre is at most 0.05° from any point of the cell', () => {
  const property = fc.property(coordinates, (point) => {
    const center = getCellCenter(getCellKey(point));
    expect(Math.abs(center.lat - point.lat)).toBeLessThan(0.0501);
    expect(Math.abs(normalizeLongitude(center.lon - point.lon))).toBeLessThan(0.0501);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('isCellKey accepts every generated key', () => {
  fc.assert(
    fc.property(coordinates, (point) => isCellKey(getCellKey(point))),
    PROPERTY_OPTIONS,
  );
});

test.each(['', '494', '49.4_8.7', '0494_87', '-0_0', '901_0', '0_1800', '1_2_3', 'a/b', 'NaN_NaN'])(
  'isCellKey rejects %j',
  (text) => {
    expect(isCellKey(text)).toBe(false);
  },
);
