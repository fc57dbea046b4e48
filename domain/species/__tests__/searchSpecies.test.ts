import fc from 'fast-check';

import { bundledCatalog } from '@/content/catalog';
import { createSpecies } from '@/test/support/speciesFactory';

import { searchSpecies } from '../searchSpecies';

function searchIds(query, allSpecies = bundledCatalog.species) {
  return searchSpecies(allSpecies, query).map(({ species }) => species.id);
}

test.each([
  ['cepe', 'boletus-edulis'],
  ['  CÈPE  ', 'boletus-edulis'],
  ['Ce\u0300pe', 'boletus-edulis'],
  ['B. edulis', 'boletus-edulis'],
  ['gaska', 'tricholoma-portentosum'],
  ['hen of the woods', 'grifola-frondosa'],
  ['hen\u2011of\u2011the\u00a0woods', 'grifola-frondosa'],
  ['Xerocomus badius', 'imleria-badia'],
  ['Morchella conica', 'morchella-elata'],
  ['maronenroehrling', 'imleria-badia'],
  ['deathcap', 'amanita-phalloides'],
  ['St. George’s', 'calocybe-gambosa'],
  ['st georges', 'calocybe-gambosa'],
])('"%s" finds %s', (query, expectedId) => {
  expect(searchIds(query)).toContain(expectedId);
});

test('every name of a species finds it, in upper case too', () => {
  fc.assert(
    fc.property(fc.constantFrom(...bundledCatalog.species), (species) => {
      const commonNames = Object.values(species.commonNames).flat();
      for (const name of [species.latinName, ...species.synonyms, ...commonNames]) {
        expect(searchIds(name.toUpperCase())).toContain(species.id);
      }
    }),
    { seed: 1 },
  );
});

test('ranks an exact name above a prefix, a word prefix and a substring', () => {
  const allSpecies = ['Deceptor', 'Summer cep', 'Cepa', 'Cep'].map((commonName) =>
    createSpecies({ id: commonName, commonName }),
  );
  expect(searchIds('cep', allSpecies)).toEqual(['Cep', 'Cepa', 'Summer cep', 'Deceptor']);
});

test('reports the name that matched', () => {
  const species = createSpecies({ synonyms: ['Xerocomus badius'] });
  expect(searchSpecies([species], 'xero')[0].matchedName).toBe('Xerocomus badius');
});

test('a blank query returns every species in order', () => {
  expect(searchIds(' - ')).toEqual(bundledCatalog.species.map(({ id }) => id));
});

test('treats regular expression syntax as text', () => {
  expect(searchIds('[a-z]*\\')).toEqual([]);
});
