import { SECOND_MS } from '@/domain/time/clock';
import { applyTimeout } from '@/domain/time/timeout';

import { callFunction } from './callFunction';

const PHOTO_TIMEOUT_MS = 30 * SECOND_MS;

/** The response is unvalidated: pass it to parseSpeciesResponse. */
export function getSpecies(version: number): Promise<unknown> {
  return callFunction('getSpecies', { version });
}

export function downloadSpeciesPhoto(imageUrl: string): Promise<Uint8Array> {
  return applyTimeout(fetchJpeg(imageUrl), PHOTO_TIMEOUT_MS);
}

async function fetchJpeg(url: string): Promise<Uint8Array> {
  const response = await fetch(url);
  const contentType = response.headers.get('Content-Type');
  if (!response.ok || contentType !== 'image/jpeg') {
    throw new Error(`getSpeciesPhoto returned status=${response.status}, type=${contentType}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}
