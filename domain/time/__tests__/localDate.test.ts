import { addDays, countDaysBetween, getLocalDate } from '../localDate';

test.each([
  [13 * 3600, '2026-10-08'],
  [0, '2026-10-07'],
  [-12 * 3600, '2026-10-06'],
])('getLocalDate at UTC offset %d is %s', (utcOffsetSeconds, expected) => {
  expect(getLocalDate(Date.parse('2026-10-07T11:30:00Z'), utcOffsetSeconds)).toBe(expected);
});

test('addDays counts a leap day', () => {
  expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
});

test('countDaysBetween is an integer across a daylight saving change', () => {
  expect(countDaysBetween('2026-10-24', '2026-10-26')).toBe(2);
});
