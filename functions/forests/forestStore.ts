import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import type { ForestDataset, ForestTile } from '@/domain/forests/tiles';
import { evictLeastRecent, setMostRecent } from '@/functions/shared/lruMap';

import {
  FOREST_TILE_COLLECTION,
  getVersionedData,
  readRegions,
  type ForestTileDocument,
} from './forestDocuments';

interface ForestStore {
  /** Runs `query` against the regions that are published at the time of the call. */
  runQuery<T>(query: (dataset: ForestDataset) => Promise<T>): Promise<T>;
}

/** A tile holds at most 64 KB of JSON. */
const MAX_CACHED_TILES = 500;

class MissingTileError extends Error {}

/** Tiles are immutable and cached in memory. The catalog is read for every query. */
export function createForestStore(firestore: Firestore): ForestStore {
  // Promises let concurrent searches share a read.
  const cachedTiles = new Map<string, Promise<ForestTile>>();

  function fetchTiles(tileIds: string[]): void {
    const collection = firestore.collection(FOREST_TILE_COLLECTION);
    const batch = firestore.getAll(...tileIds.map((tileId) => collection.doc(tileId)));
    tileIds.forEach((tileId, index) => {
      const tile = batch.then((snapshots) => parseTile(snapshots[index]));
      tile.catch(() => cachedTiles.delete(tileId));
      cachedTiles.set(tileId, tile);
    });
  }

  function getCachedTile(tileId: string): Promise<ForestTile> {
    const tile = cachedTiles.get(tileId)!;
    setMostRecent(cachedTiles, tileId, tile);
    return tile;
  }

  function readTiles(tileIds: string[]): Promise<ForestTile[]> {
    const missingIds = tileIds.filter((tileId) => !cachedTiles.has(tileId));
    if (missingIds.length > 0) fetchTiles(missingIds);
    const tiles = tileIds.map(getCachedTile);
    evictLeastRecent(cachedTiles, MAX_CACHED_TILES);
    return Promise.all(tiles);
  }

  async function openDataset(): Promise<ForestDataset> {
    return { regions: await readRegions(firestore), readTiles };
  }

  return {
    async runQuery(query) {
      try {
        return await query(await openDataset());
      } catch (error) {
        if (!(error instanceof MissingTileError)) throw error;
        // An import replaced the region during the query and deleted its previous tiles.
        return query(await openDataset());
      }
    },
  };
}

function parseTile(snapshot: DocumentSnapshot): ForestTile {
  const document = getVersionedData<ForestTileDocument>(snapshot);
  if (!document) throw new MissingTileError(`${snapshot.ref.path} does not exist`);
  return JSON.parse(document.content);
}
