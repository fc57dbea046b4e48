import { buildForecastResponse } from '@/dev/weather/forecastResponse';
import { FETCHED_AT } from '@/test/support/weatherFactory';
import { readRecordedBody } from '@/test/support/weatherUpstream';

import { DAILY_VARIABLES, parseForecast } from '../parseForecast';

function createForecast(dailyOverrides = {}) {
  const query = new URLSearchParams({ latitude: '49.4', longitude: '8.7', forecast_days: '2' });
  const forecast = buildForecastResponse(query, Date.parse(FETCHED_AT));
  return { ...forecast, daily: { ...forecast.daily, ...dailyOverrides } };
}

function parseCell(forecast) {
  return parseForecast(forecast, '494_87', FETCHED_AT);
}

test('maps each variable to its column', () => {
  const forecast = createForecast({
    precipitation_sum: [0, 1.6],
    temperature_2m_mean: [10, 11],
    temperature_2m_min: [-2, 6],
    temperature_2m_max: [15, 16],
    relative_humidity_2m_mean: [80, 90],
  });
  const current = { temperature_2m: 12.5, relative_humidity_2m: 77, precipitation: 0.1 };
  expect(parseCell({ ...forecast, current })).toEqual({
    cellKey: '494_87',
    fetchedAt: FETCHED_AT,
    utcOffsetSeconds: 3600,
    stale: false,
    current: { tempC: 12.5, humidityPct: 77, precipMm: 0.1 },
    startDate: '2026-10-07',
    precipMm: [0, 1.6],
    tempC: [10, 11],
    tempMinC: [-2, 6],
    tempMaxC: [15, 16],
    humidityPct: [80, 90],
  });
});

test.each([null, '', '1.6', -999])('the precipitation value %j becomes null', (value) => {
  expect(parseCell(createForecast({ precipitation_sum: [value, 0] })).precipMm).toEqual([null, 0]);
});

test('missing current weather becomes null values', () => {
  const { current } = parseCell({ ...createForecast(), current: undefined });
  expect(current).toEqual({ tempC: null, humidityPct: null, precipMm: null });
});

test.each([
  ['null', null],
  ['an error object', { error: true, reason: 'Overloaded' }],
  ['a missing column', createForecast({ temperature_2m_mean: undefined })],
  ['a short column', createForecast({ precipitation_sum: [1] })],
  ['a gap in the dates', createForecast({ time: ['2026-10-07', '2026-10-09'] })],
  ['an invalid date', createForecast({ time: ['2026-13-01', '2026-13-02'] })],
  ['a missing UTC offset', { ...createForecast(), utc_offset_seconds: undefined }],
])('rejects %s', (_, forecast) => {
  expect(parseCell(forecast)).toBeNull();
});

(process.env.REAL_DATA ? describe : describe.skip)('recorded responses', () => {
  /** No recording has every variable, so the absent ones are added as null columns. */
  function readPaddedForecast(fileName) {
    const forecast = JSON.parse(readRecordedBody(fileName));
    for (const name of DAILY_VARIABLES)
      forecast.daily[name] ??= forecast.daily.time.map(() => null);
    return forecast;
  }

  test.each([
    'archive-daily-partial-null-bordeaux.json',
    'forecast-daily-humidity-berlin.json',
    'forecast-current-hourly-daily-melbourne.json',
  ])('keeps the precipitation values and nulls of %s', (fileName) => {
    const forecast = readPaddedForecast(fileName);
    expect(parseCell(forecast).precipMm).toEqual(forecast.daily.precipitation_sum);
  });

  test('rejects a response in which every value is null', () => {
    expect(parseCell(readPaddedForecast('daily-all-null.json'))).toBeNull();
  });
});
