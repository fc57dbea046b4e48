import { findNearestForests } from '@/domain/search/nearestForests';
import { createForestStore } from '@/functions/forests/forestStore';
import { removeRegion } from '@/scripts/forests/storage/regionCatalog';
import { acquireRegionLease } from '@/scripts/forests/storage/regionLease';
import { createIsolatedServices } from '@/test/support/emulatorServices';
import { TEST_ORIGIN } from '@/test/support/forestDataset';
import { importForestFixtures } from '@/test/support/forestFixtures';

const QUERY = { origin: TEST_ORIGIN, radiusKm: 25, limit: 200 };
const ASH = { name: 'Ash', northKm: 1 };
const BIRCH = { name: 'Birch', northKm: 2 };
const CEDAR = { name: 'Cedar', northKm: 3 };

let firestore;
let forestStore;

beforeEach(() => {
  ({ firestore } = createIsolatedServices());
  forestStore = createForestStore(firestore);
});

function importRegion(regionName, forests, options = {}) {
  return importForestFixtures(firestore, TEST_ORIGIN, forests, { regionName, ...options });
}

async function interruptImport(regionName, forests) {
  const onProgress = (phase) => {
    if (phase === 'Writing') throw new Error('Interrupted');
  };
  await expect(importRegion(regionName, forests, { onProgress })).rejects.toThrow('Interrupted');
}

async function searchNames() {
  const matches = await forestStore.runQuery((dataset) => findNearestForests(dataset, QUERY));
  return matches.map((match) => match.forest.name);
}

async function listDocumentVersions(
  collectionIds = ['forestCatalog', 'forestTiles', 'forestLeases'],
) {
  const snapshots = await Promise.all(collectionIds.map((id) => firestore.collection(id).get()));
  return snapshots.flatMap(({ docs }) =>
    docs.map(({ ref, updateTime }) => [ref.path, updateTime.valueOf()]),
  );
}

test('importing the same forests twice changes no document', async () => {
  await importRegion('North', [ASH, BIRCH]);
  const versions = await listDocumentVersions();
  expect((await importRegion('North', [ASH, BIRCH])).outcome).toBe('unchanged');
  expect(await listDocumentVersions()).toEqual(versions);
});

test('a new import of a region is visible to the next search of a warm instance', async () => {
  await importRegion('North', [ASH]);
  expect(await searchNames()).toEqual(['Ash']);
  await importRegion('north', [BIRCH]);
  expect(await searchNames()).toEqual(['Birch']);
});

test('replacing a region leaves its neighbour unchanged', async () => {
  await importRegion('North', [ASH]);
  await importRegion('South', [CEDAR]);
  await importRegion('North', [BIRCH]);
  expect(await searchNames()).toEqual(['Birch', 'Cedar']);
});

test('replacing a region deletes its previous tiles', async () => {
  await importRegion('North', [ASH]);
  await importRegion('North', [BIRCH]);
  expect(await listDocumentVersions(['forestTiles'])).toHaveLength(1);
});

test('overlapping regions give no duplicates', async () => {
  await Promise.all([importRegion('North', [BIRCH, ASH]), importRegion('South', [BIRCH, CEDAR])]);
  expect(await searchNames()).toEqual(['Ash', 'Birch', 'Cedar']);
});

test('removing a region keeps the forests that it shared with another', async () => {
  await importRegion('North', [BIRCH, ASH]);
  await importRegion('Süd 2.0', [BIRCH, CEDAR]);
  await removeRegion(firestore, 'süd 2.0');
  expect(await searchNames()).toEqual(['Ash', 'Birch']);
});

test('removing an unknown region is an error', async () => {
  await expect(removeRegion(firestore, 'Nowhere')).rejects.toThrow('No region is named "Nowhere"');
});

test('an interrupted import leaves the previous version searchable', async () => {
  await importRegion('North', [ASH]);
  await interruptImport('North', [BIRCH]);
  expect(await searchNames()).toEqual(['Ash']);
});

test('an interrupted import can be run again', async () => {
  await interruptImport('North', [BIRCH]);
  await importRegion('North', [BIRCH]);
  expect(await searchNames()).toEqual(['Birch']);
});

test('the documents of an interrupted first import can be removed', async () => {
  await interruptImport('North', [BIRCH]);
  await removeRegion(firestore, 'North');
  expect(await listDocumentVersions(['forestTiles', 'forestLeases'])).toEqual([]);
});

test('an import that keeps no forest changes nothing', async () => {
  await importRegion('North', [ASH]);
  await expect(importRegion('North', [{ areaHa: 1 }])).rejects.toThrow('No forests to import');
  expect(await searchNames()).toEqual(['Ash']);
});

test('a file of the same name from an adjacent area does not replace a region', async () => {
  await importRegion('Export', [ASH, { northKm: 40 }]);
  const adjacentForests = [{ northKm: 41 }, { northKm: 80 }];
  await expect(importRegion('Export', adjacentForests, { isNameDerived: true })).rejects.toThrow(
    '--region',
  );
  expect(await searchNames()).toEqual(['Ash']);
});

test('a file of the same name that extends a region replaces it', async () => {
  await importRegion('Export', [ASH]);
  await importRegion('Export', [BIRCH, { northKm: 80 }], { isNameDerived: true });
  expect(await searchNames()).toEqual(['Birch']);
});

test('a command stops when a later one takes over its region', async () => {
  const lease = await acquireRegionLease(firestore, 'north');
  await importRegion('North', [ASH]);
  await expect(lease.commit(() => {})).rejects.toThrow('a later command');
});

test('a search succeeds when its region is replaced after it has read the catalog', async () => {
  await importRegion('North', [ASH]);
  const matches = await forestStore.runQuery(async (dataset) => {
    await importRegion('North', [BIRCH]);
    return findNearestForests(dataset, QUERY);
  });
  expect(matches).toMatchObject([{ forest: { name: 'Birch' } }]);
});
