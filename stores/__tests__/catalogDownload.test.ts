import storage from '@react-native-async-storage/async-storage/jest/async-storage-mock';

import { bundledCatalog } from '@/content/catalog';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/clock';
import { TimeoutError } from '@/domain/time/timeout';
import { createSpecies } from '@/test/support/speciesFactory';

import { downloadCatalog, isBackoffActive, restoreCatalog } from '../catalogDownload';
import { saveRejection } from '../catalogRows';
import { useCatalogStore } from '../catalogStore';

const PUBLISHED_VERSION = bundledCatalog.version + 1;
const INVALID_SPECIES = createSpecies({ edibility: 'tasty' });

function createServer(overrides = {}) {
  const catalog = {
    version: PUBLISHED_VERSION,
    species: [createSpecies()],
    speciesCount: 1,
    ...overrides,
  };
  const server = {
    downloadCount: 0,
    async getSpecies(knownVersion) {
      if (knownVersion >= catalog.version) return { version: catalog.version };
      server.downloadCount += 1;
      return catalog;
    },
  };
  return server;
}

/** Resolves to the version in use after a cold start. */
async function launchApp(server) {
  useCatalogStore.setState(useCatalogStore.getInitialState());
  await restoreCatalog(storage);
  return downloadCatalog(storage, server.getSpecies);
}

beforeEach(() => storage.clear());

test.each([
  ['a valid', createSpecies()],
  ['an invalid', INVALID_SPECIES],
])('downloads %s catalogue once across launches', async (_description, species) => {
  const server = createServer({ species: [species] });
  await launchApp(server);
  await launchApp(server);
  expect(server.downloadCount).toBe(1);
});

test('keeps the current catalogue when the published one is invalid', async () => {
  expect(await launchApp(createServer({ species: [INVALID_SPECIES] }))).toBe(
    bundledCatalog.version,
  );
});

test('accepts the correction of an invalid catalogue', async () => {
  await launchApp(createServer({ species: [INVALID_SPECIES] }));
  const version = PUBLISHED_VERSION + 1;
  expect(await launchApp(createServer({ version }))).toBe(version);
});

test('accepts a catalogue that an earlier release rejected', async () => {
  await saveRejection(storage, { version: PUBLISHED_VERSION, bundledVersion: 1 });
  expect(await launchApp(createServer())).toBe(PUBLISHED_VERSION);
});

test('keeps the current catalogue when the download is truncated', async () => {
  await expect(launchApp(createServer({ speciesCount: 2 }))).rejects.toThrow('speciesCount=2');
  expect(useCatalogStore.getState().version).toBe(bundledCatalog.version);
});

test('retries a truncated download', async () => {
  await expect(launchApp(createServer({ speciesCount: 2 }))).rejects.toThrow('speciesCount=2');
  expect(await launchApp(createServer())).toBe(PUBLISHED_VERSION);
});

test.each([
  ['a minute after a timeout', true, new TimeoutError(1), MINUTE_MS],
  ['an hour after a timeout', false, new TimeoutError(1), HOUR_MS],
  ['a minute after another error', false, new Error('unavailable'), MINUTE_MS],
])('isBackoffActive %s is %s', (_description, expected, error, elapsedMs) => {
  expect(isBackoffActive({ error, errorUpdatedAt: 0 }, elapsedMs)).toBe(expected);
});
