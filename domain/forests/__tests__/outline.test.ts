import { containsPoint, decodeOutline, encodeOutline } from '../outline';

function createSquare(south, west, size) {
  return [
    { lat: south, lon: west },
    { lat: south, lon: west + size },
    { lat: south + size, lon: west + size },
    { lat: south + size, lon: west },
  ];
}

const RINGS_WITH_HOLE = [createSquare(50, 10, 3), createSquare(51, 11, 1)];

test('decodeOutline restores the rings that were encoded', () => {
  expect(decodeOutline(encodeOutline(RINGS_WITH_HOLE))).toEqual(RINGS_WITH_HOLE);
});

test.each([
  ['inside the forest', { lat: 50.5, lon: 10.5 }, true],
  ['inside a hole', { lat: 51.5, lon: 11.5 }, false],
  ['outside the forest', { lat: 50.5, lon: 9.5 }, false],
])('containsPoint classifies a point %s', (_, point, expected) => {
  expect(containsPoint(encodeOutline(RINGS_WITH_HOLE), point)).toBe(expected);
});

test('containsPoint finds a point beyond the antimeridian', () => {
  const outline = encodeOutline([createSquare(-17, 179.5, 1)]);
  expect(containsPoint(outline, { lat: -16.5, lon: -179.8 })).toBe(true);
});
