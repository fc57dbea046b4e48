import { createSpecies } from '@/test/support/speciesFactory';

import { EMPTY_FILTERS, filterSpecies } from '../filters';

const ALL_SPECIES = [
  createSpecies({ id: 'cep', seasonMonths: [10] }),
  createSpecies({ id: 'morel', seasonMonths: [4], underside: 'none', forestTypes: ['deciduous'] }),
  createSpecies({ id: 'webcap', seasonMonths: [10], underside: 'gills', edibility: 'deadly' }),
];

function filterIds(filters, lat = 50) {
  const season = { date: '2026-10-07', lat };
  return filterSpecies(ALL_SPECIES, { ...EMPTY_FILTERS, ...filters }, season).map(({ id }) => id);
}

test.each([
  [{}, ['cep', 'morel', 'webcap']],
  [{ edibilities: ['deadly'] }, ['webcap']],
  [{ forestTypes: ['deciduous'] }, ['morel']],
  [{ undersides: ['pores', 'gills'] }, ['cep', 'webcap']],
  [{ inSeasonOnly: true, edibilities: ['edible'] }, ['cep']],
])('filters %j select %j', (filters, expectedIds) => {
  expect(filterIds(filters)).toEqual(expectedIds);
});

test('the season shifts south of the equator', () => {
  expect(filterIds({ inSeasonOnly: true }, -37)).toEqual(['morel']);
});
