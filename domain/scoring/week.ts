import type { ForestType } from '@/domain/forests/types';
import { computeDistanceKm, type Coordinates } from '@/domain/geo/coordinates';
import type { SpeciesRequirements } from '@/domain/species/types';
import { estimateUtcOffsetSeconds, getLocalDate, listDates } from '@/domain/time/localDate';
import { getCellCenter } from '@/domain/weather/cell';
import { FORECAST_DAYS } from '@/domain/weather/limits';
import type { CellWeather } from '@/domain/weather/types';

import { assessForest, measureCell } from './assessment';
import type { Assessment, Score } from './types';

export interface DayAssessment extends Assessment {
  date: string;
}

/** The local date at `origin`, in the time zone of the nearest cell of `weatherCells`. */
export function getSearchDate(
  timeMs: number,
  origin: Coordinates,
  weatherCells: Record<string, CellWeather>,
): string {
  let utcOffsetSeconds = estimateUtcOffsetSeconds(origin.lon);
  let nearestDistanceKm = Infinity;
  for (const cellWeather of Object.values(weatherCells)) {
    const distanceKm = computeDistanceKm(origin, getCellCenter(cellWeather.cellKey));
    if (distanceKm < nearestDistanceKm) {
      nearestDistanceKm = distanceKm;
      utcOffsetSeconds = cellWeather.utcOffsetSeconds;
    }
  }
  return getLocalDate(timeMs, utcOffsetSeconds);
}

/** `today` and the six dates after it. */
export function listWeekDates(today: string): string[] {
  return listDates(today, FORECAST_DAYS);
}

export function scoreWeek(
  requirements: SpeciesRequirements,
  forestType: ForestType | null,
  cellWeather: CellWeather,
  today: string,
): DayAssessment[] {
  return listWeekDates(today).map((date) => {
    const measurement = measureCell(requirements, cellWeather.cellKey, cellWeather, date);
    return { date, ...assessForest(requirements, forestType, measurement) };
  });
}

/** The first of `days` with the highest total, or null when no total is above 0. */
export function findBestDay<Day extends { score: Pick<Score, 'total'> | null }>(
  days: Day[],
): Day | null {
  const totals = days.map((day) => day.score?.total ?? 0);
  const highestTotal = Math.max(0, ...totals);
  return highestTotal > 0 ? days[totals.indexOf(highestTotal)] : null;
}
