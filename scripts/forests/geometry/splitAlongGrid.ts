import { getBoundsPaths, makePath } from 'clipper2-ts';

import { intersectPolygons, type Polygon } from './polygon';

interface GridCell {
  /** Column and row in a grid that is the same for every import. */
  key: string;
  polygons: Polygon[];
}

/** 0.04°: a cell is 1,979 ha at the equator and smaller elsewhere. */
const CELL_UNITS = 40_000;

/** Cuts `polygons` into grid cells by bisection, so each vertex is clipped O(log cells) times. */
export function splitAlongGrid(polygons: Polygon[]): GridCell[] {
  if (polygons.length === 0) return [];
  const rings = polygons.flat();
  const { left, top, right, bottom } = getBoundsPaths(rings);
  const [west, south] = [left, top].map((value) => Math.floor(value / CELL_UNITS));
  const [east, north] = [right, bottom].map((value) => Math.ceil(value / CELL_UNITS));
  if (east - west <= 1 && north - south <= 1) return [{ key: `x${west}y${south}`, polygons }];

  const middleColumn = Math.floor((west + east) / 2);
  const middleRow = Math.floor((south + north) / 2);
  const halves =
    east - west > north - south
      ? [
          createRectangle(west, south, middleColumn, north),
          createRectangle(middleColumn, south, east, north),
        ]
      : [
          createRectangle(west, south, east, middleRow),
          createRectangle(west, middleRow, east, north),
        ];
  return halves.flatMap((half) => splitAlongGrid(intersectPolygons(rings, half)));
}

/** The arguments are grid line indexes. */
function createRectangle(west: number, south: number, east: number, north: number): Polygon {
  const corners = [west, south, east, south, east, north, west, north];
  return [makePath(corners.map((index) => index * CELL_UNITS))];
}
