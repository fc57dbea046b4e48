import { area, areaPaths, getBounds, stripDuplicates, type Path64 } from 'clipper2-ts';

import type { SkipReason } from '../importReport';
import { isRecord } from '../input/jsonRecords';
import {
  comparePoints,
  getPolygonBounds,
  UNITS_PER_DEGREE,
  unitePolygons,
  type Polygon,
} from './polygon';

type Position = [lon: number, lat: number];
type SkipListener = (reason: SkipReason) => void;

/** Bounds the number of grid pieces that one polygon can produce. */
const MAX_SPAN_UNITS = 10 * UNITS_PER_DEGREE;
/** A self-intersection that changes a ring's area by less than this fraction is repaired. */
const MAX_AREA_ERROR = 0.05;

/** Converts an untrusted GeoJSON geometry to valid polygons, and reports each part that it skips. */
export function parsePolygons(geometry: unknown, onSkip: SkipListener): Polygon[] {
  return listPolygonCoordinates(geometry).flatMap((rings) => parsePolygon(rings, onSkip));
}

function listPolygonCoordinates(geometry: unknown): unknown[] {
  if (!isRecord(geometry)) return [];
  const { type, coordinates, geometries } = geometry;
  if (type === 'Polygon') return [coordinates];
  if (type === 'MultiPolygon' && Array.isArray(coordinates)) return coordinates;
  return Array.isArray(geometries) ? geometries.flatMap(listPolygonCoordinates) : [];
}

/** Returns null when `geometry` has at least one polygon. */
export function getNonPolygonReason(geometry: unknown): SkipReason | null {
  if (listPolygonCoordinates(geometry).length > 0) return null;
  const type = isRecord(geometry) ? geometry.type : null;
  if (type === 'Point' || type === 'MultiPoint') return 'point';
  return type === 'LineString' || type === 'MultiLineString' ? 'line' : 'noGeometry';
}

function parsePolygon(rings: unknown, onSkip: SkipListener): Polygon[] {
  const [outerPositions, ...holePositions]: unknown[] = Array.isArray(rings) ? rings : [];
  const outerParts = parseRing(outerPositions);
  if (typeof outerParts === 'string') {
    onSkip(outerParts);
    return [];
  }
  const referenceLon = getPolygonBounds(outerParts[0]).west;
  const holes: Path64[] = [];
  for (const positions of holePositions) {
    const holeParts = parseRing(positions, referenceLon);
    if (typeof holeParts === 'string') onSkip('brokenHole');
    else holes.push(...holeParts.flat().map((ring) => ring.reverse()));
  }
  const parts = holes.length > 0 ? unitePolygons([...outerParts, holes]) : outerParts;
  if (parts.length === 0) onSkip('brokenRing');
  return parts.map((part) => part.map(rotateToWesternmostVertex));
}

/** Returns the polygons that a ring encloses, whichever winding and start vertex the source used. */
function parseRing(coordinates: unknown, referenceLon?: number): Polygon[] | SkipReason {
  const positions = Array.isArray(coordinates) ? coordinates.map(parsePosition) : [];
  if (positions.length < 4 || positions.some((position) => position.includes(NaN))) {
    return 'brokenRing';
  }
  if (positions.some(([lon, lat]) => Math.abs(lon) > 360 || Math.abs(lat) > 90))
    return 'outOfRange';

  const points = unwrapPositions(positions, referenceLon);
  if (comparePoints(points[0], points[points.length - 1]) !== 0) return 'brokenRing';
  const { left, top, right, bottom } = getBounds(points);
  if (Math.max(right - left, bottom - top) > MAX_SPAN_UNITS) return 'oversized';

  const ring = stripDuplicates(points, true);
  const signedArea = area(ring);
  if (signedArea < 0) ring.reverse();
  const parts = unitePolygons([[rotateToWesternmostVertex(ring)]]);
  const areaError = Math.abs(areaPaths(parts.flat()) - Math.abs(signedArea));
  return areaError < Math.abs(signedArea) * MAX_AREA_ERROR ? parts : 'brokenRing';
}

function parsePosition(value: unknown): Position {
  return Array.isArray(value) ? [parseNumber(value[0]), parseNumber(value[1])] : [NaN, NaN];
}

/** Some converters write numbers as strings. */
function parseNumber(value: unknown): number {
  if (typeof value === 'number') return value;
  return typeof value === 'string' && value.trim() !== '' ? Number(value) : NaN;
}

/** A ring that crosses the antimeridian continues past 180° instead of jumping to -180°. */
function unwrapPositions(
  positions: Position[],
  referenceLon = positions.reduce((maxLon, [lon]) => Math.max(maxLon, lon), -Infinity),
): Path64 {
  return positions.map(([lon, lat]) => ({
    x: Math.round((lon + 360 * Math.round((referenceLon - lon) / 360)) * UNITS_PER_DEGREE),
    y: Math.round(lat * UNITS_PER_DEGREE),
  }));
}

function rotateToWesternmostVertex(ring: Path64): Path64 {
  const startIndex = ring.reduce(
    (minIndex, point, index) => (comparePoints(point, ring[minIndex]) < 0 ? index : minIndex),
    0,
  );
  return [...ring.slice(startIndex), ...ring.slice(0, startIndex)];
}
