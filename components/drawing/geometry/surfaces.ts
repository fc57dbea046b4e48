import type { Point, Random, Surface } from '../types';
import { buildOutline } from './paths';
import { createArray, measureDistance, sampleRange, translatePoint } from './points';
import { createWave } from './random';

export function sampleRow(surface: Surface, v: number, count = 25): Point[] {
  return sampleRange(count, (u) => surface(u, v));
}

export function sampleColumn(surface: Surface, u: number, count = 15): Point[] {
  return sampleRange(count, (v) => surface(u, v));
}

/** The part of `surface` from `startV` to `endV`, reparametrised to [0, 1]. */
export function sliceSurface(surface: Surface, startV: number, endV: number): Surface {
  return (u, v) => surface(u, startV + (endV - startV) * v);
}

export function buildSurfaceOutline(surface: Surface): string {
  return buildOutline(
    sampleColumn(surface, 0),
    sampleRow(surface, 1),
    sampleColumn(surface, 1).reverse(),
    sampleRow(surface, 0, 13).reverse(),
  );
}

function measureLength(points: Point[]): number {
  return points
    .slice(1)
    .reduce((sum, point, index) => sum + measureDistance(points[index], point), 0);
}

/** Jittered points that cover `surface` about `spacing` units apart. */
export function scatterPoints(surface: Surface, spacing: number, random: Random): Point[] {
  const rowCount = Math.max(
    2,
    Math.round(measureLength(sampleColumn(surface, 0.4, 5)) / (0.75 * spacing)),
  );
  return createArray(rowCount, (rowIndex) => {
    const rowLength = measureLength(sampleRow(surface, (rowIndex + 0.5) / rowCount, 7));
    const columnCount = Math.ceil(rowLength / (1.2 * spacing));
    const stagger = rowIndex % 2 === 0 ? 0.25 : 0.55;
    return createArray(columnCount, (columnIndex) =>
      surface(
        (columnIndex + stagger + random(-0.05, 0.3)) / columnCount,
        (rowIndex + random(0.2, 0.75)) / rowCount,
      ),
    );
  }).flat();
}

interface DiscOptions {
  center: Point;
  radiusX: number;
  radiusY: number;
  lobeCount: number;
  /** Amplitude of the lobes as a fraction of the radius. */
  lobeDepth: number;
}

/** An irregular ellipse: `u` runs clockwise from the right, `v` from the centre to the edge. */
export function createDisc(options: DiscOptions, random: Random): Surface {
  const { center, radiusX, radiusY, lobeCount, lobeDepth } = options;
  const getWave = createWave(random, lobeCount);
  return (u, v) => {
    const angle = 2 * Math.PI * u;
    const scale = v * (1 + lobeDepth * getWave(angle));
    return translatePoint(
      center,
      scale * radiusX * Math.cos(angle),
      scale * radiusY * Math.sin(angle),
    );
  };
}

/** Depth of a unit cylinder's front face at `u`: 0 at both edges and 1 in the middle. */
export function getCylinderDepth(u: number): number {
  return 2 * Math.sqrt(Math.max(0, u * (1 - u)));
}
