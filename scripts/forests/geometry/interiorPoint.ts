import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { PointD } from 'clipper2-ts';
import polylabel from 'polylabel';

const MIN_CLEARANCE_METERS = 50;
const POLYLABEL_PRECISION_METERS = 2;
const PROBE_OFFSETS = [-MIN_CLEARANCE_METERS, 0, MIN_CLEARANCE_METERS];

/**
 * The centre of mass when it is well inside, otherwise the point farthest from any edge.
 * `rings` are open and in metres.
 */
export function findInteriorPoint(rings: PointD[][]): PointD {
  const coordinates = rings.map((ring) => [...ring, ring[0]].map(({ x, y }) => [x, y]));
  const center = computeCenterOfMass(rings);
  const probes = PROBE_OFFSETS.flatMap((dx) =>
    PROBE_OFFSETS.map((dy) => [center.x + dx, center.y + dy]),
  );
  if (probes.every((probe) => booleanPointInPolygon(probe, { type: 'Polygon', coordinates }))) {
    return center;
  }
  const [x, y] = polylabel(coordinates, POLYLABEL_PRECISION_METERS);
  return { x, y };
}

/** Shoelace formula. Holes wind the other way, so they subtract. */
function computeCenterOfMass(rings: PointD[][]): PointD {
  const sum = { x: 0, y: 0, weight: 0 };
  for (const ring of rings) {
    ring.forEach((start, index) => {
      const end = ring[(index + 1) % ring.length];
      const crossProduct = start.x * end.y - end.x * start.y;
      sum.x += (start.x + end.x) * crossProduct;
      sum.y += (start.y + end.y) * crossProduct;
      sum.weight += 3 * crossProduct;
    });
  }
  return { x: sum.x / sum.weight, y: sum.y / sum.weight };
}
