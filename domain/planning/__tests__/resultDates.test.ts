import { getResultTimestamp, listResultDates } from '../resultDates';

test('past dates are dropped from a result', () => {
  expect(listResultDates('2026-10-07', '2026-10-12')).toEqual(['2026-10-12', '2026-10-13']);
});

test('a result whose week has passed keeps all seven dates', () => {
  expect(listResultDates('2026-10-07', '2026-10-14')).toHaveLength(7);
});

test('the timestamp of a result is that of its oldest weather cell', () => {
  const weatherCells = {
    a: { fetchedAt: '2026-10-07T09:30:00.000Z' },
    b: { fetchedAt: '2026-10-06T18:00:00.000Z' },
  };
  expect(getResultTimestamp({ computedAt: '2026-10-07T10:00:00.000Z', weatherCells })).toBe(
    weatherCells.b.fetchedAt,
  );
});
