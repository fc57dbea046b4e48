import { encodeOutline } from '@/domain/forests/outline';

/** A ForestArea whose outline extends `halfSideDegrees` from `centroid` in each direction. */
export function createSquareForest(id, centroid, halfSideDegrees) {
  const ring = [
    [-1, -1],
    [-1, 1],
    [1, 1],
    [1, -1],
  ].map(([latSign, lonSign]) => ({
    lat: centroid.lat + latSign * halfSideDegrees,
    lon: centroid.lon + lonSign * halfSideDegrees,
  }));
  return { id, name: null, forestType: null, centroid, areaHa: 10, outline: encodeOutline([ring]) };
}
