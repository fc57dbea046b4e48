import {
  computeDistanceKm,
  convertToRadians,
  KM_PER_LATITUDE_DEGREE,
  normalizeLongitude,
  type Coordinates,
} from './coordinates';

/** Degrees, with `west <= east`. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface Circle {
  center: Coordinates;
  radiusKm: number;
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

/** Height and width of the circle's bounding box, capped to what a Mercator map can show. */
export function computeSpanDegrees({ center, radiusKm }: Circle): {
  latSpan: number;
  lonSpan: number;
} {
  const latSpan = (2 * radiusKm) / KM_PER_LATITUDE_DEGREE;
  const lonSpan = latSpan / Math.cos(convertToRadians(center.lat));
  return {
    latSpan: Math.min(latSpan, 2 * (90 - Math.abs(center.lat))),
    lonSpan: Math.min(lonSpan, 350),
  };
}

/** A circle around the center of the bounding box of `points`, which must not be empty. */
export function computeEnclosingCircle(points: Coordinates[], minRadiusKm: number): Circle {
  const referenceLon = points[0].lon;
  // Offsets from one point stay continuous across the antimeridian.
  const offsetBounds = mergeBounds(
    points.map(({ lat, lon }) =>
      getPointBounds({ lat, lon: normalizeLongitude(lon - referenceLon) }),
    ),
  );
  const offsetCenter = getBoundsCenter(offsetBounds);
  const center = {
    lat: offsetCenter.lat,
    lon: normalizeLongitude(referenceLon + offsetCenter.lon),
  };
  const radiusKm = points.reduce(
    (maxKm, point) => Math.max(maxKm, computeDistanceKm(center, point)),
    minRadiusKm,
  );
  return { center, radiusKm };
}
