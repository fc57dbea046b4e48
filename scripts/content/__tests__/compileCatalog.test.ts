import { copyFileSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createSpeciesDirectory, writeSpeciesFiles } from '@/test/support/speciesDirectory';

import { compileCatalog, readSpeciesDirectory } from '../compileCatalog';

let directory;
beforeEach(() => {
  directory = createSpeciesDirectory();
  writeSpeciesFiles(directory, 'boletus-primus');
  writeSpeciesFiles(directory, 'boletus-secundus');
});
afterEach(() => rmSync(directory, { recursive: true }));

function getFilePath(fileName) {
  return join(directory, 'boletus-primus', fileName);
}

test('mirrors a look-alike pair in every language', () => {
  writeSpeciesFiles(directory, 'boletus-primus', {
    text: { lookAlikes: { 'boletus-secundus': 'Pink pores.' } },
    de: { lookAlikes: { 'boletus-secundus': 'Rosa Poren.' } },
  });
  expect(compileCatalog(directory).species[1]).toMatchObject({
    lookAlikeIds: ['boletus-primus'],
    lookAlikeDifferences: { 'boletus-primus': 'Pink pores.' },
    translations: { de: { lookAlikeDifferences: { 'boletus-primus': 'Rosa Poren.' } } },
  });
});

test.each([
  [{ record: { seasonMonths: [13] } }, 'record.yaml: seasonMonths[0]'],
  [{ record: { rainWindowDays: 31 } }, 'record.yaml: rainWindowDays'],
  [{ record: { minRainMm: '20 mm' } }, 'record.yaml: minRainMm'],
  [{ record: { tempMinC: 30 } }, 'record.yaml: tempMaxC must exceed tempMinC'],
  [{ record: { edibility: 'deadly' } }, 'record.yaml: supportedForSearch must be false'],
  [{ record: { forestTypes: [] } }, 'record.yaml: forestTypes must not be empty'],
  [{ record: { caution: ['poisonousRaw'] } }, 'record.yaml: unknown field caution'],
  [{ record: { commonNames: { de: [] } } }, 'record.yaml: commonNames.de'],
  [{ record: { cautions: ['poisonousRaw'] } }, 'en.yaml: toxicity is required'],
  [{ text: { habitat: ' ' } }, 'en.yaml: habitat must not be blank'],
  [{ text: { description: 'It is safe to eat.' } }, 'en.yaml: description must not contain'],
  [{ text: { description: 'Sauté in butter.' } }, 'en.yaml: description must not contain'],
  [{ de: { habitat: 'Bedenkenlos essbar.' } }, 'de.yaml: habitat must not contain'],
  [{ text: { lookAlikes: { 'boletus-nullus': 'Red.' } } }, 'en.yaml: lookAlikes.boletus-nullus'],
  [{ de: { lookAlikes: { 'boletus-secundus': 'Rot.' } } }, 'de.yaml: lookAlikes must have'],
])('refuses %j by species and field', (overrides, expectedMessage) => {
  writeSpeciesFiles(directory, 'boletus-primus', overrides);
  expect(() => compileCatalog(directory)).toThrow(`boletus-primus/${expectedMessage}`);
});

test.each([
  ['a syntax error', 'habitat: a: b', /en\.yaml: .* at line 1/],
  ['an empty file', '', /en\.yaml: file is empty/],
  [
    'Latin-1 encoding',
    Buffer.from('habitat: Cèpe', 'latin1'),
    /en\.yaml: file must be saved as UTF-8/,
  ],
])('names the cause of %s', (_description, content, expectedMessage) => {
  writeFileSync(getFilePath('en.yaml'), content);
  expect(() => compileCatalog(directory)).toThrow(expectedMessage);
});

test('a byte order mark and CRLF line ends do not change the result', () => {
  const expectedCatalog = compileCatalog(directory);
  const content = readFileSync(getFilePath('en.yaml'), 'utf8');
  writeFileSync(getFilePath('en.yaml'), `\ufeff${content.replaceAll('\n', '\r\n')}`);
  expect(compileCatalog(directory)).toEqual(expectedCatalog);
});

test('a new language needs only a new file', () => {
  copyFileSync(getFilePath('en.yaml'), getFilePath('fr.yaml'));
  expect(Object.keys(compileCatalog(directory).species[0].translations)).toEqual(['de', 'fr']);
});

test('a language without a common name uses the Latin name', () => {
  writeSpeciesFiles(directory, 'boletus-primus', { record: { commonNames: { en: ['Bolete'] } } });
  expect(compileCatalog(directory).species[0].translations.de.commonName).toBe('Boletus primus');
});

test('refuses two species with the same Latin name', () => {
  writeSpeciesFiles(directory, 'boletus-primus', { record: { latinName: 'Boletus secundus' } });
  expect(() => compileCatalog(directory)).toThrow('latinName is also used by boletus-secundus');
});

test('readSpeciesDirectory keeps the valid species beside an invalid one', () => {
  rmSync(getFilePath('de.yaml'));
  expect(readSpeciesDirectory(directory)).toMatchObject({
    catalog: { species: [{ id: 'boletus-secundus' }] },
    problems: ['boletus-primus/de.yaml: file is missing'],
  });
});
