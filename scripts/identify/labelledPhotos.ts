import { readdirSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE_PX } from '@/domain/media/photoFormat';

const PHOTO_FILE_PATTERN = /^[^.].*\.(jpe?g|png|webp)$/i;

export interface LabelledPhoto {
  filePath: string;
  /** The true species, as written in the file name. */
  label: string;
}

/** Reads "amanita phalloides" from "amanita-phalloides-2.jpg" or "amanita_phalloides (2).JPG". */
function parseLabel(fileName: string): string {
  return path
    .parse(fileName)
    .name.replace(/[^\p{L}]+/gu, ' ')
    .trim();
}

export function listLabelledPhotos(directory: string): LabelledPhoto[] {
  const fileNames = readdirSync(directory).filter((name) => PHOTO_FILE_PATTERN.test(name));
  if (fileNames.length === 0) throw new Error(`${directory} holds no JPEG, PNG or WebP file`);
  return fileNames.sort().map((fileName) => ({
    filePath: path.join(directory, fileName),
    label: parseLabel(fileName),
  }));
}

/** Encodes as the app does. This also drops metadata, which could reveal the label to the model. */
export function encodePhoto(filePath: string): Promise<Uint8Array> {
  return sharp(filePath)
    .rotate()
    .resize(PHOTO_LONG_EDGE_PX, PHOTO_LONG_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: PHOTO_JPEG_QUALITY * 100 })
    .toBuffer();
}
