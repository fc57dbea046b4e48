import { skipToken, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Coordinates } from '@/domain/geo/coordinates';
import { getCellKey } from '@/domain/weather/cell';
import { findNewestWeather } from '@/domain/weather/freshness';
import { fetchCellWeather } from '@/firebase/weather';
import { useCachedSearches } from '@/hooks/search/useCachedSearches';
import { useAccountId } from '@/hooks/useAccountId';
import { getWeatherStaleTime } from '@/stores/queryCache';

/** The newest known weather at `coordinates`, from its own query or from a cached search. */
export function useCellWeather(coordinates: Coordinates | null) {
  const accountId = useAccountId();
  const cachedSearches = useCachedSearches();
  const isFocused = useIsFocused();
  const cellKey = coordinates && getCellKey(coordinates);

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: [accountId, 'weather', cellKey],
    queryFn: cellKey ? () => fetchCellWeather(cellKey) : skipToken,
    staleTime: (query) => getWeatherStaleTime(query.state.data),
    // Menu screens stay mounted, so returning to one must trigger the staleness check.
    enabled: isFocused,
    meta: { persist: true },
  });

  const searchedWeather = cellKey
    ? cachedSearches.map(({ response }) => response.weatherCells[cellKey])
    : [];
  return { weather: findNewestWeather([data, ...searchedWeather]), error, isFetching, refetch };
}
