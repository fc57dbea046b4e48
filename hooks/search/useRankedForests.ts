import { useMemo } from 'react';

import type { Coordinates } from '@/domain/geo/coordinates';
import { rankForests, type RankedForest } from '@/domain/scoring/rankForests';
import type { ScoredForest, ScoredForestList } from '@/domain/search/types';
import type { Species } from '@/domain/species/types';

import { useResultDates } from './useResultDates';

export type ForestResult = RankedForest<ScoredForest>;

/** Scores the whole week from the response's weather, so that changing the day needs no call. */
export function useRankedForests(
  species: Species,
  origin: Coordinates,
  nearby: ScoredForestList,
  distant: ScoredForestList | undefined,
) {
  const { today, dates, selectedDate, selectDate } = useResultDates(origin, nearby);

  const days = useMemo(
    () =>
      dates.map((date) => {
        const results = rankForests(species, nearby.forests, nearby.weatherCells, date);
        return { date, results, score: results[0]?.score ?? null };
      }),
    [dates, species, nearby],
  );
  const distantResults = useMemo(
    () =>
      distant ? rankForests(species, distant.forests, distant.weatherCells, selectedDate) : [],
    [species, distant, selectedDate],
  );

  const { results } = days[dates.indexOf(selectedDate)];
  return { today, days, selectedDate, selectDate, results, distantResults };
}
