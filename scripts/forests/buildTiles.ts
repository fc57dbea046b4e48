import type {
  ForestSummary,
  ForestTile,
  StoredForest,
  TileReference,
} from '@/domain/forests/tiles';
import { FOREST_TYPES } from '@/domain/forests/types';
import { getBoundsCenter, getPointBounds, mergeBounds } from '@/domain/geo/bounds';
import { convertToRadians, type Coordinates } from '@/domain/geo/coordinates';
import { computeHash } from '@/functions/shared/hash';

import type { ImportContext } from './collectParcels';
import type { SpillPointer } from './spillFile';

/** A forest or a tile reference in the spill file. Flat, because every entry stays in memory. */
export interface TileEntry extends Coordinates, SpillPointer {}

export interface TileTree {
  root: TileReference;
  tileIds: string[];
  readTile(tileId: string): ForestTile;
}

const MAX_FORESTS_PER_TILE = 64;
const MAX_CHILDREN_PER_TILE = 128;
const MAX_TILE_BYTES = 64_000;

export function createTileEntry({ lat, lon }: Coordinates, pointer: SpillPointer): TileEntry {
  return { lat, lon, offset: pointer.offset, byteCount: pointer.byteCount };
}

/**
 * Packs `forestEntries` (not empty) into leaves, and those into index tiles up to a single root.
 * Tiles shrink where forests are dense, so a search reads about as many anywhere.
 */
export function buildTiles(
  forestEntries: TileEntry[],
  { regionId, spillFile }: ImportContext,
): TileTree {
  const pointersByTileId = new Map<string, SpillPointer>();

  function readEntries<T>(entries: TileEntry[]): T[] {
    return entries.map((entry) => spillFile.read<T>(entry));
  }

  function addTile(tile: ForestTile): TileEntry {
    const reference = createReference(tile, regionId);
    pointersByTileId.set(reference.id, spillFile.append(tile));
    return createTileEntry(getBoundsCenter(reference.bounds), spillFile.append(reference));
  }

  let level = partitionEntries(forestEntries, MAX_FORESTS_PER_TILE).map((entries) =>
    addTile({ children: [], forests: readEntries(entries) }),
  );
  while (level.length > 1) {
    level = partitionEntries(level, MAX_CHILDREN_PER_TILE).map((entries) =>
      addTile({ children: readEntries(entries), forests: [] }),
    );
  }
  return {
    root: spillFile.read(level[0]),
    tileIds: [...pointersByTileId.keys()],
    readTile: (tileId) => spillFile.read(pointersByTileId.get(tileId)!),
  };
}

function partitionEntries(entries: TileEntry[], maxCount: number): TileEntry[][] {
  const byteCount = entries.reduce((sum, entry) => sum + entry.byteCount, 0);
  if (entries.length === 1 || (entries.length <= maxCount && byteCount <= MAX_TILE_BYTES))
    return [entries];
  return bisectEntries(entries).flatMap((half) => partitionEntries(half, maxCount));
}

/** Cuts the bounds of `entries` across their longer side. */
function bisectEntries(entries: TileEntry[]): TileEntry[][] {
  const bounds = mergeBounds(entries.map(getPointBounds));
  const center = getBoundsCenter(bounds);
  const width = (bounds.east - bounds.west) * Math.cos(convertToRadians(center.lat));
  const axis = width > bounds.north - bounds.south ? 'lon' : 'lat';
  const lowerHalf = entries.filter((entry) => entry[axis] < center[axis]);
  if (lowerHalf.length > 0) {
    return [lowerHalf, entries.filter((entry) => entry[axis] >= center[axis])];
  }
  // All positions are equal.
  const middleIndex = Math.floor(entries.length / 2);
  return [entries.slice(0, middleIndex), entries.slice(middleIndex)];
}

function createReference(tile: ForestTile, regionId: string): TileReference {
  const { children, forests } = tile;
  return {
    id: computeHash(regionId + JSON.stringify(tile), 20),
    bounds: mergeBounds([
      ...children.map((child) => child.bounds),
      ...forests.map((forest) => getPointBounds(forest.centroid)),
    ]),
    forestCount: children.reduce((sum, child) => sum + child.forestCount, forests.length),
    isLeaf: children.length === 0,
    largestForests: summarizeLargestForests(forests),
  };
}

function summarizeLargestForests(forests: StoredForest[]): ForestSummary[] {
  return [...FOREST_TYPES, null].flatMap((forestType) => {
    const areasHa = forests
      .filter((forest) => forest.forestType === forestType && !forest.access)
      .map((forest) => forest.areaHa);
    return areasHa.length > 0 ? [{ forestType, areaHa: Math.max(...areasHa) }] : [];
  });
}
