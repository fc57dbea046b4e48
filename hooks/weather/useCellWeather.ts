import { skipToken, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Coordinates } from '@/domain/geo/coordinates';
import type { ScoredForestList } from '@/domain/search/types';
import { MINUTE_MS } from '@/domain/time/clock';
import { getCellKey } from '@/domain/weather/cell';
import { findNewestWeather } from '@/domain/weather/freshness';
import { fetchCellWeather } from '@/firebase/weather';
import { useAccountId } from '@/hooks/useAccountId';

const STALE_TIME_MS = 15 * MINUTE_MS;
const SEARCH_QUERY_NAMES = ['search', 'distantSearch'];

/** The newest known weather at `coordinates`, from its own query or from a cached search. */
export function useCellWeather(coordinates: Coordinates | null) {
  const queryClient = useQueryClient();
  const accountId = useAccountId();
  const isFocused = useIsFocused();
  const cellKey = coordinates && getCellKey(coordinates);

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: [accountId, 'weather', cellKey],
    queryFn: cellKey ? () => fetchCellWeather(cellKey) : skipToken,
    staleTime: (query) => (query.state.data?.stale ? 0 : STALE_TIME_MS),
    // Menu screens stay mounted, so returning to one must trigger the staleness check.
    enabled: isFocused,
    meta: { persist: true },
  });

  const searchedWeather = cellKey ? listSearchedWeather(queryClient, accountId, cellKey) : [];
  return { weather: findNewestWeather([data, ...searchedWeather]), error, isFetching, refetch };
}

function listSearchedWeather(queryClient: QueryClient, accountId: string, cellKey: string) {
  return SEARCH_QUERY_NAMES.flatMap((queryName) =>
    queryClient.getQueriesData<ScoredForestList>({ queryKey: [accountId, queryName] }),
  ).map(([, forestList]) => forestList?.weatherCells[cellKey]);
}
