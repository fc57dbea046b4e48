import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { createPhotoPath } from '@/domain/media/photoPath';

function createImage(color) {
  return sharp({ create: { width: 32, height: 24, channels: 3, background: color } }).jpeg();
}

export function createJpeg(color = 'brown') {
  return createImage(color).toBuffer();
}

/** A valid JPEG, padded after its end marker to exactly `byteCount` bytes. */
export async function createJpegOfSize(byteCount) {
  const jpeg = await createJpeg();
  return Buffer.concat([jpeg, Buffer.alloc(byteCount - jpeg.length, 'padding')]);
}

/** The image of `createJpeg()`, with a position in both Exif and XMP. */
export function createGeotaggedJpeg() {
  return createImage('brown')
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '49/1 42/1 44/1' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/" GPSLatitude="49,42.73N"/>')
    .toBuffer();
}

export function createRandomPhotoPath(kind = 'journal') {
  return createPhotoPath(kind, randomUUID(), randomUUID());
}
