import { isDeepStrictEqual } from 'node:util';

import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import type { ForestRegion } from '@/domain/forests/tiles';
import {
  FOREST_CATALOG_PATH,
  FOREST_FORMAT_VERSION,
  readRegions,
  type ForestCatalogDocument,
} from '@/functions/forests/forestDocuments';

import type { BuiltRegion } from '../buildRegion';
import type { ProgressListener } from '../progress';
import { getRegionId } from './regionId';
import { acquireRegionLease, listLeasedRegionIds } from './regionLease';
import { deleteTiles, listStoredTileIds, writeTiles } from './tileDocuments';

export type PublishOutcome = 'added' | 'replaced' | 'unchanged';

/** Keeps the catalog, which every search reads, far below the 1 MiB document limit. */
const MAX_REGION_COUNT = 500;

export async function findRegion(
  firestore: Firestore,
  regionId: string,
): Promise<ForestRegion | undefined> {
  return (await readRegions(firestore)).find((region) => region.id === regionId);
}

/**
 * Writes the new tiles beside the old ones, switches the catalog entry in one write, then deletes
 * the old tiles. A search sees either version whole, wherever the import is interrupted.
 */
export async function publishRegion(
  firestore: Firestore,
  region: BuiltRegion,
  onProgress?: ProgressListener,
): Promise<PublishOutcome> {
  const otherRegions = (await readRegions(firestore)).filter(({ id }) => id !== region.id);
  if (otherRegions.length >= MAX_REGION_COUNT) {
    throw new Error(
      `The limit of ${MAX_REGION_COUNT} regions is reached. Remove some, and import larger extracts.`,
    );
  }
  const lease = await acquireRegionLease(firestore, region.id);
  const storedTileIds = await listStoredTileIds(firestore, region.id);
  await writeTiles(firestore, region, subtractIds(region.tiles.tileIds, storedTileIds), onProgress);

  const previous = await findRegion(firestore, region.id);
  const isUnchanged = previous !== undefined && hasSameContent(previous, region);
  if (!isUnchanged) {
    await lease.commit((transaction) =>
      transaction.set(firestore.doc(FOREST_CATALOG_PATH), createCatalogUpdate(region), {
        merge: true,
      }),
    );
  }
  await deleteTiles(firestore, lease, subtractIds(storedTileIds, region.tiles.tileIds));
  await lease.release();

  if (!previous) return 'added';
  return isUnchanged ? 'unchanged' : 'replaced';
}

/** Also removes the tiles of an import that was interrupted before it was published. */
export async function removeRegion(firestore: Firestore, regionName: string): Promise<void> {
  const regionId = getRegionId(regionName);
  const isPublished = (await findRegion(firestore, regionId)) !== undefined;
  if (!isPublished && !(await listLeasedRegionIds(firestore)).includes(regionId)) {
    throw new Error(
      `No region is named "${regionName}". To see the names, run: npm run forests:list`,
    );
  }
  const lease = await acquireRegionLease(firestore, regionId);
  const update = {
    formatVersion: FOREST_FORMAT_VERSION,
    regions: { [regionId]: FieldValue.delete() },
  };
  await lease.commit((transaction) =>
    transaction.set(firestore.doc(FOREST_CATALOG_PATH), update, { merge: true }),
  );
  await deleteTiles(firestore, lease, await listStoredTileIds(firestore, regionId));
  await lease.release();
}

function createCatalogUpdate({ id, name, tiles, report }: BuiltRegion): ForestCatalogDocument {
  const entry = {
    id,
    name,
    credits: report.credits,
    importedAt: new Date().toISOString(),
    root: tiles.root,
  };
  return { formatVersion: FOREST_FORMAT_VERSION, regions: { [id]: entry } };
}

function hasSameContent(published: ForestRegion, { name, tiles, report }: BuiltRegion): boolean {
  return (
    published.root.id === tiles.root.id &&
    published.name === name &&
    isDeepStrictEqual(published.credits, report.credits)
  );
}

function subtractIds(ids: string[], excludedIds: string[]): string[] {
  const excluded = new Set(excludedIds);
  return ids.filter((id) => !excluded.has(id));
}
