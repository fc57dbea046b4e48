import {
  createCellWeather,
  createColumn,
  createRequirements,
  TODAY,
} from '@/test/support/weatherFactory';

import { checkDay } from '../dayChecks';

function checkToday(overrides) {
  return checkDay(createRequirements(), createCellWeather(overrides), TODAY);
}

test.each([
  [9.9, 'below'],
  [10, 'within'],
  [16, 'within'],
  [16.1, 'above'],
  [null, 'unknown'],
])('a daily mean of %s °C is %s', (value, status) => {
  expect(checkToday({ tempC: createColumn(12, { 0: value }) }).temperature).toEqual({
    status,
    value,
  });
});

test.each([
  [79, 'below'],
  [80, 'within'],
  [null, 'unknown'],
])('a daily humidity of %s is %s', (value, status) => {
  expect(checkToday({ humidityPct: createColumn(85, { 0: value }) }).humidity).toEqual({
    status,
    value,
  });
});

test.each([
  [19.9, 'below'],
  [20, 'within'],
  [null, 'unknown'],
])('%s mm in the window before the day is %s', (value, status) => {
  expect(checkToday({ precipMm: createColumn(0, { [-14]: value, 0: 50 }) }).rain).toEqual({
    status,
    value,
  });
});
