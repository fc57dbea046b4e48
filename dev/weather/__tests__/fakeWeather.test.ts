import fc from 'fast-check';

import { SAMPLE_ORIGIN } from '@/dev/forests/sampleArea';
import { hasCompleteHistory } from '@/domain/scoring/conditions';
import { SCORE_BANDS } from '@/domain/scoring/types';
import { assessDates, listWeekDates } from '@/domain/scoring/week';
import { DAY_MS } from '@/domain/time/clock';
import { getCellCenter, getCellKey } from '@/domain/weather/cell';
import { getDailyWeather, getFetchDate } from '@/domain/weather/snapshot';
import { parseForecast } from '@/functions/weather/parseForecast';
import { createRequirements, FETCHED_AT, TODAY } from '@/test/support/weatherFactory';

import { buildForecastResponse } from '../forecastResponse';
import { generateDay } from '../generateWeather';

function generateCellWeather(location, dayOffset = 0) {
  const timeMs = Date.parse(FETCHED_AT) + dayOffset * DAY_MS;
  const cellKey = getCellKey(location);
  const { lat, lon } = getCellCenter(cellKey);
  const query = new URLSearchParams({ latitude: lat, longitude: lon, past_days: 30 });
  return parseForecast(
    buildForecastResponse(query, timeMs),
    cellKey,
    new Date(timeMs).toISOString(),
  );
}

test('every location and date has complete weather', () => {
  const locations = fc.record({
    lat: fc.integer({ min: -90, max: 90 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });
  const property = fc.property(locations, fc.nat(730), (location, dayOffset) => {
    const weather = generateCellWeather(location, dayOffset);
    return hasCompleteHistory(weather, getFetchDate(weather));
  });
  fc.assert(property, { seed: 20261007, numRuns: 100 });
});

test('a date has the same weather in a later response', () => {
  const expected = getDailyWeather(generateCellWeather(SAMPLE_ORIGIN), TODAY);
  expect(getDailyWeather(generateCellWeather(SAMPLE_ORIGIN, 5), TODAY)).toEqual(expected);
});

test.each([
  [50, true],
  [-40, false],
])('at latitude %d, July is warmer than January: %s', (lat, expected) => {
  const location = { lat, lon: 10 };
  expect(
    generateDay(location, '2026-07-15').tempC > generateDay(location, '2026-01-15').tempC,
  ).toBe(expected);
});

describe('cep scores within 40 km of the sample origin in October', () => {
  const requirements = createRequirements({ rainWindowDays: 26, minRainMm: 80 });
  const offsets = [-0.3, -0.2, -0.1, 0, 0.1, 0.2];
  const weeks = offsets.flatMap((latOffset) =>
    offsets.map((lonOffset) => {
      const location = { lat: SAMPLE_ORIGIN.lat + latOffset, lon: SAMPLE_ORIGIN.lon + lonOffset };
      const forest = { centroid: location, forestType: 'coniferous' };
      return assessDates(requirements, forest, generateCellWeather(location), listWeekDates(TODAY));
    }),
  );

  test('cover all three bands', () => {
    expect(new Set(weeks.map(([today]) => today.score.band))).toEqual(new Set(SCORE_BANDS));
  });

  test('change band during the week in at least five cells', () => {
    const changingWeeks = weeks.filter(
      (week) => new Set(week.map((day) => day.score.band)).size > 1,
    );
    expect(changingWeeks.length).toBeGreaterThanOrEqual(5);
  });
});
