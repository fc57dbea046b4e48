import type { ForestArea } from '@/domain/forests/types';
import { listResultDates } from '@/domain/planning/resultDates';
import { assessForest, measureCell } from '@/domain/scoring/assessment';
import { findBestDay, type DayAssessment } from '@/domain/scoring/week';
import type { Species } from '@/domain/species/types';
import { estimateUtcOffsetSeconds, getLocalDate } from '@/domain/time/localDate';
import { getCellKey } from '@/domain/weather/cell';
import { getFetchDate } from '@/domain/weather/snapshot';
import type { CellWeather } from '@/domain/weather/types';

import { applyOwnForestType, type OwnForestTypes, type PersonalizedForest } from './ownForestTypes';
import type { SavedForest } from './savedForests';

export interface SpeciesForecast {
  species: Species;
  days: DayAssessment[];
  /** Never a past day. Null when no coming day scores above 0. */
  bestDay: DayAssessment | null;
}

export interface ForestForecast {
  saved: SavedForest;
  forest: PersonalizedForest;
  /** The local date at the forest. */
  today: string;
  /** Best first. Omits a species that the catalogue no longer supports. */
  speciesForecasts: SpeciesForecast[];
}

interface ForecastContext {
  speciesById: Map<string, Species>;
  ownTypes: OwnForestTypes;
  timeMs: number;
}

export function assessDates(
  species: Species,
  { centroid, forestType }: ForestArea,
  weather: CellWeather | null,
  dates: string[],
): DayAssessment[] {
  return dates.map((date) => {
    const measurement = measureCell(species, getCellKey(centroid), weather ?? undefined, date);
    return { date, ...assessForest(species, forestType, measurement) };
  });
}

export function listWatchedSpecies(
  { speciesIds }: SavedForest,
  speciesById: Map<string, Species>,
): Species[] {
  return speciesIds
    .flatMap((id) => speciesById.get(id) ?? [])
    .filter((species) => species.supportedForSearch);
}

/** Sorted by the best score of the coming week, then by the earlier day. */
export function buildForestForecasts(
  savedForests: SavedForest[],
  context: ForecastContext,
): ForestForecast[] {
  return savedForests
    .map((saved) => buildForestForecast(saved, context))
    .sort((a, b) => compareBestFirst(a.speciesForecasts[0], b.speciesForecasts[0]));
}

function buildForestForecast(
  saved: SavedForest,
  { speciesById, ownTypes, timeMs }: ForecastContext,
): ForestForecast {
  const { weather } = saved;
  const forest = applyOwnForestType(saved.forest, ownTypes);
  const offsetSeconds = weather?.utcOffsetSeconds ?? estimateUtcOffsetSeconds(forest.centroid.lon);
  const today = getLocalDate(timeMs, offsetSeconds);
  const dates = listResultDates(weather ? getFetchDate(weather) : today, today);

  const speciesForecasts = listWatchedSpecies(saved, speciesById).map((species) => {
    const days = assessDates(species, forest, weather, dates);
    return { species, days, bestDay: findBestDay(days.filter(({ date }) => date >= today)) };
  });
  return { saved, forest, today, speciesForecasts: speciesForecasts.sort(compareBestFirst) };
}

function compareBestFirst(first?: SpeciesForecast, second?: SpeciesForecast): number {
  const firstDay = first?.bestDay;
  const secondDay = second?.bestDay;
  const scoreOrder = (secondDay?.score?.total ?? 0) - (firstDay?.score?.total ?? 0);
  if (scoreOrder !== 0 || !firstDay || !secondDay) return scoreOrder;
  return Date.parse(firstDay.date) - Date.parse(secondDay.date);
}
