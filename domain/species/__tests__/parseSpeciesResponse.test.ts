import { bundledCatalog } from '@/content/catalog';
import { createSpecies } from '@/test/support/speciesFactory';

import { parseSpeciesResponse } from '../parseSpeciesResponse';

function createResponse(species, overrides = {}) {
  return { version: 2, species, speciesCount: species.length, ...overrides };
}

test('accepts the whole catalogue under a newer version', async () => {
  const catalog = await parseSpeciesResponse(createResponse(bundledCatalog.species), 1);
  expect(catalog).toEqual({ version: 2, species: bundledCatalog.species });
});

test('accepts a field that a later server adds', async () => {
  const species = { ...createSpecies(), smell: 'Aniseed' };
  expect(await parseSpeciesResponse(createResponse([species]), 1)).not.toBeNull();
});

test.each([2, 3])('ignores version 2 when the current version is %i', async (currentVersion) => {
  expect(await parseSpeciesResponse(createResponse([createSpecies()]), currentVersion)).toBeNull();
});

test.each([
  ['a truncated list', createResponse([createSpecies()], { speciesCount: 2 }), /speciesCount=2/],
  ['a newer version without a list', { version: 2 }, /Received 0 species/],
  ['a body that is not an object', '<html>', /object/],
  ['an unknown edibility', createResponse([createSpecies({ edibility: 'tasty' })]), /edibility/],
  ['duplicate ids', createResponse([createSpecies(), createSpecies()]), /duplicate/],
  [
    'an absent look-alike',
    createResponse([createSpecies({ lookAlikeIds: ['x'] })]),
    /look-alike x/,
  ],
  ['a safety claim', createResponse([createSpecies({ habitat: 'Safe to eat.' })]), /safety claim/],
  [
    'a photo without a credit',
    createResponse([createSpecies({ imageUrls: ['https://functions.invalid/a'] })]),
    /no credit/,
  ],
])('rejects %s', async (_description, response, expectedMessage) => {
  await expect(parseSpeciesResponse(response, 1)).rejects.toThrow(expectedMessage);
});
