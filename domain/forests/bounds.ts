import {
  computeDistanceKm,
  convertToRadians,
  normalizeLongitude,
  type Coordinates,
} from '@/domain/geo/coordinates';

/** Degrees, with `west <= east`. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export function getPointBounds({ lat, lon }: Coordinates): Bounds {
  return { south: lat, west: lon, north: lat, east: lon };
}

/** `boundsList` must not be empty. */
export function mergeBounds(boundsList: Bounds[]): Bounds {
  return boundsList.reduce((merged, bounds) => ({
    south: Math.min(merged.south, bounds.south),
    west: Math.min(merged.west, bounds.west),
    north: Math.max(merged.north, bounds.north),
    east: Math.max(merged.east, bounds.east),
  }));
}

export function getBoundsCenter({ south, west, north, east }: Bounds): Coordinates {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

export function isWithinBounds({ lat, lon }: Coordinates, bounds: Bounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}

/** Great-circle distance from `origin` to the nearest point of `bounds`. */
export function computeMinDistanceKm(origin: Coordinates, bounds: Bounds): number {
  const centerOffset = Math.abs(normalizeLongitude(getBoundsCenter(bounds).lon - origin.lon));
  const lonGap = Math.max(0, centerOffset - (bounds.east - bounds.west) / 2);
  // The point of a meridian that is nearest to the origin lies poleward of the origin's latitude.
  const originLat = convertToRadians(origin.lat);
  const nearestLat =
    Math.atan2(Math.sin(originLat), Math.cos(originLat) * Math.cos(convertToRadians(lonGap))) *
    (180 / Math.PI);
  const clampedLat = Math.min(bounds.north, Math.max(bounds.south, nearestLat));
  const distancesKm = [clampedLat, bounds.south, bounds.north].map((lat) =>
    computeDistanceKm(origin, { lat, lon: origin.lon + lonGap }),
  );
  return Math.min(...distancesKm);
}
