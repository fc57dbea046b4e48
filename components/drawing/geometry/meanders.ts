import type { Point, Random, Surface } from '../types';
import { buildCurve, buildPolyline } from './paths';
import { jitterPoint, measureDistance } from './points';
import { scatterPoints } from './surfaces';

const MAX_WALK_LENGTH = 9;

/** Self-avoiding random walks that fill `surface`, for folds, frills and veins. */
export function buildMeanders(surface: Surface, spacing: number, random: Random): string {
  const unvisited = new Set(
    scatterPoints(surface, spacing, random).map((point) => jitterPoint(point, spacing / 6, random)),
  );
  const walks: Point[][] = [];
  for (const start of unvisited) {
    const walk = [start];
    unvisited.delete(start);
    while (walk.length < MAX_WALK_LENGTH) {
      const current = walk[walk.length - 1];
      const neighbors = [...unvisited].filter(
        (point) => measureDistance(current, point) < 1.45 * spacing,
      );
      if (neighbors.length === 0) break;
      const next = neighbors[Math.floor(random(0, neighbors.length))];
      unvisited.delete(next);
      walk.push(next);
    }
    walks.push(walk);
  }
  return walks
    .map((walk) =>
      walk.length > 2
        ? buildCurve(walk)
        : buildPolyline([...walk, jitterPoint(walk[0], 1, random)]),
    )
    .join('');
}
