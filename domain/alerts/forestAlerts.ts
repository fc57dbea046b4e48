import type { ForestForecast } from '@/domain/saved/forecast';
import { findBestDay } from '@/domain/scoring/week';
import { addDays } from '@/domain/time/localDate';

import type { DismissedEndDates, ForestAlert } from './types';

/** One alert for each forest and species that reaches `threshold` on a day not yet dismissed. */
export function listForestAlerts(
  forecasts: ForestForecast[],
  threshold: number,
  dismissedEndDates: DismissedEndDates,
): ForestAlert[] {
  const endDates = {
    ...dismissedEndDates,
    ...findExtendedEndDates(forecasts, threshold, dismissedEndDates),
  };
  return listCandidates(forecasts, threshold).flatMap(({ qualifyingDays, ...candidate }) => {
    const newDays = qualifyingDays.filter(({ date }) => date > (endDates[candidate.id] ?? ''));
    const day = findBestDay(newDays);
    if (!day) return [];
    return [{ ...candidate, kind: 'forest', day, endDate: newDays[newDays.length - 1].date }];
  });
}

/**
 * Consecutive qualifying days are one event, so a dismissal grows with them as the forecast moves
 * on. Returns only the end dates that have changed.
 */
export function findExtendedEndDates(
  forecasts: ForestForecast[],
  threshold: number,
  dismissedEndDates: DismissedEndDates,
): DismissedEndDates {
  const extendedEndDates: DismissedEndDates = {};
  for (const { id, qualifyingDays } of listCandidates(forecasts, threshold)) {
    for (const { date } of qualifyingDays) {
      const endDate = extendedEndDates[id] ?? dismissedEndDates[id];
      if (!endDate || date <= endDate) continue;
      if (date === addDays(endDate, 1)) extendedEndDates[id] = date;
    }
  }
  return extendedEndDates;
}

function listCandidates(forecasts: ForestForecast[], threshold: number) {
  return forecasts.flatMap((forecast) =>
    forecast.speciesForecasts.map(({ species, days }) => ({
      id: `forest/${forecast.forest.id}/${species.id}`,
      forecast,
      species,
      qualifyingDays: days.filter(
        ({ date, score }) => date >= forecast.today && score !== null && score.total >= threshold,
      ),
    })),
  );
}
