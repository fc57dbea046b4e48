export interface Coordinates {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_KM = 6371.0088;
export const KM_PER_LATITUDE_DEGREE = convertToRadians(1) * EARTH_RADIUS_KM;

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
type CompassPoint = (typeof COMPASS_POINTS)[number];

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Wraps `lon` into [-180, 180). */
export function normalizeLongitude(lon: number): number {
  return lon - 360 * Math.floor((lon + 180) / 360);
}

/** Great-circle distance by the haversine formula. */
export function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  const latSine = Math.sin(convertToRadians(to.lat - from.lat) / 2);
  const lonSine = Math.sin(convertToRadians(to.lon - from.lon) / 2);
  const cosineProduct = Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat));
  const haversine = latSine ** 2 + cosineProduct * lonSine ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Initial bearing, clockwise from true north, in [0, 360). */
export function computeBearingDegrees(from: Coordinates, to: Coordinates): number {
  const fromLat = convertToRadians(from.lat);
  const toLat = convertToRadians(to.lat);
  const lonDelta = convertToRadians(to.lon - from.lon);
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return ((Math.atan2(east, north) * 180) / Math.PI + 360) % 360;
}

export function getCompassPoint(bearingDegrees: number): CompassPoint {
  return COMPASS_POINTS[Math.round(bearingDegrees / 45) % COMPASS_POINTS.length];
}
