import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

import { getFunctionsUrl, LOOPBACK_HOST } from '@/dev/endpoints';
import { buildImageUrl } from '@/domain/species/photoUrl';
import { readPhotoIndex, storePhotos } from '@/scripts/species/storePhotos';

import { getSharedServices } from './emulatorServices';
import { createPhotoCredit } from './speciesFactory';

/** Stores a 2000 px photo on the shared backend without adding it to the catalogue. */
export async function storeTestPhoto() {
  const credit = createPhotoCredit({ file: `${randomUUID()}.png` });
  const image = sharp({ create: { width: 2000, height: 1000, channels: 3, background: 'tan' } });
  const source = { concurrency: 1, readPhoto: () => image.png().toBuffer() };
  await storePhotos(getSharedServices(), [credit], source);
  const photoId = (await readPhotoIndex(getSharedServices())).get(credit.sourceUrl);
  return { credit, imageUrl: buildImageUrl(getFunctionsUrl(LOOPBACK_HOST), photoId) };
}
