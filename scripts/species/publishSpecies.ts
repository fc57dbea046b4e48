import { buildImageUrl } from '@/domain/species/photoUrl';
import type { PhotoCredit, Species, SpeciesCatalog } from '@/domain/species/types';
import { writeCatalog, type CatalogServices } from '@/functions/species/catalogStorage';

import type { PhotoSource } from './photoSource';
import { readPhotoIndex, storePhotos, type PhotoIndex } from './storePhotos';

interface PublishOptions {
  /** Base URL of the project's functions, which `imageUrls` point at. */
  functionsUrl: string;
  includeUnconfirmedCredits: boolean;
  /** Without a source, only the photos that are already on the backend are published. */
  photoSource?: PhotoSource;
  onPhotoStored?: (credit: PhotoCredit) => void;
}

export interface PublishResult {
  version: number;
  isChanged: boolean;
  publishedPhotoCount: number;
  /** Number of publishable photos that have never been copied to the backend. */
  missingPhotoCount: number;
  withheldCredits: PhotoCredit[];
}

/** The catalogue is written last, so a failure at any step leaves the published one unchanged. */
export async function publishSpecies(
  services: CatalogServices,
  catalog: SpeciesCatalog,
  { functionsUrl, includeUnconfirmedCredits, photoSource, onPhotoStored }: PublishOptions,
): Promise<PublishResult> {
  const isPublishable = (credit: PhotoCredit) =>
    includeUnconfirmedCredits || credit.creditConfirmed;
  const allCredits = catalog.species.flatMap(({ photos }) => photos);
  const credits = allCredits.filter(isPublishable);
  if (photoSource) await storePhotos(services, credits, photoSource, onPhotoStored);

  const index = await readPhotoIndex(services);
  const species = catalog.species.map((entry) => ({
    ...entry,
    ...resolvePhotos(entry.photos.filter(isPublishable), index, functionsUrl),
  }));
  const publishedPhotoCount = species.flatMap(({ imageUrls }) => imageUrls).length;

  return {
    ...(await writeCatalog(services, { version: catalog.version, species })),
    publishedPhotoCount,
    missingPhotoCount: credits.length - publishedPhotoCount,
    withheldCredits: allCredits.filter((credit) => !isPublishable(credit)),
  };
}

/** Keeps the stored photos only, so that `photos[i]` is the credit of `imageUrls[i]`. */
function resolvePhotos(
  credits: PhotoCredit[],
  index: PhotoIndex,
  functionsUrl: string,
): Pick<Species, 'photos' | 'imageUrls'> {
  const photos: PhotoCredit[] = [];
  const imageUrls: string[] = [];
  for (const credit of credits) {
    const photoId = index.get(credit.sourceUrl);
    if (photoId === undefined) continue;
    photos.push(credit);
    imageUrls.push(buildImageUrl(functionsUrl, photoId));
  }
  return { photos, imageUrls };
}
