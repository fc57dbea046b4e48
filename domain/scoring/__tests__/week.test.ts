import {
  createCellWeather,
  createColumn,
  createRequirements,
  TODAY,
} from '@/test/support/weatherFactory';

import { assessDates, findBestDay, getSearchDate, listWeekDates } from '../week';

const FOREST = { centroid: { lat: 49.4, lon: 8.7 }, forestType: 'coniferous' };

function scoreWeekTotals(overrides, today = TODAY) {
  const weather = createCellWeather(overrides);
  const days = assessDates(createRequirements(), FOREST, weather, listWeekDates(today));
  return days.map(({ score }) => score && score.total);
}

test('listWeekDates crosses the end of a year', () => {
  expect(listWeekDates('2026-12-29').map((date) => date.slice(5))).toEqual([
    '12-29',
    '12-30',
    '12-31',
    '01-01',
    '01-02',
    '01-03',
    '01-04',
  ]);
});

describe('assessDates', () => {
  test('forecast rain raises the score from the following day', () => {
    const precipMm = createColumn(0, { 2: 20 });
    expect(scoreWeekTotals({ precipMm })).toEqual([65, 65, 65, 100, 100, 100, 100]);
  });

  test("the season gate uses each day's month", () => {
    const weather = { startDate: '2026-09-29', fetchedAt: '2026-10-29T10:00:00.000Z' };
    expect(scoreWeekTotals(weather, '2026-10-29')).toEqual([100, 100, 100, 0, 0, 0, 0]);
  });

  test('days beyond an old snapshot have no score', () => {
    expect(scoreWeekTotals({}, '2026-10-12')).toEqual([100, 100, 100, null, null, null, null]);
  });
});

describe('findBestDay', () => {
  function createDays(totals) {
    return totals.map((total, index) => ({ index, score: total === null ? null : { total } }));
  }

  test('returns the earliest day with the highest total', () => {
    expect(findBestDay(createDays([null, 60, 80, 80])).index).toBe(2);
  });

  test('breaks a tie by the number of favourable results', () => {
    const favourable = { score: { total: 100, band: 'favourable' } };
    const fair = { score: { total: 65, band: 'fair' } };
    const days = [
      { score: favourable.score, results: [favourable, fair] },
      { score: favourable.score, results: [favourable, favourable] },
    ];
    expect(findBestDay(days)).toBe(days[1]);
  });

  test('returns null when no day scores above 0', () => {
    expect(findBestDay(createDays([0, null]))).toBeNull();
  });
});

describe('getSearchDate', () => {
  const timeMs = Date.parse('2026-10-31T22:30:00Z');

  test('uses the UTC offset of the nearest cell', () => {
    const weatherCells = {
      '494_99': createCellWeather({ cellKey: '494_99', utcOffsetSeconds: 3600 }),
      '494_88': createCellWeather({ cellKey: '494_88', utcOffsetSeconds: 7200 }),
    };
    expect(getSearchDate(timeMs, { lat: 49.4, lon: 8.7 }, weatherCells)).toBe('2026-11-01');
  });

  test.each([
    [175, '2026-11-01'],
    [-122, '2026-10-31'],
  ])('uses solar time at longitude %d when there is no weather', (lon, expected) => {
    expect(getSearchDate(timeMs, { lat: 0, lon }, {})).toBe(expected);
  });
});
