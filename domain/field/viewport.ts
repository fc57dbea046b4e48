import { computeEnclosingCircle, type Circle } from '@/domain/geo/bounds';
import { computeDistanceKm, type Coordinates } from '@/domain/geo/coordinates';
import { projectToMeters } from '@/domain/geo/projection';

export const MIN_VIEW_RADIUS_KM = 0.05;
/** A point farther than this from the area is not fitted, since the forest would shrink to a dot. */
const MAX_FITTED_DISTANCE_KM = 5;
/** Room for a marker at the edge of the fitted area. */
const PADDING_PIXELS = 22;

export interface Size {
  width: number;
  height: number;
}

export interface Pixel {
  x: number;
  y: number;
}

export interface Viewport extends Size {
  center: Coordinates;
  metersPerPixel: number;
}

interface FieldScene {
  /** Empty when the forest's outline is not on the device. */
  outerRing: Coordinates[];
  position: Coordinates | null;
  car: Coordinates | null;
}

/**
 * `zoomLevel` 0 fits the forest with the position and the car. Each further level halves the radius
 * around the position. Returns null for an empty scene.
 */
export function computeVisibleArea(
  { outerRing, position, car }: FieldScene,
  zoomLevel: number,
): Circle | null {
  const markers = [position, car].filter((point) => point !== null);
  const basePoints = outerRing.length > 0 ? outerRing : markers;
  if (basePoints.length === 0) return null;

  const base = computeEnclosingCircle(basePoints, MIN_VIEW_RADIUS_KM);
  const isNearby = (point: Coordinates) =>
    computeDistanceKm(base.center, point) <= base.radiusKm + MAX_FITTED_DISTANCE_KM;
  const fittedPoints = [...basePoints, ...markers.filter(isNearby)];
  const fitted = computeEnclosingCircle(fittedPoints, MIN_VIEW_RADIUS_KM);
  return {
    center: zoomLevel > 0 && position && isNearby(position) ? position : fitted.center,
    radiusKm: Math.max(MIN_VIEW_RADIUS_KM, fitted.radiusKm / 2 ** zoomLevel),
  };
}

export function createViewport({ center, radiusKm }: Circle, { width, height }: Size): Viewport {
  const radiusPixels = Math.min(width, height) / 2 - PADDING_PIXELS;
  return { width, height, center, metersPerPixel: (radiusKm * 1000) / radiusPixels };
}

/** North is up. */
export function projectToPixel(point: Coordinates, viewport: Viewport): Pixel {
  const { x, y } = projectToMeters(point, viewport.center);
  return {
    x: viewport.width / 2 + x / viewport.metersPerPixel,
    y: viewport.height / 2 + y / viewport.metersPerPixel,
  };
}

export function containsPixel({ width, height }: Size, { x, y }: Pixel): boolean {
  return x >= 0 && x <= width && y >= 0 && y <= height;
}

/** The point at most `maxLength` from `start` on the line to `end`. */
export function truncateLine(start: Pixel, end: Pixel, maxLength: number): Pixel {
  const fraction = Math.min(1, maxLength / Math.hypot(end.x - start.x, end.y - start.y));
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}
