import {
  computeDistanceKm,
  convertToRadians,
  EARTH_RADIUS_KM,
  normalizeLongitude,
  type Coordinates,
} from './coordinates';

export const KM_PER_LATITUDE_DEGREE = convertToRadians(EARTH_RADIUS_KM);

export interface Circle {
  center: Coordinates;
  radiusKm: number;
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
  const bounds = { south: 90, north: -90, west: 0, east: 0 };
  for (const { lat, lon } of points) {
    // Offsets from one point stay continuous across the antimeridian.
    const lonOffset = normalizeLongitude(lon - referenceLon);
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, lonOffset);
    bounds.east = Math.max(bounds.east, lonOffset);
  }
  const center = {
    lat: (bounds.south + bounds.north) / 2,
    lon: normalizeLongitude(referenceLon + (bounds.west + bounds.east) / 2),
  };
  const radiusKm = points.reduce(
    (maxKm, point) => Math.max(maxKm, computeDistanceKm(center, point)),
    minRadiusKm,
  );
  return { center, radiusKm };
}
