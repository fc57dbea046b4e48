import { createCellWeather, createColumn } from '@/test/support/weatherFactory';

import { convertToCellWeather, convertToSnapshot, getDailyWeather } from '../snapshot';

const cellWeather = createCellWeather({ precipMm: createColumn(0, { [-1]: 1.6, 3: null }) });

test('convertToSnapshot assigns each value to its date', () => {
  expect(convertToSnapshot(cellWeather).daily).toContainEqual({
    date: '2026-10-06',
    precipMm: 1.6,
    tempC: 12,
    tempMaxC: 16,
    tempMinC: 8,
    humidityPct: 85,
  });
});

test('convertToCellWeather reverses convertToSnapshot, including nulls', () => {
  expect(convertToCellWeather(convertToSnapshot(cellWeather))).toEqual(cellWeather);
});

test.each(['2026-09-06', '2026-10-14'])('%s is outside the snapshot and has no value', (date) => {
  expect(getDailyWeather(cellWeather, date).precipMm).toBeNull();
});
