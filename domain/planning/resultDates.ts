import { listWeekDates } from '@/domain/scoring/week';
import type { ScoredForestList } from '@/domain/search/types';

/**
 * The dates to show for a result computed on `resultDate`: what is left of its week, or the whole
 * week once it has passed, so that a cached result keeps its scores however old it is.
 */
export function listResultDates(resultDate: string, today: string): string[] {
  const weekDates = listWeekDates(resultDate);
  const remainingDates = weekDates.filter((date) => date >= today);
  return remainingDates.length > 0 ? remainingDates : weekDates;
}

/** A result is as old as the oldest weather in it. */
export function getResultTimestamp({ computedAt, weatherCells }: ScoredForestList): string {
  const fetchTimestamps = Object.values(weatherCells).map((weather) => weather.fetchedAt);
  return [computedAt, ...fetchTimestamps].sort()[0];
}
