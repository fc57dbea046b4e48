import type { Conditions } from '@/domain/scoring/types';
import type { SpeciesRequirements } from '@/domain/species/types';
import { addDays } from '@/domain/time/localDate';
import { FORECAST_DAYS, HISTORY_DAYS } from '@/domain/weather/limits';
import type { CellWeather } from '@/domain/weather/types';

export const TODAY = '2026-10-07';
export const FETCHED_AT = `${TODAY}T10:00:00.000Z`;

/** A column of `defaultValue`. Keys of `valuesByOffset` are days from TODAY: -1 is yesterday. */
export function createColumn(
  defaultValue: number | null,
  valuesByOffset: Record<number, number | null> = {},
) {
  const column = Array(HISTORY_DAYS + FORECAST_DAYS).fill(defaultValue);
  for (const [offset, value] of Object.entries(valuesByOffset)) {
    column[HISTORY_DAYS + Number(offset)] = value;
  }
  return column;
}

/** By default, meets every requirement of createRequirements(). */
export function createCellWeather(overrides: Partial<CellWeather> = {}): CellWeather {
  return {
    cellKey: '494_87',
    fetchedAt: FETCHED_AT,
    utcOffsetSeconds: 7200,
    stale: false,
    current: { tempC: 13.4, humidityPct: 82, precipMm: 0.2 },
    startDate: addDays(TODAY, -HISTORY_DAYS),
    precipMm: createColumn(2),
    tempC: createColumn(12),
    tempMaxC: createColumn(16),
    tempMinC: createColumn(8),
    humidityPct: createColumn(85),
    ...overrides,
  };
}

export function createRequirements(
  overrides: Partial<SpeciesRequirements> = {},
): SpeciesRequirements {
  return {
    seasonMonths: [8, 9, 10],
    rainWindowDays: 14,
    minRainMm: 20,
    tempMinC: 10,
    tempMaxC: 16,
    humidityMinPct: 80,
    forestTypes: ['coniferous'],
    frostTolerant: false,
    ...overrides,
  };
}

/** By default, meets every requirement of createRequirements(). */
export function createConditions(overrides: Partial<Conditions> = {}): Conditions {
  return {
    date: TODAY,
    inSeason: true,
    rainMm: 28,
    fallenRainMm: 28,
    forecastRainMm: 0,
    recentRainMm: 6,
    meanTempC: 12,
    lowestTempC: 8,
    meanHumidityPct: 85,
    ...overrides,
  };
}
