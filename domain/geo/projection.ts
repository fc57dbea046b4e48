import {
  convertToRadians,
  KM_PER_LATITUDE_DEGREE,
  normalizeLongitude,
  type Coordinates,
} from './coordinates';

const METERS_PER_LATITUDE_DEGREE = KM_PER_LATITUDE_DEGREE * 1000;

/** Meters from `center` in SVG axes: x grows to the east and y to the south. */
export function projectToMeters(point: Coordinates, center: Coordinates): { x: number; y: number } {
  const metersPerLongitudeDegree =
    METERS_PER_LATITUDE_DEGREE * Math.cos(convertToRadians(center.lat));
  return {
    x: normalizeLongitude(point.lon - center.lon) * metersPerLongitudeDegree,
    y: (center.lat - point.lat) * METERS_PER_LATITUDE_DEGREE,
  };
}

/** SVG path data for `rings`, in the axes of projectToMeters. */
export function buildRingsPath(rings: Coordinates[][], center: Coordinates): string {
  const formatPoint = (point: Coordinates) => {
    const { x, y } = projectToMeters(point, center);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  };
  return rings.map((ring) => `M${ring.map(formatPoint).join('L')}Z`).join('');
}
