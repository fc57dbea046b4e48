import { useMemo } from 'react';

import { useAccountId } from '@/hooks/useAccountId';
import { useCachedSearchStore, type CachedSearch } from '@/stores/cachedSearchStore';

/** The current account's cached searches, newest first. */
export function useCachedSearches(): CachedSearch[] {
  const accountId = useAccountId();
  const { searches } = useCachedSearchStore();
  return useMemo(
    () => searches.filter((search) => search.accountId === accountId),
    [searches, accountId],
  );
}
