import { listDates } from '@/domain/time/localDate';
import type { DailyWeather } from '@/domain/weather/types';
import { createSpecies } from '@/test/support/speciesFactory';

import { createReplayReport } from '../replayReport';
import { replaySpecies } from '../replaySpecies';

const octoberSpecies = createSpecies({
  seasonMonths: [10],
  rainWindowDays: 10,
  minRainMm: 40,
  forestTypes: ['deciduous'],
});

/** September to November at 65 points a day, so that only rain makes a day Favourable. */
function createAutumnWeather(precipByDate: Record<string, number | null>): DailyWeather[] {
  return listDates('2020-09-01', 91).map((date) => ({
    date,
    precipMm: date in precipByDate ? precipByDate[date] : 0,
    tempC: 12,
    tempMinC: 8,
    tempMaxC: 16,
    humidityPct: 90,
  }));
}

describe('replaySpecies', () => {
  test('counts the days whose rain window contains the rainfall as Favourable', () => {
    const daily = createAutumnWeather({ '2020-10-05': 40 });
    expect(replaySpecies(octoberSpecies, daily, 'north')).toEqual({
      scoredDayCount: 31,
      favourableDayCount: 10,
    });
  });

  test('excludes days outside the season', () => {
    const daily = createAutumnWeather({ '2020-10-28': 40 });
    expect(replaySpecies(octoberSpecies, daily, 'north').favourableDayCount).toBe(3);
  });

  test('scores in a matching forest type', () => {
    // 8 mm is worth 7 points, which reaches 70 only with all 20 forest points.
    const daily = createAutumnWeather({ '2020-10-05': 8 });
    expect(replaySpecies(octoberSpecies, daily, 'north').favourableDayCount).toBe(10);
  });

  test('excludes days whose rain window has a missing value', () => {
    const daily = createAutumnWeather({ '2020-10-05': null });
    expect(replaySpecies(octoberSpecies, daily, 'north').scoredDayCount).toBe(21);
  });

  test('shifts the season by six months in the southern hemisphere', () => {
    const aprilSpecies = { ...octoberSpecies, seasonMonths: [4] };
    expect(replaySpecies(aprilSpecies, createAutumnWeather({}), 'south').scoredDayCount).toBe(31);
  });
});

describe('createReplayReport', () => {
  const stations = [
    { name: 'wet', daily: createAutumnWeather({ '2020-10-05': 40 }) },
    { name: 'dry', daily: createAutumnWeather({}) },
  ];

  test('reports a percentage for each station', () => {
    expect(createReplayReport([octoberSpecies], stations, 'north')).toEqual({
      [octoberSpecies.id]: { wet: 32, dry: 0 },
    });
  });

  test('reports null when the records do not cover the season', () => {
    const maySpecies = createSpecies({ seasonMonths: [5] });
    expect(createReplayReport([maySpecies], stations, 'north')).toEqual({
      [maySpecies.id]: { wet: null, dry: null },
    });
  });

  test('omits species that are not searchable', () => {
    const unsearchableSpecies = createSpecies({ supportedForSearch: false });
    expect(createReplayReport([unsearchableSpecies], stations, 'north')).toEqual({});
  });
});
