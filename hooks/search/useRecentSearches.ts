import { isSimilarRequest } from '@/domain/planning/searchParams';
import type { CachedSearch } from '@/stores/cachedSearchStore';

import { useCachedSearches } from './useCachedSearches';

const MAX_RECENT_SEARCHES = 8;

export function useRecentSearches(): CachedSearch[] {
  const searches = useCachedSearches().filter(
    ({ kind, response }) => kind === 'search' && response.forests.length > 0,
  );
  const isNewestOfItsKind = (search: CachedSearch) =>
    searches.find(({ request }) => isSimilarRequest(request, search.request)) === search;
  return searches.filter(isNewestOfItsKind).slice(0, MAX_RECENT_SEARCHES);
}
