import type { ForestDataset } from '@/domain/forests/tiles';
import type { Coordinates } from '@/domain/geo/coordinates';

import { MAX_DUPLICATE_DISTANCE_KM, selectDistinctForests } from './distinctForests';
import { expandTiles, listRootTiles, type ForestMatch, type PendingTile } from './tileTraversal';

interface NearestForestsQuery {
  origin: Coordinates;
  radiusKm: number;
  limit: number;
}

/** Tiles overhang the circle of results, so reading extra forests usually saves a round trip. */
const READ_AHEAD_FACTOR = 2;

/**
 * The `limit` nearest forests with a centroid within `radiusKm`, nearest first. Reads tiles outward
 * from `origin` and stops when no unread tile can change the result.
 */
export async function findNearestForests(
  dataset: ForestDataset,
  { origin, radiusKm, limit }: NearestForestsQuery,
): Promise<ForestMatch[]> {
  const pendingTiles = listRootTiles(dataset, origin).filter(
    (tile) => tile.minDistanceKm <= radiusKm + MAX_DUPLICATE_DISTANCE_KM,
  );
  const marginKm = pendingTiles.length > 1 ? MAX_DUPLICATE_DISTANCE_KM : 0;
  const loadedMatches: ForestMatch[] = [];

  while (true) {
    const nearest = selectDistinctForests(loadedMatches, limit).filter(
      (match) => match.distanceKm <= radiusKm,
    );
    const isFull = nearest.length === limit;
    const maxDistanceKm = (isFull ? nearest[limit - 1].distanceKm : radiusKm) + marginKm;
    pendingTiles.sort((first, second) => first.minDistanceKm - second.minDistanceKm);
    const tilesInRange = pendingTiles.filter((tile) => tile.minDistanceKm <= maxDistanceKm);
    if (tilesInRange.length === 0) return nearest;

    const batchSize = isFull
      ? tilesInRange.length
      : countTilesHolding(tilesInRange, limit * READ_AHEAD_FACTOR);
    const { children, matches } = await expandTiles(
      dataset,
      pendingTiles.splice(0, batchSize),
      origin,
    );
    pendingTiles.push(...children);
    loadedMatches.push(...matches);
  }
}

/** Length of the shortest prefix of `tiles` that holds `forestCount` forests. */
function countTilesHolding(tiles: PendingTile[], forestCount: number): number {
  let total = 0;
  for (const [index, tile] of tiles.entries()) {
    total += tile.reference.forestCount;
    if (total >= forestCount) return index + 1;
  }
  return tiles.length;
}
