import * as fc from 'fast-check';

import { bundledCatalog } from '@/content/catalog';
import {
  CAP_SHAPES,
  CAP_SURFACES,
  drawingTraitsSchema,
  FORMS,
  RINGS,
  STEM_LENGTHS,
  STEM_SHAPES,
  STEM_SURFACES,
  STEM_WIDTHS,
  SUBSTRATES,
  VOLVAS,
} from '@/domain/species/drawingTraits';

import { buildScene } from '../buildScene';

const SPECIES_IDS = bundledCatalog.species.map(({ id }) => id);

function getTraits(speciesId) {
  return bundledCatalog.species.find(({ id }) => id === speciesId).drawing;
}

const POINT = String.raw`-?\d+(\.\d)? -?\d+(\.\d)?`;
const PATH_COMMAND = new RegExp(`^([ML]${POINT}|Q${POINT} ${POINT}|h0\\.1|Z)$`);

function isValidPath(pathData) {
  return (
    pathData.startsWith('M') &&
    pathData.split(/(?=[MLQhZ])/).every((command) => PATH_COMMAND.test(command))
  );
}

function listShapes(traits) {
  return buildScene(traits).flatMap((layer) => layer.shapes);
}

function findInvalidShapes(traits) {
  return listShapes(traits).filter((shape) => !isValidPath(shape.path));
}

describe('buildScene', () => {
  test.each(SPECIES_IDS)('produces valid path data for %s', (speciesId) => {
    expect(findInvalidShapes(getTraits(speciesId))).toEqual([]);
  });

  // A published catalogue can hold new combinations, and the native path parser rejects NaN.
  test('produces valid path data for arbitrary trait combinations', () => {
    const traitsArbitrary = fc.record({
      form: fc.constantFrom(...FORMS),
      capShape: fc.constantFrom(...CAP_SHAPES),
      capSurface: fc.constantFrom(...CAP_SURFACES),
      decurrent: fc.boolean(),
      stemShape: fc.constantFrom(...STEM_SHAPES),
      stemWidth: fc.constantFrom(...STEM_WIDTHS),
      stemLength: fc.constantFrom(...STEM_LENGTHS),
      stemSurface: fc.constantFrom(...STEM_SURFACES),
      ring: fc.constantFrom(...RINGS),
      volva: fc.constantFrom(...VOLVAS),
      clustered: fc.boolean(),
      substrate: fc.constantFrom(...SUBSTRATES),
      colors: fc.constant(getTraits('boletus-edulis').colors),
    });
    fc.assert(
      fc.property(traitsArbitrary, (traits) => {
        expect(findInvalidShapes(traits)).toEqual([]);
      }),
      { seed: 1, numRuns: 120 },
    );
  });

  test('uses at most 40 paths for any species', () => {
    const pathCounts = SPECIES_IDS.map((speciesId) => listShapes(getTraits(speciesId)).length);
    expect(Math.max(...pathCounts)).toBeLessThanOrEqual(40);
  });

  test('is deterministic', () => {
    expect(buildScene(getTraits('amanita-muscaria'))).toEqual(
      buildScene(getTraits('amanita-muscaria')),
    );
  });

  test.each(['ring', 'volva'])('adds shapes for the %s of a death cap', (trait) => {
    const traits = getTraits('amanita-phalloides');
    const shapeCountWithoutTrait = listShapes({ ...traits, [trait]: 'none' }).length;
    expect(listShapes(traits).length).toBeGreaterThan(shapeCountWithoutTrait);
  });
});

describe('drawingTraitsSchema', () => {
  const traits = getTraits('boletus-edulis');

  test.each([
    ['form', { ...traits, form: 'umbrella' }],
    ['colors.cap', { ...traits, colors: { ...traits.colors, cap: 'brown' } }],
    ['stemMark', { ...traits, colors: { ...traits.colors, stemMark: '#FFFFFF' } }],
  ])('names the invalid field %s', (field, invalidTraits) => {
    expect(() => drawingTraitsSchema.validateSync(invalidTraits)).toThrow(field);
  });
});
