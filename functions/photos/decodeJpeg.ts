import { HttpsError } from 'firebase-functions/https';

import { isCompleteJpeg, stripJpegMetadata } from '@/domain/media/jpeg';
import { MAX_PHOTO_BYTES } from '@/domain/media/photoPath';

function createPhotoError(message: string): HttpsError {
  return new HttpsError('invalid-argument', message, { field: 'jpegBase64' });
}

/** Returns the bytes to store: a complete JPEG within the size limit, without location metadata. */
export function decodeJpeg(jpegBase64: string): Uint8Array {
  const bytes = Buffer.from(jpegBase64, 'base64');
  if (bytes.length > MAX_PHOTO_BYTES) {
    throw createPhotoError(
      `jpegBase64 decodes to ${bytes.length} bytes; the limit is ${MAX_PHOTO_BYTES}`,
    );
  }
  if (!isCompleteJpeg(bytes))
    throw createPhotoError('jpegBase64 does not decode to a complete JPEG');
  return stripJpegMetadata(bytes);
}
