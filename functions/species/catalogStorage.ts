import { randomUUID } from 'node:crypto';
import { gunzipSync, gzipSync } from 'node:zlib';

import type { Species, SpeciesCatalog } from '@/domain/species/types';
import type { ServerServices } from '@/functions/services';
import { computeHash } from '@/functions/shared/hash';

const MANIFEST_PATH = 'speciesCatalog/current';
const FORMAT_VERSION = 1;

export type CatalogServices = Pick<ServerServices, 'firestore' | 'blobStore' | 'clock'>;

/** Points at the blob that holds the species list, which can exceed one Firestore document. */
interface CatalogManifest {
  formatVersion: number;
  version: number;
  contentHash: string;
  blobKey: string;
}

export async function readManifest({ firestore }: CatalogServices) {
  return (await firestore.doc(MANIFEST_PATH).get()).data() as CatalogManifest | undefined;
}

/** Resolves to null when a later publication has already removed the blob of `manifest`. */
export async function readCatalog(
  { blobStore }: CatalogServices,
  manifest: CatalogManifest,
): Promise<SpeciesCatalog | null> {
  const bytes = await blobStore.getBlob(manifest.blobKey);
  if (bytes === null) return null;
  const species: Species[] = JSON.parse(gunzipSync(bytes).toString());
  return { version: manifest.version, species };
}

/**
 * Replaces the published catalogue atomically: the blob is written first, then the manifest.
 * Changed content gets a version above both `catalog.version` and the published version.
 */
export async function writeCatalog(
  services: CatalogServices,
  catalog: SpeciesCatalog,
): Promise<{ version: number; isChanged: boolean }> {
  const { firestore, blobStore, clock } = services;
  const json = JSON.stringify(catalog.species);
  const contentHash = computeHash(json, 32);
  const published = await readManifest(services);
  if (published?.contentHash === contentHash && published.version > catalog.version) {
    return { version: published.version, isChanged: false };
  }

  const blobKey = `species/catalogs/${randomUUID()}.json.gz`;
  await blobStore.putBlob(blobKey, gzipSync(json));

  const reference = firestore.doc(MANIFEST_PATH);
  const { version, previous } = await firestore.runTransaction(async (transaction) => {
    const current = (await transaction.get(reference)).data() as CatalogManifest | undefined;
    const manifest: CatalogManifest = {
      formatVersion: FORMAT_VERSION,
      version: Math.max(clock.getTime(), catalog.version + 1, (current?.version ?? 0) + 1),
      contentHash,
      blobKey,
    };
    transaction.set(reference, manifest);
    return { version: manifest.version, previous: current };
  });
  if (previous) await blobStore.removeBlob(previous.blobKey);
  return { version, isChanged: true };
}
