import type { Point, Random, Surface } from '../types';
import { createArray, interpolatePoint } from './points';

interface CellOptions {
  columnCount: number;
  rowCount: number;
  /** Cell size as a fraction of the grid pitch; the remainder is the gap between cells. */
  coverage: number;
}

const HEXAGON: Point[] = [
  [0, -0.62],
  [0.52, -0.36],
  [0.52, 0.36],
  [0, 0.62],
  [-0.52, 0.36],
  [-0.52, -0.36],
];

function clampFraction(value: number): number {
  return Math.min(0.99, Math.max(0.01, value));
}

/** Tiles `surface` with irregular hexagons, for pits, nets and cracks. */
export function createCells(surface: Surface, options: CellOptions, random: Random): Point[][] {
  const { columnCount, rowCount, coverage } = options;
  const phase = random(0, 2 * Math.PI);
  // The distortion depends only on the position, so adjacent cells keep their shared edges.
  const projectVertex = ([column, row]: Point) =>
    surface(
      clampFraction((column + 0.2 * Math.sin(1.9 * row + 2.3 * column + phase)) / columnCount),
      clampFraction((row + 0.28 * Math.sin(2.1 * column - 1.3 * row + phase)) / rowCount),
    );
  return createArray(rowCount, (rowIndex) => {
    const parity = rowIndex % 2;
    return createArray(columnCount + parity, (columnIndex) => {
      const center: Point = [columnIndex + 0.5 - parity / 2, rowIndex + 0.5];
      return HEXAGON.map(([x, y]) =>
        projectVertex(interpolatePoint(center, [center[0] + x, center[1] + y], coverage)),
      );
    });
  }).flat();
}
