import { createWoodFeature, generateWoods, offsetCoordinates } from '@/dev/forests/generateWoods';
import { importForests } from '@/scripts/forests/importForests';

const DEFAULT_FORESTS = [
  { name: 'Spruce Hill', forestType: 'coniferous' },
  { name: 'Beech Hollow', forestType: 'deciduous' },
  { name: 'Mixed Copse', forestType: 'mixed' },
  { name: null, forestType: null },
];

function getFixtureRegionName({ lat, lon }) {
  return `Fixtures ${lat} ${lon}`.replaceAll('-', 'minus ');
}

/**
 * Imports `forests` around `origin` as one region. Each entry may set name, forestType, access,
 * areaHa (default 20), eastKm (default 0) and northKm (default 1 for the first, 2 for the second…).
 * Tests that run in parallel need different origins.
 */
export function importForestFixtures(firestore, origin, forests = DEFAULT_FORESTS, options = {}) {
  const features = forests.map((forest, index) => {
    const { eastKm = 0, northKm = index + 1, ...attributes } = forest;
    const center = offsetCoordinates(origin, eastKm, northKm);
    return createWoodFeature({
      seed: index + 1,
      center,
      name: null,
      forestType: null,
      areaHa: 20,
      ...attributes,
    });
  });
  return importForests(firestore, features, {
    regionName: getFixtureRegionName(origin),
    ...options,
  });
}

/** Streams the features of a disc of `woodCount` woods around `center`. */
function* generateLandscapeFeatures(center, woodCount, squareKmPerWood = 2) {
  for (const wood of generateWoods({ center, woodCount, squareKmPerWood }))
    yield createWoodFeature(wood);
}

export function importLandscape(firestore, center, woodCount, squareKmPerWood?) {
  const features = generateLandscapeFeatures(center, woodCount, squareKmPerWood);
  return importForests(firestore, features, { regionName: getFixtureRegionName(center) });
}
