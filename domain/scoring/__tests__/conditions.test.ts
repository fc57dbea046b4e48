import fc from 'fast-check';

import {
  createCellWeather,
  createColumn,
  createRequirements,
  TODAY,
} from '@/test/support/weatherFactory';

import { measureConditions } from '../conditions';

function measureWeather(overrides, date = TODAY) {
  return measureConditions(createRequirements(), createCellWeather(overrides), date);
}

test('rain is summed over the rain window that ends yesterday', () => {
  const precipMm = createColumn(0, { [-15]: 100, [-14]: 1, [-1]: 2, 0: 100 });
  expect(measureWeather({ precipMm }).rainMm).toBe(3);
});

test('temperature is averaged over the 7 days that end yesterday', () => {
  const tempC = createColumn(10, { [-8]: 40, [-7]: 17, 0: 40 });
  expect(measureWeather({ tempC }).meanTempC).toBe(11);
});

test('humidity is averaged over the 3 days that end yesterday', () => {
  const humidityPct = createColumn(10, { [-3]: 70, [-2]: 80, [-1]: 90 });
  expect(measureWeather({ humidityPct }).meanHumidityPct).toBe(80);
});

test('a sum of tenths has no floating-point error', () => {
  expect(measureWeather({ precipMm: createColumn(0.1) }).rainMm).toBe(1.4);
});

test('a 30-day rain window fits the stored history', () => {
  const requirements = createRequirements({ rainWindowDays: 30 });
  expect(measureConditions(requirements, createCellWeather(), TODAY).rainMm).toBe(60);
});

test('rain from the fetch date on counts as forecast', () => {
  const precipMm = createColumn(0, { [-1]: 5, 0: 1, 2: 2, 3: 100 });
  expect(measureWeather({ precipMm }, '2026-10-10')).toMatchObject({
    rainMm: 8,
    fallenRainMm: 5,
    forecastRainMm: 3,
  });
});

test('the fetch date is the local date in the cell', () => {
  const conditions = measureWeather({ fetchedAt: '2026-10-06T22:30:00.000Z' });
  expect(conditions.forecastRainMm).toBe(0);
});

test.each(['2026-09-01', '2026-09-15', '2026-10-15'])(
  'the window before %s is outside the snapshot',
  (date) => {
    expect(measureWeather({}, date)).toBeNull();
  },
);

test('a null gives no conditions exactly when it is inside a window', () => {
  const windows = fc.constantFrom(['precipMm', 14], ['tempC', 7], ['humidityPct', 3]);
  const property = fc.property(
    windows,
    fc.integer({ min: -30, max: 6 }),
    ([columnName, dayCount], offset) => {
      const conditions = measureWeather({ [columnName]: createColumn(12, { [offset]: null }) });
      expect(conditions === null).toBe(offset < 0 && offset >= -dayCount);
    },
  );
  fc.assert(property, { seed: 20261007, numRuns: 300 });
});
