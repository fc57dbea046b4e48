import fc from 'fast-check';

import { computeMinDistanceKm, getPointBounds, mergeBounds } from '../bounds';
import { computeDistanceKm } from '../coordinates';

const coordinates = fc.record({
  lat: fc.integer({ min: -9000, max: 9000 }).map((value) => value / 100),
  lon: fc.integer({ min: -18000, max: 18000 }).map((value) => value / 100),
});

test('computeMinDistanceKm never exceeds the distance to a point within the bounds', () => {
  fc.assert(
    fc.property(
      coordinates,
      fc.array(coordinates, { minLength: 1, maxLength: 4 }),
      (origin, points) => {
        const nearestKm = Math.min(...points.map((point) => computeDistanceKm(origin, point)));
        const bounds = mergeBounds(points.map(getPointBounds));
        expect(computeMinDistanceKm(origin, bounds)).toBeLessThanOrEqual(nearestKm + 1e-6);
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});

test('computeMinDistanceKm measures across the antimeridian', () => {
  const bounds = { south: -1, west: -180, north: 1, east: -179 };
  expect(computeMinDistanceKm({ lat: 0, lon: 179.9 }, bounds)).toBeCloseTo(11.12, 2);
});
