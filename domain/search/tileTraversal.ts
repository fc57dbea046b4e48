import type {
  ForestDataset,
  ForestRegion,
  StoredForest,
  TileReference,
} from '@/domain/forests/tiles';
import { computeMinDistanceKm } from '@/domain/geo/bounds';
import { computeDistanceKm, type Coordinates } from '@/domain/geo/coordinates';

export interface PendingTile {
  reference: TileReference;
  region: ForestRegion;
  /** No centroid in the tile is nearer to the origin than this. */
  minDistanceKm: number;
}

export interface ForestMatch {
  forest: StoredForest;
  region: ForestRegion;
  distanceKm: number;
}

/** Keeps `minDistanceKm` a lower bound despite floating-point error. */
const DISTANCE_EPSILON_KM = 1e-6;

export function listRootTiles(dataset: ForestDataset, origin: Coordinates): PendingTile[] {
  return dataset.regions.map((region) => createPendingTile(region.root, region, origin));
}

/** Reads `tiles` in one batch and measures their children and forests from `origin`. */
export async function expandTiles(
  dataset: ForestDataset,
  tiles: PendingTile[],
  origin: Coordinates,
): Promise<{ children: PendingTile[]; matches: ForestMatch[] }> {
  const contents = await dataset.readTiles(tiles.map((tile) => tile.reference.id));
  return {
    children: tiles.flatMap(({ region }, index) =>
      contents[index].children.map((child) => createPendingTile(child, region, origin)),
    ),
    matches: tiles.flatMap(({ region }, index) =>
      contents[index].forests.map((forest) => ({
        forest,
        region,
        distanceKm: computeDistanceKm(origin, forest.centroid),
      })),
    ),
  };
}

function createPendingTile(
  reference: TileReference,
  region: ForestRegion,
  origin: Coordinates,
): PendingTile {
  const minDistanceKm = computeMinDistanceKm(origin, reference.bounds) - DISTANCE_EPSILON_KM;
  return { reference, region, minDistanceKm };
}
