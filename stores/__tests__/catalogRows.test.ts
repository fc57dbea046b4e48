import storage from '@react-native-async-storage/async-storage/jest/async-storage-mock';

import { createSpecies } from '@/test/support/speciesFactory';

import { loadStoredCatalog, saveCatalog } from '../catalogRows';

function createCatalog(version) {
  const species = Array.from({ length: 120 }, (_, index) => createSpecies({ id: `id-${index}` }));
  return { version, species };
}

beforeEach(() => storage.clear());

test('loads the saved catalogue', async () => {
  await saveCatalog(storage, createCatalog(2));
  expect(await loadStoredCatalog(storage, 1)).toEqual(createCatalog(2));
});

test('ignores a stored catalogue that is older than the bundled one', async () => {
  await saveCatalog(storage, createCatalog(2));
  expect(await loadStoredCatalog(storage, 3)).toBeNull();
});

test('a save that fails midway leaves the previous catalogue', async () => {
  await saveCatalog(storage, createCatalog(2));
  const setItem = jest
    .fn()
    .mockImplementationOnce(storage.setItem)
    .mockRejectedValue(new Error('full'));

  await expect(saveCatalog({ ...storage, setItem }, createCatalog(3))).rejects.toThrow('full');

  expect(await loadStoredCatalog(storage, 1)).toEqual(createCatalog(2));
});

test('a new version frees the rows of the previous one', async () => {
  await saveCatalog(storage, createCatalog(2));
  const rowCount = (await storage.getAllKeys()).length;
  await saveCatalog(storage, createCatalog(3));
  expect(await storage.getAllKeys()).toHaveLength(rowCount);
});

test('ignores a catalogue with a missing row', async () => {
  await saveCatalog(storage, createCatalog(2));
  await storage.removeItem('catalog/chunks/2/50');
  expect(await loadStoredCatalog(storage, 1)).toBeNull();
});
