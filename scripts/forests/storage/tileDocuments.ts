import type { Firestore } from 'firebase-admin/firestore';

import { splitIntoBatches } from '@/domain/batches';
import {
  FOREST_FORMAT_VERSION,
  FOREST_TILE_COLLECTION,
  type ForestTileDocument,
} from '@/functions/forests/forestDocuments';

import type { BuiltRegion } from '../buildRegion';
import type { ProgressListener } from '../progress';
import type { RegionLease } from './regionLease';

/** 50 tiles of 64 KB stay well under Firestore's 10 MiB request limit. */
const BATCH_SIZE = 50;

export async function listStoredTileIds(firestore: Firestore, regionId: string): Promise<string[]> {
  const query = firestore.collection(FOREST_TILE_COLLECTION).where('regionId', '==', regionId);
  return (await query.select().get()).docs.map((document) => document.id);
}

export async function writeTiles(
  firestore: Firestore,
  region: BuiltRegion,
  tileIds: string[],
  onProgress?: ProgressListener,
): Promise<void> {
  let writtenCount = 0;
  for (const batchIds of splitIntoBatches(tileIds, BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const tileId of batchIds) {
      const document: ForestTileDocument = {
        formatVersion: FOREST_FORMAT_VERSION,
        regionId: region.id,
        content: JSON.stringify(region.tiles.readTile(tileId)),
      };
      batch.set(firestore.collection(FOREST_TILE_COLLECTION).doc(tileId), document);
    }
    await batch.commit();
    writtenCount += batchIds.length;
    onProgress?.('Writing', writtenCount, tileIds.length);
  }
}

export async function deleteTiles(
  firestore: Firestore,
  lease: RegionLease,
  tileIds: string[],
): Promise<void> {
  for (const batchIds of splitIntoBatches(tileIds, BATCH_SIZE)) {
    await lease.commit((transaction) => {
      for (const tileId of batchIds) {
        transaction.delete(firestore.collection(FOREST_TILE_COLLECTION).doc(tileId));
      }
    });
  }
}
