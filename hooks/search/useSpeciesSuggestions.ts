import { useMemo } from 'react';

import { useServices } from '@/context/ServicesContext';
import { rankSpeciesByWeather } from '@/domain/planning/speciesOrder';
import { getSearchDate } from '@/domain/scoring/week';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useCellWeather } from '@/hooks/weather/useCellWeather';
import { useLastSearch } from '@/stores/searchStore';

import { useSearchableSpecies } from './useSearchableSpecies';

const MAX_SUGGESTIONS = 10;

/** Ranks by the weather at the last search's origin. Before the first search, nothing is scored. */
export function useSpeciesSuggestions() {
  const { origin } = useLastSearch();
  const { defaultMapRegion } = useServices();
  const { options } = useSearchableSpecies(origin);
  const weather = useCellWeather(origin).weather ?? undefined;
  const location = origin ?? defaultMapRegion.center;
  const today = getSearchDate(
    useCurrentTime(),
    location,
    weather ? { [weather.cellKey]: weather } : {},
  );

  const suggestions = useMemo(
    () => rankSpeciesByWeather(options, location, weather, today).slice(0, MAX_SUGGESTIONS),
    [options, location, weather, today],
  );
  return { suggestions, origin };
}
