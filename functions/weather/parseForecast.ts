import { array, number, object } from 'yup';

import { countDaysBetween } from '@/domain/time/localDate';
import type { CellWeather } from '@/domain/weather/types';

type Range = readonly [min: number, max: number];

// Values outside these physical ranges are sentinels such as -999, and count as missing.
const PRECIPITATION_RANGE_MM: Range = [0, 2000];
const TEMPERATURE_RANGE_C: Range = [-100, 70];
const HUMIDITY_RANGE_PCT: Range = [0, 100];
const MAX_UTC_OFFSET_SECONDS = 14 * 3600;

// Elements are checked by parseValue: yup is too slow for the 37,000 values of a large search.
const dailyFields = {
  precipitation_sum: array().required(),
  temperature_2m_mean: array().required(),
  temperature_2m_min: array().required(),
  temperature_2m_max: array().required(),
  relative_humidity_2m_mean: array().required(),
};
const currentFields = {
  temperature_2m: number().nullable(),
  relative_humidity_2m: number().nullable(),
  precipitation: number().nullable(),
};
const forecastSchema = object({
  utc_offset_seconds: number().required().min(-MAX_UTC_OFFSET_SECONDS).max(MAX_UTC_OFFSET_SECONDS),
  daily: object({ time: array().required().min(1), ...dailyFields }).required(),
  current: object(currentFields).optional(),
}).required();

export const DAILY_VARIABLES = Object.keys(dailyFields);
export const CURRENT_VARIABLES = Object.keys(currentFields);

/** Converts one location of a response. Returns null when it is malformed or has no daily value. */
export function parseForecast(
  forecast: unknown,
  cellKey: string,
  fetchedAt: string,
): CellWeather | null {
  if (!forecastSchema.isValidSync(forecast, { strict: true })) return null;

  const { daily, current } = forecast;
  const columns = {
    precipMm: parseColumn(daily.precipitation_sum, PRECIPITATION_RANGE_MM),
    tempC: parseColumn(daily.temperature_2m_mean, TEMPERATURE_RANGE_C),
    tempMaxC: parseColumn(daily.temperature_2m_max, TEMPERATURE_RANGE_C),
    tempMinC: parseColumn(daily.temperature_2m_min, TEMPERATURE_RANGE_C),
    humidityPct: parseColumn(daily.relative_humidity_2m_mean, HUMIDITY_RANGE_PCT),
  };
  const isAligned = Object.values(columns).every((column) => column.length === daily.time.length);
  const hasValue = Object.values(columns).some((column) => column.some((value) => value !== null));
  if (!isAligned || !hasValue || !areConsecutiveDates(daily.time)) return null;

  return {
    cellKey,
    fetchedAt,
    utcOffsetSeconds: forecast.utc_offset_seconds,
    stale: false,
    current: {
      tempC: parseValue(current?.temperature_2m, TEMPERATURE_RANGE_C),
      humidityPct: parseValue(current?.relative_humidity_2m, HUMIDITY_RANGE_PCT),
      precipMm: parseValue(current?.precipitation, PRECIPITATION_RANGE_MM),
    },
    startDate: daily.time[0],
    ...columns,
  };
}

function parseValue(value: unknown, [min, max]: Range): number | null {
  return typeof value === 'number' && value >= min && value <= max ? value : null;
}

function parseColumn(values: unknown[], range: Range): (number | null)[] {
  return values.map((value) => parseValue(value, range));
}

function areConsecutiveDates(values: unknown[]): boolean {
  const dates = values.map(String);
  return (
    /^\d{4}-\d{2}-\d{2}$/.test(dates[0]) &&
    dates.every((date, index) => countDaysBetween(dates[0], date) === index)
  );
}
