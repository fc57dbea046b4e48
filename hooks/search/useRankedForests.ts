import { useCallback, useMemo } from 'react';

import type { Coordinates } from '@/domain/geo/coordinates';
import { applyOwnForestType, type PersonalizedForest } from '@/domain/saved/ownForestTypes';
import { rankForests, type RankedForest } from '@/domain/scoring/rankForests';
import type { ScoredForest, ScoredForestList } from '@/domain/search/types';
import type { Species } from '@/domain/species/types';
import { useOwnForestTypes } from '@/stores/forestTypeStore';

import { useResultDates } from './useResultDates';

export type ForestResult = RankedForest<PersonalizedForest<ScoredForest>>;

/** Scores the whole week from the response's weather, so that changing the day needs no call. */
export function useRankedForests(
  species: Species,
  origin: Coordinates,
  nearby: ScoredForestList,
  distant: ScoredForestList | undefined,
) {
  const { today, dates, selectedDate, selectDate } = useResultDates(origin, nearby);
  const ownTypes = useOwnForestTypes();
  const rankList = useCallback(
    (list: ScoredForestList, date: string) => {
      const forests = list.forests.map((forest) => applyOwnForestType(forest, ownTypes));
      return rankForests(species, forests, list.weatherCells, date);
    },
    [species, ownTypes],
  );

  const days = useMemo(
    () =>
      dates.map((date) => {
        const results = rankList(nearby, date);
        return { date, results, score: results[0]?.score ?? null };
      }),
    [dates, rankList, nearby],
  );
  const distantResults = useMemo(
    () => (distant ? rankList(distant, selectedDate) : []),
    [rankList, distant, selectedDate],
  );

  const { results } = days[dates.indexOf(selectedDate)];
  return { today, days, selectedDate, selectDate, results, distantResults };
}
