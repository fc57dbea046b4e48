import type { CachedSearch } from '@/stores/cachedSearchStore';

import { useCachedSearches } from './useCachedSearches';

const MAX_RECENT_SEARCHES = 8;

export function useRecentSearches(): CachedSearch[] {
  return useCachedSearches()
    .filter(({ kind, response }) => kind === 'search' && response.forests.length > 0)
    .slice(0, MAX_RECENT_SEARCHES);
}
