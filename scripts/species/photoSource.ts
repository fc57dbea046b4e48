import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { PhotoCredit } from '@/domain/species/types';

export interface PhotoSource {
  /** Maximum number of concurrent `readPhoto` calls. */
  concurrency: number;
  /** True when reading is expensive, so that a photo already stored is not read again. */
  skipsStoredPhotos: boolean;
  readPhoto(credit: PhotoCredit): Promise<Uint8Array>;
}

export function createDirectoryPhotoSource(photoDirectory: string): PhotoSource {
  return {
    concurrency: 16,
    skipsStoredPhotos: false,
    readPhoto: ({ file }) => readFile(join(photoDirectory, file)),
  };
}
