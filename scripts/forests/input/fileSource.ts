import { createReadStream, statSync } from 'node:fs';
import { basename } from 'node:path';

import type { ProgressListener } from '../progress';
import type { JsonSource } from './jsonRecords';
import { assertSupportedFormat } from './unsupportedFormats';

export async function openFileSource(
  path: string,
  onProgress?: ProgressListener,
): Promise<JsonSource> {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats) throw new Error(`${path} does not exist.`);
  if (!stats.isFile()) throw new Error(`${path} is not a file. Import one file at a time.`);
  if (stats.size === 0) throw new Error(`${path} is empty. Download or export it again.`);

  await assertSupportedFormat(path);
  return { label: path, chunks: readChunks(path, stats.size, onProgress) };
}

/** "isle-of-man.osmium.geojson" becomes "Isle Of Man". The app shows region names to users. */
export function deriveRegionName(path: string): string {
  return basename(path)
    .replace(/(\.(osm|osmium|overpass|overpass-turbo))?\.[^.]+$/i, '')
    .replace(/[-_\s]+/g, ' ')
    .replace(/(^| )\p{Ll}/gu, (initial) => initial.toUpperCase());
}

async function* readChunks(
  path: string,
  totalBytes: number,
  onProgress?: ProgressListener,
): AsyncGenerator<Uint8Array> {
  const stream = createReadStream(path);
  for await (const chunk of stream) {
    onProgress?.('Reading', stream.bytesRead, totalBytes);
    yield chunk;
  }
}
