import { areaD, type PointD } from 'clipper2-ts';
import simplify from 'simplify-js';

import { containsPoint, encodeOutline, measureOutlineBytes } from '@/domain/forests/outline';
import type { StoredForest } from '@/domain/forests/tiles';
import type { EncodedOutline } from '@/domain/forests/types';
import { normalizeLongitude, type Coordinates } from '@/domain/geo/coordinates';

import { findInteriorPoint } from './interiorPoint';
import { convertToCoordinates, getMetersPerUnit, type Polygon } from './polygon';

type ForestShape = Pick<StoredForest, 'centroid' | 'extentKm' | 'outlines'>;

/** 15 m, unless the forest is so narrow that its centroid would fall outside the outline. */
const DETAILED_TOLERANCES_METERS = [15, 5, 1];
const COARSE_TOLERANCES_METERS = [25, 40, 60, 100, 160, 250, 400, 600];
/** A coarser outline is stored when it is at most this fraction of the previous one. */
const MAX_SIZE_RATIO = 0.65;
const MIN_REDUCIBLE_BYTES = 60;

/** Returns null for a sliver that has no interior at the outline's precision. */
export function createForestShape(polygon: Polygon): ForestShape | null {
  const scale = getMetersPerUnit(polygon);
  const origin = polygon[0][0];
  const rings = polygon.map((ring) =>
    ring.map(({ x, y }) => ({ x: (x - origin.x) * scale.x, y: (y - origin.y) * scale.y })),
  );
  const center = findInteriorPoint(rings);

  // The outline shifts with its centroid, which is always within [-180, 180].
  const centerLon = convertToCoordinates({ x: origin.x + center.x / scale.x, y: 0 }).lon;
  const lonShift = normalizeLongitude(centerLon) - centerLon;
  function unprojectPoint({ x, y }: PointD): Coordinates {
    const { lat, lon } = convertToCoordinates({
      x: origin.x + x / scale.x,
      y: origin.y + y / scale.y,
    });
    return { lat: roundDegrees(lat), lon: roundDegrees(lon + lonShift) };
  }

  const centroid = unprojectPoint(center);
  const outlines = listDetailLevels((toleranceMeters) => {
    const simplified = simplifyRings(rings, toleranceMeters);
    const outline = encodeOutline(simplified.map((ring) => ring.map(unprojectPoint)));
    return containsPoint(outline, centroid) ? outline : null;
  });
  if (outlines.length === 0) return null;

  const extentMeters = rings[0].reduce(
    (maxDistance, { x, y }) => Math.max(maxDistance, Math.hypot(x - center.x, y - center.y)),
    0,
  );
  return { centroid, extentKm: Math.ceil(extentMeters / 10) / 100, outlines };
}

function listDetailLevels(
  createOutline: (toleranceMeters: number) => EncodedOutline | null,
): EncodedOutline[] {
  let detailed: EncodedOutline | null = null;
  for (const tolerance of DETAILED_TOLERANCES_METERS) detailed ??= createOutline(tolerance);
  if (!detailed) return [];

  const outlines = [detailed];
  for (const tolerance of COARSE_TOLERANCES_METERS) {
    const previousBytes = measureOutlineBytes(outlines[outlines.length - 1]);
    if (previousBytes < MIN_REDUCIBLE_BYTES) break;
    const outline = createOutline(tolerance);
    if (outline && measureOutlineBytes(outline) <= previousBytes * MAX_SIZE_RATIO)
      outlines.push(outline);
  }
  return outlines;
}

/** Drops holes that are too small to see at `toleranceMeters`. */
function simplifyRings(rings: PointD[][], toleranceMeters: number): PointD[][] {
  const [outerRing, ...holes] = rings.map((ring) =>
    simplify([...ring, ring[0]], toleranceMeters, true).slice(0, -1),
  );
  const minHoleArea = (2 * toleranceMeters) ** 2;
  return [outerRing, ...holes.filter((hole) => Math.abs(areaD(hole)) >= minHoleArea)];
}

function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e5) / 1e5;
}
