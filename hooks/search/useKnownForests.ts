import { useMemo } from 'react';

import type { ForestArea } from '@/domain/forests/types';

import { useCachedSearches } from './useCachedSearches';

/** Every forest that the current account has on the phone, once each. */
export function useKnownForests(): ForestArea[] {
  const searches = useCachedSearches();
  return useMemo(() => {
    const oldestFirst = searches.flatMap(({ response }) => response.forests).reverse();
    return [...new Map(oldestFirst.map((forest) => [forest.id, forest])).values()];
  }, [searches]);
}
