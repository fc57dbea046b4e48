import {
  createCellWeather,
  createColumn,
  createRequirements,
  TODAY,
} from '@/test/support/weatherFactory';

import { assessDates } from '../week';

const FROZEN_WEEK = { tempC: createColumn(-5), tempMinC: createColumn(-8) };

function assessToday({ weather = {}, requirements = {}, forestType = 'coniferous' }) {
  const [today] = assessDates(
    createRequirements(requirements),
    { centroid: { lat: 49.4, lon: 8.7 }, forestType },
    createCellWeather(weather),
    [TODAY],
  );
  return { total: today.score.total, factors: today.limitingFactors };
}

test('good conditions have no limiting factor', () => {
  expect(assessToday({})).toEqual({ total: 100, factors: [] });
});

test('the wrong trees score 80 with wrongTrees', () => {
  expect(assessToday({ forestType: 'deciduous' })).toEqual({ total: 80, factors: ['wrongTrees'] });
});

test.each(['mixed', null])('forest type %s is not wrongTrees', (forestType) => {
  expect(assessToday({ forestType }).factors).toEqual([]);
});

test('a week at -5 °C scores 75 with recentFrost', () => {
  expect(assessToday({ weather: FROZEN_WEEK })).toEqual({ total: 75, factors: ['recentFrost'] });
});

test.each([
  [-7, ['recentFrost']],
  [-8, []],
])('one night of frost at day offset %d gives %j', (offset, expected) => {
  const weather = { tempMinC: createColumn(5, { [offset]: -1 }) };
  expect(assessToday({ weather }).factors).toEqual(expected);
});

test('frost is detected from daily means when the minimums are missing', () => {
  const weather = { ...FROZEN_WEEK, tempMinC: createColumn(null) };
  expect(assessToday({ weather }).factors).toEqual(['recentFrost']);
});

test('frost does not limit a winter species', () => {
  const requirements = { frostTolerant: true };
  expect(assessToday({ weather: FROZEN_WEEK, requirements }).factors).toEqual([]);
});

test.each([
  [9.9, ['tooDry']],
  [10, []],
])('%d mm of the required 20 mm gives %j', (rainMm, expected) => {
  const weather = { precipMm: createColumn(0, { [-10]: rainMm }) };
  expect(assessToday({ weather }).factors).toEqual(expected);
});

test('one storm yesterday after a drought scores 100 with rainTooRecent', () => {
  const weather = { precipMm: createColumn(0, { [-1]: 40 }) };
  expect(assessToday({ weather })).toEqual({ total: 100, factors: ['rainTooRecent'] });
});

test('a storm yesterday on wet ground is not rainTooRecent', () => {
  const weather = { precipMm: createColumn(2, { [-1]: 90 }) };
  expect(assessToday({ weather }).factors).toEqual([]);
});

test.each([1, 3, 4, 5, 7, 30])(
  'steady rain over %d days is not rainTooRecent',
  (rainWindowDays) => {
    const requirements = { rainWindowDays, minRainMm: 3 * rainWindowDays };
    expect(assessToday({ requirements }).factors).toEqual([]);
  },
);

test('there are no limiting factors out of season', () => {
  const requirements = { seasonMonths: [4] };
  expect(assessToday({ weather: FROZEN_WEEK, requirements }).factors).toEqual([]);
});
