import { createSpecies } from '@/test/support/speciesFactory';
import { createCellWeather, createColumn, TODAY } from '@/test/support/weatherFactory';

import { findNextSeasonMonth } from '../nextSeason';
import { rankSpeciesByWeather, sortByAvailability } from '../speciesOrder';

const HEIDELBERG = { lat: 49.4, lon: 8.7 };
const inSeason = createSpecies({ id: 'in-season' });
const outOfSeason = createSpecies({ id: 'out-of-season', seasonMonths: [4] });
const outOfRange = createSpecies({ id: 'out-of-range', regions: ['westernNorthAmerica'] });

function rankSpecies(speciesList) {
  return rankSpeciesByWeather(speciesList, HEIDELBERG, createCellWeather(), TODAY).map(
    ({ species }) => species,
  );
}

test('species sort as in season, out of season, out of range', () => {
  expect(sortByAvailability([outOfRange, outOfSeason, inSeason], HEIDELBERG, TODAY)).toEqual([
    inSeason,
    outOfSeason,
    outOfRange,
  ]);
});

test('suggestions hold only species that are in season and in range', () => {
  expect(rankSpecies([outOfRange, outOfSeason, inSeason])).toEqual([inSeason]);
});

test('suggestions are ranked by score', () => {
  const needsMoreRain = createSpecies({ id: 'needs-more-rain', minRainMm: 90 });
  expect(rankSpecies([needsMoreRain, inSeason])).toEqual([inSeason, needsMoreRain]);
});

test('of two suggestions with equal scores, the one without a limiting factor is first', () => {
  const frostTolerant = createSpecies({ id: 'frost-tolerant', frostTolerant: true });
  const weather = createCellWeather({ tempMinC: createColumn(-2) });

  const [first] = rankSpeciesByWeather([inSeason, frostTolerant], HEIDELBERG, weather, TODAY);

  expect(first.species).toBe(frostTolerant);
});

test.each([
  [[4, 5], 49, 4],
  [[1, 11, 12], 49, 11],
  [[9, 10], -37, 3],
])('after October, season %j at latitude %d opens in month %d', (seasonMonths, lat, expected) => {
  expect(findNextSeasonMonth(seasonMonths, TODAY, lat)).toBe(expected);
});
