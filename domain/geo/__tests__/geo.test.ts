import fc from 'fast-check';

import { computeEnclosingCircle } from '../bounds';
import { computeBearingDegrees, computeDistanceKm, getCompassPoint } from '../coordinates';
import { projectToMeters } from '../projection';

const WEST_OF_ANTIMERIDIAN = { lat: 0, lon: 179.95 };
const EAST_OF_ANTIMERIDIAN = { lat: 0, lon: -179.95 };

test('distance crosses the antimeridian the short way', () => {
  expect(computeDistanceKm(WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN)).toBeCloseTo(11.12, 2);
});

test('projection crosses the antimeridian the short way', () => {
  expect(projectToMeters(EAST_OF_ANTIMERIDIAN, WEST_OF_ANTIMERIDIAN).x).toBeCloseTo(11_120, -1);
});

test('the enclosing circle crosses the antimeridian the short way', () => {
  expect(
    computeEnclosingCircle([WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN], 0).radiusKm,
  ).toBeCloseTo(5.56, 2);
});

test('the enclosing circle contains every point', () => {
  const coordinates = fc.record({
    lat: fc.double({ min: -85, max: 85, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  fc.assert(
    fc.property(fc.array(coordinates, { minLength: 1 }), (points) => {
      const { center, radiusKm } = computeEnclosingCircle(points, 0);
      for (const point of points)
        expect(computeDistanceKm(center, point)).toBeLessThanOrEqual(radiusKm);
    }),
    { seed: 1 },
  );
});

test.each([
  [{ lat: 1, lon: -0.1 }, 'N'],
  [{ lat: 1, lon: 1 }, 'NE'],
  [{ lat: -1, lon: 0 }, 'S'],
  [{ lat: 0, lon: -1 }, 'W'],
])('the compass point from 0, 0 to %j is %s', (target, expected) => {
  expect(getCompassPoint(computeBearingDegrees({ lat: 0, lon: 0 }, target))).toBe(expected);
});
