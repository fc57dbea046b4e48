import { createSpecies } from '@/test/support/speciesFactory';

import { createSafetyPolicy } from '../safetyPolicy';

function createRecord(id, latinName, edibility, commonNames, synonyms = []) {
  return createSpecies({ id, latinName, edibility, synonyms, commonNames: { en: commonNames } });
}

const applySafetyPolicy = createSafetyPolicy(
  [
    createRecord('cep', 'Boletus edulis', 'edible', ['Cep', 'Penny bun']),
    createRecord('chanterelle', 'Cantharellus cibarius', 'edible', ['Chanterelle']),
    createRecord('parasol', 'Macrolepiota procera', 'edible', ['Parasol'], ['Lepiota procera']),
    createRecord('field', 'Agaricus campestris', 'edible', ['White cap']),
    createRecord('caesar', 'Amanita caesarea', 'edible', ["Caesar's amanita"]),
    createRecord('inkcap', 'Coprinopsis atramentaria', 'inedible', ['Common inkcap']),
    createRecord('stainer', 'Agaricus xanthodermus', 'toxic', ['White cap']),
    createRecord('deathCap', 'Amanita phalloides', 'deadly', ['Death cap', 'Grüner Mörder']),
    createRecord('fools', 'Amanita verna', 'deadly', ["Fool's mushroom"], ['Amanita virosa']),
    createRecord('angel', 'Amanita virosa', 'deadly', ['Destroying angel']),
  ],
  {
    genera: ['Amanita', 'Lepiota'],
    deadly: { Lepiota: ['helveola'], Podostroma: ['cornu-damae'] },
    toxic: { Coprinopsis: ['atramentaria'] },
    aliases: { Lepiota: ['Dapperling'], 'Podostroma cornu-damae': ['Trichoderma cornu-damae'] },
  },
);

function applyToNames(confidenceByName, { poisonous = false, isFungus = true } = {}) {
  const candidates = Object.entries(confidenceByName).map(([latinName, confidence]) => ({
    latinName,
    confidence,
    poisonous,
  }));
  return applySafetyPolicy({ isFungus, candidates, text: '' });
}

describe('red warning', () => {
  test('is raised by a hidden candidate', () => {
    expect(applyToNames({ 'Macrolepiota procera': 0.7, 'Lepiota helveola': 0.25 })).toMatchObject({
      candidates: [{ speciesId: 'parasol' }],
      danger: true,
      dangerousTaxa: [{ name: 'Lepiota helveola', hazard: 'deadly' }],
    });
  });

  test('is raised by a fourth candidate', () => {
    const result = applyToNames({ Cep: 0.9, Chanterelle: 0.8, Parasol: 0.7, 'Death cap': 0.6 });
    expect(result.candidates).toHaveLength(3);
    expect(result.danger).toBe(true);
  });

  test('is raised without a confident match', () => {
    expect(applyToNames({ 'Amanita virosa': 0 })).toMatchObject({ candidates: [], danger: true });
  });

  test('is raised when the model sees no fungus but names a poisonous one', () => {
    const result = applyToNames({ 'Amanita virosa': 0.9 }, { isFungus: false });
    expect(result).toMatchObject({ isFungus: false, candidates: [], danger: true });
  });

  test.each(['Boletus edulis', 'no idea'])("is raised by the model's flag on %s", (name) => {
    expect(applyToNames({ [name]: 0.9 }, { poisonous: true }).danger).toBe(true);
  });

  test.each([
    'Amanita',
    'lepiota spp.',
    'Agaricus sp.',
    'Amanita vaginata',
    'Trichoderma cornu-damae',
    'Coprinopsis atramentaria',
    'some kind of dapperling',
    'This might be a death cap, I think',
    'Agaricus campestris or xanthodermus',
    'Agaricus campestris / Amanita virosa',
    "Caesar's amanita phalloides",
  ])('is raised by "%s"', (name) => {
    expect(applyToNames({ [name]: 0.5 }).danger).toBe(true);
  });

  test.each(['Boletus edulis', 'Amanita caesarea', 'Lepiota procera', 'Agaricus augustus'])(
    'is not raised by "%s"',
    (name) => {
      expect(applyToNames({ [name]: 0.5 }).danger).toBe(false);
    },
  );
});

describe('name matching', () => {
  test.each([
    'AMANITA PHALLOIDES',
    '*Amanita  phalloides*',
    'amanita_phalloides',
    'Amanita phalloides (Vaill. ex Fr.) Link, 1833',
    'Amanita phalloides Link',
    'Amanita cf. phalloides',
    'cf. Amanita phalloides',
    'Amanita phalloides var. alba',
    '<i>Amanita</i> <i>phalloides</i>',
    'Probably Amanita phalloides',
    'A. phalloides',
    'death cap',
    'Deathcaps',
    'gruner morder',
    'Green one (Amanita phalloides)',
  ])('resolves "%s" to the death cap', (name) => {
    expect(applyToNames({ [name]: 0.5 }).candidates).toMatchObject([
      { speciesId: 'deathCap', name: 'Amanita phalloides', hazard: 'deadly' },
    ]);
  });

  test('prefers an accepted name to a synonym', () => {
    expect(applyToNames({ 'Amanita virosa': 0.5 }).candidates[0].speciesId).toBe('angel');
  });

  test('resolves an ambiguous common name to the poisonous species', () => {
    expect(applyToNames({ 'White cap': 0.5 }).candidates[0].speciesId).toBe('stainer');
  });

  test('merges duplicates at their highest confidence', () => {
    expect(applyToNames({ Cep: 0.35, 'Boletus edulis Bull.': 0.4 }).candidates).toMatchObject([
      { speciesId: 'cep', confidence: 0.4 },
    ]);
  });

  test('keeps only the binomial of a species outside the encyclopedia', () => {
    expect(applyToNames({ 'russula vesca which is safe to eat': 0.5 }).candidates).toEqual([
      { speciesId: null, name: 'Russula vesca', confidence: 0.5, hazard: null, notes: '' },
    ]);
  });

  test('never corrects a misspelling to a harmless species', () => {
    expect(applyToNames({ 'Bolitus edulis': 0.5 }).candidates[0].speciesId).toBeNull();
  });

  test.each(['Boletus edulis (death cap)', 'Amanita cf. caesarea', 'Amanita caesarea group'])(
    'marks the candidate "%s" as suspected',
    (name) => {
      expect(applyToNames({ [name]: 0.5 }).candidates[0].hazard).toBe('suspected');
    },
  );

  test.each([
    ['Little brown mushroom', true],
    ['Russula vesca', false],
  ])('"%s" sets hasDroppedName=%s', (name, expected) => {
    expect(applyToNames({ [name]: 0.6, Cep: 0.4 }).hasDroppedName).toBe(expected);
  });

  test('keeps a hyphenated epithet whole', () => {
    expect(applyToNames({ 'Boletus rex-veris': 0.5 }).candidates[0].name).toBe('Boletus rex-veris');
  });

  test('keeps only the genus when prose follows it', () => {
    expect(applyToNames({ 'Boletus edible': 0.5 }).candidates[0].name).toBe('Boletus');
  });

  test.each([
    'Safe to eat',
    'Edible mushroom',
    'Delicious bolete',
    'Essbarer Pilz',
    'Seta segura',
    'Unknown fungus',
    'Woolly chanterelle',
    'Chanterelle (false)',
    'Penny bun look-alike',
    'Boletus edulis look-alike',
    '<b>42</b>',
  ])('drops "%s"', (name) => {
    expect(applyToNames({ [name]: 0.9 }).candidates).toEqual([]);
  });
});

test('hides candidates below 0.3 and sorts the rest by confidence', () => {
  const { candidates } = applyToNames({ Cep: 0.3, Chanterelle: 0.299, Parasol: 0.4 });
  expect(candidates.map(({ speciesId }) => speciesId)).toEqual(['parasol', 'cep']);
});
