import { createSpecies } from '@/test/support/speciesFactory';

import { findDifferingTraits } from '../compareTraits';

function createSpeciesWithTraits(traits) {
  return createSpecies({ drawing: { ...createSpecies().drawing, ...traits } });
}

test('returns only the traits that differ', () => {
  const differingTraits = findDifferingTraits(
    createSpecies(),
    createSpeciesWithTraits({ volva: 'sac' }),
  );
  expect(differingTraits).toEqual([
    { trait: 'volva', firstValue: 'volva.none', secondValue: 'volva.sac' },
  ]);
});

test.each([
  ['band', 'skirt'],
  ['zone', 'none'],
])('ring %s against %s is not a difference', (firstRing, secondRing) => {
  const first = createSpeciesWithTraits({ ring: firstRing });
  const second = createSpeciesWithTraits({ ring: secondRing });
  expect(findDifferingTraits(first, second)).toEqual([]);
});

test('the stem pattern of gilled species is not a difference', () => {
  const first = createSpeciesWithTraits({ form: 'gilled', stemSurface: 'banded' });
  const second = createSpeciesWithTraits({ form: 'gilled', stemSurface: 'smooth' });
  expect(findDifferingTraits(first, second)).toEqual([]);
});
