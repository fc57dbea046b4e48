import { countDaysBetween, getLocalDate, listDates } from '@/domain/time/localDate';

import type { CellWeather, DailyWeather, WeatherSnapshot } from './types';

/** Local date in the cell when the weather was fetched. Values from this date on are forecasts. */
export function getFetchDate(cellWeather: CellWeather): string {
  return getLocalDate(Date.parse(cellWeather.fetchedAt), cellWeather.utcOffsetSeconds);
}

/** Every value is null when `date` is outside the stored range. */
export function getDailyWeather(cellWeather: CellWeather, date: string): DailyWeather {
  const index = countDaysBetween(cellWeather.startDate, date);
  return {
    date,
    precipMm: cellWeather.precipMm[index] ?? null,
    tempC: cellWeather.tempC[index] ?? null,
    tempMaxC: cellWeather.tempMaxC[index] ?? null,
    tempMinC: cellWeather.tempMinC[index] ?? null,
    humidityPct: cellWeather.humidityPct[index] ?? null,
  };
}

export function convertToSnapshot(cellWeather: CellWeather): WeatherSnapshot {
  const { cellKey, fetchedAt, utcOffsetSeconds, current, stale } = cellWeather;
  const dates = listDates(cellWeather.startDate, cellWeather.precipMm.length);
  const daily = dates.map((date) => getDailyWeather(cellWeather, date));
  return { cellKey, fetchedAt, utcOffsetSeconds, current, stale, daily };
}

/** `daily` must hold one or more consecutive dates, as convertToSnapshot produces. */
export function convertToCellWeather({ daily, ...header }: WeatherSnapshot): CellWeather {
  return {
    ...header,
    startDate: daily[0].date,
    precipMm: daily.map((day) => day.precipMm),
    tempC: daily.map((day) => day.tempC),
    tempMaxC: daily.map((day) => day.tempMaxC),
    tempMinC: daily.map((day) => day.tempMinC),
    humidityPct: daily.map((day) => day.humidityPct),
  };
}
