import type { QueryState } from '@tanstack/react-query';

import { bundledCatalog } from '@/content/catalog';
import { InvalidCatalogError, parseSpeciesResponse } from '@/domain/species/parseSpeciesResponse';
import { HOUR_MS } from '@/domain/time/clock';
import { TimeoutError } from '@/domain/time/timeout';

import {
  loadRejectedVersion,
  loadStoredCatalog,
  saveCatalog,
  saveRejection,
  type RowStorage,
} from './catalogRows';
import { applyCatalog, useCatalogStore } from './catalogStore';

const TIMEOUT_BACKOFF_MS = HOUR_MS;

function getCurrentVersion(): number {
  return useCatalogStore.getState().version;
}

/** Applies the stored catalogue if it is newer. Resolves to the version in use. */
export async function restoreCatalog(storage: RowStorage): Promise<number> {
  const catalog = await loadStoredCatalog(storage, getCurrentVersion());
  if (catalog) applyCatalog(catalog);
  return getCurrentVersion();
}

/**
 * Applies and stores the published catalogue if it is newer. Resolves to the version in use.
 * The request names the latest version received, accepted or not, so that none is sent twice.
 */
export async function downloadCatalog(
  storage: RowStorage,
  getSpecies: (knownVersion: number) => Promise<unknown>,
): Promise<number> {
  const bundledVersion = bundledCatalog.version;
  const rejectedVersion = await loadRejectedVersion(storage, bundledVersion);
  const knownVersion = Math.max(getCurrentVersion(), rejectedVersion);
  try {
    const catalog = await parseSpeciesResponse(await getSpecies(knownVersion), knownVersion);
    // A correction applies even when storage is full; the next launch then downloads it again.
    if (catalog) await saveCatalog(storage, catalog).finally(() => applyCatalog(catalog));
  } catch (error) {
    if (!(error instanceof InvalidCatalogError)) throw error;
    await saveRejection(storage, { version: error.version, bundledVersion });
  }
  return getCurrentVersion();
}

/** A timed-out call keeps downloading, so each retry on a slow link would fetch another copy. */
export function isBackoffActive(
  { error, errorUpdatedAt }: Pick<QueryState, 'error' | 'errorUpdatedAt'>,
  nowMs: number,
): boolean {
  return error instanceof TimeoutError && nowMs - errorUpdatedAt < TIMEOUT_BACKOFF_MS;
}
