import { createSpecies } from '@/test/support/speciesFactory';
import { createSquareForest } from '@/test/support/squareForest';

import { linkTypedSpecies } from '../linkSpecies';
import { suggestForests } from '../suggestForests';

describe('linkTypedSpecies', () => {
  const allSpecies = [
    createSpecies({
      id: 'birch',
      commonName: 'Birch knight',
      commonNames: { en: ['Grey knight'] },
    }),
    createSpecies({
      id: 'larch',
      commonName: 'Larch knight',
      commonNames: { en: ['Grey knight'] },
    }),
  ];

  test.each([
    ['a full name', ' birch  KNIGHT ', 'birch'],
    ['part of a name', 'Birch', null],
    ['a name that two species share', 'Grey knight', null],
    ['blank text', '', null],
  ])('resolves %s', (_description, text, expectedId) => {
    expect(linkTypedSpecies({ id: null, text, isUnidentified: false }, allSpecies).id).toBe(
      expectedId,
    );
  });
});

describe('suggestForests', () => {
  const largeForest = createSquareForest('large', { lat: 49, lon: 11 }, 0.05);
  const smallForest = createSquareForest('small', { lat: 49.055, lon: 11 }, 0.001);
  const forests = [smallForest, largeForest];

  test('prefers the enclosing forest to one with a nearer centroid', () => {
    expect(suggestForests(forests, { lat: 49.049, lon: 11 })).toEqual([
      { forest: largeForest, containsLocation: true },
    ]);
  });

  test('offers a nearby forest for a point outside every outline', () => {
    expect(suggestForests(forests, { lat: 49.06, lon: 11 })).toEqual([
      { forest: smallForest, containsLocation: false },
    ]);
  });

  test('offers nothing far from every forest', () => {
    expect(suggestForests(forests, { lat: 50, lon: 11 })).toEqual([]);
  });
});
