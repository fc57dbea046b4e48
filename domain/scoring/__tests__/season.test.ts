import { getLocalSeasonMonths, isInSeason } from '../season';

test('season months shift by six south of the equator', () => {
  expect(getLocalSeasonMonths([6, 7, 12], -37.8)).toEqual([1, 6, 12]);
});

test.each([
  ['2026-10-01', 49, true],
  ['2026-10-31', 49, true],
  ['2026-11-01', 49, false],
  ['2026-10-07', 0, true],
  ['2026-10-07', -37.8, false],
  ['2026-04-07', -37.8, true],
])('an October species on %s at latitude %d: in season is %s', (date, lat, expected) => {
  expect(isInSeason([10], date, lat)).toBe(expected);
});
