import { toByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { stripJpegMetadata } from '@/domain/media/jpeg';
import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE_PX } from '@/domain/media/photoFormat';
import { MAX_PHOTO_BYTES } from '@/domain/media/photoPath';

/** Leaf litter and moss can exceed MAX_PHOTO_BYTES at the standard quality. */
const JPEG_QUALITIES = [PHOTO_JPEG_QUALITY, 0.65, 0.5, 0.3];

async function renderResizedImage(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The picker can report a size of 0, so measure the decoded, upright image.
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) <= PHOTO_LONG_EDGE_PX) return original;
    original.release();
    const size = width >= height ? { width: PHOTO_LONG_EDGE_PX } : { height: PHOTO_LONG_EDGE_PX };
    return await context.resize(size).renderAsync();
  } finally {
    context.release();
  }
}

/** Re-encodes the image at `uri` as JPEG bytes within the size limits and without a location. */
export async function compressPhoto(uri: string): Promise<Uint8Array> {
  const image = await renderResizedImage(uri);
  try {
    for (const compress of JPEG_QUALITIES) {
      const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
      if (!base64) throw new Error('saveAsync returned no base64 data');
      const bytes = stripJpegMetadata(toByteArray(base64));
      if (bytes.length <= MAX_PHOTO_BYTES) return bytes;
    }
    throw new Error(`Photo exceeds MAX_PHOTO_BYTES=${MAX_PHOTO_BYTES} at every JPEG quality`);
  } finally {
    image.release();
  }
}
