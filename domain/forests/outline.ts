import { decode, encode } from '@googlemaps/polyline-codec';

import { normalizeLongitude, type Coordinates } from '@/domain/geo/coordinates';

import type { EncodedOutline } from './types';

/** Rings are open (the first vertex is not repeated) and precise to 1e-5°, about one metre. */
export function encodeOutline(rings: Coordinates[][]): EncodedOutline {
  return rings.map((ring) => encode(ring.map(({ lat, lon }) => [lat, lon])));
}

export function decodeOutline(outline: EncodedOutline): Coordinates[][] {
  return outline.map((ring) => decode(ring).map(([lat, lon]) => ({ lat, lon })));
}

const ringsByOutline = new WeakMap<EncodedOutline, Coordinates[][]>();

/** Returns the same array for the same `outline`, so that recoloring a polygon does not rebuild it. */
export function getOutlineRings(outline: EncodedOutline): Coordinates[][] {
  const rings = ringsByOutline.get(outline) ?? decodeOutline(outline);
  ringsByOutline.set(outline, rings);
  return rings;
}

/** True when `point` is inside the outer ring and outside every hole. */
export function containsPoint(outline: EncodedOutline, point: Coordinates): boolean {
  const [outerRing, ...holes] = decodeOutline(outline);
  return isInsideRing(outerRing, point) && !holes.some((hole) => isInsideRing(hole, point));
}

/** Ray casting. `point` is unwrapped towards the ring, which may extend past the antimeridian. */
function isInsideRing(ring: Coordinates[], point: Coordinates): boolean {
  const pointLon = ring[0].lon + normalizeLongitude(point.lon - ring[0].lon);
  const crossedEdges = ring.filter((start, index) => {
    const end = ring[(index + 1) % ring.length];
    if (start.lat > point.lat === end.lat > point.lat) return false;
    const fraction = (point.lat - start.lat) / (end.lat - start.lat);
    return pointLon < start.lon + fraction * (end.lon - start.lon);
  });
  return crossedEdges.length % 2 === 1;
}

/** Size of `outline` in a JSON reply. Polylines are ASCII, so characters equal bytes. */
export function measureOutlineBytes(outline: EncodedOutline): number {
  return JSON.stringify(outline).length;
}
