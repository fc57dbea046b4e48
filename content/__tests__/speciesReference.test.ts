import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';

import { bundledCatalog } from '@/content/catalog';
import { isDangerous } from '@/domain/species/edibility';

const describeWithRealData = process.env.REAL_DATA ? describe : describe.skip;

function readReferenceFile(relativePath) {
  return readFileSync(join(process.env.REAL_DATA, relativePath), 'utf8');
}

function findSpecies(name) {
  return bundledCatalog.species.find(
    ({ latinName, synonyms }) => latinName === name || synonyms.includes(name),
  );
}

/** Returns the names of the reference rows whose catalogue species fails `isConsistent`. */
function findConflicts(rows, isConsistent) {
  return rows
    .filter((row) => findSpecies(row.latinName) && !isConsistent(findSpecies(row.latinName), row))
    .map(({ latinName }) => latinName);
}

describeWithRealData('against the reference data', () => {
  const readTraits = () =>
    JSON.parse(readReferenceFile('species/wikipedia-mycomorphbox-2019.json'));

  test('no species is rated less dangerous than in the reference', () => {
    const csv = readReferenceFile('species/poisonous-wikipedia-2019.csv');
    const conflicts = findConflicts(Papa.parse(csv, { header: true }).data, (species, row) => {
      if (row.level === 'deadly') return species.edibility === 'deadly';
      // The reference rates a species that must be cooked as both edible and poisonous.
      const isAlsoEdible = /\b(choice|edible)/.test(row.rawEdibility);
      return isDangerous(species) || (isAlsoEdible && species.cautions.includes('poisonousRaw'));
    });
    expect(conflicts).toEqual([]);
  });

  test('white and dark spore prints are not confused', () => {
    const conflicts = findConflicts(readTraits(), ({ features }, { sporePrint }) => {
      if (sporePrint.join() === 'white') return /whit|cream/i.test(features.sporePrint);
      if (!/brown|black/.test(sporePrint.join())) return true;
      return /brown|black|rust|ochre|cinnamon/i.test(features.sporePrint);
    });
    expect(conflicts).toEqual([]);
  });

  test('every reference pair of an edible and a dangerous species is a look-alike pair', () => {
    const missingPairs = readTraits()
      .flatMap((row) => row.similarSpecies.map((name) => [row.latinName, name].map(findSpecies)))
      .filter((pair) => pair.every(Boolean) && pair.some(isDangerous))
      .filter((pair) => pair.some(({ edibility }) => edibility === 'edible'))
      .filter(([first, second]) => !first.lookAlikeIds.includes(second.id));
    expect(missingPairs.map(([first, second]) => `${first.id}/${second.id}`)).toEqual([]);
  });

  test('every photo is credited as in the reference', () => {
    const credits = JSON.parse(readReferenceFile('photos/credits.json'));
    const fields = ['file', 'author', 'licence', 'sourceUrl'];
    const conflicts = bundledCatalog.species.flatMap((species) => {
      const ownCredits = credits.filter(({ latinName }) => findSpecies(latinName) === species);
      return species.photos.filter(
        (photo) =>
          !ownCredits.some((credit) => fields.every((field) => photo[field] === credit[field])),
      );
    });
    expect(conflicts).toEqual([]);
  });
});
