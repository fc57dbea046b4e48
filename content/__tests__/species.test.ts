import { isDangerous } from '@/domain/species/edibility';
import { readSpeciesDirectory, SPECIES_DIRECTORY } from '@/scripts/content/compileCatalog';

const { catalog, problems } = readSpeciesDirectory(SPECIES_DIRECTORY);
const speciesById = new Map(catalog.species.map((species) => [species.id, species]));

function findIds(predicate) {
  return catalog.species.filter(predicate).map(({ id }) => id);
}

test('every record passes the schema and the text rules', () => {
  expect(problems).toEqual([]);
});

test('holds at least 110 species', () => {
  expect(catalog.species.length).toBeGreaterThanOrEqual(110);
});

test('at least 40 species are searchable', () => {
  expect(findIds((species) => species.supportedForSearch).length).toBeGreaterThanOrEqual(40);
});

test('no toxic or deadly species is searchable', () => {
  expect(findIds((species) => isDangerous(species) && species.supportedForSearch)).toEqual([]);
});

test('no dangerous species is tagged poisonousRaw, which implies that cooking helps', () => {
  expect(
    findIds((species) => isDangerous(species) && species.cautions.includes('poisonousRaw')),
  ).toEqual([]);
});

test('every look-alike pair states its difference from both sides, in both languages', () => {
  const isIncomplete = ({ id, lookAlikeIds }) =>
    lookAlikeIds.some((lookAlikeId) => {
      const { lookAlikeDifferences, translations } = speciesById.get(lookAlikeId);
      return !lookAlikeDifferences[id] || !translations.de.lookAlikeDifferences[id];
    });
  expect(findIds(isIncomplete)).toEqual([]);
});

test('every dangerous species has a look-alike', () => {
  expect(findIds((species) => isDangerous(species) && species.lookAlikeIds.length === 0)).toEqual(
    [],
  );
});

test.each([
  ['description', (species) => species.description],
  ['cap', (species) => species.features.cap],
  ['habitat', (species) => species.habitat],
])('no %s text is repeated across species or languages', (_field, getText) => {
  const texts = catalog.species
    .flatMap((species) => [species, species.translations.de])
    .map(getText);
  expect(texts.filter((text, index) => texts.indexOf(text) !== index)).toEqual([]);
});

test.each(['fr', 'es', 'it', 'pl'])('most species have a common name in %s', (language) => {
  const namedCount = findIds(({ commonNames }) => language in commonNames).length;
  expect(namedCount).toBeGreaterThan(catalog.species.length / 2);
});

test.each([
  'amanita-bisporigera',
  'amanita-magnivelaris',
  'amanita-ocreata',
  'amanita-phalloides',
  'amanita-verna',
  'amanita-virosa',
  'cortinarius-orellanus',
  'cortinarius-rubellus',
  'galerina-marginata',
  'gyromitra-esculenta',
  'inosperma-erubescens',
  'lepiota-brunneoincarnata',
  'lepiota-helveola',
  'lepiota-subincarnata',
  'paxillus-involutus',
  'pholiotina-rugosa',
])('%s is deadly', (id) => {
  expect(speciesById.get(id).edibility).toBe('deadly');
});

test.each(['tricholoma-equestre', 'pleurocybella-porrigens'])(
  '%s is dangerous, although older guides call it edible',
  (id) => {
    expect(isDangerous(speciesById.get(id))).toBe(true);
  },
);

test.each([
  ['morchella-esculenta', 'poisonousRaw'],
  ['morchella-elata', 'poisonousRaw'],
  ['morchella-americana', 'poisonousRaw'],
  ['armillaria-mellea', 'poisonousRaw'],
  ['amanita-rubescens', 'poisonousRaw'],
  ['neoboletus-erythropus', 'poisonousRaw'],
  ['coprinopsis-atramentaria', 'withAlcohol'],
])('%s has the caution %s', (id, expectedCaution) => {
  expect(speciesById.get(id).cautions).toContain(expectedCaution);
});

test.each([
  ['agaricus-arvensis', 'amanita-virosa'],
  ['agaricus-campestris', 'agaricus-xanthodermus'],
  ['agaricus-campestris', 'amanita-virosa'],
  ['amanita-caesarea', 'amanita-muscaria'],
  ['amanita-rubescens', 'amanita-pantherina'],
  ['amanita-rubescens', 'amanita-regalis'],
  ['armillaria-mellea', 'cortinarius-rubellus'],
  ['armillaria-mellea', 'galerina-marginata'],
  ['armillaria-mellea', 'pholiota-squarrosa'],
  ['boletus-edulis', 'caloboletus-calopus'],
  ['calocybe-gambosa', 'inosperma-erubescens'],
  ['cantharellus-cibarius', 'cortinarius-rubellus'],
  ['cantharellus-cibarius', 'omphalotus-olearius'],
  ['clitopilus-prunulus', 'clitocybe-phyllophila'],
  ['clitopilus-prunulus', 'clitocybe-rivulosa'],
  ['craterellus-tubaeformis', 'cortinarius-rubellus'],
  ['flammulina-velutipes', 'galerina-marginata'],
  ['kuehneromyces-mutabilis', 'galerina-marginata'],
  ['lactarius-deliciosus', 'lactarius-helvus'],
  ['lactarius-deliciosus', 'lactarius-torminosus'],
  ['lycoperdon-perlatum', 'amanita-phalloides'],
  ['lycoperdon-perlatum', 'scleroderma-citrinum'],
  ['macrolepiota-procera', 'amanita-virosa'],
  ['macrolepiota-procera', 'chlorophyllum-molybdites'],
  ['macrolepiota-procera', 'echinoderma-asperum'],
  ['macrolepiota-procera', 'lepiota-brunneoincarnata'],
  ['marasmius-oreades', 'clitocybe-rivulosa'],
  ['morchella-esculenta', 'gyromitra-esculenta'],
  ['pleurotus-ostreatus', 'pleurocybella-porrigens'],
  ['russula-virescens', 'amanita-phalloides'],
  ['tricholoma-murrillianum', 'amanita-smithiana'],
  ['tricholoma-portentosum', 'tricholoma-virgatum'],
  ['tricholoma-terreum', 'tricholoma-pardinum'],
  ['volvariella-volvacea', 'amanita-phalloides'],
])('%s lists its known dangerous look-alike %s', (id, expectedLookAlikeId) => {
  expect(speciesById.get(id).lookAlikeIds).toContain(expectedLookAlikeId);
});

// Otherwise the "In season" filter would show the winter species and hide its deadly look-alike.
test('the funeral bell is in season whenever the velvet shank is', () => {
  const { seasonMonths } = speciesById.get('flammulina-velutipes');
  expect(speciesById.get('galerina-marginata').seasonMonths).toEqual(
    expect.arrayContaining(seasonMonths),
  );
});
