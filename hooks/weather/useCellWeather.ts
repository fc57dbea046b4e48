import { skipToken, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Coordinates } from '@/domain/geo/coordinates';
import { getCellKey } from '@/domain/weather/cell';
import { findNewestWeather } from '@/domain/weather/freshness';
import { fetchCellWeather } from '@/firebase/weather';
import { useCachedSearches } from '@/hooks/search/useCachedSearches';
import { useAccountId } from '@/hooks/useAccountId';
import { getWeatherStaleTime } from '@/stores/queryCache';
import { useSavedForests } from '@/stores/savedForestStore';

/** The newest known weather at `coordinates`, from its own query, a cached search or a saved forest. */
export function useCellWeather(coordinates: Coordinates | null) {
  const accountId = useAccountId();
  const cachedSearches = useCachedSearches();
  const savedForests = useSavedForests();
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
  const savedWeather = savedForests.flatMap((saved) =>
    saved.weather?.cellKey === cellKey ? [saved.weather] : [],
  );
  const weather = findNewestWeather([data, ...searchedWeather, ...savedWeather]);
  return { weather, error, isFetching, refetch };
}
