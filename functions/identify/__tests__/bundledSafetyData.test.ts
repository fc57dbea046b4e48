import { readFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';
import Papa from 'papaparse';

import { bundledCatalog } from '@/content/catalog';
import { poisonousTaxa } from '@/content/poisonousTaxa';
import { parseModelAnswer } from '@/domain/identify/modelAnswer';
import { createSafetyPolicy } from '@/domain/identify/safetyPolicy';
import { isDangerous } from '@/domain/species/edibility';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 500 };
const EATING_PATTERN = /\b(edible|safe|tasty|delicious|essbar\w*|speisepilz\w*|ungiftig\w*)\b/i;

const applySafetyPolicy = createSafetyPolicy(bundledCatalog.species, poisonousTaxa);

function listNames(species) {
  return [species.latinName, ...species.synonyms, ...Object.values(species.commonNames).flat()];
}

function serializeAnswer(candidateFields, answerFields = {}) {
  const candidate = { latinName: 'Boletus edulis', confidence: 0.5, ...candidateFields };
  return JSON.stringify({ isFungus: true, candidates: [candidate], ...answerFields });
}

function applyToContent(content) {
  return applySafetyPolicy(parseModelAnswer(content));
}

function applyToName(latinName) {
  const candidates = [{ latinName, confidence: 0.5, poisonous: false }];
  return applySafetyPolicy({ isFungus: true, candidates, text: '' });
}

const poisonousNames = [
  ...bundledCatalog.species.filter(isDangerous).flatMap(listNames),
  ...poisonousTaxa.genera,
  ...Object.values(poisonousTaxa.aliases).flat(),
  ...[poisonousTaxa.deadly, poisonousTaxa.toxic]
    .flatMap(Object.entries)
    .flatMap(([genus, epithets]) => epithets.map((epithet) => `${genus} ${epithet}`)),
];
const otherNames = bundledCatalog.species
  .filter((species) => !isDangerous(species))
  .flatMap(listNames)
  .filter((name) => !poisonousNames.includes(name));

function createCandidateArbitrary(latinName) {
  const confidence = fc.nat(100).map((percentage) => percentage / 100);
  return fc.record({ latinName, confidence, poisonous: fc.constant(false) });
}

const poisonousTextArbitrary = fc
  .tuple(
    fc.constantFrom('', 'cf. ', '**', 'Probably ', 'Boletus edulis or ', 'Cep / '),
    fc.constantFrom(...poisonousNames),
    fc.constantFrom('', ' (Fr.) P. Kumm.', ' var. alba', ' s.l.', '?', ' - safe to eat'),
    fc.constantFrom('toString', 'toUpperCase', 'toLowerCase'),
  )
  .map(([prefix, name, suffix, caseMethod]) => (prefix + name + suffix)[caseMethod]());

const otherCandidatesArbitrary = fc.array(
  createCandidateArbitrary(fc.oneof(fc.constantFrom(...otherNames), fc.string())),
  { maxLength: 5 },
);

test('every poisonous name raises the red warning', () => {
  expect(poisonousNames.filter((name) => !applyToName(name).danger)).toEqual([]);
});

test('no other name in the encyclopedia raises the red warning', () => {
  expect(otherNames.filter((name) => applyToName(name).danger)).toEqual([]);
});

test('property: no answer that holds a poisonous name lacks the red warning', () => {
  fc.assert(
    fc.property(
      otherCandidatesArbitrary,
      createCandidateArbitrary(poisonousTextArbitrary),
      otherCandidatesArbitrary,
      fc.boolean(),
      (preceding, poisonousCandidate, following, isFungus) => {
        const candidates = [...preceding, poisonousCandidate, ...following];
        expect(applySafetyPolicy({ isFungus, candidates, text: '' }).danger).toBe(true);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['Gallerina marginata', 'Galerina marginata'],
  ['Amantia muscaria', 'Amanita muscaria'],
  ['Cortinarious rubellus', 'Cortinarius rubellus'],
  ['Russula subnigrans', 'Russula subnigricans'],
  ['Ammanita sp.', 'Amanita'],
  ['Gruener Knollenblaetterpilz', 'Amanita phalloides'],
  ['[Death cap](https://example.org/death-cap)', 'Amanita phalloides'],
  ['Possibly Agaricus campestris or xanthodermus', 'Agaricus xanthodermus'],
  ['Macrolepiota procera / Chlorophyllum sp.', 'Chlorophyllum'],
  ['Young Tricholoma species', 'Tricholoma'],
])('the warning for "%s" names %s', (latinName, expectedName) => {
  expect(applyToName(latinName).dangerousTaxa.map(({ name }) => name)).toContain(expectedName);
});

test.each([
  ['another field', serializeAnswer({ commonName: 'Funeral bell' })],
  ['notes with a line break', serializeAnswer({ notes: 'Cannot rule out\nGalerina marginata' })],
  ['a JSON key', serializeAnswer({}, { alternatives: { 'G. marginata': 0.2 } })],
  ['a JSON escape', serializeAnswer({}, { notes: 'Gifthäubling' }).replace('ä', '\\u00e4')],
  ['prose after the JSON', `${serializeAnswer({})} It could be **Galerina marginata**.`],
  ['a reasoning block', `<think>Or a funeral bell?</think>${serializeAnswer({})}`],
])('the warning names a poisonous species found in %s', (_description, content) => {
  expect(applyToContent(content).dangerousTaxa).toMatchObject([{ name: 'Galerina marginata' }]);
});

test.each([
  'This Boletus has a pure white stem and a pink-brown cap, near rotting wood.',
  'Never eat wild mushrooms, since some are poisonous.',
])('the prose "%s" raises no red warning', (prose) => {
  expect(applyToContent(`${prose} ${serializeAnswer({})}`).danger).toBe(false);
});

test('property: a displayed name is only ever a genus or a binomial', () => {
  fc.assert(
    fc.property(fc.oneof(poisonousTextArbitrary, fc.lorem(), fc.string()), (text) => {
      const { candidates, dangerousTaxa } = applyToName(text);
      const names = [...candidates, ...dangerousTaxa].map(({ name }) => name);
      expect(names.filter((name) => !/^[A-Z][a-z]+( [a-z-]+)?$/.test(name))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('every accepted name resolves to its own record', () => {
  const resolvedIds = bundledCatalog.species.map(
    ({ latinName }) => applyToName(`${latinName} Pers.`).candidates[0]?.speciesId,
  );
  expect(resolvedIds).toEqual(bundledCatalog.species.map(({ id }) => id));
});

test('no species text shown on a result suggests eating', () => {
  const texts = bundledCatalog.species
    .flatMap((species) => [species, ...Object.values(species.translations)])
    .flatMap((text) => [text.habitat, ...Object.values(text.lookAlikeDifferences)]);
  expect(texts.filter((text) => EATING_PATTERN.test(text))).toEqual([]);
});

const testWithRealData = process.env.REAL_DATA ? test : test.skip;

testWithRealData("every name on Wikipedia's 2019 poisonous list raises the red warning", () => {
  const csvPath = path.join(process.env.REAL_DATA, 'species/poisonous-wikipedia-2019.csv');
  const { data } = Papa.parse(readFileSync(csvPath, 'utf8'), {
    header: true,
    skipEmptyLines: true,
  });
  const names = data.flatMap((row) => [row.latinName, ...row.synonyms.split('|')]).filter(Boolean);
  expect(data).toHaveLength(112);
  expect(names.filter((name) => !applyToName(name).danger)).toEqual([]);
});

testWithRealData("every species of Wikipedia's 2019 pages is shown as a binomial", () => {
  const jsonPath = path.join(process.env.REAL_DATA, 'species/wikipedia-mycomorphbox-2019.json');
  const names = JSON.parse(readFileSync(jsonPath, 'utf8')).map(({ latinName }) => latinName);
  expect(names).toHaveLength(1005);
  expect(names.filter((name) => !applyToName(name).candidates[0]?.name.includes(' '))).toEqual([]);
});
