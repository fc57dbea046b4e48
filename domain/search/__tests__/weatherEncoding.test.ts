import fc from 'fast-check';

import { createCellWeather, createColumn } from '@/test/support/weatherFactory';

import { decodeWeatherCells, encodeCellWeather } from '../weatherEncoding';

function encodeAndDecode(weather) {
  const json = JSON.stringify([encodeCellWeather(weather)]);
  return decodeWeatherCells(JSON.parse(json))[weather.cellKey];
}

function createColumnArbitrary(dayCount, min, max) {
  return fc.constantFrom(1, 10, 100, 10_000).chain((factor) => {
    const values = fc.integer({ min: min * factor, max: max * factor }).map((n) => n / factor);
    return fc.array(fc.option(values), { minLength: dayCount, maxLength: dayCount });
  });
}

test('weather with missing values and up to four decimals decodes to the same weather', () => {
  const columnsArbitrary = fc.integer({ min: 1, max: 38 }).chain((dayCount) =>
    fc.record({
      precipMm: createColumnArbitrary(dayCount, 0, 2000),
      tempC: createColumnArbitrary(dayCount, -100, 70),
      tempMaxC: createColumnArbitrary(dayCount, -100, 70),
      tempMinC: createColumnArbitrary(dayCount, -100, 70),
      humidityPct: createColumnArbitrary(dayCount, 0, 100),
    }),
  );
  fc.assert(
    fc.property(columnsArbitrary, fc.boolean(), (columns, stale) => {
      const weather = createCellWeather({ ...columns, stale });
      expect(encodeAndDecode(weather)).toEqual(weather);
    }),
    { seed: 1 },
  );
});

test('a value with more than four decimals is rounded', () => {
  const weather = createCellWeather({ precipMm: createColumn(1 / 3) });
  expect(encodeAndDecode(weather).precipMm).toEqual(createColumn(0.3333));
});
