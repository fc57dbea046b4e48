import type { SpeciesRequirements } from '@/domain/species/types';
import { countDaysBetween } from '@/domain/time/localDate';
import { getCellCenter } from '@/domain/weather/cell';
import { HISTORY_DAYS } from '@/domain/weather/limits';
import { getFetchDate } from '@/domain/weather/snapshot';
import type { CellWeather } from '@/domain/weather/types';

import { computeMean, computeSum } from './arithmetic';
import { isInSeason } from './season';
import type { Conditions } from './types';

export const TEMPERATURE_WINDOW_DAYS = 7;
export const HUMIDITY_WINDOW_DAYS = 3;
export const RECENT_RAIN_DAYS = 3;

type ColumnName = 'precipMm' | 'tempC' | 'humidityPct';

/** The `dayCount` values before `date`, or null when any of them is missing. */
export function readWindow(
  cellWeather: CellWeather,
  columnName: ColumnName,
  date: string,
  dayCount: number,
): number[] | null {
  const endIndex = countDaysBetween(cellWeather.startDate, date);
  if (endIndex < dayCount) return null;
  const values = cellWeather[columnName]
    .slice(endIndex - dayCount, endIndex)
    .filter((value) => value !== null);
  return values.length === dayCount ? values : null;
}

/** True when `cellWeather` has every value that any species needs for a score on `date`. */
export function hasCompleteHistory(cellWeather: CellWeather, date: string): boolean {
  return readScoreWindows(cellWeather, date, HISTORY_DAYS) !== null;
}

/** Returns null when a value in any window is missing: a gap is never counted as zero. */
export function measureConditions(
  requirements: SpeciesRequirements,
  cellWeather: CellWeather,
  date: string,
): Conditions | null {
  const windows = readScoreWindows(cellWeather, date, requirements.rainWindowDays);
  if (!windows) return null;

  const { rain, temperatures, humidities } = windows;
  const forecastDayCount = Math.max(0, countDaysBetween(getFetchDate(cellWeather), date));
  const fallenDayCount = Math.max(0, rain.length - forecastDayCount);
  return {
    date,
    inSeason: isInSeason(requirements.seasonMonths, date, getCellCenter(cellWeather.cellKey).lat),
    rainMm: computeSum(rain),
    fallenRainMm: computeSum(rain.slice(0, fallenDayCount)),
    forecastRainMm: computeSum(rain.slice(fallenDayCount)),
    recentRainMm: computeSum(rain.slice(-RECENT_RAIN_DAYS)),
    meanTempC: computeMean(temperatures),
    // A daily mean is an upper bound for a minimum that is missing.
    lowestTempC: Math.min(...temperatures, ...readMinimumTemperatures(cellWeather, date)),
    meanHumidityPct: computeMean(humidities),
  };
}

function readScoreWindows(cellWeather: CellWeather, date: string, rainWindowDays: number) {
  const rain = readWindow(cellWeather, 'precipMm', date, rainWindowDays);
  const temperatures = readWindow(cellWeather, 'tempC', date, TEMPERATURE_WINDOW_DAYS);
  const humidities = readWindow(cellWeather, 'humidityPct', date, HUMIDITY_WINDOW_DAYS);
  return rain && temperatures && humidities ? { rain, temperatures, humidities } : null;
}

function readMinimumTemperatures(cellWeather: CellWeather, date: string): number[] {
  const endIndex = countDaysBetween(cellWeather.startDate, date);
  return cellWeather.tempMinC
    .slice(endIndex - TEMPERATURE_WINDOW_DAYS, endIndex)
    .filter((value) => value !== null);
}
