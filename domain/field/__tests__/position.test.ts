import { offsetCoordinates } from '@/dev/forests/generateWoods';
import { computeCarOffset } from '@/domain/field/carMark';
import { listNearbyFinds, sortFindsByDistance } from '@/domain/field/nearbyFinds';
import { getFixQuality } from '@/domain/field/positionFix';

const CENTER = { lat: 54, lon: 24 };

function createFix(eastKm, northKm, accuracyMeters = 10) {
  return { coordinates: offsetCoordinates(CENTER, eastKm, northKm), accuracyMeters, timeMs: 0 };
}

test.each([
  [30, 60_000, 'good'],
  [31, 0, 'poor'],
  [null, 0, 'poor'],
  [5, 60_001, 'stale'],
])('a fix with accuracyMeters=%p and ageMs=%i is %s', (accuracyMeters, ageMs, expected) => {
  expect(getFixQuality(createFix(0, 0, accuracyMeters), ageMs)).toBe(expected);
});

describe('computeCarOffset', () => {
  test('measures from the position to the car', () => {
    const offset = computeCarOffset(createFix(0.3, 0.4), createFix(0, 0));
    expect(offset.distanceKm).toBeCloseTo(0.5, 2);
    expect(offset.bearingDegrees).toBeCloseTo(217, 0);
  });

  test('gives no bearing within the error of the position', () => {
    expect(computeCarOffset(createFix(0, 0.05, 80), createFix(0, 0)).bearingDegrees).toBeNull();
  });

  test('gives no bearing within the error of the mark', () => {
    expect(computeCarOffset(createFix(0, 0.05), createFix(0, 0, 80)).bearingDegrees).toBeNull();
  });
});

describe('nearby finds', () => {
  const finds = listNearbyFinds(
    [
      { id: 'edge', ...offsetCoordinates(CENTER, 0, 1.1) },
      { id: 'distant', ...offsetCoordinates(CENTER, 0, 3) },
      { id: 'unlocated', lat: null, lon: null },
      { id: 'center', ...CENTER },
    ],
    { center: CENTER, radiusKm: 1 },
  );

  test('are those in and beside the area', () => {
    expect(finds.map(({ entry }) => entry.id)).toEqual(['edge', 'center']);
  });

  test('sort nearest first', () => {
    expect(sortFindsByDistance(finds, CENTER).map(({ entry }) => entry.id)).toEqual([
      'center',
      'edge',
    ]);
  });
});
