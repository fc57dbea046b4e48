import { notifyManager } from '@tanstack/react-query';
import { create } from 'zustand';

import { isSimilarRequest } from '@/domain/planning/searchParams';
import type { ScoredForestList, SearchRequest } from '@/domain/search/types';

import { queryClient } from './queryCache';

const SEARCH_KINDS = ['search', 'distantSearch'] as const;
type SearchKind = (typeof SEARCH_KINDS)[number];
type SearchQueryKey = readonly [accountId: string, kind: SearchKind, request: SearchRequest];

export interface CachedSearch {
  accountId: string;
  kind: SearchKind;
  request: SearchRequest;
  response: ScoredForestList;
}

export function getSearchQueryKey(...queryKey: SearchQueryKey): SearchQueryKey {
  return queryKey;
}

function isSearchQueryKey(queryKey: readonly unknown[]): queryKey is SearchQueryKey {
  return SEARCH_KINDS.some((kind) => kind === queryKey[1]);
}

function listCachedSearches(): CachedSearch[] {
  return queryClient
    .getQueriesData<ScoredForestList>({})
    .flatMap(([queryKey, response]) => {
      if (!response || !isSearchQueryKey(queryKey)) return [];
      const [accountId, kind, request] = queryKey;
      return [{ accountId, kind, request, response }];
    })
    .sort((a, b) => Date.parse(b.response.computedAt) - Date.parse(a.response.computedAt));
}

export function findSimilarCachedRequest(
  accountId: string,
  request: SearchRequest,
): SearchRequest | undefined {
  return listCachedSearches().find(
    (search) => search.accountId === accountId && isSimilarRequest(search.request, request),
  )?.request;
}

/** The searches of all accounts in the query cache, newest first. */
export const useCachedSearchStore = create(() => ({ searches: listCachedSearches() }));

// The cache emits events during render; batchCalls defers the update until after it.
const refreshSearches = notifyManager.batchCalls(() =>
  useCachedSearchStore.setState({ searches: listCachedSearches() }),
);

queryClient.getQueryCache().subscribe((event) => {
  if (!event.type.startsWith('observer') && isSearchQueryKey(event.query.queryKey))
    refreshSearches();
});
