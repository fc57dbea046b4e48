import { readdirSync, readFileSync } from 'node:fs';
import { join, parse as parsePath } from 'node:path';
import moment from 'moment';
import { parse as parseCsv } from 'papaparse';
import { number, object, string, ValidationError } from 'yup';

import { countDaysBetween, listDates } from '@/domain/time/localDate';
import type { DailyWeather } from '@/domain/weather/types';

export interface WeatherStation {
  name: string;
  /** Consecutive dates in ascending order. */
  daily: DailyWeather[];
}

/** About 270 years: longer than a station's record, shorter than a mistyped century. */
const MAX_DAY_COUNT = 100_000;
const FIRST_DATA_ROW_NUMBER = 2;
const REQUIRED_COLUMNS = ['date', 'precipMm', 'tempC', 'humidityPct'];
const MISSING_VALUES = {
  precipMm: null,
  tempC: null,
  tempMinC: null,
  tempMaxC: null,
  humidityPct: null,
};

// The bounds also reject sentinel values such as -999, which would otherwise be scored.
function createMeasurementSchema(min: number, max: number) {
  return number()
    .transform((value, cellText) => (cellText === '' ? null : value))
    .typeError('${path} must be a number or empty, not ${originalValue}')
    .min(min)
    .max(max)
    .nullable()
    .default(null);
}

const rowSchema = object({
  date: string()
    .required()
    .test({
      message: '${path} must be YYYY-MM-DD, not ${originalValue}',
      test: (date) => moment.utc(date, 'YYYY-MM-DD', true).isValid(),
    }),
  precipMm: createMeasurementSchema(0, 2000),
  tempC: createMeasurementSchema(-90, 60),
  tempMinC: createMeasurementSchema(-90, 60),
  tempMaxC: createMeasurementSchema(-90, 60),
  humidityPct: createMeasurementSchema(0, 100),
});

/** Reads each CSV file in `weatherDirectory` as one station, named after the file. */
export function readWeatherStations(weatherDirectory: string): WeatherStation[] {
  const fileNames = readdirSync(weatherDirectory)
    .filter((fileName) => /^[^.].*\.csv$/i.test(fileName))
    .sort();
  if (fileNames.length === 0) throw new Error(`${weatherDirectory}: no .csv files found`);

  return fileNames.map((fileName) => ({
    name: parsePath(fileName).name,
    daily: parseDailyWeather(readFileSync(join(weatherDirectory, fileName), 'utf8'), fileName),
  }));
}

/** An empty cell or an omitted date becomes null. Errors start with `fileName`. */
export function parseDailyWeather(csvText: string, fileName: string): DailyWeather[] {
  const { data, errors, meta } = parseCsv(csvText, {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: (header) => header.trim(),
    transform: (cellText) => cellText.trim(),
  });
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !meta.fields?.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(`${fileName}: header is missing ${missingColumns.join(', ')}`);
  }
  if (errors.length > 0) throw createRowError(fileName, errors[0].row ?? 0, errors[0].message);
  if (data.length === 0) throw new Error(`${fileName}: no data rows`);

  const days = data.map((row, rowIndex) => validateRow(row, rowIndex, fileName));
  return fillOmittedDates(days, fileName);
}

function validateRow(row: unknown, rowIndex: number, fileName: string): DailyWeather {
  try {
    return rowSchema.validateSync(row, { stripUnknown: true });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    throw createRowError(fileName, rowIndex, error.message);
  }
}

function fillOmittedDates(days: DailyWeather[], fileName: string): DailyWeather[] {
  const daysByDate = new Map<string, DailyWeather>();
  days.forEach((day, rowIndex) => {
    if (daysByDate.has(day.date)) {
      throw createRowError(fileName, rowIndex, `duplicate date ${day.date}`);
    }
    daysByDate.set(day.date, day);
  });

  const dates = [...daysByDate.keys()].sort();
  const startDate = dates[0];
  const endDate = dates[dates.length - 1];
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  if (dayCount > MAX_DAY_COUNT) {
    throw new Error(`${fileName}: ${startDate} to ${endDate} exceeds ${MAX_DAY_COUNT} days`);
  }
  return listDates(startDate, dayCount).map(
    (date) => daysByDate.get(date) ?? { date, ...MISSING_VALUES },
  );
}

function createRowError(fileName: string, rowIndex: number, message: string): Error {
  return new Error(`${fileName}, row ${rowIndex + FIRST_DATA_ROW_NUMBER}: ${message}`);
}
