import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import type { ForestRegion } from '@/domain/forests/tiles';

export const FOREST_FORMAT_VERSION = 1;
export const FOREST_CATALOG_PATH = 'forestCatalog/current';
export const FOREST_TILE_COLLECTION = 'forestTiles';

export interface ForestCatalogDocument {
  formatVersion: number;
  /** Keyed by region id. */
  regions: Record<string, ForestRegion>;
}

export interface ForestTileDocument {
  formatVersion: number;
  regionId: string;
  /** A ForestTile as JSON: Firestore cannot nest arrays, and decodes one string much faster. */
  content: string;
}

export async function readRegions(firestore: Firestore): Promise<ForestRegion[]> {
  const catalog = getVersionedData<ForestCatalogDocument>(
    await firestore.doc(FOREST_CATALOG_PATH).get(),
  );
  return Object.values(catalog?.regions ?? {});
}

/** Returns undefined for a missing document, and throws for one in another format. */
export function getVersionedData<T>(snapshot: DocumentSnapshot): T | undefined {
  const data = snapshot.data();
  if (data && data.formatVersion !== FOREST_FORMAT_VERSION) {
    throw new Error(
      `${snapshot.ref.path} has formatVersion=${data.formatVersion}, expected ${FOREST_FORMAT_VERSION}`,
    );
  }
  return data as T | undefined;
}
