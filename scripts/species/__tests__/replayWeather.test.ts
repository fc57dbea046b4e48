import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { parseDailyWeather, readWeatherStations } from '../replayWeather';

const HEADER = 'date,precipMm,tempC,humidityPct';

function parseRows(...rows: string[]) {
  return parseDailyWeather([HEADER, ...rows].join('\n'), 'station.csv');
}

describe('parseDailyWeather', () => {
  test('parses the values of a row', () => {
    expect(parseRows('2020-10-01,2.5,-1.5,88')).toMatchObject([
      { date: '2020-10-01', precipMm: 2.5, tempC: -1.5, humidityPct: 88 },
    ]);
  });

  test('parses an empty cell as null, not zero', () => {
    expect(parseRows('2020-10-01,,12,88')[0].precipMm).toBeNull();
  });

  test('fills an omitted date with nulls', () => {
    const daily = parseRows('2020-10-01,1,12,88', '2020-10-03,3,12,88');
    expect(daily.map((day) => day.precipMm)).toEqual([1, null, 3]);
  });

  test('sorts rows by date', () => {
    const daily = parseRows('2020-10-02,2,12,88', '2020-10-01,1,12,88');
    expect(daily.map((day) => day.precipMm)).toEqual([1, 2]);
  });

  test.each([
    ['a byte order mark', `\uFEFF${HEADER}\n2020-10-01,1,12,88`],
    ['CRLF and blank lines', `${HEADER}\r\n2020-10-01,1,12,88\r\n\r\n`],
    ['semicolons', 'date;precipMm;tempC;humidityPct\n2020-10-01;1;12;88'],
    ['padded cells', 'date, precipMm, tempC, humidityPct\n 2020-10-01, 1, 12, 88'],
    ['an extra column', `${HEADER},windKmh\n2020-10-01,1,12,88,20`],
  ])('accepts a file with %s', (_description, csvText) => {
    expect(parseDailyWeather(csvText, 'station.csv')).toEqual(parseRows('2020-10-01,1,12,88'));
  });

  test.each([
    ['2020-10-02,wet,12,88', 'precipMm must be a number or empty, not wet'],
    ['2020-10-02,-999,12,88', 'precipMm must be greater than or equal to 0'],
    ['02.10.2020,1,12,88', 'date must be YYYY-MM-DD, not 02.10.2020'],
    ['2020-02-30,1,12,88', 'date must be YYYY-MM-DD, not 2020-02-30'],
    ['2020-10-01,1,12,88', 'duplicate date 2020-10-01'],
    ['2020-10-02,1,5,12,88', 'Too many fields'],
  ])('names the file, row and cause when rejecting %s', (row, expectedCause) => {
    expect(() => parseRows('2020-10-01,1,12,88', row)).toThrow(
      `station.csv, row 3: ${expectedCause}`,
    );
  });

  test('names missing columns', () => {
    expect(() => parseDailyWeather('date,tempC\n2020-10-01,12', 'station.csv')).toThrow(
      'station.csv: header is missing precipMm, humidityPct',
    );
  });

  test('rejects a file without data rows', () => {
    expect(() => parseRows()).toThrow('station.csv: no data rows');
  });

  test('rejects a date range above the limit', () => {
    expect(() => parseRows('1020-10-01,1,12,88', '2020-10-02,1,12,88')).toThrow(
      'exceeds 100000 days',
    );
  });
});

describe('readWeatherStations', () => {
  let weatherDirectory: string;

  beforeEach(() => {
    weatherDirectory = mkdtempSync(join(tmpdir(), 'replay-weather-'));
    writeFileSync(join(weatherDirectory, 'README.md'), 'Not a station.');
  });

  afterEach(() => rmSync(weatherDirectory, { recursive: true }));

  test('reads one station per CSV file', () => {
    writeFileSync(join(weatherDirectory, 'valley.CSV'), `${HEADER}\n2020-10-01,1,12,88`);
    writeFileSync(join(weatherDirectory, 'ridge.csv'), `${HEADER}\n2020-10-01,2,9,95`);
    expect(readWeatherStations(weatherDirectory)).toMatchObject([
      { name: 'ridge', daily: [{ precipMm: 2 }] },
      { name: 'valley', daily: [{ precipMm: 1 }] },
    ]);
  });

  test('rejects a directory without CSV files', () => {
    expect(() => readWeatherStations(weatherDirectory)).toThrow('no .csv files found');
  });
});
