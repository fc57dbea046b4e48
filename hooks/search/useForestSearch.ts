import { useQuery } from '@tanstack/react-query';

import type { ScoredForestList, SearchRequest } from '@/domain/search/types';
import { searchDistantForests, searchForests } from '@/firebase/forests';
import { useAccountId } from '@/hooks/useAccountId';
import { getSearchQueryKey } from '@/stores/cachedSearchStore';
import { getWeatherStaleTime } from '@/stores/queryCache';

export function useForestSearch(request: SearchRequest) {
  return useQuery({
    queryKey: getSearchQueryKey(useAccountId(), 'search', request),
    queryFn: () => searchForests(request),
    staleTime: (query) => getWeatherStaleTime(query.state.data),
    meta: { persist: true },
  });
}

/** Idle until the first `refetch`; from then on it refreshes like the main search. */
export function useDistantSearch(request: SearchRequest) {
  return useQuery<ScoredForestList>({
    queryKey: getSearchQueryKey(useAccountId(), 'distantSearch', request),
    queryFn: () => searchDistantForests(request),
    enabled: (query) => query.state.data !== undefined,
    staleTime: (query) => getWeatherStaleTime(query.state.data),
    meta: { persist: true },
  });
}
