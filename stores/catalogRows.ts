import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import { splitIntoBatches } from '@/domain/batches';
import type { Species, SpeciesCatalog } from '@/domain/species/types';

const MANIFEST_KEY = 'catalog/manifest';
const REJECTION_KEY = 'catalog/rejection';
const CHUNK_KEY_PREFIX = 'catalog/chunks/';
/** Increment when the shape of Species changes, so that an app update discards the old rows. */
const FORMAT_VERSION = 1;
/** Keeps each row far below Android's limit of about 2 MB. */
const SPECIES_PER_CHUNK = 50;

export type RowStorage = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'getAllKeys' | 'removeItem'
>;

interface Manifest {
  formatVersion: number;
  version: number;
  chunkKeys: string[];
}

interface Rejection {
  /** The published version that failed validation. */
  version: number;
  /** Identifies the release that rejected it; a later release may accept it. */
  bundledVersion: number;
}

/** Resolves to null unless a complete catalogue newer than `currentVersion` is stored. */
export async function loadStoredCatalog(
  storage: RowStorage,
  currentVersion: number,
): Promise<SpeciesCatalog | null> {
  const manifest = await readRow<Manifest>(storage, MANIFEST_KEY);
  if (manifest?.formatVersion !== FORMAT_VERSION || manifest.version <= currentVersion) return null;

  const chunks = await Promise.all(
    manifest.chunkKeys.map((key) => readRow<Species[]>(storage, key)),
  );
  if (!chunks.every((chunk) => chunk !== null)) return null;
  return { version: manifest.version, species: chunks.flat() };
}

/** The manifest is written last, so an interrupted save leaves the previous catalogue readable. */
export async function saveCatalog(storage: RowStorage, catalog: SpeciesCatalog): Promise<void> {
  const { version, species } = catalog;
  const manifest: Manifest = { formatVersion: FORMAT_VERSION, version, chunkKeys: [] };
  try {
    for (const [index, chunk] of splitIntoBatches(species, SPECIES_PER_CHUNK).entries()) {
      const key = `${CHUNK_KEY_PREFIX}${version}/${index * SPECIES_PER_CHUNK}`;
      await storage.setItem(key, JSON.stringify(chunk));
      manifest.chunkKeys.push(key);
    }
    await storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
  } finally {
    await removeUnreferencedChunks(storage);
  }
}

/** Resolves to 0 when the release that bundles `bundledVersion` has rejected no catalogue. */
export async function loadRejectedVersion(
  storage: RowStorage,
  bundledVersion: number,
): Promise<number> {
  const rejection = await readRow<Rejection>(storage, REJECTION_KEY);
  return rejection?.bundledVersion === bundledVersion ? rejection.version : 0;
}

export function saveRejection(storage: RowStorage, rejection: Rejection): Promise<void> {
  const row = { formatVersion: FORMAT_VERSION, ...rejection };
  return storage.setItem(REJECTION_KEY, JSON.stringify(row));
}

async function readRow<T>(storage: RowStorage, key: string): Promise<T | null> {
  return JSON.parse((await storage.getItem(key)) ?? 'null');
}

async function removeUnreferencedChunks(storage: RowStorage): Promise<void> {
  const manifest = await readRow<Manifest>(storage, MANIFEST_KEY);
  for (const key of await storage.getAllKeys()) {
    if (key.startsWith(CHUNK_KEY_PREFIX) && !manifest?.chunkKeys.includes(key)) {
      await storage.removeItem(key);
    }
  }
}
