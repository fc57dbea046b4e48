import { useMemo } from 'react';

import { applyOwnForestType, type PersonalizedForest } from '@/domain/saved/ownForestTypes';
import { useOwnForestTypes } from '@/stores/forestTypeStore';
import { useSavedForests } from '@/stores/savedForestStore';

import { useCachedSearches } from './useCachedSearches';

/** Every forest that the current account has saved or has in a cached search, once each. */
export function useKnownForests(): PersonalizedForest[] {
  const searches = useCachedSearches();
  const savedForests = useSavedForests();
  const ownTypes = useOwnForestTypes();
  return useMemo(() => {
    const oldestFirst = searches.flatMap(({ response }) => response.forests).reverse();
    const forests = [...oldestFirst, ...savedForests.map(({ forest }) => forest)];
    const forestsById = new Map(forests.map((forest) => [forest.id, forest]));
    return [...forestsById.values()].map((forest) => applyOwnForestType(forest, ownTypes));
  }, [searches, savedForests, ownTypes]);
}
