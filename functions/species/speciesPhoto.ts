import { onRequest } from 'firebase-functions/https';
import { object, string } from 'yup';

import type { BlobStore } from '@/domain/media/blobStore';
import { PHOTO_SIZES, type PhotoSize } from '@/domain/species/photoUrl';

/** A photo's id is the hash of its content, so the bytes behind a URL never change. */
const CACHE_CONTROL = 'public, max-age=31536000, immutable';

const querySchema = object({
  id: string()
    .required()
    .matches(/^[0-9a-f]{32}$/),
  size: string().oneOf(PHOTO_SIZES),
});

export function getSpeciesPhotoKey(photoId: string, size: PhotoSize): string {
  return `species/photos/${photoId}/${size}.jpg`;
}

export function createSpeciesPhotoFunction(blobStore: BlobStore) {
  return onRequest({ cors: true }, async ({ method, query }, response) => {
    if (method !== 'GET' && method !== 'HEAD') {
      response.set('Allow', 'GET, HEAD').sendStatus(405);
      return;
    }
    if (!querySchema.isValidSync(query, { strict: true })) {
      response.status(400).type('text').send('id must be 32 hex digits, and size card or full');
      return;
    }
    const bytes = await blobStore.getBlob(getSpeciesPhotoKey(query.id, query.size ?? 'full'));
    if (bytes === null) {
      response.sendStatus(404);
      return;
    }
    response.set('Cache-Control', CACHE_CONTROL).type('jpeg').send(Buffer.from(bytes));
  });
}
