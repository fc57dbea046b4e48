import { useMemo } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { Coordinates } from '@/domain/geo/coordinates';
import { rankSpeciesByWeather } from '@/domain/planning/speciesOrder';
import { getSearchDate } from '@/domain/scoring/week';
import type { Species } from '@/domain/species/types';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useCellWeather } from '@/hooks/weather/useCellWeather';

const MAX_SUGGESTIONS = 10;

/** Ranks `options` by the weather at `origin`. Without an origin, no suggestion has a score. */
export function useSpeciesSuggestions(options: Species[], origin: Coordinates | null) {
  const { defaultMapRegion } = useServices();
  const weather = useCellWeather(origin).weather ?? undefined;
  const location = origin ?? defaultMapRegion.center;
  const today = getSearchDate(
    useCurrentTime(),
    location,
    weather ? { [weather.cellKey]: weather } : {},
  );

  return useMemo(
    () => rankSpeciesByWeather(options, location, weather, today).slice(0, MAX_SUGGESTIONS),
    [options, location, weather, today],
  );
}
