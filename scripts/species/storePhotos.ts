import { splitIntoBatches } from '@/domain/batches';
import { PHOTO_SIZES } from '@/domain/species/photoUrl';
import type { PhotoCredit } from '@/domain/species/types';
import { computeHash } from '@/functions/shared/hash';
import type { CatalogServices } from '@/functions/species/catalogStorage';
import { getSpeciesPhotoKey } from '@/functions/species/speciesPhoto';

import type { PhotoSource } from './photoSource';
import { resizePhoto } from './resizePhoto';

const INDEX_COLLECTION = 'speciesPhotos';
const FORMAT_VERSION = 1;

/** Maps the `sourceUrl` of each photo on the backend to its photo id. */
export type PhotoIndex = Map<string, string>;

export async function readPhotoIndex({ firestore }: CatalogServices): Promise<PhotoIndex> {
  const { docs } = await firestore.collection(INDEX_COLLECTION).get();
  return new Map(docs.map((entry) => [entry.get('sourceUrl'), entry.get('photoId')]));
}

/** Copies new and changed photos to the backend. Each is indexed at once, so a rerun resumes. */
export async function storePhotos(
  services: CatalogServices,
  credits: PhotoCredit[],
  source: PhotoSource,
  onPhotoStored?: (credit: PhotoCredit) => void,
): Promise<void> {
  const index = await readPhotoIndex(services);
  const pendingCredits = credits.filter(
    ({ sourceUrl }) => !(source.skipsStoredPhotos && index.has(sourceUrl)),
  );

  async function copyPhoto(credit: PhotoCredit): Promise<void> {
    try {
      const original = await source.readPhoto(credit);
      const photoId = computeHash(original, 32);
      if (index.get(credit.sourceUrl) === photoId) return;
      await writePhoto(services, credit.sourceUrl, photoId, original);
      onPhotoStored?.(credit);
    } catch (error) {
      throw new Error(`Photo ${credit.file}: ${(error as Error).message}`, { cause: error });
    }
  }

  for (const batch of splitIntoBatches(pendingCredits, source.concurrency)) {
    await Promise.all(batch.map(copyPhoto));
  }
}

async function writePhoto(
  { firestore, blobStore }: CatalogServices,
  sourceUrl: string,
  photoId: string,
  original: Uint8Array,
): Promise<void> {
  for (const size of PHOTO_SIZES) {
    await blobStore.putBlob(getSpeciesPhotoKey(photoId, size), await resizePhoto(original, size));
  }
  await firestore
    .collection(INDEX_COLLECTION)
    .doc(computeHash(sourceUrl, 32))
    .set({ formatVersion: FORMAT_VERSION, sourceUrl, photoId });
}
