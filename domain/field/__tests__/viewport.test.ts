import fc from 'fast-check';

import { offsetCoordinates } from '@/dev/forests/generateWoods';
import { chooseScaleMeters } from '@/domain/field/scaleBar';
import {
  computeVisibleArea,
  containsPixel,
  createViewport,
  projectToPixel,
  truncateLine,
} from '@/domain/field/viewport';
import { createUnitFormatter } from '@/domain/units/unitFormatter';

const CENTER = { lat: 54, lon: 24 };
const SIZE = { width: 300, height: 400 };

function createScene(overrides = {}, center = CENTER) {
  const outerRing = [
    [-1, -1],
    [1, -1],
    [0, 1],
  ].map(([eastKm, northKm]) => offsetCoordinates(center, eastKm, northKm));
  return { outerRing, position: null, car: null, ...overrides };
}

test('zoom level 0 shows the forest, the position and the car, also across the antimeridian', () => {
  const centers = fc.record({
    lat: fc.integer({ min: -70, max: 70 }),
    lon: fc.constantFrom(-120, 0, 179.999),
  });
  const offsetsKm = fc.tuple(fc.integer({ min: -4, max: 4 }), fc.integer({ min: -4, max: 4 }));
  fc.assert(
    fc.property(centers, offsetsKm, offsetsKm, (center, positionOffset, carOffset) => {
      const position = offsetCoordinates(center, ...positionOffset);
      const car = offsetCoordinates(center, ...carOffset);
      const scene = createScene({ position, car }, center);
      const viewport = createViewport(computeVisibleArea(scene, 0), SIZE);
      const hiddenPoints = [...scene.outerRing, position, car].filter(
        (point) => !containsPixel(SIZE, projectToPixel(point, viewport)),
      );
      expect(hiddenPoints).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('a distant position does not shrink the forest', () => {
  const scene = createScene({ position: offsetCoordinates(CENTER, 30, 0) });
  expect(computeVisibleArea(scene, 0)).toEqual(computeVisibleArea(createScene(), 0));
});

test('zooming in halves the radius around the position', () => {
  const scene = createScene({ position: offsetCoordinates(CENTER, 0.5, 0) });
  expect(computeVisibleArea(scene, 1)).toEqual({
    center: scene.position,
    radiusKm: computeVisibleArea(scene, 0).radiusKm / 2,
  });
});

test('without an outline, the position and the car are fitted', () => {
  const scene = { outerRing: [], position: CENTER, car: offsetCoordinates(CENTER, 0, 2) };
  expect(computeVisibleArea(scene, 0).radiusKm).toBeCloseTo(1, 2);
});

test('a point 500 m north is drawn 500 m above the center', () => {
  const viewport = createViewport({ center: CENTER, radiusKm: 1 }, SIZE);
  const { x, y } = projectToPixel(offsetCoordinates(CENTER, 0, 0.5), viewport);
  expect(x).toBe(SIZE.width / 2);
  expect((SIZE.height / 2 - y) * viewport.metersPerPixel).toBeCloseTo(500, -1);
});

test('truncateLine keeps the direction', () => {
  expect(truncateLine({ x: 0, y: 0 }, { x: 300, y: 400 }, 50)).toEqual({ x: 30, y: 40 });
});

test.each([
  [480, 'metric', '200\u00A0m'],
  [2400, 'metric', '2\u00A0km'],
  [200, 'imperial', '500\u00A0ft'],
  [900, 'imperial', '0.5\u00A0mi'],
])('a scale bar of at most %i m in %s units reads %s', (maxMeters, units, expected) => {
  const { formatDistance } = createUnitFormatter(units, 'en');
  expect(formatDistance(chooseScaleMeters(maxMeters, units) / 1000)).toBe(expected);
});
