import { createCellWeather, createRequirements, TODAY } from '@/test/support/weatherFactory';

import { rankForests } from '../rankForests';

const WEATHER_CELLS = { '494_87': createCellWeather() };
const centroid = { lat: 49.41, lon: 8.69 };
const FORESTS = [
  { id: 'noWeather', centroid: { lat: 49.5, lon: 8.7 }, forestType: 'coniferous', distanceKm: 1 },
  { id: 'wrongTrees', centroid, forestType: 'deciduous', distanceKm: 2 },
  { id: 'far', centroid, forestType: 'coniferous', distanceKm: 4 },
  { id: 'near', centroid, forestType: 'coniferous', distanceKm: 3 },
];

function rankTotals(requirements) {
  return rankForests(requirements, FORESTS, WEATHER_CELLS, TODAY).map(({ forest, score }) => [
    forest.id,
    score && score.total,
  ]);
}

test('sorts by score, then by distance, with forests without weather last', () => {
  expect(rankTotals(createRequirements())).toEqual([
    ['near', 100],
    ['far', 100],
    ['wrongTrees', 80],
    ['noWeather', null],
  ]);
});

test('out of season, every forest scores 0 with or without weather', () => {
  expect(rankTotals(createRequirements({ seasonMonths: [4] }))).toEqual([
    ['noWeather', 0],
    ['wrongTrees', 0],
    ['near', 0],
    ['far', 0],
  ]);
});

test('out of season, the actual values are still measured', () => {
  const requirements = createRequirements({ seasonMonths: [4] });
  const [{ conditions }] = rankForests(requirements, [FORESTS[3]], WEATHER_CELLS, TODAY);
  expect(conditions.rainMm).toBe(28);
});
