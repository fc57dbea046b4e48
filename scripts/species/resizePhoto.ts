import sharp from 'sharp';

import type { PhotoSize } from '@/domain/species/photoUrl';

const LONG_EDGE_PX: Record<PhotoSize, number> = { card: 560, full: 1280 };
const JPEG_QUALITY = 76;

/** Returns a JPEG within the bounds of `size`. One that already fits is not re-encoded. */
export async function resizePhoto(original: Uint8Array, size: PhotoSize): Promise<Uint8Array> {
  const edgePx = LONG_EDGE_PX[size];
  const image = sharp(original);
  const { format, width, height, exif, xmp } = await image.metadata();
  // Re-encoding strips the metadata, which can hold the photographer's coordinates.
  if (format === 'jpeg' && Math.max(width, height) <= edgePx && !exif && !xmp) return original;

  return image
    .autoOrient()
    .resize(edgePx, edgePx, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}
