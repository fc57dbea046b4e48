import type { ForestArea } from '@/domain/forests/types';
import { computeDistanceKm, type Coordinates } from '@/domain/geo/coordinates';
import type { SpeciesRequirements } from '@/domain/species/types';
import { estimateUtcOffsetSeconds, getLocalDate, listDates } from '@/domain/time/localDate';
import { getCellCenter, getCellKey } from '@/domain/weather/cell';
import { FORECAST_DAYS } from '@/domain/weather/limits';
import type { CellWeather } from '@/domain/weather/types';

import { assessForest, measureCell } from './assessment';
import type { Assessment, Score } from './types';

export interface DayAssessment extends Assessment {
  date: string;
}

export interface ScoredDay {
  /** The score of one forest, or the highest of `results`. */
  score: Score | null;
  results?: Assessment[];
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

export function assessDates(
  requirements: SpeciesRequirements,
  { centroid, forestType }: Pick<ForestArea, 'centroid' | 'forestType'>,
  cellWeather: CellWeather | null,
  dates: string[],
): DayAssessment[] {
  const cellKey = getCellKey(centroid);
  return dates.map((date) => {
    const measurement = measureCell(requirements, cellKey, cellWeather ?? undefined, date);
    return { date, ...assessForest(requirements, forestType, measurement) };
  });
}

/**
 * The day with the highest total, or null when no total is above 0. A tie goes to the day with
 * more favourable `results`, then to the first.
 */
export function findBestDay<Day extends ScoredDay>(days: Day[]): Day | null {
  const getTotal = (day: Day) => day.score?.total ?? 0;
  const [bestDay] = days
    .filter((day) => getTotal(day) > 0)
    .sort(
      (a, b) => getTotal(b) - getTotal(a) || countFavourableResults(b) - countFavourableResults(a),
    );
  return bestDay ?? null;
}

export function countFavourableResults({ results = [] }: ScoredDay): number {
  return results.filter(({ score }) => score?.band === 'favourable').length;
}
