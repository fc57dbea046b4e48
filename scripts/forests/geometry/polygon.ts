import {
  areaPaths,
  booleanOpWithPolyTree,
  ClipType,
  FillRule,
  getBounds,
  makePath,
  PolyTree64,
  type Path64,
  type Point64,
  type PolyPath64,
} from 'clipper2-ts';

import { getBoundsCenter, type Bounds } from '@/domain/geo/bounds';
import { convertToRadians, type Coordinates } from '@/domain/geo/coordinates';

/**
 * The outer ring (counter-clockwise), then the holes (clockwise). Rings are open. `x` is longitude
 * and `y` is latitude, in integer microdegrees, because Clipper is exact only on integers.
 */
export type Polygon = Path64[];

export const UNITS_PER_DEGREE = 1e6;
const WGS84_RADIUS_METERS = 6_378_137;
const WGS84_ECCENTRICITY_SQUARED = 0.00669438;
const EQUATOR_METERS_PER_UNIT = convertToRadians(1 / UNITS_PER_DEGREE) * WGS84_RADIUS_METERS;
const SQUARE_METERS_PER_HECTARE = 10_000;

export function convertToCoordinates({ x, y }: Point64): Coordinates {
  return { lat: y / UNITS_PER_DEGREE, lon: x / UNITS_PER_DEGREE };
}

/** Each ring as [x0, y0, x1, y1, …], which JSON writes and parses much faster than objects. */
export function packPolygon(polygon: Polygon): number[][] {
  return polygon.map((ring) => {
    const values: number[] = [];
    for (const { x, y } of ring) values.push(x, y);
    return values;
  });
}

export function unpackPolygon(rings: number[][]): Polygon {
  return rings.map(makePath);
}

export function getPolygonBounds([outerRing]: Polygon): Bounds {
  // Clipper's y axis points down, so `top` is the minimum.
  const { left, top, right, bottom } = getBounds(outerRing);
  return {
    south: top / UNITS_PER_DEGREE,
    west: left / UNITS_PER_DEGREE,
    north: bottom / UNITS_PER_DEGREE,
    east: right / UNITS_PER_DEGREE,
  };
}

/** Scale of each axis on the WGS 84 ellipsoid at the centre of `polygon`. */
export function getMetersPerUnit(polygon: Polygon): { x: number; y: number } {
  const lat = convertToRadians(getBoundsCenter(getPolygonBounds(polygon)).lat);
  const curvature = Math.sqrt(1 - WGS84_ECCENTRICITY_SQUARED * Math.sin(lat) ** 2);
  return {
    x: (EQUATOR_METERS_PER_UNIT * Math.cos(lat)) / curvature,
    y: (EQUATOR_METERS_PER_UNIT * (1 - WGS84_ECCENTRICITY_SQUARED)) / curvature ** 3,
  };
}

export function measureAreaHa(polygon: Polygon): number {
  const scale = getMetersPerUnit(polygon);
  return (areaPaths(polygon) * scale.x * scale.y) / SQUARE_METERS_PER_HECTARE;
}

export function sortByAreaDescending(polygons: Polygon[]): Polygon[] {
  return [...polygons].sort(
    (first, second) =>
      areaPaths(second) - areaPaths(first) || comparePoints(first[0][0], second[0][0]),
  );
}

/** West to east, then south to north. */
export function comparePoints(first: Point64, second: Point64): number {
  return first.x - second.x || first.y - second.y;
}

export function unitePolygons(polygons: Polygon[]): Polygon[] {
  return applyBooleanOperation(ClipType.Union, polygons.flat(), null);
}

export function intersectPolygons(first: Polygon, second: Polygon): Polygon[] {
  return applyBooleanOperation(ClipType.Intersection, first, second);
}

function applyBooleanOperation(
  clipType: ClipType,
  subject: Path64[],
  clip: Path64[] | null,
): Polygon[] {
  const tree = new PolyTree64();
  booleanOpWithPolyTree(clipType, subject, clip, tree, FillRule.Positive);
  return collectPolygons(tree);
}

/** Tree levels alternate between outer rings and holes; an island in a hole is its own polygon. */
function collectPolygons(parent: PolyPath64): Polygon[] {
  return listChildren(parent).flatMap((outer) => {
    const holes = listChildren(outer);
    const polygon = [outer, ...holes].map((node) => node.polygon ?? []);
    return [polygon, ...holes.flatMap(collectPolygons)];
  });
}

function listChildren(node: PolyPath64): PolyPath64[] {
  return Array.from({ length: node.count }, (_, index) => node.child(index));
}
