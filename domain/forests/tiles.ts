import type { Bounds } from '@/domain/geo/bounds';

import type { EncodedOutline, ForestArea, ForestType } from './types';

export interface StoredForest extends Omit<ForestArea, 'outline'> {
  /** The same outline at decreasing levels of detail. Each one contains `centroid`. */
  outlines: EncodedOutline[];
  /** Distance from `centroid` to the farthest vertex. */
  extentKm: number;
}

export interface ForestSummary {
  forestType: ForestType | null;
  areaHa: number;
}

/** What a search knows about a tile before it reads it. */
export interface TileReference {
  /** Hash of the tile's content, so a cached tile is never out of date. */
  id: string;
  /** Bounds of the centroids in the tile and its descendants. */
  bounds: Bounds;
  forestCount: number;
  isLeaf: boolean;
  /** In a leaf, the largest forest of each type that has no access restriction. */
  largestForests: ForestSummary[];
}

/** A node of a region's tile tree. A leaf has only `forests`, an index tile only `children`. */
export interface ForestTile {
  children: TileReference[];
  forests: StoredForest[];
}

export interface ForestRegion {
  id: string;
  name: string;
  credits: string[];
  /** ISO 8601 timestamp. */
  importedAt: string;
  root: TileReference;
}

export interface ForestDataset {
  regions: ForestRegion[];
  /** Resolves to the tiles in the order of `tileIds`. */
  readTiles(tileIds: string[]): Promise<ForestTile[]>;
}
