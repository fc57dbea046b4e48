import { splitIntoBatches } from '@/domain/batches';
import { listResultDates } from '@/domain/planning/resultDates';
import { assessDates, findBestDay, type DayAssessment } from '@/domain/scoring/week';
import type { Species } from '@/domain/species/types';
import { yieldToEventLoop } from '@/domain/time/eventLoop';
import { estimateUtcOffsetSeconds, getLocalDate } from '@/domain/time/localDate';
import { getFetchDate } from '@/domain/weather/snapshot';

import { applyOwnForestType, type OwnForestTypes, type PersonalizedForest } from './ownForestTypes';
import type { SavedForest } from './savedForests';

const FORESTS_PER_BATCH = 5;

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

/** The local date at the forest. */
export function getForestDate({ forest, weather }: SavedForest, timeMs: number): string {
  const offsetSeconds = weather?.utcOffsetSeconds ?? estimateUtcOffsetSeconds(forest.centroid.lon);
  return getLocalDate(timeMs, offsetSeconds);
}

export function listWatchedSpecies(
  { speciesIds }: SavedForest,
  speciesById: Map<string, Species>,
): Species[] {
  return speciesIds
    .flatMap((id) => speciesById.get(id) ?? [])
    .filter((species) => species.supportedForSearch);
}

/**
 * Sorted by the best score of the coming week, then by the earlier day. Runs in batches, because
 * scoring MAX_SAVED_FORESTS at once would block the UI. Resolves to null once `signal` aborts.
 */
export async function buildForestForecasts(
  savedForests: SavedForest[],
  context: ForecastContext,
  signal: AbortSignal,
): Promise<ForestForecast[] | null> {
  const forecasts: ForestForecast[] = [];
  for (const batch of splitIntoBatches(savedForests, FORESTS_PER_BATCH)) {
    await yieldToEventLoop();
    if (signal.aborted) return null;
    forecasts.push(...batch.map((saved) => buildForestForecast(saved, context)));
  }
  return forecasts.sort((a, b) => compareBestFirst(a.speciesForecasts[0], b.speciesForecasts[0]));
}

function buildForestForecast(
  saved: SavedForest,
  { speciesById, ownTypes, timeMs }: ForecastContext,
): ForestForecast {
  const { weather } = saved;
  const forest = applyOwnForestType(saved.forest, ownTypes);
  const today = getForestDate(saved, timeMs);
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
