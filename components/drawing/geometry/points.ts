import type { Point, Random } from '../types';

export function createArray<Item>(length: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length }, (_, index) => createItem(index));
}

/** Calls `evaluate` at `count` evenly spaced fractions from 0 to 1 inclusive. */
export function sampleRange<Item>(count: number, evaluate: (fraction: number) => Item): Item[] {
  return createArray(count, (index) => evaluate(index / (count - 1)));
}

export function interpolateNumber(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return [
    interpolateNumber(start[0], end[0], fraction),
    interpolateNumber(start[1], end[1], fraction),
  ];
}

/** Evaluates the Catmull-Rom spline through evenly spaced `values` at `fraction` in [0, 1]. */
export function interpolateProfile(values: readonly number[], fraction: number): number {
  const lastIndex = values.length - 1;
  const position = Math.min(1, Math.max(0, fraction)) * lastIndex;
  const index = Math.min(lastIndex - 1, Math.floor(position));
  const t = position - index;
  const start = values[index];
  const delta = values[index + 1] - start;
  const startSlope = index === 0 ? delta : (values[index + 1] - values[index - 1]) / 2;
  const endSlope = index === lastIndex - 1 ? delta : (values[index + 2] - start) / 2;
  const quadratic = 3 * delta - 2 * startSlope - endSlope;
  const cubic = startSlope + endSlope - 2 * delta;
  return start + startSlope * t + quadratic * t ** 2 + cubic * t ** 3;
}

export function translatePoint([x, y]: Point, deltaX: number, deltaY: number): Point {
  return [x + deltaX, y + deltaY];
}

/** `heading` is in radians, clockwise from straight up. */
export function advancePoint(point: Point, heading: number, distance: number): Point {
  return translatePoint(point, distance * Math.sin(heading), -distance * Math.cos(heading));
}

export function jitterPoint(point: Point, maxOffset: number, random: Random): Point {
  return translatePoint(point, random(-maxOffset, maxOffset), random(-maxOffset, maxOffset));
}

export function measureDistance(start: Point, end: Point): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}
